import { getDistanceM, type Address, type Position } from '@pertinho/shared';
import { minBy } from 'es-toolkit';
import type { AppContext } from '../../context';
import {
  listNearestAddressPoints,
  type NamedAddressPoint,
} from '../../database/repositories/addresses';
import { formatStreetAddress } from './addressFormat';

const MAX_BUILDING_DISTANCE_M = 35;
const MAX_STREET_DISTANCE_M = 100;
const MAX_REFERENCE_DISTANCE_M = 1_000;
// A pin in the road means the house beside it, although the road itself is nearer.
const BUILDING_PREFERENCE_M = 20;

type NearbyPoint = NamedAddressPoint & { distanceM: number };

function isAtBuilding({ kind, houseNumber, distanceM }: NearbyPoint): boolean {
  const isBuilding = kind === 'pointOfInterest' || houseNumber !== null;
  return isBuilding && distanceM <= MAX_BUILDING_DISTANCE_M;
}

function formatLabel(point: NearbyPoint): string {
  if (isAtBuilding(point)) return formatStreetAddress(point.label, point.houseNumber);
  return point.distanceM <= MAX_STREET_DISTANCE_M ? point.label : `Perto de ${point.label}`;
}

/** Names `position` after what is nearest in any city, or after its coordinates if nothing is. */
export async function reverseGeocode({ pool }: AppContext, position: Position): Promise<Address> {
  const { lat, lng } = position;
  const points = (await listNearestAddressPoints(pool, position))
    .map((point) => ({ ...point, distanceM: getDistanceM(position, point) }))
    .filter((point) => point.distanceM <= MAX_REFERENCE_DISTANCE_M);
  const nearest = minBy(
    points,
    (point) => point.distanceM - (isAtBuilding(point) ? BUILDING_PREFERENCE_M : 0),
  );
  return nearest
    ? { lat, lng, label: formatLabel(nearest), detail: nearest.detail }
    : { lat, lng, label: `${lat.toFixed(5)}, ${lng.toFixed(5)}`, detail: '' };
}

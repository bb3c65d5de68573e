import { createRouteLine, getPositionAtOffset, type Position } from '@pertinho/shared';
import { groupBy, range, uniq } from 'es-toolkit';
import type { AddressPoint, NewAddressEntry } from '../../database/repositories/addresses';
import type { AddressSources } from './addressSources';
import type { GetNeighbourhood } from './neighbourhoodEntries';
import { getRoadKind, listAlternativeNames } from './osmTags';
import { clusterByDistance, getCentralPosition, getCentroid } from './spatialQueries';
import { renameRoadsAfterAddresses } from './streetMatching';

const POINT_SPACING_M = 30;
// Two stretches with one name and a longer gap between them are different streets.
const MAX_STREET_GAP_M = 250;
const MAX_STREET_IMPORTANCE = 0.7;
const MAX_IMPORTANCE_POINT_COUNT = 400;

export interface StreetPoint extends AddressPoint {
  street: string;
  neighbourhood: string;
  aliases?: string[];
}

/** Returns evenly spaced positions, none at an end of the line, where another street meets it. */
function sampleLine(positions: Position[]): Position[] {
  const line = createRouteLine(positions);
  const count = Math.ceil(line.lengthM / POINT_SPACING_M);
  return range(count).map((index) =>
    getPositionAtOffset(line, ((index + 0.5) * line.lengthM) / count),
  );
}

/** Returns the CNEFE addresses, OpenStreetMap's house numbers and points along its named roads. */
export function listStreetPoints(
  { features, namedFeatures, cnefeAddresses, spellName }: AddressSources,
  getNeighbourhood: GetNeighbourhood,
): StreetPoint[] {
  const roadPoints = namedFeatures
    .filter((feature) => getRoadKind(feature.tags))
    .flatMap(({ name, tags, positions }) => {
      const road = { street: spellName(name), aliases: listAlternativeNames(tags) };
      return sampleLine(positions).map((position) => ({ ...position, ...road, houseNumber: null }));
    });
  const housePoints = features.flatMap(({ tags, positions }) => {
    const street = tags['addr:street'];
    const houseNumber = Number(/^(\d{1,6}) ?[a-z]?$/i.exec(tags['addr:housenumber'] ?? '')?.[1]);
    return street && houseNumber
      ? { ...getCentroid(positions), street: spellName(street), houseNumber }
      : [];
  });
  const osmPoints = [...roadPoints, ...housePoints].map((point) => ({
    ...point,
    neighbourhood: getNeighbourhood(point),
  }));
  const namedAddresses = cnefeAddresses.filter((address) => address.street);
  return [...namedAddresses, ...renameRoadsAfterAddresses(osmPoints, namedAddresses)];
}

/** Keeps one point for each house number. The flats of a building each have a CNEFE row. */
function mergeHouseNumbers(points: AddressPoint[]): AddressPoint[] {
  return Object.values(groupBy(points, (point) => point.houseNumber ?? 0)).flatMap((group) => {
    const houseNumber = group[0]?.houseNumber ?? null;
    const positions = houseNumber ? [getCentralPosition(group)] : group;
    return positions.map(({ lat, lng }) => ({ lat, lng, houseNumber }));
  });
}

/** Splits the points of one street name by neighbourhood or, where that is unknown, by distance. */
function splitIntoStretches(points: StreetPoint[]): StreetPoint[][] {
  const { '': unlocatedPoints = [], ...pointsByNeighbourhood } = groupBy(
    points,
    (point) => point.neighbourhood,
  );
  return [
    ...Object.values(pointsByNeighbourhood),
    ...clusterByDistance(unlocatedPoints, MAX_STREET_GAP_M),
  ];
}

export function createStreetEntries(streetPoints: StreetPoint[]): NewAddressEntry[] {
  return Object.entries(groupBy(streetPoints, (point) => point.street)).flatMap(([label, points]) =>
    splitIntoStretches(points).map((stretch) => ({
      ...getCentralPosition(stretch),
      kind: 'street',
      label,
      detail: stretch[0]?.neighbourhood ?? '',
      aliases: uniq(stretch.flatMap((point) => point.aliases ?? [])),
      keywords: '',
      importance:
        MAX_STREET_IMPORTANCE * Math.sqrt(Math.min(1, stretch.length / MAX_IMPORTANCE_POINT_COUNT)),
      points: mergeHouseNumbers(stretch),
    })),
  );
}

import { getTurnDeg, type NearbyVehicle, type Position } from '@pertinho/shared';
import { minBy, round } from 'es-toolkit';
import type { AppContext } from '../../context';
import { listFareRules } from '../../database/repositories/fareRules';
import { listNearbyDrivers } from './nearbyDrivers';

const MAX_NEARBY_VEHICLE_COUNT = 8;
// Three decimals are a grid of about 110 m.
const COARSE_DECIMAL_COUNT = 3;

function roundPosition({ lat, lng }: Position): Position {
  return { lat: round(lat, COARSE_DECIMAL_COUNT), lng: round(lng, COARSE_DECIMAL_COUNT) };
}

/**
 * Returns the vehicles of the home map. Each is on the road nearest to its rounded position, which is
 * too little detail to identify or follow a driver.
 */
export async function listNearbyVehicles(
  context: AppContext,
  cityId: string,
  position: Position,
): Promise<NearbyVehicle[]> {
  const fareRules = (await listFareRules(context.pool, cityId)).filter((rule) => rule.active);
  const nearbyDrivers = await listNearbyDrivers(context, cityId, position, fareRules);
  const drivers = nearbyDrivers.slice(0, MAX_NEARBY_VEHICLE_COUNT);
  const roadPositions = await context.routingEngine.findRoadPositions(
    cityId,
    drivers.map(roundPosition),
  );
  return drivers.flatMap(({ category, headingDeg }, index) => {
    const roadPosition = minBy(roadPositions[index] ?? [], (candidate) =>
      Math.abs(getTurnDeg(headingDeg ?? 0, candidate.headingDeg)),
    );
    return roadPosition ? [{ category, ...roadPosition }] : [];
  });
}

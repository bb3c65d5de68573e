import {
  getDistanceM,
  getTurnDeg,
  type FareRule,
  type NearbyVehicle,
  type Offer,
  type Position,
  type Ride,
} from '@pertinho/shared';
import { minBy, round } from 'es-toolkit';
import type { AppContext } from '../../context';
import type { Database } from '../../database/pool';
import {
  listAvailableDrivers,
  type AvailableDriver,
} from '../../database/repositories/availableDrivers';
import { listFareRules } from '../../database/repositories/fareRules';

const MAX_SAMPLE_AGE_MS = 60_000;
const MAX_NEARBY_VEHICLE_COUNT = 8;
// Three decimals are a grid of about 110 m.
const COARSE_DECIMAL_COUNT = 3;

export type RankedDriver = AvailableDriver & Pick<Offer, 'pickupDistanceM' | 'pickupEtaS'>;

/** Returns the available drivers within the radius of their category's rule, by straight line. */
export async function listNearbyDrivers(
  context: AppContext,
  cityId: string,
  position: Position,
  fareRules: FareRule[],
): Promise<AvailableDriver[]> {
  const seenAfterMs = context.clock.getNowMs() - MAX_SAMPLE_AGE_MS;
  const drivers = await listAvailableDrivers(context.pool, { cityId, seenAfterMs });
  return drivers
    .map((driver) => ({ ...driver, distanceM: getDistanceM(driver, position) }))
    .filter(({ category, distanceM }) =>
      fareRules.some(
        (rule) => rule.category === category && distanceM <= rule.searchRadiusKm * 1000,
      ),
    )
    .sort((first, second) => first.distanceM - second.distanceM);
}

export async function isDriverAvailable(
  database: Database,
  driverId: string,
  { cityId, category }: Ride,
  nowMs: number,
): Promise<boolean> {
  const seenAfterMs = nowMs - MAX_SAMPLE_AGE_MS;
  const [driver] = await listAvailableDrivers(database, { cityId, seenAfterMs, driverId });
  return driver?.category === category;
}

/** Returns `drivers` with their approach to `pickup`, the fastest first. */
export async function rankByDrivingTime(
  context: AppContext,
  cityId: string,
  pickup: Position,
  drivers: AvailableDriver[],
): Promise<RankedDriver[]> {
  const origins = drivers.map(({ lat, lng }) => ({ lat, lng }));
  const approaches = await context.routePlanner.estimateApproaches(cityId, origins, pickup);
  return drivers
    .flatMap((driver, index) => {
      const approach = approaches[index];
      if (!approach) return [];
      return { ...driver, pickupDistanceM: approach.distanceM, pickupEtaS: approach.durationS };
    })
    .sort((first, second) => first.pickupEtaS - second.pickupEtaS);
}

function roundPosition({ lat, lng }: Position): Position {
  return { lat: round(lat, COARSE_DECIMAL_COUNT), lng: round(lng, COARSE_DECIMAL_COUNT) };
}

/**
 * Returns the cars of the home map. Each stands on the road nearest to its rounded position, which is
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

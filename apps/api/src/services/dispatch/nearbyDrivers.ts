import {
  getDistanceM,
  type FareRule,
  type Offer,
  type Position,
  type Ride,
} from '@pertinho/shared';
import type { AppContext } from '../../context';
import type { Database } from '../../database/pool';
import {
  listAvailableDrivers,
  type AvailableDriver,
} from '../../database/repositories/availableDrivers';

const MAX_SAMPLE_AGE_MS = 60_000;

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

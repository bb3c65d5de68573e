import {
  calculateFareCents,
  getDistanceM,
  getMaxFareCents,
  type LocationSample,
  type Ride,
  type Role,
} from '@pertinho/shared';
import type { AppContext } from '../../context';
import { getRideFareRule, type RideChange } from '../../database/repositories/rides';
import { listTraceSamples } from '../../database/repositories/traces';
import { measureActualDistance } from '../tracking/actualDistance';
import { filterTrace } from '../tracking/traceFilter';
import { getLastTransitionMs } from './rideTimes';

const PICKUP_RADIUS_M = 200;

/** Returns the time of the first valid sample near the pickup, or undefined if there is none. */
export function findPickupReachedAtMs({ pickup }: Ride, trace: LocationSample[]) {
  if (!pickup) return undefined;
  return filterTrace(trace).find((sample) => getDistanceM(sample, pickup) <= PICKUP_RADIUS_M)?.ts;
}

/** For a ride that the passenger ended early, scales the quoted distance by the elapsed time. */
function getQuotedDistanceM(ride: Ride, actualDurationS: number, endedBy: Role): number {
  if (endedBy !== 'passenger' || actualDurationS >= ride.durationS) return ride.distanceM;
  return Math.round((ride.distanceM * actualDurationS) / ride.durationS);
}

/** Returns the change that completes `ride` at `endedAtMs`, with the fare of its recorded trace. */
export async function buildCompletion(
  context: AppContext,
  ride: Ride,
  endedAtMs: number,
  endedBy: Role,
): Promise<RideChange> {
  const { pickup, destination, estimatedFareCents } = ride;
  const fareRule = await getRideFareRule(context.pool, ride.id);
  const trace = await listTraceSamples(context.pool, ride.id, { toMs: endedAtMs });
  // An operator can finish a ride whose Start never reached the server.
  const startedAtMs = ride.startedAtMs ?? getLastTransitionMs(ride);
  const pickupReachedAtMs = findPickupReachedAtMs(ride, trace);
  const billedFromMs = Math.max(startedAtMs, pickupReachedAtMs ?? startedAtMs);

  const actualDistance = await measureActualDistance(context, {
    cityId: ride.cityId,
    trace: trace.filter((sample) => sample.ts >= billedFromMs),
    start: pickup ? { ...pickup, ts: billedFromMs } : undefined,
    // A passenger who ends the ride has not reached the destination.
    end: destination && endedBy !== 'passenger' ? { ...destination, ts: endedAtMs } : undefined,
  });
  const actualDurationS = Math.round((endedAtMs - billedFromMs) / 1000);
  const actualDistanceM =
    actualDistance?.distanceM ?? getQuotedDistanceM(ride, actualDurationS, endedBy);

  // The final fare exceeds the estimate only if the ride's start, path and end are all known.
  const canExceedEstimate =
    pickupReachedAtMs !== undefined &&
    !trace.some((sample) => sample.isMocked) &&
    endedBy !== 'operator';
  const maxFareCents = canExceedEstimate ? getMaxFareCents(estimatedFareCents) : estimatedFareCents;
  const meteredFareCents = calculateFareCents(fareRule, actualDistanceM, actualDurationS);

  return {
    status: 'completed',
    startedAtMs,
    endedAtMs,
    actualDistanceM,
    actualDurationS,
    distanceSource: actualDistance?.source ?? 'quote',
    pathPolyline: actualDistance?.pathPolyline ?? null,
    finalFareCents: Math.min(meteredFareCents, maxFareCents),
  };
}

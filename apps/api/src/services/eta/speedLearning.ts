import type { Ride } from '@pertinho/shared';
import type { BaseContext } from '../../context';
import { runTransaction } from '../../database/pool';
import {
  getLearnedSpeeds,
  lockCitySpeeds,
  markRideLearned,
  saveLearnedSpeeds,
} from '../../database/repositories/learnedSpeeds';
import { getRide } from '../../database/repositories/rideViews';
import { listTraceSamples } from '../../database/repositories/traces';
import { listSegmentKeys } from './roadSegments';
import { observeLeg, type LegObservation } from './speedObservation';
import { addObservation } from './speedUpdates';

/** Leaves out the wait at the pickup, which lies between the legs. */
async function observeRide({ pool, routingEngine }: BaseContext, ride: Ride) {
  const legPeriods = [
    { fromMs: ride.acceptedAtMs, toMs: ride.arrivedAtMs },
    { fromMs: ride.startedAtMs, toMs: ride.endedAtMs },
  ];
  const observations: LegObservation[] = [];
  for (const { fromMs, toMs } of legPeriods) {
    if (fromMs === null || toMs === null) continue;
    const trace = await listTraceSamples(pool, ride.id, { fromMs, toMs });
    const observation = await observeLeg(routingEngine, ride.cityId, trace);
    if (observation) observations.push(observation);
  }
  return observations;
}

/** Adds both legs of a completed ride to its city's speeds. A repeated call changes nothing. */
export async function learnRideSpeeds(context: BaseContext, rideId: string): Promise<void> {
  const ride = await getRide(context.pool, rideId);
  const observations = await observeRide(context, ride);
  const steps = observations.flatMap((leg) => [...leg.steps, ...leg.arrival.steps]);
  if (steps.length === 0) return;

  await runTransaction(context.pool, async (transaction) => {
    if (!(await markRideLearned(transaction, rideId))) return;
    await lockCitySpeeds(transaction, ride.cityId);
    const speeds = await getLearnedSpeeds(transaction, ride.cityId, listSegmentKeys(steps));
    await saveLearnedSpeeds(transaction, ride.cityId, observations.reduce(addObservation, speeds));
  });
}

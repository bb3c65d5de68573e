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
import { addObservedSteps, type ObservedStep } from './learnedSpeeds';
import { listSegmentKeys } from './roadSegments';
import { observeSteps } from './speedObservation';

async function observeLeg(
  { pool, routingEngine }: BaseContext,
  ride: Ride,
  fromMs: number | null,
  toMs: number | null,
): Promise<ObservedStep[]> {
  if (fromMs === null || toMs === null) return [];
  const trace = await listTraceSamples(pool, ride.id, { fromMs, toMs });
  return observeSteps(routingEngine, ride.cityId, trace);
}

/** Adds both legs of a completed ride to its city's speeds. A repeated call changes nothing. */
export async function learnRideSpeeds(context: BaseContext, rideId: string): Promise<void> {
  const ride = await getRide(context.pool, rideId);
  const steps = [
    ...(await observeLeg(context, ride, ride.acceptedAtMs, ride.arrivedAtMs)),
    ...(await observeLeg(context, ride, ride.startedAtMs, ride.endedAtMs)),
  ];
  if (steps.length === 0) return;

  await runTransaction(context.pool, async (transaction) => {
    if (!(await markRideLearned(transaction, rideId))) return;
    await lockCitySpeeds(transaction, ride.cityId);
    const speeds = await getLearnedSpeeds(transaction, ride.cityId, listSegmentKeys(steps));
    await saveLearnedSpeeds(transaction, ride.cityId, addObservedSteps(speeds, steps));
  });
}

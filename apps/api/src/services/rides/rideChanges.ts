import type { Ride } from '@pertinho/shared';
import type { AppContext } from '../../context';
import { enqueueJob } from '../../database/jobQueue';
import { runTransaction, type Database } from '../../database/pool';
import { insertAlert } from '../../database/repositories/alerts';
import { insertCommandReceipt } from '../../database/repositories/commandReceipts';
import { closePendingOffer } from '../../database/repositories/offers';
import {
  insertOperatorDecision,
  type OperatorDecision,
} from '../../database/repositories/operatorDecisions';
import { lockRide, updateRide, type RideChange } from '../../database/repositories/rides';
import { getRide } from '../../database/repositories/rideViews';
import { announceOfferClosed } from '../dispatch/driverNotices';
import { MINUTE_MS } from '../durations';
import { scheduleDeadline } from './deadlines';

const AUTO_CLOSE_DELAY_MS = 30 * MINUTE_MS;

/** A change of a ride, and the rows that commit with it. */
export interface RidePlan {
  change: RideChange;
  alert?: { kind: 'cancelledAfterStart'; userId: string };
  commandClientId?: string;
  operatorDecision?: OperatorDecision;
}

async function writePlan(transaction: Database, rideId: string, plan: RidePlan, nowMs: number) {
  const { change, alert, commandClientId, operatorDecision } = plan;
  await updateRide(transaction, rideId, change);
  if (commandClientId) await insertCommandReceipt(transaction, rideId, commandClientId);
  if (alert) await insertAlert(transaction, { ...alert, rideId, createdAtMs: nowMs });
  if (operatorDecision) await insertOperatorDecision(transaction, operatorDecision, nowMs);
  if (change.status === 'completed') {
    // Counted from receipt, so that a late Finish leaves the driver time to record the payment.
    await scheduleDeadline(transaction, 'closeRide', rideId, nowMs + AUTO_CLOSE_DELAY_MS);
    await enqueueJob(transaction, 'learnRideSpeeds', { rideId }, { runAtMs: nowMs });
  }
}

/**
 * Commits the plan that `planChange` makes for the current ride, and returns whether it made one.
 * Planning can call the routing engine, so it holds no lock and repeats if the ride changed meanwhile.
 */
export async function changeRide(
  context: AppContext,
  rideId: string,
  planChange: (ride: Ride) => Promise<RidePlan | undefined> | RidePlan | undefined,
): Promise<boolean> {
  const ride = await getRide(context.pool, rideId);
  const plan = await planChange(ride);
  if (!plan) return false;

  const commit = await runTransaction(context.pool, async (transaction) => {
    if ((await lockRide(transaction, rideId)).version !== ride.version) return undefined;
    await writePlan(transaction, rideId, plan, context.clock.getNowMs());
    return { closedOffer: await closePendingOffer(transaction, rideId, 'expired') };
  });
  if (!commit) return changeRide(context, rideId, planChange);

  if (commit.closedOffer) announceOfferClosed(context, commit.closedOffer);
  if (plan.alert) context.realtime.emitToOperators('operator:changed', { list: 'alerts' });
  return true;
}

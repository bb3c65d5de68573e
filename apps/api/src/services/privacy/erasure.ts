import { ERASURE_DELAY_DAYS, EXTENDED_ERASURE_DELAY_DAYS } from '@pertinho/shared';
import type { BaseContext } from '../../context';
import { enqueueJob } from '../../database/jobQueue';
import { runTransaction, type Database } from '../../database/pool';
import {
  erasePersonalData,
  findPendingErasure,
  type PendingErasure,
} from '../../database/repositories/deletions';
import { lockUser } from '../../database/repositories/users';
import { DAY_MS } from '../durations';

function getErasureTimeMs(erasure: PendingErasure): number {
  const { requestedAtMs, lastRideEndedAtMs, isSuspended, hasEmergency } = erasure;
  if (isSuspended || hasEmergency) return requestedAtMs + EXTENDED_ERASURE_DELAY_DAYS * DAY_MS;
  if (lastRideEndedAtMs === null) return requestedAtMs;
  return Math.max(requestedAtMs, lastRideEndedAtMs + ERASURE_DELAY_DAYS * DAY_MS);
}

/** Schedules or reschedules the erasure of a deleted account. Does nothing for any other account. */
export async function scheduleErasure(transaction: Database, userId: string): Promise<void> {
  const erasure = await findPendingErasure(transaction, userId);
  if (!erasure) return;
  const options = { runAtMs: getErasureTimeMs(erasure), jobKey: `eraseAccount:${userId}` };
  await enqueueJob(transaction, 'eraseAccount', { userId }, options);
}

export async function eraseAccountWhenDue(context: BaseContext, userId: string): Promise<void> {
  await runTransaction(context.pool, async (transaction) => {
    await lockUser(transaction, userId);
    const erasure = await findPendingErasure(transaction, userId);
    if (!erasure) return;

    const nowMs = context.clock.getNowMs();
    // An alert that arrived after the deletion postpones it.
    if (nowMs < getErasureTimeMs(erasure)) await scheduleErasure(transaction, userId);
    else await erasePersonalData(transaction, userId, nowMs);
  });
}

import type { Account } from '@pertinho/shared';
import type { AppContext } from '../../context';
import { enqueueJob } from '../../database/jobQueue';
import { runTransaction, type Database } from '../../database/pool';
import { setDriverOnline } from '../../database/repositories/driverProfiles';
import { insertOperatorDecision } from '../../database/repositories/operatorDecisions';
import { findOpenRide } from '../../database/repositories/rideViews';
import { findUser, lockUser, setUserSuspension } from '../../database/repositories/users';
import { NotFoundError } from '../../errors/appErrors';
import { publishAccountChange } from '../accounts/accountEvents';
import { assertNotLastOperator } from '../accounts/accountGuards';
import { withdrawPendingOffer } from '../dispatch/offerWithdrawal';
import { scheduleErasure } from '../privacy/erasure';
import { cancelRideForSuspension } from '../rides/systemEndings';
import { getAccount } from './accounts';

const ENFORCEMENT_RETRY_DELAY_MS = 5_000;

interface AccountDecision {
  operatorId: string;
  userId: string;
  reason: string;
}

async function lockRegisteredUser(transaction: Database, userId: string) {
  const user = await lockUser(transaction, userId);
  if (!user?.role) throw new NotFoundError();
  return user;
}

/** Cancels a suspended user's ride that has not started, and restricts the user's sockets. */
export async function enforceSuspension(context: AppContext, userId: string): Promise<void> {
  const user = await findUser(context.pool, userId);
  if (user?.status !== 'suspended') return;

  await context.realtime.revalidateSockets(userId);
  const ride = await findOpenRide(context.pool, userId);
  if (ride) await cancelRideForSuspension(context, ride.id);
  await withdrawPendingOffer(context, userId);
}

/** On a deleted account it reserves the phone and the CPF, unless a new account already has them. */
export async function suspendAccount(
  context: AppContext,
  decision: AccountDecision,
): Promise<Account> {
  const { userId, reason } = decision;
  const nowMs = context.clock.getNowMs();
  await runTransaction(context.pool, async (transaction) => {
    await assertNotLastOperator(transaction, userId);
    const user = await lockRegisteredUser(transaction, userId);
    if (user.suspensionReason === reason) return;

    await setUserSuspension(transaction, userId, reason);
    await setDriverOnline(transaction, userId, false);
    await scheduleErasure(transaction, userId);
    await insertOperatorDecision(transaction, { ...decision, action: 'suspendAccount' }, nowMs);
    // Covers a crash between this commit and the call below.
    const runAtMs = nowMs + ENFORCEMENT_RETRY_DELAY_MS;
    await enqueueJob(transaction, 'enforceSuspension', { userId }, { runAtMs });
  });
  await enforceSuspension(context, userId);

  const account = await getAccount(context, userId);
  publishAccountChange(context, account.user);
  return account;
}

export async function reinstateAccount(
  context: AppContext,
  decision: AccountDecision,
): Promise<Account> {
  const { userId } = decision;
  const nowMs = context.clock.getNowMs();
  await runTransaction(context.pool, async (transaction) => {
    const user = await lockRegisteredUser(transaction, userId);
    if (user.status !== 'suspended' && user.suspensionReason === null) return;

    await setUserSuspension(transaction, userId, null);
    await scheduleErasure(transaction, userId);
    await insertOperatorDecision(transaction, { ...decision, action: 'reinstateAccount' }, nowMs);
  });
  await context.realtime.revalidateSockets(userId);

  const account = await getAccount(context, userId);
  publishAccountChange(context, account.user);
  return account;
}

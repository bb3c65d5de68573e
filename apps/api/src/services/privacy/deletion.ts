import type { AppContext } from '../../context';
import { runTransaction } from '../../database/pool';
import { markUserDeleted } from '../../database/repositories/deletions';
import { expireEmergencyLinks } from '../../database/repositories/emergencies';
import { deleteUserSessions } from '../../database/repositories/sessions';
import { findUserByPhone } from '../../database/repositories/users';
import { AppError } from '../../errors/appErrors';
import { assertNoOpenRide, assertNotLastOperator, lockOwnAccount } from '../accounts/accountGuards';
import { consumeSignInCode } from '../auth/signInCodes';
import { withdrawPendingOffer } from '../dispatch/offerWithdrawal';
import { scheduleErasure } from './erasure';

export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  const nowMs = context.clock.getNowMs();
  const { role } = await runTransaction(context.pool, async (transaction) => {
    await assertNotLastOperator(transaction, userId);
    const user = await lockOwnAccount(transaction, userId);
    await assertNoOpenRide(transaction, userId);

    await markUserDeleted(transaction, userId, nowMs);
    await deleteUserSessions(transaction, userId);
    await expireEmergencyLinks(transaction, userId, nowMs);
    await scheduleErasure(transaction, userId);
    return user;
  });

  await context.realtime.revalidateSockets(userId);
  if (role !== 'driver') return;
  context.realtime.emitToOperators('operator:changed', { list: 'drivers' });
  await withdrawPendingOffer(context, userId);
}

export async function deleteAccountByCode(
  context: AppContext,
  verification: { phone: string; code: string },
): Promise<void> {
  // The code comes first, so that only the number's holder learns whether it has an account.
  await consumeSignInCode(context, verification);
  const user = await findUserByPhone(context.pool, verification.phone);
  if (!user) throw new AppError(404, 'ACCOUNT_NOT_FOUND');
  await deleteAccount(context, user.id);
}

import { randomBytes } from 'node:crypto';
import type { Tokens, User } from '@pertinho/shared';
import type { AppContext, BaseContext } from '../../context';
import { runTransaction } from '../../database/pool';
import type { Caller } from '../../database/repositories/callers';
import { setDriverOnline } from '../../database/repositories/driverProfiles';
import {
  deleteSession,
  deleteUserSessions,
  insertSession,
  rotateRefreshToken,
} from '../../database/repositories/sessions';
import { findUser, upsertUserByPhone } from '../../database/repositories/users';
import { UnauthenticatedError } from '../../errors/appErrors';
import {
  assertNoOpenRide,
  assertPhoneNotReserved,
  lockOwnAccount,
} from '../accounts/accountGuards';
import { withdrawPendingOffer } from '../dispatch/offerWithdrawal';
import { DAY_MS } from '../durations';
import { issueAccessToken } from './accessTokens';
import { computeKeyedHash } from './keyedHash';
import { consumeSignInCode } from './signInCodes';

const REFRESH_TOKEN_BYTE_COUNT = 32;
export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

export async function signInWithCode(
  context: BaseContext,
  verification: { phone: string; code: string },
): Promise<Tokens & { user: User | null }> {
  await consumeSignInCode(context, verification);

  const { phone } = verification;
  const nowMs = context.clock.getNowMs();
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTE_COUNT).toString('base64url');
  const tokenHash = computeKeyedHash(context.config, 'refreshToken', refreshToken);
  const { userId, sessionId } = await runTransaction(context.pool, async (transaction) => {
    const { id, role } = await upsertUserByPhone(transaction, phone, nowMs);
    if (role === null) await assertPhoneNotReserved(transaction, phone);
    // Two phones would stream two positions for one vehicle.
    if (role === 'driver') await deleteUserSessions(transaction, id);
    return { userId: id, sessionId: await insertSession(transaction, id, tokenHash, nowMs) };
  });

  await context.realtime.revalidateSockets(userId);
  return {
    ...(await issueAccessToken(context, sessionId)),
    refreshToken,
    user: (await findUser(context.pool, userId)) ?? null,
  };
}

/**
 * Rotates `refreshToken`, which stays valid until its successor is used. The successor is derived
 * from it, so a repeated or concurrent refresh returns the same one.
 */
export async function refreshSession(context: BaseContext, refreshToken: string): Promise<Tokens> {
  const { config } = context;
  const nowMs = context.clock.getNowMs();
  const successor = computeKeyedHash(config, 'refreshTokenSuccessor', refreshToken);
  const sessionId = await rotateRefreshToken(context.pool, {
    presentedHash: computeKeyedHash(config, 'refreshToken', refreshToken),
    successorHash: computeKeyedHash(config, 'refreshToken', successor),
    nowMs,
    idleCutoffMs: nowMs - SESSION_IDLE_TIMEOUT_MS,
  });
  if (!sessionId) throw new UnauthenticatedError('REFRESH_TOKEN_INVALID');
  return { ...(await issueAccessToken(context, sessionId)), refreshToken: successor };
}

export async function endSession(context: AppContext, caller: Caller): Promise<void> {
  const { userId, sessionId } = caller;
  await runTransaction(context.pool, async (transaction) => {
    await lockOwnAccount(transaction, userId);
    await assertNoOpenRide(transaction, userId);
    await setDriverOnline(transaction, userId, false);
    await deleteSession(transaction, sessionId);
  });
  await context.realtime.revalidateSockets(userId);
  await withdrawPendingOffer(context, userId);
}

import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type Language } from '@pertinho/shared';
import type { BaseContext } from '../../context';
import {
  countCodeAttempt,
  deleteMatchingCode,
  findLockoutEndMs,
  saveSignInCode,
} from '../../database/repositories/signInCodes';
import { findUserByPhone } from '../../database/repositories/users';
import { AppError, RateLimitError, UnprocessableError } from '../../errors/appErrors';
import type { Translations } from '../../i18n/translations';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { createStoredRateLimiter, type StoredRateLimit } from '../storedRateLimits';
import { computeKeyedHash } from './keyedHash';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 10 * MINUTE_MS;

const errorCode = 'CODE_RATE_LIMITED';
const RESEND_LIMIT: StoredRateLimit = {
  name: 'codeResend',
  maxCount: 1,
  windowMs: MINUTE_MS,
  errorCode,
};
const PHONE_LIMIT: StoredRateLimit = {
  name: 'codePhone',
  maxCount: 5,
  windowMs: HOUR_MS,
  errorCode,
};
// A carrier puts many phones behind one address.
const IP_LIMIT: StoredRateLimit = { name: 'codeIp', maxCount: 200, windowMs: HOUR_MS, errorCode };

// Without accents the text fits the GSM alphabet, and so one SMS.
const CODE_SMS: Translations<(code: string) => string> = {
  'pt-BR': (code) => `Pertinho: seu codigo: ${code}. Vale por 5 minutos. Nao informe a ninguem.`,
  en: (code) => `Pertinho: your code is ${code}. It is valid for 5 minutes. Do not share it.`,
};

function hashCode(context: BaseContext, phone: string, code: string) {
  return {
    phoneHash: computeKeyedHash(context.config, 'phone', phone),
    codeHash: computeKeyedHash(context.config, 'code', `${phone}:${code}`),
  };
}

async function assertPhoneNotLocked(context: BaseContext, phoneHash: string): Promise<void> {
  const nowMs = context.clock.getNowMs();
  const lockoutEndMs = await findLockoutEndMs(context.pool, phoneHash, nowMs);
  if (lockoutEndMs !== undefined) throw new RateLimitError(lockoutEndMs - nowMs, 'PHONE_LOCKED');
}

/** Returns the limiters that count the messages sent to `phone`, as opposed to the requests. */
async function createMessageLimiters({ pool, config }: BaseContext, phone: string) {
  const phoneLimiter = createStoredRateLimiter(pool, config, PHONE_LIMIT, phone);
  const user = await findUserByPhone(pool, phone);
  if (user?.role) return [phoneLimiter];

  const unregisteredLimit: StoredRateLimit = {
    name: 'codeUnregistered',
    maxCount: config.DAILY_UNREGISTERED_CODE_LIMIT,
    windowMs: DAY_MS,
    errorCode: 'REGISTRATION_UNAVAILABLE',
  };
  return [phoneLimiter, createStoredRateLimiter(pool, config, unregisteredLimit, 'all')];
}

export async function sendSignInCode(
  context: BaseContext,
  request: { phone: string; ipAddress: string; language: Language },
): Promise<{ resendAfterS: number }> {
  const { pool, config } = context;
  const { phone, ipAddress, language } = request;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const { phoneHash, codeHash } = hashCode(context, phone, code);

  await createStoredRateLimiter(pool, config, IP_LIMIT, ipAddress).consumePoint();
  await assertPhoneNotLocked(context, phoneHash);
  await createStoredRateLimiter(pool, config, RESEND_LIMIT, phone).consumePoint();
  const messageLimiters = await createMessageLimiters(context, phone);
  for (const limiter of messageLimiters) await limiter.consumePoint();

  const nowMs = context.clock.getNowMs();
  const resendAfterS = RESEND_LIMIT.windowMs / 1000;
  await saveSignInCode(pool, phoneHash, { codeHash, nowMs, expiresAtMs: nowMs + CODE_LIFETIME_MS });
  try {
    await context.smsGateway.send(phone, CODE_SMS[language](code));
  } catch (error) {
    context.logger.warn({ err: error }, 'The SMS gateway refused a sign-in code');
    // An outage must not keep anyone from signing in once it is over.
    for (const limiter of messageLimiters) await limiter.refundPoint();
    throw new AppError(503, 'SMS_UNAVAILABLE', { retryAfterS: resendAfterS });
  }
  return { resendAfterS };
}

/** Resolves only if `code` is the current code of `phone`, which it then invalidates. */
export async function consumeSignInCode(
  context: BaseContext,
  { phone, code }: { phone: string; code: string },
): Promise<void> {
  const { phoneHash, codeHash } = hashCode(context, phone, code);
  const nowMs = context.clock.getNowMs();

  // Counting comes first, so that concurrent guesses get no extra comparisons.
  const attemptCount = await countCodeAttempt(context.pool, phoneHash, {
    nowMs,
    maxAttemptCount: MAX_ATTEMPT_COUNT,
    lockoutEndMs: nowMs + LOCKOUT_MS,
  });
  if (attemptCount && (await deleteMatchingCode(context.pool, phoneHash, codeHash))) return;

  await assertPhoneNotLocked(context, phoneHash);
  if (!attemptCount) throw new UnprocessableError('CODE_EXPIRED');
  throw new UnprocessableError('CODE_INCORRECT', {
    remainingAttemptCount: MAX_ATTEMPT_COUNT - attemptCount,
  });
}

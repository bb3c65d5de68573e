import type { ErrorCode } from '@pertinho/shared';
import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { RateLimitError } from '../errors/appErrors';

/** Counts one use of `key`, and throws a RateLimitError with `code` past the limit. */
export async function consumeRateLimit(
  limiter: RateLimiterAbstract,
  key: string,
  code?: ErrorCode,
): Promise<RateLimiterRes> {
  try {
    return await limiter.consume(key);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes
      ? new RateLimitError(rejection.msBeforeNext, code)
      : rejection;
  }
}

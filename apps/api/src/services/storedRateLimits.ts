import type { ErrorCode } from '@pertinho/shared';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Config } from '../config/config';
import type { Database } from '../database/pool';
import { computeKeyedHash } from './auth/keyedHash';
import { consumeRateLimit } from './rateLimits';

/** A limit that is counted in PostgreSQL, so that it holds across processes and restarts. */
export interface StoredRateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  errorCode?: ErrorCode;
}

/** Binds `limit` to `subject`, such as a phone or an IP address, which is stored only as a hash. */
export function createStoredRateLimiter(
  database: Database,
  config: Config,
  limit: StoredRateLimit,
  subject: string,
) {
  const key = computeKeyedHash(config, 'rateLimit', subject);
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / 1000,
  });
  return {
    /** Throws a RateLimitError past the limit. */
    consumePoint: () => consumeRateLimit(limiter, key, limit.errorCode),
    refundPoint: () => limiter.reward(key),
  };
}

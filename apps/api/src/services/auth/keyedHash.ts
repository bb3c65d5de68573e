import { createHmac } from 'node:crypto';
import type { Config } from '../../config/config';

type HashPurpose = 'phone' | 'code' | 'refreshToken' | 'refreshTokenSuccessor' | 'rateLimit';

/** Returns an HMAC of `value`. `purpose` keeps a hash made for one use from serving another. */
export function computeKeyedHash(
  config: Pick<Config, 'TOKEN_SECRET'>,
  purpose: HashPurpose,
  value: string,
): string {
  return createHmac('sha256', config.TOKEN_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}

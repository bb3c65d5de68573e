import { SignJWT, jwtVerify } from 'jose';
import type { BaseContext } from '../../context';
import { findCaller, type Caller } from '../../database/repositories/callers';
import { UnauthenticatedError } from '../../errors/appErrors';

const ACCESS_TOKEN_LIFETIME_S = 15 * 60;
const ALGORITHM = 'HS256';

type TokenContext = Pick<BaseContext, 'config' | 'clock'>;

function getSigningKey(context: TokenContext): Uint8Array {
  return Buffer.from(context.config.TOKEN_SECRET);
}

export async function issueAccessToken(context: TokenContext, sessionId: string) {
  const expiresAtS = Math.floor(context.clock.getNowMs() / 1000) + ACCESS_TOKEN_LIFETIME_S;
  const accessToken = await new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(expiresAtS)
    .sign(getSigningKey(context));
  return { accessToken, accessTokenExpiresAtMs: expiresAtS * 1000 };
}

/** Verifies `accessToken` and loads its session, so that a revocation applies at once. */
export async function authenticateToken(
  context: BaseContext,
  accessToken: string,
): Promise<{ caller: Caller; expiresAtMs: number }> {
  const { payload } = await jwtVerify<{ sid: string; exp: number }>(
    accessToken,
    getSigningKey(context),
    {
      algorithms: [ALGORITHM],
      currentDate: new Date(context.clock.getNowMs()),
    },
  ).catch(() => {
    throw new UnauthenticatedError();
  });
  const caller = await findCaller(context.pool, payload.sid);
  if (!caller) throw new UnauthenticatedError();
  return { caller, expiresAtMs: payload.exp * 1000 };
}

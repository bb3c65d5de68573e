import type { BaseContext } from '../../context';
import { findActiveRide } from '../../database/repositories/activeRides';
import type { Caller } from '../../database/repositories/callers';
import { authenticateToken } from '../auth/accessTokens';

export interface SocketSession {
  caller: Caller;
  accessToken: string;
  tokenExpiresAtMs: number;
  /** The ride whose room the caller belongs in as a party. */
  rideId: string | null;
}

export async function loadSocketSession(
  context: BaseContext,
  accessToken: string,
): Promise<SocketSession> {
  const { caller, expiresAtMs } = await authenticateToken(context, accessToken);
  const ride = await findActiveRide(context.pool, caller.userId);
  const hasRideRoom = ride && (!caller.isSuspended || ride.status === 'in_progress');
  return {
    caller,
    accessToken,
    tokenExpiresAtMs: expiresAtMs,
    rideId: hasRideRoom ? ride.id : null,
  };
}

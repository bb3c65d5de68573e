import type { Ride } from '@pertinho/shared';
import type { Database } from '../../database/pool';
import type { Caller } from '../../database/repositories/callers';
import { getRide } from '../../database/repositories/rideViews';
import { NotFoundError } from '../../errors/appErrors';

/** Returns the ride for its parties and for active operators. To anyone else it does not exist. */
export async function getVisibleRide(
  database: Database,
  caller: Caller,
  rideId: string,
): Promise<Ride> {
  if (caller.role === 'operator' && !caller.isSuspended) {
    return getRide(database, rideId, 'operator');
  }

  const ride = await getRide(database, rideId);
  if (caller.userId !== ride.passenger.id && caller.userId !== ride.driver?.id) {
    throw new NotFoundError();
  }
  return ride;
}

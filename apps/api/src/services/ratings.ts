import { canRateRide, type Rating } from '@pertinho/shared';
import type { AppContext } from '../context';
import { runTransaction } from '../database/pool';
import { insertAlert } from '../database/repositories/alerts';
import { insertRating } from '../database/repositories/ratings';
import { ConflictError } from '../errors/appErrors';
import type { PartyCaller } from './auth/authorization';
import { getVisibleRide } from './rides/rideAccess';

const MAX_LOW_RATING_STARS = 2;

export async function submitRating(
  context: AppContext,
  caller: PartyCaller,
  rideId: string,
  input: { stars: number; comment?: string },
): Promise<Rating> {
  const ride = await getVisibleRide(context.pool, caller, rideId);
  const nowMs = context.clock.getNowMs();
  if (ride.status !== 'completed' || !ride.driver) throw new ConflictError('RIDE_NOT_COMPLETED');
  if (!canRateRide(ride, nowMs)) throw new ConflictError('RATING_PERIOD_ENDED');

  const rating = { stars: input.stars, comment: input.comment || null };
  const fromUserId = caller.userId;
  const toUserId = caller.role === 'driver' ? ride.passenger.id : ride.driver.id;
  const isLow = rating.stars <= MAX_LOW_RATING_STARS;
  await runTransaction(context.pool, async (transaction) => {
    const isInserted = await insertRating(transaction, { ...rating, rideId, fromUserId, toUserId });
    if (!isInserted) throw new ConflictError('RIDE_ALREADY_RATED');
    if (!isLow) return;
    await insertAlert(transaction, {
      kind: 'lowRating',
      rideId,
      userId: fromUserId,
      createdAtMs: nowMs,
    });
  });

  context.realtime.emitToUser(toUserId, 'account:changed', null);
  if (isLow) context.realtime.emitToOperators('operator:changed', { list: 'alerts' });
  return rating;
}

import type { RideReview } from '@pertinho/shared';
import type { AppContext } from '../../context';
import { insertOperatorDecision } from '../../database/repositories/operatorDecisions';
import { findRating } from '../../database/repositories/ratings';
import {
  countActiveRides,
  getReviewDetails,
  listActiveRides,
} from '../../database/repositories/rideReviews';
import { getRide } from '../../database/repositories/rideViews';
import { loadPage } from '../pagination';
import { cancelRideBySystem, finishRideByOperator } from '../rides/systemEndings';

export async function getActiveRidePage(
  { pool, tracking }: AppContext,
  cursor: string | undefined,
) {
  const page = await loadPage(cursor, (range) => listActiveRides(pool, range));
  const snapshots = await Promise.all(page.items.map((ride) => tracking.getSnapshot(ride)));
  return {
    items: snapshots.map(({ route, ...item }) => item),
    nextCursor: page.nextCursor,
    activeCount: await countActiveRides(pool),
  };
}

export async function getRideReview(
  { pool, tracking }: AppContext,
  rideId: string,
): Promise<RideReview> {
  const ride = await getRide(pool, rideId, 'operator');
  const { passenger, driver } = ride;
  return {
    ...(await tracking.getSnapshot(ride)),
    ...(await getReviewDetails(pool, rideId)),
    ratingByPassenger: (await findRating(pool, rideId, passenger.id)) ?? null,
    ratingByDriver: (driver && (await findRating(pool, rideId, driver.id))) ?? null,
  };
}

export async function endRide(
  context: AppContext,
  ending: { operatorId: string; rideId: string; action: 'cancel' | 'finish'; reason: string },
): Promise<RideReview> {
  const { rideId, action, reason } = ending;
  if (action === 'cancel') await cancelRideBySystem(context, rideId, 'operatorDecision', reason);
  else await finishRideByOperator(context, rideId);

  const decision = { ...ending, action: `${action}Ride` as const };
  await insertOperatorDecision(context.pool, decision, context.clock.getNowMs());
  return getRideReview(context, rideId);
}

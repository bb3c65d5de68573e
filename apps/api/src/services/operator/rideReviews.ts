import type { RideReview } from '@pertinho/shared';
import type { AppContext } from '../../context';
import { findRating } from '../../database/repositories/ratings';
import {
  countActiveRides,
  getReviewDetails,
  listActiveRides,
} from '../../database/repositories/rideReviews';
import { getRide } from '../../database/repositories/rideViews';
import { loadPage } from '../pagination';
import {
  cancelRideByOperator,
  finishRideByOperator,
  type OperatorEnding,
} from '../rides/systemEndings';

export async function getActiveRidePage(
  { pool, tracking, clock }: AppContext,
  cursor: string | undefined,
) {
  const page = await loadPage(cursor, (range) => listActiveRides(pool, range));
  const snapshots = await Promise.all(page.items.map((ride) => tracking.getSnapshot(ride)));
  return {
    items: snapshots.map(({ route, ...item }) => item),
    nextCursor: page.nextCursor,
    activeCount: await countActiveRides(pool),
    serverTimeMs: clock.getNowMs(),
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
  { action, ...ending }: OperatorEnding & { action: 'cancel' | 'finish' },
): Promise<RideReview> {
  if (action === 'cancel') await cancelRideByOperator(context, ending);
  else await finishRideByOperator(context, ending);
  return getRideReview(context, ending.rideId);
}

import { SEARCH_TIMEOUT_MS, type Ride } from '@pertinho/shared';
import type { AppContext } from '../../context';
import { runTransaction, type Database } from '../../database/pool';
import {
  incrementExpiredOfferCount,
  setUnresponsiveDriverOffline,
} from '../../database/repositories/availableDrivers';
import {
  closePendingOffer,
  listOfferStates,
  type OfferState,
} from '../../database/repositories/offers';
import { lockRide, updateRide } from '../../database/repositories/rides';
import { scheduleDeadline } from '../rides/deadlines';
import { announceDriverOffline, announceOfferClosed } from './driverNotices';
import { canSendOffer, offerToNearestDriver } from './offerCreation';

const SEARCH_RETRY_INTERVAL_MS = 2_000;
const MAX_CONSECUTIVE_EXPIRED_OFFER_COUNT = 3;

interface ExpiredOffer extends OfferState {
  isDriverSetOffline: boolean;
}

interface SearchProgress {
  ride: Ride;
  nextAction: 'none' | 'sendOffer' | 'publishEnding';
  expiredOffer?: ExpiredOffer;
}

/** Schedules the next attempt to find a driver, at the search's timeout at the latest. */
export function scheduleSearchRetry(
  transaction: Database,
  ride: Pick<Ride, 'id' | 'requestedAtMs'>,
  nowMs: number,
): Promise<void> {
  const runAtMs = Math.min(
    nowMs + SEARCH_RETRY_INTERVAL_MS,
    ride.requestedAtMs + SEARCH_TIMEOUT_MS,
  );
  return scheduleDeadline(transaction, 'advanceSearch', ride.id, runAtMs);
}

async function expireOffer(transaction: Database, offer: OfferState): Promise<ExpiredOffer> {
  await closePendingOffer(transaction, offer.rideId, 'expired');
  const expiredCount = await incrementExpiredOfferCount(transaction, offer.driverId);
  const isDriverSetOffline = expiredCount >= MAX_CONSECUTIVE_EXPIRED_OFFER_COUNT;
  if (isDriverSetOffline) await setUnresponsiveDriverOffline(transaction, offer.driverId);
  return { ...offer, isDriverSetOffline };
}

/** Applies the deadlines that have passed, and schedules the next one if the search goes on. */
async function applyDeadlines(
  transaction: Database,
  ride: Ride,
  nowMs: number,
): Promise<SearchProgress> {
  if (ride.status !== 'requested') return { ride, nextAction: 'none' };

  const offers = await listOfferStates(transaction, ride.id);
  const pendingOffer = offers.find((offer) => offer.response === 'pending');
  if (pendingOffer && nowMs < pendingOffer.expiresAtMs) {
    await scheduleDeadline(transaction, 'advanceSearch', ride.id, pendingOffer.expiresAtMs);
    return { ride, nextAction: 'none' };
  }

  const expiredOffer = pendingOffer && (await expireOffer(transaction, pendingOffer));
  if (canSendOffer(ride, offers.length, nowMs)) {
    await scheduleSearchRetry(transaction, ride, nowMs);
    return { ride, nextAction: 'sendOffer', expiredOffer };
  }
  const ending = { status: 'no_driver', endedAtMs: nowMs, closedAtMs: nowMs } as const;
  await updateRide(transaction, ride.id, ending);
  return { ride, nextAction: 'publishEnding', expiredOffer };
}

/** Runs the next step of the ride's search. It is safe to run at any time and concurrently. */
export async function advanceSearch(context: AppContext, rideId: string): Promise<void> {
  const { ride, nextAction, expiredOffer } = await runTransaction(
    context.pool,
    async (transaction) =>
      applyDeadlines(transaction, await lockRide(transaction, rideId), context.clock.getNowMs()),
  );

  if (expiredOffer) announceOfferClosed(context, expiredOffer);
  if (nextAction === 'publishEnding') await context.tracking.publishRideChange(rideId);
  if (expiredOffer?.isDriverSetOffline) await announceDriverOffline(context, expiredOffer.driverId);
  if (nextAction === 'sendOffer') await offerToNearestDriver(context, ride);
}

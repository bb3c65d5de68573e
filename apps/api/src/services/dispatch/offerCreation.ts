import { OFFER_TIMEOUT_MS, SEARCH_TIMEOUT_MS, type Offer, type Ride } from '@pertinho/shared';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/pool';
import { lockDriverAvailability } from '../../database/repositories/availableDrivers';
import { insertOffer, listOfferStates } from '../../database/repositories/offers';
import { getRideFareRule, lockRide } from '../../database/repositories/rides';
import { lockPartyStatus } from '../../database/repositories/users';
import { scheduleDeadline } from '../rides/deadlines';
import { announceOffer } from './driverNotices';
import {
  isDriverAvailable,
  listNearbyDrivers,
  rankByDrivingTime,
  type RankedDriver,
} from './nearbyDrivers';

const MAX_OFFER_COUNT = 5;
// Bounds the routing matrix. The fastest driver is rarely further down the straight-line order.
const MAX_RANKED_DRIVER_COUNT = 15;

type OfferAttempt =
  | { outcome: 'created'; offer: Offer }
  | { outcome: 'driverUnavailable' }
  | { outcome: 'rideUnavailable' };

export function canSendOffer(ride: Ride, offerCount: number, nowMs: number): boolean {
  const isSearching = ride.status === 'requested' && nowMs < ride.requestedAtMs + SEARCH_TIMEOUT_MS;
  return isSearching && offerCount < MAX_OFFER_COUNT;
}

/** Checks the ride and the driver again under lock, since the ranking took none. */
function createOffer(context: AppContext, rideId: string, driver: RankedDriver) {
  return runTransaction(context.pool, async (transaction): Promise<OfferAttempt> => {
    await lockPartyStatus(transaction, driver.id);
    const ride = await lockRide(transaction, rideId);
    const offers = await listOfferStates(transaction, rideId);
    const nowMs = context.clock.getNowMs();
    const hasPendingOffer = offers.some((offer) => offer.response === 'pending');
    if (hasPendingOffer || !canSendOffer(ride, offers.length, nowMs)) {
      return { outcome: 'rideUnavailable' };
    }

    await lockDriverAvailability(transaction, driver.id);
    const hadOffer = offers.some((offer) => offer.driverId === driver.id);
    if (hadOffer || !(await isDriverAvailable(transaction, driver.id, ride, nowMs))) {
      return { outcome: 'driverUnavailable' };
    }

    const offer = await insertOffer(transaction, {
      rideId,
      driverId: driver.id,
      pickupDistanceM: driver.pickupDistanceM,
      pickupEtaS: driver.pickupEtaS,
      sentAtMs: nowMs,
      expiresAtMs: Math.min(nowMs + OFFER_TIMEOUT_MS, ride.requestedAtMs + SEARCH_TIMEOUT_MS),
    });
    await scheduleDeadline(transaction, 'advanceSearch', rideId, offer.expiresAtMs);
    return { outcome: 'created', offer };
  });
}

async function listCandidates(context: AppContext, ride: Ride): Promise<RankedDriver[]> {
  if (!ride.pickup) return [];
  const fareRule = await getRideFareRule(context.pool, ride.id);
  const offers = await listOfferStates(context.pool, ride.id);
  const drivers = (await listNearbyDrivers(context, ride.cityId, ride.pickup, [fareRule]))
    .filter((driver) => !offers.some((offer) => offer.driverId === driver.id))
    .slice(0, MAX_RANKED_DRIVER_COUNT);
  return rankByDrivingTime(context, ride.cityId, ride.pickup, drivers);
}

/** Offers the ride to the nearest eligible driver who has not had it, if there is one. */
export async function offerToNearestDriver(context: AppContext, ride: Ride): Promise<void> {
  for (const driver of await listCandidates(context, ride)) {
    const attempt = await createOffer(context, ride.id, driver);
    if (attempt.outcome === 'created') await announceOffer(context, driver.id, attempt.offer);
    if (attempt.outcome !== 'driverUnavailable') return;
  }
}

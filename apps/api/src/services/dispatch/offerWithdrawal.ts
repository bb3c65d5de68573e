import type { AppContext } from '../../context';
import { runTransaction } from '../../database/pool';
import {
  closePendingOffer,
  findOfferState,
  findPendingOffer,
} from '../../database/repositories/offers';
import { lockRide } from '../../database/repositories/rides';
import { announceOfferClosed } from './driverNotices';
import { advanceSearch, scheduleSearchRetry } from './search';

/** Offers the ride to the next driver. Call it after the commit that makes a driver unavailable. */
export async function withdrawPendingOffer(context: AppContext, driverId: string): Promise<void> {
  const nowMs = context.clock.getNowMs();
  const offer = await findPendingOffer(context.pool, driverId, nowMs);
  if (!offer) return;

  const closedOffer = await runTransaction(context.pool, async (transaction) => {
    const ride = await lockRide(transaction, offer.rideId);
    if ((await findOfferState(transaction, offer.id))?.response !== 'pending') return undefined;
    await scheduleSearchRetry(transaction, ride, nowMs);
    return closePendingOffer(transaction, ride.id, 'expired');
  });
  if (!closedOffer) return;

  announceOfferClosed(context, closedOffer);
  await advanceSearch(context, offer.rideId);
}

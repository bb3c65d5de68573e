import type { ClientEventBody, ClientEventResponse } from '@pertinho/shared';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/pool';
import { resetExpiredOfferCount } from '../../database/repositories/availableDrivers';
import { findDriverProfile } from '../../database/repositories/driverProfiles';
import {
  closePendingOffer,
  findOfferState,
  type OfferState,
} from '../../database/repositories/offers';
import { lockRide, updateRide } from '../../database/repositories/rides';
import { ConflictError, NotFoundError } from '../../errors/appErrors';
import { lockActiveAccount } from '../accounts/accountGuards';
import { advanceSearch, scheduleSearchRetry } from './search';

type OfferResponse = ClientEventBody<'offer:respond'>;

/** Stores the first response to `offer`. Repeating that response changes nothing. */
function recordResponse(
  context: AppContext,
  { id: offerId, rideId, driverId, expiresAtMs }: OfferState,
  response: OfferResponse['response'],
): Promise<void> {
  return runTransaction(context.pool, async (transaction) => {
    await lockActiveAccount(transaction, driverId);
    const ride = await lockRide(transaction, rideId);
    const storedResponse = (await findOfferState(transaction, offerId))?.response;
    const nowMs = context.clock.getNowMs();
    if (storedResponse === response) return;
    if (storedResponse !== 'pending' || nowMs >= expiresAtMs) {
      throw new ConflictError('OFFER_UNAVAILABLE');
    }

    await closePendingOffer(transaction, rideId, response);
    await resetExpiredOfferCount(transaction, driverId);
    if (response === 'declined') return scheduleSearchRetry(transaction, ride, nowMs);

    const profile = await findDriverProfile(transaction, driverId);
    if (!profile?.online) throw new ConflictError('OFFER_UNAVAILABLE');
    await updateRide(transaction, rideId, {
      status: 'accepted',
      driverId,
      vehicle: profile.vehicle,
      acceptedAtMs: nowMs,
    });
  });
}

export async function respondToOffer(
  context: AppContext,
  driverId: string,
  { offerId, response }: OfferResponse,
): Promise<ClientEventResponse<'offer:respond'>> {
  const offer = await findOfferState(context.pool, offerId);
  if (offer?.driverId !== driverId) throw new NotFoundError();
  await recordResponse(context, offer, response);

  if (response === 'accepted') {
    return { snapshot: await context.tracking.publishRideChange(offer.rideId) };
  }
  await advanceSearch(context, offer.rideId);
  return { snapshot: null };
}

import { isRideActive, type Language, type Ride, type UserState } from '@pertinho/shared';
import type { AppContext } from '../context';
import type { Caller } from '../database/repositories/callers';
import { findDriverProfile } from '../database/repositories/driverProfiles';
import { findActiveEmergency } from '../database/repositories/emergencies';
import { findPendingOffer } from '../database/repositories/offers';
import { findPartyRide, getShareToken } from '../database/repositories/rides';
import { findOpenRide } from '../database/repositories/rideViews';
import { listTrustedContacts } from '../database/repositories/trustedContacts';
import { findUser, setUserLanguage } from '../database/repositories/users';
import { listVisibleMessages } from './chat';
import { buildShareUrl } from './share/shareLinks';

type RideState = Pick<UserState, 'snapshot' | 'messages' | 'shareUrl'>;

async function getRideState(context: AppContext, caller: Caller, ride: Ride): Promise<RideState> {
  const canShare = caller.role === 'passenger' && isRideActive(ride.status);
  const shareToken = canShare ? await getShareToken(context.pool, ride.id) : null;
  return {
    snapshot: await context.tracking.getSnapshot(ride),
    messages: await listVisibleMessages(context.pool, ride),
    shareUrl: shareToken && buildShareUrl(context.config, shareToken),
  };
}

/** Also stores `language`, which the notifications to this user then follow. */
export async function loadUserState(
  context: AppContext,
  caller: Caller,
  { language, knownRideId }: { language: Language; knownRideId?: string },
): Promise<UserState> {
  const { pool, clock, config } = context;
  const { userId } = caller;
  const isDriver = caller.role === 'driver';
  await setUserLanguage(pool, userId, language);

  // The offer is read first, so that an acceptance between the two reads appears in one of them.
  const offer = isDriver ? await findPendingOffer(pool, userId, clock.getNowMs()) : undefined;
  const ride =
    (await findOpenRide(pool, userId)) ??
    (knownRideId ? await findPartyRide(pool, knownRideId, userId) : undefined);
  const rideState = ride
    ? await getRideState(context, caller, ride)
    : { snapshot: null, messages: [], shareUrl: null };
  const driverProfile = isDriver ? await findDriverProfile(pool, userId) : undefined;

  return {
    ...rideState,
    offer: offer ?? null,
    driverProfile: driverProfile ?? null,
    user: (await findUser(pool, userId)) ?? null,
    emergency: (await findActiveEmergency(pool, userId, clock.getNowMs())) ?? null,
    trustedContacts: await listTrustedContacts(pool, userId),
    supportPhone: config.SUPPORT_PHONE,
    serverTimeMs: clock.getNowMs(),
  };
}

import {
  getCurrentLeg,
  type Leg,
  type Message,
  type Offer,
  type RideSnapshot,
  type TrackingRoute,
  type TrackingUpdate,
} from '@pertinho/shared';
import { INITIAL_RIDE_STATE, type AppState } from './appStore';
import { getUpdateForLeg, isRideOpen } from './rideSelectors';

function getRouteForLeg({ route }: RideSnapshot, leg: Leg): TrackingRoute | null {
  return route?.leg === leg ? route : null;
}

function getNewerRoute(current: TrackingRoute | null, incoming: TrackingRoute | null) {
  if (!current || !incoming) return incoming ?? current;
  return incoming.id > current.id ? incoming : current;
}

/** The server repeats a sample's update after a new route, so the route id breaks a tie. */
function getNewerUpdate(current: TrackingUpdate | null, incoming: TrackingUpdate | null) {
  if (!current || !incoming) return incoming ?? current;
  const difference = incoming.ts - current.ts || (incoming.routeId ?? 0) - (current.routeId ?? 0);
  return difference > 0 ? incoming : current;
}

/** Returns the newest ride, route and update of one ride, whichever order they arrived in. */
export function mergeSnapshots(current: RideSnapshot, incoming: RideSnapshot): RideSnapshot {
  const ride = incoming.ride.version >= current.ride.version ? incoming.ride : current.ride;
  const leg = getCurrentLeg(ride.status);
  if (!leg) return { ride, route: null, tracking: null };

  const route = getNewerRoute(getRouteForLeg(current, leg), getRouteForLeg(incoming, leg));
  const tracking = getNewerUpdate(getUpdateForLeg(current, leg), getUpdateForLeg(incoming, leg));
  return { ride, route, tracking };
}

export function applySnapshot(state: AppState, snapshot: RideSnapshot): AppState {
  const { ride } = snapshot;
  if (state.snapshot?.ride.id === ride.id) {
    return { ...state, snapshot: mergeSnapshots(state.snapshot, snapshot) };
  }
  if (ride.id === state.previousRideId || !isRideOpen(ride, state.user?.role)) return state;
  const previousRideId = state.snapshot?.ride.id ?? null;
  return { ...applyOffer(state, null), ...INITIAL_RIDE_STATE, snapshot, previousRideId };
}

export function applyMessages(state: AppState, incomingMessages: Message[]): AppState {
  const rideMessages = incomingMessages.filter(({ rideId }) => rideId === state.snapshot?.ride.id);
  const isKnown = (message: Message) => state.messages.some(({ id }) => id === message.id);
  if (rideMessages.every(isKnown)) return state;
  const incomingIds = new Set(rideMessages.map(({ id }) => id));
  // The sort is stable, so messages with the same time keep the server's order.
  const messages = [...state.messages.filter(({ id }) => !incomingIds.has(id)), ...rideMessages];
  return { ...state, messages: messages.sort((first, second) => first.sentAtMs - second.sentAtMs) };
}

/** A null `offer` closes the current one. */
export function applyOffer(state: AppState, offer: Offer | null): AppState {
  if (offer?.id === state.offer?.id || offer?.id === state.closedOfferId) return state;
  return { ...state, offer, closedOfferId: state.offer?.id ?? state.closedOfferId };
}

export function closeOffer(state: AppState, offerId: string): AppState {
  const offer = state.offer?.id === offerId ? null : state.offer;
  return { ...state, offer, closedOfferId: offerId };
}

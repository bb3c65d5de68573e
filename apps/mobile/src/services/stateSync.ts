import { apiRoutes, type UserState } from '@pertinho/shared';
import { isRefusal } from '../api/apiError';
import { INITIAL_RIDE_STATE, type AppState } from '../store/appStore';
import { applyMessages, applyOffer, applySnapshot } from '../store/rideUpdates';
import type { ClientContext } from './clientContext';
import { createRetryingTask, type RetryingTask } from './retryingTask';

type UnversionedKey = 'user' | 'driverProfile' | 'trustedContacts' | 'emergency' | 'shareUrl';

function applyRide(state: AppState, knownRideId: string | undefined, response: UserState) {
  if (response.snapshot) {
    return applyMessages(applySnapshot(state, response.snapshot), response.messages);
  }
  const isRideUnknownToServer = state.snapshot !== null && state.snapshot.ride.id === knownRideId;
  return isRideUnknownToServer ? { ...state, ...INITIAL_RIDE_STATE } : state;
}

/** Merges `response` into `state`. `requestState` is the state when the request was sent. */
export function applyUserState(
  state: AppState,
  requestState: AppState,
  response: UserState,
): AppState {
  // These values have no version, so one that changed during the request is the newer.
  const getNewerValue = <Key extends UnversionedKey | 'offer'>(key: Key) =>
    state[key] === requestState[key] ? response[key] : state[key];
  const stateWithOffer = applyOffer(state, getNewerValue('offer'));
  return {
    ...applyRide(stateWithOffer, requestState.snapshot?.ride.id, response),
    user: getNewerValue('user'),
    driverProfile: getNewerValue('driverProfile'),
    trustedContacts: getNewerValue('trustedContacts'),
    emergency: getNewerValue('emergency'),
    shareUrl: getNewerValue('shareUrl'),
    supportPhone: response.supportPhone,
    sessionStatus: 'signedIn',
    isSynced: true,
  };
}

/** Tells the server that the driver went offline, which the phone did without waiting for it. */
async function reportOffline({ store, api }: ClientContext): Promise<void> {
  try {
    const body = { online: false };
    store.setState({ driverProfile: await api.callRoute(apiRoutes.setAvailability, { body }) });
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
  if (store.getState().pendingAvailability === 'offline') {
    store.setState({ pendingAvailability: null });
  }
}

/** Returns the task that loads `GET /me/state` into the store. */
export function createStateSync(context: ClientContext): RetryingTask {
  const { store, api, clock, session } = context;

  async function syncState(): Promise<void> {
    if (store.getState().pendingAvailability === 'offline') await reportOffline(context);
    const requestState = store.getState();
    if (requestState.sessionStatus !== 'signedIn' && requestState.accessToken === null) return;
    const query = { knownRideId: requestState.snapshot?.ride.id };
    const response = await clock.measureOffset(() =>
      api.callRoute(apiRoutes.getUserState, { query }),
    );
    if (response.user && !store.getState().user) await session.openQueues(response.user);
    store.setState((state) => applyUserState(state, requestState, response));
  }

  return createRetryingTask(() =>
    syncState().catch((error) => {
      store.setState({ isSynced: false });
      throw error;
    }),
  );
}

/** Rejects unless the times in the queues are confirmed, or corrected, by the server's clock. */
export async function verifyClock({ clock }: ClientContext, stateSync: RetryingTask) {
  if (!clock.isVerified()) await stateSync.runNow();
  if (!clock.isVerified()) throw new Error('The clock offset could not be measured');
}

import { getCurrentLeg, type RideSnapshot, type ServerToClientEvents } from '@pertinho/shared';
import {
  applyMessages,
  applyOffer,
  applySnapshot,
  closeOffer,
  mergeSnapshots,
} from '../store/rideUpdates';
import type { ClientContext } from './clientContext';
import type { Notifier } from './notifier';
import { refreshOperatorList } from './queryRefresh';
import type { RetryingTask } from './retryingTask';
import type { RideWatcher } from './rideWatcher';

interface EventTargets {
  stateSync: RetryingTask;
  notifier: Notifier;
  rideWatcher: RideWatcher;
}

export function createServerEventHandlers(
  { store, queryClient }: ClientContext,
  { stateSync, notifier, rideWatcher }: EventTargets,
): ServerToClientEvents {
  const isOperator = () => store.getState().user?.role === 'operator';

  /** Updates the ride whose room the socket is in. */
  function updateTrackedRide(changes: Partial<RideSnapshot>, rideId?: string): void {
    const key = isOperator() ? 'watchedSnapshot' : 'snapshot';
    const snapshot = store.getState()[key];
    if (!snapshot || (rideId && rideId !== snapshot.ride.id)) return;
    store.setState({ [key]: mergeSnapshots(snapshot, { ...snapshot, ...changes }) });
  }

  return {
    'ride:status': (snapshot) => {
      if (isOperator()) rideWatcher.applyWatchedSnapshot(snapshot);
      else store.setState((state) => applySnapshot(state, snapshot));
    },
    'ride:route': ({ rideId, route }) => {
      updateTrackedRide({ route }, rideId);
      // A leg's status precedes its route, so a route for another leg reveals a lost status.
      const { snapshot } = store.getState();
      if (snapshot && route.leg !== getCurrentLeg(snapshot.ride.status)) void stateSync.runNow();
    },
    'driver:location': (tracking) => updateTrackedRide({ tracking }),
    'chat:message': (message) => store.setState((state) => applyMessages(state, [message])),
    'offer:new': (offer) => store.setState((state) => applyOffer(state, offer)),
    'offer:closed': ({ offerId }) => store.setState((state) => closeOffer(state, offerId)),
    'account:changed': () => void stateSync.runNow(),
    'notification:push': notifier.showPush,
    'emergency:alert': () => refreshOperatorList(queryClient, 'alerts'),
    'operator:changed': ({ list }) => refreshOperatorList(queryClient, list),
  };
}

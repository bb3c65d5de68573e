import type { RideSnapshot, ServerToClientEvents } from '@pertinho/shared';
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
    'ride:route': ({ rideId, route }) => updateTrackedRide({ route }, rideId),
    'driver:location': (tracking) => {
      updateTrackedRide({ tracking });
      // A route that arrives before the status of its leg is discarded, and is not sent again.
      const { snapshot } = store.getState();
      if (snapshot?.tracking?.routeId && !snapshot.route) void stateSync.run();
    },
    'chat:message': (message) => store.setState((state) => applyMessages(state, [message])),
    'offer:new': (offer) => store.setState((state) => applyOffer(state, offer)),
    'offer:closed': ({ offerId }) => store.setState((state) => closeOffer(state, offerId)),
    'account:changed': () => void stateSync.run(),
    'notification:push': notifier.showPush,
    'emergency:alert': () => refreshOperatorList(queryClient, 'alerts'),
    'operator:changed': ({ list }) => refreshOperatorList(queryClient, list),
  };
}

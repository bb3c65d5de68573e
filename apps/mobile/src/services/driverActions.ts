import { apiRoutes, type Offer, type TrackingRoute } from '@pertinho/shared';
import { createClientError, isRefusal } from '../api/apiError';
import type { AppStateMonitor } from '../device/types';
import { applySnapshot, closeOffer } from '../store/rideUpdates';
import type { ClientContext } from './clientContext';
import type { ClientRuntime } from './clientRuntime';
import { requestLocationPermission, requestNotificationPermission } from './deviceStatus';
import { UnacknowledgedEventError } from './socketConnection';
import type { DriverActions } from './types';

function waitForForeground(appState: AppStateMonitor): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appState.addListener((isForeground) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

async function requireLocationAccess(context: ClientContext): Promise<void> {
  const permission = await requestLocationPermission(context);
  if (permission.status !== 'granted') throw createClientError('LOCATION_DENIED');
  if (permission.isApproximate) throw createClientError('LOCATION_APPROXIMATE');
  if (!(await context.services.location.isGpsEnabled())) throw createClientError('GPS_OFF');
}

function getOfferedRoute(offer: Offer): TrackingRoute {
  return { id: 0, leg: 'destination', polyline: offer.polyline, lengthM: offer.distanceM };
}

export function createDriverActions(
  context: ClientContext,
  { locationTask, stateSync }: ClientRuntime,
): DriverActions {
  const { services, store, api, socket } = context;
  const isGoingOnline = () => store.getState().pendingAvailability === 'online';

  async function startLocationTask(): Promise<void> {
    await locationTask.reconcile();
    if (store.getState().locationTaskStatus !== 'stopped' || !isGoingOnline()) return;
    if (services.appState.isForeground()) throw createClientError('LOCATION_TASK_FAILED');
    await waitForForeground(services.appState);
    await startLocationTask();
  }

  return {
    async goOnline() {
      await requireLocationAccess(context);
      await requestNotificationPermission(context);
      // An earlier "offline" that is still in flight must not overtake this request.
      if (store.getState().pendingAvailability === 'offline') await stateSync.waitUntilIdle();
      const previousAvailability = store.getState().pendingAvailability;
      if (previousAvailability === 'online') return;
      store.setState({ pendingAvailability: 'online' });
      try {
        await startLocationTask();
        if (!isGoingOnline()) return;
        const body = { online: true };
        store.setState({ driverProfile: await api.callRoute(apiRoutes.setAvailability, { body }) });
        store.setState({ pendingAvailability: isGoingOnline() ? null : 'offline' });
      } catch (error) {
        // After a lost response the server may hold the driver online.
        store.setState({
          pendingAvailability: isRefusal(error) ? previousAvailability : 'offline',
        });
        throw error;
      } finally {
        if (store.getState().pendingAvailability === 'offline') void stateSync.runNow();
      }
    },

    async goOffline() {
      store.setState({ pendingAvailability: 'offline' });
      await stateSync.runNow();
    },

    async respondToOffer(body) {
      const { offer } = store.getState();
      try {
        const { snapshot } = await socket.sendEvent('offer:respond', body).catch((error) => {
          if (!(error instanceof UnacknowledgedEventError)) throw error;
          return api.callRoute(apiRoutes.respondToOffer, { body });
        });
        if (snapshot) store.setState((state) => applySnapshot(state, snapshot));
        if (snapshot && offer) store.setState({ offeredRoute: getOfferedRoute(offer) });
        store.setState((state) => closeOffer(state, body.offerId));
      } catch (error) {
        if (isRefusal(error)) store.setState((state) => closeOffer(state, body.offerId));
        // The ride is the driver's if only the acknowledgement was lost.
        void stateSync.runNow();
        throw error;
      }
    },
  };
}

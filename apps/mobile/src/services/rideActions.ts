import { apiRoutes, type Ride, type RideCommand } from '@pertinho/shared';
import { createClientError } from '../api/apiError';
import {
  applyRideCommand,
  getAmountDueCents,
  isRideOpen,
  selectRide,
} from '../store/rideSelectors';
import { applySnapshot } from '../store/rideUpdates';
import type { ClientContext } from './clientContext';
import type { ClientRuntime } from './clientRuntime';
import type { RideAction, RideActions } from './types';

function getRideId({ store }: ClientContext): string {
  const { snapshot } = store.getState();
  if (!snapshot) throw createClientError('NO_CURRENT_RIDE');
  return snapshot.ride.id;
}

/** Returns the fields of an outbox entry for a tap made now on the current ride. */
export function createCommandBase(context: ClientContext) {
  return {
    clientId: context.services.createId(),
    rideId: getRideId(context),
    occurredAtMs: context.clock.getNowMs(),
  };
}

function createRideCommand(context: ClientContext, ride: Ride, action: RideAction): RideCommand {
  const base = createCommandBase(context);
  return action.type === 'confirmPayment'
    ? { ...base, ...action, collectedFareCents: getAmountDueCents(ride) }
    : { ...base, ...action };
}

export function createRideActions(
  context: ClientContext,
  { outboxSender, stateSync }: ClientRuntime,
): RideActions {
  const { services, store, api } = context;
  let unansweredRequest: { key: string; clientId: string } | null = null;

  return {
    async requestRide(request) {
      const key = JSON.stringify([request, store.getState().snapshot?.ride.id]);
      if (unansweredRequest?.key !== key) {
        unansweredRequest = { key, clientId: services.createId() };
      }
      const body = { ...request, clientId: unansweredRequest.clientId };
      // The server refuses a request while the cancellation of the last ride is still queued.
      if (store.getState().outbox.length > 0) await outboxSender.flushOutbox();
      const snapshot = await api.callRoute(apiRoutes.requestRide, { body }).catch((error) => {
        // The ride exists if only the response was lost.
        void stateSync.runNow();
        throw error;
      });
      unansweredRequest = null;
      store.setState((state) => applySnapshot(state, snapshot));
    },

    async sendRideCommand(action) {
      const state = store.getState();
      const ride = selectRide(state);
      if (!ride) return;
      const command = createRideCommand(context, ride, action);
      if (applyRideCommand(ride, command, state.user?.role) === ride) return;
      await outboxSender.enqueueEntry({ event: 'ride:command', body: command });
    },

    dismissRide() {
      const state = store.getState();
      const ride = selectRide(state);
      if (ride && !isRideOpen(ride, state.user?.role)) store.setState({ isRideDismissed: true });
    },

    dismissRefusal: () => store.setState({ refusal: null }),

    async sendMessage(text) {
      if (text.trim() === '') return;
      const body = { ...createCommandBase(context), text };
      await outboxSender.enqueueEntry({ event: 'chat:send', body });
    },

    async createShareLink() {
      const params = { rideId: getRideId(context) };
      const { url } = await api.callRoute(apiRoutes.createShareLink, { params });
      store.setState({ shareUrl: url });
      return url;
    },

    async revokeShareLink() {
      await api.callRoute(apiRoutes.revokeShareLink, { params: { rideId: getRideId(context) } });
      store.setState({ shareUrl: null });
    },
  };
}

import { apiRoutes } from '@pertinho/shared';
import type { ClientContext } from './clientContext';
import type { ClientRuntime } from './clientRuntime';
import { createCommandBase } from './rideActions';
import type { EmergencyActions } from './types';

/** The most that storage and the location task can delay the call to the police. */
const PREPARATION_TIMEOUT_MS = 1_000;

function waitWithTimeout(promise: Promise<unknown>, timeoutMs: number): Promise<unknown> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

export function createEmergencyActions(
  context: ClientContext,
  { outboxSender, locationTask }: ClientRuntime,
): EmergencyActions {
  const { store, api } = context;

  async function queueAlert(): Promise<void> {
    const { lastSample, outbox } = store.getState();
    const body = { ...createCommandBase(context), position: lastSample };
    const isAlreadyQueued = outbox.some(
      (entry) => entry.event === 'emergency:alert' && entry.body.rideId === body.rideId,
    );
    if (isAlreadyQueued) void outboxSender.flushOutbox();
    else await outboxSender.enqueueEntry({ event: 'emergency:alert', body });
  }

  return {
    async raiseEmergency() {
      const pendingAlert = queueAlert();
      // The task cannot start once the dialer is in front.
      const preparation = Promise.all([pendingAlert, locationTask.reconcile()]);
      await waitWithTimeout(preparation, PREPARATION_TIMEOUT_MS);
    },

    async stopEmergencyLink() {
      await api.callRoute(apiRoutes.stopEmergencyLinks);
      store.setState({ emergency: null });
    },
  };
}

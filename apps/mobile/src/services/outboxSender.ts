import { clientEvents, type ClientEventInput, type ClientEventResponse } from '@pertinho/shared';
import { isRefusal, type ApiError } from '../api/apiError';
import type { AppState, OutboxEntry } from '../store/appStore';
import { applyMessages, applySnapshot } from '../store/rideUpdates';
import type { ClientContext } from './clientContext';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import { UnacknowledgedEventError } from './socketConnection';
import { verifyClock } from './stateSync';

const isAlert = (entry: OutboxEntry) => entry.event === 'emergency:alert';

/** The server computes a fare, and checks a no-show, from the samples that it has. */
function needsEarlierSamples({ event, body }: OutboxEntry): boolean {
  return event === 'ride:command' && (body.type === 'finish' || body.type === 'cancel');
}

function applyRefusal(state: AppState, entry: OutboxEntry, { code, message }: ApiError): AppState {
  // The entry is gone if the refusal ended the session.
  if (!state.outbox.some(({ body }) => body.clientId === entry.body.clientId)) return state;
  if (entry.event === 'chat:send') {
    return { ...state, refusedMessages: [...state.refusedMessages, entry.body] };
  }
  // The commands behind a refused one are usually refused too; the first names the cause.
  return { ...state, refusal: state.refusal ?? { code, message }, isRideDismissed: false };
}

/** Sends the outbox in order. Alerts have their own task, so that no request delays them. */
export function createOutboxSender(
  context: ClientContext,
  stateSync: RetryingTask,
  sampleUploader: RetryingTask,
) {
  const { store, api, socket, outbox, sampleQueue } = context;

  function sendCommand<Name extends OutboxEntry['event']>(
    name: Name,
    body: ClientEventInput<Name>,
  ): Promise<ClientEventResponse<Name>> {
    if (socket.isResponsive()) return socket.sendEvent(name, body);
    const route = clientEvents[name as OutboxEntry['event']];
    return api.callRoute(route, { body } as never) as Promise<ClientEventResponse<Name>>;
  }

  async function sendEntry({ event, body }: OutboxEntry): Promise<void> {
    if (event === 'ride:command') {
      const snapshot = await sendCommand(event, body);
      store.setState((state) => applySnapshot(state, snapshot));
    } else if (event === 'chat:send') {
      const message = await sendCommand(event, body);
      store.setState((state) => applyMessages(state, [message]));
    } else {
      store.setState({ emergency: await sendCommand(event, body) });
    }
  }

  /** Leaves an entry that the socket did not acknowledge in the outbox, to go next over HTTP. */
  async function deliverEntry(entry: OutboxEntry): Promise<void> {
    try {
      await sendEntry(entry);
    } catch (error) {
      if (error instanceof UnacknowledgedEventError) return;
      if (!isRefusal(error)) throw error;
      store.setState((state) => applyRefusal(state, entry, error));
      void stateSync.runNow();
    }
    await outbox.removeEntry(entry);
  }

  async function waitForTask(task: RetryingTask): Promise<void> {
    if (!(await task.runNow())) throw new Error('A task that precedes the next command failed');
  }

  function hasEarlierSamples({ body }: OutboxEntry): boolean {
    return sampleQueue.listSamples().some((sample) => sample.ts <= body.occurredAtMs);
  }

  const alertTask = createRetryingTask(async () => {
    for (;;) {
      const alert = outbox.listEntries().find(isAlert);
      if (!alert || !store.getState().user) return;
      await deliverEntry(alert);
    }
  });

  const commandTask = createRetryingTask(async () => {
    for (;;) {
      const [entry] = outbox.listEntries();
      if (!entry || !store.getState().user) return;
      if (outbox.listEntries().some(isAlert)) {
        await waitForTask(alertTask);
      } else if (!context.clock.isVerified()) {
        await verifyClock(context, stateSync);
      } else if (needsEarlierSamples(entry) && hasEarlierSamples(entry)) {
        await waitForTask(sampleUploader);
      } else {
        await deliverEntry(entry);
      }
    }
  });

  const flushOutbox = () => Promise.all([alertTask.runNow(), commandTask.runNow()]);

  return {
    flushOutbox,
    /** Resolves once `entry` is in storage. Sending does not wait for that write. */
    async enqueueEntry(entry: OutboxEntry): Promise<void> {
      const pendingWrite = outbox.addEntry(entry);
      void flushOutbox();
      await pendingWrite;
    },
    stop(): void {
      alertTask.stop();
      commandTask.stop();
    },
  };
}

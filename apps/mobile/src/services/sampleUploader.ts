import {
  MAX_SAMPLE_BATCH_SIZE,
  apiRoutes,
  type LocationSample,
  type RouteResponse,
} from '@pertinho/shared';
import { isRefusal } from '../api/apiError';
import type { AppState } from '../store/appStore';
import { isRideOpen } from '../store/rideSelectors';
import { applyOffer, applySnapshot } from '../store/rideUpdates';
import { selectIsPositionShared } from '../store/statusSelectors';
import type { ClientContext } from './clientContext';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import { UnacknowledgedEventError } from './socketConnection';
import { verifyClock } from './stateSync';

type UploadResponse = RouteResponse<typeof apiRoutes.uploadSamples>;
type SampleAcknowledgement = Pick<UploadResponse, 'serverTimeMs' | 'tracking'>;

function isRideOutdated(
  { snapshot, messages, user }: AppState,
  { ride, tracking }: UploadResponse,
) {
  if (!ride) return snapshot !== null && isRideOpen(snapshot.ride, user?.role);
  return (
    ride.id !== snapshot?.ride.id ||
    ride.version > snapshot.ride.version ||
    ride.messageCount > messages.length ||
    (tracking?.routeId ?? 0) > (snapshot.route?.id ?? 0)
  );
}

/** Returns the task that empties the sample queue: the newest sample first, then the backlog. */
export function createSampleUploader(
  context: ClientContext,
  stateSync: RetryingTask,
): RetryingTask {
  const { store, api, socket, clock, sampleQueue } = context;
  let liveSampleTs = 0;

  /** Applies what every acknowledgement carries: the server's time and the driver's own update. */
  async function sendUpload<Response extends SampleAcknowledgement>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    // The update is merged as part of this snapshot, in case the leg or the ride changes meanwhile.
    const { snapshot } = store.getState();
    const response = await clock.measureOffset(sendRequest);
    const { tracking } = response;
    if (snapshot && tracking) {
      store.setState((state) => applySnapshot(state, { ...snapshot, tracking }));
    }
    return response;
  }

  async function postSamples(samples: LocationSample[]): Promise<void> {
    const previousOffer = store.getState().offer;
    const body = { samples };
    const response = await sendUpload(() => api.callRoute(apiRoutes.uploadSamples, { body }));
    if (store.getState().offer === previousOffer) {
      store.setState((state) => applyOffer(state, response.offer));
    }
    if (isRideOutdated(store.getState(), response)) void stateSync.runNow();
  }

  async function sendLiveSample(sample: LocationSample): Promise<void> {
    const isDriver = store.getState().user?.role === 'driver';
    const eventName = isDriver ? 'driver:location' : 'passenger:location';
    try {
      await sendUpload(() => socket.sendEvent(eventName, sample));
    } catch (error) {
      if (!(error instanceof UnacknowledgedEventError)) throw error;
      await postSamples([sample]);
    }
  }

  async function uploadNextSamples(newestSample: LocationSample): Promise<void> {
    // `liveSampleTs` is in the future after the server's clock steps back.
    const isLive = newestSample.ts > liveSampleTs || liveSampleTs > clock.getNowMs();
    const samples = isLive
      ? [newestSample]
      : sampleQueue.listSamples().slice(0, MAX_SAMPLE_BATCH_SIZE);
    try {
      await (isLive ? sendLiveSample(newestSample) : postSamples(samples));
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    if (isLive) liveSampleTs = newestSample.ts;
    await sampleQueue.removeSamples(samples);
  }

  return createRetryingTask(async () => {
    const state = store.getState();
    if (!state.user) return;
    if (state.user.role !== 'driver' && !selectIsPositionShared(state)) {
      await sampleQueue.removeSamples(sampleQueue.listSamples());
    }
    for (;;) {
      const newestSample = sampleQueue.listSamples().at(-1);
      if (!newestSample) return;
      await verifyClock(context, stateSync);
      await uploadNextSamples(newestSample);
    }
  });
}

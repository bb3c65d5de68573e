import {
  MAX_SAMPLE_BATCH_SIZE,
  apiRoutes,
  type LocationSample,
  type RouteResponse,
} from '@pertinho/shared';
import { isRefusal } from '../api/apiError';
import type { AppState } from '../store/appStore';
import { isRideOpen } from '../store/rideSelectors';
import { applyOffer } from '../store/rideUpdates';
import { selectIsPositionShared } from '../store/statusSelectors';
import type { ClientContext } from './clientContext';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import { UnacknowledgedEventError } from './socketConnection';
import { verifyClock } from './stateSync';

type RideSummary = RouteResponse<typeof apiRoutes.uploadSamples>['ride'];

function isRideOutdated({ snapshot, messages, user }: AppState, openRide: RideSummary): boolean {
  if (!openRide) return snapshot !== null && isRideOpen(snapshot.ride, user?.role);
  if (openRide.id !== snapshot?.ride.id) return true;
  return openRide.version > snapshot.ride.version || openRide.messageCount > messages.length;
}

/** Returns the task that empties the sample queue: the newest sample first, then the backlog. */
export function createSampleUploader(
  context: ClientContext,
  stateSync: RetryingTask,
): RetryingTask {
  const { store, api, socket, clock, sampleQueue } = context;
  let liveSampleTs = 0;

  async function postSamples(samples: LocationSample[]): Promise<void> {
    const previousOffer = store.getState().offer;
    const { offer, ride } = await clock.measureOffset(() =>
      api.callRoute(apiRoutes.uploadSamples, { body: { samples } }),
    );
    store.setState((state) => (state.offer === previousOffer ? applyOffer(state, offer) : state));
    if (isRideOutdated(store.getState(), ride)) void stateSync.run();
  }

  async function sendLiveSample(sample: LocationSample): Promise<void> {
    const isDriver = store.getState().user?.role === 'driver';
    const eventName = isDriver ? 'driver:location' : 'passenger:location';
    try {
      await clock.measureOffset(() => socket.sendEvent(eventName, sample));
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

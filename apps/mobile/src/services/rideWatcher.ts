import type { RideSnapshot } from '@pertinho/shared';
import { isRefusal } from '../api/apiError';
import type { Unsubscribe } from '../device/types';
import { mergeSnapshots } from '../store/rideUpdates';
import type { ClientContext } from './clientContext';
import { createRetryingTask } from './retryingTask';

export type RideWatcher = ReturnType<typeof createRideWatcher>;

/** Keeps an operator's socket in the room of the ride that the top screen shows. */
export function createRideWatcher({ store, socket }: ClientContext) {
  let subscriptions: { rideId: string }[] = [];
  let joinedRideId: string | undefined;
  const getWatchedRideId = () => subscriptions.at(-1)?.rideId;

  function applyWatchedSnapshot(snapshot: RideSnapshot): void {
    if (snapshot.ride.id !== getWatchedRideId()) return;
    const current = store.getState().watchedSnapshot;
    const isSameRide = current?.ride.id === snapshot.ride.id;
    store.setState({ watchedSnapshot: isSameRide ? mergeSnapshots(current, snapshot) : snapshot });
  }

  const roomTask = createRetryingTask(async () => {
    const rideId = getWatchedRideId();
    try {
      // Joining a room leaves the previous one.
      if (rideId) applyWatchedSnapshot(await socket.sendEvent('ride:join', { rideId }));
      else if (joinedRideId) await socket.sendEvent('ride:leave', { rideId: joinedRideId });
    } catch (error) {
      if (!isRefusal(error) && store.getState().user) throw error;
    }
    joinedRideId = rideId;
  });

  function updateRoom(): void {
    const { watchedSnapshot } = store.getState();
    if (watchedSnapshot && watchedSnapshot.ride.id !== getWatchedRideId()) {
      store.setState({ watchedSnapshot: null });
    }
    void roomTask.runNow();
  }

  function watchRide(rideId: string): Unsubscribe {
    const subscription = { rideId };
    subscriptions.push(subscription);
    updateRoom();
    return () => {
      subscriptions = subscriptions.filter((other) => other !== subscription);
      updateRoom();
    };
  }

  return { watchRide, updateRoom, applyWatchedSnapshot, stop: roomTask.stop };
}

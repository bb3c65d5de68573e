import type { Ride, RideSnapshot } from '@pertinho/shared';
import type { AppContext } from '../../context';

export interface LiveTracking {
  /** Adds the current route and the last tracking update to `ride`. */
  getSnapshot(ride: Ride): Promise<RideSnapshot>;
  /**
   * Call after each committed change of a ride. Updates the ride's room and tracking state on every
   * process, emits `ride:status` and returns its snapshot.
   */
  publishRideChange(rideId: string): Promise<RideSnapshot>;
  /** Writes the pending batch and stops the timers. */
  stop(): Promise<void>;
}

export function createLiveTracking(context: Omit<AppContext, 'tracking'>): LiveTracking {
  return {
    getSnapshot: async (ride) => ({ ride, route: null, tracking: null }),
    async publishRideChange(rideId) {
      const { getRide } = await import('../../database/repositories/rideViews');
      const ride = await getRide(context.pool, rideId);
      const snapshot = { ride, route: null, tracking: null };
      context.realtime.emitToUser(ride.passenger.id, 'ride:status', snapshot);
      if (ride.driver) context.realtime.emitToUser(ride.driver.id, 'ride:status', snapshot);
      return snapshot;
    },
    stop: async () => {},
  };
}

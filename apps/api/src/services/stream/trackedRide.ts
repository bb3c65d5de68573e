import { getCurrentLeg, type Leg, type LocationSample, type RideSnapshot } from '@pertinho/shared';
import type { AppContext } from '../../context';
import { findActiveRide } from '../../database/repositories/activeRides';
import { findLastSample } from '../../database/repositories/locations';
import { findSavedRoute, saveRoute } from '../../database/repositories/rideRoutes';
import { listTraceSamples } from '../../database/repositories/traces';
import { RideTracker } from '../tracking/rideTracker';

/** Bounds the cost of a rebuild for a ride that was left open. */
const MAX_REPLAY_AGE_MS = 2 * 60 * 60_000;

export type StreamContext = Omit<AppContext, 'tracking'>;

export type RideProgress = Pick<RideSnapshot, 'route' | 'tracking'>;

/** One leg of a ride, with a tracker that emits to the ride's room and saves its routes. */
export interface TrackedRide {
  rideId: string;
  leg: Leg;
  tracker: RideTracker;
  /** Resolves when the route being planned, if any, has been saved or has failed. */
  waitForRoute(): Promise<void>;
}

export function getProgress(tracker: RideTracker): RideProgress {
  return { route: tracker.getRoute(), tracking: tracker.getUpdate() };
}

async function loadTrackerState(
  { pool, clock }: StreamContext,
  rideId: string,
  driverId: string,
  uncommittedSample?: LocationSample,
) {
  const [savedRoute, recentSamples, lastStoredSample] = await Promise.all([
    findSavedRoute(pool, rideId),
    listTraceSamples(pool, rideId, { fromMs: clock.getNowMs() - MAX_REPLAY_AGE_MS }),
    // At acceptance the trace is empty, and the driver's last idle sample is the first position.
    findLastSample(pool, driverId),
  ]);
  for (const sample of [lastStoredSample, uncommittedSample]) {
    if (sample && sample.ts > (recentSamples.at(-1)?.ts ?? 0)) recentSamples.push(sample);
  }
  return { clock, savedRoute, recentSamples };
}

/** Replays the stored trace. It plans no route and emits nothing, so any process may call it. */
export async function readStoredProgress(
  context: StreamContext,
  rideId: string,
  driverId: string,
  leg: Leg,
): Promise<RideProgress> {
  const tracker = new RideTracker({
    ...(await loadTrackerState(context, rideId, driverId)),
    planRoute: () => Promise.reject(new Error('readStoredProgress plans no route')),
    onRoute() {},
    onUpdate() {},
    onRoutingError() {},
  });
  if (tracker.getRoute()?.leg !== leg) tracker.endLeg();
  return getProgress(tracker);
}

/** Rebuilds the tracking of the driver's ride. Returns null if the driver has no ride to track. */
export async function loadTrackedRide(
  context: StreamContext,
  driverId: string,
  uncommittedSample?: LocationSample,
): Promise<TrackedRide | null> {
  const { pool, realtime, logger, routePlanner } = context;
  const ride = await findActiveRide(pool, driverId);
  const leg = ride && getCurrentLeg(ride.status);
  const target = leg && ride[leg];
  if (!target) return null;

  const { id: rideId, cityId } = ride;
  const emitToViewers = realtime.createRideEmitter(rideId, driverId);
  let routeSave: Promise<void> | undefined;

  async function storeRoute() {
    const savedRoute = tracker.getSavedRoute();
    if (savedRoute) await saveRoute(pool, rideId, savedRoute);
    realtime.notifyOtherProcesses(driverId);
  }

  const tracker = new RideTracker({
    ...(await loadTrackerState(context, rideId, driverId, uncommittedSample)),
    planRoute: (origin, end) => routePlanner.planRoute(cityId, origin, end),
    onRoute(route) {
      realtime.emitToRide(rideId, 'ride:route', { rideId, route });
      // No acknowledgement carries this update to the driver, because no sample caused it.
      const update = tracker.getUpdate();
      if (update) realtime.emitToUser(driverId, 'driver:location', update);
      routeSave = storeRoute().catch((error: unknown) =>
        logger.warn({ err: error, rideId }, 'Saving the route failed'),
      );
    },
    onUpdate: (update) => emitToViewers('driver:location', update),
    onRoutingError: (error) => logger.warn({ err: error, rideId }, 'Routing failed'),
  });
  tracker.startLeg(leg, { lat: target.lat, lng: target.lng });

  return {
    rideId,
    leg,
    tracker,
    async waitForRoute() {
      await tracker.waitForRouting();
      await routeSave;
    },
  };
}

import { setTimeout as delay } from 'node:timers/promises';
import {
  SAMPLE_INTERVAL_MS,
  getCurrentLeg,
  type LocationSample,
  type Ride,
  type RideSnapshot,
  type TrackingUpdate,
} from '@pertinho/shared';
import { storeSamples, type UserSample } from '../../database/repositories/locations';
import { getRide } from '../../database/repositories/rideViews';
import { AppError } from '../../errors/appErrors';
import type { PartyCaller } from '../auth/authorization';
import { findMissedChanges } from './missedChanges';
import { createSampleWriter } from './sampleWriter';
import {
  getProgress,
  readStoredProgress,
  type StreamContext,
  type TrackedRide,
} from './trackedRide';
import { TrackerCache } from './trackerCache';

/** A slower route does not hold back a command's response. `ride:route` still delivers it. */
const FIRST_ROUTE_TIMEOUT_MS = 1_500;
const CACHE_CHECK_INTERVAL_MS = 10_000;

export interface LiveTracking {
  /**
   * Emits the newest of a driver's valid `samples`, then stores them all. Resolves after the commit,
   * with the latest update of the driver's ride.
   */
  addSamples(caller: PartyCaller, samples: LocationSample[]): Promise<TrackingUpdate | undefined>;
  /** Adds the current route and the last tracking update to `ride`. */
  getSnapshot(ride: Ride): Promise<RideSnapshot>;
  /**
   * Call after each committed change of a ride. Updates the ride's room and tracking state on every
   * process, emits `ride:status` and then any new route, and returns the snapshot with that route.
   */
  publishRideChange(rideId: string): Promise<RideSnapshot>;
  /** Writes the pending batch and stops the timers. */
  stop(): Promise<void>;
}

async function storeBatch({ pool, clock, logger }: StreamContext, samples: UserSample[]) {
  try {
    await storeSamples(pool, samples, clock.getNowMs());
  } catch (error) {
    // Logged here once, rather than once for each sender in the batch.
    logger.error({ err: error, sampleCount: samples.length }, 'Storing samples failed');
    throw new AppError(503, 'INTERNAL_ERROR');
  }
}

/** Uses `trackedRide` if it follows the current leg of `ride`, and the database otherwise. */
async function buildSnapshot(
  context: StreamContext,
  ride: Ride,
  trackedRide: TrackedRide | null,
): Promise<RideSnapshot> {
  const leg = getCurrentLeg(ride.status);
  if (!leg || !ride.driver) return { ride, route: null, tracking: null };
  if (trackedRide?.rideId === ride.id && trackedRide.leg === leg) {
    return { ride, ...getProgress(trackedRide.tracker) };
  }
  return { ride, ...(await readStoredProgress(context, ride.id, ride.driver.id, leg)) };
}

async function publishRideChange(
  context: StreamContext,
  cache: TrackerCache,
  rideId: string,
): Promise<RideSnapshot> {
  const { pool, realtime } = context;
  const ride = await getRide(pool, rideId);
  const partyIds = ride.driver ? [ride.passenger.id, ride.driver.id] : [ride.passenger.id];
  await Promise.all(partyIds.map((userId) => realtime.revalidateSockets(userId)));

  // The status precedes a new leg's route, because a client discards the route of another leg.
  const trackedRide = ride.driver && (await cache.loadRide(ride.driver.id));
  const snapshot = await buildSnapshot(context, ride, trackedRide);
  realtime.emitToRideAndUsers(rideId, partyIds, 'ride:status', snapshot);
  if (!trackedRide || snapshot.route) return snapshot;

  const timeout = delay(FIRST_ROUTE_TIMEOUT_MS, undefined, { ref: false });
  await Promise.race([trackedRide.waitForRoute(), timeout]);
  return buildSnapshot(context, ride, trackedRide);
}

async function checkCache(context: StreamContext, cache: TrackerCache): Promise<void> {
  cache.evictIdleEntries();
  try {
    for (const rideId of await findMissedChanges(context.pool, await cache.listRides())) {
      await publishRideChange(context, cache, rideId);
    }
  } catch (error) {
    context.logger.warn({ err: error }, 'Publishing missed ride changes failed');
  }
}

export function createLiveTracking(context: StreamContext): LiveTracking {
  const { clock, realtime } = context;
  const writer = createSampleWriter((samples) => storeBatch(context, samples));
  const cache = new TrackerCache(context);
  realtime.addUserChangeListener((userId) => cache.invalidateDriver(userId));
  const checkTimer = setInterval(() => checkCache(context, cache), CACHE_CHECK_INTERVAL_MS);

  return {
    async addSamples({ userId, role }, samples) {
      if (samples.length === 0) return undefined;
      const newestSample = samples.reduce((newest, next) => (next.ts > newest.ts ? next : newest));
      const update = role === 'driver' ? await cache.addSample(userId, newestSample) : undefined;
      await writer.writeSamples(samples.map((sample) => ({ userId, sample })));
      return update;
    },

    async getSnapshot(ride) {
      const trackedRide = ride.driver && (await cache.findRide(ride.driver.id));
      // Once the next sample is due, another process may have received it.
      const ageMs = clock.getNowMs() - (trackedRide?.tracker.getUpdate()?.ts ?? 0);
      return buildSnapshot(context, ride, ageMs < SAMPLE_INTERVAL_MS ? trackedRide : null);
    },

    publishRideChange: (rideId) => publishRideChange(context, cache, rideId),

    async stop() {
      clearInterval(checkTimer);
      cache.invalidateDriver(null);
      await writer.waitUntilIdle();
    },
  };
}

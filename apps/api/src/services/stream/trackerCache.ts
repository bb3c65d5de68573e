import { STALE_AGE_MS, type LocationSample, type TrackingUpdate } from '@pertinho/shared';
import { loadTrackedRide, type StreamContext, type TrackedRide } from './trackedRide';

/** After this long the driver's samples have stopped, or are going to another process. */
const MAX_IDLE_MS = STALE_AGE_MS;

interface CacheEntry {
  usedAtMs: number;
  /** Its batch may not be committed yet when the tracker is rebuilt. */
  lastSample?: LocationSample;
  /** Resolves to null for a driver with no ride. Absent once invalidated. */
  trackedRide?: Promise<TrackedRide | null>;
}

/** Holds a tracker per driver who sends samples to this process. PostgreSQL has the truth. */
export class TrackerCache {
  private readonly entriesByDriverId = new Map<string, CacheEntry>();

  constructor(private readonly context: StreamContext) {}

  /** Returns the driver's tracked ride, and rebuilds it if it is not cached. */
  async loadRide(driverId: string): Promise<TrackedRide | null> {
    return this.loadEntry(driverId, this.getOrCreateEntry(driverId));
  }

  /** Returns the driver's tracked ride if it is cached. */
  async findRide(driverId: string): Promise<TrackedRide | null> {
    return this.entriesByDriverId.get(driverId)?.trackedRide ?? null;
  }

  /** Returns what is cached, by driver id. */
  async listRides(): Promise<Map<string, TrackedRide | null>> {
    const rides = new Map<string, TrackedRide | null>();
    for (const [driverId, { trackedRide }] of this.entriesByDriverId) {
      if (trackedRide) rides.set(driverId, await trackedRide);
    }
    return rides;
  }

  /** Returns the latest update of the driver's ride, if there is one. */
  async addSample(driverId: string, sample: LocationSample): Promise<TrackingUpdate | undefined> {
    const entry = this.getOrCreateEntry(driverId);
    const trackedRide = await this.loadEntry(driverId, entry);
    entry.usedAtMs = this.context.clock.getNowMs();
    if (sample.ts > (entry.lastSample?.ts ?? 0)) entry.lastSample = sample;
    trackedRide?.tracker.addSample(sample);
    return trackedRide?.tracker.getUpdate() ?? undefined;
  }

  /** Discards the tracker of `driverId`, or of every driver for null. */
  invalidateDriver(driverId: string | null): void {
    const entries =
      driverId === null ? this.entriesByDriverId.values() : [this.entriesByDriverId.get(driverId)];
    for (const entry of entries) {
      if (!entry) continue;
      // Ending the leg also discards a route that is still being planned.
      void entry.trackedRide?.then((trackedRide) => trackedRide?.tracker.endLeg());
      entry.trackedRide = undefined;
    }
  }

  evictIdleEntries(): void {
    const nowMs = this.context.clock.getNowMs();
    for (const [driverId, entry] of this.entriesByDriverId) {
      if (nowMs - entry.usedAtMs <= MAX_IDLE_MS) continue;
      this.invalidateDriver(driverId);
      this.entriesByDriverId.delete(driverId);
    }
  }

  private getOrCreateEntry(driverId: string): CacheEntry {
    const nowMs = this.context.clock.getNowMs();
    const cachedEntry = this.entriesByDriverId.get(driverId);
    if (cachedEntry && nowMs - cachedEntry.usedAtMs <= MAX_IDLE_MS) return cachedEntry;

    this.invalidateDriver(driverId);
    const entry = { usedAtMs: nowMs };
    this.entriesByDriverId.set(driverId, entry);
    return entry;
  }

  // A failed rebuild fails neither a sample's storage nor a command. The next sample retries it.
  private loadEntry(driverId: string, entry: CacheEntry): Promise<TrackedRide | null> {
    entry.trackedRide ??= loadTrackedRide(this.context, driverId, entry.lastSample).catch(
      (error: unknown) => {
        this.context.logger.warn({ err: error }, 'Rebuilding a tracker failed');
        this.invalidateDriver(driverId);
        return null;
      },
    );
    return entry.trackedRide;
  }
}

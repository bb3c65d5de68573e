import { z } from 'zod';
import { createStoredValue } from '../store/storedValue';
import type { ClientDeviceServices } from './types';

/** A smaller difference between the two device clocks is rounding or drift. */
const MIN_JUMP_MS = 100;
/** A phone sleeps this long between two samples. A longer jump may be a step of the wall clock. */
const MAX_TRUSTED_SLEEP_MS = 10_000;
const MAX_ROUND_TRIP_MS = 20_000;

/** Maps a time that was estimated before a measurement to the server's time. */
export type TimeCorrection = (timeMs: number) => number;

/**
 * Estimates the server's time from the monotonic clock. That clock pauses while the phone sleeps,
 * which only happens in the background, so there a forward jump of the wall clock counts as sleep.
 * Every other jump is a step of the wall clock and is ignored.
 */
export class ServerClock {
  private readonly storedWallOffsetMs;
  private wallMinusMonotonicMs: number;
  private serverMinusElapsedMs: number;
  private sleepMs = 0;
  private wasInBackground = false;
  /** Set while the times after `sinceMs` rest on the wall clock, until the next measurement. */
  private unverified: { sinceMs: number; jumpMs: number } | null = { sinceMs: 0, jumpMs: 0 };

  constructor(
    private readonly services: Pick<ClientDeviceServices, 'clock' | 'appState' | 'storage'>,
    private readonly onCorrection: (correctTime: TimeCorrection) => void,
  ) {
    const { clock, storage } = services;
    this.storedWallOffsetMs = createStoredValue(storage, 'pertinho.clockOffset', z.number());
    this.wallMinusMonotonicMs = clock.getWallTimeMs() - clock.getMonotonicTimeMs();
    this.serverMinusElapsedMs = this.wallMinusMonotonicMs;
  }

  /** Applies the last launch's offset. Time never starts before `latestQueuedMs`. */
  async restoreOffset(latestQueuedMs: number): Promise<void> {
    const wallOffsetMs = (await this.storedWallOffsetMs.read()) ?? 0;
    const nowMs = Math.max(this.services.clock.getWallTimeMs() + wallOffsetMs, latestQueuedMs + 1);
    this.serverMinusElapsedMs = nowMs - this.getElapsedMs();
    this.unverified = { sinceMs: latestQueuedMs, jumpMs: 0 };
  }

  recordBackgroundEntry(): void {
    this.wasInBackground = true;
  }

  /** Returns a monotonic time that includes sleep, for measuring durations. */
  getElapsedMs(): number {
    const { clock, appState } = this.services;
    const monotonicMs = clock.getMonotonicTimeMs();
    const jumpMs = clock.getWallTimeMs() - monotonicMs - this.wallMinusMonotonicMs;
    const canHaveSlept = this.wasInBackground || !appState.isForeground();
    this.wasInBackground = !appState.isForeground();

    if (Math.abs(jumpMs) >= MIN_JUMP_MS) {
      this.wallMinusMonotonicMs += jumpMs;
      if (jumpMs > 0 && canHaveSlept) this.addSleep(monotonicMs, jumpMs);
      else this.saveWallOffset();
    }
    return monotonicMs + this.sleepMs;
  }

  getNowMs = (): number => Math.round(this.getElapsedMs() + this.serverMinusElapsedMs);

  isVerified(): boolean {
    return this.unverified === null;
  }

  /** Converts the time of a GPS reading, which comes from the wall clock or from the satellites. */
  convertReadingTime(readingTimeMs: number): number {
    const nowMs = this.getNowMs();
    const wallAgeMs = this.services.clock.getWallTimeMs() - readingTimeMs;
    const isSatelliteTime = Math.abs(nowMs - readingTimeMs) < Math.abs(wallAgeMs);
    return Math.round(isSatelliteTime ? readingTimeMs : nowMs - wallAgeMs);
  }

  /** Corrects the estimate if it lies outside the interval that the request's round trip allows. */
  async measureOffset<Response extends { serverTimeMs: number }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const sentAtMs = this.getElapsedMs();
    const response = await sendRequest();
    const roundTripMs = this.getElapsedMs() - sentAtMs;
    if (roundTripMs > MAX_ROUND_TRIP_MS) return response;

    const { unverified } = this;
    this.unverified = null;
    const errorMs = Math.round(response.serverTimeMs + roundTripMs / 2 - this.getNowMs());
    if (Math.abs(errorMs) > roundTripMs / 2) {
      this.serverMinusElapsedMs += errorMs;
      this.saveWallOffset();
      if (unverified) {
        this.onCorrection((timeMs) => (timeMs > unverified.sinceMs ? timeMs + errorMs : timeMs));
      }
    }
    return response;
  }

  private addSleep(monotonicMs: number, jumpMs: number): void {
    if (jumpMs > Math.max(MAX_TRUSTED_SLEEP_MS, this.unverified?.jumpMs ?? 0)) {
      const sinceMs = Math.ceil(monotonicMs + this.sleepMs + this.serverMinusElapsedMs);
      this.unverified = { sinceMs, jumpMs };
    }
    this.sleepMs += jumpMs;
  }

  private saveWallOffset(): void {
    const serverMinusMonotonicMs = this.serverMinusElapsedMs + this.sleepMs;
    void this.storedWallOffsetMs.write(serverMinusMonotonicMs - this.wallMinusMonotonicMs);
  }
}

import type { TrackingUpdate } from '../contracts/tracking';
import { LOCATION_TIMEOUT_MS, STALE_AGE_MS } from './connectionState';
import { clampValue } from './interpolation';

// More than the countdown between two samples plus the usual revision of an estimate.
const INCREASE_HYSTERESIS_S = 45;

/**
 * Returns the time left at `nowMs`. It counts down between updates, keeps its value while the
 * position is stale, and is null after a location timeout.
 */
export function estimateRemainingS(
  update: Pick<TrackingUpdate, 'ts' | 'etaS'>,
  nowMs: number,
): number | null {
  const ageMs = nowMs - update.ts;
  if (update.etaS === null || ageMs >= LOCATION_TIMEOUT_MS) return null;
  return Math.max(0, update.etaS - clampValue(ageMs, 0, STALE_AGE_MS) / 1000);
}

function roundToMinutes(durationS: number): number {
  return Math.max(1, Math.round(durationS / 60));
}

/**
 * Returns the minutes to show, at least 1. They fall at once and rise only for a real delay.
 * `previousMinutes` is the last result, or null at the start of a leg.
 */
export function getDisplayedMinutes(remainingS: number, previousMinutes: number | null): number {
  const minutes = roundToMinutes(remainingS);
  if (previousMinutes === null) return minutes;
  return clampValue(previousMinutes, roundToMinutes(remainingS - INCREASE_HYSTERESIS_S), minutes);
}

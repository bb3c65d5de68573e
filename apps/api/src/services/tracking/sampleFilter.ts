import { getDistanceM, hasLowAccuracy, type LocationSample } from '@pertinho/shared';

export const MAX_VEHICLE_SPEED_MPS = 45;
const MAX_CLOCK_ERROR_MS = 10_000;
const RESET_SAMPLE_COUNT = 3;

export interface FilterState {
  lastAccepted: LocationSample | null;
  /** The latest samples that are out of reach of `lastAccepted` but agree with each other. */
  outliers: LocationSample[];
}

export const INITIAL_FILTER_STATE: FilterState = { lastAccepted: null, outliers: [] };

interface FilterInput {
  sample: LocationSample;
  state: FilterState;
  nowMs: number;
}

/** Returns how far apart two readings of one place can be. It is 0 if the phone does not say. */
export function getNoiseM({ accuracyM }: LocationSample): number {
  return 2 * Math.max(accuracyM ?? 0, 0);
}

/** Returns whether a vehicle can get from `from` to `to` in the time between them. */
export function isReachable(from: LocationSample, to: LocationSample): boolean {
  const toleranceM = (getNoiseM(from) + getNoiseM(to)) / 2;
  return getDistanceM(from, to) <= (MAX_VEHICLE_SPEED_MPS * (to.ts - from.ts)) / 1000 + toleranceM;
}

// A receiver with no fix reports 0,0. Latitude 0 alone is valid: the equator crosses Brazil.
function hasZeroCoordinates({ sample }: FilterInput): boolean {
  return sample.lat === 0 && sample.lng === 0;
}

function isInFuture({ sample, nowMs }: FilterInput): boolean {
  return sample.ts > nowMs + MAX_CLOCK_ERROR_MS;
}

function isOutOfOrder({ sample, state }: FilterInput): boolean {
  const latest = state.outliers.at(-1) ?? state.lastAccepted;
  return latest !== null && sample.ts <= latest.ts;
}

function isInaccurate({ sample }: FilterInput): boolean {
  return hasLowAccuracy(sample);
}

function isOutlier({ sample, state }: FilterInput): boolean {
  return state.lastAccepted !== null && !isReachable(state.lastAccepted, sample);
}

/** The first predicate that holds gives the reason for the rejection. */
const REJECTION_RULES = [
  { reason: 'zeroCoordinates', isRejected: hasZeroCoordinates },
  { reason: 'futureTimestamp', isRejected: isInFuture },
  { reason: 'outOfOrder', isRejected: isOutOfOrder },
  { reason: 'lowAccuracy', isRejected: isInaccurate },
  { reason: 'outlier', isRejected: isOutlier },
] as const;

export type RejectionReason = (typeof REJECTION_RULES)[number]['reason'];

interface FilterResult {
  state: FilterState;
  /** Null for an accepted sample. */
  rejection: RejectionReason | null;
  /** The sample confirmed the outliers, so the track does not continue from earlier samples. */
  isReset: boolean;
}

export function filterSample(
  state: FilterState,
  sample: LocationSample,
  nowMs: number,
): FilterResult {
  const input = { sample, state, nowMs };
  const rejection = REJECTION_RULES.find((rule) => rule.isRejected(input))?.reason ?? null;
  const acceptedState = { lastAccepted: sample, outliers: [] };
  if (rejection === null) return { state: acceptedState, rejection, isReset: false };
  if (rejection !== 'outlier') return { state, rejection, isReset: false };

  const lastOutlier = state.outliers.at(-1);
  const outliers =
    lastOutlier && isReachable(lastOutlier, sample) ? [...state.outliers, sample] : [sample];
  return outliers.length < RESET_SAMPLE_COUNT
    ? { state: { ...state, outliers }, rejection, isReset: false }
    : { state: acceptedState, rejection: null, isReset: true };
}

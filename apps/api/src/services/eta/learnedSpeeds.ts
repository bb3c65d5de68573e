import { clampValue, interpolateValue } from '@pertinho/shared';
import type { PathStep } from './roadSegments';

// Each prior counts as this much driving in its mean.
const CITY_PRIOR_S = 1_800;
const PERIOD_PRIOR_S = 7_200;
const SEGMENT_PRIOR_M = 30;
// A few long waits pull the mean above the wait of a typical ride.
const TYPICAL_WAIT_RATIO = 0.55;
// The city's factor comes from the roads that drivers choose. The others are a little slower.
const UNDRIVEN_ROAD_FACTOR = 1.06;

// Learned times set prices, so no series of rides can take them far from the default.
const MIN_FACTOR = 0.7;
const MAX_FACTOR = 1.5;

/** How long recent rides took, and how long they were expected to take. */
export interface DurationTotals {
  observedS: number;
  expectedS: number;
}

export interface SegmentSpeed {
  /** The metres driven on the segment, over which the two means below are taken. */
  weightM: number;
  /** Includes the time spent waiting. */
  paceSPerM: number;
  /** An occasional stop barely changes it. */
  speedMps: number;
  /** The heading at which most legs arrived whose route ended here, and its lead in votes. */
  arrivalHeadingDeg: number;
  arrivalVoteCount: number;
}

export interface LearnedSpeeds {
  /** Against the default estimate. It gives the prior of every segment. */
  city: DurationTotals;
  /** Against the segments' estimates, by traffic period. */
  periods: Record<number, DurationTotals>;
  segments: ReadonlyMap<number, SegmentSpeed>;
}

export const ZERO_TOTALS: DurationTotals = { observedS: 0, expectedS: 0 };

export const NO_LEARNED_SPEEDS: LearnedSpeeds = {
  city: ZERO_TOTALS,
  periods: {},
  segments: new Map(),
};

const UNKNOWN_SEGMENT: SegmentSpeed = {
  weightM: 0,
  paceSPerM: 0,
  speedMps: 0,
  arrivalHeadingDeg: 0,
  arrivalVoteCount: 0,
};

export function getSegment(
  { segments }: Pick<LearnedSpeeds, 'segments'>,
  segmentKey: number,
): SegmentSpeed {
  return segments.get(segmentKey) ?? UNKNOWN_SEGMENT;
}

function getFactor({ observedS, expectedS }: DurationTotals, priorS: number): number {
  return clampValue((observedS + priorS) / (expectedS + priorS), MIN_FACTOR, MAX_FACTOR);
}

/** Returns how much longer than on average the city's roads take in `period`. */
export function getPeriodFactor({ periods }: LearnedSpeeds, period: number): number {
  return getFactor(periods[period] ?? ZERO_TOTALS, PERIOD_PRIOR_S);
}

/** Returns 0 for a step that no ride has driven, and nearly 1 for one that many have. */
export function getConfidence(speeds: LearnedSpeeds, step: PathStep): number {
  const { weightM } = getSegment(speeds, step.segmentKey);
  return weightM / (weightM + SEGMENT_PRIOR_M);
}

/** Returns the segment's learned time, weighted against the city-wide estimate. */
export function estimateStepDurationS(speeds: LearnedSpeeds, step: PathStep): number {
  const priorS =
    step.defaultDurationS * getFactor(speeds.city, CITY_PRIOR_S) * UNDRIVEN_ROAD_FACTOR;
  const { weightM, paceSPerM, speedMps } = getSegment(speeds, step.segmentKey);
  if (weightM === 0) return priorS;
  const drivingS = step.lengthM / speedMps;
  const waitS = (step.lengthM * paceSPerM - drivingS) * TYPICAL_WAIT_RATIO;
  return interpolateValue(priorS, drivingS + waitS, getConfidence(speeds, step));
}

/** Returns the speed at which a vehicle usually passes `step`. */
export function estimateStepSpeedMps(speeds: LearnedSpeeds, step: PathStep): number {
  const { speedMps } = getSegment(speeds, step.segmentKey);
  return interpolateValue(step.defaultSpeedMps, speedMps, getConfidence(speeds, step));
}

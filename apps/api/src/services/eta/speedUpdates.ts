import { clampValue, interpolateValue } from '@pertinho/shared';
import {
  ZERO_TOTALS,
  estimateStepDurationS,
  getSegment,
  type DurationTotals,
  type LearnedSpeeds,
  type SegmentSpeed,
} from './learnedSpeeds';
import { isSameDirection, listSegmentKeys } from './roadSegments';
import type { LegObservation, ObservedStep } from './speedObservation';

// Past these weights, older rides fade out: 50 hours of driving, and about 50 passes of a segment.
const MAX_TOTAL_S = 180_000;
const MAX_SEGMENT_WEIGHT_M = 1_500;
const MAX_ARRIVAL_VOTE_COUNT = 5;

const MIN_STEP_FACTOR = 0.4;
// A red light makes one short step many times slower than its road.
const MAX_STEP_FACTOR = 9;

function clampDurationS({ durationS, defaultDurationS }: ObservedStep): number {
  const factor = clampValue(durationS / defaultDurationS, MIN_STEP_FACTOR, MAX_STEP_FACTOR);
  return defaultDurationS * factor;
}

function addToTotals(totals: DurationTotals, observedS: number, expectedS: number): DurationTotals {
  const scale = Math.min(1, MAX_TOTAL_S / (totals.expectedS + expectedS));
  return {
    observedS: (totals.observedS + observedS) * scale,
    expectedS: (totals.expectedS + expectedS) * scale,
  };
}

function addToSegment(segment: SegmentSpeed, lengthM: number, durationS: number): SegmentSpeed {
  const weightM = Math.min(segment.weightM + lengthM, MAX_SEGMENT_WEIGHT_M);
  return {
    ...segment,
    weightM,
    paceSPerM: interpolateValue(segment.paceSPerM, durationS / lengthM, lengthM / weightM),
    speedMps: interpolateValue(segment.speedMps, lengthM / durationS, lengthM / weightM),
  };
}

/** The Boyer-Moore majority vote, which needs one counter. */
function addArrivalVote(segment: SegmentSpeed, headingDeg: number): SegmentSpeed {
  if (segment.arrivalVoteCount === 0) {
    return { ...segment, arrivalHeadingDeg: headingDeg, arrivalVoteCount: 1 };
  }
  const vote = isSameDirection(segment.arrivalHeadingDeg, headingDeg) ? 1 : -1;
  const arrivalVoteCount = Math.min(segment.arrivalVoteCount + vote, MAX_ARRIVAL_VOTE_COUNT);
  return { ...segment, arrivalVoteCount };
}

/** `speeds` must hold every stored segment that the observation touches. */
export function addObservation(
  speeds: LearnedSpeeds,
  { period, steps, arrival }: LegObservation,
): LearnedSpeeds {
  let { city } = speeds;
  let periodTotals = speeds.periods[period] ?? ZERO_TOTALS;
  const segments = new Map(speeds.segments);
  for (const step of steps) {
    const durationS = clampDurationS(step);
    const segment = getSegment({ segments }, step.segmentKey);
    segments.set(step.segmentKey, addToSegment(segment, step.lengthM, durationS));
    city = addToTotals(city, durationS, step.defaultDurationS);
    periodTotals = addToTotals(periodTotals, durationS, estimateStepDurationS(speeds, step));
  }
  for (const segmentKey of listSegmentKeys(arrival.steps)) {
    const segment = getSegment({ segments }, segmentKey);
    segments.set(segmentKey, addArrivalVote(segment, arrival.headingDeg));
  }
  return { city, periods: { ...speeds.periods, [period]: periodTotals }, segments };
}

import { clampValue, interpolateValue } from '@pertinho/shared';
import type { PathStep } from './roadSegments';

// The default estimate counts as this much driving in a city's factor.
const CITY_PRIOR_DURATION_S = 1_800;
// Past these weights, older rides fade out: about 50 hours of driving, and 50 passes of a segment.
const MAX_CITY_DURATION_S = 180_000;
const MAX_SEGMENT_WEIGHT_M = 1_500;
// The city-wide estimate counts as this much driving in a segment's mean.
const PACE_PRIOR_WEIGHT_M = 90;
const SPEED_PRIOR_WEIGHT_M = 30;

// Learned times set prices, so no series of rides can take them far from the default.
const MIN_CITY_FACTOR = 0.6;
const MAX_CITY_FACTOR = 1.6;
const MIN_SEGMENT_FACTOR = 0.4;
// A red light makes one short segment many times slower than its road.
const MAX_SEGMENT_FACTOR = 12;

export interface CitySpeed {
  observedDurationS: number;
  defaultDurationS: number;
}

/** Means over the metres driven on a segment. */
export interface SegmentSpeed {
  weightM: number;
  /** Includes the time spent stopped, so it gives the ETA. */
  paceSPerM: number;
  /** A rare stop barely changes it, so it gives the marker's forecast. */
  speedMps: number;
}

export interface LearnedSpeeds {
  city: CitySpeed;
  segments: ReadonlyMap<number, SegmentSpeed>;
}

export const NO_LEARNED_SPEEDS: LearnedSpeeds = {
  city: { observedDurationS: 0, defaultDurationS: 0 },
  segments: new Map(),
};

/** A step, and the time that one vehicle took for it. */
export interface ObservedStep extends PathStep {
  durationS: number;
}

function getCityFactor({ observedDurationS, defaultDurationS }: CitySpeed): number {
  const factor =
    (observedDurationS + CITY_PRIOR_DURATION_S) / (defaultDurationS + CITY_PRIOR_DURATION_S);
  return clampValue(factor, MIN_CITY_FACTOR, MAX_CITY_FACTOR);
}

/** Returns the segment's mean time, weighted against the city-wide estimate. */
export function estimateStepDurationS({ city, segments }: LearnedSpeeds, step: PathStep): number {
  const priorS = step.defaultDurationS * getCityFactor(city);
  const segment = segments.get(step.segmentKey);
  if (!segment) return priorS;
  const confidence = segment.weightM / (segment.weightM + PACE_PRIOR_WEIGHT_M);
  return interpolateValue(priorS, segment.paceSPerM * step.lengthM, confidence);
}

/** Returns the speed at which a vehicle usually passes `step`. */
export function estimateStepSpeedMps({ segments }: LearnedSpeeds, step: PathStep): number {
  const segment = segments.get(step.segmentKey);
  if (!segment) return step.defaultSpeedMps;
  const confidence = segment.weightM / (segment.weightM + SPEED_PRIOR_WEIGHT_M);
  return interpolateValue(step.defaultSpeedMps, segment.speedMps, confidence);
}

function addToSegment(
  segment: SegmentSpeed = { weightM: 0, paceSPerM: 0, speedMps: 0 },
  lengthM: number,
  durationS: number,
): SegmentSpeed {
  const weightM = Math.min(segment.weightM + lengthM, MAX_SEGMENT_WEIGHT_M);
  return {
    weightM,
    paceSPerM: interpolateValue(segment.paceSPerM, durationS / lengthM, lengthM / weightM),
    speedMps: interpolateValue(segment.speedMps, lengthM / durationS, lengthM / weightM),
  };
}

function addToCity(city: CitySpeed, defaultDurationS: number, durationS: number): CitySpeed {
  const scale = Math.min(1, MAX_CITY_DURATION_S / (city.defaultDurationS + defaultDurationS));
  return {
    observedDurationS: (city.observedDurationS + durationS) * scale,
    defaultDurationS: (city.defaultDurationS + defaultDurationS) * scale,
  };
}

/** Returns `speeds` with the `steps` of one more ride. */
export function addObservedSteps(speeds: LearnedSpeeds, steps: ObservedStep[]): LearnedSpeeds {
  let { city } = speeds;
  const segments = new Map(speeds.segments);
  for (const { segmentKey, lengthM, defaultDurationS, durationS } of steps) {
    const factor = clampValue(durationS / defaultDurationS, MIN_SEGMENT_FACTOR, MAX_SEGMENT_FACTOR);
    const clampedDurationS = defaultDurationS * factor;
    segments.set(segmentKey, addToSegment(segments.get(segmentKey), lengthM, clampedDurationS));
    city = addToCity(city, defaultDurationS, clampedDurationS);
  }
  return { city, segments };
}

import { clampValue, getTurnDeg, interpolateValue } from '@pertinho/shared';
import { listSegmentKeys, type PathStep } from './roadSegments';

// The default estimate counts as this much driving in a city's factor.
const CITY_PRIOR_DURATION_S = 1_800;
// Past these weights, older rides fade out: about 50 hours of driving, and 50 passes of a segment.
const MAX_CITY_DURATION_S = 180_000;
const MAX_SEGMENT_WEIGHT_M = 1_500;
// The city-wide estimate counts as this much driving in a segment's mean.
const PACE_PRIOR_WEIGHT_M = 40;
const SPEED_PRIOR_WEIGHT_M = 30;
// A few long waits pull the mean above the wait of a typical ride.
const TYPICAL_WAIT_RATIO = 0.65;

// Learned times set prices, so no series of rides can take them far from the default.
const MIN_CITY_FACTOR = 0.6;
const MAX_CITY_FACTOR = 1.6;
const MIN_SEGMENT_FACTOR = 0.4;
// A red light makes one short segment many times slower than its road.
const MAX_SEGMENT_FACTOR = 12;
const MAX_ARRIVAL_VOTE_COUNT = 5;
const SAME_DIRECTION_TOLERANCE_DEG = 60;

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
  /** The heading at which most legs arrived whose route ended here, and its lead in votes. */
  arrivalHeadingDeg: number;
  arrivalVoteCount: number;
}

const UNKNOWN_SEGMENT: SegmentSpeed = {
  weightM: 0,
  paceSPerM: 0,
  speedMps: 0,
  arrivalHeadingDeg: 0,
  arrivalVoteCount: 0,
};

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

/** What one driven leg shows. */
export interface LegObservation {
  steps: ObservedStep[];
  /** The last steps of the router's route, and the heading at which the vehicle really arrived. */
  arrival: { steps: PathStep[]; headingDeg: number };
}

export function getSegment({ segments }: LearnedSpeeds, step: PathStep): SegmentSpeed {
  return segments.get(step.segmentKey) ?? UNKNOWN_SEGMENT;
}

/** Returns 0 for a step that no ride has driven, and nearly 1 for one that many have. */
export function getConfidence(speeds: LearnedSpeeds, step: PathStep): number {
  const { weightM } = getSegment(speeds, step);
  return weightM / (weightM + PACE_PRIOR_WEIGHT_M);
}

function getCityFactor({ observedDurationS, defaultDurationS }: CitySpeed): number {
  const factor =
    (observedDurationS + CITY_PRIOR_DURATION_S) / (defaultDurationS + CITY_PRIOR_DURATION_S);
  return clampValue(factor, MIN_CITY_FACTOR, MAX_CITY_FACTOR);
}

/** Returns the segment's learned time, weighted against the city-wide estimate. */
export function estimateStepDurationS(speeds: LearnedSpeeds, step: PathStep): number {
  const priorS = step.defaultDurationS * getCityFactor(speeds.city) * UNK;
  const { weightM, paceSPerM, speedMps } = getSegment(speeds, step);
  if (weightM === 0) return priorS;
  const drivingS = step.lengthM / speedMps;
  const waitS = (step.lengthM * paceSPerM - drivingS) * TYPICAL_WAIT_RATIO;
  return interpolateValue(priorS, drivingS + waitS, getConfidence(speeds, step));
}
const UNK = 1;

/** Returns the speed at which a vehicle usually passes `step`. */
export function estimateStepSpeedMps(speeds: LearnedSpeeds, step: PathStep): number {
  const { weightM, speedMps } = getSegment(speeds, step);
  const confidence = weightM / (weightM + SPEED_PRIOR_WEIGHT_M);
  return interpolateValue(step.defaultSpeedMps, speedMps, confidence);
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

export function isSameDirection(firstDeg: number, secondDeg: number): boolean {
  return Math.abs(getTurnDeg(firstDeg, secondDeg)) <= SAME_DIRECTION_TOLERANCE_DEG;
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

function addToCity(city: CitySpeed, defaultDurationS: number, durationS: number): CitySpeed {
  const scale = Math.min(1, MAX_CITY_DURATION_S / (city.defaultDurationS + defaultDurationS));
  return {
    observedDurationS: (city.observedDurationS + durationS) * scale,
    defaultDurationS: (city.defaultDurationS + defaultDurationS) * scale,
  };
}

export function addObservation(
  speeds: LearnedSpeeds,
  { steps, arrival }: LegObservation,
): LearnedSpeeds {
  let { city } = speeds;
  const segments = new Map(speeds.segments);
  for (const { segmentKey, lengthM, defaultDurationS, durationS } of steps) {
    const segment = segments.get(segmentKey) ?? UNKNOWN_SEGMENT;
    const factor = clampValue(durationS / defaultDurationS, MIN_SEGMENT_FACTOR, MAX_SEGMENT_FACTOR);
    segments.set(segmentKey, addToSegment(segment, lengthM, defaultDurationS * factor));
    city = addToCity(city, defaultDurationS, defaultDurationS * factor);
  }
  for (const segmentKey of listSegmentKeys(arrival.steps)) {
    const segment = segments.get(segmentKey) ?? UNKNOWN_SEGMENT;
    segments.set(segmentKey, addArrivalVote(segment, arrival.headingDeg));
  }
  return { city, segments };
}

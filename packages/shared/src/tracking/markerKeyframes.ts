import type { Position } from '../contracts/common';
import { FORECAST_STEP_S } from '../contracts/tracking';
import {
  getBearingDeg,
  getDistanceM,
  getTurnDeg,
  movePosition,
  normalizeHeadingDeg,
} from './geometry';
import { clampValue, interpolateAtIndex } from './interpolation';
import { getBearingAtOffset, getPositionAtOffset, type RouteLine } from './routeLine';

export const KEYFRAME_INTERVAL_S = 0.1;
const MAX_KEYFRAME_COUNT = 300;
// Above a car's, because the marker has to make up for a change that it learns of seconds late.
const MAX_ACCELERATION_MPS2 = 12;
const MAX_SPEED_MPS = 40;
const MAX_REVERSE_SPEED_MPS = 3;
const MAX_TURN_RATE_DEG_PER_S = 120;
// The marker catches up at this speed above the vehicle's, unless that would take longer than this.
const CATCH_UP_SPEED_MPS = 6;
const CATCH_UP_TIME_S = 2;
/** The last metres of a correction ease out over about this time. */
const EASING_TIME_S = 0.4;
const REST_SPEED_MPS = 0.05;
const REST_TURN_DEG = 0.1;

export interface MarkerKeyframe extends Position {
  headingDeg: number;
  speedMps: number;
  offsetM: number;
}

/** Where the vehicle is expected to be. Off the route, `line` is the measured position alone. */
export interface MarkerTarget {
  line: RouteLine;
  offsetM: number;
  /** The distance past `offsetM` at 0, 1, 2, … times `FORECAST_STEP_S` after the sample. */
  forecastM: number[];
  /** The age of the sample at the first keyframe. */
  ageS: number;
  headingDeg: number | null;
  canReverse: boolean;
}

function getTargetOffsetM(target: MarkerTarget, elapsedS: number): number {
  const aheadM = interpolateAtIndex(target.forecastM, (target.ageS + elapsedS) / FORECAST_STEP_S);
  return Math.min(target.offsetM + aheadM, target.line.lengthM);
}

function getTargetSpeedMps(target: MarkerTarget, elapsedS: number): number {
  const laterOffsetM = getTargetOffsetM(target, elapsedS + EASING_TIME_S);
  return (laterOffsetM - getTargetOffsetM(target, elapsedS)) / EASING_TIME_S;
}

function getTargetHeadingDeg({ line, headingDeg }: MarkerTarget, offsetM: number): number | null {
  return line.lengthM > 0 ? getBearingAtOffset(line, offsetM) : headingDeg;
}

/** Returns the first keyframe of a marker that needs no correction. */
export function getTargetKeyframe(target: MarkerTarget, defaultHeadingDeg: number): MarkerKeyframe {
  const offsetM = getTargetOffsetM(target, 0);
  return {
    ...getPositionAtOffset(target.line, offsetM),
    headingDeg: getTargetHeadingDeg(target, offsetM) ?? defaultHeadingDeg,
    speedMps: getTargetSpeedMps(target, 0),
    offsetM,
  };
}

/** Returns the highest speed from which the marker can ease to a stop within `distanceM`. */
function getClosingSpeedMps(distanceM: number): number {
  return Math.min(distanceM / EASING_TIME_S, Math.sqrt(2 * MAX_ACCELERATION_MPS2 * distanceM));
}

/** Returns the vehicle's expected speed, raised if the marker is behind it and lowered if ahead. */
function getDesiredSpeedMps(target: MarkerTarget, elapsedS: number, offsetM: number): number {
  const lagM = getTargetOffsetM(target, elapsedS) - offsetM;
  const correctionMps = Math.min(
    Math.sign(lagM) * getClosingSpeedMps(Math.abs(lagM)),
    Math.max(CATCH_UP_SPEED_MPS, lagM / CATCH_UP_TIME_S),
  );
  const speedMps = getTargetSpeedMps(target, elapsedS) + correctionMps;
  return clampValue(speedMps, target.canReverse ? -MAX_REVERSE_SPEED_MPS : 0, MAX_SPEED_MPS);
}

function approachSpeed(speedMps: number, desiredSpeedMps: number): number {
  const maxChangeMps = MAX_ACCELERATION_MPS2 * KEYFRAME_INTERVAL_S;
  return clampValue(desiredSpeedMps, speedMps - maxChangeMps, speedMps + maxChangeMps);
}

function limitTurnDeg(headingDeg: number, desiredHeadingDeg: number): number {
  const maxTurnDeg = MAX_TURN_RATE_DEG_PER_S * KEYFRAME_INTERVAL_S;
  return clampValue(getTurnDeg(headingDeg, desiredHeadingDeg), -maxTurnDeg, maxTurnDeg);
}

/**
 * Simulates the marker from `start` until it rests. It moves along the target's line, and
 * meanwhile closes any gap to that line, such as the one that a new route leaves.
 */
export function planKeyframes(start: MarkerKeyframe, target: MarkerTarget): MarkerKeyframe[] {
  const { line } = target;
  const forecastEndS = (target.forecastM.length - 1) * FORECAST_STEP_S - target.ageS;
  const startOnLine = getPositionAtOffset(line, start.offsetM);
  const gapBearingDeg = getBearingDeg(startOnLine, start);
  let gapM = getDistanceM(startOnLine, start);
  // Off the route there is no line to move along, so the marker's speed goes into the gap.
  let gapSpeedMps = line.lengthM > 0 ? 0 : Math.abs(start.speedMps);
  let { offsetM, speedMps, headingDeg } = start;

  const keyframes = [start];
  while (keyframes.length < MAX_KEYFRAME_COUNT) {
    const elapsedS = (keyframes.length - 1) * KEYFRAME_INTERVAL_S;
    speedMps = approachSpeed(speedMps, getDesiredSpeedMps(target, elapsedS, offsetM));
    offsetM = clampValue(offsetM + speedMps * KEYFRAME_INTERVAL_S, 0, line.lengthM);
    const desiredGapSpeedMps = Math.min(getClosingSpeedMps(gapM), MAX_SPEED_MPS - speedMps);
    gapSpeedMps = approachSpeed(gapSpeedMps, desiredGapSpeedMps);
    gapM = Math.max(0, gapM - gapSpeedMps * KEYFRAME_INTERVAL_S);
    const turnDeg = limitTurnDeg(headingDeg, getTargetHeadingDeg(target, offsetM) ?? headingDeg);
    headingDeg = normalizeHeadingDeg(headingDeg + turnDeg);

    const { lat, lng } = movePosition(getPositionAtOffset(line, offsetM), gapM, gapBearingDeg);
    keyframes.push({ lat, lng, headingDeg, speedMps, offsetM });
    const isMoving = Math.abs(speedMps) + gapSpeedMps > REST_SPEED_MPS;
    if (elapsedS > forecastEndS && !isMoving && Math.abs(turnDeg) < REST_TURN_DEG) break;
  }
  return keyframes;
}

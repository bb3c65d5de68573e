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
const CORRECTION_TIME_S = 0.5;
const MAX_GAP_SPEED_MPS = 25;
const MAX_ACCELERATION_MPS2 = 8;
const MAX_CATCH_UP_SPEED_MPS = 6;
const MAX_CATCH_UP_TIME_S = 2;
const MAX_SPEED_MPS = 40;
const MAX_REVERSE_SPEED_MPS = 2;
const MAX_TURN_RATE_DEG_PER_S = 120;
const REST_TOLERANCE_M = 0.1;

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
  const laterOffsetM = getTargetOffsetM(target, elapsedS + CORRECTION_TIME_S);
  return (laterOffsetM - getTargetOffsetM(target, elapsedS)) / CORRECTION_TIME_S;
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

/** Returns the speed at which to close `errorM`. Only a large error justifies a high speed. */
function getCorrectionSpeedMps(errorM: number): number {
  const distanceM = Math.abs(errorM);
  const brakingSpeedMps = Math.sqrt(2 * MAX_ACCELERATION_MPS2 * distanceM);
  const speedMps = Math.min(distanceM / CORRECTION_TIME_S, brakingSpeedMps);
  if (errorM < 0) return -speedMps;
  return Math.min(speedMps, Math.max(MAX_CATCH_UP_SPEED_MPS, errorM / MAX_CATCH_UP_TIME_S));
}

function approachSpeed(speedMps: number, desiredSpeedMps: number): number {
  const maxChangeMps = MAX_ACCELERATION_MPS2 * KEYFRAME_INTERVAL_S;
  return clampValue(desiredSpeedMps, speedMps - maxChangeMps, speedMps + maxChangeMps);
}

function approachHeading(headingDeg: number, desiredHeadingDeg: number | null): number {
  const maxTurnDeg = MAX_TURN_RATE_DEG_PER_S * KEYFRAME_INTERVAL_S;
  const turnDeg = getTurnDeg(headingDeg, desiredHeadingDeg ?? headingDeg);
  return normalizeHeadingDeg(headingDeg + clampValue(turnDeg, -maxTurnDeg, maxTurnDeg));
}

export function planKeyframes(start: MarkerKeyframe, target: MarkerTarget): MarkerKeyframe[] {
  const startOnLine = getPositionAtOffset(target.line, start.offsetM);
  const gapBearingDeg = getBearingDeg(startOnLine, start);
  const minSpeedMps = target.canReverse ? -MAX_REVERSE_SPEED_MPS : 0;
  const forecastEndS = (target.forecastM.length - 1) * FORECAST_STEP_S - target.ageS;
  const keyframes = [start];
  let { offsetM, speedMps, headingDeg } = start;
  let gapM = getDistanceM(startOnLine, start);
  let gapSpeedMps = 0;
  while (keyframes.length < MAX_KEYFRAME_COUNT) {
    const elapsedS = (keyframes.length - 1) * KEYFRAME_INTERVAL_S;
    const errorM = getTargetOffsetM(target, elapsedS) - offsetM;
    const desiredSpeedMps = getTargetSpeedMps(target, elapsedS) + getCorrectionSpeedMps(errorM);
    speedMps = approachSpeed(speedMps, clampValue(desiredSpeedMps, minSpeedMps, MAX_SPEED_MPS));
    offsetM = clampValue(offsetM + speedMps * KEYFRAME_INTERVAL_S, 0, target.line.lengthM);
    gapSpeedMps = approachSpeed(
      gapSpeedMps,
      Math.min(-getCorrectionSpeedMps(-gapM), MAX_GAP_SPEED_MPS, MAX_SPEED_MPS - speedMps),
    );
    gapM = Math.max(0, gapM - gapSpeedMps * KEYFRAME_INTERVAL_S);
    headingDeg = approachHeading(headingDeg, getTargetHeadingDeg(target, offsetM));
    const { lat, lng } = movePosition(
      getPositionAtOffset(target.line, offsetM),
      gapM,
      gapBearingDeg,
    );
    keyframes.push({ lat, lng, headingDeg, speedMps, offsetM });
    if (elapsedS > forecastEndS && gapM + Math.abs(speedMps) < REST_TOLERANCE_M) break;
  }
  return keyframes;
}

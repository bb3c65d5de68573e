import {
  findFractionalIndex,
  getBearingDeg,
  getClampedItem,
  getPositionAtOffset,
  getTurnDeg,
  interpolateAtIndex,
  interpolatePosition,
  interpolateValue,
  type Position,
  type RouteLine,
} from '@pertinho/shared';
import type { RoadPath } from '../../adapters/routingEngine';

const MAX_STEP_LENGTH_M = 10;
// About 33 m: short enough to tell the queue at a junction from the middle of the block.
const CELL_SIZE_DEG = 0.0003;
const CELL_COLUMN_COUNT = Math.ceil(360 / CELL_SIZE_DEG);
const DIRECTION_COUNT = 8;
const SAME_DIRECTION_TOLERANCE_DEG = 60;

// The router assumes empty roads. Traffic costs about the same per metre on every road, so a
// factor alone would leave the avenues too fast.
const ROUTER_TIME_FACTOR = 0.8;
const TRAFFIC_DELAY_S_PER_M = 0.05;
const SIGNAL_DELAY_S = 9;
const SIGNAL_QUEUE_LENGTH_M = 50;

const CRUISING_SPEED_MPS = 10;
const SIGNAL_QUEUE_SPEED_MPS = 6.5;
const RIGHT_ANGLE_SPEED_MPS = 4;
/** A vehicle is slow for this many steps on each side of a turn. */
const TURN_STEP_COUNT = 2;

/** One of the equally long parts of a path. */
export interface PathStep {
  segmentKey: number;
  lengthM: number;
  /** The expected time in a city with no completed ride, stops included. */
  defaultDurationS: number;
  /** The expected speed there of a vehicle that does not stop. */
  defaultSpeedMps: number;
}

export interface SteppedPath {
  line: RouteLine;
  steps: PathStep[];
}

/**
 * A road segment is the road within one grid cell, in one direction. Its key depends on geometry
 * alone, so it outlasts the ids of a map import.
 */
function getSegmentKey({ lat, lng }: Position, bearingDeg: number): number {
  const row = Math.floor((lat + 90) / CELL_SIZE_DEG);
  const column = Math.floor((lng + 180) / CELL_SIZE_DEG);
  const direction = Math.round((bearingDeg / 360) * DIRECTION_COUNT) % DIRECTION_COUNT;
  return (row * CELL_COLUMN_COUNT + column) * DIRECTION_COUNT + direction;
}

/** Returns the key of the same cell in the opposite direction. */
export function getOppositeKey(segmentKey: number): number {
  const direction = segmentKey % DIRECTION_COUNT;
  return segmentKey - direction + ((direction + DIRECTION_COUNT / 2) % DIRECTION_COUNT);
}

function getCorneringSpeedMps(bearingsDeg: number[], index: number): number {
  const turnDeg = getTurnDeg(
    getClampedItem(bearingsDeg, index - TURN_STEP_COUNT),
    getClampedItem(bearingsDeg, index + TURN_STEP_COUNT),
  );
  const sharpness = Math.min(Math.abs(turnDeg) / 90, 1);
  return interpolateValue(CRUISING_SPEED_MPS, RIGHT_ANGLE_SPEED_MPS, sharpness);
}

function isInSignalQueue(signalOffsetsM: number[], offsetM: number): boolean {
  const nextSignalM = signalOffsetsM.find((signalM) => signalM > offsetM) ?? Infinity;
  return nextSignalM - offsetM <= SIGNAL_QUEUE_LENGTH_M;
}

export function splitIntoSteps({ line, elapsedTimesS, signalOffsetsM }: RoadPath): SteppedPath {
  const stepCount = Math.ceil(line.lengthM / MAX_STEP_LENGTH_M);
  const lengthM = line.lengthM / Math.max(stepCount, 1);
  const boundaries = Array.from({ length: stepCount + 1 }, (_boundary, index) => ({
    position: getPositionAtOffset(line, index * lengthM),
    timeS: interpolateAtIndex(elapsedTimesS, findFractionalIndex(line.offsetsM, index * lengthM)),
  }));
  const bearingsDeg = boundaries
    .slice(1)
    .map((end, index) => getBearingDeg(getClampedItem(boundaries, index).position, end.position));

  const steps = bearingsDeg.map((bearingDeg, index) => {
    const start = getClampedItem(boundaries, index);
    const end = getClampedItem(boundaries, index + 1);
    const isInQueue = isInSignalQueue(signalOffsetsM, index * lengthM);
    const queueDelaySPerM = isInQueue ? SIGNAL_DELAY_S / SIGNAL_QUEUE_LENGTH_M : 0;
    const delayS = lengthM * (TRAFFIC_DELAY_S_PER_M + queueDelaySPerM);
    const maxSpeedMps = isInQueue ? SIGNAL_QUEUE_SPEED_MPS : CRUISING_SPEED_MPS;
    return {
      segmentKey: getSegmentKey(interpolatePosition(start.position, end.position, 0.5), bearingDeg),
      lengthM,
      defaultDurationS: (end.timeS - start.timeS) * ROUTER_TIME_FACTOR + delayS,
      defaultSpeedMps: Math.min(getCorneringSpeedMps(bearingsDeg, index), maxSpeedMps),
    };
  });
  return { line, steps };
}

export function listSegmentKeys(steps: PathStep[]): number[] {
  return [...new Set(steps.map((step) => step.segmentKey))];
}

export function isSameDirection(firstDeg: number, secondDeg: number): boolean {
  return Math.abs(getTurnDeg(firstDeg, secondDeg)) <= SAME_DIRECTION_TOLERANCE_DEG;
}

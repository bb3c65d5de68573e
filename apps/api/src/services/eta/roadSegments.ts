import {
  findFractionalIndex,
  getBearingDeg,
  getPositionAtOffset,
  interpolateAtIndex,
  interpolatePosition,
  type Position,
} from '@pertinho/shared';
import type { RoadPath } from '../../adapters/routingEngine';

const MAX_STEP_LENGTH_M = 10;
// About 33 m: short enough to tell the queue at a junction from the middle of the block.
const CELL_SIZE_DEG = 0.0003;
const CELL_COLUMN_COUNT = Math.ceil(360 / CELL_SIZE_DEG);
const DIRECTION_COUNT = 8;

/** One of the equally long parts of a path. */
export interface PathStep {
  segmentKey: number;
  lengthM: number;
  bearingDeg: number;
  routerDurationS: number;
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

export function splitIntoSteps({ line, elapsedTimesS }: RoadPath): PathStep[] {
  const stepCount = Math.ceil(line.lengthM / MAX_STEP_LENGTH_M);
  const lengthM = line.lengthM / stepCount;
  const getElapsedS = (offsetM: number) =>
    interpolateAtIndex(elapsedTimesS, findFractionalIndex(line.offsetsM, offsetM));

  return Array.from({ length: stepCount }, (_step, index) => {
    const startM = index * lengthM;
    const start = getPositionAtOffset(line, startM);
    const end = getPositionAtOffset(line, startM + lengthM);
    const bearingDeg = getBearingDeg(start, end);
    return {
      segmentKey: getSegmentKey(interpolatePosition(start, end, 0.5), bearingDeg),
      lengthM,
      bearingDeg,
      routerDurationS: getElapsedS(startM + lengthM) - getElapsedS(startM),
    };
  });
}

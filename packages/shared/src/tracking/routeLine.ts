import type { Position } from '../contracts/common';
import { getBearingDeg, getDisplacement, getDistanceM, interpolatePosition } from './geometry';
import { clampValue, findFractionalIndex, getClampedItem } from './interpolation';

// About the length of a car, so that a bearing turns through a corner as the car does.
const BEARING_CHORD_M = 6;

/** A line with at least one position, and the distance from its start to each position. */
export interface RouteLine {
  positions: readonly Position[];
  offsetsM: readonly number[];
  lengthM: number;
}

export interface LineProjection {
  offsetM: number;
  /** The distance between the projected position and the line at `offsetM`. */
  distanceM: number;
}

export function createRouteLine(positions: readonly Position[]): RouteLine {
  let lengthM = 0;
  const offsetsM = positions.map((position, index) => {
    lengthM += getDistanceM(getClampedItem(positions, index - 1), position);
    return lengthM;
  });
  return { positions, offsetsM, lengthM };
}

/** Returns the position at `offsetM`, or the nearer end if `offsetM` is outside the line. */
export function getPositionAtOffset(line: RouteLine, offsetM: number): Position {
  const index = findFractionalIndex(line.offsetsM, offsetM);
  const lowerIndex = Math.floor(index);
  return interpolatePosition(
    getClampedItem(line.positions, lowerIndex),
    getClampedItem(line.positions, lowerIndex + 1),
    index - lowerIndex,
  );
}

export function getBearingAtOffset(line: RouteLine, offsetM: number): number {
  return getBearingDeg(
    getPositionAtOffset(line, offsetM - BEARING_CHORD_M / 2),
    getPositionAtOffset(line, offsetM + BEARING_CHORD_M / 2),
  );
}

/** Returns the part of `line` after `offsetM`, with at least two positions as GeoJSON requires. */
export function getRemainingPositions(line: RouteLine, offsetM: number): Position[] {
  const nextIndex = Math.floor(findFractionalIndex(line.offsetsM, offsetM)) + 1;
  return [
    getPositionAtOffset(line, offsetM),
    ...line.positions.slice(Math.min(nextIndex, line.positions.length - 1)),
  ];
}

interface ProjectionOptions {
  minOffsetM?: number;
  maxOffsetM?: number;
  /** Ranks the candidates, one per straight piece of the line. The default is the distance. */
  getCost?: (candidate: LineProjection) => number;
}

/** Returns the point of `line` that best matches `position`, within the given range of offsets. */
export function projectOntoLine(
  line: RouteLine,
  position: Position,
  { minOffsetM = 0, maxOffsetM = line.lengthM, getCost }: ProjectionOptions = {},
): LineProjection {
  const firstIndex = Math.floor(findFractionalIndex(line.offsetsM, minOffsetM));
  const lastIndex = Math.floor(findFractionalIndex(line.offsetsM, maxOffsetM));
  let best = { offsetM: minOffsetM, distanceM: Infinity };
  let bestCost = Infinity;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const candidate = projectOntoPiece(line, index, position, minOffsetM, maxOffsetM);
    const cost = getCost ? getCost(candidate) : candidate.distanceM;
    if (cost < bestCost) {
      best = candidate;
      bestCost = cost;
    }
  }
  return best;
}

function projectOntoPiece(
  line: RouteLine,
  index: number,
  position: Position,
  minOffsetM: number,
  maxOffsetM: number,
): LineProjection {
  const start = getClampedItem(line.positions, index);
  const startOffsetM = getClampedItem(line.offsetsM, index);
  const lengthM = getClampedItem(line.offsetsM, index + 1) - startOffsetM;
  if (lengthM === 0) return { offsetM: startOffsetM, distanceM: getDistanceM(start, position) };

  const end = getClampedItem(line.positions, index + 1);
  const toEnd = getDisplacement(start, end);
  const toPosition = getDisplacement(start, position);
  const alongM = (toPosition.eastM * toEnd.eastM + toPosition.northM * toEnd.northM) / lengthM;
  const offsetM = clampValue(startOffsetM + clampValue(alongM, 0, lengthM), minOffsetM, maxOffsetM);
  const nearest = interpolatePosition(start, end, (offsetM - startOffsetM) / lengthM);
  return { offsetM, distanceM: getDistanceM(nearest, position) };
}

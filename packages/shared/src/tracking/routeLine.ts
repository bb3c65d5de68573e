import type { Position } from '../contracts/common';
import { getBearingDeg, getDisplacement, getDistanceM, interpolatePosition } from './geometry';
import { clampValue, findFractionalIndex, getClampedItem, getClampedValue } from './interpolation';

// About the length of a car, so that a bearing turns through a corner as the car does.
const BEARING_CHORD_M = 6;

/**
 * A line with at least one position, and the distance from its start to each position. Arrays of
 * numbers spare the garbage collector of a server that holds thousands of lines.
 */
export interface RouteLine {
  latitudes: readonly number[];
  longitudes: readonly number[];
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
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng);
  return { latitudes, longitudes, offsetsM, lengthM };
}

function getLinePosition({ latitudes, longitudes }: RouteLine, index: number): Position {
  return { lat: getClampedValue(latitudes, index), lng: getClampedValue(longitudes, index) };
}

/** Returns the positions of `line` from `startIndex` up to, and not including, `endIndex`. */
export function listLinePositions(
  line: RouteLine,
  startIndex = 0,
  endIndex = line.offsetsM.length,
): Position[] {
  return Array.from({ length: endIndex - startIndex }, (_position, index) =>
    getLinePosition(line, startIndex + index),
  );
}

/** Returns the position at `offsetM`, or the nearer end if `offsetM` is outside the line. */
export function getPositionAtOffset(line: RouteLine, offsetM: number): Position {
  const index = findFractionalIndex(line.offsetsM, offsetM);
  const lowerIndex = Math.floor(index);
  return interpolatePosition(
    getLinePosition(line, lowerIndex),
    getLinePosition(line, lowerIndex + 1),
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
    ...listLinePositions(line, Math.min(nextIndex, line.offsetsM.length - 1)),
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
  const start = getLinePosition(line, index);
  const startOffsetM = getClampedValue(line.offsetsM, index);
  const lengthM = getClampedValue(line.offsetsM, index + 1) - startOffsetM;
  if (lengthM === 0) return { offsetM: startOffsetM, distanceM: getDistanceM(start, position) };

  const end = getLinePosition(line, index + 1);
  const toEnd = getDisplacement(start, end);
  const toPosition = getDisplacement(start, position);
  const alongM = (toPosition.eastM * toEnd.eastM + toPosition.northM * toEnd.northM) / lengthM;
  const offsetM = clampValue(startOffsetM + clampValue(alongM, 0, lengthM), minOffsetM, maxOffsetM);
  const fraction = (offsetM - startOffsetM) / lengthM;
  const eastM = toPosition.eastM - toEnd.eastM * fraction;
  const northM = toPosition.northM - toEnd.northM * fraction;
  return { offsetM, distanceM: Math.sqrt(eastM * eastM + northM * northM) };
}

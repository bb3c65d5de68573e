import { createHash } from 'node:crypto';
import { movePosition, type Position } from '@pertinho/shared';
import { DEMO_CITY, type LatticeBox, type LatticePoint } from './cityPlan';

const SEED = 'vale-do-ipe';
const CELL_SIZE_M = 20;
const NORTH_AXIS_BEARING_DEG = -24;
// The middle of the main square, on both axes.
const CENTER_CELL = 2.5;

/** Returns a number from 0 up to 1 that looks random and depends only on `keys`. */
export function getSeededFraction(...keys: (string | number)[]): number {
  return (
    createHash('sha256')
      .update([SEED, ...keys].join())
      .digest()
      .readUInt32BE() /
    2 ** 32
  );
}

/** Maps the lattice onto the ground, with waves that curve streets more away from the centre. */
export function getLatticePosition([cellX, cellY]: LatticePoint): Position {
  const [x, y] = [cellX - CENTER_CELL, cellY - CENTER_CELL];
  const waveScale = 1 - 0.75 * Math.exp(-(x * x + y * y) / 1500);
  const bentX = x + waveScale * (6 * Math.sin(y / 19) + 2 * Math.sin((x + y) / 13));
  const bentY = y + waveScale * (6 * Math.sin(x / 23) + 2 * Math.sin((y - x) / 17));
  const center = { lat: DEMO_CITY.centerLat, lng: DEMO_CITY.centerLng };
  const positionOnAxis = movePosition(center, bentX * CELL_SIZE_M, NORTH_AXIS_BEARING_DEG + 90);
  return movePosition(positionOnAxis, bentY * CELL_SIZE_M, NORTH_AXIS_BEARING_DEG);
}

export function getMidpoint(from: LatticePoint, to: LatticePoint): LatticePoint {
  return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
}

/** Returns the cells from a point to the box's nearest edge: 0 on the edge, negative outside. */
export function getDepthInBox([x, y]: LatticePoint, [minX, minY, maxX, maxY]: LatticeBox): number {
  return Math.min(x - minX, y - minY, maxX - x, maxY - y);
}

export function listLinePoints(
  [fromX, fromY]: LatticePoint,
  [toX, toY]: LatticePoint,
): LatticePoint[] {
  const stepCount = Math.max(Math.abs(toX - fromX), Math.abs(toY - fromY));
  return Array.from({ length: stepCount + 1 }, (_value, step) => [
    fromX + step * Math.sign(toX - fromX),
    fromY + step * Math.sign(toY - fromY),
  ]);
}

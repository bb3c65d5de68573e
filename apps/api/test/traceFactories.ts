import {
  SAMPLE_INTERVAL_MS,
  createRouteLine,
  getPositionAtOffset,
  type LocationSample,
  type Position,
} from '@pertinho/shared';
import type { RoadPath } from '../src/adapters/routingEngine';
import { getTestPosition } from './testCity';

/** Metres east and north of the test city's centre. */
export type GridPoint = [eastM: number, northM: number];

/** A Wednesday, in the early afternoon of the test city. */
export const TRACE_START_MS = Date.UTC(2027, 0, 6, 16);

export function createGridLine(points: GridPoint[]) {
  return createRouteLine(points.map((point) => getTestPosition(...point)));
}

/** Returns the position at each sample interval of a drive through `waypoints`. */
export function listDrivenPositions(waypoints: GridPoint[], speedMps = 10): Position[] {
  const line = createGridLine(waypoints);
  const intervalM = (speedMps * SAMPLE_INTERVAL_MS) / 1000;
  return Array.from({ length: Math.round(line.lengthM / intervalM) + 1 }, (_position, index) =>
    getPositionAtOffset(line, index * intervalM),
  );
}

/** Returns the positions of a receiver that rests at a point with 5 m of noise on each axis. */
export function listStationaryPositions([eastM, northM]: GridPoint, durationS: number): Position[] {
  return Array.from({ length: (durationS * 1000) / SAMPLE_INTERVAL_MS }, (_position, index) =>
    getTestPosition(eastM + 5 * Math.sin(index * 2.4), northM + 5 * Math.cos(index * 1.7)),
  );
}

/** Returns one sample per position, a sample interval apart and with 8 m accuracy. */
export function createTrace(positions: Position[], startMs = TRACE_START_MS): LocationSample[] {
  return positions.map((position, index) => ({
    accuracyM: 8,
    ...position,
    ts: startMs + index * SAMPLE_INTERVAL_MS,
  }));
}

/** Returns a path that the router drives at `speedMps`. */
export function createRoadPath(positions: readonly Position[], speedMps = 10): RoadPath {
  const line = createRouteLine(positions);
  const elapsedTimesS = line.offsetsM.map((offsetM) => offsetM / speedMps);
  return { line, elapsedTimesS, signalOffsetsM: [] };
}

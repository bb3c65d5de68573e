import { encodePolyline, interpolateAtIndex, type RouteLine } from '@pertinho/shared';
import type { RoadPath } from '../../adapters/routingEngine';
import { splitIntoSteps } from './roadSegments';

const DEFAULT_TIME_FACTOR = 1.5;

export interface PlannedRoute {
  polyline: string;
  distanceM: number;
  durationS: number;
  line: RouteLine;
  /** The expected time from the start to each of the equally spaced step boundaries. */
  elapsedTimesS: number[];
}

export function estimateRoute(path: RoadPath): PlannedRoute {
  let durationS = 0;
  const elapsedTimesS = [0];
  for (const step of splitIntoSteps(path)) {
    durationS += step.routerDurationS * DEFAULT_TIME_FACTOR;
    elapsedTimesS.push(durationS);
  }
  return {
    polyline: encodePolyline(path.line.positions),
    distanceM: Math.round(path.line.lengthM),
    durationS: Math.round(durationS),
    line: path.line,
    elapsedTimesS,
  };
}

/** Returns the expected time from the start of `route` to `offsetM`. */
export function getExpectedTimeS({ line, elapsedTimesS }: PlannedRoute, offsetM: number): number {
  if (line.lengthM === 0) return 0;
  return interpolateAtIndex(elapsedTimesS, (offsetM / line.lengthM) * (elapsedTimesS.length - 1));
}

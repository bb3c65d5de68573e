import {
  encodePolyline,
  getClampedItem,
  interpolateAtIndex,
  type RouteLine,
} from '@pertinho/shared';
import { round } from 'es-toolkit';
import type { RoadPath } from '../../adapters/routingEngine';
import { estimateStepDurationS, estimateStepSpeedMps, type LearnedSpeeds } from './learnedSpeeds';
import { listSegmentKeys, splitIntoSteps } from './roadSegments';

export interface PlannedRoute {
  polyline: string;
  distanceM: number;
  durationS: number;
  line: RouteLine;
  /** The expected time from the start to each of the equally spaced step boundaries. */
  elapsedTimesS: number[];
  /** The usual speed on each step. */
  speedsMps: number[];
}

/** Corrects the router's times along `path` by what the city's rides have shown. */
export async function estimateRoute(
  path: RoadPath,
  loadSpeeds: (segmentKeys: number[]) => Promise<LearnedSpeeds>,
): Promise<PlannedRoute> {
  const steps = splitIntoSteps(path);
  const speeds = await loadSpeeds(listSegmentKeys(steps));
  let durationS = 0;
  const elapsedTimesS = [0];
  for (const step of steps) {
    durationS += estimateStepDurationS(speeds, step);
    elapsedTimesS.push(round(durationS, 1));
  }
  return {
    polyline: encodePolyline(path.line.positions),
    distanceM: Math.round(path.line.lengthM),
    durationS: Math.round(durationS),
    line: path.line,
    elapsedTimesS,
    speedsMps: steps.map((step) => round(estimateStepSpeedMps(speeds, step), 1)),
  };
}

function getStepIndex({ line, speedsMps }: PlannedRoute, offsetM: number): number {
  return line.lengthM === 0 ? 0 : (offsetM / line.lengthM) * speedsMps.length;
}

/** Returns the expected time from the start of `route` to `offsetM`. */
export function getExpectedTimeS(route: PlannedRoute, offsetM: number): number {
  return interpolateAtIndex(route.elapsedTimesS, getStepIndex(route, offsetM));
}

/** Returns the usual speed at `offsetM`, which must be less than the length of `route`. */
export function getUsualSpeedMps(route: PlannedRoute, offsetM: number): number {
  return getClampedItem(route.speedsMps, Math.floor(getStepIndex(route, offsetM)));
}

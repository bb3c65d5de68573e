import { clampValue, encodePolyline, interpolateAtIndex, type RouteLine } from '@pertinho/shared';
import { round } from 'es-toolkit';
import type { RouteEnd } from '../../adapters/routingEngine';
import { estimateStepDurationS, estimateStepSpeedMps, type LearnedSpeeds } from './learnedSpeeds';
import type { SteppedPath } from './roadSegments';

// The time to set off and join the traffic.
const DEPARTURE_DELAY_S = 20;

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
export function estimateRoute(
  { line, steps }: SteppedPath,
  speeds: LearnedSpeeds,
  origin: RouteEnd,
): PlannedRoute {
  let durationS = origin.headingDeg == null && steps.length > 0 ? DEPARTURE_DELAY_S : 0;
  const elapsedTimesS = [0];
  for (const step of steps) {
    durationS += estimateStepDurationS(speeds, step);
    elapsedTimesS.push(round(durationS, 1));
  }
  return {
    polyline: encodePolyline(line.positions),
    distanceM: Math.round(line.lengthM),
    durationS: Math.round(durationS),
    line,
    elapsedTimesS,
    speedsMps: steps.map((step) => round(estimateStepSpeedMps(speeds, step), 1)),
  };
}

function getStepIndex({ line, speedsMps }: PlannedRoute, offsetM: number): number {
  return line.lengthM === 0 ? 0 : (offsetM / line.lengthM) * speedsMps.length;
}

/** Returns the expected time from `offsetM` to the end of `route`. */
export function getRemainingTimeS(route: PlannedRoute, offsetM: number): number {
  const elapsedS = interpolateAtIndex(route.elapsedTimesS, getStepIndex(route, offsetM));
  return Math.max(0, route.durationS - elapsedS);
}

/** Returns the usual speed at `offsetM`, or 0 on a route of no length. */
export function getUsualSpeedMps(route: PlannedRoute, offsetM: number): number {
  const index = clampValue(Math.floor(getStepIndex(route, offsetM)), 0, route.speedsMps.length - 1);
  return route.speedsMps[index] ?? 0;
}

import {
  clampValue,
  encodePolyline,
  interpolateAtIndex,
  listLinePositions,
  type RouteLine,
} from '@pertinho/shared';
import { round, sum, sumBy } from 'es-toolkit';
import type { RouteEnd } from '../../adapters/routingEngine';
import {
  estimateStepDurationS,
  estimateStepSpeedMps,
  getPeriodFactor,
  type LearnedSpeeds,
} from './learnedSpeeds';
import type { PathStep, SteppedPath } from './roadSegments';
import { getTrafficPeriod } from './trafficPeriods';

// The time to set off and join the traffic.
const DEPARTURE_DELAY_S = 20;
// A route's time sets a price, so learning can take it only this far from the default estimate.
const MIN_ROUTE_FACTOR = 0.5;
const MAX_ROUTE_FACTOR = 2.5;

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

function estimateDurationsS(steps: PathStep[], speeds: LearnedSpeeds, period: number): number[] {
  const durationsS = steps.map((step) => estimateStepDurationS(speeds, step));
  const learnedS = sum(durationsS);
  const defaultS = sumBy(steps, (step) => step.defaultDurationS);
  const totalS = clampValue(
    learnedS * getPeriodFactor(speeds, period),
    defaultS * MIN_ROUTE_FACTOR,
    defaultS * MAX_ROUTE_FACTOR,
  );
  return durationsS.map((durationS) => (durationS * totalS) / learnedS);
}

/** Corrects the router's times by what the city's rides have shown, for a departure at `nowMs`. */
export function estimateRoute(
  { line, steps }: SteppedPath,
  speeds: LearnedSpeeds,
  origin: RouteEnd,
  nowMs: number,
): PlannedRoute {
  const startsFromRest = origin.headingDeg == null && steps.length > 0;
  let durationS = startsFromRest ? DEPARTURE_DELAY_S : 0;
  const elapsedTimesS = [0];
  for (const stepDurationS of estimateDurationsS(steps, speeds, getTrafficPeriod(origin, nowMs))) {
    durationS += stepDurationS;
    elapsedTimesS.push(round(durationS, 1));
  }
  return {
    polyline: encodePolyline(listLinePositions(line)),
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

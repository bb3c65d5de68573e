import {
  getBearingAtOffset,
  getClampedItem,
  normalizeHeadingDeg,
  type Position,
} from '@pertinho/shared';
import { sumBy } from 'es-toolkit';
import type { RouteEnd, RoutingEngine } from '../../adapters/routingEngine';
import {
  estimateStepDurationS,
  getConfidence,
  getSegment,
  type LearnedSpeeds,
} from './learnedSpeeds';
import {
  getOppositeKey,
  isSameDirection,
  listSegmentKeys,
  splitIntoSteps,
  type SteppedPath,
} from './roadSegments';
import { estimateRoute, type PlannedRoute } from './routeEstimate';

// Drivers keep to the roads that they know, so time on those counts less in the choice.
const FAMILIAR_ROAD_DISCOUNT = 0.45;
// A street is one-way in practice if one direction has five times the passes, and five more.
const ONE_WAY_WEIGHT_RATIO = 5;
const ONE_WAY_WEIGHT_MARGIN_M = 150;
// About once around a block.
const MAX_ARRIVAL_DETOUR_M = 600;

interface CityRoads {
  routingEngine: RoutingEngine;
  cityId: string;
  loadSpeeds(segmentKeys: number[]): Promise<LearnedSpeeds>;
}

function getChoiceCost({ steps }: SteppedPath, speeds: LearnedSpeeds): number {
  return sumBy(steps, (step) => {
    const discount = FAMILIAR_ROAD_DISCOUNT * getConfidence(speeds, step);
    return estimateStepDurationS(speeds, step) * (1 - discount);
  });
}

async function choosePath(city: CityRoads, origin: RouteEnd, target: RouteEnd) {
  const options = await city.routingEngine.findRouteOptions(city.cityId, origin, target);
  const paths = options.map(splitIntoSteps);
  const lastKeys = listSegmentKeys(paths.flatMap((path) => path.steps.slice(-1)));
  const speeds = await city.loadSpeeds([
    ...listSegmentKeys(paths.flatMap((path) => path.steps)),
    ...lastKeys.map(getOppositeKey),
  ]);
  const costs = paths.map((path) => getChoiceCost(path, speeds));
  return { path: getClampedItem(paths, costs.indexOf(Math.min(...costs))), speeds };
}

/**
 * Returns the heading at which drivers arrive, if it is not that of the path. It differs at a door
 * on one side of an avenue, and on a one-way street that the map has as two-way.
 */
function findOtherArrivalHeadingDeg({ line, steps }: SteppedPath, speeds: LearnedSpeeds) {
  const lastStep = steps.at(-1);
  if (!lastStep) return null;
  const bearingDeg = getBearingAtOffset(line, line.lengthM);
  const { weightM, arrivalHeadingDeg, arrivalVoteCount } = getSegment(speeds, lastStep.segmentKey);
  if (arrivalVoteCount > 0) {
    return isSameDirection(arrivalHeadingDeg, bearingDeg) ? null : arrivalHeadingDeg;
  }
  const opposite = getSegment(speeds, getOppositeKey(lastStep.segmentKey));
  const isOneWay = opposite.weightM > weightM * ONE_WAY_WEIGHT_RATIO + ONE_WAY_WEIGHT_MARGIN_M;
  return isOneWay ? normalizeHeadingDeg(bearingDeg + 180) : null;
}

/** Returns the route that the city's drivers most likely take, with its learned times. */
export async function planLikelyRoute(
  city: CityRoads,
  origin: RouteEnd,
  { lat, lng }: Position,
  nowMs: number,
): Promise<PlannedRoute> {
  let choice = await choosePath(city, origin, { lat, lng });
  const headingDeg = findOtherArrivalHeadingDeg(choice.path, choice.speeds);
  if (headingDeg !== null) {
    const other = await choosePath(city, origin, { lat, lng, headingDeg });
    if (other.path.line.lengthM - choice.path.line.lengthM <= MAX_ARRIVAL_DETOUR_M) choice = other;
  }
  return estimateRoute(choice.path, choice.speeds, origin, nowMs);
}

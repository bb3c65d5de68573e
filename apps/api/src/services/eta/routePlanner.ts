import { getDistanceM, type Position } from '@pertinho/shared';
import { RoutingError, type RoadPath, type RouteEnd } from '../../adapters/routingEngine';
import type { BaseContext } from '../../context';
import { getLearnedSpeeds } from '../../database/repositories/learnedSpeeds';
import { listSegmentKeys, splitIntoSteps } from './roadSegments';
import { planLikelyRoute } from './routeChoice';
import { estimateRoute, type PlannedRoute } from './routeEstimate';

// Typical of a street grid and of town traffic.
const FALLBACK_DETOUR_RATIO = 1.3;
const FALLBACK_SPEED_MPS = 7;

interface Approach {
  distanceM: number;
  durationS: number;
}

/** The one estimator of driving times, for quotes, offers and live tracking. */
export interface RoutePlanner {
  /** Rejects with a `RoutingError` if an end has no road nearby or no route connects the two. */
  planRoute(cityId: string, origin: RouteEnd, target: Position): Promise<PlannedRoute>;
  /** Returns an approach per origin, in order. Without a route, the straight line gives it. */
  estimateApproaches(cityId: string, origins: Position[], target: Position): Promise<Approach[]>;
}

function estimateStraightApproach(origin: Position, target: Position): Approach {
  const distanceM = getDistanceM(origin, target) * FALLBACK_DETOUR_RATIO;
  return {
    distanceM: Math.round(distanceM),
    durationS: Math.round(distanceM / FALLBACK_SPEED_MPS),
  };
}

async function findApproachPaths(
  context: BaseContext,
  cityId: string,
  origins: Position[],
  target: Position,
): Promise<(RoadPath | null)[]> {
  try {
    return await context.routingEngine.findApproaches(cityId, origins, target);
  } catch (error) {
    if (!(error instanceof RoutingError)) {
      context.logger.warn({ err: error, cityId }, 'Routing the approaches failed');
      return origins.map(() => null);
    }
    if (origins.length === 1) return [null];
    // One origin with no road nearby fails them all.
    const paths = origins.map((origin) => findApproachPaths(context, cityId, [origin], target));
    return (await Promise.all(paths)).flat();
  }
}

/** The planner reads the speeds for each call, so every process sees a completed ride at once. */
export function createRoutePlanner(context: BaseContext): RoutePlanner {
  const { pool, clock, routingEngine } = context;
  return {
    planRoute(cityId, origin, target) {
      const loadSpeeds = (segmentKeys: number[]) => getLearnedSpeeds(pool, cityId, segmentKeys);
      const city = { routingEngine, cityId, loadSpeeds };
      return planLikelyRoute(city, origin, target, clock.getNowMs());
    },

    async estimateApproaches(cityId, origins, target) {
      if (origins.length === 0) return [];
      const roadPaths = await findApproachPaths(context, cityId, origins, target);
      const paths = roadPaths.map((path) => path && splitIntoSteps(path));
      const segmentKeys = listSegmentKeys(paths.flatMap((path) => path?.steps ?? []));
      const speeds = await getLearnedSpeeds(pool, cityId, segmentKeys);
      return origins.map((origin, index) => {
        const path = paths[index];
        if (!path) return estimateStraightApproach(origin, target);
        const { distanceM, durationS } = estimateRoute(path, speeds, origin, clock.getNowMs());
        return { distanceM, durationS };
      });
    },
  };
}

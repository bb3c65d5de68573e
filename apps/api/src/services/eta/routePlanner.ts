import { getDistanceM, type Position } from '@pertinho/shared';
import { RoutingError, type RoadPath, type RouteOrigin } from '../../adapters/routingEngine';
import type { BaseContext } from '../../context';
import { getLearnedSpeeds } from '../../database/repositories/learnedSpeeds';
import { estimateRoute, type PlannedRoute } from './routeEstimate';

// Typical of a street grid and of town traffic.
const FALLBACK_DETOUR_RATIO = 1.3;
const FALLBACK_SPEED_MPS = 7;

export interface Approach {
  distanceM: number;
  durationS: number;
}

/** The one estimator of driving times, for quotes, offers and live tracking. */
export interface RoutePlanner {
  /** Rejects with a `RoutingError` if an end has no road nearby or no route connects the two. */
  planRoute(cityId: string, origin: RouteOrigin, target: Position): Promise<PlannedRoute>;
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

export function createRoutePlanner(context: BaseContext): RoutePlanner {
  // Speeds are read for each route, so every process sees a completed ride at once.
  const estimatePath = (cityId: string, path: RoadPath) =>
    estimateRoute(path, (segmentKeys) => getLearnedSpeeds(context.pool, cityId, segmentKeys));

  return {
    async planRoute(cityId, origin, target) {
      return estimatePath(cityId, await context.routingEngine.findRoute(cityId, origin, target));
    },

    async estimateApproaches(cityId, origins, target) {
      if (origins.length === 0) return [];
      const paths = await findApproachPaths(context, cityId, origins, target);
      const approaches = origins.map(async (origin, index) => {
        const path = paths[index];
        if (!path) return estimateStraightApproach(origin, target);
        const { distanceM, durationS } = await estimatePath(cityId, path);
        return { distanceM, durationS };
      });
      return Promise.all(approaches);
    },
  };
}

import { realpathSync } from 'node:fs';
import { join } from 'node:path';
import { encodePolyline, getClampedItem, type Position } from '@pertinho/shared';
import { Actor, type Query } from '@valhallajs/valhallajs';
import pLimit from 'p-limit';
import {
  RoutingError,
  type RoadPath,
  type RouteEnd,
  type RoutingEngine,
  type RoutingFailure,
} from '../routingEngine';
import { createValhallaConfig } from './valhallaConfig';
import {
  createEvenlyTimedPath,
  createEdgeTimedPath,
  TRACE_FILTERS,
  type LocateResponse,
  type MatrixResponse,
  type RouteResponse,
  type TraceResponse,
} from './valhallaResponses';

const MAX_ROAD_DISTANCE_M = 500;
// Beyond this distance, a road with the vehicle's heading is not the road that it is on.
const MAX_HEADING_ROAD_DISTANCE_M = 30;
const ALTERNATE_COUNT = 2;
// The fare counts kilometres. By time alone, a ring road wins that doubles them to save a minute.
const DISTANCE_WEIGHTED_COSTING = { auto: { use_distance: 0.7 } };
const MATCH_OPTIONS = { gps_accuracy: 15, turn_penalty_factor: 500 };

const FAILURES_BY_ERROR_CODE: Record<number, RoutingFailure> = {
  154: 'noRoute',
  170: 'noRoute',
  171: 'noRoadNearby',
  442: 'noRoute',
  443: 'noMatch',
  444: 'noMatch',
};

// Valhalla runs on libuv's four threads, which file access, DNS and compression need too.
const limitConcurrency = pLimit(3);

// Kept for the life of the process: after an Actor is garbage collected, a new one can answer from
// the collected one's graph.
const actorsByDirectory = new Map<string, Actor>();

function loadActor(routingDirectory: string): Actor {
  // An import swaps a symlink in this path, and an Actor must not mix tiles of two graphs.
  const realDirectory = realpathSync(routingDirectory);
  const actor =
    actorsByDirectory.get(realDirectory) ?? new Actor(createValhallaConfig(realDirectory));
  actorsByDirectory.set(realDirectory, actor);
  return actor;
}

function createLocation({ lat, lng }: Position) {
  return { lat, lon: lng, search_cutoff: MAX_ROAD_DISTANCE_M };
}

function createDirectedLocation(end: RouteEnd) {
  if (end.headingDeg == null) return createLocation(end);
  return {
    ...createLocation(end),
    heading: Math.round(end.headingDeg),
    // Without a radius, Valhalla considers only the nearest road, whatever its direction.
    radius: MAX_HEADING_ROAD_DISTANCE_M,
    search_cutoff: MAX_HEADING_ROAD_DISTANCE_M,
  };
}

/** Routes on the tiles in `<tilesDirectory>/<cityId>/routing`, which it opens on first use. */
export function createValhallaEngine(tilesDirectory: string): RoutingEngine {
  const actorsByCityId = new Map<string, Actor>();

  async function runAction<Response>(
    cityId: string,
    action: 'route' | 'matrix' | 'traceAttributes' | 'locate',
    query: Query,
  ): Promise<Response> {
    const actor = actorsByCityId.get(cityId) ?? loadActor(join(tilesDirectory, cityId, 'routing'));
    actorsByCityId.set(cityId, actor);
    try {
      return (await limitConcurrency(() =>
        actor[action]({ costing: 'auto', ...query }),
      )) as Response;
    } catch (error) {
      const failure = FAILURES_BY_ERROR_CODE[(error as { code: number }).code];
      throw failure ? new RoutingError(failure) : error;
    }
  }

  async function findLegs(cityId: string, ends: RouteEnd[], options: Query = {}) {
    const requestRoute = (locations: Query[]) =>
      runAction<RouteResponse>(cityId, 'route', {
        locations,
        ...options,
        directions_type: 'none',
      });
    const response = await requestRoute(ends.map(createDirectedLocation)).catch(
      (error: unknown) => {
        if (ends.every((end) => end.headingDeg == null)) throw error;
        return requestRoute(ends.map(createLocation));
      },
    );
    return [response, ...(response.alternates ?? [])].map(({ trip }) => trip.legs[0]);
  }

  function walkEdges(cityId: string, shape: string, durationS: number): Promise<RoadPath> {
    // The edge walk fails on some valid routes, such as one of zero length.
    return runAction<TraceResponse>(cityId, 'traceAttributes', {
      encoded_polyline: shape,
      shape_match: 'edge_walk',
      filters: TRACE_FILTERS,
    }).then(createEdgeTimedPath, () => createEvenlyTimedPath(shape, durationS));
  }

  return {
    async findRoute(cityId, origin, target) {
      const { shape, summary } = getClampedItem(await findLegs(cityId, [origin, target]), 0);
      return walkEdges(cityId, shape, summary.time);
    },

    async findRouteOptions(cityId, origin, target) {
      const legs = await findLegs(cityId, [origin, target], {
        alternates: ALTERNATE_COUNT,
        costing_options: DISTANCE_WEIGHTED_COSTING,
      });
      return Promise.all(legs.map(({ shape, summary }) => walkEdges(cityId, shape, summary.time)));
    },

    async findApproaches(cityId, origins, target) {
      const response = await runAction<MatrixResponse>(cityId, 'matrix', {
        sources: origins.map(createLocation),
        targets: [createLocation(target)],
        costing_options: DISTANCE_WEIGHTED_COSTING,
        shape_format: 'polyline6',
      });
      return Promise.all(
        response.sources_to_targets.map(async ([{ shape, time }]) =>
          shape && time !== null ? walkEdges(cityId, shape, time) : null,
        ),
      );
    },

    async matchTrace(cityId, positions) {
      const response = await runAction<TraceResponse>(cityId, 'traceAttributes', {
        encoded_polyline: encodePolyline(positions),
        shape_match: 'map_snap',
        trace_options: MATCH_OPTIONS,
        filters: TRACE_FILTERS,
      });
      return createEdgeTimedPath(response);
    },

    async findRoadPositions(cityId, positions) {
      if (positions.length === 0) return [];
      const response = await runAction<LocateResponse>(cityId, 'locate', {
        locations: positions.map(createLocation),
        // Only the verbose response has headings.
        verbose: true,
      });
      return response.map(({ edges }) =>
        (edges ?? []).map((edge) => ({
          lat: edge.correlated_lat,
          lng: edge.correlated_lon,
          headingDeg: edge.heading,
        })),
      );
    },
  };
}

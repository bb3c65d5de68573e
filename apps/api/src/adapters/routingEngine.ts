import type { Position, RouteLine } from '@pertinho/shared';

export type RoutingFailure = 'noRoadNearby' | 'noRoute' | 'noMatch';

/** The map has no answer for these positions. Any other error means that routing is unavailable. */
export class RoutingError extends Error {
  constructor(readonly reason: RoutingFailure) {
    super(`Routing failed with reason ${reason}`);
  }
}

export interface RouteEnd extends Position {
  /** The direction of travel there, if known. It selects the road and the carriageway. */
  headingDeg?: number | null;
}

/** A position on a road, with one of that road's directions of travel. */
interface RoadPosition extends Position {
  headingDeg: number;
}

/** A path along roads. */
export interface RoadPath {
  line: RouteLine;
  /** The engine's uncorrected driving time from the start to each position of `line`. */
  elapsedTimesS: number[];
  /** The distance from the start to each traffic signal. */
  signalOffsetsM: number[];
}

export interface RoutingEngine {
  /** Returns the engine's default route, which it selects by time alone. */
  findRoute(cityId: string, origin: RouteEnd, target: RouteEnd): Promise<RoadPath>;
  /** Returns the best route by time and distance, then up to two that are nearly as good. */
  findRouteOptions(cityId: string, origin: RouteEnd, target: RouteEnd): Promise<RoadPath[]>;
  /**
   * Returns a path per origin, or null where there is none. It is faster than `findRoute` for each,
   * but one origin with no road nearby fails the whole call.
   */
  findApproaches(
    cityId: string,
    origins: Position[],
    target: Position,
  ): Promise<(RoadPath | null)[]>;
  /** Returns the roads that a vehicle most likely took through `positions`. */
  matchTrace(cityId: string, positions: Position[]): Promise<RoadPath>;
  /** Returns, per position, the nearest road in each of its directions, or none if it is too far. */
  findRoadPositions(cityId: string, positions: Position[]): Promise<RoadPosition[][]>;
}

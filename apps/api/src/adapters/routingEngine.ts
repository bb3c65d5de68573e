import type { Position, RouteLine } from '@pertinho/shared';

export type RoutingFailure = 'noRoadNearby' | 'noRoute' | 'noMatch';

/** The map has no answer for these positions. Any other error means that routing is unavailable. */
export class RoutingError extends Error {
  constructor(readonly reason: RoutingFailure) {
    super(`Routing failed with reason ${reason}`);
  }
}

export interface RouteOrigin extends Position {
  /** The direction of a moving vehicle. It selects the road and the carriageway to start on. */
  headingDeg?: number | null;
}

/** A path along roads. */
export interface RoadPath {
  line: RouteLine;
  /** The engine's uncorrected driving time from the start to each position of `line`. */
  elapsedTimesS: number[];
}

export interface RoutingEngine {
  findRoute(cityId: string, origin: RouteOrigin, target: Position): Promise<RoadPath>;
  /**
   * Returns a path per origin, or null where there is none. It is faster than `findRoute` for each,
   * but spreads a path's time evenly, and one origin with no road nearby fails the whole call.
   */
  findApproaches(
    cityId: string,
    origins: Position[],
    target: Position,
  ): Promise<(RoadPath | null)[]>;
  /** Returns the roads that a vehicle most likely took through `positions`. */
  matchTrace(cityId: string, positions: Position[]): Promise<RoadPath>;
}

import type {
  Leg,
  LocationSample,
  Position,
  TrackingRoute,
  TrackingUpdate,
} from '@pertinho/shared';
import type { Clock } from '../../adapters/clock';
import type { RouteEnd } from '../../adapters/routingEngine';
import { INITIAL_PACE, type RidePace } from '../eta/ridePace';
import type { PlannedRoute } from '../eta/routeEstimate';
import type { RejectionReason } from './sampleFilter';
import {
  INITIAL_TRACKING_STATE,
  applyRoute,
  applySample,
  isRouteNeeded,
  type TrackingState,
} from './trackingState';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 10_000;

/** Plain JSON. With the stored trace, it lets another process continue on the same route. */
export interface SavedRoute {
  leg: Leg;
  target: Position;
  route: PlannedRoute & { id: number };
  /** The leg's pace on the routes before this one. */
  pace: RidePace;
}

interface RideTrackerOptions {
  clock: Clock;
  /** Earlier samples in order of time, such as a stored trace. They cause no callback. */
  recentSamples?: LocationSample[];
  savedRoute?: SavedRoute | null;
  planRoute(origin: RouteEnd, target: Position): Promise<PlannedRoute>;
  /** Called before the first update that refers to `route`. */
  onRoute(route: TrackingRoute): void;
  onUpdate(update: TrackingUpdate): void;
  onRoutingError(error: unknown): void;
}

/** Tracks one vehicle: runs the pure tracking core, and plans a route when the core needs one. */
export class RideTracker {
  private readonly options: RideTrackerOptions;
  private state = INITIAL_TRACKING_STATE;
  private activeLeg: { leg: Leg; target: Position } | null = null;
  private pendingRouting: Promise<void> | null = null;
  private lastRouteId = 0;
  private paceBeforeRoute = INITIAL_PACE;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryAtMs = 0;

  constructor({ recentSamples = [], savedRoute, ...options }: RideTrackerOptions) {
    this.options = options;
    const plannedAtMs = savedRoute?.route.id ?? Infinity;
    this.replaySamples(recentSamples.filter(({ ts }) => ts <= plannedAtMs));
    if (!savedRoute) return;
    this.activeLeg = { leg: savedRoute.leg, target: savedRoute.target };
    this.lastRouteId = savedRoute.route.id;
    this.paceBeforeRoute = savedRoute.pace;
    this.state = applyRoute({ ...this.state, pace: savedRoute.pace }, savedRoute.route);
    this.replaySamples(recentSamples.filter(({ ts }) => ts > plannedAtMs));
  }

  /** Discards the previous leg's route and plans one to `target`. A repeated call does nothing. */
  startLeg(leg: Leg, target: Position): void {
    if (this.activeLeg?.leg === leg) return;
    this.endLeg();
    this.activeLeg = { leg, target };
    this.requestRouteIfNeeded();
  }

  /** Discards the route, also one that is being planned. Updates continue with no route or ETA. */
  endLeg(): void {
    this.state = applyRoute(this.state, null);
    this.activeLeg = null;
    this.pendingRouting = null;
    this.resetBackoff();
  }

  /** Calls `onUpdate` at once if `sample` changes what viewers see. Returns the filter's reason. */
  addSample(sample: LocationSample): RejectionReason | null {
    const { state, rejection } = applySample(this.state, sample, this.options.clock.getNowMs());
    this.setState(state);
    this.requestRouteIfNeeded();
    return rejection;
  }

  /** Resolves when the routing call in progress, if any, has succeeded or failed. */
  async waitForRouting(): Promise<void> {
    await this.pendingRouting;
  }

  getRoute(): TrackingRoute | null {
    const { route } = this.state;
    if (!route || !this.activeLeg) return null;
    const { id, polyline, distanceM } = route;
    return { id, leg: this.activeLeg.leg, polyline, lengthM: distanceM };
  }

  getUpdate(): TrackingUpdate | null {
    return this.state.update;
  }

  getSavedRoute(): SavedRoute | null {
    const { route } = this.state;
    return route && this.activeLeg && { ...this.activeLeg, route, pace: this.paceBeforeRoute };
  }

  private replaySamples(samples: LocationSample[]): void {
    for (const sample of samples) {
      this.state = applySample(this.state, sample, this.options.clock.getNowMs()).state;
    }
  }

  private setState(state: TrackingState): void {
    const previous = this.state;
    this.state = state;
    const newRoute = state.route !== previous.route && this.getRoute();
    if (newRoute) this.options.onRoute(newRoute);
    if (state.update && state.update !== previous.update) this.options.onUpdate(state.update);
  }

  private resetBackoff(): void {
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    this.retryAtMs = 0;
  }

  // The backoff grows until a sample follows the route, so it also covers a vehicle that drives
  // where the map has no road.
  private requestRouteIfNeeded(): void {
    const { activeLeg, state } = this;
    if (!activeLeg || !state.update || this.pendingRouting) return;
    if (!isRouteNeeded(state)) return this.resetBackoff();
    const nowMs = this.options.clock.getNowMs();
    if (nowMs < this.retryAtMs) return;

    this.retryAtMs = nowMs + this.retryDelayMs;
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    this.pendingRouting = this.options
      .planRoute(state.update, activeLeg.target)
      .then((route) => {
        if (this.activeLeg === activeLeg) this.acceptRoute(route);
      })
      .catch((error: unknown) => this.options.onRoutingError(error))
      .finally(() => {
        if (this.activeLeg === activeLeg) this.pendingRouting = null;
      });
  }

  private acceptRoute(route: PlannedRoute): void {
    // The id is the time of planning, so it keeps increasing when another process takes over.
    this.lastRouteId = Math.max(this.lastRouteId + 1, this.options.clock.getNowMs());
    this.paceBeforeRoute = this.state.pace;
    // A key added after a spread would give each route its own V8 hidden class.
    this.setState(applyRoute(this.state, { id: this.lastRouteId, ...route }));
  }
}

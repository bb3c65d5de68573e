import {
  buildRoutePath,
  shareRoutes,
  SHARED_RIDE_POLL_INTERVAL_MS,
  type SharedRide,
} from '@pertinho/shared';
import { fetchFromApi } from '../apiRequest';

// Three missed polls, which is well before the location timeout would report a lost driver.
const CONNECTION_TIMEOUT_MS = 3 * SHARED_RIDE_POLL_INTERVAL_MS;

/** Holds the latest state of a shared ride, and the server's clock. */
export class RidePoller {
  /** Undefined until the first response. */
  ride: SharedRide | undefined;
  private respondedAtMs = Date.now();
  private clockOffsetMs = 0;
  private isRequestPending = false;

  constructor(private readonly token: string) {}

  getServerNowMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  isConnected(): boolean {
    return Math.abs(Date.now() - this.respondedAtMs) < CONNECTION_TIMEOUT_MS;
  }

  /** Loads the ride once. A failure keeps the last state, and in time shows in `isConnected`. */
  async pollRide(): Promise<void> {
    if (this.isRequestPending || this.ride?.state === 'ended') return;
    this.isRequestPending = true;
    const sentAtMs = Date.now();
    const ride = await this.fetchRide().catch(() => undefined);
    this.isRequestPending = false;
    if (!ride) return;

    this.respondedAtMs = Date.now();
    this.ride = ride;
    if (ride.state === 'live') this.synchronizeClock(ride.serverTimeMs, sentAtMs);
  }

  private async fetchRide(): Promise<SharedRide | undefined> {
    const knownRoute = this.ride?.state === 'live' ? this.ride.route : null;
    const path = buildRoutePath(shareRoutes.getSharedRide, { token: this.token });
    const response = await fetchFromApi(
      knownRoute ? `${path}?knownRouteId=${knownRoute.id}` : path,
    );
    const isTokenMalformed = response.status === 400;
    if (isTokenMalformed) return { state: 'ended' };
    if (!response.ok) return undefined;

    const ride = (await response.json()) as SharedRide;
    const isRouteKnown = ride.state === 'live' && ride.routeId === knownRoute?.id;
    return isRouteKnown ? { ...ride, route: knownRoute } : ride;
  }

  /** Moves the offset no more than the response proves necessary, so latency cannot jerk the marker. */
  private synchronizeClock(serverTimeMs: number, sentAtMs: number): void {
    const minOffsetMs = serverTimeMs - this.respondedAtMs;
    const maxOffsetMs = serverTimeMs - sentAtMs;
    this.clockOffsetMs = Math.min(Math.max(this.clockOffsetMs, minOffsetMs), maxOffsetMs);
  }
}

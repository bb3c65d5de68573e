import type { AppClient } from '@pertinho/mobile/src/services/types';
import { selectRoute } from '@pertinho/mobile/src/store/rideSelectors';
import { ListenerSet } from '@pertinho/mobile/test/fakes/listenerSet';
import {
  apiRoutes,
  decodePolyline,
  type City,
  type LocationSample,
  type Position,
  type TrackingRoute,
} from '@pertinho/shared';
import { SimulatedVehicle } from '../../simulator/simulatedVehicle';
import { previewOptions } from '../previewOptions';
import { createDetourPath } from './detour';
import { settings } from './phoneState';

const READING_INTERVAL_MS = 1_000;
const DEGRADED_ACCURACY_M = 90;
// A reload keeps the position, unless the page's address names another start.
const POSITION_KEY = `preview.position.${JSON.stringify(previewOptions.startPosition)}`;

/** The phone's GPS receiver. For a driver on a ride, it moves along the current route. */
export class SimulatedGps {
  readonly listeners = new ListenerSet<LocationSample>();
  private vehicle: SimulatedVehicle | null = null;
  private followedRoute: TrackingRoute | null = null;
  private isOnDetour = false;
  private cityRequest: Promise<City[]> | null = null;

  start(client: AppClient): void {
    const savedJson = sessionStorage.getItem(POSITION_KEY);
    const position = savedJson ? (JSON.parse(savedJson) as Position) : previewOptions.startPosition;
    if (position) this.setPosition(position);

    client.store.subscribe(() => void this.moveToCityCenter(client));
    setInterval(() => {
      const state = client.store.getState();
      this.followRoute(state.user?.role === 'driver' ? selectRoute(state) : null);
      if (!settings.getState().isVehicleStopped)
        this.vehicle?.advanceTime(READING_INTERVAL_MS / 1000);
      this.emitSample();
    }, READING_INTERVAL_MS);
  }

  getPosition(): Position | null {
    return this.vehicle?.getPosition() ?? null;
  }

  setPosition(position: Position): void {
    this.vehicle = new SimulatedVehicle(position);
    this.followedRoute = null;
    this.isOnDetour = false;
    this.emitSample();
  }

  takeDetour(): void {
    if (!this.vehicle || !this.followedRoute) return;
    const path = decodePolyline(this.followedRoute.polyline);
    this.vehicle.followPath(createDetourPath(path, this.vehicle.getPosition()));
    this.followedRoute = null;
    this.isOnDetour = true;
  }

  /** Returns null when a real phone would report nothing. */
  readSample(): LocationSample | null {
    const { isGpsOff, isGpsDegraded, isVehicleStopped, locationPermission } = settings.getState();
    const isApproximate = locationPermission === 'approximate';
    if (!this.vehicle || isGpsOff || !(locationPermission === 'granted' || isApproximate))
      return null;
    const accuracyM = isGpsDegraded || isApproximate ? DEGRADED_ACCURACY_M : undefined;
    const sample = this.vehicle.readSample(Date.now(), accuracyM);
    return isVehicleStopped ? { ...sample, speedMps: 0 } : sample;
  }

  private emitSample(): void {
    if (this.vehicle) sessionStorage.setItem(POSITION_KEY, JSON.stringify(this.getPosition()));
    const sample = this.readSample();
    if (sample) this.listeners.emit(sample);
  }

  private followRoute(route: TrackingRoute | null): void {
    if (!this.vehicle || route?.id === this.followedRoute?.id) return;
    if (!route) return this.setPosition(this.vehicle.getPosition());
    if (this.isOnDetour && !this.vehicle.hasArrived()) return;
    this.isOnDetour = false;
    this.followedRoute = route;
    this.vehicle.followPath(decodePolyline(route.polyline));
  }

  /** Gives a phone with no position the centre of its user's city, or of the first city. */
  private async moveToCityCenter(client: AppClient): Promise<void> {
    const { user, sessionStatus } = client.store.getState();
    if (this.vehicle || sessionStatus !== 'signedIn') return;
    this.cityRequest ??= user?.city ? null : client.callRoute(apiRoutes.listCities).catch(() => []);
    const city = user?.city ?? (await this.cityRequest)?.[0];
    if (city && !this.vehicle) this.setPosition(city.center);
  }
}

import { isRideOpen, selectRide, selectRoute } from '@pertinho/mobile/src/store/rideSelectors';
import { selectAvailability } from '@pertinho/mobile/src/store/statusSelectors';
import {
  SAMPLE_INTERVAL_MS,
  decodePolyline,
  movePosition,
  type Position,
  type Ride,
} from '@pertinho/shared';
import type { SimulatedPhone } from './simulatedPhone';
import { SimulatedVehicle } from './simulatedVehicle';

const ACCEPT_DELAY_MS = 3_000;
const BOARDING_DURATION_MS = 15_000;
const PAYMENT_DURATION_MS = 8_000;
const DEGRADED_ACCURACY_M = 90;
const DETOUR_DISTANCE_M = 300;
const CHAT_REPLY = 'Combinado! 👍';

interface SimulatedDriverOptions {
  phone: SimulatedPhone;
  startPosition: Position;
  /** Returns the road path between two positions, or no positions if there is none. */
  planPath(origin: Position, target: Position): Promise<Position[]>;
  pickCruiseTarget(): Position;
}

/** A driver who cruises, accepts every offer, follows the server's route and answers the chat. */
export class SimulatedDriver {
  private readonly vehicle: SimulatedVehicle;
  private followedRouteId: number | null = null;
  private isOnDetour = false;
  private advancedAtMs = Date.now();
  private sampledAtMs = 0;

  constructor(private readonly options: SimulatedDriverOptions) {
    this.vehicle = new SimulatedVehicle(options.startPosition);
  }

  async runStep(conditions: { isAvailable: boolean; isGpsDegraded: boolean }): Promise<void> {
    const { client } = this.options.phone;
    const state = client.store.getState();
    if (state.sessionStatus !== 'signedIn') return;
    this.moveVehicle(conditions.isGpsDegraded);

    const ride = selectRide(state);
    if (ride && isRideOpen(ride, 'driver')) return this.serveRide(ride);

    const isOnline = selectAvailability(state) !== 'offline';
    if (conditions.isAvailable && !isOnline && state.hasNetwork) await client.goOnline();
    if (!conditions.isAvailable && isOnline) await client.goOffline();
    if (state.offer && Date.now() - state.offer.sentAtMs > ACCEPT_DELAY_MS) {
      await client.respondToOffer({ offerId: state.offer.id, response: 'accepted' });
    }
    this.isOnDetour = false;
    if (this.vehicle.hasArrived()) await this.driveTo(this.options.pickCruiseTarget());
  }

  async takeDetour(): Promise<void> {
    const sample = this.vehicle.readSample(Date.now());
    if (this.vehicle.hasArrived()) return;
    await this.driveTo(movePosition(sample, DETOUR_DISTANCE_M, (sample.headingDeg ?? 0) + 90));
    this.isOnDetour = true;
    this.followedRouteId = null;
  }

  private async driveTo(target: Position): Promise<void> {
    this.vehicle.followPath(await this.options.planPath(this.vehicle.getPosition(), target));
  }

  private moveVehicle(isGpsDegraded: boolean): void {
    const nowMs = Date.now();
    this.vehicle.advanceTime((nowMs - this.advancedAtMs) / 1000);
    this.advancedAtMs = nowMs;
    if (nowMs - this.sampledAtMs < SAMPLE_INTERVAL_MS) return;

    this.sampledAtMs = nowMs;
    const sample = this.vehicle.readSample(nowMs, isGpsDegraded ? DEGRADED_ACCURACY_M : undefined);
    void this.options.phone.services.location.emitTaskSamples([sample]);
  }

  /** Keeps the vehicle on the current route. Returns whether it has reached that route's end. */
  private followRoute(): boolean {
    const route = selectRoute(this.options.phone.client.store.getState());
    this.isOnDetour &&= !this.vehicle.hasArrived();
    if (!route || this.isOnDetour) return false;
    if (route.id !== this.followedRouteId) this.vehicle.followPath(decodePolyline(route.polyline));
    this.followedRouteId = route.id;
    return this.vehicle.hasArrived();
  }

  private async serveRide(ride: Ride): Promise<void> {
    const { client } = this.options.phone;
    const { messages, outbox } = client.store.getState();
    if (messages.at(-1)?.senderId === ride.passenger.id && outbox.length === 0) {
      await client.sendMessage(CHAT_REPLY);
    }

    const hasArrived = this.followRoute();
    const waitedMs = Date.now() - (ride.endedAtMs ?? ride.arrivedAtMs ?? 0);
    if (ride.status === 'accepted' && hasArrived) {
      await client.sendRideCommand({ type: 'arrive' });
    } else if (ride.status === 'driver_arrived' && waitedMs > BOARDING_DURATION_MS) {
      await client.sendRideCommand({ type: 'start' });
    } else if (ride.status === 'in_progress' && hasArrived) {
      await client.sendRideCommand({ type: 'finish' });
    } else if (ride.status === 'completed' && waitedMs > PAYMENT_DURATION_MS) {
      await client.sendRideCommand({ type: 'confirmPayment' });
    }
  }
}

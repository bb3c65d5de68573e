import { selectHasActiveRide } from '@pertinho/mobile/src/store/rideSelectors';
import { getDistanceM, type Address, type Category, type Position } from '@pertinho/shared';
import { sample as pickRandom } from 'es-toolkit';
import { sortByDistance } from '../seed/landmarks';
import { requestRide } from '../seed/scriptedRide';
import type { SimulatedPhone } from './simulatedPhone';

const REQUEST_DELAY_MS = 10_000;
const MIN_PICKUP_DISTANCE_M = 300;
const MIN_RIDE_DISTANCE_M = 700;
const CANDIDATE_COUNT = 3;

/** A passenger who requests a short ride near a developer who is online as a driver. */
export class SimulatedPassenger {
  private idleSinceMs = Date.now();

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly landmarks: Address[],
  ) {}

  async runStep(idleDriver?: Position & { category: Category }): Promise<void> {
    const { client } = this.phone;
    if (!idleDriver || selectHasActiveRide(client.store.getState())) this.idleSinceMs = Date.now();
    if (!idleDriver || Date.now() - this.idleSinceMs < REQUEST_DELAY_MS) return;

    this.idleSinceMs = Date.now();
    const pickup = this.pickLandmark(idleDriver, MIN_PICKUP_DISTANCE_M);
    const destination = pickup && this.pickLandmark(pickup, MIN_RIDE_DISTANCE_M);
    if (pickup && destination)
      await requestRide(client, { pickup, destination, category: idleDriver.category });
  }

  private pickLandmark(origin: Position, minDistanceM: number): Address | undefined {
    const candidates = this.landmarks.filter(
      (landmark) => getDistanceM(origin, landmark) > minDistanceM,
    );
    return pickRandom(sortByDistance(candidates, origin).slice(0, CANDIDATE_COUNT));
  }
}

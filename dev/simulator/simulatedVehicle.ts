import type { LocationSample, Position } from '@pertinho/shared';
import CheapRuler from 'cheap-ruler';

const CRUISE_SPEED_MPS = 11;
const TURN_SPEED_MPS = 4;
const ACCELERATION_MPS2 = 1.8;
const TURN_LOOKAHEAD_M = 25;
const MIN_TURN_ANGLE_DEG = 35;
const MEAN_STOP_SPACING_M = 900;
const STOP_DURATION_S = 14;
const STEP_DURATION_S = 0.25;
const DEFAULT_ACCURACY_M = 8;

type Coordinate = [number, number];

/** A vehicle that drives along a path, slows for turns and stops now and then. It has no timer. */
export class SimulatedVehicle {
  private readonly ruler: CheapRuler;
  private path: Coordinate[];
  private pathLengthM = 0;
  private offsetM = 0;
  private speedMps = 0;
  private headingDeg = 0;
  private remainingStopS = 0;

  constructor(
    position: Position,
    private readonly getRandom: () => number = Math.random,
  ) {
    this.ruler = new CheapRuler(position.lat, 'meters');
    this.path = [[position.lng, position.lat]];
  }

  /** Continues along `positions`, from the point of that path that is nearest to the vehicle. */
  followPath(positions: Position[]): void {
    if (positions.length < 2) return;
    const path = positions.map(({ lat, lng }): Coordinate => [lng, lat]);
    const coordinate = this.getCoordinate(0);
    const { point, index } = this.ruler.pointOnLine(path, coordinate);
    this.path = [coordinate, point, ...path.slice(index + 1)];
    this.pathLengthM = this.ruler.lineDistance(this.path);
    this.offsetM = 0;
  }

  advanceTime(durationS: number): void {
    for (let remainingS = durationS; remainingS > 0; remainingS -= STEP_DURATION_S) {
      this.advanceStep(Math.min(remainingS, STEP_DURATION_S));
    }
  }

  hasArrived(): boolean {
    return this.offsetM >= this.pathLengthM;
  }

  getPosition(): Position {
    const [lng, lat] = this.getCoordinate(0);
    return { lat, lng };
  }

  /** Returns what the vehicle's GPS reports at `ts`: its position plus noise within `accuracyM`. */
  readSample(ts: number, accuracyM = DEFAULT_ACCURACY_M): LocationSample {
    const errorM = accuracyM * this.getRandom() * this.getRandom();
    const [lng, lat] = this.ruler.destination(
      this.getCoordinate(0),
      errorM,
      this.getRandom() * 360,
    );
    return { lat, lng, ts, accuracyM, speedMps: this.speedMps, headingDeg: this.headingDeg };
  }

  private getCoordinate(aheadM: number): Coordinate {
    return this.ruler.along(this.path, this.offsetM + aheadM);
  }

  private getBearingDeg(aheadM: number): number {
    return (
      (this.ruler.bearing(this.getCoordinate(aheadM), this.getCoordinate(aheadM + 1)) + 360) % 360
    );
  }

  private getTargetSpeedMps(): number {
    if (this.remainingStopS > 0) return 0;
    if (this.pathLengthM - this.offsetM <= TURN_LOOKAHEAD_M) return TURN_SPEED_MPS;
    const turnDeg = Math.abs(
      ((this.getBearingDeg(TURN_LOOKAHEAD_M) - this.headingDeg + 540) % 360) - 180,
    );
    return turnDeg > MIN_TURN_ANGLE_DEG ? TURN_SPEED_MPS : CRUISE_SPEED_MPS;
  }

  private advanceStep(durationS: number): void {
    if (this.hasArrived()) {
      this.speedMps = 0;
      return;
    }
    this.headingDeg = this.getBearingDeg(0);
    const maxChangeMps = ACCELERATION_MPS2 * durationS;
    const changeMps = this.getTargetSpeedMps() - this.speedMps;
    this.speedMps += Math.max(-maxChangeMps, Math.min(maxChangeMps, changeMps));

    const distanceM = this.speedMps * durationS;
    this.offsetM += distanceM;
    const isStopping = this.getRandom() < distanceM / MEAN_STOP_SPACING_M;
    this.remainingStopS = isStopping ? STOP_DURATION_S : this.remainingStopS - durationS;
  }
}

import { clampValue, getBearingDeg, getDistanceM, type LocationSample } from '@pertinho/shared';

const MIN_MOVING_SPEED_MPS = 1;
// Over a shorter distance, the noise of GPS decides the direction.
const MIN_HEADING_DISTANCE_M = 10;
const MAX_ACCELERATION_MPS2 = 3;

export interface VehicleMotion {
  /** The mean speed since the previous sample, or null if there is none. */
  meanSpeedMps: number | null;
  /** The speed at the time of the sample. It is exactly 0 for a stationary vehicle. */
  speedMps: number | null;
  lagM: number;
  /** Null unless the vehicle is moving. */
  headingDeg: number | null;
}

export const UNKNOWN_MOTION: VehicleMotion = {
  meanSpeedMps: null,
  speedMps: null,
  lagM: 0,
  headingDeg: null,
};

/** iOS reports an unknown value as a negative number. */
function getKnownValue(value: number | null | undefined): number | null {
  return value != null && value >= 0 ? value : null;
}
const BRAKING_TREND = 0.5;
const ACC_TREND = 0.25;
const MAX_INTERVAL_S = 12;

export function estimateMotion(
  previousMotion: VehicleMotion,
  previous: LocationSample | null,
  sample: LocationSample,
): VehicleMotion {
  const reportedSpeedMps = getKnownValue(sample.speedMps);
  if (!previous) return { ...UNKNOWN_MOTION, speedMps: reportedSpeedMps };
  const elapsedS = (sample.ts - previous.ts) / 1000;
  const distanceM = getDistanceM(previous, sample);
  const meanSpeedMps = distanceM / elapsedS;
  const trendMps =
    previousMotion.speedMps === null
      ? 0
      : meanSpeedMps - (previousMotion.meanSpeedMps ?? meanSpeedMps);
  const maxChangeMps = (MAX_ACCELERATION_MPS2 * elapsedS) / 2;
  const speedMps = clampValue(
    reportedSpeedMps ?? meanSpeedMps + trendMps * (trendMps < 0 ? BRAKING_TREND : ACC_TREND),
    meanSpeedMps - maxChangeMps,
    meanSpeedMps + maxChangeMps,
  );
  const hasMoved = distanceM >= MIN_HEADING_DISTANCE_M;
  return {
    meanSpeedMps,
    lagM: distanceM / 2,
    speedMps:
      hasMoved && elapsedS >= MAX_INTERVAL_S
        ? null
        : speedMps < MIN_MOVING_SPEED_MPS
          ? 0
          : speedMps + (previousMotion.speedMps === 0 && trendMps > 0 ? PULL_AWAY_MPS : 0),
    headingDeg: hasMoved ? getBearingDeg(previous, sample) : null,
  };
}
const PULL_AWAY_MPS = 2;

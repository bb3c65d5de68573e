import { clampValue, getBearingDeg, getDistanceM, type LocationSample } from '@pertinho/shared';
import { MAX_VEHICLE_SPEED_MPS, getNoiseM } from './sampleFilter';

const MIN_MOVING_SPEED_MPS = 1;
// Over a shorter distance, the noise of GPS decides the direction.
const MIN_MOVEMENT_M = 10;
// The mean speed over a longer interval says little about the speed at its end.
const MAX_INTERVAL_S = 12;
// Hard braking for half of a sample interval.
const MAX_SPEED_CHANGE_MPS = 8;
// The share of the last change in mean speed that has continued by the end of the interval.
const BRAKING_TREND_RATIO = 0.6;
const ACCELERATING_TREND_RATIO = 0.25;

export interface VehicleMotion {
  /** The speed at the time of the sample: 0 for a stationary vehicle, and null if unknown. */
  speedMps: number | null;
  /** The mean speed since the previous sample, or null if there is no recent one. */
  meanSpeedMps: number | null;
  /** How far before the sample's position the speed was measured. */
  speedLagM: number;
  /** Null unless the vehicle is moving. */
  headingDeg: number | null;
}

export const UNKNOWN_MOTION: VehicleMotion = {
  speedMps: null,
  meanSpeedMps: null,
  speedLagM: 0,
  headingDeg: null,
};

function deriveMotion(
  previousMotion: VehicleMotion,
  previous: LocationSample,
  sample: LocationSample,
): VehicleMotion {
  const elapsedS = (sample.ts - previous.ts) / 1000;
  const rawDistanceM = getDistanceM(previous, sample);
  const distanceM = rawDistanceM > getNoiseM(sample) ? rawDistanceM : 0;
  const headingDeg = distanceM >= MIN_MOVEMENT_M ? getBearingDeg(previous, sample) : null;
  if (headingDeg !== null && elapsedS >= MAX_INTERVAL_S) return { ...UNKNOWN_MOTION, headingDeg };

  const meanSpeedMps = distanceM / elapsedS;
  const changeMps = meanSpeedMps - (previousMotion.meanSpeedMps ?? meanSpeedMps);
  const trendMps = changeMps * (changeMps < 0 ? BRAKING_TREND_RATIO : ACCELERATING_TREND_RATIO);
  const speedMps = ignoreCreeping(meanSpeedMps + trendMps);
  return { speedMps, meanSpeedMps, speedLagM: distanceM / 2, headingDeg };
}

function ignoreCreeping(speedMps: number): number {
  return speedMps < MIN_MOVING_SPEED_MPS ? 0 : speedMps;
}

/** Prefers the receiver's own speed and heading, and derives them from positions otherwise. */
export function estimateMotion(
  previousMotion: VehicleMotion,
  previous: LocationSample | null,
  sample: LocationSample,
): VehicleMotion {
  const derived = previous ? deriveMotion(previousMotion, previous, sample) : UNKNOWN_MOTION;
  const reportedSpeedMps = sample.speedMps ?? -1;
  const reportedHeadingDeg = sample.headingDeg ?? -1;
  if (reportedSpeedMps < 0 || reportedSpeedMps > MAX_VEHICLE_SPEED_MPS) return derived;

  // Android reports an unknown speed as 0, so the distance driven bounds the reported one.
  const meanSpeedMps = derived.meanSpeedMps ?? reportedSpeedMps;
  const speedMps = ignoreCreeping(
    clampValue(
      reportedSpeedMps,
      meanSpeedMps - MAX_SPEED_CHANGE_MPS,
      meanSpeedMps + MAX_SPEED_CHANGE_MPS,
    ),
  );
  const isHeadingReported = reportedSpeedMps >= MIN_MOVING_SPEED_MPS && reportedHeadingDeg >= 0;
  const headingDeg = isHeadingReported ? reportedHeadingDeg : derived.headingDeg;
  return { ...derived, speedMps, speedLagM: 0, headingDeg: speedMps > 0 ? headingDeg : null };
}

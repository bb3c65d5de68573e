import { clampValue } from '@pertinho/shared';

// Below this speed a vehicle is waiting or creeping in a queue.
const MIN_DRIVING_SPEED_MPS = 2;
const DRIVING_MEMORY_S = 240;
// The usual speeds count as this much driving, so that one slow block changes little.
const PRIOR_DRIVING_S = 240;
// A leg that has met queues will meet more of them.
const FUTURE_WAIT_RATIO = 0.08;
const MIN_TIME_RATIO = 0.7;
const MAX_TIME_RATIO = 2;

/** How this leg has gone so far. */
export interface RidePace {
  /** Recent time in motion, and the time that the same roads usually take. */
  drivingS: number;
  usualDrivingS: number;
  waitingS: number;
  recentS: number;
}

export const INITIAL_PACE: RidePace = { drivingS: 0, usualDrivingS: 0, waitingS: 0, recentS: 0 };

interface SampleInterval {
  distanceM: number;
  durationS: number;
  usualSpeedMps: number;
}

export function addToPace(
  pace: RidePace,
  { distanceM, durationS, usualSpeedMps }: SampleInterval,
): RidePace {
  if (distanceM <= durationS * MIN_DRIVING_SPEED_MPS) {
    return {
      ...pace,
      waitingS: pace.waitingS + durationS,
      recentS: pace.recentS * Math.exp(-durationS / JAM_MEMORY_S) + durationS,
    };
  }
  const decay = Math.exp(-durationS / DRIVING_MEMORY_S);
  return {
    drivingS: pace.drivingS * decay + durationS,
    usualDrivingS: pace.usualDrivingS * decay + distanceM / usualSpeedMps,
    waitingS: pace.waitingS,
    recentS: pace.recentS * Math.exp(-durationS / JAM_MEMORY_S),
  };
}

/** Returns the time that this vehicle needs for roads that usually take `expectedS`. */
export function applyPace(pace: RidePace, expectedS: number): number {
  const ratio = (pace.drivingS + PRIOR_DRIVING_S) / (pace.usualDrivingS + PRIOR_DRIVING_S);
  const waitS = Math.min(
    pace.waitingS * FUTURE_WAIT_RATIO + Math.max(0, pace.recentS - FREE_S) * JAM,
    expectedS + MAX_FINAL_WAIT_S,
  );
  return expectedS * clampValue(ratio, MIN_TIME_RATIO, MAX_TIME_RATIO) * BIAS + waitS;
}
const MAX_FINAL_WAIT_S = 45;
const BIAS = 1;
const FREE_S = 45;
const JAM = 1;
const JAM_MEMORY_S = 120;

import { clampValue } from '@pertinho/shared';

// Below this speed a vehicle is waiting, or creeping in a queue.
const MIN_DRIVING_SPEED_MPS = 3;

const DRIVING_MEMORY_S = 120;
// The usual speeds count as this much driving, so that one slow block changes little.
const DRIVING_PRIOR_S = 300;
const MIN_DRIVING_RATIO = 0.7;
const MAX_DRIVING_RATIO = 1.5;

// A leg that has met red lights and queues will meet more of them.
const REPEATED_WAIT_RATIO = 0.08;
// Recent waiting beyond that of one red light is a traffic jam, which goes on for a while.
const WAITING_MEMORY_S = 120;
const RED_LIGHT_DURATION_S = 60;
const CONTINUED_JAM_RATIO = 1.5;
// The time that a stationary vehicle loses in getting back to the usual speed.
const RESTART_DELAY_S = 6;
// Keeps the ETA at the target under the minute of the "almost there" notification.
const MAX_FINAL_DELAY_S = 45;

/** How this leg has gone so far. The recent times fade exponentially. */
export interface RidePace {
  recentDrivingS: number;
  /** The time that the roads of `recentDrivingS` usually take. */
  usualDrivingS: number;
  recentWaitingS: number;
  totalWaitingS: number;
  /** The latest speed divided by the usual speed there. */
  speedRatio: number;
}

export const INITIAL_PACE: RidePace = {
  recentDrivingS: 0,
  usualDrivingS: 0,
  recentWaitingS: 0,
  totalWaitingS: 0,
  speedRatio: 1,
};

interface SampleInterval {
  distanceM: number;
  durationS: number;
  usualSpeedMps: number;
}

export function addToPace(
  pace: RidePace,
  { distanceM, durationS, usualSpeedMps }: SampleInterval,
): RidePace {
  const isDriving = distanceM > durationS * MIN_DRIVING_SPEED_MPS;
  const waitingS = isDriving ? 0 : durationS;
  const usualS = isDriving ? distanceM / usualSpeedMps : 0;
  const drivingDecay = Math.exp(-(durationS - waitingS) / DRIVING_MEMORY_S);
  return {
    recentDrivingS: pace.recentDrivingS * drivingDecay + durationS - waitingS,
    usualDrivingS: pace.usualDrivingS * drivingDecay + usualS,
    recentWaitingS: pace.recentWaitingS * Math.exp(-durationS / WAITING_MEMORY_S) + waitingS,
    totalWaitingS: pace.totalWaitingS + waitingS,
    speedRatio: usualS / durationS,
  };
}

function estimateDelayS({ recentWaitingS, totalWaitingS, speedRatio }: RidePace): number {
  return (
    totalWaitingS * REPEATED_WAIT_RATIO +
    Math.max(0, recentWaitingS - RED_LIGHT_DURATION_S) * CONTINUED_JAM_RATIO +
    Math.max(-1, 1 - speedRatio) * RESTART_DELAY_S
  );
}

/** Returns the time that this vehicle needs for roads that usually take `expectedS`. */
export function applyPace(pace: RidePace, expectedS: number): number {
  const ratio = (pace.recentDrivingS + DRIVING_PRIOR_S) / (pace.usualDrivingS + DRIVING_PRIOR_S);
  const drivingS = expectedS * clampValue(ratio, MIN_DRIVING_RATIO, MAX_DRIVING_RATIO);
  const delayS = Math.min(estimateDelayS(pace), expectedS + MAX_FINAL_DELAY_S);
  return Math.max(0, drivingS + delayS);
}

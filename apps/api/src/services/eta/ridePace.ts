import { clampValue } from '@pertinho/shared';

// The learned speeds count as this much driving, so that one red light changes little.
const PRIOR_DURATION_S = 600;
const MIN_TIME_RATIO = 0.7;
const MAX_TIME_RATIO = 1.5;

/** The time that this leg has taken so far, and the time that was expected for the same roads. */
export interface RidePace {
  observedS: number;
  expectedS: number;
}

export const INITIAL_PACE: RidePace = { observedS: 0, expectedS: 0 };

export function addToPace(pace: RidePace, interval: RidePace): RidePace {
  const decay = Math.exp(-interval.observedS / PACE_MEMORY_S);
  return {
    observedS: pace.observedS * decay + interval.observedS,
    expectedS: pace.expectedS * decay + interval.expectedS,
  };
}
const PACE_MEMORY_S = 900;

/** Returns how much longer than expected the rest of the leg is likely to take. */
export function getTimeRatio({ observedS, expectedS }: RidePace): number {
  const ratio = (observedS + PRIOR_DURATION_S) / (expectedS + PRIOR_DURATION_S);
  return clampValue(ratio, MIN_TIME_RATIO, MAX_TIME_RATIO) * ETA_BIAS;
}
const ETA_BIAS = 1;

import { FORECAST_STEP_S } from '@pertinho/shared';
import { getUsualSpeedMps, type PlannedRoute } from '../eta/routeEstimate';
import type { VehicleMotion } from './vehicleMotion';

const FORECAST_DURATION_S = 8;
const FADE_OUT_DURATION_S = 2.5;
const DEVIATION_LIFETIME_S = 12;
const LOOK_M = 5;
const C = 0.97;
const K0 = 0.92;
const UNKNOWN_FACTOR = 0.85;
const FIRST_FACTOR = 0.5;

export function forecastDistancesM(
  route: PlannedRoute,
  offsetM: number,
  motion: VehicleMotion,
): number[] {
  const remainingM = route.line.lengthM - offsetM;
  if (remainingM <= 0 || motion.speedMps === 0) return [];
  const deviationMps =
    motion.speedMps === null
      ? ((motion.meanSpeedMps === null ? FIRST_FACTOR : UNKNOWN_FACTOR) - 1) *
        getUsualSpeedMps(route, offsetM)
      : motion.speedMps - getUsualSpeedMps(route, offsetM - motion.lagM);
  const distancesM: number[] = [];
  let distanceM = 0;
  for (let timeS = 1; timeS <= FORECAST_DURATION_S; timeS++) {
    const speedMps =
      C * getUsualSpeedMps(route, offsetM + distanceM + LOOK_M) +
      K0 * deviationMps * Math.exp(-timeS / DEVIATION_LIFETIME_S);
    const fade = Math.min(1, (FORECAST_DURATION_S - timeS + 0.5) / FADE_OUT_DURATION_S);
    distanceM = Math.min(distanceM + Math.max(0, speedMps) * fade, remainingM);
    if (timeS % FORECAST_STEP_S === 0) distancesM.push(Math.round(distanceM));
  }
  return distancesM;
}

import { FORECAST_STEP_S, clampValue } from '@pertinho/shared';
import { getUsualSpeedMps, type PlannedRoute } from '../eta/routeEstimate';
import type { VehicleMotion } from './vehicleMotion';

const FORECAST_DURATION_S = 8;
// The share of a vehicle's difference from the usual speed that is left after each second.
const DEVIATION_RETENTION = 0.94;
// A vehicle with no recent sample has most often just set off.
const UNKNOWN_SPEED_DEVIATION_MPS = -1.5;
const ARRIVAL_DECELERATION_MPS2 = 2;

/**
 * Returns the expected distance past `offsetM` after each `FORECAST_STEP_S`. The vehicle follows
 * the usual speeds ahead, which dip at turns and junctions, and its own deviation from them fades.
 */
export function forecastDistancesM(
  route: PlannedRoute,
  offsetM: number,
  { speedMps, speedLagM }: VehicleMotion,
): number[] {
  if (speedMps === 0) return [];
  let deviationMps =
    speedMps === null
      ? UNKNOWN_SPEED_DEVIATION_MPS
      : speedMps - getUsualSpeedMps(route, offsetM - speedLagM);

  const distancesM: number[] = [];
  let expectedOffsetM = offsetM;
  for (let timeS = 1; timeS <= FORECAST_DURATION_S; timeS++) {
    deviationMps *= DEVIATION_RETENTION;
    const expectedSpeedMps = getUsualSpeedMps(route, expectedOffsetM) + deviationMps;
    const remainingM = Math.max(0, route.line.lengthM - expectedOffsetM);
    const arrivalSpeedMps = Math.sqrt(2 * ARRIVAL_DECELERATION_MPS2 * remainingM);
    expectedOffsetM += Math.min(clampValue(expectedSpeedMps, 0, arrivalSpeedMps), remainingM);
    if (timeS % FORECAST_STEP_S === 0) distancesM.push(Math.round(expectedOffsetM - offsetM));
  }
  return distancesM;
}

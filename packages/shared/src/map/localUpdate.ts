import { FORECAST_STEP_S, type LocationSample, type TrackingUpdate } from '../contracts/tracking';
import { getBearingAtOffset, getTurnDeg, projectOntoLine, type RouteLine } from '../tracking';

const MAX_SNAP_DISTANCE_M = 35;
const MIN_MOVING_SPEED_MPS = 1;
const MAX_HEADING_ERROR_DEG = 120;
/** Between two equally near parts of a route, this prefers the one nearer the previous offset. */
const COST_PER_OFFSET_M = 0.02;

export interface RouteProgress {
  routeId: number;
  line: RouteLine;
  offsetM: number;
}

function findOffsetM(
  sample: LocationSample,
  headingDeg: number | null,
  { line, offsetM: previousOffsetM }: RouteProgress,
): number | null {
  const isOpposite = (offsetM: number) =>
    headingDeg !== null &&
    Math.abs(getTurnDeg(headingDeg, getBearingAtOffset(line, offsetM))) > MAX_HEADING_ERROR_DEG;
  const best = projectOntoLine(line, sample, {
    getCost: ({ distanceM, offsetM }) =>
      distanceM +
      (isOpposite(offsetM) ? MAX_SNAP_DISTANCE_M : 0) +
      Math.min(Math.abs(offsetM - previousOffsetM) * COST_PER_OFFSET_M, MAX_SNAP_DISTANCE_M),
  });
  return best.distanceM > MAX_SNAP_DISTANCE_M || isOpposite(best.offsetM) ? null : best.offsetM;
}

/** Builds an update from the phone's own reading, so that the driver's map needs no server. */
export function createLocalUpdate(
  sample: LocationSample,
  progress: RouteProgress | null,
): TrackingUpdate {
  const measuredSpeedMps = sample.speedMps ?? 0;
  const speedMps = measuredSpeedMps >= MIN_MOVING_SPEED_MPS ? measuredSpeedMps : 0;
  const measuredHeadingDeg = sample.headingDeg ?? -1;
  const headingDeg = speedMps > 0 && measuredHeadingDeg >= 0 ? measuredHeadingDeg : null;
  return {
    lat: sample.lat,
    lng: sample.lng,
    ts: sample.ts,
    accuracyM: sample.accuracyM ?? null,
    speedMps,
    headingDeg,
    routeId: progress?.routeId ?? null,
    offsetM: progress && findOffsetM(sample, headingDeg, progress),
    // The next reading is due in about a second, so one step of prediction is enough.
    forecastM: [speedMps * FORECAST_STEP_S],
    etaS: null,
  };
}

import {
  hasLowAccuracy,
  projectOntoLine,
  type LocationSample,
  type RouteLine,
  type TrackingUpdate,
} from '@pertinho/shared';
import { INITIAL_PACE, addToPace, applyPace, type RidePace } from '../eta/ridePace';
import { getRemainingTimeS, getUsualSpeedMps, type PlannedRoute } from '../eta/routeEstimate';
import { forecastDistancesM } from './forecast';
import { matchToLine, type LineMatch } from './lineMatching';
import {
  INITIAL_FILTER_STATE,
  filterSample,
  type FilterState,
  type RejectionReason,
} from './sampleFilter';
import { UNKNOWN_MOTION, estimateMotion, type VehicleMotion } from './vehicleMotion';

// One inaccurate sample among good ones is ignored. The second in a row is shown.
const LOW_ACCURACY_DELAY_MS = 8_000;

// A route that starts on the wrong road is replaced within this distance. Until then the ETA rises
// slowly, so that such a route causes no spike.
const ROUTE_CONFIRMATION_M = 100;
const MAX_UNCONFIRMED_ETA_RISE_S = 10;

export interface TrackingState {
  filter: FilterState;
  /** The sample that viewers see. It is inaccurate only while the phone delivers nothing better. */
  sample: LocationSample | null;
  motion: VehicleMotion;
  /** The last direction of travel, which a stationary vehicle keeps. */
  headingDeg: number | null;
  route: (PlannedRoute & { id: number }) | null;
  /** The last sample that was on `route`. */
  match: LineMatch | null;
  pace: RidePace;
  update: TrackingUpdate | null;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  filter: INITIAL_FILTER_STATE,
  sample: null,
  motion: UNKNOWN_MOTION,
  headingDeg: null,
  route: null,
  match: null,
  pace: INITIAL_PACE,
  update: null,
};

function followRoute(state: TrackingState): TrackingState {
  const { route, filter, motion, match: previous } = state;
  if (!route || !filter.lastAccepted) return state;
  const sample = { ...filter.lastAccepted, headingDeg: motion.headingDeg };
  const match = matchToLine(route.line, sample, previous);
  if (!match || !previous) return { ...state, match: match ?? previous };

  const pace = addToPace(state.pace, {
    distanceM: match.offsetM - previous.offsetM,
    durationS: (sample.ts - previous.sample.ts) / 1000,
    usualSpeedMps: getUsualSpeedMps(route, (previous.offsetM + match.offsetM) / 2),
  });
  return { ...state, match, pace };
}

/** An inaccurate sample counts only for the progress that exceeds its error. */
function getProgressM(line: RouteLine, { sample, match }: TrackingState): number {
  const minOffsetM = match?.offsetM ?? 0;
  if (!sample || !hasLowAccuracy(sample)) return minOffsetM;
  const { offsetM } = projectOntoLine(line, sample, { minOffsetM });
  return Math.max(minOffsetM, offsetM - (sample.accuracyM ?? 0));
}

function estimateEtaS(state: TrackingState): number | null {
  const { route, pace, update } = state;
  if (!route) return null;
  const offsetM = getProgressM(route.line, state);
  const etaS = Math.round(applyPace(pace, getRemainingTimeS(route, offsetM)));
  if (offsetM >= ROUTE_CONFIRMATION_M || update?.etaS == null) return etaS;
  return Math.min(etaS, update.etaS + MAX_UNCONFIRMED_ETA_RISE_S);
}

/** Whole metres, seconds and degrees keep the update small. */
function refreshUpdate(state: TrackingState): TrackingState {
  const { sample, motion, headingDeg, route, match } = state;
  if (!sample) return state;
  const update: TrackingUpdate = {
    lat: sample.lat,
    lng: sample.lng,
    ts: sample.ts,
    accuracyM: sample.accuracyM ?? null,
    speedMps: Math.round(motion.speedMps ?? 0),
    headingDeg: headingDeg === null ? null : Math.round(headingDeg) % 360,
    routeId: route?.id ?? null,
    offsetM: null,
    etaS: estimateEtaS(state),
  };
  if (route && match?.sample.ts === sample.ts) {
    update.offsetM = Math.round(match.offsetM);
    update.forecastM = forecastDistancesM(route, match.offsetM, motion);
  }
  return { ...state, update };
}

/** Continues on `route`, or ends the leg for null. */
export function applyRoute(state: TrackingState, route: TrackingState['route']): TrackingState {
  const pace = route ? state.pace : INITIAL_PACE;
  return refreshUpdate(followRoute({ ...state, route, match: null, pace }));
}

/** The pipeline of one sample: filter, estimate the motion, follow the route, build the update. */
export function applySample(
  state: TrackingState,
  sample: LocationSample,
  nowMs: number,
): { state: TrackingState; rejection: RejectionReason | null } {
  const { state: filter, rejection, isReset } = filterSample(state.filter, sample, nowMs);
  const previous = state.filter.lastAccepted;
  const isOnlySource =
    rejection === 'lowAccuracy' && sample.ts - (previous?.ts ?? 0) > LOW_ACCURACY_DELAY_MS;
  if ((rejection && !isOnlySource) || sample.ts <= (state.sample?.ts ?? 0)) {
    return { state: { ...state, filter }, rejection };
  }
  if (rejection) {
    return { state: refreshUpdate({ ...state, sample, motion: UNKNOWN_MOTION }), rejection };
  }
  const motion = estimateMotion(state.motion, isReset ? null : previous, sample);
  const headingDeg = motion.headingDeg ?? state.headingDeg;
  const nextState = followRoute({ ...state, filter, sample, motion, headingDeg });
  return { state: refreshUpdate(nextState), rejection };
}

export function isRouteNeeded({ route, match, motion, sample, filter }: TrackingState): boolean {
  if (!route) return true;
  const isOffRoute = sample === filter.lastAccepted && match?.sample.ts !== sample?.ts;
  // A vehicle that is parked away from any road would get the same route again.
  return isOffRoute && (match !== null || motion.speedMps !== 0);
}

import type { LocationSample, TrackingUpdate } from '@pertinho/shared';
import { INITIAL_PACE, addToPace, getTimeRatio, type RidePace } from '../eta/ridePace';
import { getExpectedTimeS, type PlannedRoute } from '../eta/routeEstimate';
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
  const { lat, lng, ts } = filter.lastAccepted;
  const match = matchToLine(route.line, { lat, lng, ts, headingDeg: motion.headingDeg }, previous);
  if (!match || !previous) return { ...state, match: match ?? previous };
  const pace = addToPace(state.pace, {
    observedS: (ts - previous.sample.ts) / 1000,
    expectedS: getExpectedTimeS(route, match.offsetM) - getExpectedTimeS(route, previous.offsetM),
  });
  return { ...state, match, pace };
}

function buildUpdate({ sample, motion, headingDeg, route, match, pace }: TrackingState) {
  if (!sample) return null;
  const update: TrackingUpdate = {
    lat: sample.lat,
    lng: sample.lng,
    ts: sample.ts,
    accuracyM: sample.accuracyM ?? null,
    speedMps: Math.round(motion.speedMps ?? motion.meanSpeedMps ?? 0),
    headingDeg: headingDeg === null ? null : Math.round(headingDeg) % 360,
    routeId: route?.id ?? null,
    offsetM: null,
    etaS: null,
  };
  if (!route) return update;
  const remainingS = route.durationS - getExpectedTimeS(route, match?.offsetM ?? 0);
  update.etaS = Math.max(0, Math.round(remainingS * getTimeRatio(pace)));
  if (match?.sample.ts !== sample.ts) return update;
  update.offsetM = Math.round(match.offsetM);
  update.forecastM = forecastDistancesM(route, match.offsetM, motion);
  return update;
}

function attachUpdate(state: TrackingState): TrackingState {
  return { ...state, update: buildUpdate(state) };
}

export function applyRoute(state: TrackingState, route: TrackingState['route']): TrackingState {
  const pace = route ? state.pace : INITIAL_PACE;
  return attachUpdate(followRoute({ ...state, route, match: null, pace }));
}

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
    return { state: attachUpdate({ ...state, sample, motion: UNKNOWN_MOTION }), rejection };
  }
  const motion = estimateMotion(state.motion, isReset ? null : previous, sample);
  const headingDeg = motion.headingDeg ?? state.headingDeg;
  const nextState = followRoute({ ...state, filter, sample, motion, headingDeg });
  return { state: attachUpdate(nextState), rejection };
}

export function isRouteNeeded({ route, update, filter }: TrackingState): boolean {
  return !route || (update?.offsetM === null && update.ts === filter.lastAccepted?.ts);
}

import {
  getBearingDeg,
  getDistanceM,
  projectOntoLine,
  type LocationSample,
  type TrackingUpdate,
} from '@pertinho/shared';
import { getExpectedTimeS, type PlannedRoute } from '../eta/routeEstimate';
import {
  INITIAL_FILTER_STATE,
  filterSample,
  type FilterState,
  type RejectionReason,
} from './sampleFilter';

const MAX_ROUTE_DISTANCE_M = 40;
const LOW_ACCURACY_DELAY_MS = 8_000;

export interface TrackingState {
  filter: FilterState;
  route: (PlannedRoute & { id: number }) | null;
  update: TrackingUpdate | null;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  filter: INITIAL_FILTER_STATE,
  route: null,
  update: null,
};

export function applyRoute(state: TrackingState, route: TrackingState['route']): TrackingState {
  if (!state.update) return { ...state, route };
  const { forecastM, ...measured } = state.update;
  if (!route)
    return { ...state, route, update: { ...measured, routeId: null, offsetM: null, etaS: null } };
  const minOffsetM = route === state.route ? (measured.offsetM ?? 0) : 0;
  const { offsetM, distanceM } = projectOntoLine(route.line, measured, { minOffsetM });
  const update = {
    ...measured,
    routeId: route.id,
    offsetM: distanceM <= MAX_ROUTE_DISTANCE_M ? Math.floor(offsetM) : null,
    forecastM: [2, 4, 6, 8].map((timeS) => Math.round(timeS * measured.speedMps)),
    etaS: Math.max(0, Math.round(route.durationS - getExpectedTimeS(route, offsetM))),
  };
  return { ...state, route, update };
}

export function applySample(
  state: TrackingState,
  sample: LocationSample,
  nowMs: number,
): { state: TrackingState; rejection: RejectionReason | null } {
  const { state: filter, rejection } = filterSample(state.filter, sample, nowMs);
  const previous = state.filter.lastAccepted;
  const isOnlySource =
    rejection === 'lowAccuracy' && sample.ts - (previous?.ts ?? 0) > LOW_ACCURACY_DELAY_MS;
  if ((rejection && !isOnlySource) || sample.ts <= (state.update?.ts ?? 0))
    return { state: { ...state, filter }, rejection };
  const speedMps =
    previous && !rejection
      ? (getDistanceM(previous, sample) * 1000) / (sample.ts - previous.ts)
      : 0;
  const update = {
    lat: sample.lat,
    lng: sample.lng,
    ts: sample.ts,
    accuracyM: sample.accuracyM ?? null,
    speedMps: Math.round(speedMps),
    headingDeg: previous && Math.round(getBearingDeg(previous, sample)),
    routeId: null,
    offsetM: state.update?.offsetM ?? null,
    etaS: null,
  };
  return { state: applyRoute({ ...state, filter, update }, state.route), rejection };
}

export function isRouteNeeded({ route, update, filter }: TrackingState): boolean {
  return !route || (update?.offsetM === null && update.ts === filter.lastAccepted?.ts);
}

import type { Position } from '../contracts/common';
import type { TrackingRoute, TrackingUpdate } from '../contracts/tracking';
import { LOCATION_TIMEOUT_MS } from './connectionState';
import {
  decodePolyline,
  getDistanceM,
  getTurnDeg,
  interpolatePosition,
  normalizeHeadingDeg,
} from './geometry';
import { getClampedItem, interpolateValue } from './interpolation';
import {
  KEYFRAME_INTERVAL_S,
  getTargetKeyframe,
  planKeyframes,
  type MarkerKeyframe,
  type MarkerTarget,
} from './markerKeyframes';
import { createRouteLine, projectOntoLine, type RouteLine } from './routeLine';

// Driving the marker over a longer distance would replay the past, so it jumps.
const MAX_CORRECTION_M = 100;

/** The marker's whole motion from one update until it comes to rest. */
export interface MarkerState {
  update: TrackingUpdate;
  /** The decoded route of `update`, or null if the viewer does not have it. */
  route: (TrackingRoute & { line: RouteLine }) | null;
  startMs: number;
  keyframes: MarkerKeyframe[];
}

export interface MarkerPosition extends Position {
  headingDeg: number;
  /** The speed along the route. */
  speedMps: number;
  /** The distance along `MarkerState.route`, or null while the vehicle is off it. */
  offsetM: number | null;
}

function decodeRoute(
  state: MarkerState | null,
  update: TrackingUpdate,
  route: TrackingRoute | null,
): MarkerState['route'] {
  if (state?.route?.id === update.routeId) return state.route;
  if (route?.id !== update.routeId) return null;
  return { ...route, line: createRouteLine(decodePolyline(route.polyline)) };
}

/** An unknown speed is also sent as 0, but with a forecast. */
function isStationary({ speedMps, forecastM }: TrackingUpdate): boolean {
  return speedMps === 0 && !forecastM?.[0];
}

/** Returns the keyframe that continues the motion of `state` on the line of `target`. */
function getStartKeyframe(state: MarkerState, target: MarkerTarget, nowMs: number): MarkerKeyframe {
  const current = estimateMarkerPosition(state, nowMs);
  const expected = getTargetKeyframe(target, current.headingDeg);
  const hasTimedOut = nowMs - state.update.ts >= LOCATION_TIMEOUT_MS;
  const correctionM = getDistanceM(current, expected);
  if (hasTimedOut || correctionM > MAX_CORRECTION_M) return expected;
  if (current.offsetM !== null && state.route?.line === target.line) {
    return { ...current, offsetM: current.offsetM };
  }
  const { offsetM } = projectOntoLine(target.line, current, {
    minOffsetM: expected.offsetM - correctionM,
    maxOffsetM: expected.offsetM + correctionM,
  });
  return { ...current, offsetM };
}

/**
 * Returns the state after `update` arrives at `nowMs`, on the server's clock. `state` is null for
 * the first update. An older or repeated update returns `state` itself.
 */
export function updateMarker(
  state: MarkerState | null,
  update: TrackingUpdate,
  latestRoute: TrackingRoute | null,
  nowMs: number,
): MarkerState {
  if (state && update.ts < state.update.ts) return state;
  const route = decodeRoute(state, update, latestRoute);
  if (state && update.ts === state.update.ts && route === state.route) return state;

  const target: MarkerTarget = {
    ...(route && update.offsetM !== null
      ? { line: route.line, offsetM: update.offsetM, forecastM: [0, ...(update.forecastM ?? [])] }
      : { line: createRouteLine([update]), offsetM: 0, forecastM: [0] }),
    ageS: Math.max(0, nowMs - update.ts) / 1000,
    headingDeg: update.headingDeg,
    canReverse: state !== null && isStationary(state.update) && isStationary(update),
  };
  const start = state ? getStartKeyframe(state, target, nowMs) : getTargetKeyframe(target, 0);
  return { update, route, startMs: nowMs, keyframes: planKeyframes(start, target) };
}

function getKeyframeIndex(state: MarkerState, nowMs: number): number {
  return (nowMs - state.startMs) / 1000 / KEYFRAME_INTERVAL_S;
}

/** Returns where to draw the marker at `nowMs`. The result does not depend on the frame rate. */
export function estimateMarkerPosition(state: MarkerState, nowMs: number): MarkerPosition {
  const index = getKeyframeIndex(state, nowMs);
  const from = getClampedItem(state.keyframes, Math.floor(index));
  const to = getClampedItem(state.keyframes, Math.floor(index) + 1);
  const fraction = index - Math.floor(index);
  const { lat, lng } = interpolatePosition(from, to, fraction);
  const turnDeg = getTurnDeg(from.headingDeg, to.headingDeg);
  const isOnRoute = state.route !== null && state.update.offsetM !== null;
  return {
    lat,
    lng,
    headingDeg: normalizeHeadingDeg(from.headingDeg + turnDeg * fraction),
    speedMps: interpolateValue(from.speedMps, to.speedMps, fraction),
    offsetM: isOnRoute ? interpolateValue(from.offsetM, to.offsetM, fraction) : null,
  };
}

/** Returns whether the marker stays as it is until the next update, so that drawing can pause. */
export function isMarkerAtRest(state: MarkerState, nowMs: number): boolean {
  return getKeyframeIndex(state, nowMs) >= state.keyframes.length - 1;
}

import {
  LOCATION_TIMEOUT_MS,
  getConnectionState,
  type ConnectionState,
  type TrackingUpdate,
} from '@pertinho/shared';
import type { AppState } from './appStore';
import { selectIsDisconnected } from './statusSelectors';

interface TrackedRide {
  tracking: TrackingUpdate | null;
  acceptedAtMs: number | null;
}

/** Like `getConnectionState`, but reports a lost driver only when this phone can know it. */
export function getViewerConnectionState(
  state: AppState,
  { tracking, acceptedAtMs }: TrackedRide,
  nowMs: number,
): ConnectionState {
  const isClientConnected = !selectIsDisconnected(state);
  const connectionState = getConnectionState({ update: tracking, isClientConnected }, nowMs);
  if (connectionState !== 'locationTimeout') return connectionState;
  const isAwaitingFirstUpdate =
    !tracking && acceptedAtMs !== null && nowMs - acceptedAtMs < LOCATION_TIMEOUT_MS;
  return isAwaitingFirstUpdate || !state.isSynced ? 'stale' : 'locationTimeout';
}

import type { LocationSample, TrackingUpdate } from '../contracts/tracking';

export const STALE_AGE_MS = 12_000;
export const LOCATION_TIMEOUT_MS = 30_000;
export const MAX_ACCURACY_M = 50;

export type ConnectionState =
  'connected' | 'lowAccuracy' | 'stale' | 'locationTimeout' | 'clientDisconnected';

interface ViewerConnection {
  /** The latest update, or null if the server knows no position of the driver. */
  update: Pick<TrackingUpdate, 'ts' | 'accuracyM'> | null;
  isClientConnected: boolean;
}

export function hasLowAccuracy({ accuracyM }: Pick<LocationSample, 'accuracyM'>): boolean {
  return (accuracyM ?? 0) > MAX_ACCURACY_M;
}

/** `nowMs` is on the server's clock, like `update.ts`. */
export function getConnectionState(
  { update, isClientConnected }: ViewerConnection,
  nowMs: number,
): ConnectionState {
  if (!isClientConnected) return 'clientDisconnected';
  if (!update || nowMs - update.ts >= LOCATION_TIMEOUT_MS) return 'locationTimeout';
  if (nowMs - update.ts >= STALE_AGE_MS) return 'stale';
  return hasLowAccuracy(update) ? 'lowAccuracy' : 'connected';
}

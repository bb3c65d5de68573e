import type { AppState } from './appStore';
import { selectHasActiveRide } from './rideSelectors';

export function selectConnectivity(state: AppState): 'online' | 'slow' | 'unreachable' | 'offline' {
  if (!state.hasNetwork) return 'offline';
  if (!state.isServerReachable) return 'unreachable';
  return state.slowRequestCount > 0 ? 'slow' : 'online';
}

export function selectIsDisconnected(state: AppState): boolean {
  return !state.hasNetwork || !state.isServerReachable;
}

/** A driver is `online` only once both the server and the location task agree. */
export function selectAvailability(state: AppState): 'offline' | 'connecting' | 'online' {
  if (state.pendingAvailability === 'online') return 'connecting';
  if (state.pendingAvailability === 'offline' || !state.driverProfile?.online) return 'offline';
  return state.locationTaskStatus === 'stopped' ? 'connecting' : 'online';
}

export function selectEmergencyStatus(state: AppState): 'none' | 'queued' | 'delivered' {
  if (state.outbox.some((entry) => entry.event === 'emergency:alert')) return 'queued';
  return state.emergency ? 'delivered' : 'none';
}

/** A passenger's position leaves the phone only for a share link or an emergency. */
export function selectIsPositionShared(state: AppState): boolean {
  if (selectAvailability(state) !== 'offline' || selectEmergencyStatus(state) !== 'none') {
    return true;
  }
  return selectHasActiveRide(state) && (state.user?.role === 'driver' || state.shareUrl !== null);
}

/** The task also keeps the app running in the background, for notifications and the outbox. */
export function selectNeedsLocationTask(state: AppState): boolean {
  return selectIsPositionShared(state) || selectHasActiveRide(state) || state.outbox.length > 0;
}

type LocationAccessFault = 'permissionDenied' | 'permissionApproximate' | 'gpsOff';

export function selectLocationAccessFault(state: AppState): LocationAccessFault | null {
  const permission = state.locationPermission;
  if (permission && permission.status !== 'granted') return 'permissionDenied';
  if (permission?.isApproximate) return 'permissionApproximate';
  return state.isGpsEnabled ? null : 'gpsOff';
}

export type DeliveryStatus =
  | LocationAccessFault
  | 'inactive'
  | 'delivering'
  | 'noNetwork'
  | 'batteryRestricted'
  | 'noGpsSignal';

/** Returns whether the user's position reaches the server and, if not, the cause. */
export function selectDeliveryStatus(state: AppState): DeliveryStatus {
  if (!selectIsPositionShared(state)) return 'inactive';
  const accessFault = selectLocationAccessFault(state);
  if (accessFault) return accessFault;
  if (selectIsDisconnected(state)) return 'noNetwork';
  // Android restricts nearly every app by default, so the restriction alone is not a fault.
  if (state.isBatteryRestricted && state.hasStalledInBackground) return 'batteryRestricted';
  const isStarting = state.pendingAvailability === 'online';
  return state.locationTaskStatus === 'running' || isStarting ? 'delivering' : 'noGpsSignal';
}

import type { LocationSample } from '@pertinho/shared';
import * as Location from 'expo-location';
import { appState } from './appState';
import { toLocationSample } from './locationSample';
import type { Unsubscribe } from './types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1_000,
  distanceInterval: 0,
  // Android's dialog would reappear on each return to the foreground, which it causes itself.
  mayShowUserSettingsDialog: false,
};

const listeners = new Set<(sample: LocationSample) => void>();
let stopNativeWatch: Unsubscribe | null = null;

function startNativeWatch(): Unsubscribe {
  const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (reading) => {
    const sample = toLocationSample(reading);
    listeners.forEach((listener) => listener(sample));
    // It rejects without the permission, which the screens read and explain by themselves.
  }).catch(() => null);
  // The user can grant the permission in the settings, while the app is in the background.
  const removeAppStateListener = appState.addListener((isForeground) => {
    if (isForeground) restartPositionWatch();
  });
  return () => {
    removeAppStateListener();
    void subscription.then((started) => started?.remove());
  };
}

/** Replaces the one native subscription that all listeners share. */
export function restartPositionWatch(): void {
  stopNativeWatch?.();
  stopNativeWatch = listeners.size > 0 ? startNativeWatch() : null;
}

export function watchPosition(listener: (sample: LocationSample) => void): Unsubscribe {
  listeners.add(listener);
  if (listeners.size === 1) restartPositionWatch();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) restartPositionWatch();
  };
}

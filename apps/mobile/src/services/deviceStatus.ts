import { shallow } from 'zustand/vanilla/shallow';
import type { ClientContext } from './clientContext';

/** Reads the permissions and settings, which the user can change outside the app. */
export async function refreshDeviceStatus({ services, store }: ClientContext): Promise<void> {
  const { location, notifications } = services;
  const pendingValues = {
    locationPermission: location.getPermission(),
    notificationPermission: notifications.getPermission(),
    isGpsEnabled: location.isGpsEnabled(),
    isBatteryRestricted: location.isBatteryRestricted(),
  };
  const keys = Object.keys(pendingValues) as (keyof typeof pendingValues)[];
  // A value that cannot be read keeps its last state.
  await Promise.allSettled(
    keys.map(async (key) => {
      const value = await pendingValues[key];
      if (!shallow(value, store.getState()[key])) store.setState({ [key]: value });
    }),
  );
}

export async function requestLocationPermission({ services, store }: ClientContext) {
  const locationPermission = await services.location.requestPermission();
  store.setState({ locationPermission });
  return locationPermission;
}

export async function requestNotificationPermission({ services, store }: ClientContext) {
  const notificationPermission = await services.notifications.requestPermission();
  store.setState({ notificationPermission });
  return notificationPermission;
}

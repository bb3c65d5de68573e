import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { isTaskRunning, setTaskHandler, startTask, stopTask } from './locationTask';
import { restartPositionWatch, watchPosition } from './positionWatch';
import type { LocationPermission, LocationService } from './types';

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  return {
    status: response.status,
    canAskAgain: response.canAskAgain,
    isApproximate:
      response.granted &&
      (response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced'),
  };
}

async function openBatterySettings(): Promise<void> {
  if (await Battery.isLowPowerModeEnabledAsync()) {
    return Linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS');
  }
  return Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS');
}

export const location: LocationService = {
  watchPosition,
  setTaskHandler,
  startTask,
  stopTask,
  isTaskRunning,
  isGpsEnabled: () => Location.hasServicesEnabledAsync(),

  async getPermission() {
    return toPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    // On Android even a request that shows no prompt sends the app to the background for a moment.
    const currentPermission = await location.getPermission();
    const isSufficient = currentPermission.status === 'granted' && !currentPermission.isApproximate;
    if (isSufficient) return currentPermission;

    const permission = toPermission(await Location.requestForegroundPermissionsAsync());
    restartPositionWatch();
    return permission;
  },

  async isBatteryRestricted() {
    // The low power mode of iOS does not suspend location updates.
    if (Platform.OS === 'ios') return false;
    const isPowerSaving = await Battery.isLowPowerModeEnabledAsync();
    return isPowerSaving || Battery.isBatteryOptimizationEnabledAsync();
  },

  async openSettings(cause) {
    // iOS lets an app open only its own settings page.
    if (Platform.OS === 'ios' || cause === 'permission') return Linking.openSettings();
    try {
      if (cause === 'battery') await openBatterySettings();
      else await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } catch {
      // Some manufacturers remove these screens.
      await Linking.openSettings();
    }
  },
};

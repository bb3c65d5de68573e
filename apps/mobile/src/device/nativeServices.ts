import AsyncStorage from '@react-native-async-storage/async-storage';
import { setAccessToken } from '@rnmapbox/maps';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import type { AppConfig } from '../appConfig';
import { selectLanguage } from '../translations';
import { appState } from './appState';
import { externalApps } from './externalApps';
import { imagePicker } from './imagePicker';
import { location } from './location';
import { MapboxMapView } from './mapbox/MapboxMapView';
import { createNetworkMonitor } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import type { DeviceServices, HapticPattern, Unsubscribe } from './types';

const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

/** For calls that reject on a phone with no vibrator, or after Android destroys the activity. */
function ignoreRejection(call: Promise<void>): void {
  call.catch(() => undefined);
}

function playHaptic(pattern: HapticPattern): void {
  ignoreRejection(
    pattern === 'selection'
      ? Haptics.selectionAsync()
      : Haptics.notificationAsync(FEEDBACK_TYPES[pattern]),
  );
}

function keepScreenAwake(): Unsubscribe {
  // The screen stays on until every tag is released.
  const tag = randomUUID();
  ignoreRejection(activateKeepAwakeAsync(tag));
  return () => ignoreRejection(deactivateKeepAwake(tag));
}

export function createNativeServices({ mapboxAccessToken }: AppConfig): DeviceServices {
  void setAccessToken(mapboxAccessToken);

  return {
    MapView: MapboxMapView,
    location,
    secureStorage,
    storage: AsyncStorage,
    notifications,
    externalApps,
    imagePicker,
    network: createNetworkMonitor(),
    appState,
    clock: { getWallTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() },
    playHaptic,
    keepScreenAwake,
    createId: randomUUID,
    getLanguage: () => selectLanguage(getLocales()[0]?.languageCode),
  };
}

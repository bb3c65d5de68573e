import type {
  AppStateMonitor,
  DeviceServices,
  ExternalApps,
  ImagePickerResult,
  KeyValueStorage,
  NetworkMonitor,
  NotificationService,
} from '@pertinho/mobile/src/device/types';
import { selectLanguage } from '@pertinho/mobile/src/translations';
import { ListenerSet } from '@pertinho/mobile/test/fakes/listenerSet';
import type { NotificationKind } from '@pertinho/shared';
import { previewOptions } from '../previewOptions';
import { createBrowserLocation } from './browserLocation';
import { MapLibreMapView } from './MapLibreMapView';
import { recordDeviceCall, settings } from './phoneState';
import type { SimulatedGps } from './simulatedGps';

const SYSTEM_SETTING_NAMES = ['locationPermission', 'notificationPermission', 'isGpsOff'] as const;

const notificationTapListeners = new ListenerSet<NotificationKind>();

export function tapNotification(kind: NotificationKind): void {
  settings.setState({ isInBackground: false });
  notificationTapListeners.emit(kind);
}

/** Each tab has its own sessionStorage, so two tabs can be two users. */
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

const notifications: NotificationService = {
  openSettings: async () => recordDeviceCall({ type: 'settings', page: 'notifications' }),
  addTapListener: notificationTapListeners.add,
  // The log keeps a dismissed notification.
  dismiss: async () => undefined,

  async show(notification) {
    const isAllowed = settings.getState().notificationPermission === 'granted';
    if (isAllowed) recordDeviceCall({ type: 'notification', ...notification });
  },

  async getPermission() {
    const status = settings.getState().notificationPermission;
    return { status, canAskAgain: status !== 'denied' };
  },

  requestPermission() {
    const isPrompted = settings.getState().notificationPermission === 'undetermined';
    if (isPrompted) settings.setState({ notificationPermission: 'granted' });
    return notifications.getPermission();
  },
};

const externalApps: ExternalApps = {
  openDialer: async (phone) => recordDeviceCall({ type: 'dialer', phone }),
  openSms: async (phones, body) => recordDeviceCall({ type: 'sms', phones, body }),
  openUrl: async (url) => recordDeviceCall({ type: 'url', url }),
  openNavigation: async (app, target) => recordDeviceCall({ type: 'navigation', app, target }),
  openShareSheet: async (message) => recordDeviceCall({ type: 'share', message }),
};

const network: NetworkMonitor = {
  getState: () => ({ isConnected: navigator.onLine && !settings.getState().isNetworkCut }),

  addListener(listener) {
    const notifyListener = () => listener(network.getState());
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    const unsubscribe = settings.subscribe((current, previous) => {
      if (current.isNetworkCut !== previous.isNetworkCut) notifyListener();
    });
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};

const appState: AppStateMonitor = {
  isForeground: () => !settings.getState().isInBackground,

  addListener: (listener) =>
    settings.subscribe((current, previous) => {
      if (current.isInBackground !== previous.isInBackground) listener(!current.isInBackground);
      const hasChanged = SYSTEM_SETTING_NAMES.some((name) => current[name] !== previous[name]);
      if (!hasChanged || current.isInBackground) return;
      // On a phone, the user leaves the app to change a system setting, and then returns.
      listener(false);
      listener(true);
    }),
};

function pickImageFile(): Promise<ImagePickerResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    const reportResult = () => {
      const file = input.files?.[0];
      const image = file && { uri: URL.createObjectURL(file), formDataPart: file };
      resolve(image ? { status: 'picked', image } : { status: 'cancelled' });
    };
    input.addEventListener('change', reportResult);
    input.addEventListener('cancel', reportResult);
    input.click();
  });
}

export function createBrowserServices(gps: SimulatedGps): DeviceServices {
  return {
    MapView: MapLibreMapView,
    location: createBrowserLocation(gps),
    secureStorage: tabStorage,
    storage: tabStorage,
    notifications,
    externalApps,
    network,
    appState,
    imagePicker: {
      pickImage: pickImageFile,
      openSettings: async () => recordDeviceCall({ type: 'settings', page: 'camera' }),
    },
    clock: { getWallTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() },
    playHaptic: (pattern) => recordDeviceCall({ type: 'haptic', pattern }),
    createId: () => crypto.randomUUID(),
    getLanguage: () => selectLanguage(previewOptions.languageCode),

    keepScreenAwake() {
      recordDeviceCall({ type: 'keepAwake', isActive: true });
      return () => recordDeviceCall({ type: 'keepAwake', isActive: false });
    },
  };
}

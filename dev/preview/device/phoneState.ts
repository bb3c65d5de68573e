import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { DeviceCall, PhoneSettings } from '../previewControls';

const DEFAULT_SETTINGS: PhoneSettings = {
  isNetworkCut: false,
  isGpsDegraded: false,
  isGpsOff: false,
  isInBackground: false,
  isVehicleStopped: false,
  locationPermission: 'granted',
  notificationPermission: 'granted',
};

export const settings = createStore(
  persist(() => DEFAULT_SETTINGS, {
    name: 'preview.settings',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export const deviceLog = createStore<{ calls: DeviceCall[] }>(() => ({ calls: [] }));

export function recordDeviceCall(call: DeviceCall): void {
  deviceLog.setState(({ calls }) => ({ calls: [...calls, call] }));
}

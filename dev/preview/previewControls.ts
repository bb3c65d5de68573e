import type {
  HapticPattern,
  LocalNotification,
  NavigationApp,
} from '@pertinho/mobile/src/device/types';
import type { AppClient } from '@pertinho/mobile/src/services/types';
import type { Position } from '@pertinho/shared';
import type { StoreApi } from 'zustand/vanilla';

/** The conditions of the simulated phone. They last as long as the tab, also across a reload. */
export interface PhoneSettings {
  isNetworkCut: boolean;
  isGpsDegraded: boolean;
  isGpsOff: boolean;
  isInBackground: boolean;
  /** Keeps a driver's vehicle where it is during a ride. */
  isVehicleStopped: boolean;
  /** The system prompt turns `undetermined` into `granted`. */
  locationPermission: 'granted' | 'undetermined' | 'approximate' | 'denied';
  notificationPermission: 'granted' | 'undetermined' | 'denied';
}

/** A call that would leave the app on a phone. */
export type DeviceCall =
  | ({ type: 'notification' } & LocalNotification)
  | { type: 'dialer'; phone: string }
  | { type: 'sms'; phones: string[]; body: string }
  | { type: 'url'; url: string }
  | { type: 'navigation'; app: NavigationApp; target: Position }
  | { type: 'share'; message: string }
  | { type: 'settings'; page: string }
  | { type: 'haptic'; pattern: HapticPattern }
  | { type: 'keepAwake'; isActive: boolean };

/** What the dev panel and the end-to-end tests can read and change. */
export interface PreviewControls {
  client: AppClient;
  settings: StoreApi<PhoneSettings>;
  /** `calls` is oldest first. */
  deviceLog: StoreApi<{ calls: DeviceCall[] }>;
  tapNotification(kind: LocalNotification['kind']): void;
  /** Returns the phone's position without GPS noise, or null before its city is known. */
  getPosition(): Position | null;
  setPosition(position: Position): void;
  /** Makes the driver's vehicle miss its next turn. */
  takeDetour(): void;
  /** Returns where a map last drew the tracked vehicle, or null if it drew none. */
  getMarkerPosition(): Position | null;
}

declare global {
  interface Window {
    pertinhoPreview: PreviewControls;
  }
}

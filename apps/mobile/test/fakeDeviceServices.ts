import { randomUUID } from 'node:crypto';
import type { Language } from '@pertinho/shared';
import type { DeviceServices, HapticPattern } from '../src/device/types';
import { FakeLocation } from './fakes/fakeLocation';
import { FakeMap } from './fakes/fakeMap';
import { FakeNotifications } from './fakes/fakeNotifications';
import {
  FakeAppState,
  FakeDeviceClock,
  FakeExternalApps,
  FakeImagePicker,
  FakeNetwork,
  InMemoryStorage,
} from './fakes/fakeSystem';

/**
 * A phone in the foreground, online and with every permission granted. It imports neither Jest nor
 * React Native, so that tests in Node can use it too.
 */
export class FakeDeviceServices implements DeviceServices {
  readonly map = new FakeMap();
  MapView: DeviceServices['MapView'] = this.map.MapView;
  location = new FakeLocation();
  secureStorage = new InMemoryStorage();
  storage = new InMemoryStorage();
  notifications = new FakeNotifications();
  externalApps = new FakeExternalApps();
  imagePicker = new FakeImagePicker();
  network = new FakeNetwork();
  appState = new FakeAppState();
  clock = new FakeDeviceClock();
  language: Language = 'pt-BR';
  readonly playedHaptics: HapticPattern[] = [];
  keepAwakeCount = 0;

  playHaptic = (pattern: HapticPattern) => {
    this.playedHaptics.push(pattern);
  };

  keepScreenAwake = () => {
    this.keepAwakeCount += 1;
    return () => {
      this.keepAwakeCount -= 1;
    };
  };

  createId = (): string => randomUUID();

  getLanguage = () => this.language;
}

/** To simulate a restart, pass the previous instance's `storage` and `secureStorage`. */
export function createFakeDeviceServices(
  overrides: Partial<FakeDeviceServices> = {},
): FakeDeviceServices {
  return Object.assign(new FakeDeviceServices(), overrides);
}

import type { Position } from '@pertinho/shared';
import type {
  AppStateMonitor,
  DeviceClock,
  ExternalApps,
  ImagePicker,
  ImagePickerResult,
  ImageSource,
  KeyValueStorage,
  NavigationApp,
  NetworkMonitor,
  NetworkState,
} from '../../src/device/types';
import { ListenerSet } from './listenerSet';

export class InMemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** The number of reads and of writes that reject before the storage works again. */
  failingReadCount = 0;
  failingWriteCount = 0;

  getItem = async (key: string) => {
    if (this.failingReadCount > 0) {
      this.failingReadCount -= 1;
      throw new Error(`Simulated read failure for key ${key}`);
    }
    return this.items.get(key) ?? null;
  };

  setItem = async (key: string, value: string) => {
    if (this.failingWriteCount > 0) {
      this.failingWriteCount -= 1;
      throw new Error(`Simulated write failure for key ${key}`);
    }
    this.items.set(key, value);
  };

  removeItem = async (key: string) => {
    this.items.delete(key);
  };
}

export class FakeExternalApps implements ExternalApps {
  readonly dialedPhones: string[] = [];
  readonly smsDrafts: { phones: string[]; body: string }[] = [];
  readonly openedUrls: string[] = [];
  readonly navigations: { app: NavigationApp; target: Position }[] = [];
  readonly sharedMessages: string[] = [];

  openDialer = async (phone: string) => void this.dialedPhones.push(phone);
  openSms = async (phones: string[], body: string) => void this.smsDrafts.push({ phones, body });
  openUrl = async (url: string) => void this.openedUrls.push(url);
  openShareSheet = async (message: string) => void this.sharedMessages.push(message);

  openNavigation = async (app: NavigationApp, target: Position) => {
    this.navigations.push({ app, target });
  };
}

export class FakeImagePicker implements ImagePicker {
  result: ImagePickerResult = {
    status: 'picked',
    image: { uri: 'file:///photo.jpg', formDataPart: new Blob(['jpeg'], { type: 'image/jpeg' }) },
  };
  readonly requestedSources: ImageSource[] = [];
  openSettingsCount = 0;

  pickImage = async (source: ImageSource) => {
    this.requestedSources.push(source);
    return this.result;
  };

  openSettings = async () => {
    this.openSettingsCount += 1;
  };
}

export class FakeNetwork implements NetworkMonitor {
  private state: NetworkState = { isConnected: true };
  private readonly listeners = new ListenerSet<NetworkState>();

  getState = () => this.state;
  addListener = this.listeners.add;

  setOnline(isOnline: boolean): void {
    this.state = { isConnected: isOnline };
    this.listeners.emit(this.state);
  }
}

export class FakeAppState implements AppStateMonitor {
  private foreground = true;
  private readonly listeners = new ListenerSet<boolean>();

  isForeground = () => this.foreground;
  addListener = this.listeners.add;

  setForeground(isForeground: boolean): void {
    this.foreground = isForeground;
    this.listeners.emit(isForeground);
  }
}

/** Follows the process's clocks, so fake timers move it too. */
export class FakeDeviceClock implements DeviceClock {
  /** The error of the phone's wall clock. Changing it is a clock step. */
  wallOffsetMs = 0;
  private advancedMs = 0;

  getWallTimeMs = () => Date.now() + this.advancedMs + this.wallOffsetMs;
  getMonotonicTimeMs = () => performance.now() + this.advancedMs;

  /** Moves both clocks and runs no timer. */
  advanceTime(durationMs: number): void {
    this.advancedMs += durationMs;
  }
}

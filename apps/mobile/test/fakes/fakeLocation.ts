import type { LocationSample } from '@pertinho/shared';
import type {
  LocationPermission,
  LocationService,
  LocationTaskHandler,
} from '../../src/device/types';
import { ListenerSet } from './listenerSet';

export class FakeLocation implements LocationService {
  permission: LocationPermission = { status: 'granted', canAskAgain: true, isApproximate: false };
  /** The user's answer to the system prompt. */
  promptResult: LocationPermission = this.permission;
  gpsEnabled = true;
  batteryRestricted = false;
  /** While set, `startTask` rejects with it. */
  startTaskError: Error | null = null;
  taskRunning = false;
  taskStartCount = 0;
  permissionRequestCount = 0;
  readonly openedSettings: string[] = [];
  readonly watchers = new ListenerSet<LocationSample>();
  private taskHandler: LocationTaskHandler | null = null;

  getPermission = async () => this.permission;
  isGpsEnabled = async () => this.gpsEnabled;
  isBatteryRestricted = async () => this.batteryRestricted;
  isTaskRunning = async () => this.taskRunning;
  watchPosition = this.watchers.add;

  requestPermission = async () => {
    this.permissionRequestCount += 1;
    if (this.permission.canAskAgain) this.permission = this.promptResult;
    return this.permission;
  };

  openSettings = async (cause: string) => {
    this.openedSettings.push(cause);
  };

  setTaskHandler = (handler: LocationTaskHandler) => {
    this.taskHandler = handler;
  };

  startTask = async () => {
    if (this.startTaskError) throw this.startTaskError;
    if (this.permission.status !== 'granted') {
      throw new Error(`startTask needs permission status granted, found ${this.permission.status}`);
    }
    this.taskRunning = true;
    this.taskStartCount += 1;
  };

  stopTask = async () => {
    this.taskRunning = false;
  };

  /** Delivers `sample` to the foreground watchers. */
  emitPosition = this.watchers.emit;

  /** Runs the task with `samples`, if it is started, and waits for its handler. */
  async emitTaskSamples(samples: LocationSample[]): Promise<void> {
    if (this.taskRunning) await this.taskHandler?.onSamples(samples);
  }

  emitTaskError(error: Error): void {
    this.taskHandler?.onError(error);
  }
}

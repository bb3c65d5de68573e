import type {
  Language,
  LocationSample,
  MapCamera,
  MapRenderer,
  NotificationKind,
  Position,
  PushNotification,
} from '@pertinho/shared';
import type { ComponentType, Ref } from 'react';

export type Unsubscribe = () => void;

export interface MapViewProps {
  ref: Ref<MapRenderer>;
  initialCamera: MapCamera;
  /** The height that a sheet covers. The logo and the attribution stay above it. */
  bottomInset: number;
  isInteractive: boolean;
  /** Called on each frame of a move. `isGesture` is false for a move made by `moveCamera`. */
  onCameraChange(camera: MapCamera, isGesture: boolean): void;
}

export interface PermissionState {
  status: 'undetermined' | 'granted' | 'denied';
  /** False when the system no longer shows its prompt, so only the settings can change `status`. */
  canAskAgain: boolean;
}

export interface LocationPermission extends PermissionState {
  /** True when the user granted only the approximate location. */
  isApproximate: boolean;
}

export interface LocationTaskHandler {
  /** The system keeps JavaScript running until the promise settles, for about 15 s at most. */
  onSamples(samples: LocationSample[]): Promise<void>;
  onError(error: Error): void;
}

/** The `ts` of every sample is an integer on the phone's wall clock, not on the server's. */
export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  isGpsEnabled(): Promise<boolean>;
  /** True when battery optimisation or power saving can suspend the location task. */
  isBatteryRestricted(): Promise<boolean>;
  /** Opens the system screen or dialog that resolves the given cause. */
  openSettings(cause: 'permission' | 'gps' | 'battery'): Promise<void>;
  /** Reports about one sample a second in the foreground, and nothing without the permission. */
  watchPosition(listener: (sample: LocationSample) => void): Unsubscribe;
  /** Set it at start-up: the system can run the task before any screen exists. */
  setTaskHandler(handler: LocationTaskHandler): void;
  /**
   * Starts the task that reports a sample every 5 s, also in the background. Android shows
   * `notification` while it runs. Rejects without the permission or outside the foreground.
   */
  startTask(notification: { title: string; body: string }): Promise<void>;
  /** Does nothing when the task is not running. */
  stopTask(): Promise<void>;
  isTaskRunning(): Promise<boolean>;
}

/** Every method can reject, as secure storage does on a phone not yet unlocked since its boot. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LocalNotification extends PushNotification {
  /** A notification replaces the visible one with the same id. */
  id: string;
}

export interface NotificationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  openSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** The first listener also receives the tap that launched the app. */
  addTapListener(listener: (kind: NotificationKind) => void): Unsubscribe;
}

export type HapticPattern = 'selection' | 'success' | 'warning' | 'error';

export type NavigationApp = 'waze' | 'googleMaps';

/** Each method rejects when no installed app handles the request. */
export interface ExternalApps {
  openDialer(phone: string): Promise<void>;
  openSms(phones: string[], body: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openNavigation(app: NavigationApp, target: Position): Promise<void>;
  openShareSheet(message: string): Promise<void>;
}

export type ImageSource = 'camera' | 'frontCamera' | 'gallery';

/** A JPEG, already resized for upload. */
export interface PickedImage {
  uri: string;
  /** The second argument of `FormData.append`. */
  formDataPart: Blob;
}

export type ImagePickerResult =
  | { status: 'picked'; image: PickedImage }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface ImagePicker {
  pickImage(source: ImageSource): Promise<ImagePickerResult>;
  openSettings(): Promise<void>;
}

export interface NetworkState {
  /** Whether the phone has a Wi-Fi or mobile data connection. True until it is known. */
  isConnected: boolean;
}

export interface NetworkMonitor {
  getState(): NetworkState;
  addListener(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface AppStateMonitor {
  isForeground(): boolean;
  addListener(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceClock {
  /** Unix time as the phone has it. It can be wrong, and it can step. */
  getWallTimeMs(): number;
  /** Never steps. Its origin changes with each launch, and it pauses while the phone sleeps. */
  getMonotonicTimeMs(): number;
}

/** Everything that only a phone has. The entry point passes one implementation to the app. */
export interface DeviceServices {
  MapView: ComponentType<MapViewProps>;
  location: LocationService;
  /** Keys may contain only letters, digits, `.`, `-` and `_`. */
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  notifications: NotificationService;
  externalApps: ExternalApps;
  imagePicker: ImagePicker;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  clock: DeviceClock;
  playHaptic(pattern: HapticPattern): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** Returns a random UUID. */
  createId(): string;
  getLanguage(): Language;
}

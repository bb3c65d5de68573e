import type {
  ChatCommand,
  DriverProfile,
  EmergencyCommand,
  EmergencyReceipt,
  LocationSample,
  Message,
  Offer,
  RideCommand,
  RideSnapshot,
  TrackingRoute,
  TrustedContact,
  User,
} from '@pertinho/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationPermission, PermissionState } from '../device/types';
import type { ApplicationDraft } from './applicationDraft';

export type OutboxEntry =
  | { event: 'ride:command'; body: RideCommand }
  | { event: 'chat:send'; body: ChatCommand }
  | { event: 'emergency:alert'; body: EmergencyCommand };

/** The part of the state that a new ride resets. */
export interface RideState {
  /** As the server has it. Screens use `selectRide`, which also applies the outbox. */
  snapshot: RideSnapshot | null;
  /** The route of the accepted offer, for a driver who starts the ride with no network. */
  offeredRoute: TrackingRoute | null;
  isRideDismissed: boolean;
  messages: Message[];
  refusedMessages: ChatCommand[];
  /** How many of the other party's messages the user has seen. */
  readMessageCount: number;
  shareUrl: string | null;
  hasNotifiedApproach: boolean;
}

/** The part of the state that signing out resets. */
interface AccountState extends RideState {
  /** Null while signed in means that the number has not registered yet. */
  user: User | null;
  driverProfile: DriverProfile | null;
  applicationDraft: ApplicationDraft | null;
  trustedContacts: TrustedContact[];
  supportPhone: string | null;
  accessToken: string | null;
  /** A late snapshot of this ride must not replace the current one. */
  previousRideId: string | null;
  offer: Offer | null;
  /** A late copy of this offer must not open it again. */
  closedOfferId: string | null;
  /** The delivered alert whose live link is active. */
  emergency: EmergencyReceipt | null;
  outbox: OutboxEntry[];
  /** A queued command that the server refused, until `dismissRefusal`. */
  refusal: { code: string; message: string } | null;
  /** A change of the online toggle that the server has not confirmed. */
  pendingAvailability: 'online' | 'offline' | null;
  isChatOpen: boolean;
  /** The ride that an operator is watching. */
  watchedSnapshot: RideSnapshot | null;
  /** The location task's latest sample, on the server's clock. */
  lastSample: LocationSample | null;
  /** False from a lost connection until the state is loaded again. */
  isSynced: boolean;
}

export interface AppState extends AccountState {
  sessionStatus: 'loading' | 'signedOut' | 'signedIn';
  /** True when the server ended the session, as it does when a driver signs in on another phone. */
  wasSessionRevoked: boolean;
  hasNetwork: boolean;
  isServerReachable: boolean;
  slowRequestCount: number;
  /** Both permissions are null until they are first read. */
  locationPermission: LocationPermission | null;
  notificationPermission: PermissionState | null;
  isGpsEnabled: boolean;
  isBatteryRestricted: boolean;
  /** `stalled` is a started task that delivers no samples. */
  locationTaskStatus: 'stopped' | 'running' | 'stalled';
  /** True once the task has stalled in the background, until a minute of use in the foreground. */
  hasStalledInBackground: boolean;
}

export type AppStore = StoreApi<AppState>;

export const INITIAL_RIDE_STATE: RideState = {
  snapshot: null,
  offeredRoute: null,
  isRideDismissed: false,
  messages: [],
  refusedMessages: [],
  readMessageCount: 0,
  shareUrl: null,
  hasNotifiedApproach: false,
};

export const INITIAL_ACCOUNT_STATE: AccountState = {
  ...INITIAL_RIDE_STATE,
  user: null,
  driverProfile: null,
  applicationDraft: null,
  trustedContacts: [],
  supportPhone: null,
  accessToken: null,
  previousRideId: null,
  offer: null,
  closedOfferId: null,
  emergency: null,
  outbox: [],
  refusal: null,
  pendingAvailability: null,
  isChatOpen: false,
  watchedSnapshot: null,
  lastSample: null,
  isSynced: false,
};

export function createAppStore(): AppStore {
  return createStore<AppState>(() => ({
    ...INITIAL_ACCOUNT_STATE,
    sessionStatus: 'loading',
    wasSessionRevoked: false,
    hasNetwork: true,
    isServerReachable: true,
    slowRequestCount: 0,
    locationPermission: null,
    notificationPermission: null,
    isGpsEnabled: true,
    isBatteryRestricted: false,
    locationTaskStatus: 'stopped',
    hasStalledInBackground: false,
  }));
}

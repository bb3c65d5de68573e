import type {
  PartyCancelReason,
  Photo,
  PhotoKind,
  RouteContract,
  RouteInput,
  RouteResponse,
  apiRoutes,
} from '@pertinho/shared';
import type { QueryClient } from '@tanstack/react-query';
import type {
  DeviceServices,
  LocationPermission,
  PermissionState,
  PickedImage,
  Unsubscribe,
} from '../device/types';
import type { AppStore } from '../store/appStore';

/** The members of `DeviceServices` that need no screen. */
export type ClientDeviceServices = Pick<
  DeviceServices,
  | 'location'
  | 'secureStorage'
  | 'storage'
  | 'notifications'
  | 'network'
  | 'appState'
  | 'clock'
  | 'playHaptic'
  | 'createId'
>;

type Routes = typeof apiRoutes;
type RouteBody<Name extends keyof Routes> =
  RouteInput<Routes[Name]> extends { body: infer Body } ? Body : never;

/** `confirmPayment` records the amount on the screen, which is `getAmountDueCents(ride)`. */
export type RideAction =
  | { type: 'arrive' | 'start' | 'finish' | 'reportUnpaid' }
  | { type: 'confirmPayment' }
  | { type: 'cancel'; reason?: PartyCancelReason; comment?: string };

export interface AccountActions {
  /** Verifies the SMS code. `user` stays null for a new number until `registerUser`. */
  signIn(body: RouteBody<'verifyCode'>): Promise<void>;
  /** Refused during an open ride and while the outbox has entries. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  registerUser(body: RouteBody<'registerUser'>): Promise<void>;
  updateProfile(body: RouteBody<'updateProfile'>): Promise<void>;
  submitDriverApplication(body: RouteBody<'submitDriverApplication'>): Promise<void>;
  addTrustedContact(body: RouteBody<'addTrustedContact'>): Promise<void>;
  updateTrustedContact(contactId: string, body: RouteBody<'addTrustedContact'>): Promise<void>;
  deleteTrustedContact(contactId: string): Promise<void>;
}

export interface RideActions {
  /** Never queued. Repeating it after a lost response creates no second ride. */
  requestRide(body: Omit<RouteBody<'requestRide'>, 'clientId'>): Promise<void>;
  /** Queues `action` for the current ride. An action that does not apply to it is ignored. */
  sendRideCommand(action: RideAction): Promise<void>;
  /** Hides a ride that has ended. */
  dismissRide(): void;
  dismissRefusal(): void;
  /** Queues `text`, trimmed. Blank text is ignored. */
  sendMessage(text: string): Promise<void>;
  /** Returns the link's URL. */
  createShareLink(): Promise<string>;
  revokeShareLink(): Promise<void>;
}

export interface DriverActions {
  /** Shows the system's permission prompts, starts the location task and then tells the server. */
  goOnline(): Promise<void>;
  /** Stops the location task also with no network. */
  goOffline(): Promise<void>;
  /** Never queued. */
  respondToOffer(body: RouteBody<'respondToOffer'>): Promise<void>;
}

export interface EmergencyActions {
  /**
   * Queues an alert with the latest sample, and starts the location task. It resolves within 1 s,
   * after which the dialer can open.
   */
  raiseEmergency(): Promise<void>;
  stopEmergencyLink(): Promise<void>;
}

/** Everything in the app that is not a screen or a native call. Actions reject with `ApiError`. */
export interface AppClient extends AccountActions, RideActions, DriverActions, EmergencyActions {
  apiUrl: string;
  store: AppStore;
  queryClient: QueryClient;
  /** Returns the server's time. */
  getNowMs(): number;
  callRoute<Route extends RouteContract>(
    route: Route,
    input?: RouteInput<Route>,
  ): Promise<RouteResponse<Route>>;
  /** `onProgress` receives a ratio from 0 to 1. */
  uploadPhoto(
    kind: PhotoKind,
    image: PickedImage,
    onProgress?: (ratio: number) => void,
  ): Promise<Photo>;
  /** Reconnects, reloads the state and sends the queues without waiting for a retry timer. */
  reconnect(): Promise<void>;
  requestLocationPermission(): Promise<LocationPermission>;
  requestNotificationPermission(): Promise<PermissionState>;
  /** For operators: keeps `watchedSnapshot` live. The latest call wins. */
  watchRide(rideId: string): Unsubscribe;
  /** Stops every timer, listener and connection, and leaves storage and the location task as is. */
  dispose(): void;
}

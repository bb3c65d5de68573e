import { createAccountActions } from './accountActions';
import { createClientContext } from './clientContext';
import { ClientRuntime } from './clientRuntime';
import { requestLocationPermission, requestNotificationPermission } from './deviceStatus';
import { createDriverActions } from './driverActions';
import { createEmergencyActions } from './emergencyActions';
import { createRideActions } from './rideActions';
import type { AppClient, ClientDeviceServices } from './types';

interface AppClientOptions {
  /** The API's origin, such as `https://api.example.com`. */
  apiUrl: string;
  services: ClientDeviceServices;
}

/**
 * Creates the client and starts restoring the last session. Call it once, outside React: the system
 * can launch the app for the location task alone, with no screen.
 */
export function createAppClient(options: AppClientOptions): AppClient {
  const apiUrl = options.apiUrl.replace(/\/$/, '');
  const context = createClientContext(apiUrl, options.services);
  const runtime = new ClientRuntime(context);
  runtime.start();

  return {
    apiUrl,
    store: context.store,
    queryClient: context.queryClient,
    getNowMs: context.clock.getNowMs,
    ...context.api,
    ...createAccountActions(context, runtime.stateSync),
    ...createRideActions(context, runtime),
    ...createDriverActions(context, runtime),
    ...createEmergencyActions(context, runtime),
    watchRide: runtime.rideWatcher.watchRide,
    requestLocationPermission: () => requestLocationPermission(context),
    requestNotificationPermission: () => requestNotificationPermission(context),
    reconnect: () => runtime.reconnect(),
    dispose: () => runtime.stop(),
  };
}

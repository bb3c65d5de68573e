import type { Ride, UserState } from '@pertinho/shared';
import { applyRideCommand } from '../src/store/rideSelectors';
import type { FakeDeviceServices } from './fakeDeviceServices';
import { createDriver, createDriverProfile, createRideSnapshot } from './fixtures';
import { renderApp } from './renderApp';

/** Renders the app for a driver who is approved and offline, unless `state` says otherwise. */
export function renderDriverApp(state: Partial<UserState> = {}, services?: FakeDeviceServices) {
  return renderApp({
    state: { user: createDriver(), driverProfile: createDriverProfile(), ...state },
    services,
  });
}

/** Renders the app for a driver on a ride. The API accepts each command and sets no final fare. */
export async function renderDriverRide(ride: Partial<Ride> = {}, services?: FakeDeviceServices) {
  let snapshot = createRideSnapshot(ride);
  const driverProfile = createDriverProfile({ online: true });
  const app = await renderDriverApp({ snapshot, driverProfile }, services);
  app.api.setHandler('sendRideCommand', ({ body }) => {
    const version = snapshot.ride.version + 1;
    snapshot = {
      ...snapshot,
      ride: { ...applyRideCommand(snapshot.ride, body, 'driver'), version },
    };
    app.api.state.snapshot = snapshot;
    return snapshot;
  });
  return app;
}

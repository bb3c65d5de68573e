import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import type { FakeLocation } from '../../../test/fakes/fakeLocation';
import { createCity, createDriver, createDriverProfile } from '../../../test/fixtures';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { renderDriverApp } from '../../../test/renderDriverApp';
import { getIsoDate } from '../../formatting/dates';

const UNDETERMINED = { status: 'undetermined', canAskAgain: true, isApproximate: false } as const;
const DENIED = { status: 'denied', canAskAgain: false, isApproximate: false } as const;
const APPROXIMATE = { status: 'granted', canAskAgain: true, isApproximate: true } as const;

async function renderDashboard(online: boolean, location: Partial<FakeLocation> = {}) {
  const services = createFakeDeviceServices();
  Object.assign(services.location, location);
  const app = await renderDriverApp({ driverProfile: createDriverProfile({ online }) }, services);
  app.api.setHandler('setAvailability', ({ body }) => {
    app.api.state.driverProfile = createDriverProfile(body);
    return app.api.state.driverProfile;
  });
  return app;
}

describe('online toggle', () => {
  it('sets an offline driver online', async () => {
    await renderDashboard(false);

    await pressControl('switch', 'Online');

    expect(await screen.findByText('You are online')).toBeOnTheScreen();
  });

  it('sets an online driver offline', async () => {
    const { api } = await renderDashboard(true);

    await pressControl('switch', 'Online');

    await waitFor(() => expect(api.state.driverProfile?.online).toBe(false));
  });

  it('explains the use of the location before the system prompt', async () => {
    const { services } = await renderDashboard(false, { permission: UNDETERMINED });

    await pressControl('switch', 'Online');

    await screen.findByRole('heading', { name: 'Use your location' });
    expect(services.location.permissionRequestCount).toBe(0);
  });

  it('sets the driver online once the location is granted', async () => {
    await renderDashboard(false, { permission: UNDETERMINED });
    await pressControl('switch', 'Online');

    await pressButton('Continue');

    expect(await screen.findByText('You are online')).toBeOnTheScreen();
  });

  it('stays off when the location is denied', async () => {
    const { api } = await renderDashboard(false, {
      permission: UNDETERMINED,
      promptResult: DENIED,
    });
    await pressControl('switch', 'Online');

    await pressButton('Continue');

    await screen.findByRole('alert', { name: 'Location is blocked' });
    expect(api.getCalls('setAvailability')).toEqual([]);
  });
});

describe('notices', () => {
  it.each([
    { location: { gpsEnabled: false }, action: 'Turn on GPS', expected: 'gps' },
    {
      location: { permission: APPROXIMATE },
      action: 'Turn on precise location',
      expected: 'permission',
    },
  ])('"$action" opens the $expected settings', async ({ location, action, expected }) => {
    const { services } = await renderDashboard(true, location);

    await pressButton(action);

    expect(services.location.openedSettings).toEqual([expected]);
  });

  it('offer the battery settings after a restricted task stalls in the background', async () => {
    const { client, services } = await renderDashboard(true, { batteryRestricted: true });
    client.store.setState({ hasStalledInBackground: true });

    await pressButton('Allow battery use');

    expect(services.location.openedSettings).toEqual(['battery']);
  });

  it('tell an online driver that there is no connection', async () => {
    const { services } = await renderDashboard(true);

    services.network.setOnline(false);

    expect(await screen.findByRole('alert', { name: 'No connection' })).toBeOnTheScreen();
  });

  it('warn that requests might be missed without notifications', async () => {
    const services = createFakeDeviceServices();
    services.notifications.permission = DENIED;

    await renderDriverApp({}, services);

    expect(
      await screen.findByRole('alert', { name: /requests might be missed/ }),
    ).toBeOnTheScreen();
  });

  it('omit that warning while going online would still show the prompt', async () => {
    const services = createFakeDeviceServices();
    services.notifications.permission = { status: 'denied', canAskAgain: true };

    await renderDriverApp({}, services);

    await screen.findByText('You are offline');
    expect(screen.queryByText(/requests might be missed/)).toBeNull();
  });

  it("repeat the prompt for an online driver's notifications while the system allows it", async () => {
    const services = createFakeDeviceServices();
    services.notifications.permission = { status: 'denied', canAskAgain: true };
    await renderDriverApp({ driverProfile: createDriverProfile({ online: true }) }, services);

    await pressButton('Turn on notifications');

    expect(services.notifications.permission.status).toBe('granted');
  });

  it('explain that three expired offers set the driver offline', async () => {
    const driverProfile = createDriverProfile({ offlineReason: 'offersExpired' });

    await renderDriverApp({ driverProfile });

    expect(await screen.findByRole('alert', { name: /three requests in a row/ })).toBeOnTheScreen();
  });
});

describe("today's figures", () => {
  const today = {
    period: getIsoDate(Date.now(), createCity().timeZone),
    rideCount: 11,
    totalCents: 14_260,
  };

  function renderFigures(firstTotal = today) {
    const totals = [firstTotal];
    return renderApp({
      state: { user: createDriver(), driverProfile: createDriverProfile() },
      setUpApi: (api) =>
        api.setHandler('getDriverTotals', () => ({
          today: totals.pop() ?? today,
          days: [],
          months: [],
        })),
    });
  }

  it.each(['Total: R$ 142,60', 'Rides: 11', 'Rating: 4.9'])('include "%s"', async (label) => {
    await renderFigures();

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it('are reloaded when they belong to a past day', async () => {
    await renderFigures({ period: '2020-01-01', rideCount: 3, totalCents: 3_000 });

    expect(await screen.findByLabelText('Rides: 11')).toBeOnTheScreen();
  });
});

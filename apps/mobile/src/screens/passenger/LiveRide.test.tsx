import type { RideStatus, TrackingUpdate } from '@pertinho/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { createDriver, createRideSnapshot, createTrackingUpdate } from '../../../test/fixtures';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';

const SHARE_URL = 'https://pertinho.test/s/token';

interface RideOptions {
  status?: RideStatus;
  update?: Partial<TrackingUpdate>;
  shareUrl?: string | null;
}

function renderRide({ status = 'accepted', update = {}, shareUrl = null }: RideOptions = {}) {
  const snapshot = { ...createRideSnapshot({ status }), tracking: createTrackingUpdate(update) };
  return renderApp({ state: { snapshot, shareUrl } });
}

describe('the status banner', () => {
  it('shows the minutes, the distance and the time of arrival', async () => {
    await renderRide();

    expect(await screen.findByLabelText('3 minutes left')).toBeOnTheScreen();
    expect(screen.getByText(/^1\.0 km · arrives at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('shows the time of arrival when the ETA has no route', async () => {
    const snapshot = { ...createRideSnapshot(), route: null, tracking: createTrackingUpdate() };

    await renderApp({ state: { snapshot } });

    expect(await screen.findByText(/^Arrives around \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('marks the ETA as approximate with weak GPS', async () => {
    await renderRide({ update: { accuracyM: 90 } });

    expect(await screen.findByText('~3')).toBeOnTheScreen();
  });

  it('keeps the ETA while the position is stale', async () => {
    await renderRide({ update: { ts: Date.now() - 12_000 } });

    await screen.findByText('Updating');
    expect(screen.getByLabelText('3 minutes left')).toBeOnTheScreen();
  });

  it('hides the ETA once the connection with the driver is lost', async () => {
    await renderRide({ update: { ts: Date.now() - 30_000 } });

    await screen.findByText('Connection with driver lost');
    expect(screen.getByLabelText('No arrival estimate')).toBeOnTheScreen();
  });

  it("reports no lost driver during the passenger's own outage", async () => {
    const { services } = await renderRide({ update: { ts: Date.now() - 30_000 } });

    services.network.setOnline(false);

    await screen.findByText('Reconnecting');
    expect(screen.queryByText('Connection with driver lost')).toBeNull();
  });

  it('keeps the progress of the leg after a reroute', async () => {
    const { api } = await renderRide();
    const { ride, route } = createRideSnapshot();
    await screen.findByLabelText('3 minutes left');

    api.emitEvent('ride:route', {
      rideId: ride.id,
      route: { ...route!, id: 5, lengthM: route!.lengthM / 4 },
    });
    api.emitEvent('driver:location', createTrackingUpdate({ routeId: 5, offsetM: 0 }));

    await waitFor(() =>
      expect(screen.getByLabelText('Distance covered')).toHaveAccessibilityValue({ now: 75 }),
    );
  });
});

describe('the actions', () => {
  it("opens the dialer with the driver's number", async () => {
    const { services } = await renderRide();

    await pressButton('Call');

    expect(services.externalApps.dialedPhones).toEqual([createDriver().phone]);
  });

  it('passes the link to the share sheet', async () => {
    const { api, services } = await renderRide();
    api.setResponse('createShareLink', { url: SHARE_URL });

    await pressButton('Share ride');

    await waitFor(() =>
      expect(services.externalApps.sharedMessages).toEqual([expect.stringContaining(SHARE_URL)]),
    );
  });

  it('revokes an active link', async () => {
    const { api } = await renderRide({ shareUrl: SHARE_URL });
    api.setResponse('revokeShareLink', undefined);

    await pressButton('Share ride');
    await pressButton('Stop sharing');

    expect(await screen.findByText('The link is turned off.')).toBeOnTheScreen();
  });

  it('cancels with no reason before the arrival', async () => {
    const { api } = await renderRide();

    await pressButton('Cancel');
    await pressButton('Cancel ride');

    await waitFor(() =>
      expect(api.getCalls('sendRideCommand')).toMatchObject([{ body: { type: 'cancel' } }]),
    );
  });

  it('cancels with a reason after the arrival', async () => {
    const { api } = await renderRide({ status: 'driver_arrived' });

    await pressButton('Cancel');
    await pressControl('radio', 'Change of plans');
    await pressButton('Cancel ride');

    await waitFor(() =>
      expect(api.getCalls('sendRideCommand')).toMatchObject([{ body: { reason: 'changedPlans' } }]),
    );
  });

  it('warns that ending a started ride is charged', async () => {
    await renderRide({ status: 'in_progress' });

    await pressButton('End here');

    expect(await screen.findByText(/You pay the driver for the distance/)).toBeOnTheScreen();
  });

  it('withdraws the offer of a free cancellation when the ride starts', async () => {
    const { api } = await renderRide();
    await pressButton('Cancel');

    api.emitEvent('ride:status', createRideSnapshot({ status: 'in_progress' }));

    await screen.findByText('Ride in progress');
    expect(screen.queryByText('There is no cancellation fee.')).toBeNull();
  });
});

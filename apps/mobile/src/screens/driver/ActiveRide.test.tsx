import { NO_SHOW_DELAY_MS } from '@pertinho/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import {
  DESTINATION,
  PICKUP,
  createMessage,
  createPassenger,
  createRideSnapshot,
} from '../../../test/fixtures';
import { openDrawerRow, pressButton, pressControl } from '../../../test/renderApp';
import { renderDriverRide } from '../../../test/renderDriverApp';

it.each([
  { status: 'accepted', label: 'Arrived', type: 'arrive' },
  { status: 'driver_arrived', label: 'Start ride', type: 'start' },
  { status: 'in_progress', label: 'Finish ride', type: 'finish' },
] as const)('"$label" sends the $type command', async ({ status, label, type }) => {
  const { api } = await renderDriverRide({ status });

  await pressButton(label);

  await waitFor(() => expect(api.getCalls('sendRideCommand')).toMatchObject([{ body: { type } }]));
});

it.each([
  { status: 'accepted', label: 'Waze', expected: { app: 'waze', target: PICKUP } },
  {
    status: 'in_progress',
    label: 'Google Maps',
    expected: { app: 'googleMaps', target: DESTINATION },
  },
] as const)(
  'opens $label at the target of a ride that is $status',
  async ({ status, label, expected }) => {
    const { services } = await renderDriverRide({ status });
    await pressButton('Navigate');

    await pressButton(label);

    expect(services.externalApps.navigations).toEqual([expected]);
  },
);

it('shows the ETA', async () => {
  await renderDriverRide();

  expect(await screen.findByRole('img', { name: '3 minutes left' })).toBeOnTheScreen();
});

it("opens the dialer with the passenger's number", async () => {
  const { services } = await renderDriverRide();

  await pressButton('Call');

  expect(services.externalApps.dialedPhones).toEqual([createPassenger().phone]);
});

it('counts unread messages on the chat button', async () => {
  const { api } = await renderDriverRide();

  api.emitEvent('chat:message', createMessage());

  expect(await screen.findByRole('button', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
});

it('says that the position is not sent while GPS is off', async () => {
  const services = createFakeDeviceServices();
  services.location.gpsEnabled = false;

  await renderDriverRide({}, services);

  await screen.findByRole('alert', { name: 'GPS is off' });
  expect(screen.getByText('Position not sent')).toBeOnTheScreen();
});

it('keeps the screen awake until the ride ends', async () => {
  const { api, services } = await renderDriverRide();
  await waitFor(() => expect(services.keepAwakeCount).toBe(1));

  api.emitEvent('ride:status', createRideSnapshot({ status: 'cancelled' }));

  await waitFor(() => expect(services.keepAwakeCount).toBe(0));
});

it('reaches the summary with no connection', async () => {
  const { api, services } = await renderDriverRide();
  api.setError('sendRideCommand', { code: 'INTERNAL_ERROR', message: 'Server failure.' });
  services.network.setOnline(false);

  await pressButton('Arrived');
  await pressButton('Start ride');
  await pressButton('Finish ride');
  await pressButton('Payment received');

  expect(await screen.findByRole('heading', { name: 'Ride completed' })).toBeOnTheScreen();
});

describe('cancellation', () => {
  it('reports a no-show 5 minutes after the arrival', async () => {
    const arrivedAtMs = Date.now() - NO_SHOW_DELAY_MS;
    const { api } = await renderDriverRide({ status: 'driver_arrived', arrivedAtMs });
    await pressButton('Cancel ride');
    await pressControl('radio', 'Passenger did not show');

    await pressButton('Cancel ride');

    await waitFor(() => expect(api.state.snapshot?.ride.cancelReason).toBe('passengerNoShow'));
  });

  it('offers no no-show just after the arrival', async () => {
    await renderDriverRide({ status: 'driver_arrived', arrivedAtMs: Date.now() });

    await pressButton('Cancel ride');

    await screen.findByRole('radio', { name: 'Vehicle problem' });
    expect(screen.queryByRole('radio', { name: 'Passenger did not show' })).toBeNull();
  });

  it.each([
    { cancelledBy: 'passenger', expected: 'The passenger cancelled the ride' },
    { cancelledBy: 'system', expected: 'Our team cancelled the ride' },
  ] as const)('by the $cancelledBy replaces the open screen', async ({ cancelledBy, expected }) => {
    const { api } = await renderDriverRide();
    await openDrawerRow('Profile');

    api.emitEvent('ride:status', createRideSnapshot({ status: 'cancelled', cancelledBy }));

    expect(await screen.findByRole('alert', { name: expected })).toBeOnTheScreen();
  });

  it('leads back to the online toggle', async () => {
    const { api } = await renderDriverRide();
    api.emitEvent('ride:status', createRideSnapshot({ status: 'cancelled' }));

    await pressButton('Back to home');

    expect(await screen.findByRole('switch', { name: 'Online' })).toBeChecked();
  });
});

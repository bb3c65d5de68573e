import { movePosition } from '@pertinho/shared';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createRideSnapshot,
  createTrackingUpdate,
  createTrustedContact,
} from '../../../test/fixtures';
import { pressButton, renderApp } from '../../../test/renderApp';

const contact = createTrustedContact();

async function renderEmergencySheet({ notifiedContactCount = 1 } = {}) {
  const app = await renderApp({
    state: { snapshot: createRideSnapshot(), trustedContacts: [contact] },
  });
  app.api.setHandler('raiseEmergency', ({ body }) => ({
    id: body.clientId,
    rideId: body.rideId,
    createdAtMs: body.occurredAtMs,
    linkExpiresAtMs: body.occurredAtMs + 7_200_000,
    notifiedContactCount,
  }));
  await pressButton('Emergency');
  return app;
}

async function renderOfflineEmergencySheet() {
  const app = await renderEmergencySheet();
  await app.api.stopServer();
  app.services.network.setOnline(false);
  return app;
}

it('dials 190 with no network', async () => {
  const { services } = await renderOfflineEmergencySheet();

  await pressButton('Call 190');

  await waitFor(() => expect(services.externalApps.dialedPhones).toEqual(['190']));
});

it('says that an alert is only saved while there is no network', async () => {
  await renderOfflineEmergencySheet();

  await pressButton('Call 190');

  expect(
    await screen.findByText(/Alert saved. We will notify our team and your contact/),
  ).toBeOnTheScreen();
});

it('offers an SMS with the plate and the position while there is no network', async () => {
  const { services } = await renderOfflineEmergencySheet();

  await pressButton('Tell contacts by SMS');

  expect(services.externalApps.smsDrafts).toEqual([
    { phones: [contact.phone], body: expect.stringMatching(/ABC1D23\n.*-17\.00900, -50\.00000/) },
  ]);
});

describe('the last location after the network drops', () => {
  async function moveWhileOffline(distanceM: number) {
    const tracking = createTrackingUpdate();
    const { api, client, services } = await renderApp({
      state: { snapshot: { ...createRideSnapshot(), tracking }, trustedContacts: [contact] },
    });
    const { lat, lng, ts } = tracking;
    api.setResponse('reverseGeocode', { lat, lng, label: 'Rua das Flores', detail: '' });
    await pressButton('Emergency');
    await screen.findByText(/Last location: Rua das Flores/);

    services.network.setOnline(false);
    client.store.setState({ lastSample: { ...movePosition(tracking, distanceM, 0), ts: ts + 1 } });
    await screen.findByRole('button', { name: 'Tell contacts by SMS' });
  }

  it('keeps an address that is still nearby', async () => {
    await moveWhileOffline(10);

    expect(screen.getByText(/Last location: Rua das Flores/)).toBeOnTheScreen();
  });

  it('replaces a distant address with coordinates', async () => {
    await moveWhileOffline(200);

    expect(screen.getByText(/Last location: -17\.007\d\d, -50\.00000/)).toBeOnTheScreen();
  });
});

it('sends the alert without a call', async () => {
  const { services } = await renderEmergencySheet();

  await pressButton('Send alert without calling');

  await screen.findByText('Alert sent to our team and your contact.');
  expect(services.externalApps.dialedPhones).toEqual([]);
});

it('names only the recipients that the server notified', async () => {
  await renderEmergencySheet({ notifiedContactCount: 0 });

  await pressButton('Send alert without calling');

  expect(await screen.findByText('Alert sent to our team.')).toBeOnTheScreen();
});

it('stays open when the driver finishes the ride', async () => {
  const { api, client } = await renderEmergencySheet();

  api.emitEvent('ride:status', createRideSnapshot({ status: 'completed' }));

  await waitFor(() => expect(client.store.getState().snapshot?.ride.status).toBe('completed'));
  expect(await screen.findByRole('button', { name: 'Call 190' })).toBeOnTheScreen();
});

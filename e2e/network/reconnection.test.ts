import { describe, expect, it } from 'vitest';
import { queryRows } from '../../apps/api/test/accountFlows';
import { requestQuote, startSearch } from '../../apps/api/test/rideActions';
import { startTestServer } from '../../apps/api/test/testServer';
import { createDriver, createOperator, createPassenger } from '../../apps/api/test/userFactories';
import { selectRoute, selectTracking } from '../../apps/mobile/src/store/rideSelectors';
import { selectAvailability } from '../../apps/mobile/src/store/statusSelectors';
import { getViewerConnectionState } from '../../apps/mobile/src/store/viewerConnection';
import { connectPhone, createRideOnPhones, waitUntil, type TestPhone } from './testPhone';

function getConnectionState(phone: TestPhone) {
  const state = phone.getState();
  const trackedRide = { tracking: selectTracking(state), acceptedAtMs: null };
  return getViewerConnectionState(state, trackedRide, phone.client.getNowMs());
}

function waitForOffer(phone: TestPhone) {
  return waitUntil(() => {
    expect(phone.getState().offer).not.toBeNull();
    return phone.getState().offer!;
  });
}

describe('a driver', () => {
  it('fault case 9: stays online and gets offers after the old socket times out', async () => {
    const server = await startTestServer({ environment: { SOCKET_PING_INTERVAL_S: 1 } });
    const phone = await connectPhone(server, await createDriver(server));
    const oldSocketTimeout = phone.proxy.abandonWebSockets();
    phone.services.network.setOnline(false);
    phone.services.network.setOnline(true);
    await phone.waitForConnection();
    await oldSocketTimeout;

    const { ride } = await startSearch(server);

    expect((await waitForOffer(phone)).rideId).toBe(ride.id);
    expect(selectAvailability(phone.getState())).toBe('online');
  });

  it.each([
    [5_000, 'pending'],
    [120_000, 'expired'],
  ])('fault case 12: has no offline Accept replayed %i ms later', async (delayMs, response) => {
    const server = await startTestServer();
    const phone = await connectPhone(server, await createDriver(server));
    await startSearch(server);
    const { id: offerId } = await waitForOffer(phone);
    phone.proxy.cut();
    const acceptance = phone.client.respondToOffer({ offerId, response: 'accepted' });
    await expect(acceptance).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
    await server.advanceTime(delayMs);

    phone.proxy.restore();
    await phone.waitForConnection();

    expect(await queryRows(server, 'SELECT response FROM ride_offers')).toEqual([{ response }]);
    expect(phone.getRide()).toBeNull();
  });

  it('is set offline on the server after going offline with no network', async () => {
    const server = await startTestServer();
    const phone = await connectPhone(server, await createDriver(server));
    phone.proxy.cut();
    await phone.client.goOffline();
    await phone.launchApp();

    phone.proxy.restore();
    await phone.waitForConnection();

    expect(await queryRows(server, 'SELECT online FROM driver_profiles')).toEqual([
      { online: false },
    ]);
  });
});

describe('a passenger', () => {
  it("fault case 14: sees an outage of the own phone as such, not as the driver's", async () => {
    const server = await startTestServer();
    const { driverPhone, passengerPhone } = await createRideOnPhones(server, 'accepted');

    passengerPhone.proxy.cut();
    await driverPhone.driveEast(-600, 0);

    await waitUntil(() => expect(getConnectionState(passengerPhone)).toBe('clientDisconnected'));
  });

  it('fault case 14: gets the current status and every message after an outage', async () => {
    const server = await startTestServer();
    const { driverPhone, passengerPhone } = await createRideOnPhones(server, 'accepted');
    passengerPhone.proxy.cut();
    await driverPhone.driveEast(-600, 0);
    await driverPhone.client.sendRideCommand({ type: 'arrive' });
    await driverPhone.client.sendMessage('Cheguei');
    await driverPhone.client.sendMessage('Carro prata');
    await driverPhone.client.sendRideCommand({ type: 'start' });
    await driverPhone.waitForEmptyOutbox();

    passengerPhone.proxy.restore();
    await passengerPhone.waitForRideStatus('in_progress');

    const { messages } = passengerPhone.getState();
    expect(messages.map(({ text }) => text)).toEqual(['Cheguei', 'Carro prata']);
    expect(getConnectionState(passengerPhone)).toBe('connected');
  });

  it('fault case 14: ignores an old snapshot that arrives last', async () => {
    const server = await startTestServer();
    const { ride, driverPhone, passengerPhone } = await createRideOnPhones(
      server,
      'driver_arrived',
    );
    const oldSnapshot = passengerPhone.getState().snapshot!;
    await driverPhone.client.sendRideCommand({ type: 'start' });
    await passengerPhone.waitForRideStatus('in_progress');
    const statuses = new Set<string | undefined>();
    passengerPhone.client.store.subscribe(({ snapshot }) => statuses.add(snapshot?.ride.status));

    server.context.realtime.emitToRide(ride.id, 'ride:status', oldSnapshot);
    await passengerPhone.waitForConnection();

    expect([...statuses]).toEqual(['in_progress']);
  });

  it('finds the ride whose request lost its response', async () => {
    const server = await startTestServer();
    const passenger = await createPassenger(server);
    const phone = await connectPhone(server, passenger);
    const quoteId = (await requestQuote(passenger)).body.id;
    phone.proxy.dropDirection('toClient');
    const request = phone.client.requestRide({ quoteId, category: 'car', paymentMethod: 'pix' });
    await waitUntil(async () =>
      expect(await queryRows(server, 'SELECT 1 FROM rides')).toHaveLength(1),
    );

    phone.proxy.cut();
    phone.proxy.restore();

    await expect(request).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
    await phone.waitForRideStatus('requested');
  });
});

describe('a relaunch with no network', () => {
  describe.each(['driverPhone', 'passengerPhone'] as const)('on %s', (phoneName) => {
    it.each([
      ['accepted', 'pickup'],
      ['driver_arrived', 'pickup'],
      ['in_progress', 'destination'],
    ] as const)('fault case 28: opens on a ride in status %s', async (status, leg) => {
      const phones = await createRideOnPhones(await startTestServer(), status);
      const phone = phones[phoneName];
      phone.proxy.cut();

      await phone.launchApp();

      expect(phone.getRide()?.status).toBe(status);
      expect(selectRoute(phone.getState())?.leg).toBe(leg);
      expect(selectTracking(phone.getState())).not.toBeNull();
    });
  });

  it('fault case 28: opens on a search', async () => {
    const server = await startTestServer();
    const phone = await connectPhone(server, (await startSearch(server)).passenger);
    phone.proxy.cut();

    await phone.launchApp();

    expect(phone.getRide()?.status).toBe('requested');
  });

  it('fault case 28: opens on the payment of a ride whose Finish is queued', async () => {
    const { driverPhone } = await createRideOnPhones(await startTestServer(), 'in_progress');
    driverPhone.proxy.cut();
    await driverPhone.client.sendRideCommand({ type: 'finish' });

    await driverPhone.launchApp();

    expect(driverPhone.getRide()).toMatchObject({ status: 'completed', closedAtMs: null });
  });
});

it("puts an operator back in the watched ride's room", async () => {
  const server = await startTestServer();
  const { ride, driverPhone } = await createRideOnPhones(server, 'accepted');
  const phone = await connectPhone(server, await createOperator(server));
  const waitForUpdate = (ts: number) =>
    waitUntil(() => expect(phone.getState().watchedSnapshot?.tracking?.ts).toBe(ts));
  phone.client.watchRide(ride.id);
  await waitForUpdate(await driverPhone.runLocationTask(-550));
  phone.proxy.cut();
  const missedSampleTime = await driverPhone.runLocationTask(-500);

  phone.proxy.restore();

  await waitForUpdate(missedSampleTime);
  await waitForUpdate(await driverPhone.runLocationTask(-450));
});

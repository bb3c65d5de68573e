import type { Ride } from '@pertinho/shared';
import {
  createDriver,
  createMessage,
  createOffer,
  createOperator,
  createRideSnapshot,
  createTrackingUpdate,
} from '../../test/fixtures';
import { flushEvents, startClient, startDriverClient } from '../../test/startClient';

describe('a passenger', () => {
  it.each<[Partial<Ride>, string]>([
    [{ status: 'accepted' }, 'Carlos is on the way'],
    [{ status: 'driver_arrived' }, 'Carlos has arrived'],
    [{ status: 'cancelled', cancelledBy: 'driver' }, 'Ride cancelled'],
    [{ status: 'no_driver' }, 'No drivers available'],
  ])('is notified once of %j, which the socket and HTTP both report', async (change, title) => {
    const snapshot = createRideSnapshot({ status: 'requested' });
    const { api, client, services } = await startClient({ snapshot });
    api.state.snapshot = createRideSnapshot(change);

    api.emitEvent('ride:status', api.state.snapshot);
    await client.reconnect();
    await flushEvents(api, client);

    expect(services.notifications.shown).toMatchObject([{ kind: 'ride', title }]);
    expect(services.playedHaptics).toHaveLength(1);
  });

  it('is notified once when the driver is about a minute away', async () => {
    const { api, client, services } = await startClient({ snapshot: createRideSnapshot() });

    [90, 55, 70, 50].forEach((etaS, index) =>
      api.emitEvent('driver:location', createTrackingUpdate({ etaS, ts: Date.now() + index })),
    );
    await flushEvents(api, client);

    expect(services.notifications.shown).toMatchObject([
      { title: 'Carlos is about a minute away', body: 'Chevrolet Onix Prata · ABC1D23' },
    ]);
  });

  it('is not notified of an own cancellation', async () => {
    const { api, client, services } = await startClient({ snapshot: createRideSnapshot() });
    api.setResponse('sendRideCommand', createRideSnapshot({ status: 'cancelled' }));

    await client.sendRideCommand({ type: 'cancel' });
    await client.reconnect();

    expect(services.notifications.shown).toEqual([]);
  });

  it('is not notified again after a relaunch', async () => {
    const { api, client, services, launchClient } = await startClient({
      snapshot: createRideSnapshot(),
      messages: [createMessage({ senderId: createDriver().id })],
    });
    client.dispose();

    await flushEvents(api, launchClient());

    expect(services.notifications.shown).toEqual([]);
  });

  it.each([
    [{ isChatOpen: false, isForeground: true }, 1],
    [{ isChatOpen: true, isForeground: false }, 1],
    [{ isChatOpen: true, isForeground: true }, 0],
  ])('with %j gets %i notifications of a message', async ({ isChatOpen, isForeground }, count) => {
    const { api, client, services } = await startClient({ snapshot: createRideSnapshot() });
    client.store.setState({ isChatOpen });
    services.appState.setForeground(isForeground);

    api.emitEvent('chat:message', createMessage({ senderId: createDriver().id }));
    await flushEvents(api, client);

    expect(services.notifications.shown).toHaveLength(count);
  });
});

describe('a driver', () => {
  it('is notified once of an offer and its push', async () => {
    const { api, client, services } = await startDriverClient({ online: true });

    api.emitEvent('offer:new', createOffer());
    api.emitEvent('notification:push', { kind: 'offer', title: 'New ride request', body: '' });
    await flushEvents(api, client);

    expect(services.notifications.shown).toMatchObject([{ kind: 'offer' }]);
  });

  it('has the notification of a closed offer removed', async () => {
    const { api, client, services } = await startDriverClient({ online: true });
    const offer = createOffer();
    api.emitEvent('offer:new', offer);

    api.emitEvent('offer:closed', { offerId: offer.id });
    await flushEvents(api, client);

    expect(services.notifications.visible.size).toBe(0);
  });

  it('is notified when the passenger ends the ride', async () => {
    const snapshot = createRideSnapshot({ status: 'in_progress' });
    const { api, client, services } = await startDriverClient({ online: true }, { snapshot });

    api.emitEvent('ride:status', createRideSnapshot({ status: 'completed' }));
    await flushEvents(api, client);

    expect(services.notifications.shown).toMatchObject([{ title: 'Ride ended' }]);
  });
});

it("shows an operator the server's push about an emergency", async () => {
  const { api, client, services } = await startClient({ user: createOperator() });
  const push = { kind: 'emergency', title: 'Emergency', body: 'Open the alert' } as const;

  api.emitEvent('notification:push', push);
  await flushEvents(api, client);

  expect(services.notifications.shown).toMatchObject([push]);
});

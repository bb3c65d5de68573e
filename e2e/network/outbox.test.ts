import { describe, expect, it } from 'vitest';
import { queryRows } from '../../apps/api/test/accountFlows';
import { fetchRide, listStoredAlerts } from '../../apps/api/test/rideActions';
import { startTestServer } from '../../apps/api/test/testServer';
import { listChatMessages, selectChatSources } from '../../apps/mobile/src/store/chatSelectors';
import { createRideOnPhones, waitUntil, type TestPhone } from './testPhone';

function listMessages(phone: TestPhone) {
  return listChatMessages(selectChatSources(phone.getState()));
}

describe('a connection that closes during a command', () => {
  it('fault case 13: applies a command and a message that the server had not read', async () => {
    const server = await startTestServer();
    const { ride, driverPhone } = await createRideOnPhones(server, 'accepted');
    driverPhone.proxy.dropDirection('toServer');
    await driverPhone.client.sendRideCommand({ type: 'arrive' });
    await driverPhone.client.sendMessage('Cheguei');

    driverPhone.proxy.cut();
    driverPhone.proxy.restore();
    await driverPhone.waitForEmptyOutbox();

    expect(driverPhone.getRide()).toMatchObject({
      status: 'driver_arrived',
      version: ride.version + 1,
    });
    expect(await queryRows(server, 'SELECT text FROM messages')).toEqual([{ text: 'Cheguei' }]);
  });

  it('fault case 13: gives the retry of a committed command its first result', async () => {
    const server = await startTestServer();
    const { driverPhone, passengerPhone } = await createRideOnPhones(server, 'accepted');
    driverPhone.proxy.dropDirection('toClient');
    await driverPhone.client.sendRideCommand({ type: 'arrive' });
    await passengerPhone.waitForRideStatus('driver_arrived');
    const firstResult = passengerPhone.getRide();

    driverPhone.proxy.restore();
    await driverPhone.waitForEmptyOutbox();

    expect(driverPhone.getRide()).toEqual(firstResult);
    expect(driverPhone.getState().refusal).toBeNull();
  });

  it('fault case 13: stores a message once when its acknowledgement is lost', async () => {
    const server = await startTestServer();
    const { driverPhone, passengerPhone } = await createRideOnPhones(server, 'accepted');
    passengerPhone.proxy.dropDirection('toClient');
    await passengerPhone.client.sendMessage('Estou no portão');
    await waitUntil(() => expect(listMessages(driverPhone)).toHaveLength(1));

    passengerPhone.proxy.restore();
    await passengerPhone.waitForEmptyOutbox();

    expect(await queryRows(server, 'SELECT id FROM messages')).toHaveLength(1);
    expect(listMessages(passengerPhone)).toMatchObject([{ status: 'sent' }]);
    expect(listMessages(driverPhone)).toHaveLength(1);
  });
});

describe('a ride completed offline', () => {
  async function completeRideOffline() {
    const server = await startTestServer();
    const { ride, passenger, driverPhone } = await createRideOnPhones(server, 'accepted');
    driverPhone.proxy.cut();
    await driverPhone.completeRide();
    server.clock.advanceTime(10 * 60_000);
    await driverPhone.launchApp();
    driverPhone.proxy.restore();
    await driverPhone.waitForEmptyOutbox();
    return { server, offlineRide: await fetchRide(passenger, ride.id) };
  }

  it('fault case 23: costs the same as the ride online', async () => {
    const { server, offlineRide } = await completeRideOffline();
    const { driverPhone } = await createRideOnPhones(server, 'accepted');

    await driverPhone.completeRide();
    await driverPhone.waitForEmptyOutbox();

    // R$ 4,00 + 1.6 km at R$ 1,80 + 160 s at R$ 0,30 a minute.
    expect(driverPhone.getRide()?.finalFareCents).toBe(770);
    expect(offlineRide.finalFareCents).toBe(770);
  });

  it('fault case 23: records the estimate, which the driver saw, as collected', async () => {
    const { offlineRide } = await completeRideOffline();

    expect(offlineRide).toMatchObject({ paymentConfirmed: true, collectedFareCents: 910 });
  });
});

describe('a cancellation while the Start is queued', () => {
  async function cancelBeforeQueuedStart() {
    const server = await startTestServer();
    const { driverPhone, passengerPhone } = await createRideOnPhones(server, 'driver_arrived');
    driverPhone.proxy.cut();
    await driverPhone.client.sendRideCommand({ type: 'start' });
    await driverPhone.client.sendMessage('Vamos');
    await driverPhone.client.sendRideCommand({ type: 'finish' });
    await passengerPhone.client.sendRideCommand({ type: 'cancel', reason: 'changedPlans' });
    await passengerPhone.waitForEmptyOutbox();
    driverPhone.proxy.restore();
    await driverPhone.waitForEmptyOutbox();
    await driverPhone.waitForRideStatus('cancelled');
    return { server, driverPhone };
  }

  it('fault case 24: stands, and the driver is told', async () => {
    const { driverPhone } = await cancelBeforeQueuedStart();

    expect(driverPhone.getRide()).toMatchObject({ status: 'cancelled', cancelledBy: 'passenger' });
    expect(driverPhone.getState().refusal?.code).toBe('RIDE_CANCELLED');
    expect(driverPhone.services.notifications.shown).toMatchObject([
      { title: 'Corrida cancelada' },
    ]);
  });

  it('fault case 24: raises an alert for the operator', async () => {
    const { server } = await cancelBeforeQueuedStart();

    expect(await listStoredAlerts(server)).toMatchObject([{ kind: 'cancelledBeforeQueuedStart' }]);
  });
});

it('marks a message as failed when it was written after the ride ended', async () => {
  const server = await startTestServer();
  const { driverPhone, passengerPhone } = await createRideOnPhones(server, 'in_progress');
  passengerPhone.proxy.cut();
  await driverPhone.client.sendRideCommand({ type: 'finish' });
  await driverPhone.waitForEmptyOutbox();
  server.clock.advanceTime(60_000);
  await passengerPhone.client.sendMessage('Esqueci a bolsa');

  passengerPhone.proxy.restore();
  await passengerPhone.waitForEmptyOutbox();

  expect(listMessages(passengerPhone)).toMatchObject([{ status: 'failed' }]);
});

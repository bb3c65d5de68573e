import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it, vi } from 'vitest';
import { queryRows } from '../../apps/api/test/accountFlows';
import { callApi } from '../../apps/api/test/apiClient';
import { findPositionTime } from '../../apps/api/test/streamFactories';
import { getTestPosition } from '../../apps/api/test/testCity';
import { startTestServer } from '../../apps/api/test/testServer';
import { createOperator } from '../../apps/api/test/userFactories';
import {
  selectConnectivity,
  selectEmergencyStatus,
} from '../../apps/mobile/src/store/statusSelectors';
import { createRideOnPhones, installFakeTimers, waitUntil } from './testPhone';

describe('a network that silently drops all traffic', () => {
  it('fault case 8: is detected within 10 s', async () => {
    installFakeTimers();
    const server = await startTestServer();
    const { passengerPhone } = await createRideOnPhones(server, 'in_progress');
    passengerPhone.proxy.blackhole();

    await vi.advanceTimersByTimeAsync(10_000);

    expect(selectConnectivity(passengerPhone.getState())).toBe('unreachable');
  });

  it('fault case 8: has a message and a later alert stored once, the alert first', async () => {
    const server = await startTestServer();
    const { passengerPhone } = await createRideOnPhones(server, 'in_progress');
    passengerPhone.proxy.blackhole();
    await passengerPhone.client.sendMessage('Este não é o caminho');
    await passengerPhone.client.raiseEmergency();
    await waitUntil(() =>
      expect(selectConnectivity(passengerPhone.getState())).toBe('unreachable'),
    );

    passengerPhone.proxy.restore();
    await passengerPhone.waitForEmptyOutbox();

    const rowsByTransaction = await queryRows(
      server,
      `SELECT kind FROM (
         SELECT kind::text, age(xmin) FROM alerts UNION ALL SELECT 'message', age(xmin) FROM messages
       ) AS stored ORDER BY age DESC`,
    );
    expect(rowsByTransaction).toEqual([{ kind: 'emergency' }, { kind: 'message' }]);
  });
});

describe('an alert', () => {
  it('keeps its time and position until it is delivered an hour after the ride', async () => {
    const server = await startTestServer();
    const { driverPhone, passengerPhone } = await createRideOnPhones(server, 'in_progress');
    const raisedAtMs = await passengerPhone.runLocationTask(50);
    passengerPhone.proxy.cut();
    await passengerPhone.client.raiseEmergency();
    await driverPhone.driveEast(50, 200);
    await driverPhone.client.sendRideCommand({ type: 'finish' });
    await driverPhone.waitForEmptyOutbox();
    server.clock.advanceTime(60 * 60_000);
    await passengerPhone.launchApp();

    passengerPhone.proxy.restore();
    await passengerPhone.waitForEmptyOutbox();

    const operator = await createOperator(server);
    const { body } = await callApi(operator, apiRoutes.listAlerts, { query: { state: 'open' } });
    const { lat, lng } = getTestPosition(50, 0);
    const position = { lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) };
    expect(body.items).toMatchObject([{ kind: 'emergency', createdAtMs: raisedAtMs, position }]);
  });

  it('has the status queued across a restart, until it is delivered', async () => {
    const { passengerPhone } = await createRideOnPhones(await startTestServer(), 'in_progress');
    passengerPhone.proxy.cut();
    await passengerPhone.client.raiseEmergency();
    await passengerPhone.launchApp();
    const statusWhileOffline = selectEmergencyStatus(passengerPhone.getState());

    passengerPhone.proxy.restore();
    await passengerPhone.waitForEmptyOutbox();

    expect(statusWhileOffline).toBe('queued');
    expect(selectEmergencyStatus(passengerPhone.getState())).toBe('delivered');
  });

  it("keeps the passenger's phone uploading behind the dialer after the ride ends", async () => {
    const server = await startTestServer();
    const { passenger, passengerPhone, driverPhone } = await createRideOnPhones(
      server,
      'in_progress',
    );
    await passengerPhone.client.raiseEmergency();
    await passengerPhone.waitForEmptyOutbox();
    passengerPhone.services.appState.setForeground(false);
    await driverPhone.client.sendRideCommand({ type: 'finish' });
    await passengerPhone.waitForRideStatus('completed');

    const sampleTime = await passengerPhone.runLocationTask(400);

    expect(await findPositionTime(server, passenger.id)).toBe(sampleTime);
  });

  it('stops the location task when the user stops the link after the ride', async () => {
    const server = await startTestServer();
    const { passengerPhone } = await createRideOnPhones(server, 'accepted');
    await passengerPhone.client.raiseEmergency();
    await passengerPhone.client.sendRideCommand({ type: 'cancel' });
    await passengerPhone.waitForEmptyOutbox();

    await passengerPhone.client.stopEmergencyLink();

    await waitUntil(() => expect(passengerPhone.services.location.taskRunning).toBe(false));
  });
});

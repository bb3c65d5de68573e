import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it, vi } from 'vitest';
import {
  addContact,
  advanceRateLimitTime,
  buildEmergencyCommand,
  queryRows,
  raiseEmergency,
  suspendAccount,
} from '../../../test/accountFlows';
import { callApi, connectSocket } from '../../../test/apiClient';
import { createRide } from '../../../test/rideFactories';
import { flushEvents } from '../../../test/streamFactories';
import { getTestPosition } from '../../../test/testCity';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createOperator, setUserPosition } from '../../../test/userFactories';
import { getAlert } from '../../database/repositories/alerts';
import { startJobRunner } from '../../jobs/jobRunner';
import { HOUR_MS, MINUTE_MS } from '../durations';

const CONTACT_PHONE = '+5561988880001';
const JOB_TIMEOUT = { timeout: 15_000 };

async function createScenario(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  const { passenger, driver, ride } = await createRide(server, 'in_progress');
  await addContact(passenger, CONTACT_PHONE);

  async function raiseAlerts(count: number) {
    for (let index = 0; index < count; index++) await raiseEmergency(server, passenger, ride.id);
    await server.advanceTime(0);
  }
  return { server, passenger, driver, ride, operator: await createOperator(server), raiseAlerts };
}

/** Delivers an alert three hours after its tap, when the ride has ended. */
async function deliverLateAlert() {
  const { server, passenger, ride, operator } = await createScenario();
  const occurredAtMs = server.clock.getNowMs() + MINUTE_MS;
  await server.advanceTime(3 * HOUR_MS);
  await callApi(operator, apiRoutes.endRide, {
    params: { rideId: ride.id },
    body: { action: 'finish', reason: 'Sem sinal' },
  });
  const { body: receipt } = await raiseEmergency(server, passenger, ride.id, { occurredAtMs });
  return { receipt, occurredAtMs, deliveredAtMs: server.clock.getNowMs() };
}

function listSmsTexts(server: TestServer, phone: string): string[] {
  return server.smsGateway.messages.filter((sms) => sms.phone === phone).map((sms) => sms.text);
}

describe('an emergency alert', () => {
  it.each(['passenger', 'driver'] as const)('from the %s reaches operators live', async (role) => {
    const { server, ride, operator, ...parties } = await createScenario();
    const operatorSocket = await connectSocket(operator);
    const command = buildEmergencyCommand(server, ride.id);

    await (await connectSocket(parties[role])).sendEvent('emergency:alert', command);

    expect(await operatorSocket.waitForEvent('emergency:alert')).toMatchObject({
      raisedBy: role,
      position: command.position,
      ride: {
        passenger: { phone: parties.passenger.phone },
        driver: { phone: parties.driver.phone },
      },
    });
  });

  it('notifies each active operator', async () => {
    const { server, operator, raiseAlerts } = await createScenario();
    const suspendedOperator = await createOperator(server);
    await suspendAccount(operator, suspendedOperator.id);

    await raiseAlerts(1);

    expect(server.pushSender.notifications).toMatchObject([
      { userId: operator.id, kind: 'emergency' },
    ]);
  });

  it('sends the other party no event', async () => {
    const { driver, raiseAlerts } = await createScenario();
    const driverSocket = await connectSocket(driver);
    await flushEvents(driverSocket);
    const recordDriverEvent = vi.fn();
    driverSocket.socket.onAny(recordDriverEvent);

    await raiseAlerts(1);
    await flushEvents(driverSocket);

    expect(recordDriverEvent).not.toHaveBeenCalled();
  });

  it('fault case 13: is stored and sent once when its command is repeated', async () => {
    const { server, passenger, ride } = await createScenario();
    const clientId = crypto.randomUUID();

    const [first, ...repeats] = await Promise.all(
      Array.from({ length: 4 }, () => raiseEmergency(server, passenger, ride.id, { clientId })),
    );
    await server.advanceTime(0);

    expect(repeats.map(({ body }) => body)).toEqual(Array(3).fill(first?.body));
    expect(server.smsGateway.messages).toHaveLength(2);
    expect(server.pushSender.notifications).toHaveLength(1);
  });

  it("does not reveal another user's alert through its client id", async () => {
    const { server, passenger, driver, ride } = await createScenario();
    const clientId = crypto.randomUUID();
    await raiseEmergency(server, passenger, ride.id, { clientId });

    const response = await raiseEmergency(server, driver, ride.id, { clientId });

    expect(response.body.error.fields).toHaveProperty('clientId');
  });

  it('keeps the time of the tap when it arrives after the ride', async () => {
    const { receipt, occurredAtMs } = await deliverLateAlert();

    expect(receipt.createdAtMs).toBe(occurredAtMs);
  });

  it('gets a link that lasts 2 hours from a late delivery', async () => {
    const { receipt, deliveredAtMs } = await deliverLateAlert();

    expect(receipt.linkExpiresAtMs).toBe(deliveredAtMs + 2 * HOUR_MS);
  });

  it('gets the time of receipt when its own is in the future', async () => {
    const { server, passenger, ride } = await createScenario();
    const nowMs = server.clock.getNowMs();

    const response = await raiseEmergency(server, passenger, ride.id, {
      occurredAtMs: nowMs + HOUR_MS,
    });

    expect(response.body.createdAtMs).toBe(nowMs);
  });

  it.each([null, { lat: 300, lng: 0 }])('is accepted with the position %j', async (position) => {
    const { server, passenger, ride } = await createScenario();

    const { body } = await raiseEmergency(server, passenger, ride.id, { position });

    expect(await getAlert(server.context.pool, body.id)).toMatchObject({ position: null });
  });

  it('is accepted from a suspended user', async () => {
    const { server, passenger, ride, operator } = await createScenario();
    await suspendAccount(operator, passenger.id);

    const response = await raiseEmergency(server, passenger, ride.id);

    expect(response.body.notifiedContactCount).toBe(1);
  });

  it.each([
    { delayMs: HOUR_MS, expectedEastM: 900 },
    { delayMs: 3 * HOUR_MS, expectedEastM: 100 },
  ])(
    "follows the user's phone only while the link is live: $delayMs ms",
    async ({ delayMs, expectedEastM }) => {
      const { server, passenger, ride } = await createScenario();
      const { body } = await raiseEmergency(server, passenger, ride.id, {
        position: getTestPosition(100, 0),
      });
      await server.advanceTime(delayMs);

      await setUserPosition(server, passenger.id, getTestPosition(900, 0));

      const { position } = await getAlert(server.context.pool, body.id);
      expect(position).toMatchObject(getTestPosition(expectedEastM, 0));
    },
  );
});

describe('the emergency SMS', () => {
  async function openLink(server: TestServer, phone: string) {
    const token = listSmsTexts(server, phone)[0]?.split('https://pertinho.test/s/')[1] ?? '';
    const { body } = await callApi(server, apiRoutes.getSharedRide, {
      params: { token },
      query: {},
    });
    return body;
  }

  it('gives contacts and operators a live link', async () => {
    const { server, operator, raiseAlerts } = await createScenario();

    await raiseAlerts(1);

    expect(await openLink(server, CONTACT_PHONE)).toMatchObject({ state: 'live' });
    expect(await openLink(server, operator.phone)).toMatchObject({ state: 'live' });
  });

  it.each([
    { role: 'passenger', state: 'ended' },
    { role: 'driver', state: 'live' },
  ] as const)(
    "leaves a passenger's link $state when the $role stops it",
    async ({ role, state }) => {
      const { server, raiseAlerts, ...parties } = await createScenario();
      await raiseAlerts(1);

      await callApi(parties[role], apiRoutes.stopEmergencyLinks);

      expect(await openLink(server, CONTACT_PHONE)).toMatchObject({ state });
    },
  );

  it('omits a link that expired before it could be sent', async () => {
    const { server, passenger, ride } = await createScenario();
    await raiseEmergency(server, passenger, ride.id);
    server.clock.advanceTime(2 * HOUR_MS);

    await server.advanceTime(0);

    expect(listSmsTexts(server, CONTACT_PHONE)).toEqual([expect.not.stringContaining('https://')]);
  });

  it('reaches contacts three times an hour', async () => {
    const { server, raiseAlerts } = await createScenario();

    await raiseAlerts(12);

    expect(listSmsTexts(server, CONTACT_PHONE)).toHaveLength(3);
  });

  it('reaches operators past the limit for contacts', async () => {
    const { server, operator, raiseAlerts } = await createScenario();

    await raiseAlerts(12);

    expect(listSmsTexts(server, operator.phone)).toHaveLength(12);
  });

  it('reaches contacts eight times a day', async () => {
    const { server, raiseAlerts } = await createScenario();

    for (let hour = 0; hour < 4; hour++) {
      await raiseAlerts(4);
      await advanceRateLimitTime(server, HOUR_MS);
    }

    expect(listSmsTexts(server, CONTACT_PHONE)).toHaveLength(8);
  });

  it('pauses for operators at 20 unhandled alerts of one ride', async () => {
    const { server, operator, raiseAlerts } = await createScenario();

    await raiseAlerts(22);

    expect(listSmsTexts(server, operator.phone)).toHaveLength(20);
  });

  it('does not apply its limit to the notifications', async () => {
    const { server, raiseAlerts } = await createScenario();

    await raiseAlerts(22);

    expect(server.pushSender.notifications).toHaveLength(22);
  });

  it('goes out once after a gateway failure and a server restart', async () => {
    const { server, passenger, ride, operator } = await createScenario({ startJobRunner });
    const listJobs = () =>
      queryRows(server, 'SELECT last_error FROM graphile_worker.jobs WHERE task_identifier ~ $1', [
        'Sms$',
      ]);
    const failedJob = { last_error: expect.stringContaining('isFailing') };
    server.smsGateway.isFailing = true;
    await raiseEmergency(server, passenger, ride.id);
    await expect.poll(listJobs, JOB_TIMEOUT).toEqual([failedJob, failedJob]);

    await server.restart();
    server.smsGateway.isFailing = false;
    await expect.poll(listJobs, JOB_TIMEOUT).toEqual([]);

    expect(listSmsTexts(server, CONTACT_PHONE)).toHaveLength(1);
    expect(listSmsTexts(server, operator.phone)).toHaveLength(1);
  });
});

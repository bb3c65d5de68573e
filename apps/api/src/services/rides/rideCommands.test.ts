import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { callApi, connectSocket } from '../../../test/apiClient';
import { buildCommand, fetchRide, recordDrive, sendCommand } from '../../../test/rideActions';
import { createRide } from '../../../test/rideFactories';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createDriver } from '../../../test/userFactories';
import { HOUR_MS, MINUTE_MS } from '../durations';

async function createFinishedRide(server: TestServer) {
  const { driver, ride } = await createRide(server, 'in_progress');
  await sendCommand(server, driver, ride, { type: 'finish' });
  return { driver, ride };
}

describe('ride transitions', () => {
  it.each([
    { stage: 'accepted', type: 'arrive', status: 'driver_arrived' },
    { stage: 'driver_arrived', type: 'start', status: 'in_progress' },
    { stage: 'in_progress', type: 'finish', status: 'completed' },
  ] as const)('tells the passenger of $status after $type', async ({ stage, type, status }) => {
    const server = await startTestServer();
    const { passenger, driver, ride } = await createRide(server, stage);
    const passengerSocket = await connectSocket(passenger);
    const driverSocket = await connectSocket(driver);

    await driverSocket.sendEvent('ride:command', buildCommand(server, ride, { type }));

    const snapshot = await passengerSocket.waitForEvent('ride:status');
    expect(snapshot.ride).toMatchObject({ status, version: ride.version + 1 });
  });

  it.each([
    { stage: 'accepted', type: 'start' },
    { stage: 'driver_arrived', type: 'finish' },
    { stage: 'in_progress', type: 'arrive' },
    { stage: 'in_progress', type: 'confirmPayment' },
    { stage: 'in_progress', type: 'reportUnpaid' },
    { stage: 'completed', type: 'start' },
  ] as const)('refuses $type on a ride that is $stage', async ({ stage, type }) => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, stage);

    const response = await sendCommand(server, driver, ride, { type, collectedFareCents: 910 });

    expect(response.body.error.code).toBe('RIDE_TRANSITION_INVALID');
  });

  it("refuses a driver's command from the passenger", async () => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, 'in_progress');

    const response = await sendCommand(server, passenger, ride, { type: 'finish' });

    expect(response.status).toBe(403);
  });

  it('refuses a command from an unrelated driver', async () => {
    const server = await startTestServer();
    const { ride } = await createRide(server, 'in_progress');

    const response = await sendCommand(server, await createDriver(server), ride, {
      type: 'finish',
    });

    expect(response.status).toBe(404);
  });

  it.each([
    { stage: 'driver_arrived', type: 'start', httpStatus: 403 },
    { stage: 'in_progress', type: 'finish', httpStatus: 200 },
  ] as const)("answers a suspended driver's $type with $httpStatus", async (testCase) => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, testCase.stage);
    await server.context.pool.query("UPDATE users SET status = 'suspended' WHERE role = 'driver'");

    const response = await sendCommand(server, driver, ride, { type: testCase.type });

    expect(response.status).toBe(testCase.httpStatus);
  });

  it("enqueues the learning of a completed ride's speeds", async () => {
    const server = await startTestServer();

    await createFinishedRide(server);

    const { rows } = await server.context.pool.query(
      'SELECT task_identifier AS name FROM graphile_worker.jobs',
    );
    expect(rows).toContainEqual({ name: 'learnRideSpeeds' });
  });
});

describe('repeated commands', () => {
  it('fault case 13: applies simultaneous repeats once and gives each the result', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'accepted');
    const body = buildCommand(server, ride, { type: 'arrive' });

    const responses = await Promise.all(
      [1, 2, 3].map(() => callApi(driver, apiRoutes.sendRideCommand, { body })),
    );

    const versions = responses.map((response) => response.body.ride.version);
    expect(versions).toEqual(Array(3).fill(ride.version + 1));
  });

  it('fault case 13: acknowledges a repeat after a restart and a later transition', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'accepted');
    const arrival = { type: 'arrive', clientId: crypto.randomUUID() } as const;
    await sendCommand(server, driver, ride, arrival);
    await sendCommand(server, driver, ride, { type: 'start' });
    await server.restart();

    const response = await sendCommand(server, driver, ride, arrival);

    expect(response.body.ride).toMatchObject({ status: 'in_progress', version: ride.version + 2 });
  });
});

describe('command times', () => {
  it.each([
    { tap: 'during the outage', tapOffsetMs: 4 * MINUTE_MS, expectedOffsetMs: 4 * MINUTE_MS },
    { tap: 'an hour behind', tapOffsetMs: -HOUR_MS, expectedOffsetMs: 0 },
    { tap: 'an hour ahead', tapOffsetMs: HOUR_MS, expectedOffsetMs: 10 * MINUTE_MS },
    { tap: '8 years ahead', tapOffsetMs: 8 * 365 * 24 * HOUR_MS, expectedOffsetMs: 10 * MINUTE_MS },
  ])('fault case 15: keeps a Finish dated $tap between Start and receipt', async (testCase) => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'in_progress');
    const startedAtMs = server.clock.getNowMs();
    await server.advanceTime(10 * MINUTE_MS);

    const response = await sendCommand(server, driver, ride, {
      type: 'finish',
      occurredAtMs: startedAtMs + testCase.tapOffsetMs,
    });

    expect(response.body.ride).toMatchObject({
      endedAtMs: startedAtMs + testCase.expectedOffsetMs,
      actualDurationS: testCase.expectedOffsetMs / 1000,
    });
  });

  it('fault case 23: bills a ride driven offline as if it had been online', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'accepted');
    await recordDrive(server, ride, { fromEastM: -600, toEastM: 0 });
    const outbox = [
      buildCommand(server, ride, { type: 'arrive' }),
      buildCommand(server, ride, { type: 'start' }),
    ];
    await recordDrive(server, ride, { fromEastM: 0, toEastM: 2000 });
    outbox.push(
      buildCommand(server, ride, { type: 'finish' }),
      buildCommand(server, ride, { type: 'confirmPayment', collectedFareCents: 910 }),
    );
    await server.advanceTime(6 * MINUTE_MS);

    for (const body of outbox) await callApi(driver, apiRoutes.sendRideCommand, { body });

    // R$ 4,00 + 2 km × R$ 1,80 + 200 s × R$ 0,30 a minute.
    expect(await fetchRide(driver, ride.id)).toMatchObject({
      finalFareCents: 860,
      collectedFareCents: 910,
    });
  });
});

describe('closing a ride', () => {
  it.each([
    { type: 'confirmPayment', payment: { paymentConfirmed: true, collectedFareCents: 900 } },
    { type: 'reportUnpaid', payment: { paymentConfirmed: false, collectedFareCents: null } },
  ] as const)('closes on $type', async ({ type, payment }) => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'completed');

    const response = await sendCommand(server, driver, ride, { type, collectedFareCents: 900 });

    expect(response.body.ride).toMatchObject({ ...payment, closedAtMs: server.clock.getNowMs() });
  });

  it.each([
    { elapsedMs: 30 * MINUTE_MS - 1, closedAtMs: null },
    { elapsedMs: 30 * MINUTE_MS, closedAtMs: expect.any(Number) },
  ])('closes unconfirmed only 30 min after Finish: $elapsedMs ms', async (testCase) => {
    const server = await startTestServer();
    const { driver, ride } = await createFinishedRide(server);

    await server.advanceTime(testCase.elapsedMs);

    expect(await fetchRide(driver, ride.id)).toMatchObject({
      closedAtMs: testCase.closedAtMs,
      paymentConfirmed: false,
    });
  });

  it('counts a payment that arrives after the automatic close', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createFinishedRide(server);
    await server.advanceTime(HOUR_MS);

    const response = await sendCommand(server, driver, ride, {
      type: 'confirmPayment',
      collectedFareCents: 910,
    });

    expect(response.body.ride).toMatchObject({ paymentConfirmed: true, collectedFareCents: 910 });
  });

  it('keeps the time of the automatic close after a late payment', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createFinishedRide(server);
    const expectedClosedAtMs = server.clock.getNowMs() + 30 * MINUTE_MS;
    await server.advanceTime(HOUR_MS);

    const response = await sendCommand(server, driver, ride, {
      type: 'confirmPayment',
      collectedFareCents: 910,
    });

    expect(response.body.ride.closedAtMs).toBe(expectedClosedAtMs);
  });

  it('keeps the first confirmed amount', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'closed');

    const response = await sendCommand(server, driver, ride, {
      type: 'confirmPayment',
      collectedFareCents: 100,
    });

    expect(response.body.ride.collectedFareCents).toBe(910);
  });
});

import { NO_SHOW_DELAY_MS } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../../test/apiClient';
import { raceForRide } from '../../../test/lockRaces';
import {
  createOfferedRide,
  listStoredAlerts,
  recordDrive,
  sendCommand,
} from '../../../test/rideActions';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { createOperator } from '../../../test/userFactories';

const CANCEL_WITH_REASON = { type: 'cancel', reason: 'other' } as const;
const CANCEL_FOR_NO_SHOW = { type: 'cancel', reason: 'passengerNoShow' } as const;

describe("passenger's cancellation", () => {
  it("closes the driver's pending offer", async () => {
    const server = await startTestServer();
    const { passenger, driver, ride, offer } = await createOfferedRide(server);
    const socket = await connectSocket(driver);

    await sendCommand(server, passenger, ride, { type: 'cancel' });

    expect(await socket.waitForEvent('offer:closed')).toEqual({ offerId: offer.id });
  });

  it('needs no reason before the arrival', async () => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, 'accepted');

    const response = await sendCommand(server, passenger, ride, { type: 'cancel' });

    expect(response.body.ride).toMatchObject({ status: 'cancelled', cancelledBy: 'passenger' });
  });

  it('needs a reason after the arrival', async () => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, 'driver_arrived');

    const response = await sendCommand(server, passenger, ride, { type: 'cancel' });

    expect(response.body.error.code).toBe('CANCEL_REASON_REQUIRED');
  });

  it('needs no reason when it was tapped before the arrival and delivered after it', async () => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, 'driver_arrived');
    const occurredAtMs = server.clock.getNowMs() - 1_000;

    const response = await sendCommand(server, passenger, ride, { type: 'cancel', occurredAtMs });

    expect(response.body.ride.status).toBe('cancelled');
  });

  it("refuses a driver's reason", async () => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, 'accepted');

    const response = await sendCommand(server, passenger, ride, CANCEL_FOR_NO_SHOW);

    expect(response.body.error.fields).toEqual({ reason: 'Invalid value.' });
  });

  it('completes a started ride at the distance and time so far', async () => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, 'in_progress');
    await recordDrive(server, ride, { fromEastM: 0, toEastM: 1000 });
    await server.advanceTime(60_000);

    const response = await sendCommand(server, passenger, ride, { type: 'cancel' });

    // R$ 4,00 + 1 km × R$ 1,80 + 160 s × R$ 0,30 a minute.
    expect(response.body.ride).toMatchObject({ status: 'completed', finalFareCents: 660 });
  });

  it('bills the elapsed share of the quoted distance when the ride has no trace', async () => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, 'in_progress');
    await server.advanceTime((ride.durationS * 1000) / 4);

    const response = await sendCommand(server, passenger, ride, { type: 'cancel' });

    expect(response.body.ride.actualDistanceM).toBe(ride.distanceM / 4);
  });

  it.each([
    { delayMs: 60_000, alertCount: 0 },
    { delayMs: 60_001, alertCount: 1 },
  ])('raises $alertCount alerts for an ending delivered $delayMs ms late', async (testCase) => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, 'in_progress');
    const occurredAtMs = server.clock.getNowMs();
    await server.advanceTime(testCase.delayMs);

    await sendCommand(server, passenger, ride, { type: 'cancel', occurredAtMs });

    expect(await listStoredAlerts(server)).toHaveLength(testCase.alertCount);
  });

  it('completes the ride when a simultaneous Start wins', async () => {
    const server = await startTestServer();
    const { passenger, driver, ride } = await createRide(server, 'driver_arrived');

    const [, cancellation] = await raceForRide(
      server,
      ride.id,
      () => sendCommand(server, driver, ride, { type: 'start' }),
      () => sendCommand(server, passenger, ride, CANCEL_WITH_REASON),
    );

    expect(cancellation.body.ride.status).toBe('completed');
  });

  it("keeps its fare when the driver's Finish arrives afterwards", async () => {
    const server = await startTestServer();
    const { passenger, driver, ride } = await createRide(server, 'in_progress');
    const ending = await sendCommand(server, passenger, ride, { type: 'cancel' });
    await server.advanceTime(5 * 60_000);

    const response = await sendCommand(server, driver, ride, { type: 'finish' });

    expect(response.body.ride).toEqual(ending.body.ride);
  });

  it('changes nothing on a completed ride', async () => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, 'completed');

    const response = await sendCommand(server, passenger, ride, CANCEL_WITH_REASON);

    expect(response.body.ride).toEqual(ride);
  });

  it.each(['arrive', 'start', 'finish', 'confirmPayment'] as const)(
    'fault case 24: stands, and refuses a queued %s with a non-retryable code',
    async (type) => {
      const server = await startTestServer();
      const { passenger, driver, ride } = await createRide(server, 'accepted');
      await sendCommand(server, passenger, ride, { type: 'cancel' });

      const response = await sendCommand(server, driver, ride, { type, collectedFareCents: 910 });

      expect(response.body.error.code).toBe('RIDE_CANCELLED');
    },
  );

  it('fault case 24: alerts the operators once when a queued Start follows it', async () => {
    const server = await startTestServer();
    const { passenger, driver, ride } = await createRide(server, 'driver_arrived');
    const socket = await connectSocket(await createOperator(server));
    await sendCommand(server, passenger, ride, CANCEL_WITH_REASON);

    await sendCommand(server, driver, ride, { type: 'start' });
    await sendCommand(server, driver, ride, { type: 'start' });

    expect(await socket.waitForEvent('operator:changed')).toEqual({ list: 'alerts' });
    expect(await listStoredAlerts(server)).toEqual([
      { kind: 'cancelledBeforeQueuedStart', userId: passenger.id },
    ]);
  });
});

describe("driver's cancellation", () => {
  it('needs a reason', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'accepted');

    const response = await sendCommand(server, driver, ride, { type: 'cancel' });

    expect(response.body.error.code).toBe('CANCEL_REASON_REQUIRED');
  });

  it('stores the reason and closes the ride', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'accepted');

    const response = await sendCommand(server, driver, ride, CANCEL_WITH_REASON);

    expect(response.body.ride).toMatchObject({
      cancelledBy: 'driver',
      cancelReason: 'other',
      closedAtMs: server.clock.getNowMs(),
    });
  });

  it.each([
    { stage: 'driver_arrived', alerts: [] },
    { stage: 'in_progress', alerts: [{ kind: 'cancelledAfterStart' }] },
  ] as const)('raises an alert only after Start: $stage', async ({ stage, alerts }) => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, stage);

    await sendCommand(server, driver, ride, CANCEL_WITH_REASON);

    expect(await listStoredAlerts(server)).toMatchObject(alerts);
  });

  it('alerts the operators when a queued Start follows it', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'driver_arrived');
    await sendCommand(server, driver, ride, CANCEL_WITH_REASON);

    await sendCommand(server, driver, ride, { type: 'start' });

    expect(await listStoredAlerts(server)).toEqual([
      { kind: 'cancelledBeforeQueuedStart', userId: driver.id },
    ]);
  });

  it.each([
    { waitMs: 299_999, httpStatus: 422 },
    { waitMs: 300_000, httpStatus: 200 },
  ])('answers a no-show $waitMs ms after the arrival with $httpStatus', async (testCase) => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'driver_arrived');
    await recordDrive(server, ride, { fromEastM: 0, toEastM: 0 });
    await server.advanceTime(testCase.waitMs);

    const response = await sendCommand(server, driver, ride, CANCEL_FOR_NO_SHOW);

    expect(response.status).toBe(testCase.httpStatus);
  });

  it('starts the no-show timer only once the driver is near the pickup', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'driver_arrived');
    await recordDrive(server, ride, { fromEastM: -3000, toEastM: 0 });

    const response = await sendCommand(server, driver, ride, CANCEL_FOR_NO_SHOW);

    expect(response.body.error.code).toBe('NO_SHOW_TOO_EARLY');
  });

  it('starts the no-show timer only once the driver has tapped Arrived', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'accepted');
    await recordDrive(server, ride, { fromEastM: 0, toEastM: 0 });
    await server.advanceTime(NO_SHOW_DELAY_MS);
    await sendCommand(server, driver, ride, { type: 'arrive' });

    const response = await sendCommand(server, driver, ride, CANCEL_FOR_NO_SHOW);

    expect(response.body.error.code).toBe('NO_SHOW_TOO_EARLY');
  });

  it('refuses a no-show after Start', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'in_progress');
    await recordDrive(server, ride, { fromEastM: 0, toEastM: 0 });
    await server.advanceTime(NO_SHOW_DELAY_MS);

    const response = await sendCommand(server, driver, ride, CANCEL_FOR_NO_SHOW);

    expect(response.status).toBe(422);
  });

  it('refuses a no-show from a driver who never came near the pickup', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'driver_arrived');
    await server.advanceTime(2 * NO_SHOW_DELAY_MS);

    const response = await sendCommand(server, driver, ride, CANCEL_FOR_NO_SHOW);

    expect(response.body.error.code).toBe('NO_SHOW_TOO_EARLY');
  });
});

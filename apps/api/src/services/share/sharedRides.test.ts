import { apiRoutes, type PartyRole, type Position } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { callApi } from '../../../test/apiClient';
import { sendCommand } from '../../../test/rideActions';
import { createRide, type TestRide } from '../../../test/rideFactories';
import { createNextSample, createSample, uploadSamples } from '../../../test/streamFactories';
import { getTestPosition } from '../../../test/testCity';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createDriver, createPassenger, setUserPosition } from '../../../test/userFactories';
import { insertEmergency } from '../../database/repositories/emergencies';
import { createShareToken } from './shareLinks';

const EMERGENCY_LINK_LIFETIME_MS = 2 * 60 * 60_000;

function requestShareLink({ passenger, ride }: Omit<TestRide, 'driver'>) {
  return callApi(passenger, apiRoutes.createShareLink, { params: { rideId: ride.id } });
}

function readLink(server: TestServer, token: string, knownRouteId?: number) {
  return callApi(server, apiRoutes.getSharedRide, { params: { token }, query: { knownRouteId } });
}

function finishRide(server: TestServer, { driver, ride }: TestRide) {
  return sendCommand(server, driver, ride, { type: 'finish' });
}

async function createSharedRide(server: TestServer, stage: 'accepted' | 'in_progress') {
  const testRide = await createRide(server, stage);
  const { route } = await server.context.tracking.publishRideChange(testRide.ride.id);
  const { body } = await requestShareLink(testRide);
  return { ...testRide, route, token: body.url.replace(/.*\//, '') };
}

async function createEmergencyLink(
  server: TestServer,
  testRide: TestRide,
  role: PartyRole,
  position: Position | null = null,
) {
  const linkToken = createShareToken();
  await insertEmergency(server.context.pool, {
    rideId: testRide.ride.id,
    userId: testRide[role].id,
    clientId: crypto.randomUUID(),
    createdAtMs: server.clock.getNowMs(),
    linkExpiresAtMs: server.clock.getNowMs() + EMERGENCY_LINK_LIFETIME_MS,
    notifiedContactCount: 0,
    position,
    linkToken,
  });
  return linkToken;
}

describe('creating a share link', () => {
  it('returns the same 128-bit link each time', async () => {
    const testRide = await createRide(await startTestServer(), 'accepted');

    const responses = await Promise.all([requestShareLink(testRide), requestShareLink(testRide)]);

    expect(responses[0].body.url).toMatch(/^https:\/\/pertinho\.test\/s\/[0-9a-f]{32}$/);
    expect(responses[1].body).toEqual(responses[0].body);
  });

  it("is refused for another passenger's ride", async () => {
    const server = await startTestServer();
    const { ride } = await createRide(server, 'accepted');

    const response = await requestShareLink({ ride, passenger: await createPassenger(server) });

    expect(response.status).toBe(404);
  });

  it('is refused after the ride', async () => {
    const testRide = await createRide(await startTestServer(), 'completed');

    const response = await requestShareLink(testRide);

    expect(response.body.error.code).toBe('RIDE_NOT_ACTIVE');
  });
});

describe('a share link', () => {
  it('shows the vehicle, the route and the ETA with no sign-in', async () => {
    const server = await startTestServer();
    const { token, driver, route } = await createSharedRide(server, 'in_progress');

    const { body } = await readLink(server, token);

    expect(body).toMatchObject({
      status: 'in_progress',
      driverFirstName: 'Carlos',
      vehicle: driver.vehicle,
      target: getTestPosition(2000, 0),
      route: { leg: 'destination' },
      tracking: { routeId: route?.id, etaS: expect.any(Number) },
    });
  });

  it('exposes no phone, surname or id of a party', async () => {
    const server = await startTestServer();
    const { token, driver, passenger } = await createSharedRide(server, 'in_progress');

    const text = JSON.stringify((await readLink(server, token)).body);

    const privateValues = [
      driver.phone,
      passenger.phone,
      driver.id,
      passenger.id,
      'Souza',
      'Alves',
    ];
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  });

  it('is neither cached nor indexed', async () => {
    const server = await startTestServer();
    const { token } = await createSharedRide(server, 'accepted');

    const { headers } = await readLink(server, token);

    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
  });

  it('omits a route that the page already has', async () => {
    const server = await startTestServer();
    const { token, route } = await createSharedRide(server, 'accepted');

    const { body } = await readLink(server, token, route?.id);

    expect(body).toMatchObject({ routeId: route?.id, route: null });
  });

  it('ends with the ride', async () => {
    const server = await startTestServer();
    const sharedRide = await createSharedRide(server, 'in_progress');

    await finishRide(server, sharedRide);

    expect((await readLink(server, sharedRide.token)).body).toEqual({ state: 'ended' });
  });

  it('stays ended after its revocation, even if the ride is shared again', async () => {
    const server = await startTestServer();
    const { token, passenger, ride } = await createSharedRide(server, 'in_progress');

    await callApi(passenger, apiRoutes.revokeShareLink, { params: { rideId: ride.id } });
    await requestShareLink({ passenger, ride });

    expect((await readLink(server, token)).body).toEqual({ state: 'ended' });
  });

  it.each([
    ['in_progress', 29_000, 'driver'],
    ['in_progress', 30_000, 'passenger'],
    ['accepted', 30_000, 'driver'],
  ] as const)(
    'of a ride that is %s, %i ms after the last driver sample, follows the %s',
    async (stage, ageMs, positionSource) => {
      const server = await startTestServer();
      const { token, passenger } = await createSharedRide(server, stage);
      server.clock.advanceTime(ageMs);

      await uploadSamples(passenger, [createSample(server, 300)]);

      expect((await readLink(server, token)).body).toMatchObject({ positionSource });
    },
  );
});

describe('an emergency link', () => {
  it.each(['passenger', 'driver'] as const)(
    "follows the alerting %s's phone after the ride ends",
    async (role) => {
      const server = await startTestServer();
      const driver = await createDriver(server, { online: false });
      const testRide = await createRide(server, 'completed', { driver });
      const token = await createEmergencyLink(server, testRide, role);
      const sample = createNextSample(server, 300);

      await uploadSamples(testRide[role], [sample]);

      expect((await readLink(server, token)).body).toMatchObject({
        emergency: { role },
        positionSource: role,
        tracking: { ts: sample.ts },
      });
    },
  );

  it('starts at the position that came with the alert', async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    const position = getTestPosition(300, 0);

    const token = await createEmergencyLink(server, testRide, 'passenger', position);

    expect((await readLink(server, token)).body).toMatchObject({
      positionSource: 'passenger',
      tracking: { lng: expect.closeTo(position.lng, 4) },
    });
  });

  it("does not show the phone's position from before the ride", async () => {
    const server = await startTestServer();
    const passenger = await createPassenger(server);
    await setUserPosition(server, passenger.id, getTestPosition(900, 900));
    server.clock.advanceTime(1);
    const testRide = await createRide(server, 'completed', { passenger });

    const token = await createEmergencyLink(server, testRide, 'passenger');

    expect((await readLink(server, token)).body).toMatchObject({ state: 'live', tracking: null });
  });

  it("shows the driver's stream without a position from the passenger's phone", async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    const token = await createEmergencyLink(server, testRide, 'passenger');
    const sample = createNextSample(server, -550);

    await uploadSamples(testRide.driver, [sample]);

    const expectedPosition = { positionSource: 'driver', tracking: { ts: sample.ts } };
    expect((await readLink(server, token)).body).toMatchObject(expectedPosition);
  });

  it("does not follow the driver past the end of a passenger's ride", async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    const token = await createEmergencyLink(server, testRide, 'passenger');
    const lastRideSample = createNextSample(server, -550);
    await uploadSamples(testRide.driver, [lastRideSample]);
    await finishRide(server, testRide);

    await uploadSamples(testRide.driver, [createNextSample(server, -500)]);

    expect((await readLink(server, token)).body).toMatchObject({
      tracking: { ts: lastRideSample.ts },
    });
  });

  it('does not show where the driver went between Finish and its late delivery', async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    const { driver, ride } = testRide;
    const token = await createEmergencyLink(server, testRide, 'passenger');
    const lastRideSample = createNextSample(server, -550);
    await uploadSamples(driver, [lastRideSample, createNextSample(server, -500)]);

    await sendCommand(server, driver, ride, { type: 'finish', occurredAtMs: lastRideSample.ts });

    expect((await readLink(server, token)).body).toMatchObject({
      tracking: { ts: lastRideSample.ts },
    });
  });

  it('ends at its expiry', async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    const token = await createEmergencyLink(server, testRide, 'passenger');

    server.clock.advanceTime(EMERGENCY_LINK_LIFETIME_MS);

    expect((await readLink(server, token)).body).toEqual({ state: 'ended' });
  });
});

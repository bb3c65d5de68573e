import { createRouteLine } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../../test/apiClient';
import { runBehindTransaction } from '../../../test/lockRaces';
import {
  createOfferedRide,
  fetchOffer,
  getOffer,
  requestQuote,
  requestRide,
  respondToOffer,
  startSearch,
} from '../../../test/rideActions';
import { createRide } from '../../../test/rideFactories';
import { getTestPosition } from '../../../test/testCity';
import { startTestServer, testRoutingEngine, type TestServer } from '../../../test/testServer';
import { createDriver, createPassenger } from '../../../test/userFactories';
import { RoutingError, type RoutingEngine } from '../../adapters/routingEngine';

const NEAR_POSITION = getTestPosition(-400, 0);
const FAR_POSITION = getTestPosition(-1000, 0);

async function searchAmongTwoDrivers(findApproaches: RoutingEngine['findApproaches']) {
  const server = await startTestServer({ routingEngine: { ...testRoutingEngine, findApproaches } });
  const farDriver = await createDriver(server, { position: FAR_POSITION });
  const nearDriver = await createDriver(server, { position: NEAR_POSITION });
  await startSearch(server);
  return {
    hasNearOffer: (await fetchOffer(nearDriver)) !== null,
    hasFarOffer: (await fetchOffer(farDriver)) !== null,
  };
}

async function requestSimultaneously(server: TestServer, requestCount: number) {
  const requests = [];
  for (let index = 0; index < requestCount; index++) {
    const passenger = await createPassenger(server);
    requests.push({ passenger, quoteId: (await requestQuote(passenger)).body.id });
  }
  return Promise.all(requests.map(({ passenger, quoteId }) => requestRide(passenger, { quoteId })));
}

describe('first offer', () => {
  it('reaches the driver with the fare, the route and the approach', async () => {
    const server = await startTestServer();
    const socket = await connectSocket(await createDriver(server));

    const { ride, quote } = await startSearch(server);

    expect(await socket.waitForEvent('offer:new')).toMatchObject({
      rideId: ride.id,
      estimatedFareCents: ride.estimatedFareCents,
      paymentMethod: 'cash',
      polyline: quote.polyline,
      pickupDistanceM: expect.closeTo(600, -2),
    });
  });

  it('is pushed on the offer channel', async () => {
    const server = await startTestServer();

    const { driver } = await createOfferedRide(server);

    expect(server.pushSender.notifications).toMatchObject([{ userId: driver.id, kind: 'offer' }]);
  });

  it.each(['id', 'name', 'phone'] as const)("omits the passenger's %s", async (field) => {
    const { offer, passenger } = await createOfferedRide(await startTestServer());

    expect(JSON.stringify(offer)).not.toContain(passenger[field]);
  });
});

describe('choice of driver', () => {
  it('offers the ride to the nearest driver only', async () => {
    const offers = await searchAmongTwoDrivers(testRoutingEngine.findApproaches);

    expect(offers).toEqual({ hasNearOffer: true, hasFarOffer: false });
  });

  it('prefers a shorter driving time to a shorter straight line', async () => {
    const offers = await searchAmongTwoDrivers(async (_cityId, origins, target) =>
      origins.map((origin) => ({
        line: createRouteLine([origin, target]),
        elapsedTimesS: [0, origin.lng === NEAR_POSITION.lng ? 600 : 60],
        signalOffsetsM: [],
      })),
    );

    expect(offers).toEqual({ hasNearOffer: false, hasFarOffer: true });
  });

  it('falls back to the straight line when routing fails', async () => {
    const offers = await searchAmongTwoDrivers(() => Promise.reject(new RoutingError('noRoute')));

    expect(offers).toEqual({ hasNearOffer: true, hasFarOffer: false });
  });

  it.each([
    { condition: 'offline', options: { online: false } },
    { condition: 'not approved', options: { approval: 'pending' } },
    { condition: 'in another category', options: { category: 'moto' } },
    { condition: 'outside the search radius', options: { position: getTestPosition(-2400, 2000) } },
    { condition: 'without a location sample', options: { position: null } },
  ] as const)('skips a driver who is $condition', async ({ options }) => {
    const server = await startTestServer();
    const driver = await createDriver(server, options);

    await startSearch(server);

    expect(await fetchOffer(driver)).toBeNull();
  });

  it('skips a driver of another city', async () => {
    const server = await startTestServer();
    const driver = await createDriver(server);
    await server.context.pool.query(`
      WITH city AS (
        INSERT INTO cities (name, state, center_lat, center_lng, radius_km, time_zone)
        VALUES ('Vizinha', 'GO', -17.9, -50.9, 20, 'America/Sao_Paulo') RETURNING id)
      UPDATE users SET city_id = city.id FROM city`);

    await startSearch(server);

    expect(await fetchOffer(driver)).toBeNull();
  });

  it.each([
    { stage: 'accepted', hasOffer: false },
    { stage: 'completed', hasOffer: false },
    { stage: 'closed', hasOffer: true },
  ] as const)('offers to a driver whose ride is $stage: $hasOffer', async ({ stage, hasOffer }) => {
    const server = await startTestServer();
    const { driver } = await createRide(server, stage);

    await startSearch(server);

    expect((await fetchOffer(driver)) !== null).toBe(hasOffer);
  });

  it.each([
    { sampleAgeMs: 59_999, hasOffer: true },
    { sampleAgeMs: 60_000, hasOffer: false },
  ])(
    'fault case 1: offers to a driver last seen $sampleAgeMs ms ago: $hasOffer',
    async (testCase) => {
      const server = await startTestServer();
      const driver = await createDriver(server);
      await connectSocket(driver);
      await server.advanceTime(testCase.sampleAgeMs);

      await startSearch(server);

      expect((await fetchOffer(driver)) !== null).toBe(testCase.hasOffer);
    },
  );

  it.each([
    {
      change: 'goes offline',
      text: 'UPDATE driver_profiles SET online = false WHERE user_id = $1',
    },
    { change: 'is suspended', text: "UPDATE users SET status = 'suspended' WHERE id = $1" },
  ])('skips a driver who $change while the offer is prepared', async ({ text }) => {
    const server = await startTestServer();
    const driver = await createDriver(server);

    await runBehindTransaction(server, { text, values: [driver.id] }, () => startSearch(server));

    expect(await fetchOffer(driver)).toBeNull();
  });

  it('gives 5 drivers one distinct ride each out of 50 simultaneous requests', async () => {
    const server = await startTestServer();
    const drivers = await Promise.all(Array.from({ length: 5 }, () => createDriver(server)));

    const requests = await requestSimultaneously(server, 50);
    const acceptances = await Promise.all(
      drivers.map(async (driver) => respondToOffer(driver, await getOffer(driver), 'accepted')),
    );

    const rides = acceptances.map(({ body }) => body.snapshot?.ride);
    expect(requests.map((response) => response.status)).toEqual(Array(50).fill(200));
    expect(server.pushSender.notifications).toHaveLength(5);
    expect(rides.map((ride) => ride?.driver?.id)).toEqual(drivers.map((driver) => driver.id));
    expect(new Set(rides.map((ride) => ride?.id)).size).toBe(5);
  });
});

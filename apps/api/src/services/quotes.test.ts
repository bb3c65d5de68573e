import { apiRoutes, calculateFareCents, getMaxFareCents } from '@pertinho/shared';
import { describe, expect, it, onTestFinished } from 'vitest';
import { callApi } from '../../test/apiClient';
import { requestQuote } from '../../test/rideActions';
import { getTestAddress, getTestPosition } from '../../test/testCity';
import { TEST_FARE_RULE, startTestServer, testRoutingEngine } from '../../test/testServer';
import { createDriver, createPassenger } from '../../test/userFactories';
import { RoutingError } from '../adapters/routingEngine';

describe('POST /quotes', () => {
  it('prices each category by the formula on the routed distance and time', async () => {
    const passenger = await createPassenger(await startTestServer());

    const { body: quote } = await requestQuote(passenger, {
      destination: getTestAddress(1200, 800),
    });

    const estimatedFareCents = calculateFareCents(TEST_FARE_RULE, quote.distanceM, quote.durationS);
    const fares = { estimatedFareCents, maxFareCents: getMaxFareCents(estimatedFareCents) };
    expect(quote.distanceM).toBeCloseTo(2000, -2);
    expect(quote.options).toMatchObject([
      { category: 'moto', ...fares },
      { category: 'car', ...fares },
      { category: 'car_plus', ...fares },
    ]);
  });

  it.each([0, 200])('charges the minimum for a ride of %i m', async (eastM) => {
    const passenger = await createPassenger(await startTestServer());

    const { body: quote } = await requestQuote(passenger, {
      destination: getTestAddress(eastM, 0),
    });

    expect(quote.options[0]?.estimatedFareCents).toBe(TEST_FARE_RULE.minimumCents);
  });

  it('omits an inactive category', async () => {
    const server = await startTestServer();
    await server.context.pool.query("UPDATE fare_rules SET active = false WHERE category = 'moto'");

    const { body: quote } = await requestQuote(await createPassenger(server));

    expect(quote.options.map((option) => option.category)).toEqual(['car', 'car_plus']);
  });

  it("gives each category its nearest driver's ETA, or none", async () => {
    const server = await startTestServer();
    const nearestPosition = getTestPosition(-400, 0);
    await createDriver(server, { position: getTestPosition(-2000, 0) });
    await createDriver(server, { position: nearestPosition });
    const [approach] = await server.context.routePlanner.estimateApproaches(
      server.cityId,
      [nearestPosition],
      getTestPosition(0, 0),
    );

    const { body: quote } = await requestQuote(await createPassenger(server));

    const pickupEtasS = quote.options.map((option) => option.pickupEtaS);
    expect(pickupEtasS).toEqual([null, approach?.durationS, null]);
  });

  it.each(['pickup', 'destination'])("refuses a %s outside the city's radius", async (field) => {
    const passenger = await createPassenger(await startTestServer());

    const response = await requestQuote(passenger, { [field]: getTestAddress(5100, 0) });

    expect(response.body.error).toEqual({
      code: 'OUTSIDE_SERVICE_AREA',
      message: 'Outside service area',
    });
  });

  it.each(['pickup', 'destination'])('refuses a %s over 500 m from any road', async (field) => {
    const passenger = await createPassenger(await startTestServer());

    const response = await requestQuote(passenger, { [field]: getTestAddress(-3800, 0) });

    expect(response.body.error.code).toBe('NO_ROAD_NEARBY');
  });

  it('refuses two addresses that no road connects', async () => {
    const findRouteOptions = () => Promise.reject(new RoutingError('noRoute'));
    const server = await startTestServer({
      routingEngine: { ...testRoutingEngine, findRouteOptions },
    });

    const response = await requestQuote(await createPassenger(server));

    expect(response.body.error.code).toBe('NO_ROUTE');
  });

  it('refuses a city with no active fare rule', async () => {
    const server = await startTestServer();
    await server.context.pool.query('UPDATE fare_rules SET active = false');

    const response = await requestQuote(await createPassenger(server));

    expect(response.body.error.code).toBe('NO_ACTIVE_CATEGORY');
  });

  it('refuses an inactive city', async () => {
    const server = await startTestServer();
    const { pool } = server.context;
    await pool.query('UPDATE cities SET active = false');
    // The reset between tests keeps the cities.
    onTestFinished(async () => void (await pool.query('UPDATE cities SET active = true')));

    const response = await requestQuote(await createPassenger(server));

    expect(response.body.error.code).toBe('NO_ACTIVE_CATEGORY');
  });

  it('names the field of an invalid coordinate', async () => {
    const passenger = await createPassenger(await startTestServer());
    const address = getTestAddress(0, 0);

    const response = await callApi(passenger, apiRoutes.createQuote, {
      body: { pickup: { ...address, lat: 300 }, destination: address },
    });

    expect(response.body.error.fields).toEqual({ 'pickup.lat': 'Invalid value.' });
  });

  it.each([
    { ageMs: 5 * 60_000 - 1, expectedCount: 1 },
    { ageMs: 5 * 60_000, expectedCount: 0 },
  ])('stores $expectedCount quotes after $ageMs ms', async ({ ageMs, expectedCount }) => {
    const server = await startTestServer();
    await requestQuote(await createPassenger(server));

    await server.advanceTime(ageMs);

    const { rowCount } = await server.context.pool.query('SELECT id FROM quotes');
    expect(rowCount).toBe(expectedCount);
  });
});

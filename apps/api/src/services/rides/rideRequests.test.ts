import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { callApi } from '../../../test/apiClient';
import { runBehindTransaction } from '../../../test/lockRaces';
import { requestQuote, requestRide, startSearch } from '../../../test/rideActions';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { createDriver, createPassenger } from '../../../test/userFactories';

async function createQuotedPassenger() {
  const server = await startTestServer();
  const passenger = await createPassenger(server);
  const { body: quote } = await requestQuote(passenger);
  return { server, passenger, quote };
}

describe('POST /rides', () => {
  it('keeps the quoted fare after the fare rule changes', async () => {
    const { server, passenger, quote } = await createQuotedPassenger();
    await server.context.pool.query('UPDATE fare_rules SET base_cents = 5000');

    const response = await requestRide(passenger, { quoteId: quote.id, category: 'moto' });

    expect(response.body.ride).toMatchObject({
      status: 'requested',
      category: 'moto',
      estimatedFareCents: quote.options[0]?.estimatedFareCents,
    });
  });

  it('refuses a quote after 5 minutes, also before its deletion has run', async () => {
    const { server, passenger, quote } = await createQuotedPassenger();
    server.clock.advanceTime(5 * 60_000);

    const response = await requestRide(passenger, { quoteId: quote.id });

    expect(response.body.error.code).toBe('QUOTE_EXPIRED');
  });

  it("refuses another passenger's quote", async () => {
    const { server, quote } = await createQuotedPassenger();

    const response = await requestRide(await createPassenger(server), { quoteId: quote.id });

    expect(response.body.error.code).toBe('QUOTE_EXPIRED');
  });

  it('refuses a category that the quote did not offer', async () => {
    const server = await startTestServer();
    const passenger = await createPassenger(server);
    await server.context.pool.query("UPDATE fare_rules SET active = false WHERE category = 'moto'");
    const { body: quote } = await requestQuote(passenger);

    const response = await requestRide(passenger, { quoteId: quote.id, category: 'moto' });

    expect(response.body.error.code).toBe('CATEGORY_UNAVAILABLE');
  });

  it('refuses a second ride while one is active', async () => {
    const { passenger, quote } = await startSearch(await startTestServer());

    const response = await requestRide(passenger, { quoteId: quote.id });

    expect(response.body.error.code).toBe('RIDE_ACTIVE');
  });

  it('accepts a request before the driver closes the previous ride', async () => {
    const { server, passenger, quote } = await createQuotedPassenger();
    await createRide(server, 'completed', { passenger });

    const response = await requestRide(passenger, { quoteId: quote.id });

    expect(response.body.ride.status).toBe('requested');
  });

  it('fault case 13: answers simultaneous repeats of a request with one ride', async () => {
    const { passenger, quote } = await createQuotedPassenger();
    const request = { quoteId: quote.id, clientId: crypto.randomUUID() };

    const responses = await Promise.all([1, 2, 3].map(() => requestRide(passenger, request)));

    expect(new Set(responses.map((response) => response.body.ride.id)).size).toBe(1);
  });

  it('fault case 13: answers a repeat with the first ride after the quote has expired', async () => {
    const { server, passenger, quote } = await createQuotedPassenger();
    const request = { quoteId: quote.id, clientId: crypto.randomUUID() };
    const firstResponse = await requestRide(passenger, request);
    server.clock.advanceTime(5 * 60_000);

    const response = await requestRide(passenger, request);

    expect(response.body.ride.id).toBe(firstResponse.body.ride.id);
  });

  it.each([
    { status: 'suspended', code: 'ACCOUNT_SUSPENDED' },
    { status: 'deleted', code: 'UNAUTHENTICATED' },
  ])('refuses a passenger who is $status during the request', async ({ status, code }) => {
    const { server, passenger, quote } = await createQuotedPassenger();

    const response = await runBehindTransaction(
      server,
      { text: 'UPDATE users SET status = $2 WHERE id = $1', values: [passenger.id, status] },
      () => requestRide(passenger, { quoteId: quote.id }),
    );

    expect(response.body.error.code).toBe(code);
  });
});

describe('GET /rides/:rideId', () => {
  it.each([
    { role: 'passenger', createUser: createPassenger },
    { role: 'driver', createUser: createDriver },
  ])('hides the ride from an unrelated $role', async ({ createUser }) => {
    const server = await startTestServer();
    const { ride } = await createRide(server, 'accepted');

    const response = await callApi(await createUser(server), apiRoutes.getRideSnapshot, {
      params: { rideId: ride.id },
    });

    expect(response.status).toBe(404);
  });

  it('hides the ride from a driver who only has its offer', async () => {
    const server = await startTestServer();
    const driver = await createDriver(server);
    const { ride } = await startSearch(server);

    const response = await callApi(driver, apiRoutes.getRideSnapshot, {
      params: { rideId: ride.id },
    });

    expect(response.status).toBe(404);
  });
});

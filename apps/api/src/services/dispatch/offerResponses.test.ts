import { OFFER_TIMEOUT_MS } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../../test/apiClient';
import { raceForRide, runBehindTransaction } from '../../../test/lockRaces';
import {
  createOfferedRide,
  fetchOffer,
  fetchRide,
  fetchUserState,
  respondToOffer,
  sendCommand,
} from '../../../test/rideActions';
import { startTestServer } from '../../../test/testServer';
import { createDriver } from '../../../test/userFactories';
import { advanceSearch } from './search';

describe('accepting an offer', () => {
  it("shows the passenger the driver's name and vehicle", async () => {
    const { passenger, driver, offer } = await createOfferedRide(await startTestServer());
    const passengerSocket = await connectSocket(passenger);
    const driverSocket = await connectSocket(driver);

    await driverSocket.sendEvent('offer:respond', { offerId: offer.id, response: 'accepted' });

    expect((await passengerSocket.waitForEvent('ride:status')).ride).toMatchObject({
      status: 'accepted',
      driver: { name: driver.name },
      vehicle: driver.vehicle,
    });
  });

  it('works after a restart during the offer', async () => {
    const server = await startTestServer();
    const { driver, offer } = await createOfferedRide(server);
    await server.restart();

    const response = await respondToOffer(driver, offer, 'accepted');

    expect(response.body.snapshot?.ride.status).toBe('accepted');
  });

  it('fault case 13: answers a repeat with the first result, also past the expiry', async () => {
    const server = await startTestServer();
    const { driver, offer } = await createOfferedRide(server);
    const firstResponse = await respondToOffer(driver, offer, 'accepted');
    await server.advanceTime(2 * OFFER_TIMEOUT_MS);

    const response = await respondToOffer(driver, offer, 'accepted');

    expect(response.body.snapshot?.ride).toEqual(firstResponse.body.snapshot?.ride);
  });

  it("is refused for another driver's offer", async () => {
    const server = await startTestServer();
    const { offer } = await createOfferedRide(server);

    const response = await respondToOffer(await createDriver(server), offer, 'accepted');

    expect(response.status).toBe(404);
  });

  it('is refused at the expiry, also before the expiry job has run', async () => {
    const server = await startTestServer();
    const { driver, offer } = await createOfferedRide(server);
    server.clock.advanceTime(OFFER_TIMEOUT_MS);

    const response = await respondToOffer(driver, offer, 'accepted');

    expect(response.body.error.code).toBe('OFFER_UNAVAILABLE');
  });

  it('is refused for a driver who is suspended during the request', async () => {
    const server = await startTestServer();
    const { driver, offer } = await createOfferedRide(server);

    const response = await runBehindTransaction(
      server,
      { text: "UPDATE users SET status = 'suspended' WHERE id = $1", values: [driver.id] },
      () => respondToOffer(driver, offer, 'accepted'),
    );

    expect(response.body.error.code).toBe('ACCOUNT_SUSPENDED');
  });
});

describe('declining an offer', () => {
  it('offers the ride to the next driver at once', async () => {
    const server = await startTestServer();
    const { driver, offer, ride } = await createOfferedRide(server);
    const nextDriver = await createDriver(server);

    await respondToOffer(driver, offer, 'declined');

    expect(await fetchOffer(nextDriver)).toMatchObject({ rideId: ride.id });
  });
});

describe('races for one ride', () => {
  it.each([
    ['accepted', 'declined'],
    ['declined', 'accepted'],
  ] as const)('counts %s and refuses the %s that follows it', async (first, second) => {
    const server = await startTestServer();
    const { driver, offer, ride } = await createOfferedRide(server);

    const [firstResponse, secondResponse] = await raceForRide(
      server,
      ride.id,
      () => respondToOffer(driver, offer, first),
      () => respondToOffer(driver, offer, second),
    );

    expect(firstResponse.status).toBe(200);
    expect(secondResponse.body.error.code).toBe('OFFER_UNAVAILABLE');
  });

  it('leaves the driver with no ride when the cancellation wins', async () => {
    const server = await startTestServer();
    const { passenger, driver, offer, ride } = await createOfferedRide(server);

    const [cancellation, acceptance] = await raceForRide(
      server,
      ride.id,
      () => sendCommand(server, passenger, ride, { type: 'cancel' }),
      () => respondToOffer(driver, offer, 'accepted'),
    );

    expect(cancellation.body.ride).toMatchObject({ status: 'cancelled', driver: null });
    expect(acceptance.body.error.code).toBe('OFFER_UNAVAILABLE');
  });

  it('shows both parties the same cancelled ride when the acceptance wins', async () => {
    const server = await startTestServer();
    const { passenger, driver, offer, ride } = await createOfferedRide(server);

    const [, cancellation] = await raceForRide(
      server,
      ride.id,
      () => respondToOffer(driver, offer, 'accepted'),
      () => sendCommand(server, passenger, ride, { type: 'cancel' }),
    );

    expect(cancellation.body.ride.status).toBe('cancelled');
    expect((await fetchUserState(driver, ride.id)).snapshot?.ride).toEqual(cancellation.body.ride);
  });

  it('sends no further offer when the acceptance wins against the expiry job', async () => {
    const server = await startTestServer();
    const { passenger, driver, offer, ride } = await createOfferedRide(server);
    const nextDriver = await createDriver(server);
    server.clock.advanceTime(OFFER_TIMEOUT_MS - 1);

    await raceForRide(
      server,
      ride.id,
      () => respondToOffer(driver, offer, 'accepted'),
      () => advanceSearch(server.context, ride.id),
    );
    await server.advanceTime(1);

    expect((await fetchRide(passenger, ride.id)).driver?.id).toBe(driver.id);
    expect(await fetchOffer(nextDriver)).toBeNull();
  });

  it('keeps searching when the offer expires while the acceptance waits', async () => {
    const server = await startTestServer();
    const { passenger, driver, offer, ride } = await createOfferedRide(server);

    const [acceptance] = await raceForRide(
      server,
      ride.id,
      () => respondToOffer(driver, offer, 'accepted'),
      () => server.advanceTime(OFFER_TIMEOUT_MS),
    );

    expect(acceptance.body.error.code).toBe('OFFER_UNAVAILABLE');
    expect(await fetchRide(passenger, ride.id)).toMatchObject({
      status: 'requested',
      driver: null,
    });
  });
});

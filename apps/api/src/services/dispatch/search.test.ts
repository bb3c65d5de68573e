import { OFFER_TIMEOUT_MS, SEARCH_TIMEOUT_MS } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../../test/apiClient';
import {
  createOfferedRide,
  fetchOffer,
  fetchRide,
  fetchUserState,
  getOffer,
  respondToOffer,
  sendCommand,
  startSearch,
} from '../../../test/rideActions';
import { getTestPosition } from '../../../test/testCity';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createDriver, setUserPosition, type TestDriver } from '../../../test/userFactories';
import { withdrawPendingOffer } from './offerWithdrawal';

async function ignoreOffers(server: TestServer, driver: TestDriver, offerCount: number) {
  for (let index = 0; index < offerCount; index++) {
    const { passenger, ride } = await startSearch(server);
    await server.advanceTime(OFFER_TIMEOUT_MS);
    await sendCommand(server, passenger, ride, { type: 'cancel' });
    await setUserPosition(server, driver.id, getTestPosition(-600, 0));
  }
}

/** Simulates a killed worker, whose locked job does not run. */
async function deleteNextSearchJob({ context }: TestServer) {
  await context.pool.query(`
    DELETE FROM graphile_worker._private_jobs WHERE id = (
      SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'advanceSearch'
      ORDER BY run_at LIMIT 1)`);
}

describe('offer timeout', () => {
  it('keeps an offer open until its 20 s have passed', async () => {
    const server = await startTestServer();
    const { driver, offer } = await createOfferedRide(server);

    await server.advanceTime(19_999);

    expect(await fetchOffer(driver)).toEqual(offer);
  });

  it('tells the driver that the offer expired', async () => {
    const server = await startTestServer();
    const { driver, offer } = await createOfferedRide(server);
    const socket = await connectSocket(driver);

    await server.advanceTime(20_000);

    expect(await socket.waitForEvent('offer:closed')).toEqual({ offerId: offer.id });
  });

  it('moves to the next driver after a restart during the offer', async () => {
    const server = await startTestServer();
    const { ride } = await createOfferedRide(server);
    const nextDriver = await createDriver(server);

    await server.restart();
    await server.advanceTime(OFFER_TIMEOUT_MS);

    expect(await fetchOffer(nextDriver)).toMatchObject({ rideId: ride.id });
  });

  it('moves to the next driver within 5 s when the worker of the expiry job is killed', async () => {
    const server = await startTestServer();
    const { ride } = await createOfferedRide(server);
    const nextDriver = await createDriver(server);

    await deleteNextSearchJob(server);
    await server.advanceTime(OFFER_TIMEOUT_MS + 5_000);

    expect(await fetchOffer(nextDriver)).toMatchObject({ rideId: ride.id });
  });

  it('does not offer a ride to the same driver twice', async () => {
    const server = await startTestServer();
    const { driver } = await createOfferedRide(server);

    await server.advanceTime(OFFER_TIMEOUT_MS + 10_000);

    expect(await fetchOffer(driver)).toBeNull();
  });
});

describe('search timeout', () => {
  it.each([
    { elapsedMs: 119_999, status: 'requested' },
    { elapsedMs: 120_000, status: 'no_driver' },
  ])('leaves an unanswered ride $status after $elapsedMs ms', async ({ elapsedMs, status }) => {
    const server = await startTestServer();
    const { passenger, ride } = await createOfferedRide(server);

    await server.advanceTime(elapsedMs);

    expect((await fetchRide(passenger, ride.id)).status).toBe(status);
  });

  it('tells the passenger that no driver was found', async () => {
    const server = await startTestServer();
    const { passenger } = await startSearch(server);
    const socket = await connectSocket(passenger);

    await server.advanceTime(SEARCH_TIMEOUT_MS);

    expect((await socket.waitForEvent('ride:status')).ride.status).toBe('no_driver');
  });

  it('finds a driver who becomes eligible during the search', async () => {
    const server = await startTestServer();
    const { ride } = await startSearch(server);
    await server.advanceTime(60_000);
    const driver = await createDriver(server);

    await server.advanceTime(2_000);

    expect(await fetchOffer(driver)).toMatchObject({ rideId: ride.id });
  });

  it('shortens an offer that would outlast the search', async () => {
    const server = await startTestServer();
    const { ride } = await startSearch(server);
    await server.advanceTime(108_000);
    const driver = await createDriver(server);

    await server.advanceTime(2_000);

    expect((await getOffer(driver)).expiresAtMs).toBe(ride.requestedAtMs + SEARCH_TIMEOUT_MS);
  });

  it('ends the search once five drivers have declined, with a sixth available', async () => {
    const server = await startTestServer();
    const drivers = await Promise.all(
      [200, 400, 600, 800, 1000, 1200].map((westM) =>
        createDriver(server, { position: getTestPosition(-westM, 0) }),
      ),
    );
    const { passenger, ride } = await startSearch(server);

    for (const driver of drivers.slice(0, 5)) {
      await respondToOffer(driver, await getOffer(driver), 'declined');
    }

    expect((await fetchRide(passenger, ride.id)).status).toBe('no_driver');
  });
});

describe('unresponsive driver', () => {
  it.each([
    { offerCount: 2, profile: { online: true, offlineReason: null } },
    { offerCount: 3, profile: { online: false, offlineReason: 'offersExpired' } },
  ])('has online $profile.online after $offerCount expired offers', async (testCase) => {
    const server = await startTestServer();
    const driver = await createDriver(server);

    await ignoreOffers(server, driver, testCase.offerCount);

    expect((await fetchUserState(driver)).driverProfile).toMatchObject(testCase.profile);
  });

  it('is told of being set offline', async () => {
    const server = await startTestServer();
    const driver = await createDriver(server);
    const socket = await connectSocket(driver);

    await ignoreOffers(server, driver, 3);

    expect(await socket.waitForEvent('account:changed')).toBeNull();
    expect(server.pushSender.notifications.at(-1)).toMatchObject({
      userId: driver.id,
      kind: 'account',
      title: 'Você ficou offline',
    });
  });

  it('stays online when a response interrupts the expired offers', async () => {
    const server = await startTestServer();
    const driver = await createDriver(server);
    await ignoreOffers(server, driver, 2);
    await startSearch(server);
    await respondToOffer(driver, await getOffer(driver), 'declined');

    await ignoreOffers(server, driver, 2);

    expect((await fetchUserState(driver)).driverProfile?.online).toBe(true);
  });
});

describe('withdrawPendingOffer', () => {
  it('moves the offer to the next driver at once', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createOfferedRide(server);
    const nextDriver = await createDriver(server);

    await withdrawPendingOffer(server.context, driver.id);

    expect(await fetchOffer(driver)).toBeNull();
    expect(await fetchOffer(nextDriver)).toMatchObject({ rideId: ride.id });
  });
});

import { apiRoutes, type Ride, type RideCommand } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { callApi, connectSocket, type TestSocket } from '../../apps/api/test/apiClient';
import {
  getOffer,
  requestQuote,
  requestRide,
  respondToOffer,
  sendCommand,
} from '../../apps/api/test/rideActions';
import { createRide } from '../../apps/api/test/rideFactories';
import { listTraceTimes, uploadSamples } from '../../apps/api/test/streamFactories';
import { getTestPosition } from '../../apps/api/test/testCity';
import { createDriver, createPassenger } from '../../apps/api/test/userFactories';
import { connectPhone, waitUntil } from '../network/testPhone';
import { startCluster } from './testCluster';

type Cluster = Awaited<ReturnType<typeof startClusterWithParties>>;

async function startClusterWithParties() {
  const cluster = await startCluster();
  const { seedServer, passengerProcess, driverProcess } = cluster;
  const driver = await createDriver(seedServer, { position: getTestPosition(0, 0) });
  return {
    ...cluster,
    passenger: { ...(await createPassenger(seedServer)), url: passengerProcess.url },
    driver: { ...driver, url: driverProcess.url },
  };
}

/** Moves the ride and the driver's position back in time, so that a test need not drive for real. */
async function backdateRide({ seedServer }: Cluster, durationMs: number): Promise<number> {
  const startMs = Date.now() - durationMs;
  await seedServer.context.pool.query(
    `WITH position AS (UPDATE user_positions SET sampled_at = $1)
     UPDATE rides SET requested_at = $1, accepted_at = $1`,
    [new Date(startMs)],
  );
  return startMs;
}

/** Brings forward the expiry of the pending offer and its job, so that a test need not wait. */
async function backdateOfferExpiry({ seedServer }: Cluster): Promise<void> {
  await seedServer.context.pool.query(`
    UPDATE ride_offers SET expires_at = sent_at;
    SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    FROM graphile_worker.jobs WHERE task_identifier = 'advanceSearch'`);
}

async function startClusterWithRide() {
  const cluster = await startClusterWithParties();
  const { ride } = await createRide(cluster.seedServer, 'in_progress', cluster);
  return { ...cluster, ride, startMs: await backdateRide(cluster, 60_000) };
}

/** Returns the sample number `index` of a drive east at 10 m/s that began at `startMs`. */
function createDriveSample(startMs: number, index: number, northM = 0) {
  return { ...getTestPosition(index * 50, northM), ts: startMs + index * 5_000, accuracyM: 8 };
}

async function sendSamples(socket: TestSocket, samples: ReturnType<typeof createDriveSample>[]) {
  for (const sample of samples) await socket.sendEvent('driver:location', sample);
}

function sendDriverCommand(
  cluster: Cluster,
  ride: Ride,
  type: RideCommand['type'],
  occurredAtMs: number,
) {
  return sendCommand(cluster.seedServer, cluster.driver, ride, { type, occurredAtMs });
}

describe('a driver and a passenger on different processes', { timeout: 120_000 }, () => {
  it('fault case 30: get the right fare after a kill during the offer and another mid-ride', async () => {
    const cluster = await startClusterWithParties();
    const { passenger, driver, driverProcess } = cluster;
    const passengerSocket = await connectSocket(passenger);
    const { body: quote } = await requestQuote(passenger);
    const requester = { ...passenger, url: driverProcess.url };
    const { ride } = (await requestRide(requester, { quoteId: quote.id })).body;

    await driverProcess.kill();
    const redirectedDriver = { ...driver, url: passenger.url };
    await respondToOffer(redirectedDriver, await getOffer(redirectedDriver), 'accepted');
    await driverProcess.start();
    const startMs = await backdateRide(cluster, 200_000);
    const trace = Array.from({ length: 41 }, (_, index) => createDriveSample(startMs, index));
    await sendDriverCommand(cluster, ride, 'arrive', startMs);
    await sendDriverCommand(cluster, ride, 'start', startMs);
    await sendSamples(await connectSocket(driver), trace.slice(0, 20));
    await driverProcess.kill();
    await driverProcess.start();
    await sendSamples(await connectSocket(driver), trace.slice(20));
    await sendDriverCommand(cluster, ride, 'finish', startMs + 200_000);

    const ending = await passengerSocket.waitForEvent(
      'ride:status',
      (event) => event.ride.status === 'completed',
    );
    const traceTimes = trace.map(({ ts }) => ts);
    // R$ 4,00, plus 2 km at R$ 1,80, plus 200 s at R$ 0,30 a minute.
    expect(ending.ride).toMatchObject({ finalFareCents: 860, distanceSource: 'mapMatched' });
    expect(await listTraceTimes(cluster.seedServer, ride.id)).toEqual(traceTimes);
    expect(passengerSocket.listEvents('driver:location').map(({ ts }) => ts)).toEqual(
      expect.arrayContaining(traceTimes),
    );
  });

  it('exchange an offer and its acceptance', async () => {
    const { passenger, driver } = await startClusterWithParties();
    const passengerSocket = await connectSocket(passenger);
    const driverSocket = await connectSocket(driver);
    await requestRide(passenger, { quoteId: (await requestQuote(passenger)).body.id });

    const { id: offerId, rideId } = await driverSocket.waitForEvent('offer:new');
    await driverSocket.sendEvent('offer:respond', { offerId, response: 'accepted' });

    expect(await passengerSocket.waitForEvent('ride:route')).toMatchObject({ rideId });
  });

  it('agree on the route after a detour whose uploads alternate between the processes', async () => {
    const { passenger, driver, ride, startMs } = await startClusterWithRide();
    const passengerSocket = await connectSocket(passenger);
    await uploadSamples(driver, [createDriveSample(startMs, 0)]);
    await passengerSocket.waitForEvent('ride:route');
    const urls = Array(5).fill([passenger.url, driver.url]).flat();

    for (const [index, url] of urls.entries()) {
      await uploadSamples({ ...driver, url }, [createDriveSample(startMs, index + 2, 200)]);
    }

    await waitUntil(async () => {
      const routeIds = passengerSocket.listEvents('ride:route').map(({ route }) => route.id);
      const tracking = { routeId: Math.max(...routeIds), ts: startMs + 55_000 };
      const snapshots = [passenger, driver].map((user) =>
        callApi(user, apiRoutes.getRideSnapshot, { params: { rideId: ride.id } }),
      );
      expect(routeIds.length).toBeGreaterThan(1);
      expect(await Promise.all(snapshots)).toMatchObject([
        { body: { tracking } },
        { body: { tracking } },
      ]);
    });
  });

  it('fault case 11: lose a socket after signing out through the other process', async () => {
    const { passenger, driverProcess } = await startClusterWithParties();
    const { socket } = await connectSocket(passenger);
    const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));

    await callApi({ ...passenger, url: driverProcess.url }, apiRoutes.signOut);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('converge after a Redis restart on a change made while it was down', async () => {
    const cluster = await startClusterWithRide();
    const phone = await connectPhone(cluster.seedServer, cluster.passenger);
    await phone.launchApp(cluster.passengerProcess.url);
    await waitUntil(() => expect(phone.getState().isSynced).toBe(true));
    await phone.client.reconnect();
    await cluster.redis.kill();
    await sendDriverCommand(cluster, cluster.ride, 'finish', Date.now());

    await cluster.redis.start();

    await phone.waitForRideStatus('completed');
  });

  it('exchange positions again after a Redis restart', async () => {
    const { passenger, driver, redis, startMs } = await startClusterWithRide();
    const oldSockets = [await connectSocket(passenger), await connectSocket(driver)];
    await redis.kill();
    await redis.start();
    await waitUntil(() => expect(oldSockets.some(({ socket }) => socket.connected)).toBe(false));
    const passengerSocket = await connectSocket(passenger);
    const sample = createDriveSample(startMs, 1);

    await uploadSamples(driver, [sample]);

    expect(await passengerSocket.waitForEvent('driver:location')).toMatchObject({ ts: sample.ts });
  });
});

describe('a process', { timeout: 120_000 }, () => {
  it("continues a killed process's search when its offer expires", async () => {
    const cluster = await startClusterWithParties();
    const { seedServer, passenger, passengerProcess, driverProcess } = cluster;
    const nextDriver = await createDriver(seedServer, { position: getTestPosition(-600, 0) });
    const nextDriverSocket = await connectSocket({ ...nextDriver, url: driverProcess.url });
    const { body: quote } = await requestQuote(passenger);
    const { ride } = (await requestRide(passenger, { quoteId: quote.id })).body;
    await passengerProcess.kill();

    await backdateOfferExpiry(cluster);

    expect(await nextDriverSocket.waitForEvent('offer:new')).toMatchObject({ rideId: ride.id });
  });

  it('shuts down cleanly on SIGTERM while Redis is down', async () => {
    const { redis, driverProcess } = await startCluster();
    await redis.kill();

    const exitCode = await driverProcess.kill('SIGTERM');

    expect(exitCode).toBe(0);
  });
});

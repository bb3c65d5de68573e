import { SAMPLE_INTERVAL_MS, apiRoutes } from '@pertinho/shared';
import { describe, expect, it, vi } from 'vitest';
import { startServerBehindDatabaseProxy } from '../../apps/api/test/databaseProxy';
import { fetchRide, sendCommand, startSearch } from '../../apps/api/test/rideActions';
import { findPositionTime, listTraceTimes } from '../../apps/api/test/streamFactories';
import { startTestServer } from '../../apps/api/test/testServer';
import { createDriver } from '../../apps/api/test/userFactories';
import { selectRoute, selectTracking } from '../../apps/mobile/src/store/rideSelectors';
import {
  connectPhone,
  createRideOnPhones,
  installFakeTimers,
  waitUntil,
  type TestPhone,
} from './testPhone';

function waitForUpdate(phone: TestPhone, ts: number | undefined): Promise<void> {
  return waitUntil(() => expect(selectTracking(phone.getState())).toMatchObject({ ts }));
}

async function restartAppWithBacklog() {
  const server = await startTestServer();
  const { ride, passenger, driverPhone } = await createRideOnPhones(server, 'in_progress');
  driverPhone.proxy.cut();
  const sampleTimes = await driverPhone.driveEast(0, 600);
  driverPhone.client.dispose();
  driverPhone.proxy.restore();
  server.clock.advanceTime(3 * 60_000);
  await driverPhone.launchApp();
  await driverPhone.waitForConnection();
  return { server, ride, passenger, driverPhone, sampleTimes };
}

describe('an app that is killed with a backlog', () => {
  it('fault case 2: restores the ride and stores each queued sample once', async () => {
    const { server, ride, driverPhone, sampleTimes } = await restartAppWithBacklog();

    expect(driverPhone.getRide()).toMatchObject({ id: ride.id, status: 'in_progress' });
    expect(await listTraceTimes(server, ride.id)).toEqual(sampleTimes);
  });

  it('fault case 2: has the gap billed along the roads', async () => {
    const { ride, passenger, driverPhone } = await restartAppWithBacklog();

    await driverPhone.runLocationTask(1500, 600);
    await driverPhone.runLocationTask(1550, 600);
    await driverPhone.client.sendRideCommand({ type: 'finish' });
    await driverPhone.waitForEmptyOutbox();

    // A straight line across the gap would give 1,730 m.
    const { actualDistanceM } = await fetchRide(passenger, ride.id);
    expect(actualDistanceM).toBeGreaterThan(2_050);
    expect(actualDistanceM).toBeLessThan(2_200);
  });
});

describe('frozen timers', () => {
  it('fault case 6: samples arrive over HTTP while the socket is down', async () => {
    installFakeTimers();
    const server = await startTestServer();
    const { ride, driverPhone } = await createRideOnPhones(server, 'accepted');
    driverPhone.services.appState.setForeground(false);
    driverPhone.proxy.blockWebSockets();

    const sampleTimes = await driverPhone.driveEast(-600, 600);

    expect(await listTraceTimes(server, ride.id)).toEqual(sampleTimes);
  });

  it('fault case 6: the next task run abandons a socket that acknowledges nothing', async () => {
    installFakeTimers();
    const server = await startTestServer();
    const { ride, driverPhone } = await createRideOnPhones(server, 'accepted');
    void driverPhone.proxy.abandonWebSockets();
    void driverPhone.runLocationTask(-550);
    await driverPhone.client.callRoute(apiRoutes.checkLiveness);

    await driverPhone.runLocationTask(-500);

    expect(await listTraceTimes(server, ride.id)).toHaveLength(2);
  });

  it('fault case 6: an offer reaches the driver after 120 s with no socket', async () => {
    installFakeTimers();
    const server = await startTestServer();
    const phone = await connectPhone(server, await createDriver(server));
    phone.services.appState.setForeground(false);
    phone.proxy.blockWebSockets();
    await phone.driveEast(-600, 600);
    const { ride } = await startSearch(server);

    await phone.runLocationTask(650);

    expect(phone.getState().offer?.rideId).toBe(ride.id);
    expect(phone.services.notifications.shown).toMatchObject([{ kind: 'offer' }]);
  });

  it('fault case 6: a cancellation reaches the driver with no socket', async () => {
    installFakeTimers();
    const server = await startTestServer();
    const { ride, passenger, driverPhone } = await createRideOnPhones(server, 'accepted');
    driverPhone.proxy.blockWebSockets();
    await sendCommand(server, passenger, ride, { type: 'cancel' });

    await driverPhone.runLocationTask(-550);

    expect(driverPhone.getRide()?.status).toBe('cancelled');
  });
});

describe('an outage', () => {
  it('shows the passenger the newest sample and none of the backlog', async () => {
    const server = await startTestServer();
    const { driverPhone, passengerPhone } = await createRideOnPhones(server, 'accepted');
    const shownTimes = new Set<number | undefined>();
    passengerPhone.client.store.subscribe((state) => shownTimes.add(selectTracking(state)?.ts));
    driverPhone.proxy.cut();
    const sampleTimes = await driverPhone.driveEast(-600, -100);

    driverPhone.proxy.restore();
    await waitForUpdate(passengerPhone, sampleTimes.at(-1));

    expect(sampleTimes.filter((ts) => shownTimes.has(ts))).toEqual(sampleTimes.slice(-1));
  });

  it('fault case 30: a server restart loses no sample, and tracking resumes', async () => {
    const server = await startTestServer();
    const { ride, driverPhone, passengerPhone } = await createRideOnPhones(server, 'accepted');
    const proxies = [driverPhone.proxy, passengerPhone.proxy];
    const acknowledgedTimes = await driverPhone.driveEast(-600, -400);
    const timesStoredAtFailure = await listTraceTimes(server, ride.id);
    proxies.forEach((proxy) => proxy.cut());
    const queuedTimes = await driverPhone.driveEast(-400, -100);

    await server.restart();
    proxies.forEach((proxy) => proxy.restore());

    expect(timesStoredAtFailure).toEqual(acknowledgedTimes);
    await waitForUpdate(passengerPhone, queuedTimes.at(-1));
    await waitUntil(async () =>
      expect(await listTraceTimes(server, ride.id)).toEqual([...acknowledgedTimes, ...queuedTimes]),
    );
  });

  it('fault case 30: samples taken while PostgreSQL is down for 30 s are stored after it', async () => {
    const { server, proxy: databaseProxy } = await startServerBehindDatabaseProxy();
    const { ride, driverPhone, passengerPhone } = await createRideOnPhones(server, 'accepted');
    databaseProxy.cut();
    const sampleTimes = await driverPhone.driveEast(-600, -300);

    databaseProxy.restore();

    await waitUntil(async () => expect(await listTraceTimes(server, ride.id)).toEqual(sampleTimes));
    await waitForUpdate(passengerPhone, await driverPhone.runLocationTask(-250));
  });
});

describe("a driver's own progress", () => {
  it('follows each sample', async () => {
    const { driverPhone } = await createRideOnPhones(await startTestServer(), 'accepted');

    await driverPhone.driveEast(-600, -400);

    expect(selectTracking(driverPhone.getState())?.offsetM).toBeCloseTo(200, -1);
  });

  it('follows a detour with no socket', async () => {
    const { driverPhone } = await createRideOnPhones(await startTestServer(), 'accepted');
    const firstRoute = selectRoute(driverPhone.getState());
    driverPhone.services.network.setOnline(false);

    for (const northM of [50, 100, 150, 200, 250, 300]) {
      await driverPhone.runLocationTask(-600, northM);
    }

    await waitUntil(async () => {
      await driverPhone.runLocationTask(-600, 300);
      expect(selectRoute(driverPhone.getState())?.id).toBeGreaterThan(firstRoute!.id);
    });
  });
});

describe("a passenger's position", () => {
  it('stays on the phone during an ordinary ride', async () => {
    const server = await startTestServer();
    const { passengerPhone } = await createRideOnPhones(server, 'in_progress');
    const addSamples = vi.spyOn(server.context.tracking, 'addSamples');

    await passengerPhone.runLocationTask(100);

    expect(passengerPhone.services.location.taskRunning).toBe(true);
    expect(addSamples).not.toHaveBeenCalled();
  });

  it('is uploaded while the ride is shared', async () => {
    const server = await startTestServer();
    const { passenger, passengerPhone } = await createRideOnPhones(server, 'in_progress');
    await passengerPhone.client.createShareLink();

    const sampleTime = await passengerPhone.runLocationTask(100);

    expect(await findPositionTime(server, passenger.id)).toBe(sampleTime);
  });
});

it("keeps the payload of a driver's 12 hours of samples under half of the 10 MB budget", async () => {
  const server = await startTestServer();
  const { driverPhone } = await createRideOnPhones(server, 'accepted');
  const initialByteCount = driverPhone.proxy.getForwardedByteCount();

  const { length: sampleCount } = await driverPhone.driveEast(-600, 0);

  const byteCount = driverPhone.proxy.getForwardedByteCount() - initialByteCount;
  const shiftSampleCount = (12 * 60 * 60_000) / SAMPLE_INTERVAL_MS;
  expect((byteCount / sampleCount) * shiftSampleCount).toBeLessThan(5_000_000);
});

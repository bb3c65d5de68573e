import { apiRoutes, type Ride } from '@pertinho/shared';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { callApi, connectSocket, type TestSocket } from '../../../test/apiClient';
import { startServerBehindDatabaseProxy } from '../../../test/databaseProxy';
import { createOfferedRide, respondToOffer, sendCommand } from '../../../test/rideActions';
import { createRide } from '../../../test/rideFactories';
import {
  createLiveRide,
  createNextSample,
  flushEvents,
  listTraceTimes,
} from '../../../test/streamFactories';
import { startTestServer, testRoutingEngine, type TestServer } from '../../../test/testServer';
import type { TestUser } from '../../../test/userFactories';
import { createLogger } from '../../config/logger';
import { findSavedRoute } from '../../database/repositories/rideRoutes';

async function fetchSnapshot(user: TestUser, ride: Ride) {
  return (await callApi(user, apiRoutes.getRideSnapshot, { params: { rideId: ride.id } })).body;
}

async function driveEast(
  server: TestServer,
  socket: TestSocket,
  eastOffsetsM: number[],
  northM = 0,
) {
  for (const eastM of eastOffsetsM) {
    await socket.sendEvent('driver:location', createNextSample(server, eastM, northM));
  }
}

async function startServerWithRoutingSpy() {
  const findRouteOptions = vi.fn(testRoutingEngine.findRouteOptions);
  const routingEngine = { ...testRoutingEngine, findRouteOptions };
  const server = await startTestServer({ routingEngine, logger: createLogger('silent') });
  return { server, findRouteOptions };
}

describe("a leg's route", () => {
  it('reaches the passenger at acceptance, with a position and an ETA', async () => {
    const { passenger, driver, offer } = await createOfferedRide(await startTestServer());
    const passengerSocket = await connectSocket(passenger);

    await respondToOffer(driver, offer, 'accepted');

    const { route } = await passengerSocket.waitForEvent('ride:route');
    const update = await passengerSocket.waitForEvent('driver:location');
    expect(route).toMatchObject({ leg: 'pickup', lengthM: expect.closeTo(600, -2) });
    expect(update).toMatchObject({ routeId: route.id, etaS: expect.any(Number) });
  });

  it('is in the response to Start', async () => {
    const server = await startTestServer();
    const { ride, driver } = await createLiveRide(server, 'driver_arrived');

    const { body } = await sendCommand(server, driver, ride, { type: 'start' });

    expect(body.route).toMatchObject({ leg: 'destination', lengthM: expect.closeTo(2600, -2) });
    expect(body.tracking).toMatchObject({ routeId: body.route?.id, etaS: expect.any(Number) });
  });

  it.each(['passengerSocket', 'driverSocket'] as const)(
    'reaches %s after its status and before its first update',
    async (socketName) => {
      const server = await startTestServer();
      const liveRide = await createLiveRide(server, 'driver_arrived');
      const eventNames: string[] = [];
      liveRide[socketName].socket.onAny((name) => eventNames.push(name));

      await sendCommand(server, liveRide.driver, liveRide.ride, { type: 'start' });
      await liveRide[socketName].waitForEvent('driver:location');

      expect(eventNames).toEqual(['ride:status', 'ride:route', 'driver:location']);
    },
  );

  it('is planned once while the driver stays on it, even across a restart', async () => {
    const { server, findRouteOptions } = await startServerWithRoutingSpy();
    const { driver, driverSocket } = await createLiveRide(server, 'accepted');

    await driveEast(server, driverSocket, [-550, -500, -450, -400]);
    await server.restart();
    await driveEast(server, await connectSocket(driver), [-350, -300, -250, -200]);

    expect(findRouteOptions).toHaveBeenCalledOnce();
  });

  it('is replaced when the driver leaves it', async () => {
    const server = await startTestServer();
    const { snapshot, driverSocket, passengerSocket } = await createLiveRide(server, 'in_progress');

    await driveEast(server, driverSocket, [-600, -550, -500], 200);

    const { route } = await passengerSocket.waitForEvent('ride:route');
    expect(route.id).toBeGreaterThan(snapshot.route?.id ?? Infinity);
  });

  it('is deleted when the ride ends', async () => {
    const server = await startTestServer();
    const { ride, passenger } = await createLiveRide(server, 'accepted');

    await sendCommand(server, passenger, ride, { type: 'cancel' });

    expect(await findSavedRoute(server.context.pool, ride.id)).toBeUndefined();
  });

  it('fault case 28: is discarded if it is for the pickup and arrives after Start', async () => {
    const { server, findRouteOptions } = await startServerWithRoutingSpy();
    const { ride, driver, passenger } = await createRide(server, 'driver_arrived');
    const passengerSocket = await connectSocket(passenger);
    findRouteOptions.mockImplementationOnce(async (...parameters) => {
      await sendCommand(server, driver, ride, { type: 'start' });
      server.clock.advanceTime(1_000);
      return testRoutingEngine.findRouteOptions(...parameters);
    });

    await server.context.tracking.publishRideChange(ride.id);
    await findRouteOptions.mock.results[0]?.value;
    await flushEvents(passengerSocket);

    const route = { leg: 'destination' };
    expect(passengerSocket.listEvents('ride:route')).toMatchObject([{ route }]);
    expect(await findSavedRoute(server.context.pool, ride.id)).toMatchObject(route);
  });
});

describe('when routing fails', () => {
  it('fault case 29: positions keep reaching the passenger', async () => {
    const { server, findRouteOptions } = await startServerWithRoutingSpy();
    findRouteOptions.mockRejectedValue(new Error('Routing is unavailable'));
    const { driverSocket, passengerSocket } = await createLiveRide(server, 'in_progress');

    await driveEast(server, driverSocket, [-550, -500]);
    await flushEvents(passengerSocket);

    const update = { routeId: null, etaS: null };
    expect(passengerSocket.listEvents('driver:location')).toMatchObject([update, update]);
  });

  it('fault case 29: a later sample retries the route', async () => {
    const { server, findRouteOptions } = await startServerWithRoutingSpy();
    findRouteOptions.mockRejectedValueOnce(new Error('Routing is unavailable'));
    const { driverSocket, passengerSocket } = await createLiveRide(server, 'in_progress');

    await driveEast(server, driverSocket, [-550]);

    const { route } = await passengerSocket.waitForEvent('ride:route');
    expect(route.leg).toBe('destination');
  });
});

describe('a snapshot', () => {
  it.each(['accepted', 'driver_arrived', 'in_progress'] as const)(
    'fault case 28: of a ride that is %s has its route, position and ETA after a restart',
    async (stage) => {
      const server = await startTestServer();
      const { ride, passenger, snapshot, driverSocket } = await createLiveRide(server, stage);
      await driveEast(server, driverSocket, [-550, -500, -450]);

      await server.restart();

      const { route, tracking } = await fetchSnapshot(passenger, ride);
      expect(route).toEqual(snapshot.route);
      expect(tracking).toMatchObject({
        ts: server.clock.getNowMs(),
        offsetM: expect.closeTo(150, -1),
        etaS: expect.any(Number),
      });
    },
  );

  it("of a finished ride shows nothing of the driver's next ride", async () => {
    const server = await startTestServer();
    const { ride, passenger, driver } = await createRide(server, 'closed');
    await createLiveRide(server, 'accepted', { driver });

    const snapshot = await fetchSnapshot(passenger, ride);

    expect(snapshot).toMatchObject({ route: null, tracking: null });
  });
});

describe('a change that was committed but never published', () => {
  it.each([
    ['in_progress', 'started_at = now()'],
    ['cancelled', `cancelled_by = 'system', ended_at = now(), closed_at = now()`],
  ])('reaches the passenger within 10 s when it is to %s', async (status, assignments) => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const server = await startTestServer();
    const { passengerSocket } = await createLiveRide(server, 'driver_arrived');
    await server.context.pool.query(`UPDATE rides SET status = $1, ${assignments}`, [status]);

    vi.advanceTimersByTime(10_000);

    expect(await passengerSocket.waitForEvent('ride:status')).toMatchObject({ ride: { status } });
  });
});

describe('while PostgreSQL is unreachable', () => {
  it.each(['cut', 'blackhole'] as const)(
    'fault case 30: with the link %s, a sample is emitted and gets an error acknowledgement',
    async (fault) => {
      const { server, proxy } = await startServerBehindDatabaseProxy();
      const { driverSocket, passengerSocket } = await createLiveRide(server, 'accepted');
      const sample = createNextSample(server, -550);
      proxy[fault]();

      const acknowledgement = await driverSocket.sendEvent('driver:location', sample);
      proxy.restore();

      expect(acknowledgement).toMatchObject({ error: { code: 'INTERNAL_ERROR' } });
      expect(await passengerSocket.waitForEvent('driver:location')).toMatchObject({
        ts: sample.ts,
      });
    },
  );

  it('fault case 30: tracking resumes with the first sample after 30 s', async () => {
    const { server, proxy } = await startServerBehindDatabaseProxy();
    const { ride, snapshot, driverSocket, passengerSocket } = await createLiveRide(
      server,
      'accepted',
    );
    proxy.cut();
    await driveEast(server, driverSocket, [-550]);
    server.clock.advanceTime(20_000);
    await driveEast(server, driverSocket, [-300]);
    proxy.restore();
    const sample = createNextSample(server, -250);

    await driverSocket.sendEvent('driver:location', sample);

    const update = await passengerSocket.waitForEvent(
      'driver:location',
      ({ ts }) => ts === sample.ts,
    );
    expect(update.routeId).toBe(snapshot.route?.id);
    expect(await listTraceTimes(server, ride.id)).toEqual([sample.ts]);
  });
});

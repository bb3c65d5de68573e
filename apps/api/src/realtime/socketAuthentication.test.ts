import { describe, expect, it, vi } from 'vitest';
import { connectSocket } from '../../test/apiClient';
import { createLiveRide, createNextSample, flushEvents } from '../../test/streamFactories';
import { startTestServer, type TestServer } from '../../test/testServer';
import { createOperator, createPassenger, type TestUser } from '../../test/userFactories';
import { issueAccessToken } from '../services/auth/accessTokens';

const TOKEN_LIFETIME_MS = 15 * 60_000;

async function connectWithExpiringToken(server: TestServer, user: TestUser) {
  return connectSocket({ ...user, ...(await issueAccessToken(server.context, user.sessionId)) });
}

async function changeUser({ context }: TestServer, user: TestUser, sql: string) {
  await context.pool.query(sql, [user.id]);
  await context.realtime.revalidateSockets(user.id);
}

function suspendUser(server: TestServer, user: TestUser) {
  return changeUser(server, user, `UPDATE users SET status = 'suspended' WHERE id = $1`);
}

describe('the handshake', () => {
  it.each([undefined, 'not-a-token', { sid: 1 }])('is refused with token %j', async (token) => {
    const server = await startTestServer();

    const connection = connectSocket({ url: server.url, accessToken: token as string });

    await expect(connection).rejects.toMatchObject({
      data: { error: { code: 'UNAUTHENTICATED' } },
    });
  });
});

describe('token expiry', () => {
  it('fault case 11: refuses the events of an expired token', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const server = await startTestServer();
    vi.useRealTimers();
    const socket = await connectWithExpiringToken(server, await createPassenger(server));
    server.clock.advanceTime(TOKEN_LIFETIME_MS);

    const acknowledgement = await socket.sendEvent('clock:sync', {});

    expect(acknowledgement).toMatchObject({ error: { code: 'UNAUTHENTICATED' } });
  });

  it('fault case 11: disconnects a silent socket whose token has expired', async () => {
    const server = await startTestServer();
    const { socket } = await connectWithExpiringToken(server, await createPassenger(server));

    server.clock.advanceTime(TOKEN_LIFETIME_MS);

    const reason = await new Promise((resolve) => socket.once('disconnect', resolve));
    expect(reason).toBe('io server disconnect');
  });

  it('keeps a socket whose token was renewed', async () => {
    const server = await startTestServer();
    const passenger = await createPassenger(server);
    const socket = await connectWithExpiringToken(server, passenger);

    await socket.sendEvent('auth:renew', { token: passenger.accessToken });
    server.clock.advanceTime(TOKEN_LIFETIME_MS);

    const serverTimeMs = server.clock.getNowMs();
    expect(await socket.sendEvent('clock:sync', {})).toEqual({ data: { serverTimeMs } });
  });

  it("refuses to renew with another user's token", async () => {
    const server = await startTestServer();
    const socket = await connectSocket(await createPassenger(server));
    const operator = await createOperator(server);

    const acknowledgement = await socket.sendEvent('auth:renew', { token: operator.accessToken });

    expect(acknowledgement).toMatchObject({ error: { code: 'FORBIDDEN' } });
  });
});

describe('revalidation', () => {
  it.each([
    ['signed out', 'DELETE FROM sessions WHERE user_id = $1'],
    ['deleted', `UPDATE users SET status = 'deleted' WHERE id = $1`],
  ])('fault case 11: disconnects a user who is %s', async (_title, sql) => {
    const server = await startTestServer();
    const passenger = await createPassenger(server);
    const { socket } = await connectSocket(passenger);
    const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));

    await changeUser(server, passenger, sql);

    expect(await disconnection).toBe('io server disconnect');
  });

  it.each([
    ['accepted', 0],
    ['in_progress', 1],
  ] as const)(
    'fault case 11: a suspended passenger whose ride is %s receives %i updates',
    async (stage, expectedCount) => {
      const server = await startTestServer();
      const { passenger, passengerSocket, driverSocket } = await createLiveRide(server, stage);
      await suspendUser(server, passenger);

      await driverSocket.sendEvent('driver:location', createNextSample(server, -550));
      await flushEvents(passengerSocket);

      expect(passengerSocket.listEvents('driver:location')).toHaveLength(expectedCount);
    },
  );

  it('fault case 11: a suspended driver keeps feeding a ride in progress', async () => {
    const server = await startTestServer();
    const { driver, passengerSocket, driverSocket } = await createLiveRide(server, 'in_progress');
    await suspendUser(server, driver);
    const sample = createNextSample(server, -550);

    await driverSocket.sendEvent('driver:location', sample);

    expect(await passengerSocket.waitForEvent('driver:location')).toMatchObject({ ts: sample.ts });
  });

  it("fault case 11: refuses a suspended operator's events", async () => {
    const server = await startTestServer();
    const operator = await createOperator(server);
    const socket = await connectSocket(operator);
    await suspendUser(server, operator);

    const acknowledgement = await socket.sendEvent('ride:join', { rideId: crypto.randomUUID() });

    expect(acknowledgement).toMatchObject({ error: { code: 'ACCOUNT_SUSPENDED' } });
  });

  it('fault case 11: takes a suspended operator out of every shared room', async () => {
    const server = await startTestServer();
    const { ride, driverSocket } = await createLiveRide(server, 'in_progress');
    const operator = await createOperator(server);
    const socket = await connectSocket(operator);
    await socket.sendEvent('ride:join', { rideId: ride.id });
    await suspendUser(server, operator);

    await driverSocket.sendEvent('driver:location', createNextSample(server, -550));
    server.context.realtime.emitToOperators('operator:changed', { list: 'alerts' });
    await flushEvents(socket);

    expect(socket.listEvents('driver:location')).toEqual([]);
    expect(socket.listEvents('operator:changed')).toEqual([]);
  });

  it('applies the role that a user registers with after the handshake', async () => {
    const server = await startTestServer();
    const user = await createPassenger(server);
    await changeUser(server, user, 'UPDATE users SET role = NULL WHERE id = $1');
    const socket = await connectSocket(user);

    await changeUser(server, user, `UPDATE users SET role = 'driver' WHERE id = $1`);

    const sample = createNextSample(server, 0);
    expect(await socket.sendEvent('driver:location', sample)).toHaveProperty('data');
  });
});

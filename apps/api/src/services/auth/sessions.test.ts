import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { findTablesContaining, getAccount, signIn } from '../../../test/accountFlows';
import { callApi, connectSocket } from '../../../test/apiClient';
import { createRide } from '../../../test/rideFactories';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createDriver, createPassenger } from '../../../test/userFactories';
import { DAY_MS, MINUTE_MS } from '../durations';

async function refreshTokens(server: TestServer, { refreshToken }: { refreshToken: string }) {
  const { body } = await callApi(server, apiRoutes.refreshTokens, { body: { refreshToken } });
  return { ...body, url: server.url };
}

async function isSignedIn(client: { url: string; accessToken: string }) {
  const response = await callApi(client, apiRoutes.getUserState);
  return response.status === 200;
}

describe('signing in', () => {
  it('gives a new number a session and no user', async () => {
    const server = await startTestServer();

    const session = await signIn(server);

    expect(session.user).toBeNull();
    expect(await isSignedIn(session)).toBe(true);
  });

  it('returns the account of a registered number', async () => {
    const server = await startTestServer();
    const { id, phone } = await createPassenger(server);

    const { user } = await signIn(server, phone);

    expect(user).toMatchObject({ id, phone, role: 'passenger', city: { id: server.cityId } });
  });

  it('expires the access token after 15 minutes', async () => {
    const server = await startTestServer();
    const session = await signIn(server);

    await server.advanceTime(15 * MINUTE_MS);

    expect(await isSignedIn(session)).toBe(false);
  });

  it("keeps a passenger's other device signed in", async () => {
    const server = await startTestServer();
    const passenger = await createPassenger(server);

    await signIn(server, passenger.phone);

    expect(await isSignedIn(passenger)).toBe(true);
  });

  it("signs a driver's other device out", async () => {
    const server = await startTestServer();
    const driver = await createDriver(server);

    await signIn(server, driver.phone);

    expect(await isSignedIn(driver)).toBe(false);
  });

  it("closes the socket of a driver's other device", async () => {
    const server = await startTestServer();
    const driver = await createDriver(server);
    const { socket } = await connectSocket(driver);
    const disconnection = new Promise((resolve) => socket.on('disconnect', resolve));

    await signIn(server, driver.phone);

    expect(await disconnection).toBe('io server disconnect');
  });
});

describe('refreshing tokens', () => {
  it('replaces an expired access token', async () => {
    const server = await startTestServer();
    const first = await signIn(server);
    await server.advanceTime(DAY_MS);

    const second = await refreshTokens(server, first);

    expect(await isSignedIn(second)).toBe(true);
  });

  it('rotates the refresh token', async () => {
    const server = await startTestServer();
    const first = await signIn(server);

    const second = await refreshTokens(server, first);

    expect(second.refreshToken).not.toBe(first.refreshToken);
  });

  it('fault case 10: accepts the previous token again after a lost response', async () => {
    const server = await startTestServer();
    const first = await signIn(server);
    await refreshTokens(server, first);

    const retry = await refreshTokens(server, first);

    expect(await isSignedIn(retry)).toBe(true);
  });

  it('gives two concurrent refreshes the same valid successor', async () => {
    const server = await startTestServer();
    const first = await signIn(server);

    const [left, right] = await Promise.all([
      refreshTokens(server, first),
      refreshTokens(server, first),
    ]);

    expect(left.refreshToken).toBe(right.refreshToken);
    expect(await isSignedIn(await refreshTokens(server, left))).toBe(true);
  });

  it('refuses a token whose successor has been used', async () => {
    const server = await startTestServer();
    const first = await signIn(server);
    await refreshTokens(server, await refreshTokens(server, first));

    const { error } = await refreshTokens(server, first);

    expect(error.code).toBe('REFRESH_TOKEN_INVALID');
  });

  it('refuses a session that was idle for 180 days', async () => {
    const server = await startTestServer();
    const session = await signIn(server);
    await server.advanceTime(180 * DAY_MS);

    const { error } = await refreshTokens(server, session);

    expect(error.code).toBe('REFRESH_TOKEN_INVALID');
  });

  it('stores no refresh token', async () => {
    const server = await startTestServer();
    const first = await signIn(server);

    const second = await refreshTokens(server, first);

    expect(await findTablesContaining(server, [first.refreshToken, second.refreshToken])).toEqual(
      [],
    );
  });
});

describe('signing out', () => {
  it('revokes both tokens', async () => {
    const server = await startTestServer();
    const session = await signIn(server);

    await callApi(session, apiRoutes.signOut);

    expect(await isSignedIn(session)).toBe(false);
    expect((await refreshTokens(server, session)).error.code).toBe('REFRESH_TOKEN_INVALID');
  });

  it('sets a driver offline', async () => {
    const server = await startTestServer();
    const driver = await createDriver(server);

    await callApi(driver, apiRoutes.signOut);

    expect((await getAccount(server, driver.id)).body.driverProfile?.online).toBe(false);
  });

  it.each(['passenger', 'driver'] as const)(
    'is refused to the %s of an active ride',
    async (role) => {
      const server = await startTestServer();
      const parties = await createRide(server, 'in_progress');

      const response = await callApi(parties[role], apiRoutes.signOut);

      expect(response.body.error.code).toBe('RIDE_ACTIVE');
    },
  );
});

import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { IncomingMessage } from 'node:http';
import { SocketConnection } from '@pertinho/mobile/src/services/socketConnection';
import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  NEW_PHONE,
  advanceRateLimitTime,
  createImage,
  queryRows,
  signIn,
} from '../../apps/api/test/accountFlows';
import { listStoredAlerts } from '../../apps/api/test/rideActions';
import { findPositionTime } from '../../apps/api/test/streamFactories';
import { startTestServer } from '../../apps/api/test/testServer';
import { createDriver, createPassenger } from '../../apps/api/test/userFactories';
import { connectPhone, createPhone, createRideOnPhones, waitUntil } from './testPhone';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

/** Returns a list that receives each request for `path` that the server answers from now on. */
function recordRequests(path: string): IncomingMessage[] {
  const requests: IncomingMessage[] = [];
  const recordRequest = (message: unknown) => {
    const { request } = message as { request: IncomingMessage };
    if (request.url?.startsWith(path)) requests.push(request);
  };
  subscribe('http.server.response.finish', recordRequest);
  onTestFinished(() => void unsubscribe('http.server.response.finish', recordRequest));
  return requests;
}

async function connectPassenger() {
  const server = await startTestServer();
  return { server, phone: await connectPhone(server, await createPassenger(server)) };
}

describe('an access token that expires', () => {
  it('fault case 10: is refreshed once for five requests that get a 401', async () => {
    const { server, phone } = await connectPassenger();
    const refreshRequests = recordRequests(apiRoutes.refreshTokens.path);
    const cityRequests = recordRequests(apiRoutes.listCities.path);
    // With its clock stopped, the phone learns of the expiry only from the server.
    const stoppedTimeMs = phone.services.clock.getMonotonicTimeMs();
    phone.services.clock.getMonotonicTimeMs = () => stoppedTimeMs;
    server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    await Promise.all(
      Array.from({ length: 5 }, () => phone.client.callRoute(apiRoutes.listCities)),
    );

    expect(cityRequests).toHaveLength(10);
    expect(refreshRequests).toHaveLength(1);
  });

  it('fault case 10: signs nobody out when the response to its refresh is lost', async () => {
    const { server, phone } = await connectPassenger();
    const refreshRequests = recordRequests(apiRoutes.refreshTokens.path);
    phone.proxy.dropDirection('toClient');
    server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);
    void phone.client.reconnect();
    await waitUntil(() => expect(refreshRequests).toHaveLength(1));

    phone.proxy.cut();
    phone.proxy.restore();
    await phone.waitForConnection();

    expect(phone.getState()).toMatchObject({ sessionStatus: 'signedIn', isSynced: true });
    expect(refreshRequests).toHaveLength(2);
  });

  it('is renewed on the open socket beforehand', async () => {
    const server = await startTestServer();
    const driver = await createDriver(server);
    const phone = await connectPhone(server, driver);
    const uploadRequests = recordRequests(apiRoutes.uploadSamples.path);
    server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS - 55_000);
    await phone.client.reconnect();
    // The drive runs on a fast clock, which would outrun the renewal's requests.
    const renewToken = vi.spyOn(SocketConnection.prototype, 'renewToken');
    await waitUntil(() => expect(renewToken).toHaveResolved());

    const sampleTimes = await phone.driveEast(-600, 200);

    expect(await findPositionTime(server, driver.id)).toBe(sampleTimes.at(-1));
    expect(uploadRequests).toEqual([]);
  });
});

describe('a session that the server ends', () => {
  async function revokeSessionWithQueuedAlert() {
    const server = await startTestServer();
    const { driver, passenger, driverPhone: phone } = await createRideOnPhones(server, 'accepted');
    phone.proxy.cut();
    await phone.client.raiseEmergency();
    await advanceRateLimitTime(server, 61_000);
    await signIn(server, driver.phone);
    phone.proxy.restore();
    await waitUntil(() => expect(phone.getState().sessionStatus).toBe('signedOut'));
    await advanceRateLimitTime(server, 61_000);
    return { server, driver, passenger, phone };
  }

  it('signs the phone out and stops its location task', async () => {
    const { phone } = await revokeSessionWithQueuedAlert();

    expect(phone.getState()).toMatchObject({ wasSessionRevoked: true, user: null, snapshot: null });
    expect(phone.services.location.taskRunning).toBe(false);
  });

  it('keeps the outbox for the same user', async () => {
    const { server, driver, phone } = await revokeSessionWithQueuedAlert();

    await phone.signIn(driver);
    await phone.waitForEmptyOutbox();

    expect(await listStoredAlerts(server)).toEqual([{ kind: 'emergency', userId: driver.id }]);
  });

  it("never sends the outbox as another user's", async () => {
    const { server, passenger, phone } = await revokeSessionWithQueuedAlert();

    await phone.signIn(passenger);
    await phone.waitForConnection();

    expect(await listStoredAlerts(server)).toEqual([]);
  });
});

describe('an account', () => {
  it('connects once a new number has registered', async () => {
    const server = await startTestServer();
    const phone = await createPhone(server);
    await phone.signIn({ phone: NEW_PHONE });

    await phone.client.registerUser({ role: 'passenger', name: 'Joana', cityId: server.cityId });
    await phone.waitForConnection();

    expect(phone.getState()).toMatchObject({ sessionStatus: 'signedIn', user: { name: 'Joana' } });
  });

  it('uploads a photo and reports its progress', async () => {
    const { phone } = await connectPassenger();
    const jpeg = new Uint8Array(await createImage().jpeg().toBuffer());
    const image = { uri: 'photo.jpg', formDataPart: new Blob([jpeg], { type: 'image/jpeg' }) };
    const ratios: number[] = [];

    const photo = await phone.client.uploadPhoto('face', image, (ratio) => ratios.push(ratio));
    await phone.client.updateProfile({ photoId: photo.id });

    expect(phone.getState().user?.photoUrl).toBe(photo.url);
    expect(ratios.at(-1)).toBe(1);
  });

  it.each(['signOut', 'deleteAccount'] as const)('leaves no data after %s', async (action) => {
    const { server, phone } = await connectPassenger();

    await phone.client[action]();

    expect(phone.getState()).toMatchObject({
      sessionStatus: 'signedOut',
      wasSessionRevoked: false,
    });
    expect([...phone.services.storage.items, ...phone.services.secureStorage.items]).toEqual([]);
    expect(
      await queryRows(server, 'SELECT id FROM sessions WHERE refresh_token_hash IS NOT NULL'),
    ).toEqual([]);
  });
});

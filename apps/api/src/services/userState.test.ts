import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { callApi } from '../../test/apiClient';
import { fetchUserState, startSearch } from '../../test/rideActions';
import { createRide } from '../../test/rideFactories';
import { startTestServer } from '../../test/testServer';
import { createDriver, createPassenger } from '../../test/userFactories';

describe('GET /me/state', () => {
  it.each([
    { role: 'passenger', stage: 'in_progress', status: 'in_progress' },
    { role: 'passenger', stage: 'completed', status: undefined },
    { role: 'driver', stage: 'completed', status: 'completed' },
    { role: 'driver', stage: 'closed', status: undefined },
  ] as const)("restores a $role's $stage ride as $status", async ({ role, stage, status }) => {
    const testRide = await createRide(await startTestServer(), stage);

    const state = await fetchUserState(testRide[role]);

    expect(state.user?.id).toBe(testRide[role].id);
    expect(state.snapshot?.ride.status).toBe(status);
  });

  it('tells how the ride that the phone knows has ended', async () => {
    const { passenger, ride } = await createRide(await startTestServer(), 'closed');

    const state = await fetchUserState(passenger, ride.id);

    expect(state.snapshot?.ride).toEqual(ride);
  });

  it("ignores another user's ride as the known ride", async () => {
    const server = await startTestServer();
    const { ride } = await createRide(server, 'in_progress');

    const state = await fetchUserState(await createPassenger(server), ride.id);

    expect(state.snapshot).toBeNull();
  });

  it('fault case 14: gives the messages sent while the passenger was offline', async () => {
    const { passenger, driver, ride } = await createRide(await startTestServer(), 'accepted');
    await callApi(driver, apiRoutes.sendMessage, {
      body: { clientId: crypto.randomUUID(), rideId: ride.id, occurredAtMs: 0, text: 'Cheguei' },
    });

    const state = await fetchUserState(passenger);

    expect(state.messages).toMatchObject([{ text: 'Cheguei' }]);
  });

  it('gives the share link to the passenger only', async () => {
    const { passenger, driver, ride } = await createRide(await startTestServer(), 'accepted');
    const { body: link } = await callApi(passenger, apiRoutes.createShareLink, {
      params: { rideId: ride.id },
    });

    const states = [await fetchUserState(passenger), await fetchUserState(driver)];

    expect(states.map((state) => state.shareUrl)).toEqual([link.url, null]);
  });

  it("makes notifications follow the request's language", async () => {
    const server = await startTestServer();
    await fetchUserState(await createDriver(server));

    await startSearch(server);

    expect(server.pushSender.notifications).toMatchObject([{ title: 'New ride request' }]);
  });
});

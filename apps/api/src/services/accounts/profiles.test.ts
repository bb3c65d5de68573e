import { apiRoutes, type PartyRole, type RouteInput } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import {
  NEW_PHONE,
  advanceRateLimitTime,
  getAccount,
  registerAccount,
  signIn,
  uploadPhoto,
} from '../../../test/accountFlows';
import { callApi } from '../../../test/apiClient';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import {
  createDriver,
  createOperator,
  createPassenger,
  type TestUser,
} from '../../../test/userFactories';
import { MINUTE_MS } from '../durations';

function registerUser(client: { url: string }, role: PartyRole, cityId: string) {
  return callApi(client, apiRoutes.registerUser, { body: { role, name: ' Joana  Reis ', cityId } });
}

function updateProfile(user: TestUser, body: RouteInput<typeof apiRoutes.updateProfile>['body']) {
  return callApi(user, apiRoutes.updateProfile, { body });
}

describe('registration', () => {
  it.each(['passenger', 'driver'] as const)('creates a %s', async (role) => {
    const server = await startTestServer();
    const session = await signIn(server);

    const response = await registerUser(session, role, server.cityId);

    expect(response.body).toMatchObject({
      role,
      name: 'Joana Reis',
      phone: NEW_PHONE,
      ratingAvg: null,
    });
  });

  it('refuses the operator role', async () => {
    const server = await startTestServer();
    const session = await signIn(server);

    const response = await registerUser(session, 'operator' as PartyRole, server.cityId);

    expect(response.body.error.fields).toHaveProperty('role');
  });

  it('refuses a city that is not served', async () => {
    const server = await startTestServer();
    const session = await signIn(server);

    const response = await registerUser(session, 'passenger', crypto.randomUUID());

    expect(response.body.error.code).toBe('CITY_UNAVAILABLE');
  });

  it('answers a repeat with the same account', async () => {
    const server = await startTestServer();
    const passenger = await registerAccount(server, 'passenger');

    const response = await registerUser(passenger, 'passenger', server.cityId);

    expect(response.body.id).toBe(passenger.id);
  });

  it('refuses a change of role', async () => {
    const server = await startTestServer();
    const passenger = await registerAccount(server, 'passenger');

    const response = await registerUser(passenger, 'driver', server.cityId);

    expect(response.body.error.code).toBe('ALREADY_REGISTERED');
  });

  it("signs out a new driver's other device", async () => {
    const server = await startTestServer();
    const otherDevice = await signIn(server);
    await advanceRateLimitTime(server, MINUTE_MS);

    await registerAccount(server, 'driver');

    expect((await callApi(otherDevice, apiRoutes.getUserState)).status).toBe(401);
  });
});

describe('editing a profile', () => {
  it("changes a passenger's name and photo, also during a ride", async () => {
    const server = await startTestServer();
    const { passenger } = await createRide(server, 'accepted');
    const { body: photo } = await uploadPhoto(passenger);

    const response = await updateProfile(passenger, { name: 'Mari', photoId: photo.id });

    expect(response.body).toMatchObject({ name: 'Mari', photoUrl: photo.url });
  });

  it("refuses another user's photo", async () => {
    const server = await startTestServer();
    const { body: photo } = await uploadPhoto(await createPassenger(server));

    const response = await updateProfile(await createPassenger(server), { photoId: photo.id });

    expect(response.body.error.fields).toHaveProperty('photoId');
  });

  it('refuses a document as the profile photo', async () => {
    const server = await startTestServer();
    const driver = await createDriver(server, { online: false });
    const { body: photo } = await uploadPhoto(driver, 'licence');

    const response = await updateProfile(driver, { photoId: photo.id });

    expect(response.body.error.fields).toHaveProperty('photoId');
  });

  it('gives an operator no city', async () => {
    const server = await startTestServer();

    const response = await updateProfile(await createOperator(server), { cityId: server.cityId });

    expect(response.status).toBe(403);
  });

  it.each(['name', 'photoId'] as const)(
    "needs approval again for a driver's new %s",
    async (field) => {
      const server = await startTestServer();
      const driver = await createDriver(server, { online: false });
      const values = { name: 'Carlos Lima', photoId: (await uploadPhoto(driver)).body.id };

      await updateProfile(driver, { [field]: values[field] });

      const { body } = await getAccount(server, driver.id);
      expect(body.driverProfile).toMatchObject({ approval: 'pending', version: 2 });
    },
  );

  it("keeps a driver's approval when the name is saved unchanged", async () => {
    const server = await startTestServer();
    const driver = await createDriver(server, { online: false });

    await updateProfile(driver, { name: driver.name });

    expect((await getAccount(server, driver.id)).body.driverProfile?.approval).toBe('approved');
  });

  it("refuses an online driver's new name", async () => {
    const server = await startTestServer();

    const response = await updateProfile(await createDriver(server), { name: 'Carlos Lima' });

    expect(response.body.error.code).toBe('PROFILE_LOCKED');
  });

  it("refuses an offline driver's new name during a ride", async () => {
    const server = await startTestServer();
    const driver = await createDriver(server, { online: false });
    await createRide(server, 'in_progress', { driver });

    const response = await updateProfile(driver, { name: 'Carlos Lima' });

    expect(response.body.error.code).toBe('PROFILE_LOCKED');
  });
});

import { apiRoutes, type Position, type RouteContract, type RouteInput } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import {
  buildApplication,
  buildEmergencyCommand,
  findTablesContaining,
  queryRows,
  registerAccount,
  uploadPhoto,
} from '../../../test/accountFlows';
import { callApi } from '../../../test/apiClient';
import { getTestPosition } from '../../../test/testCity';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createOperator, createPassenger } from '../../../test/userFactories';
import { DAY_MS, MINUTE_MS } from '../durations';

type Account = Awaited<ReturnType<typeof registerAccount>>;

const PICKUP = { ...getTestPosition(210, 200), label: 'Rua da Casa, 12', detail: 'Vila Sigilo' };
const DESTINATION = { ...getTestPosition(810, 200), label: 'Clínica Reservada', detail: '' };
const COORDINATES = [PICKUP, DESTINATION].map(({ lng }) => String(lng).slice(0, 12));

const PERSONAL_TEXTS = {
  passenger: [
    'Perpétua',
    '62999990001',
    'Tia Neuza',
    '61988880001',
    'portão azul',
    PICKUP.label,
    DESTINATION.label,
    ...COORDINATES,
  ],
  driver: [
    'Deusdete',
    '62999990002',
    'Tio Nestor',
    '61988880002',
    'buzinando',
    '52998224725',
    '02650306461',
    'QRS4T56',
  ],
};

/** Fails the set-up on a refusal, which would leave nothing to erase. */
async function callSuccessfully<Route extends RouteContract>(
  client: { url: string },
  route: Route,
  input?: RouteInput<Route>,
) {
  const { body } = await callApi(client, route, input);
  expect(body.error, route.path).toBeUndefined();
  return body;
}

async function createAccounts(server: TestServer) {
  const passenger = await registerAccount(server, 'passenger', '+5562999990001');
  const photoId = (await uploadPhoto(passenger)).body.id;
  await callSuccessfully(passenger, apiRoutes.updateProfile, {
    body: { name: 'Perpétua', photoId },
  });
  await callSuccessfully(passenger, apiRoutes.addTrustedContact, {
    body: { name: 'Tia Neuza', phone: '61988880001' },
  });

  const driver = await registerAccount(server, 'driver', '+5562999990002');
  await callSuccessfully(driver, apiRoutes.updateProfile, { body: { name: 'Deusdete' } });
  await callSuccessfully(driver, apiRoutes.addTrustedContact, {
    body: { name: 'Tio Nestor', phone: '61988880002' },
  });
  await callSuccessfully(driver, apiRoutes.submitDriverApplication, {
    body: await buildApplication(driver),
  });

  const operator = await createOperator(server);
  const params = { userId: driver.id };
  const decision = { params, body: { reason: 'Conferir a CNH de Deusdete' } };
  await callSuccessfully(operator, apiRoutes.approveDriver, { params, body: { version: 1 } });
  await callSuccessfully(operator, apiRoutes.suspendAccount, decision);
  await callSuccessfully(operator, apiRoutes.reinstateAccount, decision);
  return { passenger, driver };
}

async function uploadSample(server: TestServer, user: Account, { lat, lng }: Position) {
  const sample = {
    lat,
    lng,
    ts: server.clock.getNowMs(),
    accuracyM: 8,
    speedMps: 10,
    headingDeg: 90,
  };
  await callSuccessfully(user, apiRoutes.uploadSamples, { body: { samples: [sample] } });
}

async function bookRide(server: TestServer, passenger: Account, driver: Account): Promise<string> {
  await callSuccessfully(driver, apiRoutes.setAvailability, { body: { online: true } });
  await uploadSample(server, driver, PICKUP);
  const quote = await callSuccessfully(passenger, apiRoutes.createQuote, {
    body: { pickup: PICKUP, destination: DESTINATION },
  });
  const { ride } = await callSuccessfully(passenger, apiRoutes.requestRide, {
    body: {
      clientId: crypto.randomUUID(),
      quoteId: quote.id,
      category: 'car',
      paymentMethod: 'pix',
    },
  });
  await server.advanceTime(0);
  const { offer } = await callSuccessfully(driver, apiRoutes.getUserState);
  await callSuccessfully(driver, apiRoutes.respondToOffer, {
    body: { offerId: offer?.id ?? '', response: 'accepted' },
  });
  return ride.id;
}

/** Takes a passenger and a driver through every feature that stores personal data. */
async function createFullHistory() {
  const server = await startTestServer();
  const { passenger, driver } = await createAccounts(server);
  const rideId = await bookRide(server, passenger, driver);
  const params = { rideId };
  const buildCommand = () => ({ ...buildEmergencyCommand(server, rideId), position: PICKUP });

  await callSuccessfully(passenger, apiRoutes.createShareLink, { params });
  await callSuccessfully(passenger, apiRoutes.sendMessage, {
    body: { ...buildCommand(), text: 'Deusdete, estou no portão azul' },
  });
  await callSuccessfully(driver, apiRoutes.sendMessage, {
    body: { ...buildCommand(), text: 'Perpétua, estou buzinando' },
  });
  for (const party of [passenger, driver]) {
    await callSuccessfully(party, apiRoutes.raiseEmergency, { body: buildCommand() });
    await uploadSample(server, party, PICKUP);
  }
  const driverSteps = [
    { type: 'arrive', nextPosition: getTestPosition(400, 200) },
    { type: 'start', nextPosition: DESTINATION },
    { type: 'finish', nextPosition: getTestPosition(400, 200) },
    { type: 'reportUnpaid', nextPosition: getTestPosition(400, 200) },
  ] as const;
  for (const { type, nextPosition } of driverSteps) {
    await callSuccessfully(driver, apiRoutes.sendRideCommand, {
      body: { ...buildCommand(), type },
    });
    await server.advanceTime(MINUTE_MS);
    await uploadSample(server, driver, nextPosition);
  }
  await callSuccessfully(passenger, apiRoutes.submitRating, {
    params,
    body: { stars: 1, comment: 'Deusdete corre demais' },
  });
  await callSuccessfully(driver, apiRoutes.submitRating, {
    params,
    body: { stars: 2, comment: 'Perpétua não pagou' },
  });
  return { server, passenger, driver };
}

async function eraseAccounts(server: TestServer, ...accounts: Account[]) {
  for (const account of accounts) await callSuccessfully(account, apiRoutes.deleteAccount);
  await server.advanceTime(29 * DAY_MS);
}

describe('erasure', () => {
  it('starts from a history whose personal data the search finds', async () => {
    const { server } = await createFullHistory();

    const tables = await findTablesContaining(server, Object.values(PERSONAL_TEXTS).flat());

    expect(tables).toEqual(
      expect.arrayContaining([
        'driver_profiles',
        'emergency_events',
        'location_samples',
        'messages',
        'operator_decisions',
        'quotes',
        'ratings',
        'rides',
        'trusted_contacts',
        'user_positions',
        'users',
        'vehicles',
      ]),
    );
  });

  it.each(['passenger', 'driver'] as const)(
    'leaves nothing of the %s in any table',
    async (role) => {
      const { server, ...accounts } = await createFullHistory();

      await eraseAccounts(server, accounts[role]);

      expect(await findTablesContaining(server, PERSONAL_TEXTS[role])).toEqual([]);
    },
  );

  it('leaves no text, photo or encoded route once both parties are erased', async () => {
    const { server, passenger, driver } = await createFullHistory();

    await eraseAccounts(server, passenger, driver);

    expect(await findTablesContaining(server, Object.values(PERSONAL_TEXTS).flat())).toEqual([]);
    expect(await queryRows(server, 'SELECT id FROM photos')).toEqual([]);
    expect(await queryRows(server, 'SELECT quoted_polyline, path_polyline FROM rides')).toEqual([
      { quoted_polyline: null, path_polyline: null },
    ]);
  });

  it("keeps the other party's own data", async () => {
    const { server, passenger } = await createFullHistory();

    await eraseAccounts(server, passenger);

    expect(await findTablesContaining(server, PERSONAL_TEXTS.driver)).toEqual([
      'driver_profiles',
      'operator_decisions',
      'rides',
      'trusted_contacts',
      'users',
      'vehicles',
    ]);
  });

  it('keeps the data of users who had no ride with the erased one', async () => {
    const { server } = await createFullHistory();
    const personalTexts = Object.values(PERSONAL_TEXTS).flat();
    const expectedTables = await findTablesContaining(server, personalTexts);
    await callSuccessfully(await createPassenger(server), apiRoutes.deleteAccount);

    await server.advanceTime(0);

    expect(await findTablesContaining(server, personalTexts)).toEqual(expectedTables);
  });

  it.each([
    { erasedRole: 'passenger', viewerRole: 'driver' },
    { erasedRole: 'driver', viewerRole: 'passenger' },
  ] as const)(
    'keeps the fare, date and distance in the history of the $viewerRole',
    async ({ erasedRole, viewerRole }) => {
      const { server, ...accounts } = await createFullHistory();

      await eraseAccounts(server, accounts[erasedRole]);

      const tokens = await callSuccessfully(server, apiRoutes.refreshTokens, {
        body: accounts[viewerRole],
      });
      const { items } = await callSuccessfully({ ...server, ...tokens }, apiRoutes.listHistory);
      expect(items[0]?.ride).toMatchObject({
        [erasedRole]: { name: null },
        finalFareCents: expect.any(Number),
        endedAtMs: expect.any(Number),
        actualDistanceM: expect.any(Number),
      });
    },
  );
});

import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import {
  NEW_PHONE,
  getAccount,
  queryRows,
  raiseEmergency,
  reinstateAccount,
  requestCode,
  signIn,
  suspendAccount,
} from '../../../test/accountFlows';
import { callApi, connectSocket } from '../../../test/apiClient';
import { requestQuote, requestRide } from '../../../test/rideActions';
import { createRide } from '../../../test/rideFactories';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createOperator, createPassenger, type TestUser } from '../../../test/userFactories';
import { DAY_MS } from '../durations';

function deleteAccount(user: Pick<TestUser, 'url' | 'accessToken'>) {
  return callApi(user, apiRoutes.deleteAccount);
}

describe('deleting an account', () => {
  it('fault case 11: revokes its token', async () => {
    const passenger = await createPassenger(await startTestServer());

    await deleteAccount(passenger);

    expect((await callApi(passenger, apiRoutes.getUserState)).status).toBe(401);
  });

  it('fault case 11: closes its socket', async () => {
    const passenger = await createPassenger(await startTestServer());
    const { socket } = await connectSocket(passenger);
    const disconnection = new Promise((resolve) => socket.on('disconnect', resolve));

    await deleteAccount(passenger);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('lets the number start a fresh profile before erasure', async () => {
    const server = await startTestServer();
    const { passenger } = await createRide(server, 'closed');

    await deleteAccount(passenger);

    expect((await signIn(server, passenger.phone)).user).toBeNull();
  });

  it('hides the passenger and both addresses from the driver at once', async () => {
    const { passenger, driver } = await createRide(await startTestServer(), 'closed');

    await deleteAccount(passenger);

    const { body: history } = await callApi(driver, apiRoutes.listHistory);
    expect(history.items).toMatchObject([
      { ride: { passenger: { name: null }, pickup: null, destination: null } },
    ]);
  });

  it('hides the driver and the vehicle from the passenger at once', async () => {
    const { passenger, driver } = await createRide(await startTestServer(), 'closed');

    await deleteAccount(driver);

    const { body: history } = await callApi(passenger, apiRoutes.listHistory);
    expect(history.items).toMatchObject([
      { ride: { driver: { name: null, photoUrl: null }, vehicle: null } },
    ]);
  });

  it('keeps the account visible to operators until erasure', async () => {
    const server = await startTestServer();
    const { passenger } = await createRide(server, 'closed');

    await deleteAccount(passenger);

    const { body: account } = await getAccount(server, passenger.id);
    expect(account.user).toMatchObject({ name: passenger.name, status: 'deleted' });
  });

  it.each([
    ['passenger', 'accepted'],
    ['driver', 'in_progress'],
    ['driver', 'completed'],
  ] as const)('is refused to the %s of a ride that is %s', async (role, stage) => {
    const parties = await createRide(await startTestServer(), stage);

    const response = await deleteAccount(parties[role]);

    expect(response.body.error.code).toBe('RIDE_ACTIVE');
  });

  it('never succeeds together with a concurrent ride request', { repeats: 5 }, async () => {
    const passenger = await createPassenger(await startTestServer());
    const { body: quote } = await requestQuote(passenger);

    const responses = await Promise.all([
      deleteAccount(passenger),
      requestRide(passenger, { quoteId: quote.id }),
    ]);

    expect(responses.map(({ status }) => status)).toBeOneOf([
      [204, 401],
      [409, 200],
    ]);
  });

  it('leaves one of two operators who delete themselves at once', async () => {
    const server = await startTestServer();
    const operators = [await createOperator(server), await createOperator(server)];

    const responses = await Promise.all(operators.map(deleteAccount));

    expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['LAST_OPERATOR']);
  });

  it.each([
    { dayCount: 28, errorCode: 'ACCOUNT_SUSPENDED' },
    { dayCount: 29, errorCode: undefined },
  ])(
    "gives a suspended user's number $errorCode after $dayCount days",
    async ({ dayCount, errorCode }) => {
      const server = await startTestServer();
      const passenger = await createPassenger(server);
      await suspendAccount(await createOperator(server), passenger.id);
      await deleteAccount(passenger);
      await server.advanceTime(dayCount * DAY_MS);

      const { error } = await signIn(server, passenger.phone);

      expect(error?.code).toBe(errorCode);
    },
  );
});

describe('deleting an account by SMS code', () => {
  async function deleteByCode(server: TestServer, phone: string) {
    await requestCode(server, phone);
    const code = server.smsGateway.getLastCode(phone);
    return callApi(server, apiRoutes.deleteAccountByCode, { body: { phone, code } });
  }

  it("deletes the number's account", async () => {
    const server = await startTestServer();
    const passenger = await createPassenger(server);

    await deleteByCode(server, passenger.phone);

    expect((await getAccount(server, passenger.id)).body.user.status).toBe('deleted');
  });

  it('deletes nothing without a valid code', async () => {
    const server = await startTestServer();
    const { id, phone } = await createPassenger(server);

    await callApi(server, apiRoutes.deleteAccountByCode, { body: { phone, code: '123456' } });

    expect((await getAccount(server, id)).body.user.status).toBe('active');
  });

  it('says when the number has no account', async () => {
    const response = await deleteByCode(await startTestServer(), NEW_PHONE);

    expect(response.body.error.code).toBe('ACCOUNT_NOT_FOUND');
  });
});

describe('the delay before erasure', () => {
  async function measureErasureDelayDays(server: TestServer): Promise<number> {
    await server.advanceTime(30 * DAY_MS);
    const [request] = await queryRows(
      server,
      'SELECT requested_at, done_at FROM deletion_requests',
    );
    return (request.done_at - request.requested_at) / DAY_MS;
  }

  async function deletePassengerAfterRide(rideAgeDays: number) {
    const server = await startTestServer();
    const parties = await createRide(server, 'closed');
    await server.advanceTime(rideAgeDays * DAY_MS);
    await deleteAccount(parties.passenger);
    return { server, operator: await createOperator(server), ...parties };
  }

  it('is none for a number that never registered', async () => {
    const server = await startTestServer();

    await deleteAccount(await signIn(server));

    expect(await measureErasureDelayDays(server)).toBe(0);
  });

  it.each([
    { rideAgeDays: 2, delayDays: 5 },
    { rideAgeDays: 10, delayDays: 0 },
  ])(
    'is $delayDays days for a last ride $rideAgeDays days old',
    async ({ rideAgeDays, delayDays }) => {
      const { server } = await deletePassengerAfterRide(rideAgeDays);

      expect(await measureErasureDelayDays(server)).toBe(delayDays);
    },
  );

  it("becomes 29 days when the other party's alert arrives after the deletion", async () => {
    const { server, driver, ride } = await deletePassengerAfterRide(2);

    await raiseEmergency(server, driver, ride.id);

    expect(await measureErasureDelayDays(server)).toBe(29);
  });

  it("is not extended by an alert on another user's ride", async () => {
    const { server } = await deletePassengerAfterRide(2);
    const { passenger, ride } = await createRide(server, 'closed');

    await raiseEmergency(server, passenger, ride.id);

    expect(await measureErasureDelayDays(server)).toBe(5);
  });

  it('becomes 29 days when the deleted account is suspended', async () => {
    const { server, operator, passenger } = await deletePassengerAfterRide(2);

    await suspendAccount(operator, passenger.id);

    expect(await measureErasureDelayDays(server)).toBe(29);
  });

  it('shortens again when the deleted account is reinstated', async () => {
    const { server, operator, passenger } = await deletePassengerAfterRide(2);
    await suspendAccount(operator, passenger.id);

    await reinstateAccount(operator, passenger.id);

    expect(await measureErasureDelayDays(server)).toBe(5);
  });
});

import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it, vi } from 'vitest';
import { queryRows, reinstateAccount, signIn, suspendAccount } from '../../../test/accountFlows';
import { callApi, connectSocket } from '../../../test/apiClient';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { createDriver, createOperator } from '../../../test/userFactories';
import { createLogger } from '../../config/logger';
import { getRide } from '../../database/repositories/rideViews';

async function createOperatorAndDriver() {
  const server = await startTestServer();
  return { server, operator: await createOperator(server), driver: await createDriver(server) };
}

describe('suspending an account', () => {
  it('sets a driver offline and shows the reason', async () => {
    const { operator, driver } = await createOperatorAndDriver();

    await suspendAccount(operator, driver.id, 'Direção perigosa');

    expect((await callApi(driver, apiRoutes.getUserState)).body).toMatchObject({
      user: { status: 'suspended', suspensionReason: 'Direção perigosa' },
      driverProfile: { online: false },
    });
  });

  it("keeps a deleted account's number from registering, although it has signed in again", async () => {
    const { server, operator, driver } = await createOperatorAndDriver();
    await callApi(driver, apiRoutes.deleteAccount);
    const client = await signIn(server, driver.phone);
    await suspendAccount(operator, driver.id);

    const response = await callApi(client, apiRoutes.registerUser, {
      body: { role: 'passenger', name: driver.name, cityId: server.cityId },
    });

    expect(response.body.error.code).toBe('ACCOUNT_SUSPENDED');
  });

  it('fault case 11: applies at once to an open socket', async () => {
    const { operator, driver } = await createOperatorAndDriver();
    const driverSocket = await connectSocket(driver);

    await suspendAccount(operator, driver.id);
    await driverSocket.waitForEvent('account:changed');

    const acknowledgement = await driverSocket.sendEvent('offer:respond', {
      offerId: crypto.randomUUID(),
      response: 'accepted',
    });
    expect(acknowledgement).toMatchObject({ error: { code: 'ACCOUNT_SUSPENDED' } });
  });

  it.each([
    ['passenger', 'accepted', 'cancelled'],
    ['driver', 'driver_arrived', 'cancelled'],
    ['passenger', 'in_progress', 'in_progress'],
    ['driver', 'in_progress', 'in_progress'],
    ['driver', 'completed', 'completed'],
  ] as const)("leaves the %s's %s ride %s", async (role, stage, expectedStatus) => {
    const server = await startTestServer();
    const { ride, ...parties } = await createRide(server, stage);

    const response = await suspendAccount(await createOperator(server), parties[role].id);

    expect(response.status).toBe(200);
    expect((await getRide(server.context.pool, ride.id)).status).toBe(expectedStatus);
  });

  it('cancels the ride from a job when the request fails after its commit', async () => {
    const server = await startTestServer({ logger: createLogger('silent') });
    const { ride, driver } = await createRide(server, 'accepted');
    vi.spyOn(server.context.realtime, 'revalidateSockets').mockRejectedValueOnce(new Error('Lost'));
    await suspendAccount(await createOperator(server), driver.id);

    await server.advanceTime(5_000);

    expect((await getRide(server.context.pool, ride.id)).cancelReason).toBe('accountSuspended');
  });

  it('refuses the last operator', async () => {
    const { operator } = await createOperatorAndDriver();

    const response = await suspendAccount(operator, operator.id);

    expect(response.body.error.code).toBe('LAST_OPERATOR');
  });

  it('leaves one of two operators who suspend each other at once', async () => {
    const server = await startTestServer();
    const [first, second] = [await createOperator(server), await createOperator(server)];

    await Promise.all([suspendAccount(first, second.id), suspendAccount(second, first.id)]);

    expect(await queryRows(server, "SELECT 1 FROM users WHERE status = 'active'")).toHaveLength(1);
  });

  it('answers 404 for an unknown user', async () => {
    const { operator } = await createOperatorAndDriver();

    const response = await suspendAccount(operator, crypto.randomUUID());

    expect(response.status).toBe(404);
  });
});

describe('reinstating an account', () => {
  it('restores its access', async () => {
    const { operator, driver } = await createOperatorAndDriver();
    await suspendAccount(operator, driver.id);

    await reinstateAccount(operator, driver.id);

    expect((await callApi(driver, apiRoutes.listHistory)).status).toBe(200);
  });

  it('does not restore a deleted account', async () => {
    const { operator, driver } = await createOperatorAndDriver();
    await suspendAccount(operator, driver.id);
    await callApi(driver, apiRoutes.deleteAccount);

    const response = await reinstateAccount(operator, driver.id);

    expect(response.body.user).toMatchObject({ status: 'deleted', suspensionReason: null });
  });

  it('keeps both decisions with their operator and reason', async () => {
    const { server, operator, driver } = await createOperatorAndDriver();
    await suspendAccount(operator, driver.id, 'Denúncia');
    server.clock.advanceTime(1);

    await reinstateAccount(operator, driver.id, 'Engano');

    expect(
      await queryRows(server, 'SELECT * FROM operator_decisions ORDER BY decided_at'),
    ).toMatchObject([
      { operator_id: operator.id, action: 'suspendAccount', reason: 'Denúncia' },
      { operator_id: operator.id, action: 'reinstateAccount', reason: 'Engano' },
    ]);
  });
});

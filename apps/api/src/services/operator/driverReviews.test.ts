import { PAGE_SIZE, apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { queryRows, setAvailability } from '../../../test/accountFlows';
import { callApi, connectSocket } from '../../../test/apiClient';
import { startTestServer } from '../../../test/testServer';
import { createDriver, createOperator, type TestUser } from '../../../test/userFactories';

const reason = 'CNH vencida';

async function createPendingReview() {
  const server = await startTestServer();
  const operator = await createOperator(server);
  const driver = await createDriver(server, { approval: 'pending' });
  const params = { userId: driver.id };
  return {
    server,
    operator,
    driver,
    approveDriver: () =>
      callApi(operator, apiRoutes.approveDriver, { params, body: { version: 1 } }),
    rejectDriver: () =>
      callApi(operator, apiRoutes.rejectDriver, { params, body: { version: 1, reason } }),
  };
}

async function listPendingDrivers(operator: TestUser, cursor?: string | null) {
  const query = { approval: 'pending', cursor: cursor ?? undefined } as const;
  return (await callApi(operator, apiRoutes.listDrivers, { query })).body;
}

describe('reviewing a driver', () => {
  it('lets an approved driver go online', async () => {
    const { driver, approveDriver } = await createPendingReview();

    await approveDriver();

    expect((await setAvailability(driver, true)).body.online).toBe(true);
  });

  it('shows a rejected driver the reason, live', async () => {
    const { driver, rejectDriver } = await createPendingReview();
    const driverSocket = await connectSocket(driver);

    await rejectDriver();
    await driverSocket.waitForEvent('account:changed');

    const { body } = await callApi(driver, apiRoutes.getUserState);
    expect(body.driverProfile).toMatchObject({ approval: 'rejected', rejectReason: reason });
  });

  it('notifies the driver once when a decision is repeated', async () => {
    const { server, driver, approveDriver } = await createPendingReview();
    await approveDriver();

    const response = await approveDriver();

    expect(response.status).toBe(200);
    expect(server.pushSender.notifications).toMatchObject([
      { userId: driver.id, title: 'Cadastro aprovado' },
    ]);
  });

  it('stores the operator and the reason', async () => {
    const { server, operator, driver, rejectDriver } = await createPendingReview();

    await rejectDriver();

    expect(await queryRows(server, 'SELECT * FROM operator_decisions')).toMatchObject([
      { operator_id: operator.id, action: 'rejectDriver', user_id: driver.id, reason },
    ]);
  });

  it('refuses a version that the driver has changed since', async () => {
    const { driver, approveDriver } = await createPendingReview();
    await callApi(driver, apiRoutes.updateProfile, { body: { name: 'Outro Nome' } });

    const response = await approveDriver();

    expect(response.body.error.code).toBe('APPLICATION_CHANGED');
  });

  it('applies one of two opposite decisions made at once', async () => {
    const { approveDriver, rejectDriver } = await createPendingReview();

    const responses = await Promise.all([approveDriver(), rejectDriver()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('the driver queue', () => {
  it('pages through pending drivers, oldest first', async () => {
    const { server, operator, driver } = await createPendingReview();
    const driverIds = [driver.id];
    for (let index = 0; index < PAGE_SIZE; index++) {
      server.clock.advanceTime(1);
      driverIds.push((await createDriver(server, { approval: 'pending' })).id);
    }

    const firstPage = await listPendingDrivers(operator);
    const secondPage = await listPendingDrivers(operator, firstPage.nextCursor);

    expect([...firstPage.items, ...secondPage.items].map(({ user }) => user.id)).toEqual(driverIds);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('omits a deleted driver from the list and the counts', async () => {
    const { server, operator, driver } = await createPendingReview();
    await createDriver(server);

    await callApi(driver, apiRoutes.deleteAccount);

    expect(await listPendingDrivers(operator)).toMatchObject({
      items: [],
      countByApproval: { pending: 0, approved: 1, rejected: 0 },
    });
  });
});

import { PAGE_SIZE, apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { queryRows, raiseEmergency } from '../../../test/accountFlows';
import { callApi } from '../../../test/apiClient';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { createOperator, type TestUser } from '../../../test/userFactories';

const LOW_RATING = { stars: 2, comment: 'Freou forte' };

async function createEmergencyThenLowRating() {
  const server = await startTestServer();
  const { passenger, driver, ride } = await createRide(server, 'closed');
  const { body: emergency } = await raiseEmergency(server, driver, ride.id);
  server.clock.advanceTime(1);
  await callApi(passenger, apiRoutes.submitRating, {
    params: { rideId: ride.id },
    body: LOW_RATING,
  });
  return { server, driver, ride, operator: await createOperator(server), alertId: emergency.id };
}

async function listAlerts(operator: TestUser, state: 'open' | 'handled', cursor?: string | null) {
  const query = { state, cursor: cursor ?? undefined };
  return (await callApi(operator, apiRoutes.listAlerts, { query })).body;
}

describe("the operators' alerts", () => {
  it('lists an emergency before a newer low rating, each with its ride', async () => {
    const { operator, ride } = await createEmergencyThenLowRating();

    const { items } = await listAlerts(operator, 'open');

    expect(items).toMatchObject([
      { kind: 'emergency', raisedBy: 'driver', rating: null, ride: { id: ride.id } },
      { kind: 'lowRating', raisedBy: 'passenger', rating: LOW_RATING, ride: { id: ride.id } },
    ]);
  });

  it('pages through alerts of the same instant with no gap or repeat', async () => {
    const { server, operator, driver, ride } = await createEmergencyThenLowRating();
    for (let index = 0; index <= PAGE_SIZE; index++) await raiseEmergency(server, driver, ride.id);

    const firstPage = await listAlerts(operator, 'open');
    const secondPage = await listAlerts(operator, 'open', firstPage.nextCursor);

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    const storedIds = (await queryRows(server, 'SELECT id FROM alerts')).map(({ id }) => id);
    expect(listedIds.sort()).toEqual(storedIds.sort());
  });

  it('moves a handled alert out of the open list', async () => {
    const { operator, alertId } = await createEmergencyThenLowRating();

    await callApi(operator, apiRoutes.markAlertHandled, { params: { alertId } });

    expect(await listAlerts(operator, 'handled')).toMatchObject({
      items: [{ id: alertId, handled: true }],
      openCount: 1,
    });
  });

  it('records only the first operator who handles an alert', async () => {
    const { server, operator, alertId } = await createEmergencyThenLowRating();
    await callApi(operator, apiRoutes.markAlertHandled, { params: { alertId } });

    await callApi(await createOperator(server), apiRoutes.markAlertHandled, {
      params: { alertId },
    });

    expect(await queryRows(server, 'SELECT operator_id FROM operator_decisions')).toEqual([
      { operator_id: operator.id },
    ]);
  });
});

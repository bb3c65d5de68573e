import { randomUUID } from 'node:crypto';
import { PAGE_SIZE, apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { queryRows, suspendAccount } from '../../../test/accountFlows';
import { callApi } from '../../../test/apiClient';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { createOperator } from '../../../test/userFactories';
import { endRide } from './rideReviews';

const reason = 'Celular do motorista quebrou';

async function createReviewedRide(stage: Parameters<typeof createRide>[1]) {
  const server = await startTestServer();
  const parties = await createRide(server, stage);
  return {
    server,
    ...parties,
    operator: await createOperator(server),
    params: { rideId: parties.ride.id },
  };
}

describe("the operators' rides", () => {
  it('pages through the rides that have not ended, newest first', async () => {
    const { server, operator } = await createReviewedRide('completed');
    const activeRideIds = [];
    for (let index = 0; index <= PAGE_SIZE; index++) {
      server.clock.advanceTime(1);
      activeRideIds.unshift((await createRide(server, 'accepted')).ride.id);
    }

    const { body: firstPage } = await callApi(operator, apiRoutes.listActiveRides);
    const query = { cursor: firstPage.nextCursor ?? undefined };
    const { body: secondPage } = await callApi(operator, apiRoutes.listActiveRides, { query });

    expect([...firstPage.items, ...secondPage.items].map(({ ride }) => ride.id)).toEqual(
      activeRideIds,
    );
    expect(firstPage.activeCount).toBe(PAGE_SIZE + 1);
  });

  it("shows a ride's ratings and the status of both accounts", async () => {
    const { operator, passenger, driver, params } = await createReviewedRide('closed');
    await callApi(passenger, apiRoutes.submitRating, { params, body: { stars: 1 } });
    await suspendAccount(operator, driver.id);

    const response = await callApi(operator, apiRoutes.getRideReview, { params });

    expect(response.body).toMatchObject({
      ratingByPassenger: { stars: 1 },
      ratingByDriver: null,
      passengerStatus: 'active',
      driverStatus: 'suspended',
    });
  });

  it.each([
    { action: 'cancel', status: 'cancelled' },
    { action: 'finish', status: 'completed' },
  ] as const)('ends a ride as $status', async ({ action, status }) => {
    const { operator, params } = await createReviewedRide('in_progress');

    const response = await callApi(operator, apiRoutes.endRide, {
      params,
      body: { action, reason },
    });

    expect(response.body.ride.status).toBe(status);
  });

  it.each(['cancel', 'finish'] as const)('records the decision to %s a ride', async (action) => {
    const { server, operator, params } = await createReviewedRide('in_progress');

    await callApi(operator, apiRoutes.endRide, { params, body: { action, reason } });

    expect(await queryRows(server, 'SELECT * FROM operator_decisions')).toMatchObject([
      { operator_id: operator.id, ride_id: params.rideId, reason },
    ]);
  });

  it.each(['cancel', 'finish'] as const)(
    'rolls back a %s whose decision cannot be recorded',
    async (action) => {
      const { server, params } = await createReviewedRide('in_progress');
      const unknownOperatorId = randomUUID();

      const ending = endRide(server.context, {
        ...params,
        operatorId: unknownOperatorId,
        action,
        reason,
      });

      await expect(ending).rejects.toThrow('operator_decisions_operator_id_fkey');
      expect(await queryRows(server, 'SELECT status FROM rides')).toEqual([
        { status: 'in_progress' },
      ]);
    },
  );

  it('refuses to end a ride that has ended', async () => {
    const { operator, params } = await createReviewedRide('closed');

    const response = await callApi(operator, apiRoutes.endRide, {
      params,
      body: { action: 'cancel', reason },
    });

    expect(response.body.error.code).toBe('RIDE_NOT_ACTIVE');
  });
});

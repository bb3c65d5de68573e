import { describe, expect, it } from 'vitest';
import { suspendAccount } from '../../../test/accountFlows';
import {
  fetchRide,
  listStoredAlerts,
  recordDrive,
  sendCommand,
  startSearch,
} from '../../../test/rideActions';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { createOperator } from '../../../test/userFactories';
import {
  cancelRideByOperator,
  cancelRideForSuspension,
  finishRideByOperator,
} from './systemEndings';

const reason = 'Celular do motorista quebrou';

describe('cancelRideForSuspension', () => {
  it.each([
    { stage: 'driver_arrived', status: 'cancelled' },
    { stage: 'in_progress', status: 'in_progress' },
    { stage: 'completed', status: 'completed' },
  ] as const)('takes $stage to $status', async ({ stage, status }) => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, stage);

    await cancelRideForSuspension(server.context, ride.id);

    expect((await fetchRide(passenger, ride.id)).status).toBe(status);
  });
});

describe('a queued Start', () => {
  it("alerts the operators after an operator's cancellation", async () => {
    const server = await startTestServer();
    const { id: operatorId } = await createOperator(server);
    const { driver, ride } = await createRide(server, 'driver_arrived');
    await cancelRideByOperator(server.context, { operatorId, rideId: ride.id, reason });

    await sendCommand(server, driver, ride, { type: 'start' });

    expect(await listStoredAlerts(server)).toEqual([
      { kind: 'cancelledBeforeQueuedStart', userId: driver.id },
    ]);
  });

  it.each(['passenger', 'driver'] as const)(
    "alerts the operators after the %s's suspension",
    async (role) => {
      const server = await startTestServer();
      const { ride, ...parties } = await createRide(server, 'driver_arrived');
      await suspendAccount(await createOperator(server), parties[role].id);

      await sendCommand(server, parties.driver, ride, { type: 'start' });

      expect(await listStoredAlerts(server)).toEqual([
        { kind: 'cancelledBeforeQueuedStart', userId: parties.driver.id },
      ]);
    },
  );

  it('raises no alert if the ride had started before its cancellation', async () => {
    const server = await startTestServer();
    const { id: operatorId } = await createOperator(server);
    const { driver, ride } = await createRide(server, 'in_progress');
    await cancelRideByOperator(server.context, { operatorId, rideId: ride.id, reason });

    await sendCommand(server, driver, ride, { type: 'start' });

    expect(await listStoredAlerts(server)).toEqual([]);
  });
});

describe('finishRideByOperator', () => {
  it.each(['accepted', 'in_progress'] as const)(
    'completes a ride left %s for an hour at no more than the estimate',
    async (stage) => {
      const server = await startTestServer();
      const { id: operatorId } = await createOperator(server);
      const { passenger, ride } = await createRide(server, stage);
      await recordDrive(server, ride, { fromEastM: 0, toEastM: 500 });
      await server.advanceTime(60 * 60_000);

      await finishRideByOperator(server.context, { operatorId, rideId: ride.id, reason });

      expect(await fetchRide(passenger, ride.id)).toMatchObject({
        status: 'completed',
        finalFareCents: ride.estimatedFareCents,
      });
    },
  );

  it('refuses a ride that has no driver', async () => {
    const server = await startTestServer();
    const { id: operatorId } = await createOperator(server);
    const { ride } = await startSearch(server);

    const completion = finishRideByOperator(server.context, {
      operatorId,
      rideId: ride.id,
      reason,
    });

    await expect(completion).rejects.toThrow('RIDE_TRANSITION_INVALID');
  });
});

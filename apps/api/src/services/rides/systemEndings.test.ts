import { describe, expect, it } from 'vitest';
import { fetchRide, recordDrive, startSearch } from '../../../test/rideActions';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { createOperator } from '../../../test/userFactories';
import { cancelRideForSuspension, finishRideByOperator } from './systemEndings';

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

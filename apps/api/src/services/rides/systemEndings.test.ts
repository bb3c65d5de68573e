import { describe, expect, it } from 'vitest';
import { fetchRide, recordDrive, startSearch } from '../../../test/rideActions';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { cancelRideBySystem, finishRideByOperator } from './systemEndings';

describe('cancelRideBySystem', () => {
  it.each([
    { reason: 'operatorDecision', stage: 'in_progress', status: 'cancelled' },
    { reason: 'accountSuspended', stage: 'driver_arrived', status: 'cancelled' },
    { reason: 'accountSuspended', stage: 'in_progress', status: 'in_progress' },
    { reason: 'accountSuspended', stage: 'completed', status: 'completed' },
  ] as const)('for $reason takes $stage to $status', async ({ reason, stage, status }) => {
    const server = await startTestServer();
    const { passenger, ride } = await createRide(server, stage);

    await cancelRideBySystem(server.context, ride.id, reason);

    expect((await fetchRide(passenger, ride.id)).status).toBe(status);
  });

  it("refuses an operator's decision on an ended ride", async () => {
    const server = await startTestServer();
    const { ride } = await createRide(server, 'completed');

    const cancellation = cancelRideBySystem(server.context, ride.id, 'operatorDecision');

    await expect(cancellation).rejects.toThrow('RIDE_NOT_ACTIVE');
  });
});

describe('finishRideByOperator', () => {
  it.each(['accepted', 'in_progress'] as const)(
    'completes a ride left %s for an hour at no more than the estimate',
    async (stage) => {
      const server = await startTestServer();
      const { passenger, ride } = await createRide(server, stage);
      await recordDrive(server, ride, { fromEastM: 0, toEastM: 500 });
      await server.advanceTime(60 * 60_000);

      await finishRideByOperator(server.context, ride.id);

      expect(await fetchRide(passenger, ride.id)).toMatchObject({
        status: 'completed',
        finalFareCents: ride.estimatedFareCents,
      });
    },
  );

  it('refuses a ride that has no driver', async () => {
    const server = await startTestServer();
    const { ride } = await startSearch(server);

    const completion = finishRideByOperator(server.context, ride.id);

    await expect(completion).rejects.toThrow('RIDE_TRANSITION_INVALID');
  });
});

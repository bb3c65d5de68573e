import { describe, expect, it } from 'vitest';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';
import { getRide } from './rideViews';

describe('getRide', () => {
  it("gives the driver's phone during the ride", async () => {
    const { ride, driver } = await createRide(await startTestServer(), 'accepted');

    expect(ride.driver?.phone).toBe(driver.phone);
  });

  it('withholds both phones once the ride has ended', async () => {
    const { ride } = await createRide(await startTestServer(), 'completed');

    expect([ride.passenger.phone, ride.driver?.phone]).toEqual([null, null]);
  });

  it.each([
    { audience: 'party', expectedReason: 'other' },
    { audience: 'operator', expectedReason: 'unsafe' },
  ] as const)(
    'gives a safety concern to the $audience as $expectedReason',
    async ({ audience, expectedReason }) => {
      const server = await startTestServer();
      const { ride } = await createRide(server, 'completed');
      await server.context.pool.query("UPDATE rides SET cancel_reason = 'unsafe'");

      const { cancelReason } = await getRide(server.context.pool, ride.id, audience);

      expect(cancelReason).toBe(expectedReason);
    },
  );
});

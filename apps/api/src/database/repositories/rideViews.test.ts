import { describe, expect, it } from 'vitest';
import { createRide } from '../../../test/rideFactories';
import { startTestServer } from '../../../test/testServer';

describe('getRide', () => {
  it("gives the driver's phone during the ride", async () => {
    const { ride, driver } = await createRide(await startTestServer(), 'accepted');

    expect(ride.driver?.phone).toBe(driver.phone);
  });

  it('withholds both phones once the ride has ended', async () => {
    const { ride } = await createRide(await startTestServer(), 'completed');

    expect([ride.passenger.phone, ride.driver?.phone]).toEqual([null, null]);
  });
});

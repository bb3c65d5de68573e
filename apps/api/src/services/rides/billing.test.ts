import { describe, expect, it } from 'vitest';
import { recordDrive, sendCommand } from '../../../test/rideActions';
import { createRide, type TestRide } from '../../../test/rideFactories';
import { startTestServer, testRoutingEngine, type TestServer } from '../../../test/testServer';
import { createLogger } from '../../config/logger';

async function finishRide(server: TestServer, { driver, ride }: TestRide) {
  return (await sendCommand(server, driver, ride, { type: 'finish' })).body.ride;
}

// The test ride is estimated at R$ 9,10. Its rule is R$ 4,00 + R$ 1,80 a km + R$ 0,30 a minute.
describe('final fare', () => {
  it('uses the actual distance and time', async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    await recordDrive(server, testRide.ride, { fromEastM: 0, toEastM: 2600 });

    const ride = await finishRide(server, testRide);

    expect(ride).toMatchObject({
      distanceSource: 'mapMatched',
      actualDistanceM: expect.closeTo(2600, -2),
      actualDurationS: 260,
      finalFareCents: 1000,
    });
  });

  it('uses the rule that the ride was quoted with', async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    await recordDrive(server, testRide.ride, { fromEastM: 0, toEastM: 2000 });
    await server.context.pool.query('UPDATE fare_rules SET base_cents = 500');

    const ride = await finishRide(server, testRide);

    expect(ride.finalFareCents).toBe(860);
  });

  it('is capped at 125% of the estimate, rounded down', async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    await recordDrive(server, testRide.ride, { fromEastM: 0, toEastM: 2000 });
    await server.advanceTime(20 * 60_000);

    const ride = await finishRide(server, testRide);

    expect(ride.finalFareCents).toBe(1130);
  });

  it('uses the quoted distance when there is no trace', async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    await server.advanceTime(200_000);

    const ride = await finishRide(server, testRide);

    expect(ride).toMatchObject({
      distanceSource: 'quote',
      actualDistanceM: 2000,
      finalFareCents: 860,
    });
  });

  it('bills nothing of the approach before Start', async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'driver_arrived');
    await recordDrive(server, testRide.ride, { fromEastM: -1000, toEastM: 0 });
    await sendCommand(server, testRide.driver, testRide.ride, { type: 'start' });
    await recordDrive(server, testRide.ride, { fromEastM: 0, toEastM: 2000 });

    const ride = await finishRide(server, testRide);

    expect(ride.finalFareCents).toBe(860);
  });

  it('bills nothing of the drive between Finish and its late delivery', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'in_progress');
    await recordDrive(server, ride, { fromEastM: 0, toEastM: 2000 });
    const occurredAtMs = server.clock.getNowMs();
    await recordDrive(server, ride, { fromEastM: 2000, toEastM: 3000 });

    const response = await sendCommand(server, driver, ride, { type: 'finish', occurredAtMs });

    expect(response.body.ride.finalFareCents).toBe(860);
  });

  it('bills an early Start from the first sample within 200 m of the pickup', async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    await recordDrive(server, testRide.ride, { fromEastM: -1190, toEastM: 2010 });

    const ride = await finishRide(server, testRide);

    expect(ride).toMatchObject({ actualDistanceM: expect.closeTo(2200, -2), actualDurationS: 220 });
  });

  it('is at most the estimate when no sample is near the pickup', async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    await recordDrive(server, testRide.ride, { fromEastM: 250, toEastM: 2950 });

    const ride = await finishRide(server, testRide);

    expect(ride.finalFareCents).toBe(910);
  });

  it('fault case 32: is at most the estimate when samples are mocked', async () => {
    const server = await startTestServer();
    const testRide = await createRide(server, 'in_progress');
    await recordDrive(server, testRide.ride, { fromEastM: 0, toEastM: 1000 });
    await recordDrive(server, testRide.ride, { fromEastM: 1000, toEastM: 2600, isMocked: true });

    const ride = await finishRide(server, testRide);

    expect(ride.finalFareCents).toBe(910);
  });

  it('fault case 29: bills about 6 km for a round trip when routing is down', async () => {
    const failRouting = () => Promise.reject(new Error('The routing engine is unavailable'));
    const server = await startTestServer({
      routingEngine: { ...testRoutingEngine, findRoute: failRouting, matchTrace: failRouting },
      logger: createLogger('silent'),
    });
    const testRide = await createRide(server, 'in_progress');
    await recordDrive(server, testRide.ride, { fromEastM: 0, toEastM: 3000 });
    await recordDrive(server, testRide.ride, { fromEastM: 3000, toEastM: 0 });

    const ride = await finishRide(server, testRide);

    expect(ride).toMatchObject({
      distanceSource: 'rawTrace',
      actualDistanceM: expect.closeTo(6000, -2),
    });
  });
});

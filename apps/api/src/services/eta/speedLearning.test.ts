import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { recordDrive, requestQuote, sendCommand } from '../../../test/rideActions';
import { createRide } from '../../../test/rideFactories';
import { getTestPosition, importTestCity } from '../../../test/testCity';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createPassenger } from '../../../test/userFactories';
import { createValhallaEngine } from '../../adapters/valhalla/valhallaEngine';
import { runJob } from '../../jobs/jobRunner';
import { createRoutePlanner } from './routePlanner';

const PICKUP = getTestPosition(0, 0);
const DESTINATION = getTestPosition(2000, 0);

/** Drives the default quote's 2 km at 10 m/s, which is faster than the default estimate. */
async function completeRide(server: TestServer, { isMocked = false } = {}) {
  const { driver, ride } = await createRide(server, 'in_progress');
  await recordDrive(server, ride, { fromEastM: 0, toEastM: 2000, isMocked });
  await sendCommand(server, driver, ride, { type: 'finish' });
  return ride;
}

function runDueJobs(server: TestServer): Promise<void> {
  return server.advanceTime(0);
}

async function planDurationS({ context, cityId }: TestServer, planner = context.routePlanner) {
  const route = await planner.planRoute(cityId, PICKUP, DESTINATION);
  return route.durationS;
}

async function getLearnedDistanceKm({ context }: TestServer): Promise<number> {
  const { rows } = await context.pool.query('SELECT sum(weight_m) AS total FROM segment_speeds');
  return Math.round(rows[0].total / 1000);
}

describe('the learnRideSpeeds job', () => {
  it('changes a later quote', async () => {
    const server = await startTestServer();
    const { body: earlierQuote } = await requestQuote(await createPassenger(server));
    await completeRide(server);

    await runDueJobs(server);

    const { body: laterQuote } = await requestQuote(await createPassenger(server));
    expect(laterQuote.durationS).toBeLessThan(earlierQuote.durationS * 0.95);
  });

  it('gives approaches the same time as quotes', async () => {
    const server = await startTestServer();
    await completeRide(server);
    await runDueJobs(server);

    const { routePlanner } = server.context;
    const [approach] = await routePlanner.estimateApproaches(server.cityId, [PICKUP], DESTINATION);

    expect(approach?.durationS).toBe(await planDurationS(server));
  });

  it('learns from the drive to the pickup too', async () => {
    const server = await startTestServer();
    const { driver, ride } = await createRide(server, 'accepted');
    await recordDrive(server, ride, { fromEastM: -1000, toEastM: 0 });
    for (const type of ['arrive', 'start', 'finish'] as const) {
      await sendCommand(server, driver, ride, { type });
    }

    await runDueJobs(server);

    expect(await getLearnedDistanceKm(server)).toBe(1);
  });

  it('counts a ride once when the job is retried, also concurrently', async () => {
    const server = await startTestServer();
    const { id: rideId } = await completeRide(server);

    await Promise.all([1, 2].map(() => runJob(server.context, 'learnRideSpeeds', { rideId })));
    await runDueJobs(server);

    expect(await getLearnedDistanceKm(server)).toBe(2);
  });

  it('loses no ride when the jobs of several run at once', async () => {
    const server = await startTestServer();
    const rides = [
      await completeRide(server),
      await completeRide(server),
      await completeRide(server),
    ];

    await Promise.all(
      rides.map(({ id }) => runJob(server.context, 'learnRideSpeeds', { rideId: id })),
    );

    expect(await getLearnedDistanceKm(server)).toBe(6);
  });

  it("reaches another process's planner at once", async () => {
    const server = await startTestServer();
    const otherPlanner = createRoutePlanner(server.context);
    const earlierS = await planDurationS(server, otherPlanner);
    await completeRide(server);

    await runDueJobs(server);

    expect(await planDurationS(server, otherPlanner)).toBeLessThan(earlierS);
  });

  it('keeps its speeds through a new import of the map', async () => {
    const server = await startTestServer();
    await completeRide(server);
    await runDueJobs(server);
    const learnedS = await planDurationS(server);
    const tilesDirectory = await mkdtemp(join(tmpdir(), 'pertinho-tiles-'));
    onTestFinished(() => rm(tilesDirectory, { recursive: true }));

    await importTestCity(server.context.pool, tilesDirectory);

    const routingEngine = createValhallaEngine(tilesDirectory);
    const planner = createRoutePlanner({ ...server.context, routingEngine });
    expect(await planDurationS(server, planner)).toBe(learnedS);
  });

  it('learns nothing from mocked samples', async () => {
    const server = await startTestServer();
    await completeRide(server, { isMocked: true });

    await runDueJobs(server);

    expect(await getLearnedDistanceKm(server)).toBe(0);
  });

  it("stores no id but the city's", async () => {
    const server = await startTestServer();
    await completeRide(server);

    await runDueJobs(server);

    const { rows } = await server.context.pool.query('SELECT * FROM city_speeds, segment_speeds');
    const ids = JSON.stringify(rows).match(/[\da-f]{8}-[\da-f-]{27}/g);
    expect(new Set(ids)).toEqual(new Set([server.cityId]));
  });
});

import { describe, expect, it, vi } from 'vitest';
import { fetchOffer, startSearch } from '../../test/rideActions';
import { startTestServer } from '../../test/testServer';
import { createDriver } from '../../test/userFactories';
import { systemClock } from '../adapters/clock';
import { startJobRunner } from './jobRunner';

const OFFER_WAIT_TIMEOUT_MS = 25_000;

describe('advanceSearch on the real job runner', () => {
  it('continues a search whose job stays locked by a killed worker', async ({ onTestFinished }) => {
    const server = await startTestServer({ clock: systemClock });
    const { ride } = await startSearch(server);
    await server.context.pool.query(
      `UPDATE graphile_worker._private_jobs SET locked_at = now(), locked_by = 'killed-worker'
       WHERE id = (SELECT id FROM graphile_worker.jobs ORDER BY run_at LIMIT 1)`,
    );
    const driver = await createDriver(server);

    const jobRunner = await startJobRunner(server.context);
    onTestFinished(() => jobRunner.stop());

    const offer = await vi.waitUntil(() => fetchOffer(driver), {
      timeout: OFFER_WAIT_TIMEOUT_MS,
      interval: 250,
    });
    expect(offer.rideId).toBe(ride.id);
  });
});

import { describe, expect, it } from 'vitest';
import { createLiveRide, createNextSample } from '../../../test/streamFactories';
import { startTestServer } from '../../../test/testServer';
import { findMissedChanges } from './missedChanges';
import { TrackerCache } from './trackerCache';

async function createCacheWithSample() {
  const server = await startTestServer();
  const { driver } = await createLiveRide(server, 'accepted');
  const cache = new TrackerCache(server.context);
  const sample = createNextSample(server, -550);
  await cache.addSample(driver.id, sample);
  return { server, driver, cache, sample };
}

describe('TrackerCache', () => {
  it('evicts a driver whose samples have stopped', async () => {
    const { server, cache } = await createCacheWithSample();
    server.clock.advanceTime(13_000);

    cache.evictIdleEntries();

    expect(await cache.listRides()).toEqual(new Map());
  });

  it('rebuilds a tracker with the sample that is not committed yet', async () => {
    const { driver, cache, sample } = await createCacheWithSample();
    cache.invalidateDriver(driver.id);

    const trackedRide = await cache.loadRide(driver.id);

    expect(trackedRide?.tracker.getUpdate()?.ts).toBe(sample.ts);
  });

  it('has missed no change while its ride is unchanged', async () => {
    const { server, cache } = await createCacheWithSample();

    const rideIds = await findMissedChanges(server.context.pool, await cache.listRides());

    expect(rideIds).toEqual([]);
  });
});

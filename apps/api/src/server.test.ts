import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { waitForBlockedQueries } from '../test/lockRaces';
import { createLiveRide, createNextSample, listTraceTimes } from '../test/streamFactories';
import { startTestServer, type TestServer } from '../test/testServer';

/** Returns the function that lets the writes continue. */
async function blockSampleWrites({ context }: TestServer): Promise<() => Promise<void>> {
  const client = new pg.Client(context.config.DATABASE_URL);
  await client.connect();
  await client.query('BEGIN; LOCK location_samples IN SHARE MODE');
  return () => client.end();
}

describe('a graceful shutdown', () => {
  it('writes the samples that wait behind a running batch', async () => {
    const server = await startTestServer();
    const { ride, driverSocket, passengerSocket } = await createLiveRide(server, 'accepted');
    const unblockWrites = await blockSampleWrites(server);
    const samples = [createNextSample(server, -550), createNextSample(server, -500)];
    for (const sample of samples) {
      driverSocket.socket.emit('driver:location', sample);
      await passengerSocket.waitForEvent('driver:location', ({ ts }) => ts === sample.ts);
      await waitForBlockedQueries(server, 1);
    }
    driverSocket.socket.once('disconnect', unblockWrites);

    await server.restart();

    expect(await listTraceTimes(server, ride.id)).toEqual(samples.map(({ ts }) => ts));
  });
});

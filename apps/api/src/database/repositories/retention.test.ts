import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { purgeData } from './retention';

describe('purgeData', () => {
  it('deletes only the expired samples of more rides than one batch holds', async () => {
    const { pool } = (await startTestServer()).context;
    await pool.query(`
      INSERT INTO location_samples (ride_id, sampled_at, lat, lng)
      SELECT md5(ride_number::text)::uuid, to_timestamp(time_s), -17.8, -50.9
      FROM generate_series(1, 250) AS ride_number, unnest(ARRAY[10, 15, 20]) AS time_s`);

    const deletedCount = await purgeData(pool, 'traces', 20_000);

    const { rows } = await pool.query('SELECT to_epoch_ms(sampled_at) AS ts FROM location_samples');
    expect(deletedCount).toBe(500);
    expect(rows).toEqual(Array(250).fill({ ts: 20_000 }));
  });
});

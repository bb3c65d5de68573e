import type { LocationSample } from '@pertinho/shared';
import type { Database } from '../pool';

/** Returns the driver's samples of a ride in order of time. Both bounds are inclusive. */
export async function listTraceSamples(
  database: Database,
  rideId: string,
  { fromMs, toMs }: { fromMs?: number; toMs?: number } = {},
): Promise<LocationSample[]> {
  const { rows } = await database.query<LocationSample>(
    `SELECT lat, lng, to_epoch_ms(sampled_at) AS ts, accuracy_m AS "accuracyM",
       speed_mps AS "speedMps", heading_deg AS "headingDeg", is_mocked AS "isMocked"
     FROM location_samples
     WHERE ride_id = $1 AND sampled_at BETWEEN $2 AND $3
     ORDER BY sampled_at`,
    [
      rideId,
      fromMs === undefined ? '-infinity' : new Date(fromMs),
      toMs === undefined ? 'infinity' : new Date(toMs),
    ],
  );
  return rows;
}

import type { LocationSample } from '@pertinho/shared';
import type { Database } from '../pool';

/** Ends a write on a dead connection, which would otherwise block every later batch. */
const WRITE_TIMEOUT_MS = 5_000;

export interface UserSample {
  userId: string;
  sample: LocationSample;
}

// The statement decides what to keep, so that no stale cache can lose or expose a sample.
const STORE_SAMPLES = `
  WITH sample AS (
    SELECT input.*, to_timestamp(ts / 1000) AS sampled_at, ride.id AS ride_id, ride.ended_at
    FROM unnest($1::uuid[], $2::float8[], $3::float8[], $4::float8[], $5::real[], $6::real[],
      $7::real[], $8::boolean[])
      AS input (user_id, ts, lat, lng, accuracy_m, speed_mps, heading_deg, is_mocked)
    LEFT JOIN LATERAL (
      SELECT id, ended_at FROM rides
      WHERE driver_id = input.user_id AND accepted_at <= to_timestamp(ts / 1000)
      ORDER BY requested_at DESC LIMIT 1) AS ride ON true
  ), trace AS (
    INSERT INTO location_samples
      (ride_id, sampled_at, lat, lng, accuracy_m, speed_mps, heading_deg, is_mocked)
    SELECT ride_id, sampled_at, lat, lng, accuracy_m, speed_mps, heading_deg, is_mocked
    FROM sample WHERE ride_id IS NOT NULL AND (ended_at IS NULL OR sampled_at <= ended_at)
    ON CONFLICT DO NOTHING
  )
  INSERT INTO user_positions (user_id, sampled_at, lat, lng, accuracy_m, speed_mps, heading_deg)
  SELECT DISTINCT ON (user_id) user_id, sampled_at, lat, lng, accuracy_m, speed_mps, heading_deg
  FROM sample
  WHERE (ride_id IS NOT NULL AND ended_at IS NULL)
    OR (SELECT online FROM driver_profiles WHERE user_id = sample.user_id)
    OR (SELECT share_token IS NOT NULL FROM rides
      WHERE passenger_id = sample.user_id AND rides.ended_at IS NULL)
    OR user_id IN (SELECT user_id FROM alerts JOIN emergency_events USING (id)
      WHERE link_expires_at > $9)
  ORDER BY user_id, sampled_at DESC
  ON CONFLICT (user_id) DO UPDATE SET sampled_at = excluded.sampled_at, lat = excluded.lat,
    lng = excluded.lng, accuracy_m = excluded.accuracy_m, speed_mps = excluded.speed_mps,
    heading_deg = excluded.heading_deg
  WHERE excluded.sampled_at > user_positions.sampled_at`;

/**
 * Adds each driver's sample to the trace of the ride during which it was taken. Keeps the newest
 * sample of each user who is online, drives a ride, shares one or has an active emergency.
 */
export async function storeSamples(
  database: Database,
  userSamples: UserSample[],
  nowMs: number,
): Promise<void> {
  const samples = userSamples.map(({ sample }) => sample);
  const query = {
    text: STORE_SAMPLES,
    query_timeout: WRITE_TIMEOUT_MS,
    values: [
      userSamples.map(({ userId }) => userId),
      samples.map((sample) => sample.ts),
      samples.map((sample) => sample.lat),
      samples.map((sample) => sample.lng),
      samples.map((sample) => sample.accuracyM),
      samples.map((sample) => sample.speedMps),
      samples.map((sample) => sample.headingDeg),
      samples.map((sample) => sample.isMocked ?? false),
      new Date(nowMs),
    ],
  };
  await database.query(query);
}

export async function findLastSample(
  database: Database,
  userId: string,
): Promise<LocationSample | undefined> {
  const { rows } = await database.query<LocationSample>({
    name: 'findLastSample',
    text: `
      SELECT lat, lng, to_epoch_ms(sampled_at) AS ts, accuracy_m AS "accuracyM",
        speed_mps AS "speedMps", heading_deg AS "headingDeg"
      FROM user_positions WHERE user_id = $1`,
    values: [userId],
  });
  return rows[0];
}

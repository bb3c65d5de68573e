import { chunk } from 'es-toolkit';
import type { Database } from '../pool';

const TRACE_BATCH_RIDE_COUNT = 100;

// In each statement $1 is the cutoff: data older than it is removed.
const PURGE_STATEMENTS = {
  paths: `
    UPDATE rides SET path_polyline = NULL, quoted_polyline = NULL
    WHERE ended_at < $1 AND (path_polyline IS NOT NULL OR quoted_polyline IS NOT NULL)`,
  messages: 'DELETE FROM messages WHERE sent_at < $1',
  alertPositions: `
    UPDATE emergency_events SET lat = NULL, lng = NULL
    WHERE link_expires_at < $1 AND lat IS NOT NULL`,
  // The last position under an emergency link is evidence, and is kept as long as a trace.
  emergencyLinkPositions: 'DELETE FROM user_positions WHERE sampled_at < $1',
  lastPositions: `
    DELETE FROM user_positions WHERE sampled_at < $1 AND NOT EXISTS (
      SELECT 1 FROM alerts JOIN emergency_events USING (id)
      WHERE user_id = user_positions.user_id AND sampled_at <= link_expires_at)`,
  unusedPhotos: `
    DELETE FROM photos WHERE created_at < $1
      AND NOT EXISTS (SELECT 1 FROM users WHERE photo_id = photos.id)
      AND NOT EXISTS (SELECT 1 FROM driver_profiles
        WHERE user_id = owner_id AND photos.id IN (licence_photo_id, vehicle_photo_id))`,
  unregisteredNumbers: `
    DELETE FROM users WHERE role IS NULL AND status <> 'deleted' AND created_at < $1
      AND NOT EXISTS (SELECT 1 FROM sessions
        WHERE user_id = users.id AND coalesce(refreshed_at, sessions.created_at) >= $1)`,
  sessions: 'DELETE FROM sessions WHERE coalesce(refreshed_at, created_at) < $1',
  signInCodes: 'DELETE FROM sign_in_codes WHERE expires_at < $1',
  rateLimits: 'DELETE FROM rate_limits WHERE expire < to_epoch_ms($1)',
};

export type RetainedData = 'traces' | keyof typeof PURGE_STATEMENTS;

// Traces are most of the database. Short transactions keep their progress across a restart and do
// not hold back vacuum. Batches go by ride because the table's only index starts with ride_id.
async function purgeTraces(database: Database, cutoff: Date): Promise<number> {
  const { rows } = await database.query<{ rideId: string }>(
    'SELECT DISTINCT ride_id AS "rideId" FROM location_samples WHERE sampled_at < $1',
    [cutoff],
  );
  let deletedCount = 0;
  for (const batch of chunk(rows, TRACE_BATCH_RIDE_COUNT)) {
    const { rowCount } = await database.query(
      'DELETE FROM location_samples WHERE ride_id = ANY($1) AND sampled_at < $2',
      [batch.map(({ rideId }) => rideId), cutoff],
    );
    deletedCount += rowCount ?? 0;
  }
  return deletedCount;
}

/** Returns the number of rows deleted or cleared. */
export async function purgeData(
  database: Database,
  data: RetainedData,
  cutoffMs: number,
): Promise<number> {
  const cutoff = new Date(cutoffMs);
  if (data === 'traces') return purgeTraces(database, cutoff);
  const { rowCount } = await database.query(PURGE_STATEMENTS[data], [cutoff]);
  return rowCount ?? 0;
}

import type { LocationSample } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';

export interface LiveLink {
  rideId: string;
  /** Who raised the alert. Null for a passenger's share link. */
  alertUserId: string | null;
  /** The position that came with the alert. */
  alertSample: LocationSample | null;
}

/** Returns the ride's share token, which is `token` unless the ride already had one. */
export async function setShareTokenIfAbsent(
  database: Database,
  rideId: string,
  token: string,
): Promise<string> {
  const result = await database.query<{ shareToken: string }>(
    `UPDATE rides SET share_token = coalesce(share_token, $2) WHERE id = $1
     RETURNING share_token AS "shareToken"`,
    [rideId, token],
  );
  return getOnlyRow(result).shareToken;
}

export async function clearShareToken(database: Database, rideId: string): Promise<void> {
  await database.query('UPDATE rides SET share_token = NULL WHERE id = $1', [rideId]);
}

/** Returns the share link or emergency link of `token`, if it has not expired at `nowMs`. */
export async function findLiveLink(
  database: Database,
  token: string,
  nowMs: number,
): Promise<LiveLink | undefined> {
  const { rows } = await database.query<LiveLink>({
    name: 'findLiveLink',
    text: `
      SELECT id AS "rideId", NULL AS "alertUserId", NULL AS "alertSample"
      FROM rides WHERE share_token = $1 AND ended_at IS NULL
      UNION ALL
      SELECT ride_id, user_id, CASE WHEN lat IS NOT NULL
        THEN json_build_object('lat', lat, 'lng', lng, 'ts', to_epoch_ms(created_at)) END
      FROM emergency_events JOIN alerts USING (id) WHERE link_token = $1 AND link_expires_at > $2`,
    values: [token, new Date(nowMs)],
  });
  return rows[0];
}

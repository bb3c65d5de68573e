import { getOnlyRow, type Database } from '../pool';

/** Returns the id of the new session. */
export async function insertSession(
  database: Database,
  userId: string,
  refreshTokenHash: string,
  nowMs: number,
): Promise<string> {
  const result = await database.query<{ id: string }>(
    'INSERT INTO sessions (user_id, refresh_token_hash, created_at) VALUES ($1, $2, $3) RETURNING id',
    [userId, refreshTokenHash, new Date(nowMs)],
  );
  return getOnlyRow(result).id;
}

/** Returns the id of the session whose current or previous token has `presentedHash`. */
export async function rotateRefreshToken(
  database: Database,
  rotation: { presentedHash: string; successorHash: string; nowMs: number; idleCutoffMs: number },
): Promise<string | undefined> {
  const { presentedHash, successorHash, nowMs, idleCutoffMs } = rotation;
  const { rows } = await database.query<{ id: string }>(
    `UPDATE sessions
     SET previous_refresh_token_hash = $1, refresh_token_hash = $2, refreshed_at = $3
     WHERE (refresh_token_hash = $1 OR previous_refresh_token_hash = $1)
       AND coalesce(refreshed_at, created_at) > $4
     RETURNING id`,
    [presentedHash, successorHash, new Date(nowMs), new Date(idleCutoffMs)],
  );
  return rows[0]?.id;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteUserSessions(
  database: Database,
  userId: string,
  { exceptSessionId }: { exceptSessionId?: string } = {},
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    exceptSessionId,
  ]);
}

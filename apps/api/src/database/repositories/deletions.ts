import type { Database } from '../pool';

/** Hides the account and frees its phone, CPF and plate. Its data stays until erasure. */
export async function markUserDeleted(
  transaction: Database,
  userId: string,
  nowMs: number,
): Promise<void> {
  await transaction.query(`UPDATE users SET status = 'deleted' WHERE id = $1`, [userId]);
  await transaction.query(
    'UPDATE driver_profiles SET is_deleted = true, online = false WHERE user_id = $1',
    [userId],
  );
  await transaction.query('UPDATE vehicles SET is_deleted = true WHERE driver_id = $1', [userId]);
  await transaction.query('INSERT INTO deletion_requests (user_id, requested_at) VALUES ($1, $2)', [
    userId,
    new Date(nowMs),
  ]);
}

/** The facts that decide when a deleted account is erased. */
export interface PendingErasure {
  requestedAtMs: number;
  lastRideEndedAtMs: number | null;
  isSuspended: boolean;
  hasEmergency: boolean;
}

const USER_RIDES = 'rides WHERE passenger_id = $1 OR driver_id = $1';

export async function findPendingErasure(
  database: Database,
  userId: string,
): Promise<PendingErasure | undefined> {
  const { rows } = await database.query<PendingErasure>(
    `SELECT to_epoch_ms(requested_at) AS "requestedAtMs",
       (SELECT to_epoch_ms(max(ended_at)) FROM ${USER_RIDES}) AS "lastRideEndedAtMs",
       suspension_reason IS NOT NULL AS "isSuspended",
       EXISTS (SELECT 1 FROM alerts
         WHERE kind = 'emergency' AND ride_id IN (SELECT id FROM ${USER_RIDES})) AS "hasEmergency"
     FROM deletion_requests JOIN users ON users.id = user_id
     WHERE user_id = $1 AND done_at IS NULL`,
    [userId],
  );
  return rows[0];
}

// With a plain IN, the planner scans every stored sample and message.
const IN_USER_RIDES = `= ANY (ARRAY(SELECT id FROM ${USER_RIDES}))`;

// In each statement $1 is the user's id.
const ERASURE_STATEMENTS = [
  `UPDATE users SET phone = NULL, name = NULL, photo_id = NULL, suspension_reason = NULL
   WHERE id = $1`,
  'DELETE FROM driver_profiles WHERE user_id = $1',
  'DELETE FROM photos WHERE owner_id = $1',
  'DELETE FROM trusted_contacts WHERE user_id = $1',
  'DELETE FROM user_positions WHERE user_id = $1',
  'DELETE FROM quotes WHERE passenger_id = $1',
  'UPDATE rides SET vehicle = NULL, cancel_comment = NULL WHERE driver_id = $1',
  `UPDATE rides SET pickup = NULL, destination = NULL, quoted_polyline = NULL, path_polyline = NULL,
     share_token = NULL, cancel_comment = NULL
   WHERE passenger_id = $1`,
  `DELETE FROM location_samples WHERE ride_id ${IN_USER_RIDES}`,
  `UPDATE emergency_events SET lat = NULL, lng = NULL WHERE id IN (
     SELECT alerts.id FROM alerts JOIN rides ON rides.id = ride_id
     WHERE passenger_id = $1 OR (driver_id = $1 AND user_id = $1))`,
  // What others wrote to or about the user can name the user or an address, so it goes too.
  `DELETE FROM messages WHERE ride_id ${IN_USER_RIDES}`,
  `UPDATE ratings SET comment = NULL WHERE ride_id ${IN_USER_RIDES}`,
  `UPDATE operator_decisions SET reason = NULL WHERE user_id = $1 OR ride_id ${IN_USER_RIDES}`,
];

export async function erasePersonalData(
  transaction: Database,
  userId: string,
  nowMs: number,
): Promise<void> {
  for (const statement of ERASURE_STATEMENTS) await transaction.query(statement, [userId]);
  await transaction.query('UPDATE deletion_requests SET done_at = $2 WHERE user_id = $1', [
    userId,
    new Date(nowMs),
  ]);
}

import type { EmergencyReceipt, Position } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';

const SELECT_RECEIPTS = `
  SELECT id, ride_id AS "rideId", to_epoch_ms(created_at) AS "createdAtMs",
    to_epoch_ms(link_expires_at) AS "linkExpiresAtMs",
    notified_contact_count AS "notifiedContactCount"
  FROM emergency_events JOIN alerts USING (id)`;

/** Returns the user's latest alert whose live link has not expired at `nowMs`. */
export async function findActiveEmergency(
  database: Database,
  userId: string,
  nowMs: number,
): Promise<EmergencyReceipt | undefined> {
  const { rows } = await database.query<EmergencyReceipt>(
    `${SELECT_RECEIPTS} WHERE user_id = $1 AND link_expires_at > $2
     ORDER BY link_expires_at DESC LIMIT 1`,
    [userId, new Date(nowMs)],
  );
  return rows[0];
}

export async function findEmergencyByClientId(
  database: Database,
  userId: string,
  clientId: string,
): Promise<EmergencyReceipt | undefined> {
  const { rows } = await database.query<EmergencyReceipt>(
    `${SELECT_RECEIPTS} WHERE user_id = $1 AND client_id = $2`,
    [userId, clientId],
  );
  return rows[0];
}

interface NewEmergency extends Omit<EmergencyReceipt, 'id'> {
  userId: string;
  clientId: string;
  position: Position | null;
  linkToken: string;
}

/** Stores the alert with its details and returns its id. */
export async function insertEmergency(
  database: Database,
  emergency: NewEmergency,
): Promise<string> {
  const result = await database.query<{ id: string }>(
    `WITH alert AS (
       INSERT INTO alerts (kind, ride_id, user_id, created_at) VALUES ('emergency', $1, $2, $3)
       RETURNING id)
     INSERT INTO emergency_events
       (id, client_id, lat, lng, link_token, link_expires_at, notified_contact_count)
     SELECT id, $4, $5, $6, $7, $8, $9 FROM alert
     RETURNING id`,
    [
      emergency.rideId,
      emergency.userId,
      new Date(emergency.createdAtMs),
      emergency.clientId,
      emergency.position?.lat,
      emergency.position?.lng,
      emergency.linkToken,
      new Date(emergency.linkExpiresAtMs),
      emergency.notifiedContactCount,
    ],
  );
  return getOnlyRow(result).id;
}

export async function countOpenEmergencies(
  database: Database,
  userId: string,
  rideId: string,
): Promise<number> {
  const result = await database.query<{ count: number }>(
    `SELECT count(*)::integer FROM alerts
     WHERE user_id = $1 AND ride_id = $2 AND kind = 'emergency' AND NOT handled`,
    [userId, rideId],
  );
  return getOnlyRow(result).count;
}

export async function expireEmergencyLinks(
  database: Database,
  userId: string,
  nowMs: number,
): Promise<void> {
  await database.query(
    `UPDATE emergency_events SET link_expires_at = $2 FROM alerts
     WHERE alerts.id = emergency_events.id AND user_id = $1 AND link_expires_at > $2`,
    [userId, new Date(nowMs)],
  );
}

/** What an SMS about an alert says. */
export interface EmergencySummary {
  userId: string;
  /** Null once the account is erased. */
  userName: string | null;
  plate: string | null;
  createdAtMs: number;
  timeZone: string;
  linkToken: string;
  linkExpiresAtMs: number;
}

export async function getEmergencySummary(
  database: Database,
  emergencyId: string,
): Promise<EmergencySummary> {
  const result = await database.query<EmergencySummary>(
    `SELECT users.id AS "userId", users.name AS "userName",
       CASE WHEN drivers.status <> 'deleted' THEN vehicle ->> 'plate' END AS plate,
       to_epoch_ms(alerts.created_at) AS "createdAtMs", time_zone AS "timeZone",
       link_token AS "linkToken", to_epoch_ms(link_expires_at) AS "linkExpiresAtMs"
     FROM emergency_events
       JOIN alerts USING (id)
       JOIN users ON users.id = alerts.user_id
       JOIN rides ON rides.id = alerts.ride_id
       JOIN cities ON cities.id = rides.city_id
       LEFT JOIN users AS drivers ON drivers.id = rides.driver_id
     WHERE alerts.id = $1`,
    [emergencyId],
  );
  return getOnlyRow(result);
}

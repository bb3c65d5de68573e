import type { Alert } from '@pertinho/shared';
import { NotFoundError } from '../../errors/appErrors';
import { getOnlyRow, type Database } from '../pool';
import { selectRides } from './rideViews';

interface NewAlert {
  kind: Alert['kind'];
  rideId: string;
  /** The party who gave the rating, cancelled, or started a ride that the system had cancelled. */
  userId: string;
  createdAtMs: number;
}

/** Adds an alert to the operators' queue. A repeat for the same ride, user and kind does nothing. */
export async function insertAlert(database: Database, alert: NewAlert): Promise<void> {
  await database.query(
    `INSERT INTO alerts (kind, ride_id, user_id, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [alert.kind, alert.rideId, alert.userId, new Date(alert.createdAtMs)],
  );
}

// A live position counts only until the alert's link expires, and never replaces a newer one.
const SELECT_EMERGENCY_POSITION = `(
  SELECT json_build_object('lat', known.lat, 'lng', known.lng, 'ts', to_epoch_ms(known.sampled_at))
  FROM emergency_events AS events, LATERAL (
    SELECT events.lat, events.lng, alerts.created_at AS sampled_at WHERE events.lat IS NOT NULL
    UNION ALL
    SELECT lat, lng, sampled_at FROM user_positions
    WHERE user_id = alerts.user_id AND sampled_at <= events.link_expires_at
      AND sampled_at >= (SELECT requested_at FROM rides WHERE id = alerts.ride_id)) AS known
  WHERE events.id = alerts.id
  ORDER BY known.sampled_at DESC LIMIT 1)`;

async function selectAlerts(
  database: Database,
  clauses: string,
  values: unknown[],
): Promise<Alert[]> {
  const { rows } = await database.query<Omit<Alert, 'ride'> & { rideId: string }>(
    `SELECT id, kind, ride_id AS "rideId", to_epoch_ms(created_at) AS "createdAtMs", handled,
       (SELECT role FROM users WHERE id = user_id) AS "raisedBy",
       ${SELECT_EMERGENCY_POSITION} AS position,
       (SELECT json_build_object('stars', stars, 'comment', comment) FROM ratings
        WHERE kind = 'lowRating' AND ride_id = alerts.ride_id AND from_user_id = user_id) AS rating
     FROM alerts ${clauses}`,
    values,
  );
  const rideIds = rows.map((row) => row.rideId);
  const rides = await selectRides(database, 'WHERE id = ANY ($1)', [rideIds], 'operator');
  return rows.flatMap(({ rideId, ...alert }) => {
    const ride = rides.find(({ id }) => id === rideId);
    return ride ? { ...alert, ride } : [];
  });
}

export async function getAlert(database: Database, alertId: string): Promise<Alert> {
  const [alert] = await selectAlerts(database, 'WHERE id = $1', [alertId]);
  if (!alert) throw new NotFoundError();
  return alert;
}

/** Returns the alerts that follow `afterId`: emergencies first, then newest first. */
export function listAlerts(
  database: Database,
  handled: boolean,
  page: { afterId?: string; limit: number },
): Promise<Alert[]> {
  return selectAlerts(
    database,
    `WHERE handled = $1 AND ($2::uuid IS NULL OR (kind = 'emergency', created_at, id)
       < (SELECT kind = 'emergency', created_at, id FROM alerts WHERE id = $2))
     ORDER BY kind = 'emergency' DESC, created_at DESC, id DESC LIMIT $3`,
    [handled, page.afterId, page.limit],
  );
}

export async function countOpenAlerts(database: Database): Promise<number> {
  const result = await database.query<{ count: number }>(
    'SELECT count(*)::integer FROM alerts WHERE NOT handled',
  );
  return getOnlyRow(result).count;
}

/** Returns whether the alert was open. */
export async function setAlertHandled(database: Database, alertId: string): Promise<boolean> {
  const { rowCount } = await database.query(
    'UPDATE alerts SET handled = true WHERE id = $1 AND NOT handled',
    [alertId],
  );
  return rowCount === 1;
}

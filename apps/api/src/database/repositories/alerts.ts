import type { Alert } from '@pertinho/shared';
import type { Database } from '../pool';

interface NewAlert {
  kind: Exclude<Alert['kind'], 'emergency'>;
  rideId: string;
  /** The party who gave the rating or cancelled. */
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

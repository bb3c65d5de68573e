import type { Ride, RideReview } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';
import { selectRides } from './rideViews';

type ReviewDetails = Pick<
  RideReview,
  'pathPolyline' | 'cancelComment' | 'passengerStatus' | 'driverStatus'
>;

/** Returns the rides that have not ended and follow `afterId`, newest first. */
export function listActiveRides(
  database: Database,
  page: { afterId?: string; limit: number },
): Promise<Ride[]> {
  return selectRides(
    database,
    `WHERE ended_at IS NULL AND ($1::uuid IS NULL
       OR (requested_at, id) < (SELECT requested_at, id FROM rides WHERE id = $1))
     ORDER BY requested_at DESC, id DESC LIMIT $2`,
    [page.afterId, page.limit],
    'operator',
  );
}

export async function countActiveRides(database: Database): Promise<number> {
  const result = await database.query<{ count: number }>(
    'SELECT count(*)::integer FROM rides WHERE ended_at IS NULL',
  );
  return getOnlyRow(result).count;
}

export async function getReviewDetails(database: Database, rideId: string): Promise<ReviewDetails> {
  const result = await database.query<ReviewDetails>(
    `SELECT path_polyline AS "pathPolyline", cancel_comment AS "cancelComment",
       (SELECT status FROM users WHERE id = passenger_id) AS "passengerStatus",
       (SELECT status FROM users WHERE id = driver_id) AS "driverStatus"
     FROM rides WHERE id = $1`,
    [rideId],
  );
  return getOnlyRow(result);
}

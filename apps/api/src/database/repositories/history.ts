import type { Address, PartyRole, PeriodTotal, Ride } from '@pertinho/shared';
import type { Database } from '../pool';
import { selectRides } from './rideViews';

const PARTY_COLUMNS: Record<PartyRole, string> = { passenger: 'passenger_id', driver: 'driver_id' };
const PERIOD_FORMATS = { day: 'YYYY-MM-DD', month: 'YYYY-MM' };
// Bounds the work for a passenger with years of rides to the same two addresses.
const RECENT_RIDE_COUNT = 50;

/** Returns the party's ended rides that follow `afterId`, newest first. */
export function listEndedRides(
  database: Database,
  party: { userId: string; role: PartyRole },
  range: { afterId?: string; limit: number },
): Promise<Ride[]> {
  return selectRides(
    database,
    `WHERE ${PARTY_COLUMNS[party.role]} = $1 AND ended_at IS NOT NULL
       AND ($2::uuid IS NULL
         OR (requested_at, id) < (SELECT requested_at, id FROM rides WHERE id = $2))
     ORDER BY requested_at DESC, id DESC LIMIT $3`,
    [party.userId, range.afterId, range.limit],
  );
}

/** Returns the passenger's distinct destinations in the current city, most recent first. */
export async function listDistinctDestinations(
  database: Database,
  passenger: { userId: string; cityId: string },
  limit: number,
): Promise<Address[]> {
  const { rows } = await database.query<{ destination: Address }>(
    `SELECT (array_agg(destination ORDER BY requested_at DESC))[1] AS destination
     FROM (
       SELECT destination, city_id, requested_at FROM rides WHERE passenger_id = $1
       ORDER BY requested_at DESC LIMIT ${RECENT_RIDE_COUNT}) AS recent_rides
     WHERE city_id = $2
     GROUP BY destination->>'label', destination->>'detail'
     ORDER BY max(requested_at) DESC LIMIT $3`,
    [passenger.userId, passenger.cityId, limit],
  );
  return rows.map((row) => row.destination);
}

/** Returns a total for each of the last `count` days or months in `timeZone`, newest first. */
export async function listPeriodTotals(
  database: Database,
  driverId: string,
  periods: { unit: 'day' | 'month'; count: number; timeZone: string; nowMs: number },
): Promise<PeriodTotal[]> {
  const { unit, count, timeZone, nowMs } = periods;
  const { rows } = await database.query<PeriodTotal>(
    `SELECT to_char(local_start, '${PERIOD_FORMATS[unit]}') AS period, totals.*
     FROM generate_series(0, $2 - 1) AS age,
       LATERAL (
         SELECT date_trunc('${unit}', $4::timestamptz AT TIME ZONE $3) - age * interval '1 ${unit}'
       ) AS periods (local_start),
       LATERAL (
         SELECT count(*)::integer AS "rideCount",
           coalesce(sum(collected_fare_cents), 0)::double precision AS "totalCents"
         FROM rides
         WHERE driver_id = $1 AND status = 'completed' AND ended_at >= local_start AT TIME ZONE $3
           AND ended_at < (local_start + interval '1 ${unit}') AT TIME ZONE $3
       ) AS totals
     ORDER BY age`,
    [driverId, count, timeZone, new Date(nowMs)],
  );
  return rows;
}

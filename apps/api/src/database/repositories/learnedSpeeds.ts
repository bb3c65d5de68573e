import type { LearnedSpeeds, SegmentSpeed } from '../../services/eta/learnedSpeeds';
import { getOnlyRow, type Database } from '../pool';

interface SegmentRow extends SegmentSpeed {
  segmentKey: number;
}

/** Returns the city's totals, and those of `segmentKeys` that some ride has driven. */
export async function getLearnedSpeeds(
  database: Database,
  cityId: string,
  segmentKeys: number[],
): Promise<LearnedSpeeds> {
  const result = await database.query<Omit<LearnedSpeeds, 'segments'> & { rows: SegmentRow[] }>(
    `SELECT coalesce(totals, '{"observedS": 0, "expectedS": 0}') AS city,
       coalesce(totals_by_period, '{}') AS periods,
       (SELECT coalesce(json_agg(segment), '[]') FROM (
          SELECT segment_key AS "segmentKey", weight_m AS "weightM",
            pace_s_per_m AS "paceSPerM", speed_mps AS "speedMps",
            arrival_heading_deg AS "arrivalHeadingDeg", arrival_vote_count AS "arrivalVoteCount"
          FROM segment_speeds WHERE city_id = $1 AND segment_key = ANY($2::bigint[])
        ) AS segment) AS rows
     FROM cities LEFT JOIN city_speeds ON city_id = id WHERE id = $1`,
    [cityId, segmentKeys],
  );
  const { city, periods, rows } = getOnlyRow(result);
  const segments = new Map(rows.map(({ segmentKey, ...speed }) => [segmentKey, speed]));
  return { city, periods, segments };
}

/** Makes other transactions that learn in this city wait, so that none overwrites another. */
export async function lockCitySpeeds(transaction: Database, cityId: string): Promise<void> {
  await transaction.query(
    'INSERT INTO city_speeds (city_id) VALUES ($1) ON CONFLICT (city_id) DO UPDATE SET city_id = $1',
    [cityId],
  );
}

/** Call it after `lockCitySpeeds`. Segments that are not in `speeds` stay as they are. */
export async function saveLearnedSpeeds(
  transaction: Database,
  cityId: string,
  { city, periods, segments }: LearnedSpeeds,
): Promise<void> {
  await transaction.query(
    'UPDATE city_speeds SET totals = $2, totals_by_period = $3 WHERE city_id = $1',
    [cityId, city, periods],
  );
  const rows = [...segments].map(([segmentKey, speed]): SegmentRow => ({ segmentKey, ...speed }));
  await transaction.query(
    `INSERT INTO segment_speeds (city_id, segment_key, weight_m, pace_s_per_m, speed_mps,
       arrival_heading_deg, arrival_vote_count)
     SELECT $1, segment.* FROM json_to_recordset($2)
       AS segment ("segmentKey" bigint, "weightM" real, "paceSPerM" real, "speedMps" real,
         "arrivalHeadingDeg" real, "arrivalVoteCount" smallint)
     ON CONFLICT (city_id, segment_key) DO UPDATE SET weight_m = excluded.weight_m,
       pace_s_per_m = excluded.pace_s_per_m, speed_mps = excluded.speed_mps,
       arrival_heading_deg = excluded.arrival_heading_deg,
       arrival_vote_count = excluded.arrival_vote_count`,
    [cityId, JSON.stringify(rows)],
  );
}

/** Returns false if the ride was already marked. */
export async function markRideLearned(transaction: Database, rideId: string): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'UPDATE rides SET speeds_learned = true WHERE id = $1 AND NOT speeds_learned',
    [rideId],
  );
  return rowCount === 1;
}

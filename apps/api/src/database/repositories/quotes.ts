import type { FareRule, Quote } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';

export interface StoredQuote extends Omit<Quote, 'id' | 'options'> {
  passengerId: string;
  cityId: string;
  fareRules: FareRule[];
}

/** Returns the id of the new quote. */
export async function insertQuote(database: Database, quote: StoredQuote): Promise<string> {
  const result = await database.query<{ id: string }>(
    `INSERT INTO quotes (passenger_id, city_id, pickup, destination, polyline, distance_m,
       duration_s, fare_rules, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id`,
    [
      quote.passengerId,
      quote.cityId,
      quote.pickup,
      quote.destination,
      quote.polyline,
      quote.distanceM,
      quote.durationS,
      JSON.stringify(quote.fareRules),
      new Date(quote.expiresAtMs),
    ],
  );
  return getOnlyRow(result).id;
}

export async function findQuote(
  database: Database,
  quoteId: string,
  passengerId: string,
): Promise<StoredQuote | undefined> {
  const { rows } = await database.query<StoredQuote>(
    `SELECT passenger_id AS "passengerId", city_id AS "cityId", pickup, destination, polyline,
       distance_m AS "distanceM", duration_s AS "durationS", fare_rules AS "fareRules",
       to_epoch_ms(expires_at) AS "expiresAtMs"
     FROM quotes WHERE id = $1 AND passenger_id = $2`,
    [quoteId, passengerId],
  );
  return rows[0];
}

export async function deleteQuotesExpiredBy(database: Database, timeMs: number): Promise<void> {
  await database.query('DELETE FROM quotes WHERE expires_at <= $1', [new Date(timeMs)]);
}

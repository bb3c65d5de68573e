import type { Category, Position } from '@pertinho/shared';
import type { Database } from '../pool';

export interface AvailableDriver extends Position {
  id: string;
  category: Category;
  headingDeg: number | null;
}

interface DriverFilter {
  cityId: string;
  seenAfterMs: number;
  driverId?: string;
}

/** Returns the online drivers who have a recent sample, no open ride and no pending offer. */
export async function listAvailableDrivers(
  database: Database,
  filter: DriverFilter,
): Promise<AvailableDriver[]> {
  const { rows } = await database.query<AvailableDriver>(
    `SELECT users.id, category, lat, lng, heading_deg AS "headingDeg"
     FROM driver_profiles
     JOIN users ON users.id = driver_profiles.user_id
     JOIN vehicles ON vehicles.driver_id = users.id
     JOIN user_positions ON user_positions.user_id = users.id
     WHERE online AND users.status = 'active' AND users.city_id = $1 AND sampled_at > $2
       AND ($3::uuid IS NULL OR users.id = $3)
       AND NOT EXISTS (SELECT FROM rides WHERE driver_id = users.id AND closed_at IS NULL)
       AND NOT EXISTS (SELECT FROM ride_offers WHERE driver_id = users.id AND response = 'pending')`,
    [filter.cityId, new Date(filter.seenAfterMs), filter.driverId],
  );
  return rows;
}

/** Blocks other offers to the driver, and changes of availability, until the commit. */
export async function lockDriverAvailability(
  transaction: Database,
  driverId: string,
): Promise<void> {
  await transaction.query('SELECT 1 FROM driver_profiles WHERE user_id = $1 FOR NO KEY UPDATE', [
    driverId,
  ]);
}

/** Returns how many offers in a row the driver has let expire, or 0 if the driver is offline. */
export async function incrementExpiredOfferCount(
  database: Database,
  driverId: string,
): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    `UPDATE driver_profiles SET consecutive_expired_offer_count = consecutive_expired_offer_count + 1
     WHERE user_id = $1 AND online RETURNING consecutive_expired_offer_count AS count`,
    [driverId],
  );
  return rows[0]?.count ?? 0;
}

export async function resetExpiredOfferCount(database: Database, driverId: string): Promise<void> {
  await database.query(
    'UPDATE driver_profiles SET consecutive_expired_offer_count = 0 WHERE user_id = $1',
    [driverId],
  );
}

export async function setUnresponsiveDriverOffline(
  database: Database,
  driverId: string,
): Promise<void> {
  await database.query(
    `UPDATE driver_profiles
     SET online = false, offline_reason = 'offersExpired', consecutive_expired_offer_count = 0
     WHERE user_id = $1`,
    [driverId],
  );
}

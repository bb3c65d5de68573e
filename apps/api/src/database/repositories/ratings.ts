import type { Rating } from '@pertinho/shared';
import type { Database } from '../pool';

interface NewRating extends Rating {
  rideId: string;
  fromUserId: string;
  toUserId: string;
}

/** Stores the rating and adds it to its recipient's average. Returns false for a second rating. */
export async function insertRating(database: Database, rating: NewRating): Promise<boolean> {
  const { rowCount } = await database.query(
    `WITH new_rating AS (
       INSERT INTO ratings (ride_id, from_user_id, to_user_id, stars, comment)
       VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING to_user_id, stars)
     UPDATE users SET rating_sum = rating_sum + stars, rating_count = rating_count + 1
     FROM new_rating WHERE users.id = to_user_id`,
    [rating.rideId, rating.fromUserId, rating.toUserId, rating.stars, rating.comment],
  );
  return rowCount === 1;
}

/** Returns the ratings that `fromUserId` gave, by ride id. */
export async function listRatings(
  database: Database,
  rideIds: string[],
  fromUserId: string,
): Promise<Map<string, Rating>> {
  const { rows } = await database.query<Rating & { rideId: string }>(
    `SELECT ride_id AS "rideId", stars, comment FROM ratings
     WHERE ride_id = ANY($1) AND from_user_id = $2`,
    [rideIds, fromUserId],
  );
  return new Map(rows.map(({ rideId, ...rating }) => [rideId, rating]));
}

export async function findRating(
  database: Database,
  rideId: string,
  fromUserId: string,
): Promise<Rating | undefined> {
  return (await listRatings(database, [rideId], fromUserId)).get(rideId);
}

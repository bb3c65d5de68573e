import type { Ride } from '@pertinho/shared';
import type { Database } from '../pool';

type ActiveRide = Pick<Ride, 'id' | 'status' | 'cityId' | 'pickup' | 'destination'>;

/** Returns the ride of the passenger or driver `userId` that has not ended. */
export async function findActiveRide(
  database: Database,
  userId: string,
): Promise<ActiveRide | undefined> {
  const { rows } = await database.query<ActiveRide>({
    name: 'findActiveRide',
    // The condition on closed_at selects the partial index of open rides.
    text: `
      SELECT id, status, city_id AS "cityId", pickup, destination FROM rides
      WHERE ended_at IS NULL AND (passenger_id = $1 OR (driver_id = $1 AND closed_at IS NULL))`,
    values: [userId],
  });
  return rows[0];
}

export async function listActiveDriverRides(database: Database, driverIds: string[]) {
  const { rows } = await database.query<Pick<Ride, 'id' | 'status'> & { driverId: string }>(
    `SELECT id, status, driver_id AS "driverId" FROM rides
     WHERE driver_id = ANY($1) AND closed_at IS NULL AND ended_at IS NULL`,
    [driverIds],
  );
  return rows;
}

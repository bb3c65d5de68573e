import type { SavedRoute } from '../../services/tracking/rideTracker';
import type { Database } from '../pool';

export async function findSavedRoute(
  database: Database,
  rideId: string,
): Promise<SavedRoute | undefined> {
  const { rows } = await database.query<{ savedRoute: SavedRoute }>({
    name: 'findSavedRoute',
    text: 'SELECT saved_route AS "savedRoute" FROM ride_routes WHERE ride_id = $1',
    values: [rideId],
  });
  return rows[0]?.savedRoute;
}

/** Stores `savedRoute`, unless the ride has ended, is on another leg or has a newer route. */
export async function saveRoute(
  database: Database,
  rideId: string,
  savedRoute: SavedRoute,
): Promise<void> {
  await database.query(
    `INSERT INTO ride_routes (ride_id, route_id, saved_route)
     SELECT id, $2, $3 FROM rides
     WHERE id = $1 AND ended_at IS NULL AND (started_at IS NULL) = $4 FOR SHARE
     ON CONFLICT (ride_id) DO UPDATE SET route_id = $2, saved_route = $3
     WHERE ride_routes.route_id < $2`,
    [rideId, savedRoute.route.id, savedRoute, savedRoute.leg === 'pickup'],
  );
}

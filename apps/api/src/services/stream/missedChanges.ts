import { getCurrentLeg } from '@pertinho/shared';
import type { Database } from '../../database/pool';
import { listActiveDriverRides } from '../../database/repositories/activeRides';
import type { TrackedRide } from './trackedRide';

/**
 * Returns the ids of the rides on which `cachedRides`, keyed by driver id, and the database
 * disagree. That happens when a process dies between a commit and its publication.
 */
export async function findMissedChanges(
  database: Database,
  cachedRides: Map<string, TrackedRide | null>,
): Promise<string[]> {
  if (cachedRides.size === 0) return [];
  const rides = await listActiveDriverRides(database, [...cachedRides.keys()]);
  const ridesByDriverId = new Map(rides.map((ride) => [ride.driverId, ride]));

  const changedRideIds = new Set<string>();
  for (const [driverId, cachedRide] of cachedRides) {
    const ride = ridesByDriverId.get(driverId);
    const leg = ride && getCurrentLeg(ride.status);
    if (cachedRide?.rideId === ride?.id && cachedRide?.leg === leg) continue;
    if (cachedRide) changedRideIds.add(cachedRide.rideId);
    if (ride) changedRideIds.add(ride.id);
  }
  return [...changedRideIds];
}

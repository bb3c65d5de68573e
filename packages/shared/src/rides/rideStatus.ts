import type { Ride, RideStatus } from '../contracts/rides';
import type { Leg } from '../contracts/tracking';

export const SEARCH_TIMEOUT_MS = 120_000;
export const OFFER_TIMEOUT_MS = 20_000;
export const NO_SHOW_DELAY_MS = 5 * 60_000;
export const RATING_PERIOD_MS = 7 * 24 * 60 * 60_000;

const NEXT_STATUSES: Record<RideStatus, readonly RideStatus[]> = {
  requested: ['accepted', 'cancelled', 'no_driver'],
  accepted: ['driver_arrived', 'cancelled'],
  driver_arrived: ['in_progress', 'cancelled'],
  in_progress: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
  no_driver: [],
};

export function canTransition(fromStatus: RideStatus, toStatus: RideStatus): boolean {
  return NEXT_STATUSES[fromStatus].includes(toStatus);
}

/** Returns whether a ride in `status` has not ended. */
export function isRideActive(status: RideStatus): boolean {
  return NEXT_STATUSES[status].length > 0;
}

/** Returns the leg that is tracked in `status`, or null if the ride has no vehicle to track. */
export function getCurrentLeg(status: RideStatus): Leg | null {
  if (status === 'accepted' || status === 'driver_arrived') return 'pickup';
  return status === 'in_progress' ? 'destination' : null;
}

export function canRateRide(ride: Pick<Ride, 'status' | 'endedAtMs'>, nowMs: number): boolean {
  if (ride.status !== 'completed' || ride.endedAtMs === null) return false;
  return nowMs <= ride.endedAtMs + RATING_PERIOD_MS;
}

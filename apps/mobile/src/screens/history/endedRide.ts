import type { Ride, RideParty, Role } from '@pertinho/shared';

/** Returns null for the passenger of a ride that no driver accepted. */
export function getOtherParty(ride: Ride, role: Role): RideParty | null {
  return role === 'driver' ? ride.passenger : ride.driver;
}

export function getPaymentState(ride: Ride): 'confirmed' | 'pending' | 'unconfirmed' {
  if (ride.paymentConfirmed) return 'confirmed';
  return ride.closedAtMs === null ? 'pending' : 'unconfirmed';
}

/**
 * Returns the collected amount if it is not the final fare, and null otherwise. The two differ when
 * a driver with no network collects the estimate.
 */
export function getDifferingCollectedCents(ride: Ride): number | null {
  const { finalFareCents, collectedFareCents } = ride;
  return finalFareCents === null || collectedFareCents === finalFareCents
    ? null
    : collectedFareCents;
}

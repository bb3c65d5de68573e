import type { Ride } from '@pertinho/shared';

export function getLastTransitionMs(ride: Ride): number {
  return (
    ride.endedAtMs ??
    ride.startedAtMs ??
    ride.arrivedAtMs ??
    ride.acceptedAtMs ??
    ride.requestedAtMs
  );
}

/** Returns `occurredAtMs`, limited to the time between the ride's last transition and `nowMs`. */
export function clampCommandTime(ride: Ride, occurredAtMs: number, nowMs: number): number {
  return Math.max(getLastTransitionMs(ride), Math.min(occurredAtMs, nowMs));
}

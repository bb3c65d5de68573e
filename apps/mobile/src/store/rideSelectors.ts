import {
  canTransition,
  getCurrentLeg,
  isRideActive,
  type Leg,
  type Ride,
  type RideCommand,
  type RideSnapshot,
  type RideStatus,
  type Role,
  type TrackingRoute,
  type TrackingUpdate,
} from '@pertinho/shared';
import type { AppState } from './appStore';

/** Returns whether `ride` still occupies a user of `role`. A driver also has to close it. */
export function isRideOpen(ride: Ride, role: Role | undefined): boolean {
  if (isRideActive(ride.status)) return true;
  return role === 'driver' && ride.status === 'completed' && ride.closedAtMs === null;
}

/** Returns the final fare, or the estimate until the server has answered Finish. */
export function getAmountDueCents(ride: Ride): number {
  return ride.finalFareCents ?? ride.estimatedFareCents;
}

/** Predicts the result of `command`. Returns `ride` itself if the command does not apply. */
export function applyRideCommand(ride: Ride, command: RideCommand, role: Role | undefined): Ride {
  const atMs = command.occurredAtMs;
  const changeStatus = (status: RideStatus, changes: Partial<Ride>) =>
    canTransition(ride.status, status) ? { ...ride, ...changes, status } : ride;
  const isUnpaid = ride.status === 'completed' && !ride.paymentConfirmed;

  switch (command.type) {
    case 'arrive':
      return changeStatus('driver_arrived', { arrivedAtMs: atMs });
    case 'start':
      return changeStatus('in_progress', { startedAtMs: atMs });
    case 'finish':
      return changeStatus('completed', { endedAtMs: atMs });
    case 'confirmPayment': {
      const payment = { paymentConfirmed: true, collectedFareCents: command.collectedFareCents };
      return isUnpaid ? { ...ride, ...payment, closedAtMs: atMs } : ride;
    }
    case 'reportUnpaid':
      return isUnpaid && ride.closedAtMs === null ? { ...ride, closedAtMs: atMs } : ride;
    case 'cancel':
      if (role === 'passenger' && ride.status === 'in_progress') {
        return changeStatus('completed', { endedAtMs: atMs });
      }
      return changeStatus('cancelled', {
        endedAtMs: atMs,
        cancelledBy: role === 'driver' ? 'driver' : 'passenger',
        cancelReason: command.reason ?? null,
      });
  }
}

function listPendingCommands({ outbox, snapshot }: AppState): RideCommand[] {
  return outbox.flatMap((entry) =>
    entry.event === 'ride:command' && entry.body.rideId === snapshot?.ride.id ? [entry.body] : [],
  );
}

export function selectHasPendingCommands(state: AppState): boolean {
  return listPendingCommands(state).length > 0;
}

/** Returns the ride as the user sees it: the server's copy with the queued commands applied. */
export function selectRide(state: AppState): Ride | null {
  if (!state.snapshot) return null;
  const role = state.user?.role;
  const ride = listPendingCommands(state).reduce(
    (currentRide, command) => applyRideCommand(currentRide, command, role),
    state.snapshot.ride,
  );
  return state.isRideDismissed && !isRideOpen(ride, role) ? null : ride;
}

export function selectHasActiveRide(state: AppState): boolean {
  const ride = selectRide(state);
  return ride !== null && isRideActive(ride.status);
}

function selectLeg(state: AppState) {
  const ride = selectRide(state);
  return ride && getCurrentLeg(ride.status);
}

export function selectRoute(state: AppState): TrackingRoute | null {
  const leg = selectLeg(state);
  return [state.snapshot?.route, state.offeredRoute].find((route) => route?.leg === leg) ?? null;
}

/** Returns the update of `snapshot`, without its offset and ETA if they are for another leg. */
export function getUpdateForLeg({ ride, tracking }: RideSnapshot, leg: Leg): TrackingUpdate | null {
  if (!tracking || getCurrentLeg(ride.status) === leg) return tracking;
  return { ...tracking, routeId: null, offsetM: null, etaS: null };
}

export function selectTracking(state: AppState): TrackingUpdate | null {
  const leg = selectLeg(state);
  return leg && state.snapshot && getUpdateForLeg(state.snapshot, leg);
}

import {
  CANCEL_REASONS_BY_ROLE,
  NO_SHOW_DELAY_MS,
  isRideActive,
  type Ride,
  type RideCommand,
} from '@pertinho/shared';
import type { AppContext } from '../../context';
import type { RideChange } from '../../database/repositories/rides';
import { listTraceSamples } from '../../database/repositories/traces';
import { UnprocessableError, ValidationError } from '../../errors/appErrors';
import type { PartyCaller } from '../auth/authorization';
import { buildCompletion, findPickupReachedAtMs } from './billing';
import type { RidePlan } from './rideChanges';
import { clampCommandTime } from './rideTimes';

// The driver keeps driving until a passenger's ending is delivered, and that part is not billed.
const MAX_UNREPORTED_ENDING_DELAY_MS = 60_000;

type CancelCommand = Extract<RideCommand, { type: 'cancel' }>;
type CancelCause = Pick<RideChange, 'cancelledBy' | 'cancelReason' | 'cancelComment'>;

export function buildCancellation(endedAtMs: number, cause: CancelCause): RideChange {
  return { ...cause, status: 'cancelled', endedAtMs, closedAtMs: endedAtMs };
}

function getCancelCause(command: CancelCommand): CancelCause {
  return { cancelReason: command.reason ?? null, cancelComment: command.comment || null };
}

async function planPassengerCancellation(
  context: AppContext,
  ride: Ride,
  command: CancelCommand,
): Promise<RidePlan> {
  const nowMs = context.clock.getNowMs();
  const endedAtMs = clampCommandTime(ride, command.occurredAtMs, nowMs);
  const cause = getCancelCause(command);

  if (ride.status === 'in_progress') {
    const isLate = nowMs - endedAtMs > MAX_UNREPORTED_ENDING_DELAY_MS;
    return {
      change: { ...cause, ...(await buildCompletion(context, ride, endedAtMs, 'passenger')) },
      alert: isLate ? { kind: 'cancelledAfterStart', userId: ride.passenger.id } : undefined,
    };
  }

  const isAfterArrival = ride.arrivedAtMs !== null && command.occurredAtMs >= ride.arrivedAtMs;
  if (isAfterArrival && !command.reason) throw new UnprocessableError('CANCEL_REASON_REQUIRED');
  return { change: buildCancellation(endedAtMs, { ...cause, cancelledBy: 'passenger' }) };
}

async function hasWaitedAtPickup(context: AppContext, ride: Ride, timeMs: number) {
  const reachedAtMs = findPickupReachedAtMs(ride, await listTraceSamples(context.pool, ride.id));
  if (ride.status !== 'driver_arrived' || reachedAtMs === undefined) return false;
  return timeMs - Math.max(reachedAtMs, ride.arrivedAtMs ?? timeMs) >= NO_SHOW_DELAY_MS;
}

async function planDriverCancellation(
  context: AppContext,
  driverId: string,
  ride: Ride,
  command: CancelCommand,
): Promise<RidePlan> {
  const endedAtMs = clampCommandTime(ride, command.occurredAtMs, context.clock.getNowMs());
  if (!command.reason) throw new UnprocessableError('CANCEL_REASON_REQUIRED');
  if (
    command.reason === 'passengerNoShow' &&
    !(await hasWaitedAtPickup(context, ride, endedAtMs))
  ) {
    throw new UnprocessableError('NO_SHOW_TOO_EARLY');
  }

  const hasStarted = ride.status === 'in_progress';
  return {
    change: buildCancellation(endedAtMs, { ...getCancelCause(command), cancelledBy: 'driver' }),
    alert: hasStarted ? { kind: 'cancelledAfterStart', userId: driverId } : undefined,
  };
}

/** Returns no plan for a ride that has already ended, so that both parties see the same ending. */
export async function planCancellation(
  context: AppContext,
  caller: PartyCaller,
  ride: Ride,
  command: CancelCommand,
): Promise<RidePlan | undefined> {
  const allowedReasons: readonly string[] = CANCEL_REASONS_BY_ROLE[caller.role];
  if (command.reason && !allowedReasons.includes(command.reason)) {
    throw new ValidationError([{ path: ['reason'], message: 'INVALID' }]);
  }
  if (!isRideActive(ride.status)) return undefined;

  return caller.role === 'passenger'
    ? planPassengerCancellation(context, ride, command)
    : planDriverCancellation(context, caller.userId, ride, command);
}

import {
  canTransition,
  type Ride,
  type RideCommand,
  type RideSnapshot,
  type RideStatus,
} from '@pertinho/shared';
import type { AppContext } from '../../context';
import { insertAlert } from '../../database/repositories/alerts';
import { hasCommandReceipt } from '../../database/repositories/commandReceipts';
import type { RideChange } from '../../database/repositories/rides';
import { ConflictError, ForbiddenError } from '../../errors/appErrors';
import type { PartyCaller } from '../auth/authorization';
import { buildCompletion } from './billing';
import { planCancellation } from './cancellation';
import { getVisibleRide } from './rideAccess';
import { changeRide, type RidePlan } from './rideChanges';
import { clampCommandTime } from './rideTimes';

type DriverCommand = Exclude<RideCommand, { type: 'cancel' }>;

function assertTransition(ride: Ride, toStatus: RideStatus): void {
  if (!canTransition(ride.status, toStatus)) throw new ConflictError('RIDE_TRANSITION_INVALID');
}

function assertCompleted(ride: Ride): void {
  if (ride.status !== 'completed') throw new ConflictError('RIDE_TRANSITION_INVALID');
}

/** Returns no change when the passenger, an operator or a job has already had the same effect. */
async function buildDriverChange(
  context: AppContext,
  ride: Ride,
  command: DriverCommand,
): Promise<RideChange | undefined> {
  const timeMs = clampCommandTime(ride, command.occurredAtMs, context.clock.getNowMs());
  switch (command.type) {
    case 'arrive':
      assertTransition(ride, 'driver_arrived');
      return { status: 'driver_arrived', arrivedAtMs: timeMs };
    case 'start':
      assertTransition(ride, 'in_progress');
      return { status: 'in_progress', startedAtMs: timeMs };
    case 'finish':
      if (ride.status === 'completed') return undefined;
      assertTransition(ride, 'completed');
      return buildCompletion(context, ride, timeMs, 'driver');
    case 'confirmPayment':
      assertCompleted(ride);
      if (ride.paymentConfirmed) return undefined;
      return {
        paymentConfirmed: true,
        collectedFareCents: command.collectedFareCents,
        closedAtMs: ride.closedAtMs ?? timeMs,
      };
    case 'reportUnpaid':
      assertCompleted(ride);
      return ride.closedAtMs === null ? { closedAtMs: timeMs } : undefined;
  }
}

/** The passenger may be riding in the vehicle with no fare to pay, so an operator is told. */
async function reportStartAfterCancellation(
  context: AppContext,
  ride: Ride,
  driverId: string,
): Promise<void> {
  await insertAlert(context.pool, {
    kind: 'cancelledBeforeQueuedStart',
    rideId: ride.id,
    userId: ride.cancelledBy === 'passenger' ? ride.passenger.id : driverId,
    createdAtMs: context.clock.getNowMs(),
  });
  context.realtime.emitToOperators('operator:changed', { list: 'alerts' });
}

async function planCommand(
  context: AppContext,
  caller: PartyCaller,
  ride: Ride,
  command: RideCommand,
): Promise<RidePlan | undefined> {
  if (command.type === 'cancel') return planCancellation(context, caller, ride, command);

  if (caller.role !== 'driver') throw new ForbiddenError();
  if (ride.status === 'cancelled') {
    if (command.type === 'start' && ride.startedAtMs === null) {
      await reportStartAfterCancellation(context, ride, caller.userId);
    }
    throw new ConflictError('RIDE_CANCELLED');
  }
  if (caller.isSuspended && ride.startedAtMs === null) {
    throw new ForbiddenError('ACCOUNT_SUSPENDED');
  }

  const change = await buildDriverChange(context, ride, command);
  return change && { change };
}

/** Applies `command` once, however many times it is sent, and returns the ride's snapshot. */
export async function applyRideCommand(
  context: AppContext,
  caller: PartyCaller,
  command: RideCommand,
): Promise<RideSnapshot> {
  const { rideId, clientId } = command;
  await getVisibleRide(context.pool, caller, rideId);
  await changeRide(context, rideId, async (ride) => {
    if (await hasCommandReceipt(context.pool, rideId, clientId)) return undefined;
    const plan = await planCommand(context, caller, ride, command);
    return plan && { ...plan, commandClientId: clientId };
  });
  // A repeat publishes too: the first attempt may have failed between its commit and its event.
  return context.tracking.publishRideChange(rideId);
}

import { isRideActive } from '@pertinho/shared';
import type { AppContext } from '../../context';
import { ConflictError } from '../../errors/appErrors';
import { buildCompletion } from './billing';
import { buildCancellation } from './cancellation';
import { changeRide } from './rideChanges';

export interface OperatorEnding {
  operatorId: string;
  rideId: string;
  reason: string;
}

/** Cancels the ride of a suspended user, unless it has started or ended. */
export async function cancelRideForSuspension(context: AppContext, rideId: string): Promise<void> {
  const isChanged = await changeRide(context, rideId, (ride) => {
    if (!isRideActive(ride.status) || ride.status === 'in_progress') return undefined;
    const cause = {
      cancelledBy: 'system',
      cancelReason: 'accountSuspended',
      cancelComment: null,
    } as const;
    return { change: buildCancellation(context.clock.getNowMs(), cause) };
  });
  if (isChanged) await context.tracking.publishRideChange(rideId);
}

export async function cancelRideByOperator(
  context: AppContext,
  ending: OperatorEnding,
): Promise<void> {
  await changeRide(context, ending.rideId, (ride) => {
    if (!isRideActive(ride.status)) throw new ConflictError('RIDE_NOT_ACTIVE');
    const cause = {
      cancelledBy: 'system',
      cancelReason: 'operatorDecision',
      cancelComment: ending.reason,
    } as const;
    return {
      change: buildCancellation(context.clock.getNowMs(), cause),
      operatorDecision: { ...ending, action: 'cancelRide' },
    };
  });
  await context.tracking.publishRideChange(ending.rideId);
}

/** Completes an active ride that has a driver, also one whose Start never reached the server. */
export async function finishRideByOperator(
  context: AppContext,
  ending: OperatorEnding,
): Promise<void> {
  await changeRide(context, ending.rideId, async (ride) => {
    if (!isRideActive(ride.status)) throw new ConflictError('RIDE_NOT_ACTIVE');
    if (!ride.driver) throw new ConflictError('RIDE_TRANSITION_INVALID');
    return {
      change: await buildCompletion(context, ride, context.clock.getNowMs(), 'operator'),
      operatorDecision: { ...ending, action: 'finishRide' },
    };
  });
  await context.tracking.publishRideChange(ending.rideId);
}

/** Frees the driver of a completed ride whose payment was neither confirmed nor reported unpaid. */
export async function closeUnconfirmedRide(context: AppContext, rideId: string): Promise<void> {
  const isChanged = await changeRide(context, rideId, (ride) =>
    ride.closedAtMs === null ? { change: { closedAtMs: context.clock.getNowMs() } } : undefined,
  );
  if (isChanged) await context.tracking.publishRideChange(rideId);
}

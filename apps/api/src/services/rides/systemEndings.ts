import { isRideActive, type PartyCancelReason, type CancelReason } from '@pertinho/shared';
import type { AppContext } from '../../context';
import { ConflictError } from '../../errors/appErrors';
import { buildCompletion } from './billing';
import { buildCancellation } from './cancellation';
import { changeRide } from './rideChanges';

/** Cancels an active ride. A suspension leaves a ride that has started or ended as it is. */
export async function cancelRideBySystem(
  context: AppContext,
  rideId: string,
  cancelReason: Exclude<CancelReason, PartyCancelReason>,
  cancelComment: string | null = null,
): Promise<void> {
  const isChanged = await changeRide(context, rideId, (ride) => {
    const isActive = isRideActive(ride.status);
    if (cancelReason === 'accountSuspended' && (!isActive || ride.status === 'in_progress')) {
      return undefined;
    }
    if (!isActive) throw new ConflictError('RIDE_NOT_ACTIVE');
    const cause = { cancelledBy: 'system', cancelReason, cancelComment } as const;
    return { change: buildCancellation(context.clock.getNowMs(), cause) };
  });
  if (isChanged) await context.tracking.publishRideChange(rideId);
}

/** Completes an active ride that has a driver, also one whose Start never reached the server. */
export async function finishRideByOperator(context: AppContext, rideId: string): Promise<void> {
  await changeRide(context, rideId, async (ride) => {
    if (!isRideActive(ride.status)) throw new ConflictError('RIDE_NOT_ACTIVE');
    if (!ride.driver) throw new ConflictError('RIDE_TRANSITION_INVALID');
    return { change: await buildCompletion(context, ride, context.clock.getNowMs(), 'operator') };
  });
  await context.tracking.publishRideChange(rideId);
}

/** Frees the driver of a completed ride whose payment was neither confirmed nor reported unpaid. */
export async function closeUnconfirmedRide(context: AppContext, rideId: string): Promise<void> {
  const isChanged = await changeRide(context, rideId, (ride) =>
    ride.closedAtMs === null ? { change: { closedAtMs: context.clock.getNowMs() } } : undefined,
  );
  if (isChanged) await context.tracking.publishRideChange(rideId);
}

import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { getVisibleRide } from '../services/rides/rideAccess';
import { applyRideCommand } from '../services/rides/rideCommands';
import { requestRide } from '../services/rides/rideRequests';
import type { MountRoute } from './contractRouter';

export function mountRideRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.requestRide, ({ caller, body }) =>
    requestRide(context, caller.userId, body),
  );
  mountRoute(apiRoutes.getRideSnapshot, async ({ caller, params }) =>
    context.tracking.getSnapshot(await getVisibleRide(context.pool, caller, params.rideId)),
  );
  mountRoute(apiRoutes.sendRideCommand, ({ caller, body }) =>
    applyRideCommand(context, caller, body),
  );
}

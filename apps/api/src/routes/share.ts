import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { getSharedRide } from '../services/share/sharedRides';
import { createShareLink, revokeShareLink } from '../services/share/shareLinks';
import type { MountRoute } from './contractRouter';

export function mountShareRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.createShareLink, ({ caller, params }) =>
    createShareLink(context, caller, params.rideId),
  );
  mountRoute(apiRoutes.revokeShareLink, ({ caller, params }) =>
    revokeShareLink(context, caller, params.rideId),
  );
  mountRoute(apiRoutes.getSharedRide, ({ params, query, response }) => {
    response.set('X-Robots-Tag', 'noindex');
    return getSharedRide(context, params.token, query.knownRouteId);
  });
}

import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { listNearbyVehicles } from '../services/dispatch/nearbyVehicles';
import { createQuote } from '../services/quotes';
import type { MountRoute } from './contractRouter';

export function mountQuoteRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.listNearbyVehicles, ({ caller, query }) =>
    listNearbyVehicles(context, caller.cityId, query),
  );
  mountRoute(apiRoutes.createQuote, ({ caller, body }) => createQuote(context, caller, body));
}

import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import {
  getDriverTotals,
  getRideDetails,
  listHistory,
  listRecentDestinations,
} from '../services/history';
import { submitRating } from '../services/ratings';
import type { MountRoute } from './contractRouter';

export function mountHistoryRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.listHistory, ({ caller, query }) =>
    listHistory(context, caller, query.cursor),
  );
  mountRoute(apiRoutes.getRideDetails, ({ caller, params }) =>
    getRideDetails(context, caller, params.rideId),
  );
  mountRoute(apiRoutes.listRecentDestinations, ({ caller }) =>
    listRecentDestinations(context, caller),
  );
  mountRoute(apiRoutes.getDriverTotals, ({ caller }) => getDriverTotals(context, caller));
  mountRoute(apiRoutes.submitRating, ({ caller, params, body }) =>
    submitRating(context, caller, params.rideId, body),
  );
}

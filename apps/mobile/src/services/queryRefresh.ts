import { apiRoutes, isRideActive } from '@pertinho/shared';
import type { QueryClient } from '@tanstack/react-query';
import { invalidateRoutes } from '../api/queryClient';
import type { AppState } from '../store/appStore';
import { selectIsDisconnected } from '../store/statusSelectors';

const ROUTES_BY_OPERATOR_LIST = {
  alerts: [apiRoutes.listAlerts, apiRoutes.getAlert],
  drivers: [apiRoutes.listDrivers, apiRoutes.getAccount],
};

const ENDED_RIDE_ROUTES = [
  apiRoutes.listHistory,
  apiRoutes.getRideDetails,
  apiRoutes.listRecentDestinations,
  apiRoutes.getDriverTotals,
];

export function refreshOperatorList(queryClient: QueryClient, list: 'alerts' | 'drivers'): void {
  invalidateRoutes(queryClient, ROUTES_BY_OPERATOR_LIST[list]);
}

/** Reloads the queries that a change of the state has made outdated. */
export function refreshQueries(queryClient: QueryClient, state: AppState, previous: AppState) {
  const ride = state.snapshot?.ride;
  if (ride && !isRideActive(ride.status) && ride.version !== previous.snapshot?.ride.version) {
    invalidateRoutes(queryClient, ENDED_RIDE_ROUTES);
  }

  const watchedRide = state.watchedSnapshot?.ride;
  const previousWatchedRide = previous.watchedSnapshot?.ride;
  if (watchedRide && previousWatchedRide && watchedRide.version !== previousWatchedRide.version) {
    invalidateRoutes(queryClient, [apiRoutes.getRideReview, apiRoutes.listActiveRides]);
  }

  if (selectIsDisconnected(previous) && !selectIsDisconnected(state)) {
    void queryClient.invalidateQueries(
      { predicate: (query) => query.state.status === 'error' },
      { cancelRefetch: false },
    );
  }
}

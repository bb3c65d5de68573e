import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { getAccount, listLinkedAccounts, searchAccounts } from '../services/operator/accounts';
import { getAlertDetails, getAlertPage, markAlertHandled } from '../services/operator/alerts';
import { getDriverPage, reviewDriver } from '../services/operator/driverReviews';
import { changeFareRule, listCityFareRules } from '../services/operator/fareSettings';
import { endRide, getActiveRidePage, getRideReview } from '../services/operator/rideReviews';
import { reinstateAccount, suspendAccount } from '../services/operator/suspensions';
import type { MountRoute } from './contractRouter';

export function mountOperatorRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.listDrivers, ({ query }) => getDriverPage(context, query));
  mountRoute(apiRoutes.approveDriver, ({ caller, params, body }) =>
    reviewDriver(context, { operatorId: caller.userId, ...params, ...body, approval: 'approved' }),
  );
  mountRoute(apiRoutes.rejectDriver, ({ caller, params, body }) =>
    reviewDriver(context, { operatorId: caller.userId, ...params, ...body, approval: 'rejected' }),
  );

  mountRoute(apiRoutes.listFareRules, ({ params }) => listCityFareRules(context, params.cityId));
  mountRoute(apiRoutes.saveFareRule, ({ caller, params, body }) =>
    changeFareRule(context, caller.userId, { ...params, ...body }),
  );

  mountRoute(apiRoutes.listAlerts, ({ query }) => getAlertPage(context, query));
  mountRoute(apiRoutes.getAlert, ({ params }) => getAlertDetails(context, params.alertId));
  mountRoute(apiRoutes.markAlertHandled, ({ caller, params }) =>
    markAlertHandled(context, caller.userId, params.alertId),
  );

  mountRoute(apiRoutes.searchAccounts, ({ query }) => searchAccounts(context, query.text));
  mountRoute(apiRoutes.getAccount, ({ params }) => getAccount(context, params.userId));
  mountRoute(apiRoutes.listLinkedAccounts, ({ params }) =>
    listLinkedAccounts(context, params.userId),
  );
  mountRoute(apiRoutes.suspendAccount, ({ caller, params, body }) =>
    suspendAccount(context, { operatorId: caller.userId, ...params, ...body }),
  );
  mountRoute(apiRoutes.reinstateAccount, ({ caller, params, body }) =>
    reinstateAccount(context, { operatorId: caller.userId, ...params, ...body }),
  );

  mountRoute(apiRoutes.listActiveRides, ({ query }) => getActiveRidePage(context, query.cursor));
  mountRoute(apiRoutes.getRideReview, ({ params }) => getRideReview(context, params.rideId));
  mountRoute(apiRoutes.endRide, ({ caller, params, body }) =>
    endRide(context, { operatorId: caller.userId, ...params, ...body }),
  );
}

import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { respondToOffer } from '../services/dispatch/offerResponses';
import type { MountRoute } from './contractRouter';

export function mountOfferRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.respondToOffer, ({ caller, body }) =>
    respondToOffer(context, caller.userId, body),
  );
}

import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { setDriverAvailability, submitDriverApplication } from '../services/accounts/drivers';
import type { MountRoute } from './contractRouter';

export function mountDriverRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.submitDriverApplication, ({ caller, body }) =>
    submitDriverApplication(context, caller.userId, body),
  );
  mountRoute(apiRoutes.setAvailability, ({ caller, body }) =>
    setDriverAvailability(context, caller.userId, body.online),
  );
}

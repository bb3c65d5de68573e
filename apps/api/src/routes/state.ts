import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { loadUserState } from '../services/userState';
import type { MountRoute } from './contractRouter';

export function mountStateRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.getUserState, ({ caller, query, language }) =>
    loadUserState(context, caller, { ...query, language }),
  );
}

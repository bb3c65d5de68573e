import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { deleteAccount, deleteAccountByCode } from '../services/privacy/deletion';
import type { MountRoute } from './contractRouter';

export function mountDeletionRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.deleteAccount, ({ caller }) => deleteAccount(context, caller.userId));
  mountRoute(apiRoutes.deleteAccountByCode, ({ body }) => deleteAccountByCode(context, body));
}

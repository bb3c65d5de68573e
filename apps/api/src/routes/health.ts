import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { assertDatabaseReachable } from '../database/pool';
import { AppError } from '../errors/appErrors';
import type { MountRoute } from './contractRouter';

export function mountHealthRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.checkLiveness, () => Promise.resolve());
  mountRoute(apiRoutes.checkReadiness, async () => {
    await assertDatabaseReachable(context.pool).catch(() => {
      throw new AppError(503, 'INTERNAL_ERROR');
    });
  });
}

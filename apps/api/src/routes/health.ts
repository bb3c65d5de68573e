import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { AppError } from '../errors/appErrors';
import type { MountRoute } from './contractRouter';

export function mountHealthRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.checkLiveness, () => Promise.resolve());
  mountRoute(apiRoutes.checkReadiness, async () => {
    await context.pool.query('SELECT 1').catch(() => {
      throw new AppError(503, 'INTERNAL_ERROR');
    });
  });
}

import type { AppContext } from '../context';
import type { MountRoute } from './contractRouter';

export function mountDeletionRoutes(_mountRoute: MountRoute, _context: AppContext): void {}

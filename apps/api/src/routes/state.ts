import type { AppContext } from '../context';
import type { MountRoute } from './contractRouter';

export function mountStateRoutes(_mountRoute: MountRoute, _context: AppContext): void {}

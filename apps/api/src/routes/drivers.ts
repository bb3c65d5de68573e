import type { AppContext } from '../context';
import type { MountRoute } from './contractRouter';

export function mountDriverRoutes(_mountRoute: MountRoute, _context: AppContext): void {}

import type { AppContext } from '../context';
import type { MountRoute } from './contractRouter';

export function mountOfferRoutes(_mountRoute: MountRoute, _context: AppContext): void {}

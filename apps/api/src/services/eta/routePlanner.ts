import type { BaseContext } from '../../context';

export type RoutePlanner = object;

export function createRoutePlanner(context: BaseContext): RoutePlanner {
  return { context };
}

import type { RoutingEngine } from '../routingEngine';

export function createValhallaEngine(tilesDirectory: string): RoutingEngine {
  return { tilesDirectory };
}

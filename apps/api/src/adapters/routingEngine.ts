export type RoutingEngine = object;

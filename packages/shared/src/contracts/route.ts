import type { z } from 'zod';
import type { Role } from './common';

/**
 * Who may call a route or send a socket event. `signedIn` includes a verified phone number that has
 * not chosen a role yet.
 */
export type Access = 'public' | 'signedIn' | readonly Role[];

export interface AccessRule {
  access: Access;
  /** Lets a suspended user reach the handler, which then applies any narrower rule. */
  allowsSuspended?: boolean;
}

/** One REST route, as the server mounts it and as every client calls it. */
export interface RouteContract extends AccessRule {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Omitted when the route answers 204, or with a file. */
  response?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes to `Route`. */
export type RouteInput<Route extends RouteContract> = {
  [Part in keyof Route & RequestPart]: z.input<Route[Part]>;
};

/** What the handler of `Route` receives after validation. */
export type ParsedRouteInput<Route extends RouteContract> = {
  [Part in keyof Route & RequestPart]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends RouteContract> = Route extends { response: infer Schema }
  ? z.output<Schema>
  : void;

export function defineRoute<const Route extends RouteContract>(route: Route): Route {
  return route;
}

/** Returns `route.path` with each `:name` segment replaced by the URL-encoded `params[name]`. */
export function buildRoutePath(
  route: RouteContract,
  params: Record<string, string | number> = {},
): string {
  return route.path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = params[name];
    if (value === undefined) throw new TypeError(`params.${name} is required by ${route.path}`);
    return encodeURIComponent(value);
  });
}

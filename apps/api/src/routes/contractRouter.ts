import type { Language, ParsedRouteInput, RouteContract, RouteResponse } from '@pertinho/shared';
import { Router, type Request, type Response } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { AppContext } from '../context';
import { getRequestLanguage } from '../middleware/language';
import { parseInput } from '../middleware/validation';
import { authenticateToken } from '../services/auth/accessTokens';
import { authorizeCaller, type AuthorizedCaller } from '../services/auth/authorization';
import { consumeRateLimit } from '../services/rateLimits';

const USER_REQUESTS_PER_MINUTE = 600;

type RouteCall<Route extends RouteContract> = ParsedRouteInput<Route> & {
  caller: AuthorizedCaller<Route>;
  language: Language;
  request: Request;
  response: Response;
};

/** Mounts `handleCall` behind the access rule and the schemas of `route`. */
export type MountRoute = <Route extends RouteContract>(
  route: Route,
  handleCall: (call: RouteCall<Route>) => Promise<RouteResponse<Route>>,
) => void;

export function createContractRouter(context: AppContext): {
  router: Router;
  mountRoute: MountRoute;
} {
  const router = Router();
  const userLimiter = new RateLimiterMemory({ points: USER_REQUESTS_PER_MINUTE, duration: 60 });

  async function authorizeRequest(request: Request, route: RouteContract) {
    if (route.access === 'public') return undefined;
    const accessToken = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
    const { caller } = await authenticateToken(context, accessToken);
    await consumeRateLimit(userLimiter, caller.userId);
    authorizeCaller(caller, route);
    return caller;
  }

  const mountRoute: MountRoute = (route, handleCall) => {
    router[route.method](route.path, async (request: Request, response: Response) => {
      const call = {
        caller: await authorizeRequest(request, route),
        params: route.params && parseInput(route.params, request.params),
        query: route.query && parseInput(route.query, request.query),
        body: route.body && parseInput(route.body, request.body),
        language: getRequestLanguage(request),
        request,
        response,
      };
      response.set('Cache-Control', 'no-store');
      // The checks above establish the conditional types that TypeScript cannot narrow here.
      const result = await handleCall(call as unknown as RouteCall<typeof route>);
      if (response.headersSent) return;
      if (result === undefined) response.sendStatus(204);
      else response.json(result);
    });
  };

  return { router, mountRoute };
}

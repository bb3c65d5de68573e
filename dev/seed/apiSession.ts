import {
  apiRoutes,
  buildRoutePath,
  type Photo,
  type PhotoKind,
  type RouteContract,
  type RouteInput,
  type RouteResponse,
  type Tokens,
} from '@pertinho/shared';
import type { DevServer } from '../devServer';

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** A signed-in user of the public API, for seed data and end-to-end tests. */
export interface ApiSession {
  phone: string;
  tokens: Tokens;
  callRoute<Route extends RouteContract>(
    route: Route,
    input?: RouteInput<Route>,
  ): Promise<RouteResponse<Route>>;
  uploadPhoto(kind: PhotoKind, jpeg: Blob): Promise<Photo>;
}

export async function sendRequest<Route extends RouteContract>(
  apiUrl: string,
  route: Route,
  { params, query, body }: RequestParts,
  accessToken?: string,
): Promise<RouteResponse<Route>> {
  const isForm = body instanceof FormData;
  const response = await fetch(
    `${apiUrl}${buildRoutePath(route, params)}?${new URLSearchParams(query)}`,
    {
      method: route.method.toUpperCase(),
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    },
  );
  const text = await response.text();
  if (!response.ok) throw new Error(`${route.path} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : (undefined as RouteResponse<Route>);
}

/** Signs `phone` in with an SMS code. */
export async function openSession(server: DevServer, phone: string): Promise<ApiSession> {
  const { url, smsGateway, context } = server;
  // A scripted sign-in neither waits for the per-number limits nor uses them up.
  const clearRateLimits = () => context.pool.query('DELETE FROM rate_limits');
  await clearRateLimits();
  await sendRequest(url, apiRoutes.requestCode, { body: { phone } });
  await clearRateLimits();

  const code = smsGateway.getLastCode(phone);
  const { user, ...tokens } = await sendRequest(url, apiRoutes.verifyCode, {
    body: { phone, code },
  });
  return {
    phone,
    tokens,
    callRoute: (route, input) =>
      sendRequest(url, route, (input ?? {}) as RequestParts, tokens.accessToken),
    uploadPhoto(kind, jpeg) {
      const body = new FormData();
      body.append('photo', jpeg, `${kind}.jpg`);
      return sendRequest(url, apiRoutes.uploadPhoto, { query: { kind }, body }, tokens.accessToken);
    },
  };
}

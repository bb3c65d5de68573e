import {
  buildRoutePath,
  type Acknowledgement,
  type ClientEventInput,
  type ClientEventName,
  type ClientEventResponse,
  type ErrorResponse,
  type RouteContract,
  type RouteInput,
  type RouteResponse,
  type ServerEventName,
  type ServerEventPayloads,
} from '@pertinho/shared';
import { io, type Socket } from 'socket.io-client';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';

const EVENT_TIMEOUT_MS = 10_000;

/** A test user, or the test server itself for an anonymous call. */
interface ApiClient {
  url: string;
  accessToken?: string;
}

interface ApiResponse<Route extends RouteContract> {
  status: number;
  headers: Record<string, string>;
  body: (Route extends { response: unknown } ? RouteResponse<Route> : unknown) & ErrorResponse;
}

/** Calls `route` in English, and checks a successful response against the route's schema. */
export async function callApi<Route extends RouteContract>(
  client: ApiClient,
  route: Route,
  input?: RouteInput<Route>,
): Promise<ApiResponse<Route>> {
  const { params, query = {}, body } = (input ?? {}) as Record<string, Record<string, string>>;
  const request = supertest(client.url)[route.method](buildRoutePath(route, params));
  if (client.accessToken) request.auth(client.accessToken, { type: 'bearer' });
  const response = await request.set('Accept-Language', 'en').query(query).send(body);
  if (response.ok) route.response?.parse(response.body);
  return response;
}

export interface TestSocket {
  socket: Socket;
  sendEvent<Name extends ClientEventName>(
    name: Name,
    body: ClientEventInput<Name>,
  ): Promise<Acknowledgement<ClientEventResponse<Name>>>;
  /** Returns the payloads of the `name` events received so far. */
  listEvents<Name extends ServerEventName>(name: Name): ServerEventPayloads[Name][];
  /** Returns the first matching payload, whether it arrived before or after this call. */
  waitForEvent<Name extends ServerEventName>(
    name: Name,
    isMatch?: (payload: ServerEventPayloads[Name]) => boolean,
  ): Promise<ServerEventPayloads[Name]>;
}

/** Connects a socket that records its events. It closes when the current test finishes. */
export async function connectSocket(client: ApiClient): Promise<TestSocket> {
  const socket = io(client.url, {
    auth: { token: client.accessToken, language: 'en' },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events: { name: string; payload: never }[] = [];
  socket.onAny((name: string, payload) => events.push({ name, payload: payload as never }));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );

  const listEvents: TestSocket['listEvents'] = (name) =>
    events.filter((event) => event.name === name).map((event) => event.payload);
  return {
    socket,
    listEvents,
    sendEvent: (name, body) => socket.timeout(EVENT_TIMEOUT_MS).emitWithAck(name, body),
    waitForEvent: (name, isMatch = () => true) =>
      vi.waitFor(
        () => {
          const payload = listEvents(name).find(isMatch);
          if (payload === undefined) throw new Error(`No matching ${name} event was received`);
          return payload;
        },
        { timeout: EVENT_TIMEOUT_MS, interval: 10 },
      ),
  };
}

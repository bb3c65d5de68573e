import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  apiRoutes,
  clientEvents,
  type Acknowledgement,
  type ErrorCode,
  type ErrorResponse,
  type RouteContract,
  type ServerEventName,
  type ServerEventPayloads,
  type UserState,
} from '@pertinho/shared';
import express from 'express';
import { Server as SocketServer } from 'socket.io';
import type { z } from 'zod';
import { createCity, createTokens } from './fixtures';

const contracts = { ...apiRoutes, ...clientEvents };
const REQUEST_PARTS = ['params', 'query', 'body'] as const;

type Contracts = typeof contracts;
type RequestPart = (typeof REQUEST_PARTS)[number];

/** A route, or a socket event that has no HTTP form. */
type OperationName = keyof Contracts;
type Input<Name extends OperationName> = {
  [Part in keyof Contracts[Name] & RequestPart]: z.output<Contracts[Name][Part]>;
};
type Output<Name extends OperationName> = Contracts[Name] extends { response: infer Schema }
  ? z.output<Schema>
  : void;
type Handler<Name extends OperationName> = (
  input: Input<Name>,
) => Output<Name> | ErrorResponse | Promise<Output<Name> | ErrorResponse>;

const DEFAULT_ERROR_STATUS = 409;
const ERROR_STATUSES: Partial<Record<ErrorCode, number>> = {
  VALIDATION_FAILED: 400,
  UNAUTHENTICATED: 401,
  REFRESH_TOKEN_INVALID: 401,
  FORBIDDEN: 403,
  ACCOUNT_SUSPENDED: 403,
  NOT_FOUND: 404,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
};

function isErrorResponse(result: unknown): result is ErrorResponse {
  return typeof result === 'object' && result !== null && 'error' in result;
}

/** Routes come first in `contracts`, so an event with an HTTP form resolves to that route. */
function getOperationName(contract: object): OperationName {
  return Object.entries(contracts).find(([, other]) => other === contract)![0] as OperationName;
}

/**
 * An Express app and a Socket.IO server on a loopback port, with the real server's contracts. They
 * validate requests and responses, record calls and answer with what the test has set.
 */
export class InMemoryApi {
  private readonly handlers = new Map<OperationName, (input: never) => unknown>();
  private readonly calls: { name: OperationName; input: unknown }[] = [];
  private readonly contractErrors: unknown[] = [];
  private readonly httpServer = createServer(this.createExpressApp());
  private readonly socketServer = this.createSocketServer();

  /** `state` is the response of `GET /me/state`. */
  constructor(
    public state: UserState,
    getTimeMs: () => number,
  ) {
    this.setHandler('getUserState', () => ({ ...this.state, serverTimeMs: getTimeMs() }));
    for (const name of ['clock:sync', 'driver:location', 'passenger:location'] as const) {
      this.setHandler(name, () => ({ serverTimeMs: getTimeMs() }));
    }
    this.setHandler('refreshTokens', () => createTokens(getTimeMs()));
    this.setResponse('auth:renew', null);
    this.setResponse('signOut', undefined);
    this.setResponse('listCities', [createCity()]);
    this.setResponse('listNearbyVehicles', []);
    this.setResponse('listRecentDestinations', []);
  }

  /** Returns the base URL. */
  async startServer(): Promise<string> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  /** Rejects if a request or a response broke its contract. */
  async stopServer(): Promise<void> {
    const closing = this.socketServer.close();
    this.httpServer.closeAllConnections();
    await closing;
    if (this.contractErrors.length > 0) throw this.contractErrors[0];
  }

  setHandler<Name extends OperationName>(name: Name, handler: Handler<Name>): void {
    this.handlers.set(name, handler);
  }

  setResponse<Name extends OperationName>(name: Name, response: Output<Name>): void {
    this.setHandler(name, () => response);
  }

  setError(name: OperationName, error: ErrorResponse['error']): void {
    this.setHandler(name, () => ({ error }));
  }

  /** Returns the validated input of each call, whether it came over HTTP or the socket. */
  getCalls<Name extends OperationName>(name: Name): Input<Name>[] {
    return this.calls.filter((call) => call.name === name).map(({ input }) => input as Input<Name>);
  }

  hasConnectedSocket(): boolean {
    return this.socketServer.sockets.sockets.size > 0;
  }

  emitEvent<Name extends ServerEventName>(name: Name, payload: ServerEventPayloads[Name]): void {
    this.socketServer.emit(name as string, payload);
  }

  private async handleCall(
    contract: Pick<RouteContract, RequestPart | 'response'>,
    request: Partial<Record<RequestPart, unknown>>,
  ): Promise<Acknowledgement<unknown>> {
    const name = getOperationName(contract);
    try {
      const parts = REQUEST_PARTS.filter((part) => contract[part]);
      const input = Object.fromEntries(
        parts.map((part) => [part, contract[part]!.parse(request[part])]),
      );
      this.calls.push({ name, input });

      const handler = this.handlers.get(name);
      if (!handler)
        return { error: { code: 'NOT_FOUND', message: `No response is set for ${name}` } };
      const result = await handler(input as never);
      return isErrorResponse(result) ? result : { data: contract.response?.parse(result) };
    } catch (error) {
      this.contractErrors.push(new Error(`${name} failed: ${String(error)}`));
      return { error: { code: 'VALIDATION_FAILED', message: String(error) } };
    }
  }

  private createExpressApp() {
    const app = express().use(express.json());
    for (const route of Object.values<RouteContract>(apiRoutes)) {
      app[route.method](route.path, async (request, response) => {
        const result = await this.handleCall(route, request);
        if ('error' in result)
          response.status(ERROR_STATUSES[result.error.code] ?? DEFAULT_ERROR_STATUS).json(result);
        else if (route.response) response.json(result.data);
        else response.sendStatus(204);
      });
    }
    return app;
  }

  private createSocketServer() {
    const socketServer = new SocketServer(this.httpServer, { serveClient: false });
    socketServer.on('connection', (socket) => {
      for (const [eventName, contract] of Object.entries(clientEvents)) {
        socket.on(eventName, async (body, acknowledge) =>
          acknowledge(await this.handleCall(contract, { body })),
        );
      }
    });
    return socketServer;
  }
}

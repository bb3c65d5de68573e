import type {
  ClientEventBody,
  ClientEventName,
  ClientEventResponse,
  Language,
  ServerToClientEvents,
  clientEvents,
} from '@pertinho/shared';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { AppContext } from '../context';
import type { Caller } from '../database/repositories/callers';
import type { AuthorizedCaller } from '../services/auth/authorization';

interface SocketData {
  caller: Caller;
  tokenExpiresAtMs: number;
  language: Language;
}

export type SocketServer = Server<
  DefaultEventsMap,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
export type UserSocket = Socket<
  DefaultEventsMap,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;

/** Each handler runs behind the access rule and the schema of its entry in `clientEvents`. */
export type EventHandlers = {
  [Name in ClientEventName]: (
    context: AppContext,
    caller: AuthorizedCaller<(typeof clientEvents)[Name]>,
    body: ClientEventBody<Name>,
    socket: UserSocket,
  ) => Promise<ClientEventResponse<Name>>;
};

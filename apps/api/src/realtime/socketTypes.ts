import type {
  ClientEventBody,
  ClientEventName,
  ClientEventResponse,
  Language,
  clientEvents,
} from '@pertinho/shared';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { AppContext } from '../context';
import type { AuthorizedCaller } from '../services/auth/authorization';
import type { SocketSession } from '../services/stream/socketSessions';

interface SocketData extends SocketSession {
  language: Language;
  /** Settles when the latest reload of the session does. */
  sessionReload?: Promise<unknown>;
}

/** The events that processes send each other through Redis. */
interface ClusterEvents {
  'user:changed': (userId: string) => void;
  'redis:reconnected': () => void;
}

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, ClusterEvents, SocketData>;
export type UserSocket = Socket<DefaultEventsMap, DefaultEventsMap, ClusterEvents, SocketData>;

/** Each handler runs behind the access rule and the schema of its entry in `clientEvents`. */
export type EventHandlers = {
  [Name in ClientEventName]: (
    context: AppContext,
    caller: AuthorizedCaller<(typeof clientEvents)[Name]>,
    body: ClientEventBody<Name>,
    socket: UserSocket,
  ) => Promise<ClientEventResponse<Name>>;
};

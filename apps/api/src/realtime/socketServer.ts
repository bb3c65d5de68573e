import type { Server as HttpServer } from 'node:http';
import type { Socket as TcpSocket } from 'node:net';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Server, type ServerOptions } from 'socket.io';
import type { RealtimePublisher } from '../adapters/realtimePublisher';
import type { Config } from '../config/config';
import type { AppContext, BaseContext } from '../context';
import { routeEvents } from './eventRouter';
import { createReadBatcher } from './readBatcher';
import { disconnectExpiredSockets, requireAuthentication } from './socketAuthentication';
import { createSocketPublisher } from './socketPublisher';
import type { SocketServer } from './socketTypes';

const USER_EVENTS_PER_MINUTE = 600;
const TOKEN_EXPIRY_CHECK_INTERVAL_MS = 3_000;
/** A phone in a dead zone never answers the close frame, and must not delay a shutdown. */
const CLOSE_TIMEOUT_MS = 3_000;

export function buildSocketServerOptions(config: Config): Partial<ServerOptions> {
  return {
    // HTTP long-polling would need sticky routing.
    transports: ['websocket'],
    serveClient: false,
    // These pings only free dead sockets. The app detects a dead link with its own heartbeat.
    pingInterval: config.SOCKET_PING_INTERVAL_S * 1000,
    pingTimeout: 10_000,
    connectTimeout: 10_000,
    maxHttpBufferSize: 16 * 1024,
  };
}

export interface RealtimeServer {
  publisher: RealtimePublisher;
  attach(httpServer: HttpServer, context: AppContext): void;
  /** Disconnects every socket and closes the HTTP server. */
  close(): Promise<void>;
}

export async function createRealtimeServer(
  options: Pick<BaseContext, 'config' | 'logger'>,
): Promise<RealtimeServer> {
  const io: SocketServer = new Server(buildSocketServerOptions(options.config));
  const { publisher, closePublisher } = await createSocketPublisher(io, options);
  const readBatcher = createReadBatcher(() => io.engine.clientsCount);
  const tcpSockets = new Set<TcpSocket>();
  let tokenExpiryTimer: NodeJS.Timeout | undefined;

  return {
    publisher,
    attach(httpServer, context) {
      const userLimiter = new RateLimiterMemory({ points: USER_EVENTS_PER_MINUTE, duration: 60 });
      requireAuthentication(context, io, userLimiter);
      io.on('connection', (socket) => routeEvents(context, socket, userLimiter));
      io.attach(httpServer);
      httpServer.on('upgrade', (_request, tcpSocket) => readBatcher.addSocket(tcpSocket));
      httpServer.on('connection', (tcpSocket) => {
        tcpSockets.add(tcpSocket);
        tcpSocket.on('close', () => tcpSockets.delete(tcpSocket));
      });
      tokenExpiryTimer = setInterval(
        () => disconnectExpiredSockets(context, io),
        TOKEN_EXPIRY_CHECK_INTERVAL_MS,
      );
    },
    async close() {
      clearInterval(tokenExpiryTimer);
      const closeTimer = setTimeout(() => {
        for (const tcpSocket of tcpSockets) tcpSocket.destroy();
      }, CLOSE_TIMEOUT_MS);
      await io.close();
      clearTimeout(closeTimer);
      closePublisher();
    },
  };
}

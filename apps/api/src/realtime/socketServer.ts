import type { Server as HttpServer } from 'node:http';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Server, type ServerOptions } from 'socket.io';
import type { RealtimePublisher, UserChangeListener } from '../adapters/realtimePublisher';
import type { AppContext, BaseContext } from '../context';
import { routeEvents } from './eventRouter';
import { connectRedisAdapter } from './redisAdapter';
import { OPERATORS_ROOM, getRideRoom, getUserRoom } from './rooms';
import { disconnectExpiredSockets, requireAuthentication } from './socketAuthentication';
import type { SocketServer } from './socketTypes';

const USER_EVENTS_PER_MINUTE = 600;
const TOKEN_EXPIRY_CHECK_INTERVAL_MS = 3_000;

export const SOCKET_SERVER_OPTIONS = {
  // HTTP long-polling would need sticky routing.
  transports: ['websocket'],
  serveClient: false,
  // Both ends detect a dead link within the sum of the two.
  pingInterval: 6_500,
  pingTimeout: 3_000,
  connectTimeout: 10_000,
  maxHttpBufferSize: 16 * 1024,
} satisfies Partial<ServerOptions>;

export interface RealtimeServer {
  publisher: RealtimePublisher;
  attach(httpServer: HttpServer, context: AppContext): void;
  /** Disconnects every socket and closes the HTTP server. */
  close(): Promise<void>;
}

export async function createRealtimeServer({
  config,
  logger,
}: Pick<BaseContext, 'config' | 'logger'>): Promise<RealtimeServer> {
  const io: SocketServer = new Server(SOCKET_SERVER_OPTIONS);
  const userChangeListeners: UserChangeListener[] = [];
  let tokenExpiryTimer: NodeJS.Timeout | undefined;

  async function notifyListeners(userId: string | null): Promise<void> {
    await Promise.all(userChangeListeners.map(async (listener) => listener(userId)));
  }

  function notifyOtherProcesses(userId: string): void {
    if (config.REDIS_URL) io.serverSideEmit('user:changed', userId);
  }

  const closeRedisAdapter = config.REDIS_URL
    ? await connectRedisAdapter(io, config.REDIS_URL, logger, () => void notifyListeners(null))
    : undefined;
  io.on('user:changed', notifyListeners);

  return {
    publisher: {
      emitToRide: (rideId, name, payload) => io.to(getRideRoom(rideId)).emit(name, payload),
      emitToRideExceptUser: (rideId, userId, name, payload) =>
        io.to(getRideRoom(rideId)).except(getUserRoom(userId)).emit(name, payload),
      emitToRideAndUsers: (rideId, userIds, name, payload) =>
        io.to([getRideRoom(rideId), ...userIds.map(getUserRoom)]).emit(name, payload),
      emitToUser: (userId, name, payload) => io.to(getUserRoom(userId)).emit(name, payload),
      emitToOperators: (name, payload) => io.to(OPERATORS_ROOM).emit(name, payload),
      revalidateSockets(userId) {
        notifyOtherProcesses(userId);
        return notifyListeners(userId);
      },
      notifyOtherProcesses,
      addUserChangeListener: (listener) => userChangeListeners.push(listener),
    },
    attach(httpServer, context) {
      const userLimiter = new RateLimiterMemory({ points: USER_EVENTS_PER_MINUTE, duration: 60 });
      requireAuthentication(context, io, userLimiter);
      io.on('connection', (socket) => routeEvents(context, socket, userLimiter));
      io.attach(httpServer);
      tokenExpiryTimer = setInterval(
        () => disconnectExpiredSockets(context, io),
        TOKEN_EXPIRY_CHECK_INTERVAL_MS,
      );
    },
    async close() {
      clearInterval(tokenExpiryTimer);
      await io.close();
      closeRedisAdapter?.();
    },
  };
}

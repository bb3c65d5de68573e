import { LANGUAGES } from '@pertinho/shared';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import { z } from 'zod';
import type { AppContext } from '../context';
import { ForbiddenError, UnauthenticatedError } from '../errors/appErrors';
import { buildErrorResponse, toAppError } from '../errors/errorResponse';
import { DEFAULT_LANGUAGE } from '../i18n/translations';
import { consumeRateLimit } from '../services/rateLimits';
import { loadSocketSession } from '../services/stream/socketSessions';
import { assignRooms, getUserRoom } from './rooms';
import type { SocketServer, UserSocket } from './socketTypes';

const handshakeSchema = z.object({
  token: z.string().catch(''),
  language: z.enum(LANGUAGES).catch(DEFAULT_LANGUAGE),
});

/** Reloads the session and the rooms of `socket`, from `newToken` or else its current token. */
export function reloadSession(
  context: AppContext,
  socket: UserSocket,
  newToken?: string,
): Promise<void> {
  const { data } = socket;
  // Reloads run in sequence, so that an older read never overwrites a newer one.
  const reload = Promise.resolve(data.sessionReload).then(async () => {
    const session = await loadSocketSession(context, newToken ?? data.accessToken);
    if (session.caller.userId !== data.caller.userId) throw new ForbiddenError();
    Object.assign(data, session);
    assignRooms(socket);
  });
  data.sessionReload = Promise.allSettled([reload]);
  return reload;
}

async function revalidateSocket(context: AppContext, socket: UserSocket): Promise<void> {
  try {
    await reloadSession(context, socket);
  } catch (error) {
    if (socket.connected && !(error instanceof UnauthenticatedError)) {
      context.logger.warn({ err: error }, 'Socket revalidation failed');
    }
    // A session that cannot be confirmed must not keep its rooms.
    socket.disconnect(true);
  }
}

function listLocalSockets(io: SocketServer, userId: string): UserSocket[] {
  const { adapter, sockets } = io.of('/');
  const socketIds = adapter.rooms.get(getUserRoom(userId)) ?? [];
  return [...socketIds].flatMap((socketId) => sockets.get(socketId) ?? []);
}

async function authenticateHandshake(
  context: AppContext,
  socket: UserSocket,
  userLimiter: RateLimiterAbstract,
): Promise<void> {
  const { token, language } = handshakeSchema.parse({ ...socket.handshake.auth });
  try {
    // A key added after a spread would give each object its own V8 hidden class.
    socket.data = { language, ...(await loadSocketSession(context, token)) };
    await consumeRateLimit(userLimiter, socket.data.caller.userId);
  } catch (error) {
    const appError = toAppError(error, context.logger);
    throw Object.assign(appError, { data: buildErrorResponse(appError, language) });
  }
}

/** Requires a token on each handshake, and keeps the session of each open socket current. */
export function requireAuthentication(
  context: AppContext,
  io: SocketServer,
  userLimiter: RateLimiterAbstract,
): void {
  // A socket is in no room during its handshake, so a change published meanwhile would miss it.
  let changeCount = 0;
  const changeCountAtHandshake = new WeakMap<UserSocket, number>();

  io.use((socket, next) => {
    changeCountAtHandshake.set(socket, changeCount);
    authenticateHandshake(context, socket, userLimiter).then(() => next(), next);
  });
  io.on('connection', (socket) => {
    assignRooms(socket);
    if (changeCountAtHandshake.get(socket) !== changeCount) void revalidateSocket(context, socket);
  });
  context.realtime.addUserChangeListener(async (userId) => {
    changeCount += 1;
    if (userId === null) {
      // Events may have been lost too. Each client reconnects by itself and reloads its state.
      for (const socket of io.of('/').sockets.values()) socket.conn.close();
      return;
    }
    const sockets = listLocalSockets(io, userId);
    await Promise.all(sockets.map((socket) => revalidateSocket(context, socket)));
  });
}

export function isTokenExpired(socket: UserSocket, nowMs: number): boolean {
  return nowMs >= socket.data.tokenExpiresAtMs;
}

export function disconnectExpiredSockets(context: AppContext, io: SocketServer): void {
  const nowMs = context.clock.getNowMs();
  for (const socket of io.of('/').sockets.values()) {
    if (isTokenExpired(socket, nowMs)) socket.disconnect(true);
  }
}

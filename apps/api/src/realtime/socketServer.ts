import type { Server as HttpServer } from 'node:http';
import { clientEvents, type ClientEventName } from '@pertinho/shared';
import { Server } from 'socket.io';
import type { RealtimePublisher } from '../adapters/realtimePublisher';
import type { AppContext, BaseContext } from '../context';
import { buildErrorResponse, toAppError } from '../errors/errorResponse';
import { parseInput } from '../middleware/validation';
import { authenticateToken } from '../services/auth/accessTokens';
import { authorizeCaller } from '../services/auth/authorization';
import { rideEventHandlers } from './rideEvents';
import { safetyEventHandlers } from './safetyEvents';
import type { SocketServer } from './socketTypes';

export interface RealtimeServer {
  publisher: RealtimePublisher;
  attach(httpServer: HttpServer, context: AppContext): void;
  /** Disconnects every socket and closes the HTTP server. */
  close(): Promise<void>;
}

export async function createRealtimeServer(
  _options: Pick<BaseContext, 'config' | 'logger'>,
): Promise<RealtimeServer> {
  const io: SocketServer = new Server({ transports: ['websocket'], serveClient: false });
  const handlers: Record<string, (...parameters: unknown[]) => unknown> = {
    ...rideEventHandlers,
    ...safetyEventHandlers,
  } as never;
  return {
    publisher: {
      emitToRide: (rideId, name, payload) => io.to(`ride:${rideId}`).emit(name, payload as never),
      emitToUser: (userId, name, payload) => io.to(`user:${userId}`).emit(name, payload as never),
      emitToOperators: (name, payload) => io.to('operators').emit(name, payload as never),
      revalidateSockets: async () => {},
    },
    attach(httpServer, context) {
      io.attach(httpServer);
      io.use((socket, next) => {
        authenticateToken(context, socket.handshake.auth.token).then(({ caller, expiresAtMs }) => {
          socket.data = {
            caller,
            tokenExpiresAtMs: expiresAtMs,
            language: socket.handshake.auth.language,
          };
          next();
        }, next);
      });
      io.on('connection', (socket) => {
        const { caller, language } = socket.data;
        void socket.join([
          `user:${caller.userId}`,
          ...(caller.role === 'operator' ? ['operators'] : []),
        ]);
        socket.onAny(async (name: ClientEventName, body, acknowledge) => {
          try {
            authorizeCaller(caller, clientEvents[name]);
            acknowledge({
              data: await handlers[name]?.(
                context,
                caller,
                parseInput(clientEvents[name].body, body),
                socket,
              ),
            });
          } catch (error) {
            acknowledge(buildErrorResponse(toAppError(error, context.logger), language));
          }
        });
      });
    },
    close: () => io.close(),
  };
}

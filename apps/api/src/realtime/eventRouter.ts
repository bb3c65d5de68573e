import { clientEvents, type Acknowledgement, type ClientEventName } from '@pertinho/shared';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { AppContext } from '../context';
import type { Caller } from '../database/repositories/callers';
import { NotFoundError, UnauthenticatedError } from '../errors/appErrors';
import { buildErrorResponse, toAppError } from '../errors/errorResponse';
import { parseInput } from '../middleware/validation';
import { authorizeCaller } from '../services/auth/authorization';
import { consumeRateLimit } from '../services/rateLimits';
import { locationEventHandlers } from './locationEvents';
import { rideEventHandlers } from './rideEvents';
import { safetyEventHandlers } from './safetyEvents';
import { sessionEventHandlers } from './sessionEvents';
import { isTokenExpired } from './socketAuthentication';
import type { EventHandlers, UserSocket } from './socketTypes';

type EventHandler = (
  context: AppContext,
  caller: Caller,
  body: unknown,
  socket: UserSocket,
) => Promise<unknown>;

const eventHandlers: EventHandlers = {
  ...locationEventHandlers,
  ...rideEventHandlers,
  ...safetyEventHandlers,
  ...sessionEventHandlers,
};

function isClientEventName(name: unknown): name is ClientEventName {
  return typeof name === 'string' && Object.hasOwn(clientEvents, name);
}

/** Runs each event of `socket` behind the rate limit and its contract, and acknowledges it. */
export function routeEvents(
  context: AppContext,
  socket: UserSocket,
  userLimiter: RateLimiterAbstract,
): void {
  async function handleEvent(name: unknown, payload: unknown): Promise<Acknowledgement<unknown>> {
    const { caller, language } = socket.data;
    try {
      await consumeRateLimit(userLimiter, caller.userId);
      if (!isClientEventName(name)) throw new NotFoundError();
      if (name !== 'auth:renew' && isTokenExpired(socket, context.clock.getNowMs())) {
        throw new UnauthenticatedError();
      }
      authorizeCaller(caller, clientEvents[name]);
      const body = parseInput(clientEvents[name].body, payload);
      // The checks above establish the parameter types that TypeScript cannot correlate with `name`.
      const handleBody = eventHandlers[name] as EventHandler;
      return { data: await handleBody(context, caller, body, socket) };
    } catch (error) {
      return buildErrorResponse(toAppError(error, context.logger), language);
    }
  }

  socket.onAny(async (name: unknown, ...parameters: unknown[]) => {
    const acknowledgement = await handleEvent(name, parameters[0]);
    const sendAcknowledgement = parameters.at(-1);
    if (typeof sendAcknowledgement === 'function') sendAcknowledgement(acknowledgement);
  });
}

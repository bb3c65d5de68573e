import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { SocketServer } from './socketTypes';

const RECONNECTION_DELAY_MS = 500;
/** Long enough for every process to reconnect after a restart, so that they recover only once. */
const RECOVERY_DELAY_MS = 2 * RECONNECTION_DELAY_MS;

/** The adapter ignores the promises of its commands, and an unhandled rejection ends the process. */
class AdapterRedis extends Redis {
  override sendCommand(...parameters: Parameters<Redis['sendCommand']>): unknown {
    parameters[0].promise.catch(() => undefined);
    return super.sendCommand(...parameters);
  }
}

function createRedisClient(redisUrl: string, logger: Logger): Redis {
  const client = new AdapterRedis(redisUrl, {
    lazyConnect: true,
    // Events are dropped during an outage. A queue would grow without bound and replay stale ones.
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    retryStrategy: () => RECONNECTION_DELAY_MS,
  });
  return client.on('error', (error) => logger.warn({ err: error }, 'Redis connection failed'));
}

/**
 * Shares the rooms of `io` with other processes. Calls `handleRecovery` after any process's
 * connection to Redis was interrupted. Returns a function that closes the connections.
 */
export async function connectRedisAdapter(
  io: SocketServer,
  redisUrl: string,
  logger: Logger,
  handleRecovery: () => void,
): Promise<() => void> {
  const publisher = createRedisClient(redisUrl, logger);
  const subscriber = createRedisClient(redisUrl, logger);
  const clients = [publisher, subscriber];
  let recoveryTimer: NodeJS.Timeout | undefined;

  function scheduleRecovery() {
    clearTimeout(recoveryTimer);
    recoveryTimer = setTimeout(handleRecovery, RECOVERY_DELAY_MS);
  }

  function announceReconnection() {
    if (clients.some((client) => client.status !== 'ready')) return;
    io.serverSideEmit('redis:reconnected');
    scheduleRecovery();
  }

  function closeConnections() {
    clearTimeout(recoveryTimer);
    for (const client of clients) client.disconnect();
  }

  await Promise.all(clients.map((client) => client.connect())).catch(() => {
    closeConnections();
    throw new Error(`REDIS_URL: cannot connect to Redis at ${new URL(redisUrl).host}`);
  });
  io.adapter(createAdapter(publisher, subscriber));
  io.on('redis:reconnected', scheduleRecovery);
  for (const client of clients) client.on('ready', announceReconnection);
  return closeConnections;
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { PushSender } from './adapters/pushSender';
import type { RealtimePublisher } from './adapters/realtimePublisher';
import { createApp } from './app';
import type { AppContext, BaseContext } from './context';
import { createPool } from './database/pool';
import { createRealtimeServer } from './realtime/socketServer';
import { createRoutePlanner } from './services/eta/routePlanner';
import { createLiveTracking } from './services/stream/liveTracking';

/** Every phone reconnects at once after a restart. Past Node's default of 511, Linux drops them. */
const CONNECTION_BACKLOG = 4_096;

export interface ServerDependencies extends Pick<
  BaseContext,
  'config' | 'logger' | 'clock' | 'smsGateway' | 'routingEngine'
> {
  createPushSender(realtime: RealtimePublisher): PushSender;
  startJobRunner(context: AppContext): Promise<{ stop(): Promise<void> }>;
}

export interface RunningServer {
  port: number;
  context: AppContext;
  /** Stops taking work, writes the pending samples and closes every connection. */
  stop(): Promise<void>;
}

function createContext(dependencies: ServerDependencies, realtime: RealtimePublisher): AppContext {
  const { config, logger, clock, smsGateway, routingEngine } = dependencies;
  const pool = createPool(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  const pushSender = dependencies.createPushSender(realtime);
  const baseContext = {
    config,
    logger,
    clock,
    smsGateway,
    routingEngine,
    pool,
    pushSender,
    realtime,
  };
  const routingContext = { ...baseContext, routePlanner: createRoutePlanner(baseContext) };
  return { ...routingContext, tracking: createLiveTracking(routingContext) };
}

export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const realtimeServer = await createRealtimeServer(dependencies);
  const context = createContext(dependencies, realtimeServer.publisher);
  const httpServer = createServer(createApp(context));
  realtimeServer.attach(httpServer, context);
  const jobRunner = await dependencies.startJobRunner(context);
  const { PORT, HOST } = context.config;
  await once(httpServer.listen(PORT, HOST, CONNECTION_BACKLOG), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async stop() {
      await jobRunner.stop();
      await realtimeServer.close();
      await context.tracking.stop();
      await context.pool.end();
    },
  };
}

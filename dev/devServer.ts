import { systemClock } from '@pertinho/api/src/adapters/clock';
import { createSocketPushSender } from '@pertinho/api/src/adapters/pushSender';
import { createValhallaEngine } from '@pertinho/api/src/adapters/valhalla/valhallaEngine';
import { configSchema } from '@pertinho/api/src/config/config';
import { createLogger } from '@pertinho/api/src/config/logger';
import { getCity } from '@pertinho/api/src/database/repositories/cities';
import { startJobRunner } from '@pertinho/api/src/jobs/jobRunner';
import { startServer, type RunningServer } from '@pertinho/api/src/server';
import { FakeSmsGateway } from '@pertinho/api/test/fakes';
import type { City } from '@pertinho/shared';

export interface DevServer extends RunningServer {
  url: string;
  city: City;
  smsGateway: FakeSmsGateway;
}

interface DevServerOptions {
  cityId: string;
  /** Configuration variables, such as DATABASE_URL and PUBLIC_URL. */
  environment: Record<string, string | number>;
  smsGateway?: FakeSmsGateway;
  createPushSender?: typeof createSocketPushSender;
}

/** Starts the production server with an SMS gateway that records its messages. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { smsGateway = new FakeSmsGateway(), createPushSender = createSocketPushSender } = options;
  const config = configSchema.parse({
    TOKEN_SECRET: 'development-secret-0123456789-abcdefghij',
    COMPANY_NAME: 'Pertinho Demonstração Ltda.',
    SUPPORT_PHONE: '+556432220000',
    CORS_ORIGIN: '*',
    ...options.environment,
  });
  const server = await startServer({
    config,
    logger: createLogger('warn'),
    clock: systemClock,
    smsGateway,
    routingEngine: createValhallaEngine(config.TILES_DIRECTORY),
    createPushSender,
    startJobRunner,
  });
  const city = await getCity(server.context.pool, options.cityId);
  return { ...server, url: `http://127.0.0.1:${server.port}`, city, smsGateway };
}

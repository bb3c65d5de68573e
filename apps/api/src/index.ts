import { systemClock } from './adapters/clock';
import { createHttpSmsGateway } from './adapters/httpSmsGateway';
import { createSocketPushSender } from './adapters/pushSender';
import { createValhallaEngine } from './adapters/valhalla/valhallaEngine';
import { createLogger } from './config/logger';
import { loadProductionConfig } from './config/productionConfig';
import { assertDatabaseMigrated } from './database/migrate';
import { startJobRunner } from './jobs/jobRunner';
import { startServer } from './server';

async function main(): Promise<void> {
  const config = loadProductionConfig(process.env);
  await assertDatabaseMigrated(config.DATABASE_URL);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer({
    config,
    logger,
    clock: systemClock,
    smsGateway: createHttpSmsGateway(config),
    routingEngine: createValhallaEngine(config.TILES_DIRECTORY),
    createPushSender: createSocketPushSender,
    startJobRunner,
  });
  logger.info({ host: config.HOST, port: server.port }, 'Server started');

  const signal = await new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  await server.stop();
  logger.info({ signal }, 'Server stopped');
}

await main().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
});

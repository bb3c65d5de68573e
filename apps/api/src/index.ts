import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { systemClock } from './adapters/clock';
import { createHttpSmsGateway } from './adapters/httpSmsGateway';
import { createSocketPushSender } from './adapters/pushSender';
import { createValhallaEngine } from './adapters/valhalla/valhallaEngine';
import { createLogger } from './config/logger';
import { loadProductionConfig } from './config/productionConfig';
import type { BaseContext } from './context';
import { assertDatabaseMigrated } from './database/migrate';
import { listActiveCities } from './database/repositories/cities';
import { startJobRunner } from './jobs/jobRunner';
import { startServer } from './server';

// Not a refusal to start: one city without tiles must not stop the rides of the others.
async function logMissingTiles({ pool, config, logger }: BaseContext): Promise<void> {
  for (const city of await listActiveCities(pool)) {
    if (existsSync(join(config.TILES_DIRECTORY, city.id))) continue;
    logger.error(`TILES_DIRECTORY has no tiles for ${city.name}. Run: npm run city:import`);
  }
}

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
  await logMissingTiles(server.context);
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

import { createLogger } from '../src/config/logger';
import { startLoopbackProxy } from './loopbackProxy';
import { startTestServer } from './testServer';

/** Starts a server whose link to PostgreSQL the returned `proxy` can break. */
export async function startServerBehindDatabaseProxy(
  options?: Parameters<typeof startTestServer>[0],
) {
  const { context } = await startTestServer();
  const databaseUrl = new URL(context.config.DATABASE_URL);
  const proxy = await startLoopbackProxy(Number(databaseUrl.port || 5432));
  databaseUrl.host = new URL(proxy.url).host;
  const environment = { DATABASE_URL: databaseUrl.href };
  const server = await startTestServer({ ...options, environment, logger: createLogger('silent') });
  return { server, proxy };
}

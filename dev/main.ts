import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { DATABASE_URL, queryDatabaseServer } from '@pertinho/api/test/testDatabases';
import { formatPhone } from '@pertinho/shared';
import { buildWebPages } from '@pertinho/web/buildWebPages';
import concurrently from 'concurrently';
import pg from 'pg';
import { startControlServer } from './controlServer';
import { startDevServer, type DevServer } from './devServer';
import { createLoggingPushSender } from './fakes/loggingPushSender';
import { LoggingSmsGateway } from './fakes/loggingSmsGateway';
import { seedCity } from './seed/citySeed';
import { TEST_LOGINS } from './seed/samplePeople';
import { seedTestLogins } from './seed/testLoginSeed';
import { startSimulator } from './simulator/simulator';

const API_PORT = 4000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const TILES_DIRECTORY = resolve('.cache/tiles');

async function createDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const { rowCount } = await queryDatabaseServer('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    await queryDatabaseServer(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getLocalNetworkHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const localAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return process.env.DEV_HOST || localAddress?.address || 'localhost';
}

/** Runs Metro for the phone and for the preview. Resolves when they exit, as they do on Ctrl-C. */
async function runBundlers(apiUrl: string): Promise<void> {
  const commands = [
    {
      name: 'phone',
      cwd: 'apps/mobile',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
    {
      name: 'preview',
      cwd: 'dev/preview',
      command: `expo start --web --port ${PREVIEW_PORT}`,
      env: { BROWSER: 'none' },
    },
  ];
  await concurrently(commands, { killOthersOn: ['success', 'failure'] }).result.catch(() => {
    process.exitCode = 1;
  });
}

function printUsage({ city }: DevServer, host: string): void {
  const loginLines = Object.entries(TEST_LOGINS).map(
    ([role, { phone, name }]) => `  ${role.padEnd(10)} ${formatPhone(phone)}  ${name}`,
  );
  console.log(`
Pertinho is running in ${city.name}, ${city.state}.

  Preview    http://localhost:${PREVIEW_PORT}
  API        http://${host}:${API_PORT}
  Metro      http://${host}:${METRO_PORT}  (for a development build)

Test logins. Each SMS code appears here and in the preview's panel.

${loginLines.join('\n')}
`);
}

async function main(): Promise<void> {
  const cityDirectory = process.env.DEV_CITY_DIRECTORY;
  await createDatabaseIfMissing();
  console.log(`Importing ${cityDirectory || 'the demo city'} and seeding the database...`);
  const cityId = await seedCity(DATABASE_URL, TILES_DIRECTORY, cityDirectory);
  await buildWebPages();

  const host = getLocalNetworkHost();
  const PUBLIC_URL = `http://${host}:${API_PORT}`;
  let isSeeding = true;
  function logMessage(message: string): void {
    if (!isSeeding) console.log(message);
  }
  const smsGateway = new LoggingSmsGateway(logMessage);
  const server = await startDevServer({
    cityId,
    smsGateway,
    createPushSender: (realtime) => createLoggingPushSender(realtime, logMessage),
    environment: { DATABASE_URL, TILES_DIRECTORY, PUBLIC_URL, HOST: '0.0.0.0', PORT: API_PORT },
  });
  const simulator = await startSimulator(server, await seedTestLogins(server));
  const controlServer = await startControlServer(simulator, smsGateway);
  smsGateway.messages.length = 0;
  isSeeding = false;
  printUsage(server, host);

  await runBundlers(PUBLIC_URL);
  controlServer.close().closeAllConnections();
  await simulator.stop();
  await server.stop();
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

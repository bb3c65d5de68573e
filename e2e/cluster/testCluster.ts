import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { systemClock } from '../../apps/api/src/adapters/clock';
import { startTestServer } from '../../apps/api/test/testServer';

const LOOPBACK_HOST = '127.0.0.1';

export interface ChildService {
  url: string;
  /** Starts a new process on the same port. */
  start(): Promise<void>;
  /** Returns the exit code, which is null after SIGKILL. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

interface ServiceCommand {
  program: string;
  parameters: string[];
  environment?: Record<string, string>;
  /** A part of the line that the process prints once it accepts connections. */
  readyText: string;
}

async function startChildProcess({ program, parameters, environment, readyText }: ServiceCommand) {
  const child = spawn(program, parameters, {
    env: { PATH: process.env.PATH, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  const killProcess: ChildService['kill'] = async (signal = 'SIGKILL') => {
    child.kill(signal);
    await exit;
    return child.exitCode;
  };
  onTestFinished(async () => void (await killProcess()));

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => line.includes(readyText) && resolve());
    child.once('exit', (code) => reject(new Error(`${program} exited with code ${code}`)));
  });
  return killProcess;
}

async function startChildService(url: string, command: ServiceCommand): Promise<ChildService> {
  let killProcess = await startChildProcess(command);
  return {
    url,
    kill: (signal) => killProcess(signal),
    async start() {
      killProcess = await startChildProcess(command);
    },
  };
}

async function startRedis(): Promise<ChildService> {
  const port = await findFreePort();
  return startChildService(`redis://${LOOPBACK_HOST}:${port}`, {
    program: 'redis-server',
    parameters: ['--bind', LOOPBACK_HOST, '--port', String(port), '--save', ''],
    readyText: 'Ready to accept connections',
  });
}

async function startApiProcess(variables: object): Promise<ChildService> {
  const port = await findFreePort();
  const url = `http://${LOOPBACK_HOST}:${port}`;
  // No test sends an SMS, so the gateway's address is the process's own.
  const entries = Object.entries({ ...variables, PORT: port, SMS_URL: `${url}/{phone}/{text}` });
  return startChildService(url, {
    program: process.execPath,
    parameters: ['--import', 'tsx', 'apps/api/src/index.ts'],
    environment: Object.fromEntries(entries.map(([name, value]) => [name, String(value)])),
    readyText: 'Server started',
  });
}

/**
 * Starts Redis and two processes of the production entry, which end with the current test.
 * `seedServer` is outside the cluster: it only lets the factories write to the shared database.
 */
export async function startCluster() {
  const seedServer = await startTestServer({ clock: systemClock });
  const redis = await startRedis();
  const variables = { ...seedServer.context.config, REDIS_URL: redis.url };
  const [passengerProcess, driverProcess] = await Promise.all([
    startApiProcess(variables),
    startApiProcess(variables),
  ]);
  return { seedServer, redis, passengerProcess, driverProcess };
}

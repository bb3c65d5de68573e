import { categorySchema } from '@pertinho/shared';
import { inject, onTestFinished } from 'vitest';
import { createValhallaEngine } from '../src/adapters/valhalla/valhallaEngine';
import { configSchema } from '../src/config/config';
import { createLogger } from '../src/config/logger';
import type { AppContext } from '../src/context';
import { runJob } from '../src/jobs/jobRunner';
import { startServer, type ServerDependencies } from '../src/server';
import { FakeClock, FakePushSender, FakeSmsGateway } from './fakes';
import { createTemporaryDatabase } from './testDatabases';

/** The fare rule of every category in the test city. */
export const TEST_FARE_RULE = {
  baseCents: 400,
  perKmCents: 180,
  perMinCents: 30,
  minimumCents: 600,
  searchRadiusKm: 3,
};

export interface TestServer {
  url: string;
  cityId: string;
  context: AppContext;
  clock: FakeClock;
  smsGateway: FakeSmsGateway;
  pushSender: FakePushSender;
  /** Advances the clock and runs each job at the time it falls due. No job runs otherwise. */
  advanceTime(durationMs: number): Promise<void>;
  /** Replaces the server with a new one on the same port and database. */
  restart(): Promise<void>;
}

interface TestServerOptions extends Partial<Omit<ServerDependencies, 'config'>> {
  environment?: Record<string, string>;
}

// One database and one routing engine serve all the tests of a file.
const templateName = inject('templateDatabaseName');
const database = await createTemporaryDatabase(templateName, templateName);
export const testRoutingEngine = createValhallaEngine(inject('tilesDirectory'));

async function resetDatabase({ pool }: AppContext, cityId: string): Promise<void> {
  // The imported city is in `cities` and the tables whose names start with "address".
  const { rows } = await pool.query(`
    SELECT string_agg(quote_ident(tablename), ', ') AS table_names FROM pg_tables
    WHERE schemaname = 'public' AND tablename !~ '^(migrations|cities|address)'`);
  await pool.query(`TRUNCATE ${rows[0].table_names}, graphile_worker._private_jobs`);
  await pool.query(
    `INSERT INTO fare_rules (city_id, category, base_cents, per_km_cents, per_min_cents,
       minimum_cents, search_radius_km, active)
     SELECT $1, unnest($2::vehicle_category[]), $3, $4, $5, $6, $7, true`,
    [cityId, categorySchema.options, ...Object.values(TEST_FARE_RULE)],
  );
}

async function runJobsUntil({ context, clock }: TestServer, endMs: number): Promise<void> {
  for (;;) {
    const { rows } = await context.pool.query(
      `SELECT jobs.id, task_identifier, payload, jobs.run_at, jobs.revision
       FROM graphile_worker.jobs JOIN graphile_worker._private_jobs USING (id)
       WHERE jobs.run_at <= $1 ORDER BY jobs.run_at, id LIMIT 1`,
      [new Date(endMs)],
    );
    const job = rows[0];
    clock.advanceTime(Math.max(0, (job?.run_at.getTime() ?? endMs) - clock.getNowMs()));
    if (!job) return;
    await runJob(context, job.task_identifier, job.payload);
    // A job that enqueued its own key has a new revision, and stays in the queue.
    await context.pool.query(
      'DELETE FROM graphile_worker._private_jobs WHERE id = $1 AND revision = $2',
      [job.id, job.revision],
    );
  }
}

/** Starts the real server on an emptied database. It stops when the current test finishes. */
export async function startTestServer({
  environment,
  ...overrides
}: TestServerOptions = {}): Promise<TestServer> {
  const config = configSchema.parse({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: 6,
    TILES_DIRECTORY: inject('tilesDirectory'),
    PORT: 0,
    PUBLIC_URL: 'https://pertinho.test',
    TOKEN_SECRET: 'test-secret-0123456789-abcdefghijklmnop',
    COMPANY_NAME: 'Pertinho Testes Ltda.',
    SUPPORT_PHONE: '+556432220000',
    ...environment,
  });
  const fakes = { clock: new FakeClock(), smsGateway: new FakeSmsGateway() };
  const pushSender = new FakePushSender();
  const dependencies: ServerDependencies = {
    ...fakes,
    config,
    logger: createLogger('error'),
    routingEngine: testRoutingEngine,
    createPushSender: () => pushSender,
    startJobRunner: async () => ({ stop: async () => {} }),
    ...overrides,
  };
  let runningServer = await startServer(dependencies);
  onTestFinished(() => runningServer.stop());

  const { port, context } = runningServer;
  const server: TestServer = {
    ...fakes,
    pushSender,
    context,
    url: `http://127.0.0.1:${port}`,
    cityId: inject('cityId'),
    advanceTime: (durationMs) => runJobsUntil(server, server.clock.getNowMs() + durationMs),
    async restart() {
      await runningServer.stop();
      runningServer = await startServer({ ...dependencies, config: { ...config, PORT: port } });
      server.context = runningServer.context;
    },
  };
  await resetDatabase(context, server.cityId);
  return server;
}

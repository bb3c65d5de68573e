import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { assertDatabaseReachable } from './pool';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const UNDEFINED_TABLE_CODE = '42P01';

/** Applies the pending migrations, the job queue's included. Returns the names of our own. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    log: () => {},
  });
  await runMigrations({ connectionString: databaseUrl });
  return migrations.map((migration) => migration.name);
}

/** Throws unless every migration of this release has been applied. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  try {
    await assertDatabaseReachable(pool);
    const { rows } = await pool
      .query<{ name: string }>('SELECT name FROM migrations')
      .catch((error: pg.DatabaseError) => {
        if (error.code === UNDEFINED_TABLE_CODE) return { rows: [] };
        throw error;
      });
    const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
      .map((fileName) => basename(fileName, '.sql'))
      .filter((name) => !rows.some((row) => row.name === name));
    if (pendingNames.length > 0) {
      throw new Error(`The database lacks migration ${pendingNames[0]}. Run: npm run db:migrate`);
    }
  } finally {
    await pool.end();
  }
}

import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/pertinho_dev';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` on the maintenance database of the server at DATABASE_URL. */
export async function queryDatabaseServer(sql: string, values: unknown[] = []) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/pertinho_dev ' +
        'with a user who can create databases.',
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Creates a database named `prefix` plus a random suffix, as a copy of `templateName`. */
export async function createTemporaryDatabase(prefix: string, templateName = 'template0') {
  const name = `${prefix}_${randomBytes(4).toString('hex')}`;
  await queryDatabaseServer(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  return { name, url: getDatabaseUrl(name) };
}

/** Drops the database `name` and those that were created with `name` as their prefix. */
export async function dropTemporaryDatabases(name: string): Promise<void> {
  const { rows } = await queryDatabaseServer(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [name],
  );
  for (const { datname } of rows) {
    await queryDatabaseServer(`DROP DATABASE ${datname} WITH (FORCE)`);
  }
}

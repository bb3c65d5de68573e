import type { Pool } from 'pg';
import type { z } from 'zod';
import { storageConfigSchema } from '../config/config';
import { parseEnvironment } from '../config/environment';
import { createLogger } from '../config/logger';
import { assertDatabaseReachable, createPool } from '../database/pool';

type Command = (pool: Pool, config: z.output<typeof storageConfigSchema>) => Promise<void>;

/** Runs an administration command. A failure prints its message alone and exits with 1. */
export async function runCommand(command: Command): Promise<void> {
  let pool: Pool | undefined;
  try {
    const config = parseEnvironment(storageConfigSchema, process.env);
    pool = createPool(config.DATABASE_URL, createLogger('error'));
    await assertDatabaseReachable(pool);
    await command(pool, config);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  } finally {
    await pool?.end();
  }
}

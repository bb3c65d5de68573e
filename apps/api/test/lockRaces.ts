import type { QueryConfig } from 'pg';
import { vi } from 'vitest';
import { runTransaction } from '../src/database/pool';
import type { TestServer } from './testServer';

const LOCK_WAIT_TIMEOUT_MS = 10_000;

async function hasBlockedQuery({ context }: TestServer): Promise<boolean> {
  const { rows } = await context.pool.query(
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

/** Runs `statement` in a transaction that commits only once `sendRequest` waits for its locks. */
export async function runBehindTransaction<Result>(
  server: TestServer,
  statement: QueryConfig,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const { pendingResult } = await runTransaction(server.context.pool, async (transaction) => {
    await transaction.query(statement);
    const pendingResult = sendRequest();
    await vi.waitUntil(() => hasBlockedQuery(server), { timeout: LOCK_WAIT_TIMEOUT_MS });
    return { pendingResult };
  });
  return pendingResult;
}

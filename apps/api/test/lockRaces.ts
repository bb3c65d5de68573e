import type { QueryConfig } from 'pg';
import { vi } from 'vitest';
import { runTransaction } from '../src/database/pool';
import type { TestServer } from './testServer';

const LOCK_WAIT_TIMEOUT_MS = 10_000;

export async function waitForBlockedQueries(
  { context }: TestServer,
  queryCount: number,
): Promise<void> {
  await vi.waitUntil(
    async () => {
      const { rows } = await context.pool.query(
        `SELECT 1 FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rows.length >= queryCount;
    },
    { timeout: LOCK_WAIT_TIMEOUT_MS },
  );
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
    await waitForBlockedQueries(server, 1);
    return { pendingResult };
  });
  return pendingResult;
}

/** Runs two requests that both wait for the ride's lock, and then get it in the given order. */
export async function raceForRide<First, Second>(
  server: TestServer,
  rideId: string,
  sendFirst: () => Promise<First>,
  sendSecond: () => Promise<Second>,
): Promise<[First, Second]> {
  const { first, second } = await runTransaction(server.context.pool, async (transaction) => {
    await transaction.query('SELECT 1 FROM rides WHERE id = $1 FOR UPDATE', [rideId]);
    const first = sendFirst();
    await waitForBlockedQueries(server, 1);
    const second = sendSecond();
    await waitForBlockedQueries(server, 2);
    return { first, second };
  });
  return Promise.all([first, second]);
}

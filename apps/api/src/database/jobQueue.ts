import type { Database } from './pool';

/** Each file in `jobs/` declares its jobs' payloads in this interface. */
export type JobPayloads = GraphileWorker.Tasks;

/** Enqueues a job. Pass the transaction of the change that causes it, so both commit together. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
  options: { runAtMs: number; jobKey?: string },
): Promise<void> {
  await database.query(
    'SELECT 1 FROM graphile_worker.add_job($1, $2, run_at => $3, job_key => $4)',
    [name, JSON.stringify(payload), new Date(options.runAtMs), options.jobKey],
  );
}

/** Releases the jobs of each worker that has held one since before `lockedBeforeMs`. */
export async function unlockJobs(database: Database, lockedBeforeMs: number): Promise<void> {
  // The daily purge is the only job that a live worker can hold for long.
  await database.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs WHERE locked_at < $1 AND task_identifier <> 'purgeExpiredData'`,
    [new Date(lockedBeforeMs)],
  );
}

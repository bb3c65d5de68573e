import { enqueueJob } from '../../database/jobQueue';
import type { Database } from '../../database/pool';

const BACKUP_JOB_DELAY_MS = 5_000;

/**
 * Schedules the ride's job `name` at `runAtMs`, in place of its previous schedule. The job of a
 * killed process stays locked for up to 2 minutes, so a second job backs up the first.
 */
export async function scheduleDeadline(
  transaction: Database,
  name: 'advanceSearch' | 'closeRide',
  rideId: string,
  runAtMs: number,
): Promise<void> {
  const jobKey = `${name}:${rideId}`;
  await enqueueJob(transaction, name, { rideId }, { runAtMs, jobKey });
  await enqueueJob(
    transaction,
    name,
    { rideId },
    { runAtMs: runAtMs + BACKUP_JOB_DELAY_MS, jobKey: `${jobKey}:backup` },
  );
}

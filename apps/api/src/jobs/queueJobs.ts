import type { AppContext } from '../context';
import { unlockJobs } from '../database/jobQueue';

const MAX_JOB_DURATION_MS = 60_000;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace GraphileWorker {
    interface Tasks {
      unlockAbandonedJobs: object;
    }
  }
}

export const queueJobHandlers = {
  // graphile-worker waits 4 hours to rerun the job of a killed process, even an emergency SMS.
  unlockAbandonedJobs: ({ pool, clock }: AppContext) =>
    unlockJobs(pool, clock.getNowMs() - MAX_JOB_DURATION_MS),
};

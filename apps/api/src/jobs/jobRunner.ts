import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger as WorkerLogger, run, type Runner, type TaskList } from 'graphile-worker';
import type { AppContext } from '../context';
import type { JobPayloads } from '../database/jobQueue';
import { accountJobHandlers } from './accountJobs';
import { etaJobHandlers } from './etaJobs';
import { queueJobHandlers } from './queueJobs';
import { rideJobHandlers } from './rideJobs';

// At graphile-worker's default interval an offer would expire up to 2 s late.
const POLL_INTERVAL_MS = 500;
const JOB_CONCURRENCY = 6;
const RESTART_DELAY_MS = 1_000;
// 06:30 UTC is the quietest hour in Brazil. `fill` makes up for a run that a restart missed.
const CRONTAB = ['30 6 * * * purgeExpiredData ?fill=1d', '* * * * * unlockAbandonedJobs'].join(
  '\n',
);

/** A job can run late or more than once, so each handler checks the current state first. */
type JobHandlers = {
  [Name in keyof JobPayloads]: (context: AppContext, payload: JobPayloads[Name]) => Promise<void>;
};

const jobHandlers: JobHandlers = {
  ...accountJobHandlers,
  ...etaJobHandlers,
  ...queueJobHandlers,
  ...rideJobHandlers,
};

export function runJob<Name extends keyof JobPayloads>(
  context: AppContext,
  name: Name,
  payload: unknown,
): Promise<void> {
  return jobHandlers[name](context, payload as JobPayloads[Name]);
}

function startRunner(context: AppContext): Promise<Runner> {
  const taskList: TaskList = {};
  for (const name of Object.keys(jobHandlers) as (keyof JobPayloads)[]) {
    taskList[name] = (payload: unknown) => runJob(context, name, payload);
  }
  const logger = new WorkerLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') context.logger.warn(message);
  });
  return run({
    pgPool: context.pool,
    taskList,
    crontab: CRONTAB,
    concurrency: JOB_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger,
    preset: {
      worker: {
        // One poll serves all the workers.
        localQueue: { size: JOB_CONCURRENCY },
        // Without batching, a failure to store a job's result is an unhandled rejection.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
      },
    },
  });
}

// graphile-worker stops for good if it loses PostgreSQL at the end of a job or on a cron tick.
async function runUntilAborted(context: AppContext, signal: AbortSignal): Promise<void> {
  const abortEvent = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(context);
      await Promise.race([runner.promise, abortEvent]);
      if (signal.aborted) return await runner.stop();
    } catch (error) {
      context.logger.warn({ err: error }, 'The job runner failed');
    }
    await delay(RESTART_DELAY_MS);
  }
}

export async function startJobRunner(context: AppContext): Promise<{ stop(): Promise<void> }> {
  const controller = new AbortController();
  const completion = runUntilAborted(context, controller.signal);
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}

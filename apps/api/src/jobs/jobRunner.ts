import { Logger as WorkerLogger, run, type Runner, type TaskList } from 'graphile-worker';
import type { AppContext } from '../context';
import type { JobPayloads } from '../database/jobQueue';
import { accountJobHandlers } from './accountJobs';
import { etaJobHandlers } from './etaJobs';
import { rideJobHandlers } from './rideJobs';

// At graphile-worker's default interval an offer would expire up to 2 s late.
const POLL_INTERVAL_MS = 200;
const JOB_CONCURRENCY = 6;
// 06:30 UTC is the quietest hour in Brazil. `fill` makes up for a run that a restart missed.
const CRONTAB = '30 6 * * * purgeExpiredData ?fill=1d';

/** A job can run late or more than once, so each handler checks the current state first. */
export type JobHandlers = {
  [Name in keyof JobPayloads]: (context: AppContext, payload: JobPayloads[Name]) => Promise<void>;
};

const jobHandlers: JobHandlers = { ...accountJobHandlers, ...etaJobHandlers, ...rideJobHandlers };

export function runJob<Name extends keyof JobPayloads>(
  context: AppContext,
  name: Name,
  payload: unknown,
): Promise<void> {
  return jobHandlers[name](context, payload as JobPayloads[Name]);
}

export function startJobRunner(context: AppContext): Promise<Runner> {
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
  });
}

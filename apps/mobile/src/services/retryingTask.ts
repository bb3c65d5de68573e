const INITIAL_BACKOFF_MS = 500;
// Tracking has to resume within 10 s of the server's recovery.
const MAX_BACKOFF_MS = 5_000;

/** Doubles with `failureCount`. The jitter spreads out the phones that lost one server together. */
export function getBackoffMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

export interface RetryingTask {
  /**
   * Makes an attempt now, or after the one in progress, and resolves to whether it succeeded. It
   * never waits for the backoff timer, which does not fire in the background on Android.
   */
  runNow(): Promise<boolean>;
  waitUntilIdle(): Promise<unknown>;
  stop(): void;
}

/** Runs one `runAttempt` at a time, and repeats it with backoff until it resolves. */
export function createRetryingTask(runAttempt: () => Promise<void>): RetryingTask {
  let pendingResult: Promise<boolean> | null = null;
  let isAttemptRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runAttempts(): Promise<boolean> {
    try {
      while (isAttemptRequested && !isStopped) {
        isAttemptRequested = false;
        await runAttempt();
        failureCount = 0;
      }
      pendingResult = null;
      return !isStopped;
    } catch {
      pendingResult = null;
      failureCount += 1;
      if (isAttemptRequested) void runNow();
      else if (!isStopped) retryTimer = setTimeout(runNow, getBackoffMs(failureCount));
      return false;
    }
  }

  function runNow(): Promise<boolean> {
    clearTimeout(retryTimer);
    isAttemptRequested = true;
    // Starting in a microtask lets `runAttempt` call `runNow` through a store listener.
    pendingResult ??= Promise.resolve().then(runAttempts);
    return pendingResult;
  }

  return {
    runNow,
    waitUntilIdle: async () => pendingResult,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}

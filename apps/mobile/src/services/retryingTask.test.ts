import { createRetryingTask, getBackoffMs } from './retryingTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  [1, 250, 500],
  [3, 1_000, 2_000],
  [5_000, 2_500, 5_000],
])('backs off after %i failures for %i to %i ms', (failureCount, minMs, maxMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);

  expect([getBackoffMs(failureCount), getBackoffMs(failureCount)]).toEqual([minMs, maxMs]);
});

it('repeats a failed attempt until one succeeds', async () => {
  const runAttempt = jest.fn().mockRejectedValueOnce('first').mockRejectedValueOnce('second');

  void createRetryingTask(runAttempt).runNow();
  await jest.runAllTimersAsync();

  expect(runAttempt).toHaveBeenCalledTimes(3);
});

it('makes one more attempt for all the calls during an attempt', async () => {
  const runAttempt = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const task = createRetryingTask(runAttempt);
  void task.runNow();
  await jest.advanceTimersByTimeAsync(50);

  void task.runNow();
  void task.runNow();
  await jest.runAllTimersAsync();

  expect(runAttempt).toHaveBeenCalledTimes(2);
});

it('makes no attempt once stopped', async () => {
  const runAttempt = jest.fn().mockRejectedValue('failure');
  const task = createRetryingTask(runAttempt);
  await task.runNow();

  task.stop();
  await jest.runAllTimersAsync();

  expect(runAttempt).toHaveBeenCalledTimes(1);
});

import type { AppState } from '../store/appStore';
import { selectNeedsLocationTask } from '../store/statusSelectors';
import { i18n } from '../translations';
import type { ClientContext } from './clientContext';
import { refreshDeviceStatus } from './deviceStatus';
import { createRetryingTask } from './retryingTask';

const WATCHDOG_TIMEOUT_MS = 20_000;
/** A minute in the foreground, for the driver to see the warning about a gap in the background. */
const RECOVERY_SAMPLE_COUNT = 12;

/** Runs the system's location task exactly while the state needs it, and restarts a stalled one. */
export function createLocationTask(context: ClientContext) {
  const { services, store, clock } = context;
  const { location, appState } = services;
  // The system keeps a task registered across launches, but not its foreground service.
  let registration: 'unknown' | 'started' | 'stopped' = 'unknown';
  let lastActivityAtMs = 0;
  let wasInBackground = false;
  let hasFailed = false;
  let foregroundSampleCount = 0;

  function setStatus(locationTaskStatus: AppState['locationTaskStatus']): void {
    if (store.getState().locationTaskStatus === locationTaskStatus) return;
    store.setState({ locationTaskStatus });
  }

  function resetWatchdog(): void {
    lastActivityAtMs = clock.getElapsedMs();
    wasInBackground = !appState.isForeground();
    hasFailed = false;
  }

  function detectStall(): boolean {
    if (store.getState().locationTaskStatus === 'stopped') return false;
    if (!hasFailed && clock.getElapsedMs() - lastActivityAtMs < WATCHDOG_TIMEOUT_MS) return false;
    setStatus('stalled');
    foregroundSampleCount = 0;
    if (wasInBackground) store.setState({ hasStalledInBackground: true });
    return true;
  }

  async function stopTask(): Promise<void> {
    if (registration !== 'stopped') await location.stopTask();
    registration = 'stopped';
  }

  async function startTask(): Promise<void> {
    const role = store.getState().user?.role === 'driver' ? 'driver' : 'passenger';
    try {
      await location.startTask({
        title: i18n.t(`notifications.locationTask.${role}.title`),
        body: i18n.t(`notifications.locationTask.${role}.body`),
      });
    } catch (error) {
      setStatus('stopped');
      throw error;
    }
    registration = 'started';
    resetWatchdog();
    // A restarted task stays `stalled` until its first sample.
    if (store.getState().locationTaskStatus === 'stopped') setStatus('running');
  }

  const reconciliation = createRetryingTask(async () => {
    if (store.getState().sessionStatus === 'loading') return;
    const isNeeded = selectNeedsLocationTask(store.getState());
    if (isNeeded && appState.isForeground()) await refreshDeviceStatus(context);
    const permissionStatus = store.getState().locationPermission?.status ?? 'granted';
    if (!isNeeded || permissionStatus !== 'granted') {
      if (store.getState().locationTaskStatus !== 'stopped') {
        const locationTaskStatus = 'stopped';
        store.setState({ locationTaskStatus, lastSample: null, hasStalledInBackground: false });
      }
      return stopTask();
    }

    const isStalled = detectStall();
    // Neither system lets an app start the task from the background.
    if (!appState.isForeground()) {
      wasInBackground = true;
      return;
    }
    if (isStalled) await stopTask();
    if (registration !== 'started') await startTask();
  });

  function restartTask(): void {
    hasFailed = true;
    void reconciliation.runNow();
  }

  return {
    /** Starts, restarts or stops the task. Resolves to false if the system refused. */
    reconcile: reconciliation.runNow,
    stop: reconciliation.stop,

    recordActivity(): void {
      detectStall();
      resetWatchdog();
      setStatus('running');
      if (!appState.isForeground()) return;
      foregroundSampleCount += 1;
      if (foregroundSampleCount === RECOVERY_SAMPLE_COUNT) {
        store.setState({ hasStalledInBackground: false });
      }
    },

    handleError(): void {
      // A task that fails again before its first sample is left to the watchdog.
      if (store.getState().locationTaskStatus === 'running') restartTask();
    },

    handleStateChange(state: AppState, previous: AppState): void {
      // A task that was started with GPS off delivers nothing after GPS is turned on.
      if (state.isGpsEnabled && !previous.isGpsEnabled) restartTask();
      if (
        state.sessionStatus !== previous.sessionStatus ||
        state.locationPermission !== previous.locationPermission ||
        selectNeedsLocationTask(state) !== selectNeedsLocationTask(previous)
      ) {
        void reconciliation.runNow();
      }
    },
  };
}

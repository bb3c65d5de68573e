import { SAMPLE_INTERVAL_MS, apiRoutes, type LocationSample } from '@pertinho/shared';
import type { Unsubscribe } from '../device/types';
import type { AppState } from '../store/appStore';
import type { ClientContext } from './clientContext';
import { refreshDeviceStatus } from './deviceStatus';
import { createExpiryMonitor } from './expiry';
import { createLocationTask } from './locationTask';
import { createNotifier } from './notifier';
import { createOutboxSender } from './outboxSender';
import { refreshOperatorList, refreshQueries } from './queryRefresh';
import { createRetryingTask } from './retryingTask';
import { createRideWatcher } from './rideWatcher';
import { createSampleRecorder } from './sampleRecorder';
import { createSampleUploader } from './sampleUploader';
import { createServerEventHandlers } from './serverEvents';
import type { CloseCause } from './socketConnection';
import { createStateSync } from './stateSync';

/** Runs the client's background work in response to the phone, the socket and the store. */
export class ClientRuntime {
  readonly stateSync;
  readonly outboxSender;
  readonly locationTask;
  readonly rideWatcher;
  readonly notifier;
  private readonly restoration;
  private readonly sampleUploader;
  private readonly expiryMonitor;
  private readonly recordReadings;
  private unsubscribers: Unsubscribe[] = [];

  constructor(private readonly context: ClientContext) {
    this.stateSync = createStateSync(context);
    this.sampleUploader = createSampleUploader(context, this.stateSync);
    this.outboxSender = createOutboxSender(context, this.stateSync, this.sampleUploader);
    this.locationTask = createLocationTask(context);
    this.rideWatcher = createRideWatcher(context);
    this.notifier = createNotifier(context);
    this.expiryMonitor = createExpiryMonitor(context);
    this.recordReadings = createSampleRecorder(context);
    this.restoration = createRetryingTask(async () => {
      if (context.store.getState().sessionStatus !== 'loading') return;
      await context.session.restore();
      void this.reconnect();
    });
  }

  start(): void {
    const { services, store, socket } = this.context;
    store.setState({ hasNetwork: services.network.getState().isConnected });
    socket.start({
      eventHandlers: createServerEventHandlers(this.context, this),
      onConnect: () => this.handleSocketConnect(),
      onClose: (cause) => this.handleSocketClose(cause),
    });
    services.location.setTaskHandler({
      onSamples: (readings) => this.handleTaskRun(readings),
      onError: this.locationTask.handleError,
    });
    const maintenanceTimer = setInterval(() => this.runMaintenance(), SAMPLE_INTERVAL_MS);
    this.unsubscribers = [
      () => clearInterval(maintenanceTimer),
      store.subscribe((state, previous) => this.handleStateChange(state, previous)),
      services.network.addListener(({ isConnected }) => this.handleNetworkChange(isConnected)),
      services.appState.addListener((isForeground) => this.handleAppStateChange(isForeground)),
    ];
    void refreshDeviceStatus(this.context);
    void this.restoration.runNow();
  }

  stop(): void {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.restoration.stop();
    this.stateSync.stop();
    this.sampleUploader.stop();
    this.outboxSender.stop();
    this.locationTask.stop();
    this.rideWatcher.stop();
    this.expiryMonitor.stop();
    this.context.http.stop();
    this.context.socket.stop();
    this.context.queryClient.clear();
  }

  async reconnect(): Promise<void> {
    await Promise.all([this.context.socket.connect(), this.flushQueues(), this.stateSync.runNow()]);
  }

  private flushQueues(): Promise<unknown> {
    return Promise.all([this.outboxSender.flushOutbox(), this.sampleUploader.runNow()]);
  }

  /** In the background this is the only code that runs, so it does the timers' work too. */
  private async handleTaskRun(readings: LocationSample[]): Promise<void> {
    if (!(await this.restoration.runNow())) return;
    this.expiryMonitor.removeExpiredState();
    if (await this.recordReadings(readings)) this.locationTask.recordActivity();
    this.context.socket.maintainConnection();
    await this.flushQueues();
    await this.stateSync.waitUntilIdle();
  }

  private runMaintenance(): void {
    const { store, socket, api } = this.context;
    this.expiryMonitor.removeExpiredState();
    socket.maintainConnection();
    void this.locationTask.reconcile();
    const { hasNetwork, isServerReachable } = store.getState();
    // The HTTP client records the outcome in `isServerReachable`.
    if (hasNetwork && !isServerReachable) api.callRoute(apiRoutes.checkLiveness).catch(() => {});
  }

  private handleStateChange(state: AppState, previous: AppState): void {
    const { socket, queryClient } = this.context;
    if (state.user?.id !== previous.user?.id) {
      socket.disconnect();
      void socket.connect();
      void this.flushQueues();
    }
    if (state.isServerReachable && !previous.isServerReachable) void socket.connect();
    this.locationTask.handleStateChange(state, previous);
    this.expiryMonitor.handleStateChange(state, previous);
    refreshQueries(queryClient, state, previous);
    this.notifier.handleStateChange(state, previous);
  }

  private handleSocketConnect(): void {
    const { store, clock, socket, queryClient } = this.context;
    store.setState({ isServerReachable: true });
    // The state request measures the offset too, less precisely.
    clock.measureOffset(() => socket.sendEvent('clock:sync', {})).catch(() => {});
    void this.reconnect();
    this.rideWatcher.updateRoom();
    refreshOperatorList(queryClient, 'alerts');
    refreshOperatorList(queryClient, 'drivers');
  }

  private handleSocketClose(cause: CloseCause): void {
    const { store } = this.context;
    if (cause === 'heartbeatTimeout') store.setState({ isSynced: false, isServerReachable: false });
    else if (cause === 'disconnected') store.setState({ isSynced: false });
    // On a network that blocks WebSockets, this reloads the ride after each failed connection.
    else void this.stateSync.runNow();
  }

  private handleNetworkChange(hasNetwork: boolean): void {
    const { store, socket } = this.context;
    if (hasNetwork === store.getState().hasNetwork) return;
    store.setState({ hasNetwork, isSynced: false });
    if (hasNetwork) void this.reconnect();
    else socket.disconnect();
  }

  private handleAppStateChange(isForeground: boolean): void {
    const { store, clock, queryClient } = this.context;
    void this.locationTask.reconcile();
    if (!isForeground) return clock.recordBackgroundEntry();
    // The last update can be old because this phone was suspended, not the driver's.
    store.setState({ isSynced: false });
    this.runMaintenance();
    void refreshDeviceStatus(this.context);
    void this.restoration.runNow();
    void this.reconnect();
    queryClient.getQueryCache().onFocus();
  }
}

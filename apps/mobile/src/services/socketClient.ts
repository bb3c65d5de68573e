import type { ClientEventInput, ClientEventName, ServerToClientEvents } from '@pertinho/shared';
import type { TokenManager } from '../api/tokenManager';
import type { AppStore } from '../store/appStore';
import { getBackoffMs } from './retryingTask';
import type { ServerClock } from './serverClock';
import { SocketConnection, UnacknowledgedEventError, type CloseCause } from './socketConnection';

interface SocketListener {
  eventHandlers: ServerToClientEvents;
  onConnect(): void;
  onClose(cause: CloseCause): void;
}

/** Keeps one connection open while a registered user is signed in and the phone has a network. */
export class SocketClient {
  private listener: SocketListener | null = null;
  private connection: SocketConnection | null = null;
  private isLoadingToken = false;
  private refusedToken: string | null = null;
  private failureCount = 0;
  private retryAtMs = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly apiUrl: string,
    private readonly store: AppStore,
    private readonly tokens: TokenManager,
    private readonly clock: ServerClock,
  ) {}

  start(listener: SocketListener): void {
    this.listener = listener;
  }

  stop(): void {
    this.listener = null;
    this.disconnect();
  }

  isResponsive(): boolean {
    return this.connection?.isResponsive() ?? false;
  }

  /** Rejects at once while the socket is down: nothing is buffered. */
  async sendEvent<Name extends ClientEventName>(name: Name, body: ClientEventInput<Name>) {
    if (!this.connection?.isResponsive()) {
      throw new UnacknowledgedEventError(`Event ${name} was not sent: the socket is down`);
    }
    return this.connection.sendEvent(name, body);
  }

  /** Opens a connection now, unless one is open or none is needed. */
  async connect(): Promise<void> {
    if (this.connection || this.isLoadingToken || !this.isNeeded()) return;
    clearTimeout(this.retryTimer);
    this.isLoadingToken = true;
    try {
      const { refusedToken, tokens } = this;
      this.openConnection(
        await (refusedToken ? tokens.refreshAccessToken(refusedToken) : tokens.getAccessToken()),
      );
    } catch {
      this.scheduleRetry();
    } finally {
      this.isLoadingToken = false;
    }
  }

  disconnect(): void {
    clearTimeout(this.retryTimer);
    this.connection?.close();
    this.connection = null;
  }

  /** Does what is due by the clock: timeouts, a reconnection and the renewal of the token. */
  maintainConnection(): void {
    this.connection?.enforceTimeouts();
    const { connection } = this;
    if (connection?.isResponsive()) {
      // A failed renewal is repeated by the next call, a dozen times before the token expires.
      this.tokens
        .getAccessToken()
        .then((token) => connection.renewToken(token))
        .catch(() => {});
    } else if (this.clock.getElapsedMs() >= this.retryAtMs) {
      void this.connect();
    }
  }

  private isNeeded(): boolean {
    const { user, hasNetwork } = this.store.getState();
    return this.listener !== null && user !== null && hasNetwork;
  }

  private openConnection(token: string): void {
    const { apiUrl, clock, listener } = this;
    this.refusedToken = null;
    if (!listener || !this.isNeeded()) return;
    this.connection = new SocketConnection({
      apiUrl,
      token,
      clock,
      eventHandlers: listener.eventHandlers,
      onConnect: () => {
        this.failureCount = 0;
        listener.onConnect();
      },
      onClose: (cause) => {
        this.connection = null;
        if (cause === 'tokenRefused') this.refusedToken = token;
        this.scheduleRetry();
        listener.onClose(cause);
      },
    });
  }

  private scheduleRetry(): void {
    if (!this.isNeeded()) return;
    this.failureCount += 1;
    const backoffMs = getBackoffMs(this.failureCount);
    this.retryAtMs = this.clock.getElapsedMs() + backoffMs;
    this.retryTimer = setTimeout(() => this.connect(), backoffMs);
  }
}

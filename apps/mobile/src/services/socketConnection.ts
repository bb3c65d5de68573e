import type {
  Acknowledgement,
  ClientEventInput,
  ClientEventName,
  ClientEventResponse,
  ErrorResponse,
  ServerToClientEvents,
  SocketAuth,
} from '@pertinho/shared';
import { io, type Socket } from 'socket.io-client';
import { ApiError } from '../api/apiError';
import { getLanguage } from '../translations';
import { createHeartbeat } from './heartbeat';
import type { ServerClock } from './serverClock';

const CONNECT_TIMEOUT_MS = 10_000;
// Leaves the location task time for the HTTP fallback.
const ACKNOWLEDGEMENT_TIMEOUT_MS = 4_000;

/** The server may or may not have received the event. The caller can repeat it over HTTP. */
export class UnacknowledgedEventError extends Error {}

export type CloseCause = 'tokenRefused' | 'connectFailed' | 'heartbeatTimeout' | 'disconnected';

interface ConnectionOptions {
  apiUrl: string;
  token: string;
  clock: ServerClock;
  eventHandlers: ServerToClientEvents;
  onConnect(): void;
  /** Not called for `close`. */
  onClose(cause: CloseCause): void;
}

/** One Socket.IO connection. It is never reopened, so no buffered event can be sent later. */
export class SocketConnection {
  private readonly socket: Socket;
  private readonly openedAtMs: number;
  private readonly pendingEvents = new Set<{ sentAtMs: number; fail(): void }>();
  private readonly heartbeat = createHeartbeat({
    sendProbe: () => this.socket.emit('clock:sync', {}, () => {}),
    onTimeout: () => this.fail('heartbeatTimeout'),
  });
  private hasMissedAcknowledgement = false;
  private token: string;

  constructor(private readonly options: ConnectionOptions) {
    this.token = options.token;
    this.openedAtMs = options.clock.getElapsedMs();
    this.socket = io(options.apiUrl, {
      auth: { token: options.token, language: getLanguage() } satisfies SocketAuth,
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      timeout: CONNECT_TIMEOUT_MS,
    });
    for (const [name, handleEvent] of Object.entries(options.eventHandlers)) {
      this.socket.on(name, handleEvent);
    }
    this.socket.on('connect', () => {
      this.socket.io.engine.on('packet', () => this.recordPacket());
      this.recordPacket();
      options.onConnect();
    });
    this.socket.on('connect_error', (error: Error & { data?: Partial<ErrorResponse> }) => {
      this.fail(error.data?.error?.code === 'UNAUTHENTICATED' ? 'tokenRefused' : 'connectFailed');
    });
    this.socket.on('disconnect', (reason) => {
      this.fail(reason === 'ping timeout' ? 'heartbeatTimeout' : 'disconnected');
    });
  }

  /** False from a missed acknowledgement until the server's next packet. */
  isResponsive(): boolean {
    return this.socket.connected && !this.hasMissedAcknowledgement;
  }

  sendEvent<Name extends ClientEventName>(
    name: Name,
    body: ClientEventInput<Name>,
  ): Promise<ClientEventResponse<Name>> {
    return new Promise((resolve, reject) => {
      const removePendingEvent = () => {
        clearTimeout(timer);
        this.pendingEvents.delete(pendingEvent);
      };
      const pendingEvent = {
        sentAtMs: this.options.clock.getElapsedMs(),
        fail: () => {
          removePendingEvent();
          this.hasMissedAcknowledgement = true;
          reject(new UnacknowledgedEventError(`Event ${name} was not acknowledged`));
        },
      };
      const timer = setTimeout(pendingEvent.fail, ACKNOWLEDGEMENT_TIMEOUT_MS);
      this.pendingEvents.add(pendingEvent);

      this.socket.emit<string>(name, body, (result: Acknowledgement<ClientEventResponse<Name>>) => {
        removePendingEvent();
        if ('error' in result) reject(new ApiError(result.error));
        else resolve(result.data);
      });
    });
  }

  async renewToken(token: string): Promise<void> {
    if (token === this.token) return;
    await this.sendEvent('auth:renew', { token });
    this.token = token;
  }

  /** Applies the timeouts by the clock, for when the system has paused JavaScript timers. */
  enforceTimeouts(): void {
    const nowMs = this.options.clock.getElapsedMs();
    const isHandshakeLate = !this.socket.connected && nowMs - this.openedAtMs > CONNECT_TIMEOUT_MS;
    const isAcknowledgementLate = [...this.pendingEvents].some(
      ({ sentAtMs }) => nowMs - sentAtMs > ACKNOWLEDGEMENT_TIMEOUT_MS,
    );
    if (isHandshakeLate) this.fail('connectFailed');
    else if (isAcknowledgementLate) this.fail('disconnected');
  }

  close(): void {
    this.socket.off().disconnect();
    this.heartbeat.stop();
    this.pendingEvents.forEach((pendingEvent) => pendingEvent.fail());
  }

  private recordPacket(): void {
    if (!this.socket.connected) return;
    this.hasMissedAcknowledgement = false;
    this.heartbeat.recordPacket();
  }

  private fail(cause: CloseCause): void {
    this.close();
    this.options.onClose(cause);
  }
}

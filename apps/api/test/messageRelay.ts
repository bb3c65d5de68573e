import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Server, type Socket } from 'socket.io';
import { io } from 'socket.io-client';

export const MESSAGE_FAULTS = ['drop', 'dropResponse', 'duplicate', 'delay'] as const;

export interface MessageFault {
  kind: 'none' | (typeof MESSAGE_FAULTS)[number];
  /** How many later messages overtake a delayed message or a duplicate. */
  overtakingCount: number;
}

interface RelayedMessage {
  /** Delivers the message, and resolves to a function that returns its response to the sender. */
  forwardMessage(): Promise<() => void>;
  /** Closes the sender's connection, so that it need not wait for its timeout. */
  closeConnection(): void;
}

/** Applies one of `faults` to each message, and none after the last. */
function createFaultInjector(faults: MessageFault[]) {
  const remainingFaults = [...faults];
  const heldMessages = new Set<{ dueIndex: number; message: RelayedMessage }>();
  const lateDeliveries: Promise<unknown>[] = [];
  let messageIndex = 0;

  function releaseMessages(maxDueIndex: number): void {
    for (const held of heldMessages) {
      if (held.dueIndex > maxDueIndex) continue;
      heldMessages.delete(held);
      lateDeliveries.push(held.message.forwardMessage().catch(() => {}));
    }
  }

  async function relayMessage(message: RelayedMessage): Promise<void> {
    const { kind, overtakingCount } = remainingFaults.shift() ?? {
      kind: 'none',
      overtakingCount: 0,
    };
    messageIndex += 1;
    releaseMessages(messageIndex - 1);
    if (kind === 'delay' || kind === 'duplicate') {
      heldMessages.add({ dueIndex: messageIndex + overtakingCount, message });
    }
    if (kind === 'drop' || kind === 'delay') return message.closeConnection();
    const sendResponse = await message.forwardMessage().catch(() => message.closeConnection);
    if (kind === 'dropResponse') message.closeConnection();
    else sendResponse();
  }

  async function endFaults(): Promise<void> {
    remainingFaults.length = 0;
    releaseMessages(Infinity);
    await Promise.all(lateDeliveries);
  }

  return { relayMessage, endFaults };
}

function createHttpMessage(targetUrl: string, request: IncomingMessage, response: ServerResponse) {
  const { method, url, headers } = request;
  const pendingBody = text(request).catch(() => '');
  return {
    closeConnection: () => void response.destroy(),
    async forwardMessage() {
      const result = await fetch(`${targetUrl}${url}`, {
        method,
        headers: { authorization: headers.authorization ?? '', 'content-type': 'application/json' },
        body: (await pendingBody) || undefined,
      });
      const body = await result.text();
      return () => void response.writeHead(result.status).end(body);
    },
  };
}

/**
 * Starts a relay to the API at `targetUrl` that drops, duplicates, delays and reorders HTTP requests
 * and the socket events of both directions, which a TCP proxy cannot do.
 */
export async function startMessageRelay(targetUrl: string, faults: MessageFault[]) {
  const { relayMessage, endFaults } = createFaultInjector(faults);
  const upstreamSockets: ReturnType<typeof io>[] = [];
  const httpServer = createServer((request, response) => {
    void relayMessage(createHttpMessage(targetUrl, request, response));
  });

  // The upstream socket outlives the client's, so that a held event can still arrive.
  function relaySocket(socket: Socket, next: (error?: Error) => void): void {
    const { auth } = socket.handshake;
    const upstream = io(targetUrl, { auth, transports: ['websocket'], forceNew: true });
    upstreamSockets.push(upstream);
    upstream.once('connect', () => next()).once('connect_error', next);
    const closeConnection = () => void socket.disconnect(true);

    socket.onAny((name: string, body: unknown, acknowledge: (result: unknown) => void) => {
      const forwardMessage = async () =>
        acknowledge.bind(null, await upstream.emitWithAck(name, body));
      void relayMessage({ closeConnection, forwardMessage });
    });
    upstream.onAny((name: string, payload: unknown) => {
      const forwardMessage = async () => {
        socketServer.emit(name, payload);
        return () => {};
      };
      if (socket.connected) void relayMessage({ closeConnection, forwardMessage });
    });
  }

  const socketServer = new Server(httpServer, { transports: ['websocket'] }).use(relaySocket);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    endFaults,
    async stop() {
      upstreamSockets.forEach((upstream) => upstream.close());
      const closing = socketServer.close();
      httpServer.closeAllConnections();
      await closing;
    },
  };
}

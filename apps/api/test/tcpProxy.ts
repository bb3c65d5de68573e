import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';
const WEBSOCKET_CLOSE_FRAME = 0x88;

type Direction = 'toServer' | 'toClient';

interface Connection {
  serverSocket: Socket;
  isWebSocket: boolean;
  isAbandoned: boolean;
  hasLostData: boolean;
  close(): void;
}

export interface TcpProxy {
  port: number;
  /** `http://127.0.0.1:<port>` */
  url: string;
  /** The bytes forwarded so far in both directions, without TCP and TLS overhead. */
  getForwardedByteCount(): number;
  /** Closes the open connections, and each new one, until `restore`. */
  cut(): void;
  /** Discards the traffic of both directions and closes nothing, as a dead zone does. */
  blackhole(): void;
  dropDirection(direction: Direction): void;
  /** Closes the open connections, and from then on forwards only plain HTTP. */
  blockWebSockets(): void;
  /**
   * Discards the traffic of the open WebSockets and forwards that of new ones, as when a phone
   * changes networks. Resolves when the server has closed them.
   */
  abandonWebSockets(): Promise<unknown>;
  /** Ends every fault. A connection that lost data is closed, because its stream has a gap. */
  restore(): void;
  close(): void;
}

function waitForCloseFrame(socket: Socket): Promise<void> {
  return new Promise((resolve) => {
    socket.on('data', (chunk: Buffer) => chunk[0] === WEBSOCKET_CLOSE_FRAME && resolve());
  });
}

/** Starts a TCP proxy to `targetPort` on this machine. */
export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const connections = new Set<Connection>();
  const droppedDirections = new Set<Direction>();
  let isCut = false;
  let isWebSocketBlocked = false;
  let forwardedByteCount = 0;
  const closeConnections = () => connections.forEach((connection) => connection.close());

  function handleConnection(clientSocket: Socket): void {
    if (isCut) return void clientSocket.destroy();
    const serverSocket = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    const connection: Connection = {
      serverSocket,
      isWebSocket: false,
      isAbandoned: false,
      hasLostData: false,
      close() {
        connections.delete(connection);
        clientSocket.destroy();
        serverSocket.destroy();
      },
    };
    connections.add(connection);

    function forwardTraffic(source: Socket, target: Socket, direction: Direction): void {
      const isDropping = () => connection.isAbandoned || droppedDirections.has(direction);
      source.on('data', (chunk: Buffer) => {
        connection.isWebSocket ||= /^upgrade: websocket/im.test(chunk.toString());
        if (isDropping()) {
          connection.hasLostData = true;
        } else if (isWebSocketBlocked && connection.isWebSocket) {
          connection.close();
        } else {
          forwardedByteCount += chunk.length;
          target.write(chunk);
        }
      });
      // An error is followed by `close`.
      source.on('error', () => {});
      source.on('close', () => {
        if (target.destroyed) connection.close();
        else if (isDropping()) connection.hasLostData = true;
        else target.end();
      });
    }
    forwardTraffic(clientSocket, serverSocket, 'toServer');
    forwardTraffic(serverSocket, clientSocket, 'toClient');
  }

  const server = createServer({ noDelay: true }, handleConnection);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://${LOOPBACK_HOST}:${port}`,
    getForwardedByteCount: () => forwardedByteCount,
    cut() {
      isCut = true;
      closeConnections();
    },
    blackhole: () => void droppedDirections.add('toServer').add('toClient'),
    dropDirection: (direction) => void droppedDirections.add(direction),
    blockWebSockets() {
      isWebSocketBlocked = true;
      closeConnections();
    },
    abandonWebSockets() {
      const webSockets = [...connections].filter((connection) => connection.isWebSocket);
      for (const connection of webSockets) connection.isAbandoned = true;
      return Promise.all(webSockets.map(({ serverSocket }) => waitForCloseFrame(serverSocket)));
    },
    restore() {
      isCut = false;
      isWebSocketBlocked = false;
      droppedDirections.clear();
      connections.forEach((connection) => connection.hasLostData && connection.close());
    },
    close() {
      server.close();
      closeConnections();
    },
  };
}

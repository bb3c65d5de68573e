import type { Readable } from 'node:stream';

const BATCH_DELAY_MS = 40;
/** With fewer sockets a batch would hold one or two samples, and the delay would save nothing. */
const MIN_SOCKET_COUNT = 1_000;

// A stream with a 'readable' listener emits 'data' only when `read` is called.
function emitBufferedData(socket: Readable): void {
  while (socket.read() !== null);
}

/**
 * Makes a busy server parse and handle the data of its sockets back to back, on warm CPU caches,
 * rather than each message on its arrival. The data of one socket keeps its order.
 */
export function createReadBatcher(getSocketCount: () => number) {
  const readableSockets = new Set<Readable>();

  function readBatch(): void {
    const sockets = [...readableSockets];
    readableSockets.clear();
    sockets.forEach(emitBufferedData);
  }

  function addToBatch(socket: Readable): void {
    const isNewBatch = readableSockets.size === 0;
    readableSockets.add(socket);
    if (getSocketCount() < MIN_SOCKET_COUNT) readBatch();
    else if (isNewBatch) setTimeout(readBatch, BATCH_DELAY_MS);
  }

  return {
    addSocket(socket: Readable): void {
      socket.on('readable', () => addToBatch(socket));
    },
  };
}

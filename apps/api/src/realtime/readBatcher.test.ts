import { PassThrough } from 'node:stream';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createReadBatcher } from './readBatcher';

const BUSY_SOCKET_COUNT = 1_000;

function createSocket(batcher) {
  const socket = Object.assign(new PassThrough(), { receivedText: '' });
  socket.on('data', (chunk) => (socket.receivedText += chunk));
  batcher.addSocket(socket);
  return socket;
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout'] }));
afterEach(() => void vi.useRealTimers());

describe('the read batcher', () => {
  it('delivers data at once on a quiet server', async () => {
    const socket = createSocket(createReadBatcher(() => BUSY_SOCKET_COUNT - 1));

    socket.write('a');
    await vi.advanceTimersByTimeAsync(0);

    expect(socket.receivedText).toBe('a');
  });

  it('delays data on a busy server', async () => {
    const socket = createSocket(createReadBatcher(() => BUSY_SOCKET_COUNT));

    socket.write('a');
    await vi.advanceTimersByTimeAsync(39);

    expect(socket.receivedText).toBe('');
  });

  it('delivers the data of all sockets 40 ms after the first arrival', async () => {
    const batcher = createReadBatcher(() => BUSY_SOCKET_COUNT);
    const [firstSocket, secondSocket] = [createSocket(batcher), createSocket(batcher)];

    firstSocket.write('a');
    await vi.advanceTimersByTimeAsync(20);
    secondSocket.write('b');
    await vi.advanceTimersByTimeAsync(20);

    expect([firstSocket.receivedText, secondSocket.receivedText]).toEqual(['a', 'b']);
  });

  it("keeps the order of a socket's data across batches", async () => {
    const socket = createSocket(createReadBatcher(() => BUSY_SOCKET_COUNT));

    for (const text of 'abcdef') {
      socket.write(text);
      await vi.advanceTimersByTimeAsync(20);
    }

    expect(socket.receivedText).toBe('abcdef');
  });

  it('ends a socket after its last data', async () => {
    const socket = createSocket(createReadBatcher(() => BUSY_SOCKET_COUNT));

    socket.end('a');
    await vi.advanceTimersByTimeAsync(40);

    expect(socket).toMatchObject({ receivedText: 'a', readableEnded: true });
  });
});

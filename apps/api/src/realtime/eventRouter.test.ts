import { clientEvents } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../test/apiClient';
import { createLiveRide, createNextSample } from '../../test/streamFactories';
import { startTestServer } from '../../test/testServer';
import { createDriver, createOperator, createPassenger } from '../../test/userFactories';

const MALFORMED_PAYLOADS = [[], [null], ['text'], [42], [[1, 2]]];

const SENDER_FACTORIES: Record<string, typeof createPassenger> = {
  'passenger:location': createPassenger,
  'ride:leave': createOperator,
};

async function connectPassenger() {
  return connectSocket(await createPassenger(await startTestServer()));
}

describe('routeEvents', () => {
  it.each(Object.keys(clientEvents))('refuses malformed payloads of %s', async (name) => {
    const createSender = SENDER_FACTORIES[name] ?? createDriver;
    const { socket } = await connectSocket(await createSender(await startTestServer()));

    const acknowledgements = await Promise.all(
      MALFORMED_PAYLOADS.map((payload) => socket.emitWithAck(name, ...payload)),
    );

    const error = { code: 'VALIDATION_FAILED', fields: { body: 'Invalid value.' } };
    expect(acknowledgements).toMatchObject(MALFORMED_PAYLOADS.map(() => ({ error })));
  });

  it.each(['ride:teleport', 'constructor', '__proto__', 'error'])(
    'refuses the unknown event %s',
    async (name) => {
      const { socket } = await connectPassenger();

      const acknowledgement = await socket.emitWithAck(name, {});

      expect(acknowledgement).toMatchObject({ error: { code: 'NOT_FOUND' } });
    },
  );

  it("refuses another role's event", async () => {
    const socket = await connectPassenger();

    const acknowledgement = await socket.sendEvent('driver:location', { lat: 1, lng: 1, ts: 1 });

    expect(acknowledgement).toMatchObject({ error: { code: 'FORBIDDEN' } });
  });

  it('handles events that ask for no acknowledgement', async () => {
    const server = await startTestServer();
    const { driverSocket, passengerSocket } = await createLiveRide(server, 'accepted');
    const sample = createNextSample(server, -550);

    driverSocket.socket.emit('driver:location', Buffer.from('binary'));
    driverSocket.socket.emit('driver:location', sample);

    expect(await passengerSocket.waitForEvent('driver:location')).toMatchObject({ ts: sample.ts });
  });

  it('refuses events past the rate limit', async () => {
    const socket = await connectPassenger();

    const acknowledgements = await Promise.all(
      Array.from({ length: 601 }, () => socket.sendEvent('clock:sync', {})),
    );

    expect(acknowledgements[0]).toHaveProperty('data');
    expect(acknowledgements.at(-1)).toMatchObject({ error: { code: 'RATE_LIMITED' } });
  });

  it.each([
    ['an oversized message', `2["clock:sync","${'x'.repeat(20_000)}"]`],
    ['a message that is not a Socket.IO packet', '2{"unterminated'],
  ])('closes the connection after %s', async (_title, message) => {
    const { socket } = await connectPassenger();

    socket.io.engine.write(message);

    const reason = await new Promise((resolve) => socket.once('disconnect', resolve));
    expect(reason).toBe('transport close');
  });
});

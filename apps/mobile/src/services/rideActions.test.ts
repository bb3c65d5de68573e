import { createQuote, createRideSnapshot } from '../../test/fixtures';
import { createNextReading, startClient, startDriverClient } from '../../test/startClient';
import { selectRide } from '../store/rideSelectors';

it('repeats a failed request with the same client id', async () => {
  const { api, client } = await startClient();
  const request = { quoteId: createQuote().id, category: 'car', paymentMethod: 'pix' } as const;
  api.setError('requestRide', { code: 'INTERNAL_ERROR', message: 'Try again' });
  await expect(client.requestRide(request)).rejects.toThrow('Try again');
  api.setResponse('requestRide', createRideSnapshot({ status: 'requested' }));

  await client.requestRide(request);

  const [firstCall, secondCall] = api.getCalls('requestRide');
  expect(secondCall).toEqual(firstCall);
});

it('sends one command for a double tap', async () => {
  const snapshot = createRideSnapshot();
  const { api, client } = await startDriverClient({ online: true }, { snapshot });
  api.setResponse('sendRideCommand', createRideSnapshot({ status: 'driver_arrived' }));

  await Promise.all([1, 2].map(() => client.sendRideCommand({ type: 'arrive' })));
  await client.reconnect();

  expect(api.getCalls('sendRideCommand')).toHaveLength(1);
});

it('records the final fare as collected once the server has sent it', async () => {
  const snapshot = createRideSnapshot({
    status: 'completed',
    estimatedFareCents: 910,
    finalFareCents: 1000,
  });
  const { api, client } = await startDriverClient({ online: true }, { snapshot });
  api.setResponse('sendRideCommand', snapshot);

  await client.sendRideCommand({ type: 'confirmPayment' });
  await client.reconnect();

  expect(api.getCalls('sendRideCommand')).toMatchObject([{ body: { collectedFareCents: 1000 } }]);
});

it.each([{ type: 'finish' }, { type: 'cancel', reason: 'unsafe' }] as const)(
  'holds $type back while an earlier sample is unacknowledged',
  async (action) => {
    const snapshot = createRideSnapshot({ status: 'in_progress' });
    const { api, client, services } = await startDriverClient({ online: true }, { snapshot });
    api.setError('driver:location', { code: 'INTERNAL_ERROR', message: 'Try again' });
    await services.location.emitTaskSamples([createNextReading(services)]);
    services.clock.advanceTime(1_000);

    await client.sendRideCommand(action);
    await client.reconnect();

    expect(api.getCalls('sendRideCommand')).toEqual([]);
  },
);

it('brings a dismissed ride back when its cancellation is refused', async () => {
  const snapshot = createRideSnapshot({ status: 'driver_arrived' });
  const { api, client, getState } = await startDriverClient({ online: true }, { snapshot });
  const refusal = { code: 'NO_SHOW_TOO_EARLY', message: 'Wait 5 minutes' } as const;
  api.setError('sendRideCommand', refusal);
  await client.sendRideCommand({ type: 'cancel', reason: 'passengerNoShow' });
  client.dismissRide();

  await client.reconnect();

  expect(selectRide(getState())?.status).toBe('driver_arrived');
  expect(getState().refusal).toEqual(refusal);
});

it('refuses a message over the length limit before queueing it', async () => {
  const { client, getState } = await startClient({ snapshot: createRideSnapshot() });

  await expect(client.sendMessage('a'.repeat(501))).rejects.toThrow('This text is too long.');

  expect(getState().outbox).toEqual([]);
});

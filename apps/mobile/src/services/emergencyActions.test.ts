import { waitFor } from '@testing-library/react-native';
import { createRideSnapshot } from '../../test/fixtures';
import { createNextReading, startClient } from '../../test/startClient';
import { selectEmergencyStatus } from '../store/statusSelectors';

const LINK_LIFETIME_MS = 2 * 60 * 60_000;

async function startPassenger(status: 'in_progress' | 'completed') {
  const passenger = await startClient({ snapshot: createRideSnapshot() });
  passenger.api.setHandler('raiseEmergency', ({ body }) => ({
    id: body.clientId,
    rideId: body.rideId,
    createdAtMs: body.occurredAtMs,
    linkExpiresAtMs: body.occurredAtMs + LINK_LIFETIME_MS,
    notifiedContactCount: 0,
  }));
  passenger.api.state.snapshot = createRideSnapshot({ status });
  await passenger.client.reconnect();
  await waitFor(() =>
    expect(passenger.services.location.taskRunning).toBe(status === 'in_progress'),
  );
  const waitForDelivery = () =>
    waitFor(() => expect(selectEmergencyStatus(passenger.getState())).toBe('delivered'));
  return { ...passenger, waitForDelivery };
}

it('has started the location task when it resolves', async () => {
  const { client, services } = await startPassenger('completed');

  await client.raiseEmergency();

  expect(services.location.taskRunning).toBe(true);
});

it('resolves and delivers although the location task and the storage hang', async () => {
  const { api, client, services, waitForDelivery } = await startPassenger('completed');
  services.location.startTask = () => new Promise(() => {});
  services.storage.setItem = () => new Promise(() => {});

  await client.raiseEmergency();

  await waitForDelivery();
  expect(api.getCalls('raiseEmergency')).toMatchObject([{ body: { position: null } }]);
});

it("sends the task's latest position", async () => {
  const { api, client, services, waitForDelivery } = await startPassenger('in_progress');
  await services.location.emitTaskSamples([createNextReading(services)]);

  await client.raiseEmergency();

  await waitForDelivery();
  expect(api.getCalls('raiseEmergency')[0]?.body.position).toEqual({ lat: -17, lng: -50 });
});

it('sends no earlier message while the alert is unacknowledged', async () => {
  const { api, client } = await startPassenger('in_progress');
  const serverFailure = { code: 'INTERNAL_ERROR', message: 'Try again' } as const;
  api.setError('sendMessage', serverFailure);
  api.setError('raiseEmergency', serverFailure);

  await Promise.all([client.sendMessage('Este não é o caminho'), client.raiseEmergency()]);
  await client.reconnect();

  expect(api.getCalls('sendMessage')).toEqual([]);
});

it('uploads no position once the link has expired', async () => {
  const { api, client, services, waitForDelivery } = await startPassenger('completed');
  await client.raiseEmergency();
  await waitForDelivery();
  services.clock.advanceTime(LINK_LIFETIME_MS);

  await services.location.emitTaskSamples([createNextReading(services)]);

  await waitFor(() => expect(services.location.taskRunning).toBe(false));
  expect(api.getCalls('passenger:location')).toEqual([]);
});

import { waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../test/fakeDeviceServices';
import { createRideSnapshot } from '../../test/fixtures';
import { createNextReading, startClient, startDriverClient } from '../../test/startClient';
import { selectAvailability, selectDeliveryStatus } from '../store/statusSelectors';

async function stallInBackground() {
  const { services, getState } = await startDriverClient({ online: true });
  services.location.batteryRestricted = true;
  services.appState.setForeground(false);
  await services.location.emitTaskSamples([createNextReading(services)]);
  services.clock.advanceTime(60_000);
  return { services, getState };
}

describe('the watchdog', () => {
  it('fault case 3: restarts a task that delivers nothing for 20 s, and warns', async () => {
    const { services, getState } = await startDriverClient({ online: true });
    const stopTask = jest.spyOn(services.location, 'stopTask');

    services.clock.advanceTime(20_000);

    await waitFor(() => expect(services.location.taskStartCount).toBe(2));
    expect(stopTask).toHaveBeenCalledTimes(1);
    expect(selectDeliveryStatus(getState())).toBe('noGpsSignal');
  });

  it('fault case 3: ends the warning at the first sample after an error', async () => {
    const { api, services, getState } = await startDriverClient({ online: true });
    services.location.emitTaskError(new Error('Location is unavailable'));
    await waitFor(() => expect(services.location.taskStartCount).toBe(2));

    await services.location.emitTaskSamples([createNextReading(services)]);

    expect(selectDeliveryStatus(getState())).toBe('delivering');
    expect(api.getCalls('driver:location')).toHaveLength(1);
  });

  it('fault case 3: restarts only in the foreground', async () => {
    const { services, getState } = await startDriverClient({ online: true });
    services.appState.setForeground(false);
    services.location.emitTaskError(new Error('Location is unavailable'));
    await waitFor(() => expect(getState().locationTaskStatus).toBe('stalled'));
    const startCountInBackground = services.location.taskStartCount;

    services.appState.setForeground(true);

    await waitFor(() => expect(services.location.taskStartCount).toBe(2));
    expect(startCountInBackground).toBe(1);
  });

  it('names battery restrictions as the cause of a gap in the background', async () => {
    const { services, getState } = await stallInBackground();

    services.appState.setForeground(true);

    await waitFor(() => expect(selectDeliveryStatus(getState())).toBe('batteryRestricted'));
  });

  it('ends the warning about battery restrictions after a minute of samples', async () => {
    const { services, getState } = await stallInBackground();
    services.appState.setForeground(true);
    await waitFor(() => expect(services.location.taskStartCount).toBe(2));

    for (let count = 0; count < 12; count++) {
      await services.location.emitTaskSamples([createNextReading(services)]);
    }

    expect(selectDeliveryStatus(getState())).toBe('delivering');
  });
});

describe('the task', () => {
  it('is started again after a relaunch, although the system reports it as running', async () => {
    const { client, services, launchClient } = await startDriverClient({ online: true });
    client.dispose();

    launchClient();

    await waitFor(() => expect(services.location.taskStartCount).toBe(2));
  });

  it('is stopped at launch when nothing needs it', async () => {
    const services = createFakeDeviceServices();
    services.location.taskRunning = true;

    await startClient({}, services);

    expect(services.location.taskRunning).toBe(false);
  });

  it("runs for a passenger until the ride's end", async () => {
    const { api, services } = await startClient({ snapshot: createRideSnapshot() });
    const wasRunningDuringRide = services.location.taskRunning;

    api.emitEvent('ride:status', createRideSnapshot({ status: 'completed' }));

    await waitFor(() => expect(services.location.taskRunning).toBe(false));
    expect(wasRunningDuringRide).toBe(true);
  });

  it('keeps running until a queued cancellation is delivered', async () => {
    const { api, client, services } = await startClient({ snapshot: createRideSnapshot() });
    api.setError('sendRideCommand', { code: 'INTERNAL_ERROR', message: 'Try again' });

    await client.sendRideCommand({ type: 'cancel' });
    await client.reconnect();

    expect(services.location.taskRunning).toBe(true);
  });

  it('leaves a driver whose permission was revoked not online', async () => {
    const { services, getState } = await startDriverClient({ online: true });
    services.location.permission = { status: 'denied', canAskAgain: false, isApproximate: false };

    services.appState.setForeground(true);

    await waitFor(() => expect(selectAvailability(getState())).toBe('connecting'));
    expect(selectDeliveryStatus(getState())).toBe('permissionDenied');
  });
});

import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { setTaskHandler, startTask, stopTask } from './locationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');

const NOTIFICATION = { title: 'Online', body: 'Sending your position' };
const [definedName, taskExecutor] = jest.mocked(TaskManager.defineTask).mock.calls[0] ?? [];
const handler = { onSamples: jest.fn(), onError: jest.fn() };

function createReading(timestamp: number, coords = {}, mocked = false) {
  return {
    timestamp,
    mocked,
    coords: { latitude: -17.8, longitude: -50.9, accuracy: 8, speed: 10, heading: 90, ...coords },
  };
}

async function runTask(locations: object[], error: TaskManager.TaskManagerError | null = null) {
  const executionInfo = { eventId: 'event', taskName: String(definedName) };
  await taskExecutor?.({ data: error ? null : { locations }, error, executionInfo });
}

function getReportedSamples() {
  return handler.onSamples.mock.calls.flatMap(([samples]) => samples);
}

beforeEach(async () => {
  jest.resetAllMocks();
  setTaskHandler(handler);
  await startTask(NOTIFICATION);
});

it('starts the task that the module defined on import, with a foreground service', () => {
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    definedName,
    expect.objectContaining({
      foregroundService: expect.objectContaining({ notificationTitle: NOTIFICATION.title }),
    }),
  );
});

it('fault case 5: asks for a sample every 5 s from a stationary phone too', () => {
  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1]).toMatchObject({
    timeInterval: 5_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
  });
});

it('converts a reading to a sample with an integer timestamp', async () => {
  await runTask([createReading(1_000.6)]);

  expect(getReportedSamples()).toEqual([
    { lat: -17.8, lng: -50.9, ts: 1_001, accuracyM: 8, speedMps: 10, headingDeg: 90 },
  ]);
});

it('fault case 32: passes on that a reading is mocked', async () => {
  await runTask([createReading(1_000, {}, true)]);

  expect(getReportedSamples()).toMatchObject([{ isMocked: true }]);
});

it('reports no heading for a stationary reading whose heading is 0', async () => {
  await runTask([createReading(1_000, { speed: 0, heading: 0 })]);

  expect(getReportedSamples()).toMatchObject([{ headingDeg: null }]);
});

it('throttles readings only on iOS, which ignores the interval', async () => {
  const timestamps = [0, 1_000, 4_000, 4_990, 6_000];

  await runTask(timestamps.map((timestamp) => createReading(timestamp)));

  expect(getReportedSamples().map(({ ts }) => ts)).toEqual(
    Platform.select({ ios: [0, 4_990], android: timestamps }),
  );
});

it('fault case 15: keeps reporting after the clock steps back an hour', async () => {
  await runTask([createReading(3_600_000), createReading(1_000)]);

  expect(getReportedSamples()).toHaveLength(2);
});

it('finishes only after the handler does', async () => {
  const events: string[] = [];
  handler.onSamples.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('uploaded');
  });

  await runTask([createReading(1_000)]).then(() => events.push('finished'));

  expect(events).toEqual(['uploaded', 'finished']);
});

it('fault case 3: reports an error of the task', async () => {
  await runTask([], { code: 1, message: 'Denied' });

  expect(handler.onError).toHaveBeenCalledWith(
    new Error('Location task failed with code 1: Denied'),
  );
});

it('ignores the transient error that iOS reports while it has no position', async () => {
  await runTask([], { code: 0, message: 'kCLErrorDomain' });

  expect(handler.onError).not.toHaveBeenCalled();
});

it.each([
  [true, 1],
  [false, 0],
])('stops the task only when it is started (%s)', async (isStarted, expectedCallCount) => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(isStarted);

  await stopTask();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
});

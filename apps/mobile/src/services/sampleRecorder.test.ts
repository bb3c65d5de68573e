import { waitFor } from '@testing-library/react-native';
import { createNextReading, listUploadedSamples, startDriverClient } from '../../test/startClient';
import { selectDeliveryStatus } from '../store/statusSelectors';

async function startRecording() {
  const driver = await startDriverClient({ online: true });
  const { services } = driver;
  return {
    ...driver,
    emitReading: (overrides: object = {}) =>
      services.location.emitTaskSamples([{ ...createNextReading(services), ...overrides }]),
  };
}

it.each([{ lat: 0, lng: 0 }, { lat: null }, { lng: 'west' }, { lat: 300 }, { lat: NaN }])(
  'fault case 16: drops a reading with %p and uploads the next',
  async (invalidFields) => {
    const { api, emitReading } = await startRecording();

    await emitReading(invalidFields);
    await emitReading({ lat: -17.5 });

    expect(listUploadedSamples(api)).toMatchObject([{ lat: -17.5 }]);
  },
);

it('fault case 16: uploads a reading on the equator', async () => {
  const { api, emitReading } = await startRecording();

  await emitReading({ lat: 0, lng: -51.07 });

  expect(listUploadedSamples(api)).toMatchObject([{ lat: 0, lng: -51.07 }]);
});

it('fault case 16: does not repeat a sample that the server rejects', async () => {
  const { api, emitReading } = await startRecording();
  api.setError('driver:location', { code: 'VALIDATION_FAILED', message: 'Invalid ts' });

  await emitReading({ lat: -17.1 });
  await emitReading({ lat: -17.2 });

  expect(listUploadedSamples(api)).toMatchObject([{ lat: -17.1 }, { lat: -17.2 }]);
});

describe('one reading repeated for 60 s', () => {
  async function repeatReading() {
    const recording = await startRecording();
    const ts = recording.services.clock.getWallTimeMs();
    for (let count = 0; count < 12; count++) await recording.emitReading({ ts });
    return recording;
  }

  it('fault case 20: is uploaded once, with its old time', async () => {
    const { api, client } = await repeatReading();

    const agesMs = listUploadedSamples(api).map(({ ts }) => client.getNowMs() - ts);

    expect(agesMs).toHaveLength(1);
    expect(agesMs[0]).toBeGreaterThan(59_000);
  });

  it('fault case 20: is not shown to the driver as a delivered position', async () => {
    const { services, getState } = await repeatReading();

    services.appState.setForeground(true);

    await waitFor(() => expect(selectDeliveryStatus(getState())).toBe('noGpsSignal'));
  });
});

it('rounds a reading and omits its unknown values', async () => {
  const { api, emitReading } = await startRecording();

  await emitReading({
    lat: -17.123456789,
    lng: -50.987654321,
    accuracyM: 7.8912,
    speedMps: -1,
    headingDeg: null,
    isMocked: false,
  });

  expect(listUploadedSamples(api)).toEqual([
    { lat: -17.123457, lng: -50.987654, accuracyM: 7.9, ts: expect.any(Number) },
  ]);
});

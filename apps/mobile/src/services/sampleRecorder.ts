import { locationSampleSchema, type LocationSample } from '@pertinho/shared';
import { selectIsPositionShared, selectNeedsLocationTask } from '../store/statusSelectors';
import type { ClientContext } from './clientContext';

const MAX_FUTURE_TIME_MS = 10_000;

function roundValue(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** iOS reports an unknown value as -1. An undefined one is left out of the JSON. */
function roundKnownValue(value: number | null | undefined): number | undefined {
  return value != null && value >= 0 ? roundValue(value, 1) : undefined;
}

/** Six decimals of a degree are 11 cm. Full precision would double the size of a sample. */
function compactSample(sample: LocationSample): LocationSample {
  return {
    lat: roundValue(sample.lat, 6),
    lng: roundValue(sample.lng, 6),
    ts: sample.ts,
    accuracyM: roundKnownValue(sample.accuracyM),
    speedMps: roundKnownValue(sample.speedMps),
    headingDeg: roundKnownValue(sample.headingDeg),
    isMocked: sample.isMocked || undefined,
  };
}

const readingSchema = locationSampleSchema.pick({ lat: true, lng: true, ts: true });

function isValidReading(reading: LocationSample): boolean {
  return readingSchema.safeParse(reading).success && (reading.lat !== 0 || reading.lng !== 0);
}

/** Returns a function that queues the task's readings and resolves to whether any was usable. */
export function createSampleRecorder({ store, clock, sampleQueue }: ClientContext) {
  let lastReadingTs: number | null = null;

  function convertReading(reading: LocationSample): LocationSample[] {
    // A receiver with no signal can repeat its last reading.
    if (!isValidReading(reading) || reading.ts === lastReadingTs) return [];
    lastReadingTs = reading.ts;
    const ts = clock.convertReadingTime(reading.ts);
    const nowMs = clock.getNowMs();
    if (ts > nowMs + MAX_FUTURE_TIME_MS || ts < 0) return [];
    return [compactSample({ ...reading, ts: Math.min(ts, nowMs) })];
  }

  return async function recordReadings(readings: LocationSample[]): Promise<boolean> {
    const state = store.getState();
    const samples = readings.flatMap(convertReading).sort((first, second) => first.ts - second.ts);
    const lastSample = samples.at(-1);
    if (!lastSample || !selectNeedsLocationTask(state)) return false;
    store.setState({ lastSample: { ...lastSample } });
    if (!selectIsPositionShared(state)) return true;

    // A link shows only where a passenger is now, so a backlog has no use.
    if (state.user?.role !== 'driver') await sampleQueue.removeSamples(sampleQueue.listSamples());
    await Promise.all(samples.map((sample) => sampleQueue.addSample(sample)));
    return true;
  };
}

import type { LocationSample } from '@pertinho/shared';
import { ValidationError } from '../../errors/appErrors';
import { INITIAL_FILTER_STATE, filterSample } from '../tracking/sampleFilter';

/** Under the 7 days that erasure waits, so that a late backlog cannot restore an erased trace. */
const MAX_SAMPLE_AGE_MS = 6 * 24 * 60 * 60_000;
const MAX_MEASUREMENT = 100_000;

// One value outside the range of PostgreSQL's `real` would fail a batch of many users' samples.
function normalizeMeasurement(value: number | null | undefined): number | null {
  if (value == null || value < 0) return null;
  return Math.round(Math.min(value, MAX_MEASUREMENT) * 100) / 100;
}

function findInvalidField(sample: LocationSample, nowMs: number): keyof LocationSample | null {
  const { rejection } = filterSample(INITIAL_FILTER_STATE, sample, nowMs);
  if (rejection === 'zeroCoordinates') return 'lat';
  if (rejection === 'futureTimestamp' || sample.ts < nowMs - MAX_SAMPLE_AGE_MS) return 'ts';
  return null;
}

/**
 * Returns `sample` as it is stored, or throws a ValidationError. An inaccurate sample or an outlier
 * is valid: only its neighbours in the trace tell whether to use it.
 */
export function validateSample(sample: LocationSample, nowMs: number): LocationSample {
  const invalidField = findInvalidField(sample, nowMs);
  if (invalidField) throw new ValidationError([{ path: [invalidField], message: 'OUT_OF_RANGE' }]);
  return {
    lat: sample.lat,
    lng: sample.lng,
    ts: sample.ts,
    accuracyM: normalizeMeasurement(sample.accuracyM),
    speedMps: normalizeMeasurement(sample.speedMps),
    headingDeg: normalizeMeasurement(sample.headingDeg),
    isMocked: sample.isMocked ?? false,
  };
}

import type { LocationSample } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { getTestPosition } from '../../../test/testCity';
import { TRACE_START_MS, createTrace } from '../../../test/traceFactories';
import { INITIAL_FILTER_STATE, filterSample } from './sampleFilter';

const NOW_MS = TRACE_START_MS + 60_000;

function createEastwardTrace(eastOffsetsM: number[]): LocationSample[] {
  return createTrace(eastOffsetsM.map((eastM) => getTestPosition(eastM, 0)));
}

function listRejections(samples: LocationSample[]) {
  let state = INITIAL_FILTER_STATE;
  return samples.map((sample) => {
    const result = filterSample(state, sample, NOW_MS);
    state = result.state;
    return result.rejection;
  });
}

describe('filterSample', () => {
  it.each([
    { fields: { lat: 0, lng: 0 }, expected: 'zeroCoordinates' },
    { fields: { ts: NOW_MS + 10_001 }, expected: 'futureTimestamp' },
    { fields: { ts: TRACE_START_MS }, expected: 'outOfOrder' },
    { fields: { accuracyM: 51 }, expected: 'lowAccuracy' },
    { fields: getTestPosition(3000, 0), expected: 'outlier' },
  ])('rejects a sample as $expected and accepts the next', ({ fields, expected }) => {
    const trace = createEastwardTrace([0, 50, 100]);

    const rejections = listRejections(trace.with(1, { ...trace[1]!, ...fields }));

    expect(rejections).toEqual([null, expected, null]);
  });

  it('fault case 17: resets after three agreeing samples when the first one was wrong', () => {
    const rejections = listRejections(createEastwardTrace([3000, 0, 50, 100, 150]));

    expect(rejections).toEqual([null, 'outlier', 'outlier', null, null]);
  });

  it('fault case 17: does not reset for outliers that disagree with each other', () => {
    const rejections = listRejections(createEastwardTrace([0, 3000, -3000, 3000, 200]));

    expect(rejections).toEqual([null, 'outlier', 'outlier', 'outlier', null]);
  });
});

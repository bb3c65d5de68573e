import type { LocationSample } from '@pertinho/shared';
import fc from 'fast-check';
import { describe, expect, inject, it } from 'vitest';
import { getTestPosition } from '../../../test/testCity';
import {
  createRoadPath,
  createTrace,
  listDrivenPositions,
  listStationaryPositions,
  type GridPoint,
} from '../../../test/traceFactories';
import type { RoutingEngine } from '../../adapters/routingEngine';
import { createValhallaEngine } from '../../adapters/valhalla/valhallaEngine';
import { createLogger } from '../../config/logger';
import { measureActualDistance } from './actualDistance';

const ORIGIN: GridPoint = [0, 0];
const KILOMETRE_POSITIONS = listDrivenPositions([ORIGIN, [1000, 0]]);
const valhallaEngine = createValhallaEngine(inject('tilesDirectory'));
const logger = createLogger('error');

function measureTrace(trace: LocationSample[], overrides: Partial<RoutingEngine> = {}) {
  const routingEngine = { ...valhallaEngine, ...overrides };
  return measureActualDistance({ routingEngine, logger }, { cityId: inject('cityId'), trace });
}

describe('measureActualDistance', () => {
  it('follows the road around a corner that the samples cut', async () => {
    const positions = listDrivenPositions([ORIGIN, [600, 0], [600, 600]], 16);

    const result = await measureTrace(createTrace(positions));

    expect(result).toMatchObject({ distanceM: expect.closeTo(1200, -1), source: 'mapMatched' });
  });

  it('returns null for a single usable sample', async () => {
    expect(await measureTrace(createTrace([getTestPosition(0, 0)]))).toBeNull();
  });

  it('fills a gap along the roads', async () => {
    const trace = createTrace(listDrivenPositions([ORIGIN, [1000, 0], [1000, 1000]]));

    const result = await measureTrace(trace.toSpliced(5, 31));

    expect(result?.distanceM).toBeCloseTo(2000, -1);
  });

  it.each([0, 10, 21])(
    'fault case 17: adds nothing for sample %i being 3 km away',
    async (index) => {
      const positions = KILOMETRE_POSITIONS.toSpliced(index, 0, getTestPosition(500, 3000));

      const result = await measureTrace(createTrace(positions));

      expect(result?.distanceM).toBeCloseTo(1000, -1);
    },
  );

  it('fault case 18: ignores every tenth sample being 400 m off with accuracy 500 m', async () => {
    const positions = KILOMETRE_POSITIONS.map((position, index) =>
      index % 10 === 5 ? { ...getTestPosition(index * 50, 400), accuracyM: 500 } : position,
    );

    const result = await measureTrace(createTrace(positions));

    expect(result?.distanceM).toBeCloseTo(1000, -1);
  });

  it('fault case 19: adds under 20 m for 5 minutes at rest with 5 m of noise', async () => {
    const stop = listStationaryPositions([500, 0], 300);

    const result = await measureTrace(createTrace(KILOMETRE_POSITIONS.toSpliced(10, 0, ...stop)));

    expect(Math.abs(result!.distanceM - 1000)).toBeLessThan(20);
  });

  it('fault case 19: is within 3% for 3 km with samples 30 m to alternate sides', async () => {
    const positions = Array.from({ length: 61 }, (_position, index) =>
      getTestPosition(index * 50 - 1500, 30 * (-1) ** index),
    );

    const result = await measureTrace(createTrace(positions));

    expect(Math.abs(result!.distanceM - 3000)).toBeLessThan(90);
  });

  it('fault case 22: is the same for any permutation with duplicates', async () => {
    const trace = createTrace(listDrivenPositions([ORIGIN, [400, 0], [400, 400]]));
    const expected = await measureTrace(trace);
    const deliveries = fc.shuffledSubarray([...trace, ...trace], { minLength: 2 * trace.length });

    const property = fc.asyncProperty(deliveries, async (deliveredTrace) => {
      expect(await measureTrace(deliveredTrace)).toEqual(expected);
    });

    await fc.assert(property, { seed: 22, numRuns: 20 });
  });

  it.each([
    { location: 'at a junction', startM: 0 },
    { location: 'in the middle of a block', startM: 100 },
  ])('fault case 27: bills about 400 m for a U-turn $location', async ({ startM }) => {
    const start: GridPoint = [startM, 0];

    const result = await measureTrace(
      createTrace(listDrivenPositions([start, [startM + 200, 0], start])),
    );

    expect(Math.abs(result!.distanceM - 400)).toBeLessThan(20);
  });

  it('fault case 29: bills about 6 km for a round trip when matching fails', async () => {
    const positions = listDrivenPositions([ORIGIN, [2000, 0], [2000, 1000], [0, 1000], ORIGIN]);
    const matchTrace = () => Promise.reject(new Error('Routing is unavailable'));

    const result = await measureTrace(createTrace(positions), { matchTrace });

    expect(result).toMatchObject({ distanceM: expect.closeTo(6000, -2), source: 'rawTrace' });
  });

  it('refuses a match that has lost half of the trace', async () => {
    const matchTrace = async () => createRoadPath(KILOMETRE_POSITIONS.slice(10));

    const result = await measureTrace(createTrace(KILOMETRE_POSITIONS), { matchTrace });

    expect(result).toMatchObject({ distanceM: 1000, source: 'rawTrace' });
  });
});

import type { Position } from '@pertinho/shared';
import { sumBy } from 'es-toolkit';
import { describe, expect, inject, it } from 'vitest';
import {
  createTrace,
  listDrivenPositions,
  listStationaryPositions,
  type GridPoint,
} from '../../../test/traceFactories';
import { createValhallaEngine } from '../../adapters/valhalla/valhallaEngine';
import { observeLeg } from './speedObservation';

const START: GridPoint = [0, 0];
const END: GridPoint = [1000, 0];
const POSITIONS = listDrivenPositions([START, END]);
const valhallaEngine = createValhallaEngine(inject('tilesDirectory'));

function observePositions(positions: Position[], routingEngine = valhallaEngine) {
  return observeLeg(routingEngine, inject('cityId'), createTrace(positions));
}

/** Returns the observed time beyond that of driving the observed steps at 10 m/s. */
async function measureDelayS(positions: Position[]): Promise<number> {
  const { steps } = (await observePositions(positions))!;
  return sumBy(steps, (step) => step.durationS - step.lengthM / 10);
}

describe('observeLeg', () => {
  it('times each step of the road driven', async () => {
    const observation = await observePositions(POSITIONS);

    const speedsMps = observation!.steps.map((step) => Math.round(step.lengthM / step.durationS));

    expect(speedsMps.length).toBeGreaterThan(95);
    expect(new Set(speedsMps)).toEqual(new Set([10]));
  });

  it.each([
    { stopS: 90, expectedS: 90 },
    { stopS: 125, expectedS: 0 },
  ])('counts $expectedS s of a stop of $stopS s', async ({ stopS, expectedS }) => {
    const positions = POSITIONS.toSpliced(11, 0, ...listStationaryPositions([500, 0], stopS));

    expect(await measureDelayS(positions)).toBeCloseTo(expectedS, -1);
  });

  it('leaves out the waits before departure and after arrival', async () => {
    const [before, after] = [listStationaryPositions(START, 60), listStationaryPositions(END, 60)];

    expect(await measureDelayS([...before, ...POSITIONS, ...after])).toBeCloseTo(0, -1);
  });

  it('learns nothing from a trace with a mocked sample', async () => {
    const mockedPosition = { ...POSITIONS[3]!, isMocked: true };

    expect(await observePositions(POSITIONS.with(3, mockedPosition))).toBeNull();
  });

  it('learns nothing where the map has no road', async () => {
    const positions = POSITIONS.map(({ lat, lng }) => ({ lat: lat + 1, lng }));

    expect(await observePositions(positions)).toMatchObject({ steps: [], arrival: { steps: [] } });
  });

  it('rejects when routing is unavailable, so that the job retries', async () => {
    const matchTrace = () => Promise.reject(new Error('Routing is unavailable'));

    const observation = observePositions(POSITIONS, { ...valhallaEngine, matchTrace });

    await expect(observation).rejects.toThrow('Routing is unavailable');
  });
});

import { getBearingAtOffset, listLinePositions } from '@pertinho/shared';
import { describe, expect, inject, it } from 'vitest';
import { getTestPosition } from '../../../test/testCity';
import {
  TRACE_START_MS,
  createGridLine,
  createRoadPath,
  createTrace,
  listDrivenPositions,
  type GridPoint,
} from '../../../test/traceFactories';
import { createValhallaEngine } from '../../adapters/valhalla/valhallaEngine';
import { NO_LEARNED_SPEEDS } from './learnedSpeeds';
import { planLikelyRoute } from './routeChoice';
import { observeLeg } from './speedObservation';
import { addObservation } from './speedUpdates';

const ORIGIN: GridPoint = [0, 0];
const TARGET: GridPoint = [700, 200];
const FROM_WEST: GridPoint[] = [ORIGIN, [0, 200], TARGET];
const FROM_EAST: GridPoint[] = [ORIGIN, [800, 0], [800, 200], TARGET];
const PASSING_WESTWARDS = [1400, 0].map((eastM): GridPoint => [eastM, 200]);
const cityId = inject('cityId');
const valhallaEngine = createValhallaEngine(inject('tilesDirectory'));

async function planAfterRides(rides: GridPoint[][], routingEngine = valhallaEngine) {
  let speeds = NO_LEARNED_SPEEDS;
  for (const waypoints of rides) {
    const trace = createTrace(listDrivenPositions(waypoints));
    speeds = addObservation(speeds, (await observeLeg(valhallaEngine, cityId, trace))!);
  }
  const city = { routingEngine, cityId, loadSpeeds: async () => speeds };
  const [origin, target] = [getTestPosition(...ORIGIN), getTestPosition(...TARGET)];
  return planLikelyRoute(city, origin, target, TRACE_START_MS);
}

describe('choice among the options', () => {
  const findRouteOptions = async () =>
    [FROM_WEST, FROM_EAST].map((waypoints) =>
      createRoadPath(listLinePositions(createGridLine(waypoints))),
    );

  it('takes the fastest in a new city', async () => {
    const route = await planAfterRides([], { ...valhallaEngine, findRouteOptions });

    expect(route.distanceM).toBe(900);
  });

  it('takes a slightly longer one that drivers use', async () => {
    const rides = Array(3).fill(FROM_EAST.slice(0, -1));

    const route = await planAfterRides(rides, { ...valhallaEngine, findRouteOptions });

    expect(route.distanceM).toBe(1100);
  });
});

describe('direction of arrival', () => {
  const singleOptionEngine: typeof valhallaEngine = {
    ...valhallaEngine,
    findRouteOptions: async (...request) => [await valhallaEngine.findRoute(...request)],
  };

  it.each([
    { history: 'no ride', rides: [], expectedDeg: 90 },
    {
      history: 'most arrivals from the east',
      rides: [FROM_EAST, FROM_EAST, FROM_WEST],
      expectedDeg: 270,
    },
    {
      history: 'most arrivals from the west',
      rides: [FROM_WEST, FROM_WEST, FROM_EAST],
      expectedDeg: 90,
    },
    {
      history: '2 passes, both westwards',
      rides: Array(2).fill(PASSING_WESTWARDS),
      expectedDeg: 90,
    },
    {
      history: '8 passes, all westwards',
      rides: Array(8).fill(PASSING_WESTWARDS),
      expectedDeg: 270,
    },
  ])('is $expectedDeg after $history', async ({ rides, expectedDeg }) => {
    const { line } = await planAfterRides(rides, singleOptionEngine);

    expect(getBearingAtOffset(line, line.lengthM)).toBeCloseTo(expectedDeg, -1);
  });
});

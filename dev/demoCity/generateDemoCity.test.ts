import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildRoutingTiles } from '@pertinho/api/src/adapters/valhalla/routingTiles';
import { createValhallaEngine } from '@pertinho/api/src/adapters/valhalla/valhallaEngine';
import { getDistanceM } from '@pertinho/shared';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { DEMO_CITY, LANDMARKS } from './cityPlan';
import { generateDemoCity } from './generateDemoCity';
import { getLatticePosition } from './lattice';

const ONE_WAY_DETOUR_M = 600;
const SQUARE = { lat: DEMO_CITY.centerLat, lng: DEMO_CITY.centerLng };

const workDirectory = await mkdtemp(join(tmpdir(), 'pertinho-demo-'));
const cityDirectory = join(workDirectory, 'demo');
const routingEngine = createValhallaEngine(workDirectory);

beforeAll(async () => {
  await generateDemoCity(cityDirectory);
  await buildRoutingTiles(join(cityDirectory, 'map.osm.pbf'), join(cityDirectory, 'routing'));
});
afterAll(() => rm(workDirectory, { recursive: true }));

it.each(['map.osm.pbf', 'addresses.csv'])('writes the same %s on every run', async (fileName) => {
  const secondDirectory = join(workDirectory, 'second');

  await generateDemoCity(secondDirectory);

  const expectedContent = await readFile(join(cityDirectory, fileName), 'base64');
  expect(await readFile(join(secondDirectory, fileName), 'base64')).toBe(expectedContent);
});

it.each(LANDMARKS)('has a direct drive from the square to %s', async (_name, _tags, point) => {
  const landmark = getLatticePosition(point);

  const route = await routingEngine.findRoute('demo', SQUARE, landmark);

  expect(route.line.lengthM).toBeLessThan(1.5 * getDistanceM(SQUARE, landmark) + ONE_WAY_DETOUR_M);
});

import { join } from 'node:path';
import { encodePolyline, getBearingAtOffset, listLinePositions } from '@pertinho/shared';
import { describe, expect, inject, it } from 'vitest';
import { writeCityDirectory } from '../../../test/cityDirectoryWriter';
import { TEST_CITY, getTestPosition } from '../../../test/testCity';
import { RoutingError } from '../routingEngine';
import { buildRoutingTiles } from './routingTiles';
import { createValhallaEngine } from './valhallaEngine';

const ORIGIN = getTestPosition(100, 0);
const TARGET = getTestPosition(900, 0);
const OFF_MAP = getTestPosition(0, 3600);
const cityId = inject('cityId');
const engine = createValhallaEngine(inject('tilesDirectory'));

/** Builds a city with a street of 2 km and a faster bypass of 4 km, and returns its id. */
async function createBypassCity() {
  const [entry, exit] = [getTestPosition(200, 0), getTestPosition(2200, 0)];
  const street = [getTestPosition(0, 0), entry, exit, getTestPosition(2400, 0)];
  const bypass = [entry, getTestPosition(200, 1000), getTestPosition(2200, 1000), exit];
  const ways = [
    { positions: street, tags: { highway: 'residential' } },
    { positions: bypass, tags: { highway: 'trunk' } },
  ];
  const directory = join(inject('tilesDirectory'), 'bypass');
  await writeCityDirectory(directory, { city: TEST_CITY, map: { nodes: [], ways } });
  await buildRoutingTiles(join(directory, 'map.osm.pbf'), join(directory, 'routing'));
  return 'bypass';
}

describe('findRoute', () => {
  it('follows the streets', async () => {
    const { line } = await engine.findRoute(cityId, ORIGIN, getTestPosition(600, 500));

    expect(line.lengthM).toBeCloseTo(1000, -1);
  });

  it('times each position at a residential speed', async () => {
    const { line, elapsedTimesS } = await engine.findRoute(cityId, ORIGIN, TARGET);

    const speedsMps = line.offsetsM
      .map((offsetM, index) => offsetM / elapsedTimesS[index]!)
      .slice(1);

    expect(Math.min(...speedsMps)).toBeGreaterThan(5);
    expect(Math.max(...speedsMps)).toBeLessThan(12);
  });

  it("starts in the vehicle's direction", async () => {
    const { line } = await engine.findRoute(cityId, { ...ORIGIN, headingDeg: 270 }, TARGET);

    expect(getBearingAtOffset(line, 0)).toBeCloseTo(270, -1);
  });

  it('drops the heading of a vehicle that is far from any road', async () => {
    const origin = { ...getTestPosition(100, 60), headingDeg: 270 };

    const { line } = await engine.findRoute(cityId, origin, TARGET);

    expect(line.lengthM).toBeCloseTo(800, -1);
  });

  it('returns a path of no length for equal ends', async () => {
    const { line } = await engine.findRoute(cityId, ORIGIN, ORIGIN);

    expect(line.lengthM).toBe(0);
  });

  it('rejects an end over 500 m from a road', async () => {
    const route = engine.findRoute(cityId, ORIGIN, OFF_MAP);

    await expect(route).rejects.toEqual(new RoutingError('noRoadNearby'));
  });
});

describe('findRouteOptions', () => {
  it('prefers a street to a faster bypass of twice its length', async () => {
    const bypassCityId = await createBypassCity();

    const [path] = await engine.findRouteOptions(bypassCityId, ORIGIN, getTestPosition(2300, 0));

    expect(path!.line.lengthM).toBeCloseTo(2200, -1);
  });

  it('returns three different routes across the grid', async () => {
    const paths = await engine.findRouteOptions(cityId, ORIGIN, getTestPosition(1500, 1400));

    expect(new Set(paths.map(({ line }) => encodePolyline(listLinePositions(line)))).size).toBe(3);
  });
});

describe('findApproaches', () => {
  it('returns a path per origin, in order', async () => {
    const paths = await engine.findApproaches(cityId, [ORIGIN, getTestPosition(700, 0)], TARGET);

    expect(paths.map((path) => Math.round(path!.line.lengthM))).toEqual([800, 200]);
  });
});

describe('matchTrace', () => {
  it('moves positions beside a street onto it', async () => {
    const positions = [50, 100, 150, 250, 300].map((eastM) => getTestPosition(eastM, 12));

    const { line } = await engine.matchTrace(cityId, positions);

    expect(listLinePositions(line).at(-1)?.lat).toBeCloseTo(ORIGIN.lat, 5);
  });
});

import { encodePolyline, getBearingAtOffset } from '@pertinho/shared';
import { describe, expect, inject, it } from 'vitest';
import { getTestPosition } from '../../../test/testCity';
import { RoutingError } from '../routingEngine';
import { createValhallaEngine } from './valhallaEngine';

const ORIGIN = getTestPosition(100, 0);
const TARGET = getTestPosition(900, 0);
const OFF_MAP = getTestPosition(0, 3600);
const cityId = inject('cityId');
const engine = createValhallaEngine(inject('tilesDirectory'));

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
  it('returns three different routes across the grid', async () => {
    const paths = await engine.findRouteOptions(cityId, ORIGIN, getTestPosition(1500, 1400));

    expect(new Set(paths.map(({ line }) => encodePolyline(line.positions))).size).toBe(3);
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

    expect(line.positions.at(-1)?.lat).toBeCloseTo(ORIGIN.lat, 5);
  });
});

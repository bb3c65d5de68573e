import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { TrackingRoute, TrackingUpdate } from '../contracts/tracking';
import { encodePolyline, getDistanceM, getTurnDeg, movePosition } from './geometry';
import {
  estimateMarkerPosition,
  isMarkerAtRest,
  updateMarker,
  type MarkerPosition,
  type MarkerState,
} from './marker';
import {
  createRouteLine,
  getPositionAtOffset,
  listLinePositions,
  projectOntoLine,
} from './routeLine';

const FRAME_INTERVAL_MS = 100;
const START = { lat: -17.8, lng: -50.9 };
const CORNER = movePosition(START, 130, 90);
const LINE = createRouteLine([START, CORNER, movePosition(CORNER, 870, 0)]);
const ROUTE: TrackingRoute = {
  id: 1,
  leg: 'pickup',
  polyline: encodePolyline(listLinePositions(LINE)),
  lengthM: 1000,
};
const STATIONARY = { speedMps: 0, forecastM: [] };
const OFF_ROUTE = { offsetM: null, forecastM: undefined };

/** By default, the vehicle has driven the route at 10 m/s since time 0. */
function createUpdate(timeS: number, fields: Partial<TrackingUpdate> = {}): TrackingUpdate {
  const offsetM = fields.offsetM ?? timeS * 10;
  return {
    ...getPositionAtOffset(LINE, offsetM),
    ts: timeS * 1000,
    accuracyM: 8,
    speedMps: 10,
    headingDeg: 90,
    routeId: ROUTE.id,
    offsetM,
    forecastM: [20, 40, 60, 80],
    etaS: 100,
    ...fields,
  };
}

/** Delivers each update at its own time, and returns the frames up to `endS`. */
function renderFrames(updates: TrackingUpdate[], endS: number, routes = [ROUTE]): MarkerPosition[] {
  const frames = [];
  let state: MarkerState | null = null;
  for (let nowMs = updates[0]!.ts; nowMs <= endS * 1000; nowMs += FRAME_INTERVAL_MS) {
    for (const update of updates.filter(({ ts }) => ts === nowMs)) {
      const route = routes.find(({ id }) => id === update.routeId) ?? ROUTE;
      state = updateMarker(state, update, route, nowMs);
    }
    frames.push(estimateMarkerPosition(state!, nowMs));
  }
  return frames;
}

function mapPairs<Item>(items: Item[], getChange: (from: Item, to: Item) => number): number[] {
  return items.slice(1).map((item, index) => getChange(items[index]!, item));
}

function listSpeedsMps(frames: MarkerPosition[]): number[] {
  return mapPairs(frames, (from, to) => (getDistanceM(from, to) * 1000) / FRAME_INTERVAL_MS);
}

function listAdvancesM(frames: MarkerPosition[]): number[] {
  return mapPairs(frames, (from, to) => to.offsetM! - from.offsetM!);
}

describe('prediction', () => {
  it('draws a late update where the vehicle is now', () => {
    const state = updateMarker(null, createUpdate(0), ROUTE, 3_000);

    expect(estimateMarkerPosition(state, 3_000).offsetM).toBeCloseTo(30);
  });

  it('keeps pace with a vehicle at a steady speed', () => {
    const frames = renderFrames([createUpdate(0), createUpdate(5)], 9);

    expect(frames.at(-1)?.offsetM).toBeCloseTo(90, 0);
  });

  it('ends about 8 s of driving after the last sample', () => {
    const frames = renderFrames([createUpdate(0)], 25);

    expect(frames.at(-1)?.offsetM).toBeCloseTo(80, -1);
  });

  it('is at rest by the time the position is stale', () => {
    const state = updateMarker(null, createUpdate(0), ROUTE, 0);

    expect([7_000, 12_000].map((nowMs) => isMarkerAtRest(state, nowMs))).toEqual([false, true]);
  });

  it('stops at the end of the route', () => {
    const frames = renderFrames([createUpdate(97)], 110);

    expect(frames.at(-1)?.offsetM).toBeCloseTo(1000, 0);
  });
});

describe('a corner with gaps of 5, 5, 8, 2 and 5 s', () => {
  const updates = [0, 5, 10, 18, 20, 25].map((timeS) => createUpdate(timeS));
  const frames = renderFrames(updates, 28);

  it('fault case 25: stays on the road', () => {
    const distancesM = frames.map((frame) => projectOntoLine(LINE, frame).distanceM);

    expect(Math.max(...distancesM)).toBeLessThan(1);
  });

  it('fault case 25: neither stops nor jumps', () => {
    const speedsMps = listSpeedsMps(frames);

    expect(Math.min(...speedsMps)).toBeGreaterThan(4);
    expect(Math.max(...speedsMps)).toBeLessThan(14);
  });

  it('turns gradually', () => {
    const turnsDeg = mapPairs(frames, (from, to) => getTurnDeg(from.headingDeg, to.headingDeg));

    expect(Math.max(...turnsDeg.map(Math.abs))).toBeLessThan(13);
  });
});

describe('corrections', () => {
  const stop = { ...STATIONARY, offsetM: 30 };

  it('changes speed gradually while catching up', () => {
    const frames = renderFrames([createUpdate(20), createUpdate(25, { offsetM: 300 })], 32);

    const changesMps = mapPairs(listSpeedsMps(frames), (from, to) => Math.abs(to - from));

    expect(Math.max(...changesMps)).toBeLessThan(1.3);
  });

  it('waits instead of reversing when it has overshot', () => {
    const frames = renderFrames([createUpdate(0), createUpdate(5, stop)], 15);

    expect(Math.min(...listAdvancesM(frames))).toBe(0);
  });

  it('returns slowly to a vehicle that is stationary for two samples', () => {
    const updates = [createUpdate(0), createUpdate(5, stop), createUpdate(10, stop)];

    const frames = renderFrames(updates, 30);

    expect(Math.min(...listAdvancesM(frames))).toBeCloseTo(-0.3);
    expect(frames.at(-1)?.offsetM).toBeCloseTo(30, 0);
  });

  it('moves onto a new route without a jump', () => {
    const sideStreet = [20, 500].map((northM) => movePosition(createUpdate(3), northM, 0));
    const newRoute = { ...ROUTE, id: 2, polyline: encodePolyline(sideStreet) };
    const update = createUpdate(5, { ...sideStreet[0], routeId: 2, offsetM: 0 });

    const frames = renderFrames([createUpdate(0), update], 11, [ROUTE, newRoute]);

    expect(Math.max(...listSpeedsMps(frames))).toBeLessThan(30);
    expect(projectOntoLine(createRouteLine(sideStreet), frames.at(-1)!).distanceM).toBeLessThan(1);
  });

  it.each([
    { cause: 'the vehicle is off the route', fields: OFF_ROUTE },
    { cause: "the viewer lacks the update's route", fields: { routeId: 2 } },
  ])('shows the measured position when $cause', ({ fields }) => {
    const update = createUpdate(5, { ...fields, ...movePosition(START, 70, 150) });

    const frames = renderFrames([createUpdate(0), update], 12);

    expect(getDistanceM(frames.at(-1)!, update)).toBeLessThan(1);
  });

  it('fault case 31: does not replay the 60 s that it missed', () => {
    const frames = renderFrames([createUpdate(0), createUpdate(60, { offsetM: 180 })], 60);

    expect(frames.at(-1)?.offsetM).toBe(180);
  });
});

describe('heading off the route', () => {
  const createTurn = (fromDeg: number, toDeg: number | null) => [
    createUpdate(0, { ...OFF_ROUTE, headingDeg: fromDeg }),
    createUpdate(5, { ...OFF_ROUTE, ...START, headingDeg: toDeg }),
  ];

  it('fault case 21: turns 20 degrees through north from 350 to 10', () => {
    const frames = renderFrames(createTurn(350, 10), 7);

    const offsetsFromNorthDeg = frames.map(({ headingDeg }) => getTurnDeg(0, headingDeg));

    expect(Math.max(...offsetsFromNorthDeg.map(Math.abs))).toBeCloseTo(10);
    expect(frames.at(-1)?.headingDeg).toBeCloseTo(10);
  });

  it('fault case 21: is held when an update has none', () => {
    expect(renderFrames(createTurn(160, null), 7).at(-1)?.headingDeg).toBe(160);
  });
});

it('fault case 22: never moves back for any order of updates with duplicates', () => {
  const updates = [0, 5, 10, 15, 20, 25].map((timeS) => createUpdate(timeS));
  const deliveries = fc.array(fc.constantFrom(...updates), { minLength: 2, maxLength: 20 });

  const property = fc.property(deliveries, (deliveredUpdates) => {
    let state: MarkerState | null = null;
    const frames = deliveredUpdates.map((update, index) => {
      const nowMs = 25_000 + index * 1000;
      state = updateMarker(state, update, ROUTE, nowMs);
      return estimateMarkerPosition(state, nowMs);
    });

    expect(Math.min(...listAdvancesM(frames))).toBeGreaterThanOrEqual(0);
  });

  fc.assert(property, { seed: 22 });
});

import {
  getConnectionState,
  getDistanceM,
  listLinePositions,
  type LocationSample,
  type Position,
  type TrackingRoute,
  type TrackingUpdate,
} from '@pertinho/shared';
import { describe, expect, it, vi } from 'vitest';
import { FakeClock } from '../../../test/fakes';
import { getTestPosition } from '../../../test/testCity';
import {
  TRACE_START_MS,
  createGridLine,
  createRoadPath,
  createTrace,
  listDrivenPositions,
  listStationaryPositions,
  type GridPoint,
} from '../../../test/traceFactories';
import type { RouteEnd } from '../../adapters/routingEngine';
import { NO_LEARNED_SPEEDS } from '../eta/learnedSpeeds';
import { splitIntoSteps } from '../eta/roadSegments';
import { estimateRoute } from '../eta/routeEstimate';
import { RideTracker } from './rideTracker';

const ORIGIN: GridPoint = [0, 0];
const TARGET: GridPoint = [2000, 0];

function planThrough(waypoints: GridPoint[]) {
  const positions = listLinePositions(createGridLine(waypoints));
  const path = splitIntoSteps(createRoadPath(positions));
  return estimateRoute(path, NO_LEARNED_SPEEDS, positions[0]!, TRACE_START_MS);
}

function listEastwardPositions(endM: number, speedMps?: number): Position[] {
  return listDrivenPositions([ORIGIN, [endM, 0]], speedMps);
}

/** Starts a pickup leg whose router always answers with the road through `waypoints`. */
function startTracker(waypoints = [ORIGIN, TARGET]) {
  const clock = new FakeClock(TRACE_START_MS);
  const samples: LocationSample[] = [];
  const updates: TrackingUpdate[] = [];
  const routes: TrackingRoute[] = [];
  const options = {
    clock,
    planRoute: vi.fn(async (_origin: RouteEnd) => planThrough(waypoints)),
    onRoute: (route: TrackingRoute) => routes.push(route),
    onUpdate: (update: TrackingUpdate) => updates.push(update),
    onRoutingError() {},
  };
  const tracker = new RideTracker(options);
  tracker.startLeg('pickup', getTestPosition(...waypoints.at(-1)!));

  /** Returns the latest update. */
  async function sendPositions(positions: Omit<LocationSample, 'ts'>[]): Promise<TrackingUpdate> {
    for (const sample of createTrace(positions, clock.getNowMs() + 5_000)) {
      clock.advanceTime(5_000);
      samples.push(sample);
      tracker.addSample(sample);
      await tracker.waitForRouting();
    }
    return tracker.getUpdate()!;
  }
  return { ...options, tracker, samples, updates, routes, sendPositions };
}

describe('route progress', () => {
  it('makes no routing call while the vehicle stays on the route', async () => {
    const waypoints: GridPoint[] = [ORIGIN, [420, 0], [420, 230], [900, 230]];
    const { sendPositions, planRoute } = startTracker(waypoints);

    await sendPositions(listDrivenPositions(waypoints));

    expect(planRoute).toHaveBeenCalledOnce();
  });

  it('fault case 26: does not skip to the return carriageway 15 m away', async () => {
    const { sendPositions, updates } = startTracker([ORIGIN, [500, 0], [500, 15], [0, 15]]);
    const eastOffsetsM = [0, 50, 100, 150, 200, 250, 300, 350, 400, 450, 480];

    await sendPositions(eastOffsetsM.map((eastM) => getTestPosition(eastM, 12)));

    expect(updates.slice(1).map((update) => update.offsetM)).toEqual(eastOffsetsM);
  });

  it('fault case 26: follows the return carriageway after the turn', async () => {
    const { sendPositions } = startTracker([ORIGIN, [500, 0], [500, 15], [0, 15]]);

    const update = await sendPositions(listDrivenPositions([ORIGIN, [500, 0], [300, 0]]));

    expect(update.offsetM).toBe(715);
  });

  it('fault case 26: reroutes within three samples on a parallel street 200 m away', async () => {
    const { sendPositions, planRoute } = startTracker();
    await sendPositions(listEastwardPositions(200));

    await sendPositions([250, 300, 350].map((eastM) => getTestPosition(eastM, 200)));

    expect(planRoute.mock.calls[1]?.[0].lat).toBe(getTestPosition(0, 200).lat);
  });

  it('fault case 26: does not reroute for a steady 25 m beside the line', async () => {
    const { sendPositions, planRoute } = startTracker();
    await sendPositions(listEastwardPositions(100));

    await sendPositions([150, 200, 250, 300, 350].map((eastM) => getTestPosition(eastM, 25)));

    expect(planRoute).toHaveBeenCalledOnce();
  });

  it('reroutes at the first sample after a turn into a side street', async () => {
    const { sendPositions, planRoute } = startTracker();

    await sendPositions(listDrivenPositions([ORIGIN, [220, 0], [220, 30]]));

    expect(planRoute).toHaveBeenCalledTimes(2);
  });

  it('plans no further route for a vehicle parked away from the road', async () => {
    const { sendPositions, planRoute } = startTracker();

    await sendPositions(listStationaryPositions([0, 90], 120));

    expect(planRoute).toHaveBeenCalledOnce();
  });

  it('fault case 28: discards a pickup route that arrives after Start', async () => {
    const { tracker, routes } = startTracker();
    tracker.addSample({ ...getTestPosition(0, 0), ts: TRACE_START_MS });

    tracker.startLeg('destination', getTestPosition(0, 2000));
    await tracker.waitForRouting();

    expect(routes.map((route) => route.leg)).toEqual(['destination']);
  });

  it('fault case 29: emits measured positions while routing fails', async () => {
    const { sendPositions, planRoute } = startTracker();
    planRoute.mockRejectedValue(new Error('Routing is unavailable'));

    const update = await sendPositions(listEastwardPositions(500));

    expect(update).toMatchObject({
      lng: expect.closeTo(getTestPosition(500, 0).lng, 6),
      etaS: null,
    });
  });

  it('gives the same update after a rebuild from the saved route and the trace', async () => {
    const original = startTracker();
    await original.sendPositions(listEastwardPositions(400, 4));
    original.planRoute.mockResolvedValue(planThrough([[400, 40], [400, 900], TARGET]));
    const update = await original.sendPositions(
      [50, 100, 150, 200].map((northM) => getTestPosition(400, northM)),
    );

    const savedRoute = JSON.parse(JSON.stringify(original.tracker.getSavedRoute()));
    const rebuilt = new RideTracker({ ...original, savedRoute, recentSamples: original.samples });

    expect(rebuilt.getUpdate()).toEqual(update);
  });
});

describe('bad samples', () => {
  const inaccuratePosition = { ...getTestPosition(450, 400), accuracyM: 500 };

  it('fault case 17: does not move for one sample 3 km away', async () => {
    const { sendPositions } = startTracker();
    const update = await sendPositions(listEastwardPositions(200));

    expect(await sendPositions([getTestPosition(250, 3000)])).toBe(update);
  });

  it('fault case 17: shows the vehicle after three samples when the first was wrong', async () => {
    const { sendPositions } = startTracker();

    const update = await sendPositions([getTestPosition(0, 3000), ...listEastwardPositions(100)]);

    expect(getDistanceM(update, getTestPosition(100, 0))).toBeCloseTo(0);
    expect(update.speedMps).toBe(0);
  });

  it('fault case 18: ignores an inaccurate sample among good ones', async () => {
    const { sendPositions } = startTracker();
    const update = await sendPositions(listEastwardPositions(400));

    expect(await sendPositions([inaccuratePosition])).toBe(update);
  });

  it('fault case 18: is lowAccuracy after a minute of inaccurate samples', async () => {
    const { sendPositions, clock } = startTracker();
    await sendPositions(listEastwardPositions(400));

    const update = await sendPositions(Array(12).fill(inaccuratePosition));

    const state = getConnectionState({ update, isClientConnected: true }, clock.getNowMs());
    expect(state).toBe('lowAccuracy');
  });

  it('fault case 18: keeps the route and an ETA through inaccurate samples', async () => {
    const { sendPositions } = startTracker();
    const { routeId, etaS } = await sendPositions(listEastwardPositions(400));

    const update = await sendPositions(Array(12).fill(inaccuratePosition));

    expect(update).toMatchObject({ routeId, etaS });
  });

  it('fault case 18: lowers the ETA as inaccurate samples near the target', async () => {
    const { sendPositions, updates } = startTracker();
    const positions = listEastwardPositions(1900);

    const update = await sendPositions(
      positions.map((position) => ({ ...position, accuracyM: 200 })),
    );

    expect(update.etaS).toBeLessThan(updates[1]!.etaS! / 4);
  });
});

describe('motion', () => {
  it('fault case 21: holds the heading while stationary', async () => {
    const { sendPositions, updates } = startTracker([ORIGIN, [0, 2000]]);
    await sendPositions(listDrivenPositions([ORIGIN, [0, 100]]));
    const headingsDeg = [90, -1, 160, null];

    await sendPositions(
      listStationaryPositions([0, 100], 20).map((position, index) => ({
        ...position,
        speedMps: 0,
        headingDeg: headingsDeg[index],
      })),
    );

    expect(updates.slice(-4).map((update) => update.headingDeg)).toEqual([0, 0, 0, 0]);
  });

  it('fault case 19: forecasts no motion for a stationary receiver with noise', async () => {
    const { sendPositions, updates } = startTracker();
    await sendPositions(listEastwardPositions(100));

    await sendPositions(listStationaryPositions([100, 0], 300));

    expect(updates.slice(-60).flatMap((update) => update.forecastM)).toEqual([]);
  });

  it.each([
    { reportedMps: 14, expectedMps: 14 },
    { reportedMps: -1, expectedMps: 10 },
    { reportedMps: 900, expectedMps: 10 },
  ])('takes $expectedMps m/s if the phone reports $reportedMps at 10 m/s', async (testCase) => {
    const { sendPositions } = startTracker();
    await sendPositions(listEastwardPositions(100));

    const update = await sendPositions([
      { ...getTestPosition(150, 0), speedMps: testCase.reportedMps },
    ]);

    expect(update.speedMps).toBe(testCase.expectedMps);
  });

  it('forecasts a steady speed on a straight road', async () => {
    const update = await startTracker().sendPositions(listEastwardPositions(200));

    expect(update.forecastM).toEqual([20, 40, 60, 80]);
  });

  it('forecasts slowing down for a turn', async () => {
    const { sendPositions } = startTracker([ORIGIN, [230, 0], [230, 900]]);

    const update = await sendPositions(listEastwardPositions(200));

    expect(update.forecastM?.at(-1)).toBeLessThan(55);
  });

  it('forecasts a stop at the target', async () => {
    const { sendPositions } = startTracker([ORIGIN, [230, 0]]);

    const update = await sendPositions(listEastwardPositions(200));

    expect(update.forecastM?.at(-1)).toBe(30);
  });
});

describe('ETA', () => {
  it('is zero at the target', async () => {
    const update = await startTracker().sendPositions(listEastwardPositions(2000));

    expect(update.etaS).toBe(0);
  });

  it('is longer for a slow vehicle than for a fast one at the same place', async () => {
    const slowUpdate = await startTracker().sendPositions(listEastwardPositions(750, 5));
    const fastUpdate = await startTracker().sendPositions(listEastwardPositions(750, 15));

    expect(slowUpdate.etaS! / fastUpdate.etaS!).toBeGreaterThan(1.2);
  });

  it.each([
    { cause: 'a red light', waitS: 45, minRiseS: 0, maxRiseS: 15 },
    { cause: 'a traffic jam', waitS: 300, minRiseS: 60, maxRiseS: 180 },
  ])('rises $minRiseS to $maxRiseS s in $cause', async ({ waitS, minRiseS, maxRiseS }) => {
    const { sendPositions } = startTracker();
    const before = await sendPositions(listEastwardPositions(500));

    const after = await sendPositions(listStationaryPositions([500, 0], waitS));

    expect(after.etaS! - before.etaS!).toBeGreaterThan(minRiseS);
    expect(after.etaS! - before.etaS!).toBeLessThan(maxRiseS);
  });

  it('stays under a minute however long the vehicle waits at the target', async () => {
    const { sendPositions } = startTracker();
    await sendPositions(listEastwardPositions(2000));

    const update = await sendPositions(listStationaryPositions(TARGET, 1200));

    expect(update.etaS).toBeLessThan(60);
  });

  it('takes the time of a longer route only once the vehicle follows it', async () => {
    const { sendPositions, planRoute } = startTracker();
    const before = await sendPositions(listEastwardPositions(400));
    planRoute.mockResolvedValue(planThrough([[400, 50], [400, 2000], TARGET]));

    const rerouted = await sendPositions([getTestPosition(400, 50)]);
    const confirmed = await sendPositions([getTestPosition(400, 110), getTestPosition(400, 170)]);

    expect(rerouted.etaS).toBe(before.etaS! + 10);
    expect(confirmed.etaS).toBeGreaterThan(before.etaS! + 200);
  });
});

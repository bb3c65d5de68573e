import { describe, expect, it } from 'vitest';
import { getTestPosition } from '../../../test/testCity';
import { TRACE_START_MS, createRoadPath } from '../../../test/traceFactories';
import type { RoadPath } from '../../adapters/routingEngine';
import { NO_LEARNED_SPEEDS, type LearnedSpeeds } from './learnedSpeeds';
import { splitIntoSteps } from './roadSegments';
import { estimateRoute } from './routeEstimate';
import { addObservation } from './speedUpdates';
import { getTrafficPeriod } from './trafficPeriods';

const HOUR_MS = 60 * 60_000;
const WEST_END = getTestPosition(0, 0);
const EAST_END = getTestPosition(900, 0);
const STREET = createRoadPath([WEST_END, EAST_END]);
const OTHER_STREET = createRoadPath([getTestPosition(0, 200), getTestPosition(900, 200)]);

function estimateDurationS(path: RoadPath, speeds: LearnedSpeeds, nowMs = TRACE_START_MS): number {
  const movingOrigin = { ...WEST_END, headingDeg: 90 };
  return estimateRoute(splitIntoSteps(path), speeds, movingOrigin, nowMs).durationS;
}

function getLearnedRatio(path: RoadPath, speeds: LearnedSpeeds, nowMs?: number): number {
  return estimateDurationS(path, speeds, nowMs) / estimateDurationS(path, NO_LEARNED_SPEEDS);
}

/** Adds rides along `STREET` that take `timeRatio` times the default estimate. */
function learnRides(
  { rideCount = 1, timeRatio = 1, startMs = TRACE_START_MS },
  speeds = NO_LEARNED_SPEEDS,
): LearnedSpeeds {
  const observation = {
    period: getTrafficPeriod(WEST_END, startMs),
    steps: splitIntoSteps(STREET).steps.map((step) => ({
      ...step,
      durationS: step.defaultDurationS * timeRatio,
    })),
    arrival: { steps: [], headingDeg: 0 },
  };
  return Array(rideCount).fill(observation).reduce(addObservation, speeds);
}

describe('in a city with no completed ride', () => {
  it("is well above the router's 90 s", () => {
    expect(estimateDurationS(STREET, NO_LEARNED_SPEEDS)).toBeGreaterThan(120);
  });

  it('gives 900 m from rest about 2 minutes, even on an avenue routed at 80 km/h', () => {
    const avenue = splitIntoSteps(createRoadPath([WEST_END, EAST_END], 22));

    const { durationS } = estimateRoute(avenue, NO_LEARNED_SPEEDS, WEST_END, TRACE_START_MS);

    expect(Math.round(durationS / 60)).toBe(2);
  });

  it('adds about 10 s for each traffic signal', () => {
    const durationS = estimateDurationS(
      { ...STREET, signalOffsetsM: [300, 600] },
      NO_LEARNED_SPEEDS,
    );

    expect(durationS - estimateDurationS(STREET, NO_LEARNED_SPEEDS)).toBeCloseTo(20, -1);
  });
});

describe('with learned speeds', () => {
  it('moves part of the way towards the time of one ride', () => {
    const ratio = getLearnedRatio(STREET, learnRides({ timeRatio: 2 }));

    expect(ratio).toBeGreaterThan(1.2);
    expect(ratio).toBeLessThan(1.7);
  });

  it('converges on the time of many rides', () => {
    const ratio = getLearnedRatio(STREET, learnRides({ rideCount: 40, timeRatio: 2 }));

    expect(Math.abs(ratio - 2)).toBeLessThan(0.1);
  });

  it("applies the city's factor to a street that no ride has driven", () => {
    const speeds = learnRides({ rideCount: 100, timeRatio: 1.3 });

    expect(getLearnedRatio(OTHER_STREET, speeds)).toBeCloseTo(1.3, 1);
  });

  it('learns each direction separately', () => {
    const speeds = learnRides({ rideCount: 5, timeRatio: 2 });

    const oppositeS = estimateDurationS(createRoadPath([EAST_END, WEST_END]), speeds);

    expect(oppositeS).toBe(estimateDurationS(OTHER_STREET, speeds));
  });

  it('forgets old rides', () => {
    const oldSpeeds = learnRides({ rideCount: 400, timeRatio: 2 });

    const speeds = learnRides({ rideCount: 200, timeRatio: 1 }, oldSpeeds);

    expect(getLearnedRatio(STREET, speeds)).toBeLessThan(1.1);
  });

  it.each([
    { otherTime: 'the same evening', shiftMs: 8 * HOUR_MS },
    { otherTime: 'the same hour on Saturday', shiftMs: 72 * HOUR_MS },
  ])('is longer in a slow period than on $otherTime', ({ shiftMs }) => {
    const startMs = TRACE_START_MS + shiftMs;
    let speeds = NO_LEARNED_SPEEDS;
    for (let dayIndex = 0; dayIndex < 60; dayIndex++) {
      speeds = learnRides({ timeRatio: 1.5 }, learnRides({ startMs }, speeds));
    }

    const ratio = getLearnedRatio(STREET, speeds) / getLearnedRatio(STREET, speeds, startMs);

    expect(ratio).toBeGreaterThan(1.2);
  });

  it.each([
    { street: 'the driven street', path: STREET, timeRatio: 100, min: 1, max: 2.5 },
    { street: 'the driven street', path: STREET, timeRatio: 0.01, min: 0.45, max: 1 },
    { street: 'another street', path: OTHER_STREET, timeRatio: 100, min: 1, max: 1.6 },
    { street: 'another street', path: OTHER_STREET, timeRatio: 0.01, min: 0.65, max: 1 },
  ])('clamps $street after rides of $timeRatio times the default', (testCase) => {
    const speeds = learnRides({ rideCount: 200, timeRatio: testCase.timeRatio });

    const ratio = getLearnedRatio(testCase.path, speeds);

    expect(ratio).toBeGreaterThan(testCase.min);
    expect(ratio).toBeLessThan(testCase.max);
  });
});

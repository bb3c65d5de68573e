import { describe, expect, it } from 'vitest';
import { createRouteLine, movePosition } from '../tracking';
import { createLocalUpdate } from './localUpdate';

const START = { lat: -17.8, lng: -50.9 };

function getPosition(eastM: number, northM: number) {
  return movePosition(movePosition(START, eastM, 90), northM, 0);
}

/** 500 m east, and back on a carriageway 15 m to the north. */
const line = createRouteLine([
  START,
  getPosition(500, 0),
  getPosition(500, 15),
  getPosition(0, 15),
]);

describe('createLocalUpdate', () => {
  it.each([
    {
      name: 'snaps a reading beside the route',
      northM: -10,
      speedMps: 10,
      headingDeg: 90,
      expectedOffsetM: 100,
    },
    {
      name: 'takes the carriageway that matches the heading',
      northM: 4,
      speedMps: 10,
      headingDeg: 270,
      expectedOffsetM: 915,
    },
    {
      name: 'keeps a stationary vehicle on its carriageway',
      northM: 10,
      speedMps: 0,
      headingDeg: 270,
      expectedOffsetM: 100,
    },
  ])('$name', ({ northM, speedMps, headingDeg, expectedOffsetM }) => {
    const sample = { ...getPosition(100, northM), ts: 0, speedMps, headingDeg };

    const update = createLocalUpdate(sample, { routeId: 1, line, offsetM: 90 });

    expect(update.offsetM).toBeCloseTo(expectedOffsetM, 0);
  });

  it.each([
    { name: 'on a parallel street', northM: -80, headingDeg: 90 },
    { name: 'against the direction of the route', northM: -25, headingDeg: 270 },
  ])('treats a vehicle $name as off the route', ({ northM, headingDeg }) => {
    const sample = { ...getPosition(100, northM), ts: 0, speedMps: 10, headingDeg };

    const update = createLocalUpdate(sample, { routeId: 1, line, offsetM: 90 });

    expect(update.offsetM).toBeNull();
  });

  it('reads the negative speed and heading of iOS as unknown', () => {
    const update = createLocalUpdate({ ...START, ts: 0, speedMps: -1, headingDeg: -1 }, null);

    expect(update).toMatchObject({ speedMps: 0, headingDeg: null });
  });
});

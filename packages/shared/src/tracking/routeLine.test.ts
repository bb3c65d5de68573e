import { describe, expect, it } from 'vitest';
import { getDistanceM, movePosition } from './geometry';
import {
  createRouteLine,
  getBearingAtOffset,
  getPositionAtOffset,
  getRemainingPositions,
  projectOntoLine,
} from './routeLine';

const START = { lat: -17.8, lng: -50.9 };
const CORNER = movePosition(START, 100, 90);
const END = movePosition(CORNER, 100, 0);
const LINE = createRouteLine([START, CORNER, CORNER, END]);

describe('a line 100 m east and 100 m north, with a repeated corner', () => {
  it.each([
    { offsetM: -5, expected: START },
    { offsetM: 130, expected: movePosition(CORNER, 30, 0) },
    { offsetM: 999, expected: END },
  ])('has the position at $offsetM m', ({ offsetM, expected }) => {
    expect(getDistanceM(getPositionAtOffset(LINE, offsetM), expected)).toBeCloseTo(0);
  });

  it.each([
    { offsetM: 50, expectedDeg: 90 },
    { offsetM: 100, expectedDeg: 45 },
    { offsetM: 200, expectedDeg: 0 },
  ])('has a bearing of $expectedDeg at $offsetM m', ({ offsetM, expectedDeg }) => {
    expect(getBearingAtOffset(LINE, offsetM)).toBeCloseTo(expectedDeg);
  });

  it('has 170 m left after 30 m', () => {
    expect(createRouteLine(getRemainingPositions(LINE, 30)).lengthM).toBeCloseTo(170);
  });

  it('has two positions left at its end', () => {
    expect(getRemainingPositions(LINE, LINE.lengthM)).toEqual([END, END]);
  });

  it('projects a position onto its nearest point', () => {
    const position = movePosition(movePosition(CORNER, 60, 0), 10, 90);

    const projection = projectOntoLine(LINE, position);

    expect(projection).toEqual({ offsetM: expect.closeTo(160), distanceM: expect.closeTo(10) });
  });

  it('projects only within the given offsets', () => {
    expect(projectOntoLine(LINE, START, { minOffsetM: 40 }).offsetM).toBe(40);
  });
});

describe('a line of one position', () => {
  it('projects every position onto that one', () => {
    const projection = projectOntoLine(createRouteLine([START]), CORNER);

    expect(projection).toEqual({ offsetM: 0, distanceM: expect.closeTo(100) });
  });
});

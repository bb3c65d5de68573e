import { describe, expect, it } from 'vitest';
import {
  decodePolyline,
  encodePolyline,
  getBearingDeg,
  getDistanceM,
  getTurnDeg,
} from './geometry';

describe('geometry', () => {
  it.each([
    { lat: 0, expectedM: 1113 },
    { lat: -30, expectedM: 965 },
  ])('measures 0.01° of longitude at latitude $lat as $expectedM m', ({ lat, expectedM }) => {
    expect(getDistanceM({ lat, lng: -51 }, { lat, lng: -51.01 })).toBeCloseTo(expectedM, 0);
  });

  it('gives west a bearing of 270', () => {
    expect(getBearingDeg({ lat: -17, lng: -51 }, { lat: -17, lng: -51.01 })).toBe(270);
  });

  it.each([
    { fromDeg: 350, toDeg: 10, expectedDeg: 20 },
    { fromDeg: 10, toDeg: 350, expectedDeg: -20 },
    { fromDeg: 90, toDeg: 260, expectedDeg: 170 },
  ])('turns from $fromDeg to $toDeg by $expectedDeg', ({ fromDeg, toDeg, expectedDeg }) => {
    expect(getTurnDeg(fromDeg, toDeg)).toBe(expectedDeg);
  });

  it('keeps six decimals through a polyline', () => {
    const positions = [
      { lat: -17.792301, lng: -50.919207 },
      { lat: 0.034934, lng: -51.069389 },
    ];

    expect(decodePolyline(encodePolyline(positions))).toEqual(positions);
  });
});

import { describe, expect, it } from 'vitest';
import { estimateRemainingS, getDisplayedMinutes } from './etaDisplay';

function listDisplayedMinutes(remainingTimesS: number[]): number[] {
  let minutes: number | null = null;
  return remainingTimesS.map((remainingS) => (minutes = getDisplayedMinutes(remainingS, minutes)));
}

describe('estimateRemainingS', () => {
  const update = { ts: 0, etaS: 300 };

  it('counts down between updates', () => {
    expect(estimateRemainingS(update, 4_000)).toBe(296);
  });

  it('keeps its value while the position is stale', () => {
    expect(estimateRemainingS(update, 29_000)).toBe(estimateRemainingS(update, 12_000));
  });

  it('is hidden after a location timeout', () => {
    expect(estimateRemainingS(update, 30_000)).toBeNull();
  });

  it('stops at zero', () => {
    expect(estimateRemainingS({ ts: 0, etaS: 3 }, 5_000)).toBe(0);
  });
});

describe('getDisplayedMinutes', () => {
  it('counts down to one minute', () => {
    expect(listDisplayedMinutes([180, 120, 60, 0])).toEqual([3, 2, 1, 1]);
  });

  it('does not flicker when the estimate crosses a rounding boundary repeatedly', () => {
    expect(listDisplayedMinutes([155, 145, 160, 140, 175, 148])).toEqual([3, 2, 2, 2, 2, 2]);
  });

  it('rises for a real delay', () => {
    expect(listDisplayedMinutes([120, 320])).toEqual([2, 5]);
  });
});

import { describe, expect, it } from 'vitest';
import { RATING_PERIOD_MS, canRateRide, canTransition } from './rideStatus';

describe('canTransition', () => {
  it.each(['requested', 'accepted', 'driver_arrived', 'in_progress'] as const)(
    'allows cancelling a ride that is %s',
    (status) => {
      expect(canTransition(status, 'cancelled')).toBe(true);
    },
  );

  it.each([
    ['completed', 'cancelled'],
    ['accepted', 'in_progress'],
    ['accepted', 'no_driver'],
    ['cancelled', 'accepted'],
  ] as const)('refuses %s to %s', (fromStatus, toStatus) => {
    expect(canTransition(fromStatus, toStatus)).toBe(false);
  });
});

describe('canRateRide', () => {
  it.each([
    [RATING_PERIOD_MS, true],
    [RATING_PERIOD_MS + 1, false],
  ])('for a ride completed %i ms ago returns %s', (nowMs, expectedResult) => {
    expect(canRateRide({ status: 'completed', endedAtMs: 0 }, nowMs)).toBe(expectedResult);
  });

  it('refuses a cancelled ride', () => {
    expect(canRateRide({ status: 'cancelled', endedAtMs: 0 }, 0)).toBe(false);
  });
});

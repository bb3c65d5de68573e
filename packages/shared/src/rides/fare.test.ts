import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateFareCents, getMaxFareCents } from './fare';

const rates = { baseCents: 400, perKmCents: 180, perMinCents: 30, minimumCents: 800 };

describe('calculateFareCents', () => {
  it('adds the base, distance and time amounts', () => {
    expect(calculateFareCents(rates, 5000, 600)).toBe(400 + 900 + 300);
  });

  it('charges the minimum for a short ride', () => {
    expect(calculateFareCents(rates, 500, 60)).toBe(800);
  });

  it.each([
    [608, 1600],
    [610, 1610],
  ])('rounds the fare of 5 km in %i s to %i centavos', (durationS, expectedCents) => {
    expect(calculateFareCents(rates, 5000, durationS)).toBe(expectedCents);
  });
});

describe('getMaxFareCents', () => {
  it('caps an estimate of R$ 10,30 at R$ 12,80', () => {
    expect(getMaxFareCents(1030)).toBe(1280);
  });

  it('never exceeds 125% of the estimate', () => {
    const property = fc.property(fc.nat(100_000), (estimatedFareCents) => {
      expect(getMaxFareCents(estimatedFareCents)).toBeLessThanOrEqual(estimatedFareCents * 1.25);
    });

    fc.assert(property, { seed: 1 });
  });
});

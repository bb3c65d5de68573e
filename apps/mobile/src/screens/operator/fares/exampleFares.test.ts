import { createFareRule } from '../../../../test/fixtures';
import { isFareUnusual } from './exampleFares';

it.each([
  { change: { perKmCents: 250 }, expected: false },
  { change: { perKmCents: 25_000 }, expected: true },
  { change: { perMinCents: 250 }, expected: true },
  { change: { minimumCents: 80_000 }, expected: true },
])('judges the change $change as unusual: $expected', ({ change, expected }) => {
  expect(isFareUnusual(createFareRule(change), createFareRule())).toBe(expected);
});

it.each([
  { rates: {}, expected: false },
  { rates: { perKmCents: 25_000 }, expected: true },
  { rates: { baseCents: 0, perKmCents: 0, perMinCents: 0, minimumCents: 0 }, expected: true },
])('judges a first rule with $rates as unusual: $expected', ({ rates, expected }) => {
  expect(isFareUnusual(createFareRule(rates), undefined)).toBe(expected);
});

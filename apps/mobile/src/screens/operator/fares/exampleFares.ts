import { calculateFareCents, type FareRates } from '@pertinho/shared';
import { formatDuration, preventUnitWrapping } from '../../../formatting/quantities';

interface ExampleRide {
  distanceM: number;
  durationS: number;
}

export const TYPICAL_RIDE: ExampleRide = { distanceM: 3_000, durationS: 8 * 60 };

export const EXAMPLE_RIDES: ExampleRide[] = [
  { distanceM: 1_000, durationS: 3 * 60 },
  TYPICAL_RIDE,
  { distanceM: 10_000, durationS: 20 * 60 },
];

const MIN_USUAL_FARE_CENTS = 3_00;
const MAX_USUAL_FARE_CENTS = 60_00;
const MAX_USUAL_CHANGE_RATIO = 2;

export function calculateExampleFareCents(rates: FareRates, ride: ExampleRide): number {
  return calculateFareCents(rates, ride.distanceM, ride.durationS);
}

export function formatExampleRide({ distanceM, durationS }: ExampleRide): string {
  return preventUnitWrapping(`${distanceM / 1000} km · ${formatDuration(durationS)}`);
}

/** Returns whether the fare of `TYPICAL_RIDE` suggests a typing error, such as 250 for 2,50. */
export function isFareUnusual(rates: FareRates, previousRates: FareRates | undefined): boolean {
  const fareCents = calculateExampleFareCents(rates, TYPICAL_RIDE);
  if (fareCents < MIN_USUAL_FARE_CENTS || fareCents > MAX_USUAL_FARE_CENTS) return true;
  if (!previousRates) return false;
  return (
    fareCents > calculateExampleFareCents(previousRates, TYPICAL_RIDE) * MAX_USUAL_CHANGE_RATIO
  );
}

import { calculateFareCents, type FareRates } from '@pertinho/shared';
import { formatDuration } from '../../../formatting/quantities';

interface SampleTrip {
  distanceM: number;
  durationS: number;
}

export const TYPICAL_TRIP: SampleTrip = { distanceM: 3_000, durationS: 8 * 60 };

export const SAMPLE_TRIPS: SampleTrip[] = [
  { distanceM: 1_000, durationS: 3 * 60 },
  TYPICAL_TRIP,
  { distanceM: 10_000, durationS: 20 * 60 },
];

const MIN_USUAL_FARE_CENTS = 3_00;
const MAX_USUAL_FARE_CENTS = 60_00;
const MAX_USUAL_CHANGE_RATIO = 2;

export function calculateSampleFareCents(rates: FareRates, trip: SampleTrip): number {
  return calculateFareCents(rates, trip.distanceM, trip.durationS);
}

export function formatSampleTrip({ distanceM, durationS }: SampleTrip): string {
  return `${distanceM / 1000} km · ${formatDuration(durationS)}`;
}

/** Returns whether the fare of `TYPICAL_TRIP` suggests a typing error, such as 250 for 2,50. */
export function isFareUnusual(rates: FareRates, previousRates: FareRates | undefined): boolean {
  const fareCents = calculateSampleFareCents(rates, TYPICAL_TRIP);
  if (fareCents < MIN_USUAL_FARE_CENTS || fareCents > MAX_USUAL_FARE_CENTS) return true;
  if (!previousRates) return false;
  return fareCents > calculateSampleFareCents(previousRates, TYPICAL_TRIP) * MAX_USUAL_CHANGE_RATIO;
}

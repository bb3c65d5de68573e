import type { LocationSample } from '@pertinho/shared';
import type { LocationObject } from 'expo-location';

export function toLocationSample({ coords, timestamp, mocked }: LocationObject): LocationSample {
  // Android reports an unknown heading as 0, which would turn a stationary vehicle north.
  const isHeadingUnknown = coords.heading === 0 && coords.speed === 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports fractions of a millisecond.
    ts: Math.round(timestamp),
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    headingDeg: isHeadingUnknown ? null : coords.heading,
    ...(mocked && { isMocked: true }),
  };
}

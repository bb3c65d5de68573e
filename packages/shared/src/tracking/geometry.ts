import polylineCodec from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';
import type { City } from '../contracts/cities';
import type { Position } from '../contracts/common';
import { interpolateValue } from './interpolation';

const POLYLINE_PRECISION = 6;
const RULERS_PER_DEGREE = 100;

export interface Displacement {
  eastM: number;
  northM: number;
}

// Creating a ruler costs more than using it, so each band of latitude shares one.
const rulersByBand = new Map<number, CheapRuler>();

function getRuler({ lat }: Position): CheapRuler {
  const band = Math.round(lat * RULERS_PER_DEGREE);
  let ruler = rulersByBand.get(band);
  if (!ruler) {
    ruler = new CheapRuler(band / RULERS_PER_DEGREE, 'meters');
    rulersByBand.set(band, ruler);
  }
  return ruler;
}

/** Returns the straight-line distance. The approximation is meant for distances within a region. */
export function getDistanceM(from: Position, to: Position): number {
  return getRuler(from).distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** Returns the equivalent angle from 0 up to 360. */
export function normalizeHeadingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the direction of travel, clockwise from north. */
export function getBearingDeg(from: Position, to: Position): number {
  return normalizeHeadingDeg(getRuler(from).bearing([from.lng, from.lat], [to.lng, to.lat]));
}

/** Returns the shorter turn between two headings, from -180 (left) up to 180 (right). */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeHeadingDeg(toDeg - fromDeg + 180) - 180;
}

export function getDisplacement(from: Position, to: Position): Displacement {
  const { kx, ky } = getRuler(from);
  return { eastM: (to.lng - from.lng) * kx, northM: (to.lat - from.lat) * ky };
}

export function movePosition(from: Position, distanceM: number, bearingDeg: number): Position {
  const [lng, lat] = getRuler(from).destination([from.lng, from.lat], distanceM, bearingDeg);
  return { lat, lng };
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: interpolateValue(from.lat, to.lat, fraction),
    lng: interpolateValue(from.lng, to.lng, fraction),
  };
}

export function isInsideCity(city: Pick<City, 'center' | 'radiusKm'>, position: Position): boolean {
  return getDistanceM(city.center, position) <= city.radiusKm * 1000;
}

export function encodePolyline(positions: readonly Position[]): string {
  return polylineCodec.encode(
    positions.map(({ lat, lng }) => [lat, lng]),
    POLYLINE_PRECISION,
  );
}

export function decodePolyline(polyline: string): Position[] {
  return polylineCodec.decode(polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

import type { Feature, FeatureCollection } from 'geojson';
import type { Category, Position } from '../contracts/common';
import { getMetersPerPixel } from './mapCamera';
import { MAP_COLORS, type MapFeatureKind, type SpriteName } from './mapLayers';

const DOT_STYLES = {
  origin: { color: MAP_COLORS.origin, hasHalo: false },
  target: { color: MAP_COLORS.active, hasHalo: false },
  ownPosition: { color: MAP_COLORS.ownPosition, hasHalo: true },
  alert: { color: MAP_COLORS.alert, hasHalo: true },
};

export type DotVariant = keyof typeof DOT_STYLES;

const VEHICLE_SCALES = { active: 1, inactive: 1, nearby: 0.72 };

export function toCoordinate({ lat, lng }: Position): [number, number] {
  return [lng, lat];
}

export function collectFeatures(features: (Feature | null)[]): FeatureCollection {
  return { type: 'FeatureCollection', features: features.filter((feature) => feature !== null) };
}

function createPointFeature(kind: MapFeatureKind, position: Position, properties: object): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinate(position) },
    properties: { kind, ...properties },
  };
}

export function createDotFeature(position: Position, variant: DotVariant): Feature {
  return createPointFeature('dot', position, DOT_STYLES[variant]);
}

export function createAccuracyFeature(position: Position, accuracyM: number): Feature {
  const radiusAtZoom0 = accuracyM / getMetersPerPixel({ center: position, zoom: 0 });
  return createPointFeature('accuracyCircle', position, { radiusAtZoom0 });
}

export function createVehicleFeature(
  vehicle: Position & { headingDeg: number; category: Category },
  variant: keyof typeof VEHICLE_SCALES,
): Feature {
  const shape = vehicle.category === 'moto' ? 'moto' : 'car';
  const sprite: SpriteName = variant === 'inactive' ? `${shape}Inactive` : shape;
  const { headingDeg } = vehicle;
  return createPointFeature('vehicle', vehicle, {
    sprite,
    headingDeg,
    scale: VEHICLE_SCALES[variant],
  });
}

/** Returns null for fewer than two positions, which Mapbox rejects as a line. */
export function createLineFeature(
  positions: Position[],
  variant: 'active' | 'inactive',
): Feature | null {
  if (positions.length < 2) return null;
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: positions.map(toCoordinate) },
    properties: { kind: 'line' satisfies MapFeatureKind, color: MAP_COLORS[variant] },
  };
}

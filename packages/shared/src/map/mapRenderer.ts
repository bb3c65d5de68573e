import type { FeatureCollection } from 'geojson';
import type { Position } from '../contracts/common';

/**
 * The GeoJSON sources above the base map. Only `vehicle`, which has the tracked vehicle and the
 * road just ahead of it, changes on every animation frame.
 */
export const MAP_SOURCE_IDS = ['route', 'points', 'vehicle'] as const;
export type MapSourceId = (typeof MAP_SOURCE_IDS)[number];

/** North is always up. `zoom` is for 512 px tiles, as in Mapbox and MapLibre. */
export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface CameraTransition {
  durationMs: number;
  easing: 'linear' | 'easeInOut';
}

/** Text attached to a position. It is a view, not a map symbol, so it needs no downloaded glyphs. */
export interface MapLabel {
  id: string;
  /** A `pin` label is above its position, and an `age` label is below it. */
  variant: 'pin' | 'age';
  position: Position;
  text: string;
}

/** The commands of Mapbox and MapLibre that the app uses. All are valid before the map loads. */
export interface MapRenderer {
  setSourceData(sourceId: MapSourceId, data: FeatureCollection): void;
  setLabels(labels: MapLabel[]): void;
  moveCamera(camera: MapCamera, transition: CameraTransition): void;
}

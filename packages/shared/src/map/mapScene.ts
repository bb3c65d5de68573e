import type { FeatureCollection } from 'geojson';
import type { Category, Position } from '../contracts/common';
import type { NearbyVehicle } from '../contracts/quotes';
import type { LocationSample, TrackingRoute, TrackingUpdate } from '../contracts/tracking';
import type { ConnectionState } from '../tracking';
import { fitCamera, type MapViewport } from './mapCamera';
import {
  collectFeatures,
  createDotFeature,
  createVehicleFeature,
  type DotVariant,
} from './mapFeatures';
import type { MapCamera, MapLabel } from './mapRenderer';

interface MapPin {
  variant: DotVariant;
  position: Position;
  label?: string;
}

export interface TrackedVehicle {
  category: Category;
  route: TrackingRoute | null;
  update: TrackingUpdate | null;
  /** On the driver's phone, its own latest reading. It takes precedence over `update`. */
  localSample?: LocationSample | null;
  connectionState: ConnectionState;
  /** The age of `update`, such as "há 45 s". It is shown while the position is unknown. */
  ageLabel?: string;
}

/** Everything that a map shows above its tiles. */
export interface MapScene {
  pins?: MapPin[];
  nearbyVehicles?: NearbyVehicle[];
  /** A line that does not change. It is ignored when there is a `vehicle`. */
  path?: Position[];
  vehicle?: TrackedVehicle;
  camera: {
    /**
     * `overview` frames the pins, the line and the vehicle. `follow` keeps the vehicle in the
     * centre, and is `overview` until the vehicle has a position.
     */
    mode: 'overview' | 'follow';
    maxZoom: number;
    /** The centre of a scene that has nothing to frame. */
    defaultCenter: Position;
  };
}

/** In these states the marker and the line are grey. */
export function isPositionUnknown(connectionState: ConnectionState): boolean {
  return connectionState === 'locationTimeout' || connectionState === 'clientDisconnected';
}

export function getPointFeatures({ pins = [], nearbyVehicles = [] }: MapScene): FeatureCollection {
  return collectFeatures([
    ...nearbyVehicles.map((vehicle) => createVehicleFeature(vehicle, 'nearby')),
    ...pins.map(({ position, variant }) => createDotFeature(position, variant)),
  ]);
}

export function getPinLabels({ pins = [] }: MapScene): MapLabel[] {
  return pins.flatMap(({ variant, position, label }) =>
    label ? [{ id: variant, variant: 'pin' as const, position, text: label }] : [],
  );
}

/** `vehicleTarget` is the tracked vehicle, its label and the line ahead of it. */
export function getOverviewCamera(
  scene: MapScene,
  viewport: MapViewport,
  vehicleTarget: { positions: Position[]; labels: MapLabel[] } = { positions: [], labels: [] },
): MapCamera {
  const { pins = [], path = [], camera } = scene;
  const positions = [...pins.map((pin) => pin.position), ...path, ...vehicleTarget.positions];
  if (positions.length === 0) positions.push(camera.defaultCenter);
  const labels = [...getPinLabels(scene), ...vehicleTarget.labels];
  return fitCamera({ positions, labels, maxZoom: camera.maxZoom }, viewport);
}

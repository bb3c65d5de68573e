import type { Position } from '../contracts/common';
import { MAP_LABEL_BOX, MAP_LABEL_STYLES } from './mapLayers';
import type { MapCamera, MapLabel } from './mapRenderer';

/** The heights that a top bar and a sheet cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewport {
  width: number;
  height: number;
  insets: MapInsets;
}

/** What the camera must show. */
interface CameraTarget {
  /** At least one. */
  positions: Position[];
  labels?: MapLabel[];
  maxZoom: number;
}

export const MAP_ZOOM = { min: 9, neighbourhood: 15, street: 16, block: 17, max: 19 } as const;

const WORLD_SIZE_AT_ZOOM_0 = 512;
const EARTH_CIRCUMFERENCE_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Half of a vehicle sprite, and clearance from the edge. */
const POSITION_MARGIN = 52;
/** An age label hangs below the vehicle, where it must also clear the recentre button. */
const LABEL_MARGINS = { pin: { x: 10, y: 10 }, age: { x: 70, y: 28 } };
const MEAN_CHARACTER_WIDTH = 7;

/** Web Mercator pixels at zoom 0. */
interface WorldPoint {
  x: number;
  y: number;
}

/** A world coordinate on one axis, with the screen pixels that it needs on each side. */
interface Extent {
  coordinate: number;
  before: number;
  after: number;
}

function projectPosition({ lat, lng }: Position): WorldPoint {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: (lng / 360) * WORLD_SIZE_AT_ZOOM_0,
    y: (-mercatorY / (2 * Math.PI)) * WORLD_SIZE_AT_ZOOM_0,
  };
}

function unprojectPoint({ x, y }: WorldPoint): Position {
  const mercatorY = (-y / WORLD_SIZE_AT_ZOOM_0) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: (x / WORLD_SIZE_AT_ZOOM_0) * 360,
  };
}

export function getMetersPerPixel({ center, zoom }: MapCamera): number {
  const parallelLengthM = EARTH_CIRCUMFERENCE_M * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
}

function getRangeExtents(coordinates: number[]): Extent[] {
  return [Math.min(...coordinates), Math.max(...coordinates)].map((coordinate) => ({
    coordinate,
    before: POSITION_MARGIN,
    after: POSITION_MARGIN,
  }));
}

function getExtents({ positions, labels = [] }: CameraTarget): { x: Extent[]; y: Extent[] } {
  const points = positions.map(projectPosition);
  const x = getRangeExtents(points.map((point) => point.x));
  const y = getRangeExtents(points.map((point) => point.y));
  for (const { position, text, variant } of labels) {
    const point = projectPosition(position);
    const textWidth = text.length * MEAN_CHARACTER_WIDTH + 2 * MAP_LABEL_BOX.paddingX;
    const halfWidth = Math.min(textWidth, MAP_LABEL_BOX.maxWidth) / 2 + LABEL_MARGINS[variant].x;
    const height = MAP_LABEL_STYLES[variant].gap + MAP_LABEL_BOX.height + LABEL_MARGINS[variant].y;
    const isAbove = variant === 'pin';
    x.push({ coordinate: point.x, before: halfWidth, after: halfWidth });
    y.push({ coordinate: point.y, before: isAbove ? height : 0, after: isAbove ? 0 : height });
  }
  return { x, y };
}

/** Returns the largest scale at which every pair of `extents` fits in `length` pixels. */
function getMaxScale(extents: Extent[], length: number): number {
  let maxScale = Infinity;
  for (const first of extents) {
    for (const last of extents.filter(({ coordinate }) => coordinate > first.coordinate)) {
      // Under a tall sheet the margins shrink, so that the positions keep a readable scale.
      const freeLength = Math.max(length - first.before - last.after, POSITION_MARGIN);
      maxScale = Math.min(maxScale, freeLength / (last.coordinate - first.coordinate));
    }
  }
  return maxScale;
}

function getPixelRange(extents: Extent[], scale: number): { min: number; max: number } {
  return {
    min: Math.min(...extents.map(({ coordinate, before }) => coordinate * scale - before)),
    max: Math.max(...extents.map(({ coordinate, after }) => coordinate * scale + after)),
  };
}

/** Returns the closest camera that shows `target` between the insets of `viewport`. */
export function fitCamera(target: CameraTarget, { width, height, insets }: MapViewport): MapCamera {
  const extents = getExtents(target);
  const maxScale = Math.min(
    getMaxScale(extents.x, width),
    getMaxScale(extents.y, height - insets.top - insets.bottom),
  );
  const zoom = Math.max(MAP_ZOOM.min, Math.min(target.maxZoom, Math.log2(maxScale)));
  const scale = 2 ** zoom;
  const x = getPixelRange(extents.x, scale);
  const y = getPixelRange(extents.y, scale);
  const center = unprojectPoint({
    x: (x.min + x.max) / 2 / scale,
    y: (y.min - insets.top + y.max + insets.bottom) / 2 / scale,
  });
  return { center, zoom };
}

/** Returns how many pixels right of and below its centre `camera` shows `position`. */
export function getPixelOffset(position: Position, camera: MapCamera): { x: number; y: number } {
  const point = projectPosition(position);
  const center = projectPosition(camera.center);
  const scale = 2 ** camera.zoom;
  return { x: (point.x - center.x) * scale, y: (point.y - center.y) * scale };
}

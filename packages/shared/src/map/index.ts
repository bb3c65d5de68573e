export { MAP_ZOOM, type MapInsets, type MapViewport } from './mapCamera';
export * from './mapController';
export { collectFeatures, toCoordinate } from './mapFeatures';
export * from './mapLayers';
export * from './mapRenderer';
export {
  getOverviewCamera,
  isPositionUnknown,
  type MapScene,
  type TrackedVehicle,
} from './mapScene';

export * from './mapCamera';
export * from './mapFeatures';
export * from './mapLayers';
export * from './mapRenderer';

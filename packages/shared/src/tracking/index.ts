export * from './connectionState';
export * from './etaDisplay';
export * from './geometry';
export * from './interpolation';
export * from './marker';
export * from './routeLine';
export * from './routeProgress';

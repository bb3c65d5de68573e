export * from './mapRenderer';

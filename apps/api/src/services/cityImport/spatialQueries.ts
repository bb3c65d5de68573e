import { getDistanceM, type Position } from '@pertinho/shared';
import CheapRuler from 'cheap-ruler';
import { meanBy } from 'es-toolkit';
import Flatbush from 'flatbush';

/** Returns up to `maxCount` items within `maxDistanceM` of `position`, nearest first. */
type ListNearest<Item> = (position: Position, maxDistanceM: number, maxCount?: number) => Item[];

export function createSpatialIndex<Item extends Position>(items: Item[]): ListNearest<Item> {
  if (!items[0]) return () => [];
  const { kx, ky } = new CheapRuler(items[0].lat, 'meters');
  const index = new Flatbush(items.length);
  for (const item of items) index.add(item.lng * kx, item.lat * ky);
  index.finish();
  return ({ lat, lng }, maxDistanceM, maxCount = 1) =>
    index
      .neighbors(lng * kx, lat * ky, maxCount, maxDistanceM)
      .flatMap((itemIndex) => items[itemIndex] ?? []);
}

export function getCentroid(positions: Position[]): Position {
  return { lat: meanBy(positions, ({ lat }) => lat), lng: meanBy(positions, ({ lng }) => lng) };
}

/** Returns the one of `positions` nearest to their centroid, which may be off a curved street. */
export function getCentralPosition(positions: Position[]): Position {
  const centroid = getCentroid(positions);
  const { lat, lng } = positions.reduce((nearest, position) =>
    getDistanceM(centroid, position) < getDistanceM(centroid, nearest) ? position : nearest,
  );
  return { lat, lng };
}

/** Splits `items` into groups that are more than `maxGapM` apart. */
export function clusterByDistance<Item extends Position>(items: Item[], maxGapM: number): Item[][] {
  const listNearest = createSpatialIndex(items);
  const remainingItems = new Set(items);
  const clusters: Item[][] = [];
  for (const firstItem of remainingItems) {
    // Iterating over a set also visits the items that are added meanwhile.
    const cluster = new Set([firstItem]);
    for (const item of cluster) {
      remainingItems.delete(item);
      for (const neighbour of listNearest(item, maxGapM, Infinity)) cluster.add(neighbour);
    }
    clusters.push([...cluster]);
  }
  return clusters;
}

/** Returns whether a ray east from the position crosses the closed `ring` an odd number of times. */
export function isInsideRing({ lat, lng }: Position, ring: Position[]): boolean {
  const isNorthOfRay = (vertex: Position) => vertex.lat > lat;
  const crossings = ring.filter((from, index) => {
    const to = ring[index + 1];
    if (!to || isNorthOfRay(from) === isNorthOfRay(to)) return false;
    const crossingLng = from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng);
    return lng < crossingLng;
  });
  return crossings.length % 2 === 1;
}

import { getDistanceM, isInsideCity, type Position } from '@pertinho/shared';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { CityDefinition } from '../../database/repositories/cities';
import { getRoadKind, type OsmTags } from './osmTags';

// Routes leave the service area, and a search must find an address just outside it.
const MAP_MARGIN_M = 10_000;

type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

/** A tagged node, a tagged way, or one outer ring of a tagged relation. */
export interface OsmFeature {
  tags: OsmTags;
  positions: Position[];
  isClosed: boolean;
}

async function decodeElements(content: Buffer): Promise<OsmElement[]> {
  try {
    // The decoder throws inside write(). Behind a pipe, that would be an uncaught exception.
    const blocks: OsmElement[][] = await new OSMTransform().end(content).toArray();
    return blocks.flat();
  } catch (error) {
    throw new Error('the file is truncated or is not in the OpenStreetMap PBF format', {
      cause: error,
    });
  }
}

/** Joins ways, given as node ids, end to end. Returns the rings that close. */
function joinRings(ways: number[][]): number[][] {
  const remainingWays = [...ways];
  const rings: number[][] = [];
  let ring = remainingWays.pop();
  while (ring) {
    const endId = ring.at(-1);
    const isClosed = ring[0] === endId;
    const next = remainingWays.find((way) => way[0] === endId || way.at(-1) === endId);
    if (next && !isClosed) {
      remainingWays.splice(remainingWays.indexOf(next), 1);
      ring = [...ring, ...(next[0] === endId ? next : next.toReversed()).slice(1)];
    } else {
      if (isClosed) rings.push(ring);
      ring = remainingWays.pop();
    }
  }
  return rings;
}

function listNodeSequences(element: OsmElement, nodeIdsByWayId: Map<number, number[]>): number[][] {
  if (element.type === 'node') return [[element.id]];
  if (element.type === 'way') return [element.refs];
  const outerWays = element.members
    .filter((member) => member.type === 'way' && member.role === 'outer')
    .map((member) => nodeIdsByWayId.get(member.ref));
  return joinRings(outerWays.filter((nodeIds) => nodeIds !== undefined));
}

function createFeatures(elements: OsmElement[]): OsmFeature[] {
  const positionsByNodeId = new Map<number, Position>();
  const nodeIdsByWayId = new Map<number, number[]>();
  for (const element of elements) {
    if (element.type === 'way') nodeIdsByWayId.set(element.id, element.refs);
    if (element.type === 'node') {
      positionsByNodeId.set(element.id, { lat: element.lat, lng: element.lon });
    }
  }
  return elements.flatMap((element) => {
    const { tags } = element;
    if (!tags) return [];
    return listNodeSequences(element, nodeIdsByWayId).map((nodeIds) => ({
      tags,
      // An extract may omit the nodes outside its bounding box.
      positions: nodeIds.flatMap((nodeId) => positionsByNodeId.get(nodeId) ?? []),
      isClosed: nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1),
    }));
  });
}

/** Parses the content of `map.osm.pbf` and returns the features in and around `city`. */
export async function parseOsmFile(content: Buffer, city: CityDefinition): Promise<OsmFeature[]> {
  const features = createFeatures(await decodeElements(content));
  const roads = features.filter(
    (feature) => feature.positions.length > 1 && getRoadKind(feature.tags),
  );
  if (roads.length === 0) throw new Error('the file has no roads; it may be truncated');
  if (!roads.some((road) => road.positions.some((position) => isInsideCity(city, position)))) {
    throw new Error(
      `no road is within ${city.radiusKm} km of the centre of ${city.name}; ` +
        'the map is of another area, or centerLat and centerLng in city.json are wrong',
    );
  }
  const maxDistanceM = city.radiusKm * 1000 + MAP_MARGIN_M;
  return features.filter((feature) =>
    feature.positions.some((position) => getDistanceM(city.center, position) <= maxDistanceM),
  );
}

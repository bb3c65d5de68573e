import { deflateSync } from 'node:zlib';
import type { Position } from '@pertinho/shared';
import Pbf from 'pbf';

// Field numbers are those of osmformat.proto and fileformat.proto in the OSM PBF specification.
const COORDINATE_UNITS_PER_DEGREE = 1e7;

type Tags = Record<string, string>;

/** Ways that have a position in common share a node there, which makes it a junction. */
export interface OsmMap {
  nodes: { position: Position; tags: Tags }[];
  ways: { positions: Position[]; tags: Tags }[];
}

interface NodeRecord {
  latUnits: number;
  lngUnits: number;
  tags: Tags;
}

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeDataBlock(
  writeGroup: (pbf: Pbf, getStringIndex: (text: string) => number) => void,
): Buffer {
  const stringIndexes = new Map([['', 0]]);
  const getStringIndex = (text: string) => {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  };
  const group = encodeMessage((pbf) => writeGroup(pbf, getStringIndex));
  const stringTable = encodeMessage((pbf) => {
    for (const text of stringIndexes.keys()) pbf.writeStringField(1, text);
  });
  const block = encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, group);
  });
  return encodeFileBlock('OSMData', block);
}

function encodeNodes(nodes: NodeRecord[]): Buffer {
  return encodeDataBlock((group, getStringIndex) => {
    const denseNodes = encodeMessage((pbf) => {
      pbf.writePackedSVarint(1, encodeDeltas(nodes.map((_node, index) => index + 1)));
      pbf.writePackedSVarint(8, encodeDeltas(nodes.map((node) => node.latUnits)));
      pbf.writePackedSVarint(9, encodeDeltas(nodes.map((node) => node.lngUnits)));
      pbf.writePackedVarint(
        10,
        nodes.flatMap((node) => [...Object.entries(node.tags).flat().map(getStringIndex), 0]),
      );
    });
    group.writeBytesField(2, denseNodes);
  });
}

function encodeWays(ways: { nodeIds: number[]; tags: Tags }[]): Buffer {
  return encodeDataBlock((group, getStringIndex) => {
    for (const [index, way] of ways.entries()) {
      const message = encodeMessage((pbf) => {
        pbf.writeVarintField(1, index + 1);
        pbf.writePackedVarint(2, Object.keys(way.tags).map(getStringIndex));
        pbf.writePackedVarint(3, Object.values(way.tags).map(getStringIndex));
        pbf.writePackedSVarint(8, encodeDeltas(way.nodeIds));
      });
      group.writeBytesField(3, message);
    }
  });
}

/** Returns the content of a `.osm.pbf` file that holds `map`. */
export function encodeOsmPbf(map: OsmMap): Buffer {
  const nodes: NodeRecord[] = [];
  const nodeIds = new Map<string, number>();
  const addNode = (position: Position, tags: Tags = {}) => {
    const latUnits = Math.round(position.lat * COORDINATE_UNITS_PER_DEGREE);
    const lngUnits = Math.round(position.lng * COORDINATE_UNITS_PER_DEGREE);
    const key = JSON.stringify([latUnits, lngUnits, tags]);
    const nodeId = nodeIds.get(key) ?? nodes.push({ latUnits, lngUnits, tags });
    nodeIds.set(key, nodeId);
    return nodeId;
  };

  for (const node of map.nodes) addNode(node.position, node.tags);
  const ways = map.ways.map(({ positions, tags }) => ({
    nodeIds: positions.map((position) => addNode(position)),
    tags,
  }));
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header),
    encodeNodes(nodes),
    encodeWays(ways),
  ]);
}

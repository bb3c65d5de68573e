import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { BASE_MAP_TILES, type BaseMapLayerKinds } from '@pertinho/shared';
import { mapValues } from 'es-toolkit';
import type { Feature, Geometry } from 'geojson';
import GeoJSONVT, { type TileCoord } from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';
import type { AddressEntry } from '../../database/repositories/addresses';
import { getBaseMapTileFile } from '../baseMap';
import type { OsmFeature } from './osmFile';
import { getAreaKind, getRoadKind, LANDMARK_IMPORTANCE } from './osmTags';

// At the maximum zoom one unit is 0.3 m, which stays smooth when the map magnifies the tile.
const TILE_EXTENT = 8192;

function createFeature(geometry: Geometry, kind: string, name?: string): Feature {
  return { type: 'Feature', geometry, properties: name ? { kind, name } : { kind } };
}

function createLayers(features: OsmFeature[], entries: AddressEntry[]) {
  const layers: Record<keyof BaseMapLayerKinds, Feature[]> = {
    areas: [],
    waterways: [],
    roads: [],
    labels: entries
      .filter(
        ({ kind, importance }) => kind === 'neighbourhood' || importance >= LANDMARK_IMPORTANCE,
      )
      .map(({ kind, label, lat, lng }) =>
        createFeature({ type: 'Point', coordinates: [lng, lat] }, kind, label),
      ),
  };
  for (const { tags, positions, isClosed } of features) {
    if (positions.length < 2) continue;
    const coordinates = positions.map(({ lat, lng }) => [lng, lat]);
    const line: Geometry = { type: 'LineString', coordinates };
    const roadKind = getRoadKind(tags);
    const areaKind = isClosed && getAreaKind(tags);
    if (areaKind) {
      layers.areas.push(createFeature({ type: 'Polygon', coordinates: [coordinates] }, areaKind));
    } else if (roadKind) {
      layers.roads.push(createFeature(line, roadKind, tags.name ?? tags.ref));
    } else if (tags.waterway === 'river' || tags.waterway === 'stream') {
      layers.waterways.push(createFeature(line, tags.waterway, tags.name));
    }
  }
  return layers;
}

function listChildTiles({ z, x, y }: TileCoord): TileCoord[] {
  return [0, 1].flatMap((column) =>
    [0, 1].map((row) => ({ z: z + 1, x: 2 * x + column, y: 2 * y + row })),
  );
}

/** Writes each vector tile that has content under `cityTilesDirectory`. */
export async function buildBaseMapTiles(
  features: OsmFeature[],
  entries: AddressEntry[],
  cityTilesDirectory: string,
): Promise<void> {
  const { minZoom, maxZoom } = BASE_MAP_TILES;
  const tileIndexes = mapValues(
    createLayers(features, entries),
    (layerFeatures) =>
      new GeoJSONVT(
        { type: 'FeatureCollection', features: layerFeatures },
        { maxZoom, extent: TILE_EXTENT, buffer: TILE_EXTENT / 64 },
      ),
  );

  async function writeTileTree(tile: TileCoord): Promise<void> {
    const layers = mapValues(tileIndexes, (index) => index.getTile(tile.z, tile.x, tile.y));
    const isEmpty = Object.values(layers).every((layer) => !layer);
    if (isEmpty || tile.z > maxZoom) return;
    if (tile.z >= minZoom) {
      const content = fromGeojsonVt(
        mapValues(layers, (layer) => layer ?? { features: [] }),
        { version: 2, extent: TILE_EXTENT },
      );
      const file = getBaseMapTileFile(cityTilesDirectory, tile);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, gzipSync(content));
    }
    for (const childTile of listChildTiles(tile)) await writeTileTree(childTile);
  }

  await writeTileTree({ z: 0, x: 0, y: 0 });
}

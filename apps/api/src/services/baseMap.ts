import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { TileCoord } from 'geojson-vt';
import type { AppContext } from '../context';

export function getBaseMapTileFile(cityTilesDirectory: string, { z, x, y }: TileCoord): string {
  return join(cityTilesDirectory, 'base-map', `${z}-${x}-${y}.pbf.gz`);
}

/** Returns the gzipped vector tile, or undefined where the city's map has nothing. */
export async function readBaseMapTile(
  { config }: AppContext,
  cityId: string,
  tile: TileCoord,
): Promise<Buffer | undefined> {
  try {
    return await readFile(getBaseMapTileFile(join(config.TILES_DIRECTORY, cityId), tile));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}

import { BASE_MAP_TILES, idSchema } from '@pertinho/shared';
import { Router } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context';
import { parseInput } from '../middleware/validation';
import { readBaseMapTile } from '../services/baseMap';

const tileIndexSchema = z.coerce.number().int().min(0);
const tileParamsSchema = z.object({
  cityId: idSchema,
  z: tileIndexSchema,
  x: tileIndexSchema,
  y: tileIndexSchema,
});

export function createBaseMapRouter(context: AppContext): Router {
  return Router().get(`${BASE_MAP_TILES.path}/:cityId/:z/:x/:y`, async (request, response) => {
    const { cityId, ...tile } = parseInput(tileParamsSchema, request.params);
    const content = await readBaseMapTile(context, cityId, tile);
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Cross-Origin-Resource-Policy': 'cross-origin',
      'Cache-Control': 'public, max-age=86400',
    });
    // Map clients draw a 204 as empty land, and report a 404 as an error.
    if (!content) return void response.sendStatus(204);
    response.type('application/vnd.mapbox-vector-tile').set('Content-Encoding', 'gzip');
    response.send(content);
  });
}

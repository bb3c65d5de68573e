import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer';

const CITY_CENTER_TILE = '14/5875/9015';

async function fetchTile(tilePath: string): Promise<Response> {
  const server = await startTestServer();
  return fetch(`${server.url}/map-tiles/${server.cityId}/${tilePath}`);
}

it('serves the named streets with no sign-in', async () => {
  const response = await fetchTile(CITY_CENTER_TILE);

  const { roads } = new VectorTile(new Pbf(await response.arrayBuffer())).layers;
  const properties = Array.from(
    { length: roads!.length },
    (_value, index) => roads!.feature(index).properties,
  );
  expect(properties).toContainEqual({ kind: 'street', name: 'Rua Central' });
});

it('lets any origin load and cache a tile', async () => {
  const response = await fetchTile(CITY_CENTER_TILE);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'cache-control': 'public, max-age=86400',
  });
});

it('answers 204 outside the map', async () => {
  expect((await fetchTile('14/0/0')).status).toBe(204);
});

it('refuses a tile index that is not a number', async () => {
  expect((await fetchTile('14/0/..%2Frouting')).status).toBe(400);
});

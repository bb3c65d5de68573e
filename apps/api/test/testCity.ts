import { join } from 'node:path';
import type { Address, Position } from '@pertinho/shared';
import CheapRuler from 'cheap-ruler';
import type { Pool } from 'pg';
import { importCity } from '../src/services/cityImport/importCity';
import { writeCityDirectory } from './cityDirectoryWriter';
import type { OsmMap } from './osmPbfWriter';

export const TEST_CITY = {
  name: 'Quadrilândia',
  state: 'GO',
  centerLat: -17.8,
  centerLng: -50.9,
  radiusKm: 5,
  timeZone: 'America/Sao_Paulo',
};

const GRID_OFFSETS_M = Array.from({ length: 31 }, (_value, index) => index * 200 - 3000);

const ruler = new CheapRuler(TEST_CITY.centerLat, 'meters');

/**
 * Returns the position `eastM` east and `northM` north of the centre. Two-way streets run along
 * every multiple of 200 m, up to 3000 m from the centre on both axes.
 */
export function getTestPosition(eastM: number, northM: number): Position {
  const [lng, lat] = ruler.offset([TEST_CITY.centerLng, TEST_CITY.centerLat], eastM, northM);
  return { lat, lng };
}

export function getTestAddress(eastM: number, northM: number): Address {
  return { ...getTestPosition(eastM, northM), label: `Rua ${northM}, ${eastM}`, detail: 'Centro' };
}

/** "Rua Norte 2" runs east to west 400 m north of the centre, and crosses "Avenida Leste 1". */
function createGridMap(): OsmMap {
  const createStreet = (name: string, getPosition: (alongM: number) => Position) => ({
    positions: GRID_OFFSETS_M.map(getPosition),
    tags: { highway: 'residential', name },
  });
  const formatOffset = (offsetM: number, positiveSide: string, negativeSide: string) =>
    offsetM === 0
      ? 'Central'
      : `${offsetM > 0 ? positiveSide : negativeSide} ${Math.abs(offsetM) / 200}`;
  return {
    nodes: [{ position: getTestPosition(100, 100), tags: { place: 'suburb', name: 'Centro' } }],
    ways: GRID_OFFSETS_M.flatMap((offsetM) => [
      createStreet(`Rua ${formatOffset(offsetM, 'Norte', 'Sul')}`, (eastM) =>
        getTestPosition(eastM, offsetM),
      ),
      createStreet(`Avenida ${formatOffset(offsetM, 'Leste', 'Oeste')}`, (northM) =>
        getTestPosition(offsetM, northM),
      ),
    ]),
  };
}

/** Imports the test city and returns its id. */
export async function importTestCity(pool: Pool, tilesDirectory: string): Promise<string> {
  const cityDirectory = join(tilesDirectory, 'source');
  await writeCityDirectory(cityDirectory, { city: TEST_CITY, map: createGridMap() });
  const { cityId } = await importCity({ pool, tilesDirectory, cityDirectory });
  return cityId;
}

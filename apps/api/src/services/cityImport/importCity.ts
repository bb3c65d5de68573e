import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Pool } from 'pg';
import { buildRoutingTiles } from '../../adapters/valhalla/routingTiles';
import { runTransaction } from '../../database/pool';
import { replaceCityAddresses, type NewAddressEntry } from '../../database/repositories/addresses';
import { upsertCity } from '../../database/repositories/cities';
import { createAddressEntries } from './addressEntries';
import { buildBaseMapTiles } from './baseMapTiles';
import { CITY_FILE_NAMES, readCityDirectory } from './cityDirectory';
import { publishTileVersion } from './tileVersions';

interface CityImportOptions {
  pool: Pool;
  tilesDirectory: string;
  cityDirectory: string;
  reportProgress?: (message: string) => void;
}

interface CityImportSummary {
  cityId: string;
  cityName: string;
  cnefeRowCount: number;
  streetCount: number;
  neighbourhoodCount: number;
  pointOfInterestCount: number;
  houseNumberCount: number;
}

function countEntries(entries: NewAddressEntry[]) {
  const listEntries = (kind: NewAddressEntry['kind']) =>
    entries.filter((entry) => entry.kind === kind);
  const points = entries.flatMap((entry) => entry.points);
  return {
    streetCount: new Set(listEntries('street').map((street) => street.label)).size,
    neighbourhoodCount: listEntries('neighbourhood').length,
    pointOfInterestCount: listEntries('pointOfInterest').length,
    houseNumberCount: points.filter((point) => point.houseNumber).length,
  };
}

/**
 * Creates the city in `cityDirectory`, or replaces the map and addresses of the city with the same
 * name and state. If a file is refused, nothing changes.
 */
export async function importCity({
  pool,
  tilesDirectory,
  cityDirectory,
  reportProgress = () => {},
}: CityImportOptions): Promise<CityImportSummary> {
  reportProgress(`Reading ${cityDirectory}`);
  const data = await readCityDirectory(cityDirectory);

  reportProgress('Indexing addresses');
  const entries = createAddressEntries(data);

  const stagingDirectory = join(tilesDirectory, `staging.${randomUUID()}`);
  try {
    reportProgress('Building routing tiles');
    const mapFile = join(cityDirectory, CITY_FILE_NAMES.map);
    await buildRoutingTiles(mapFile, join(stagingDirectory, 'routing'));

    reportProgress('Building the base map');
    await buildBaseMapTiles(data.features, entries, stagingDirectory);

    reportProgress('Storing the city');
    const cityId = await runTransaction(pool, async (transaction) => {
      // The upsert locks the city's row, so concurrent imports of one city publish in turn.
      const id = await upsertCity(transaction, data.city);
      await replaceCityAddresses(transaction, id, entries);
      await publishTileVersion(tilesDirectory, id, stagingDirectory);
      return id;
    });
    const cnefeRowCount = data.cnefeAddresses.length;
    return { cityId, cityName: data.city.name, cnefeRowCount, ...countEntries(entries) };
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

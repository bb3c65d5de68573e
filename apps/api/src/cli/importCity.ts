import { resolve } from 'node:path';
import { assertDatabaseMigrated } from '../database/migrate';
import { importCity } from '../services/cityImport/importCity';
import { runCommand } from './runCommand';

const [cityDirectory, ...extraArguments] = process.argv.slice(2);

if (!cityDirectory || cityDirectory.startsWith('-') || extraArguments.length > 0) {
  console.error('Usage: npm run city:import -- DIRECTORY');
  console.error('DIRECTORY holds city.json, map.osm.pbf and, optionally, addresses.csv.');
  process.exit(1);
}

await runCommand(async (pool, config) => {
  await assertDatabaseMigrated(config.DATABASE_URL);
  const summary = await importCity({
    pool,
    tilesDirectory: config.TILES_DIRECTORY,
    cityDirectory: resolve(cityDirectory),
    reportProgress: (message) => console.log(`${message}…`),
  });
  console.log(`
Imported ${summary.cityName} as city ${summary.cityId}
  Rows of addresses.csv  ${summary.cnefeRowCount}
  Street names           ${summary.streetCount}
  House numbers          ${summary.houseNumberCount}
  Neighbourhoods         ${summary.neighbourhoodCount}
  Points of interest     ${summary.pointOfInterestCount}

Restart the server to route on this map. A new city offers rides once an operator sets its fares.`);
});

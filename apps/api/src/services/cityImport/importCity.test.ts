import { readdir, readFile, readlink, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSampleCity, writeTemporaryCity } from '../../../test/sampleCity';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { findAddressImportId, listAddressEntries } from '../../database/repositories/addresses';
import { getCity } from '../../database/repositories/cities';
import { importCity } from './importCity';

function importDirectory({ context }: TestServer, cityDirectory: string) {
  return importCity({
    pool: context.pool,
    tilesDirectory: context.config.TILES_DIRECTORY,
    cityDirectory,
  });
}

async function importSampleCity(server: TestServer, cityFields = {}) {
  const files = createSampleCity();
  return importDirectory(
    server,
    await writeTemporaryCity({ ...files, city: { ...files.city, ...cityFields } }),
  );
}

async function readImportState({ context: { pool, config } }: TestServer, cityId: string) {
  const names = await readdir(config.TILES_DIRECTORY);
  return {
    city: await getCity(pool, cityId),
    importId: await findAddressImportId(pool, cityId),
    currentVersion: await readlink(join(config.TILES_DIRECTORY, cityId)),
    directories: names.filter(
      (name) => name.startsWith(`${cityId}.`) || name.startsWith('staging'),
    ),
  };
}

it('summarises what it imported', async () => {
  const summary = await importSampleCity(await startTestServer());

  expect(summary).toMatchObject({
    cityName: 'Amostra',
    cnefeRowCount: 13,
    streetCount: 9,
    houseNumberCount: 12,
    neighbourhoodCount: 4,
    pointOfInterestCount: 5,
  });
});

describe('a re-import', () => {
  it('updates the city under the id that its rides and fares refer to', async () => {
    const server = await startTestServer();
    const { cityId } = await importSampleCity(server);

    await importSampleCity(server, { radiusKm: 7 });

    expect(await getCity(server.context.pool, cityId)).toMatchObject({ radiusKm: 7 });
  });

  it('keeps the learned speeds', async () => {
    const server = await startTestServer();
    const { pool } = server.context;
    const { cityId } = await importSampleCity(server);
    const inserted = await pool.query(
      'INSERT INTO city_speeds (city_id, totals) VALUES ($1, $2) RETURNING *',
      [cityId, { observedS: 600, expectedS: 500 }],
    );

    await importSampleCity(server);

    expect((await pool.query('SELECT * FROM city_speeds')).rows).toEqual(inserted.rows);
  });

  it('drops the addresses that the new files lack', async () => {
    const server = await startTestServer();
    const { cityId } = await importSampleCity(server);

    await importDirectory(
      server,
      await writeTemporaryCity({ ...createSampleCity(), addresses: undefined }),
    );

    const { importId } = await readImportState(server, cityId);
    const labels = (await listAddressEntries(server.context.pool, importId!)).map(
      ({ label }) => label,
    );
    expect(labels).toContain('Rua 15');
    expect(labels).not.toContain('Rua das Flores');
  });

  it('keeps the previous tiles and removes older ones', async () => {
    const server = await startTestServer();
    await importSampleCity(server);
    const { cityId } = await importSampleCity(server);
    const previous = await readImportState(server, cityId);

    await importSampleCity(server);

    const { directories, currentVersion } = await readImportState(server, cityId);
    expect(directories.sort()).toEqual([previous.currentVersion, currentVersion].sort());
  });

  it('changes nothing when the database refuses it', async () => {
    const server = await startTestServer();
    const { pool } = server.context;
    const { cityId } = await importSampleCity(server);
    const expectedState = await readImportState(server, cityId);
    await pool.query('ALTER TABLE address_points ADD CONSTRAINT refusal CHECK (false) NOT VALID');
    onTestFinished(
      async () => void (await pool.query('ALTER TABLE address_points DROP CONSTRAINT refusal')),
    );

    await expect(importSampleCity(server, { radiusKm: 7 })).rejects.toThrow('refusal');

    expect(await readImportState(server, cityId)).toEqual(expectedState);
  });
});

describe('a wrong file', () => {
  it.each<[string, string, (content: Buffer) => Buffer | string, RegExp]>([
    [
      'map.osm.pbf',
      'is truncated',
      (content) => content.subarray(0, -20),
      /map.osm.pbf: .*truncated/,
    ],
    [
      'map.osm.pbf',
      'is corrupt',
      (content) => content.fill(7, 150, 200),
      /map.osm.pbf: .*PBF format/,
    ],
    ['map.osm.pbf', 'is empty', () => '', /map.osm.pbf: .*truncated/],
    ['map.osm.pbf', 'is XML', () => '<?xml version="1.0"?><osm/>', /map.osm.pbf: .*PBF format/],
    [
      'addresses.csv',
      'is truncated',
      (content) => content.subarray(0, -20),
      /addresses.csv: line 14: .*truncated/,
    ],
    [
      'addresses.csv',
      'is UTF-16',
      (content) => Buffer.from(`\uFEFF${content}`, 'utf16le'),
      /addresses.csv: .*utf-8/,
    ],
    ['city.json', 'is truncated', (content) => content.subarray(0, -5), /city.json: .*JSON/],
  ])(
    'is named, and changes nothing, when %s %s',
    async (fileName, _fault, alterContent, expectedMessage) => {
      const server = await startTestServer();
      const cityDirectory = await writeTemporaryCity(createSampleCity());
      const { cityId } = await importDirectory(server, cityDirectory);
      const expectedState = await readImportState(server, cityId);
      const file = join(cityDirectory, fileName);
      await writeFile(file, alterContent(await readFile(file)));

      await expect(importDirectory(server, cityDirectory)).rejects.toThrow(expectedMessage);

      expect(await readImportState(server, cityId)).toEqual(expectedState);
    },
  );

  it.each([
    [{ state: 'Bahia' }, 'state: must be two capital letters'],
    [{ timeZone: 'Brasília' }, 'timeZone: must be an IANA name'],
    [{ radiusKm: 0 }, 'radiusKm'],
    [{ centerLat: -40, centerLng: -10 }, 'the map is of another area'],
  ])('is refused when city.json has %j', async (cityFields, expectedMessage) => {
    await expect(importSampleCity(await startTestServer(), cityFields)).rejects.toThrow(
      expectedMessage,
    );
  });

  it("is refused when the addresses still have IBGE's file name", async () => {
    const cityDirectory = await writeTemporaryCity(createSampleCity());
    await rename(join(cityDirectory, 'addresses.csv'), join(cityDirectory, '2900000_AMOSTRA.csv'));

    const result = importDirectory(await startTestServer(), cityDirectory);

    await expect(result).rejects.toThrow(/addresses.csv: .*2900000_AMOSTRA.csv/);
  });

  it('is named when it is missing', async () => {
    const cityDirectory = await writeTemporaryCity(createSampleCity());
    await rm(join(cityDirectory, 'map.osm.pbf'));

    const result = importDirectory(await startTestServer(), cityDirectory);

    await expect(result).rejects.toThrow('map.osm.pbf: the file does not exist');
  });
});

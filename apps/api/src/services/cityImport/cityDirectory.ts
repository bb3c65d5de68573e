import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { CityDefinition } from '../../database/repositories/cities';
import { parseCityFile } from './cityFile';
import { parseCnefeFile, type CnefeAddress } from './cnefeFile';
import { parseOsmFile, type OsmFeature } from './osmFile';

export const CITY_FILE_NAMES = {
  city: 'city.json',
  map: 'map.osm.pbf',
  addresses: 'addresses.csv',
};

export interface CityData {
  city: CityDefinition;
  features: OsmFeature[];
  cnefeAddresses: CnefeAddress[];
}

// IBGE names a file after its municipality's code, as in 4101408_APUCARANA.csv.
const IBGE_FILE_NAME = /^\d{7}_.+\.(csv|zip)$/i;

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

async function parseFile<Result>(
  file: string,
  parseContent: (content: Buffer) => Result | Promise<Result>,
): Promise<Result> {
  if (!existsSync(file)) throw new Error(`${file}: the file does not exist`);
  try {
    return await parseContent(await readFile(file));
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`, { cause: error });
  }
}

async function readAddresses(cityDirectory: string, city: CityDefinition): Promise<CnefeAddress[]> {
  const file = join(cityDirectory, CITY_FILE_NAMES.addresses);
  if (existsSync(file)) {
    return parseFile(file, (content) => parseCnefeFile(utf8Decoder.decode(content), city));
  }
  const ibgeFileName = (await readdir(cityDirectory)).find((name) => IBGE_FILE_NAME.test(name));
  if (ibgeFileName) {
    throw new Error(
      `${file}: the file does not exist; give this name to the CSV of ${ibgeFileName}`,
    );
  }
  return [];
}

/** Reads and validates the files of a city. An error's message names the file and the cause. */
export async function readCityDirectory(cityDirectory: string): Promise<CityData> {
  const city = await parseFile(join(cityDirectory, CITY_FILE_NAMES.city), (content) =>
    parseCityFile(utf8Decoder.decode(content)),
  );
  const features = await parseFile(join(cityDirectory, CITY_FILE_NAMES.map), (content) =>
    parseOsmFile(content, city),
  );
  return { city, features, cnefeAddresses: await readAddresses(cityDirectory, city) };
}

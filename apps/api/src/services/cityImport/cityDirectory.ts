import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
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

/** Reads and validates the files of a city. An error's message names the file and the cause. */
export async function readCityDirectory(cityDirectory: string): Promise<CityData> {
  const city = await parseFile(join(cityDirectory, CITY_FILE_NAMES.city), (content) =>
    parseCityFile(utf8Decoder.decode(content)),
  );
  const features = await parseFile(join(cityDirectory, CITY_FILE_NAMES.map), (content) =>
    parseOsmFile(content, city),
  );
  const addressFile = join(cityDirectory, CITY_FILE_NAMES.addresses);
  const cnefeAddresses = existsSync(addressFile)
    ? await parseFile(addressFile, (content) => parseCnefeFile(utf8Decoder.decode(content), city))
    : [];
  return { city, features, cnefeAddresses };
}

import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Position } from '@pertinho/shared';
import { CITY_FILE_NAMES } from '../src/services/cityImport/cityDirectory';
import { normalizeText } from '../src/services/geocoding/addressTerms';
import { encodeOsmPbf, type OsmMap } from './osmPbfWriter';

const CNEFE_HEADER =
  'DSC_LOCALIDADE;NOM_TIPO_SEGLOGR;NOM_TITULO_SEGLOGR;NOM_SEGLOGR;NUM_ENDERECO;' +
  'DSC_ESTABELECIMENTO;LATITUDE;LONGITUDE';

export interface CnefeRow extends Position {
  street: string;
  houseNumber: number;
  neighbourhood: string;
  establishment?: string;
}

export interface CityFiles {
  city: object;
  map: OsmMap;
  addresses?: CnefeRow[];
}

/** Returns `rows` as IBGE writes them: with semicolons, in upper case and without accents. */
function formatCnefeFile(rows: CnefeRow[]): string {
  const lines = rows.map(({ street, houseNumber, neighbourhood, establishment, lat, lng }) => {
    const [streetType, ...nameWords] = street.split(' ');
    const address = [neighbourhood, streetType, '', nameWords.join(' '), houseNumber];
    return [...address, establishment, lat.toFixed(6), lng.toFixed(6)].join(';');
  });
  return normalizeText([CNEFE_HEADER, ...lines, ''].join('\n')).toUpperCase();
}

export async function writeCityDirectory(
  outputDirectory: string,
  { city, map, addresses }: CityFiles,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, CITY_FILE_NAMES.city), JSON.stringify(city, null, 2));
  await writeFile(join(outputDirectory, CITY_FILE_NAMES.map), encodeOsmPbf(map));
  if (addresses) {
    await writeFile(join(outputDirectory, CITY_FILE_NAMES.addresses), formatCnefeFile(addresses));
  }
}

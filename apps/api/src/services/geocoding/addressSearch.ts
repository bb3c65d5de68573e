import type { AddressResult } from '@pertinho/shared';
import type { Database } from '../../database/pool';
import {
  findAddressImportId,
  listAddressEntries,
  listAdjacentHouseNumbers,
} from '../../database/repositories/addresses';
import { getCity } from '../../database/repositories/cities';
import { parseAddressQuery } from './addressQuery';
import { matchEntries } from './entryMatching';
import { createSearchIndex, type SearchIndex } from './searchIndex';
import { selectResults } from './searchResults';

// Dozens of neighbourhoods have a "Rua A", and any of them may hold the typed house number.
const MAX_MATCH_COUNT = 60;

type SearchAddresses = (cityId: string, text: string) => Promise<AddressResult[]>;

/** Returns the autocomplete. It keeps each city's names in memory until that city is re-imported. */
export function createAddressSearch(database: Database): SearchAddresses {
  const cache = new Map<string, { importId: number; index: Promise<SearchIndex> }>();

  async function loadIndex(cityId: string, importId: number): Promise<SearchIndex> {
    const city = await getCity(database, cityId);
    const entries = await listAddressEntries(database, importId);
    return createSearchIndex(entries, `${city.name} ${city.state}`);
  }

  function getIndex(cityId: string, importId: number): Promise<SearchIndex> {
    const cached = cache.get(cityId);
    if (cached?.importId === importId) return cached.index;
    const index = loadIndex(cityId, importId);
    cache.set(cityId, { importId, index });
    index.catch(() => cache.delete(cityId));
    return index;
  }

  return async function searchAddresses(cityId, text): Promise<AddressResult[]> {
    const importId = await findAddressImportId(database, cityId);
    if (importId === undefined) return [];
    const index = await getIndex(cityId, importId);
    const readings = parseAddressQuery(text, (word) => index.termsByText.has(word));
    const matches = matchEntries(index, readings).slice(0, MAX_MATCH_COUNT);
    const requests = matches.flatMap(({ entryIndex, reading: { houseNumber } }) =>
      houseNumber ? { entryIndex, houseNumber } : [],
    );
    if (requests.length === 0) return selectResults(matches, []);

    const knownNumbers = await listAdjacentHouseNumbers(database, importId, requests);
    // A re-import that committed during this search has deleted the numbers of `importId`.
    const isIndexStale =
      knownNumbers.length === 0 && (await findAddressImportId(database, cityId)) !== importId;
    return isIndexStale ? searchAddresses(cityId, text) : selectResults(matches, knownNumbers);
  };
}

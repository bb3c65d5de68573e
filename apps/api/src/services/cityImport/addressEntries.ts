import { isInsideCity } from '@pertinho/shared';
import type { NewAddressEntry } from '../../database/repositories/addresses';
import { sanitizeAddressText } from '../geocoding/addressFormat';
import { getNameKey } from '../geocoding/addressTerms';
import { createAddressSources } from './addressSources';
import type { CityData } from './cityDirectory';
import { createNeighbourhoodEntries, createNeighbourhoodLocator } from './neighbourhoodEntries';
import { createPointOfInterestEntries } from './pointOfInterestEntries';
import { createSpatialIndex } from './spatialQueries';
import { createStreetEntries, listStreetPoints } from './streetEntries';

const MIN_REFERENCE_IMPORTANCE = 0.5;
const MAX_REFERENCE_DISTANCE_M = 2_000;

/** Combines a city's map and CNEFE addresses into the entries that a search can find. */
export function createAddressEntries(data: CityData): NewAddressEntry[] {
  const sources = createAddressSources(data);
  const getNeighbourhood = createNeighbourhoodLocator(sources);
  const streetPoints = listStreetPoints(sources, getNeighbourhood);
  const entries = [
    ...createNeighbourhoodEntries(sources),
    ...createPointOfInterestEntries(sources, streetPoints, getNeighbourhood),
    ...createStreetEntries(streetPoints),
  ].filter((entry) => getNameKey(entry.label));

  // Where the neighbourhood is unknown, an important entry nearby distinguishes equal names.
  const listReferences = createSpatialIndex(
    entries.filter(
      ({ kind, importance }) => kind !== 'street' && importance >= MIN_REFERENCE_IMPORTANCE,
    ),
  );
  const describeSurroundings = (entry: NewAddressEntry) => {
    const references = listReferences(entry, MAX_REFERENCE_DISTANCE_M, 2);
    const reference = references.find(({ label }) => label !== entry.label);
    return reference ? `Perto de ${reference.label}` : '';
  };

  return entries.map((entry) => ({
    ...entry,
    label: sanitizeAddressText(entry.label),
    detail: sanitizeAddressText(entry.detail || describeSurroundings(entry)),
    importance: isInsideCity(data.city, entry) ? entry.importance : 0,
  }));
}

import type { Position } from '@pertinho/shared';
import { groupBy, uniqBy } from 'es-toolkit';
import type { NewAddressEntry } from '../../database/repositories/addresses';
import { getNameKey } from '../geocoding/addressTerms';
import type { AddressSources } from './addressSources';
import { isNeighbourhood, listAlternativeNames } from './osmTags';
import {
  createSpatialIndex,
  getCentralPosition,
  getCentroid,
  isInsideRing,
} from './spatialQueries';

const NEIGHBOURHOOD_IMPORTANCE = 0.7;
const MAX_CNEFE_ADDRESS_DISTANCE_M = 200;
const MAX_NEIGHBOURHOOD_NODE_DISTANCE_M = 500;

/** Returns the name of the neighbourhood at `position`, or '' if it is unknown. */
export type GetNeighbourhood = (position: Position) => string;

function listOsmNeighbourhoods({ namedFeatures }: AddressSources) {
  return namedFeatures
    .filter(
      ({ tags, isClosed, positions }) =>
        isNeighbourhood(tags) && (isClosed || positions.length === 1),
    )
    .map((feature) => ({ ...feature, ...getCentroid(feature.positions) }));
}

export function createNeighbourhoodLocator(sources: AddressSources): GetNeighbourhood {
  const osmNeighbourhoods = listOsmNeighbourhoods(sources);
  const areas = osmNeighbourhoods.filter((feature) => feature.isClosed);
  const listNodes = createSpatialIndex(osmNeighbourhoods.filter((feature) => !feature.isClosed));
  const listAddresses = createSpatialIndex(sources.cnefeAddresses);
  return (position) =>
    listAddresses(position, MAX_CNEFE_ADDRESS_DISTANCE_M)[0]?.neighbourhood ??
    areas.find((area) => isInsideRing(position, area.positions))?.name ??
    listNodes(position, MAX_NEIGHBOURHOOD_NODE_DISTANCE_M)[0]?.name ??
    '';
}

export function createNeighbourhoodEntries(sources: AddressSources): NewAddressEntry[] {
  const fromOsm = listOsmNeighbourhoods(sources).map(({ name, tags, lat, lng }) => ({
    label: name,
    aliases: listAlternativeNames(tags),
    lat,
    lng,
  }));
  const fromCnefe = Object.entries(
    groupBy(sources.cnefeAddresses, (address) => address.neighbourhood),
  ).map(([label, addresses]) => ({ label, aliases: [], ...getCentralPosition(addresses) }));

  return uniqBy([...fromOsm, ...fromCnefe], ({ label }) => getNameKey(label)).map((entry) => ({
    ...entry,
    kind: 'neighbourhood',
    detail: sources.city.name,
    keywords: 'bairro',
    importance: NEIGHBOURHOOD_IMPORTANCE,
    points: [],
  }));
}

import type { Position } from '@pertinho/shared';
import { groupBy, maxBy } from 'es-toolkit';
import type { AddressEntry, NewAddressEntry } from '../../database/repositories/addresses';
import { formatDetail, formatStreetAddress } from '../geocoding/addressFormat';
import { getNameKey, normalizeText } from '../geocoding/addressTerms';
import type { AddressSources } from './addressSources';
import type { GetNeighbourhood } from './neighbourhoodEntries';
import { findPointOfInterestCategory, isNeighbourhood, listAlternativeNames } from './osmTags';
import { clusterByDistance, createSpatialIndex, getCentroid } from './spatialQueries';
import type { StreetPoint } from './streetEntries';

const MAX_STREET_DISTANCE_M = 150;
const MAX_DUPLICATE_DISTANCE_M = 200;
const ESTABLISHMENT_IMPORTANCE = 0.15;
const WELL_KNOWN_NAME_IMPORTANCE = 0.75;

// Census takers describe a building whose name they cannot tell: vacant, closed or a crop.
const UNNAMED_ESTABLISHMENT =
  /\b(vag[oa]|vazi[oa]|fechad[oa]|desativad[oa]|desocupad[oa]|abandonad[oa])s?\b|\bsem (nome|denominacao|identificacao)|^(cultivo|criacao|plantacao|plantio)\b/;

// The CNEFE has no category for these, and OpenStreetMap's tags sometimes miss it.
const WELL_KNOWN_NAME =
  /^(aeroporto|faculdade|forum|hospital|prefeitura|rodoviaria|shopping|universidade|upa)\b|terminal rodoviario/;

type PointOfInterest = Omit<AddressEntry, 'kind'>;

function getNameImportance(name: string): number {
  return WELL_KNOWN_NAME.test(normalizeText(name)) ? WELL_KNOWN_NAME_IMPORTANCE : 0;
}

function listOsmPointsOfInterest(
  { namedFeatures }: AddressSources,
  describePosition: (position: Position, street?: string) => string,
): PointOfInterest[] {
  return namedFeatures.flatMap(({ name, tags, positions }) => {
    const category = findPointOfInterestCategory(tags);
    if (!category || isNeighbourhood(tags)) return [];
    const position = getCentroid(positions);
    const detail = describePosition(position, tags['addr:street']);
    return { ...position, ...category, label: name, detail, aliases: listAlternativeNames(tags) };
  });
}

function listEstablishments({ cnefeAddresses }: AddressSources): PointOfInterest[] {
  return cnefeAddresses
    .filter(({ establishment }) => establishment)
    .filter(({ establishment }) => !UNNAMED_ESTABLISHMENT.test(normalizeText(establishment)))
    .map(({ establishment, street, houseNumber, neighbourhood, lat, lng }) => ({
      label: establishment,
      detail: formatDetail(street && formatStreetAddress(street, houseNumber), neighbourhood),
      aliases: [],
      keywords: '',
      importance: ESTABLISHMENT_IMPORTANCE,
      lat,
      lng,
    }));
}

export function createPointOfInterestEntries(
  sources: AddressSources,
  streetPoints: StreetPoint[],
  getNeighbourhood: GetNeighbourhood,
): NewAddressEntry[] {
  const listStreetPoints = createSpatialIndex(streetPoints);
  const describePosition = (position: Position, street?: string) =>
    formatDetail(
      street ?? listStreetPoints(position, MAX_STREET_DISTANCE_M)[0]?.street,
      getNeighbourhood(position),
    );
  const pointsOfInterest = [
    ...listOsmPointsOfInterest(sources, describePosition),
    ...listEstablishments(sources),
  ];
  // One point of interest can be a node, a building and several CNEFE rows.
  return Object.values(groupBy(pointsOfInterest, ({ label }) => getNameKey(label)))
    .flatMap((sameNameEntries) => clusterByDistance(sameNameEntries, MAX_DUPLICATE_DISTANCE_M))
    .flatMap((duplicates) => maxBy(duplicates, ({ importance }) => importance) ?? [])
    .map((entry) => ({
      ...entry,
      kind: 'pointOfInterest',
      importance: Math.max(entry.importance, getNameImportance(entry.label)),
      points: [{ lat: entry.lat, lng: entry.lng, houseNumber: null }],
    }));
}

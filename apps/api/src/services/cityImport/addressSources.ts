import type { CityData } from './cityDirectory';
import { createNameSpeller } from './nameSpelling';
import type { OsmFeature } from './osmFile';
import { getRoadKind } from './osmTags';

const UNNAMED_STREET = /\bSEM (DENOMINACAO|NOME|IDENTIFICACAO)\b/;

/** A city's data with one spelling for each name. A CNEFE street without a name is ''. */
export interface AddressSources extends CityData {
  namedFeatures: (OsmFeature & { name: string })[];
  spellName: (name: string) => string;
}

function getFeatureName({ tags }: OsmFeature): string {
  // Mappers tell equal street names apart with a note, as in "Rua C (Lot. Aparecida)".
  const name = getRoadKind(tags) ? (tags.name ?? tags.ref)?.replace(/[(;].*/, '') : tags.name;
  return (name ?? '').normalize().replace(/\s+/g, ' ').trim();
}

export function createAddressSources(data: CityData): AddressSources {
  const namedFeatures = data.features
    .map((feature) => ({ ...feature, name: getFeatureName(feature) }))
    .filter((feature) => feature.name);
  const spellName = createNameSpeller(namedFeatures.map((feature) => feature.name));
  const cnefeAddresses = data.cnefeAddresses.map((address) => ({
    ...address,
    street: UNNAMED_STREET.test(address.street) ? '' : spellName(address.street),
    neighbourhood: spellName(address.neighbourhood),
    establishment: spellName(address.establishment),
  }));
  return { ...data, cnefeAddresses, namedFeatures, spellName };
}

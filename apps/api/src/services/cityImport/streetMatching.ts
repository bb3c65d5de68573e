import { countBy, groupBy, memoize, sortBy } from 'es-toolkit';
import { parseTerms, type Term } from '../geocoding/addressTerms';
import { getTermSimilarity } from '../geocoding/termSimilarity';
import { createSpatialIndex } from './spatialQueries';
import type { StreetPoint } from './streetEntries';

const MAX_ROAD_DISTANCE_M = 50;
const MIN_NEAREST_ROAD_SHARE = 0.5;

function isSameWord(term: Term, otherTerm: Term): boolean {
  return term.isCode || otherTerm.isCode
    ? term.canonical === otherTerm.canonical
    : getTermSimilarity(term, otherTerm) > 0;
}

/** Returns whether one name is the other with fewer words, another spelling or another type. */
function isNameVariant(terms: Term[], otherTerms: Term[]): boolean {
  const [shorter = [], longer = []] = sortBy([terms, otherTerms], ['length']);
  const requiredTerms = [...shorter, ...longer.filter((term) => term.isCode)];
  return (
    shorter.length > 0 &&
    requiredTerms.every((required) =>
      [shorter, longer].every((name) => name.some((term) => isSameWord(required, term))),
    )
  );
}

function getStretchKey({ street, neighbourhood }: Pick<StreetPoint, 'street' | 'neighbourhood'>) {
  return `${street}\n${neighbourhood}`;
}

/**
 * Gives each road the name of the `addresses` beside it where the two sources differ, as "Rua
 * Doutor Benedito Guedes" and "Rua Benedito Guedes" do. Otherwise that road would have no house
 * numbers. The map's name, which has the typo more often, becomes an alias.
 */
export function renameRoadsAfterAddresses(
  roadPoints: StreetPoint[],
  addresses: StreetPoint[],
): StreetPoint[] {
  const listRoadPoints = createSpatialIndex(roadPoints);
  const parseName = memoize((name: string) => parseTerms(name).filter((term) => !term.isGeneric));
  const stretches = groupBy(addresses, getStretchKey);

  const streetsByRoadKey = new Map<string, string>();
  for (const stretch of Object.values(stretches)) {
    const [{ street, neighbourhood }] = stretch as [StreetPoint];
    const countsByRoadName = countBy(
      stretch,
      (address) => listRoadPoints(address, MAX_ROAD_DISTANCE_M)[0]?.street ?? '',
    );
    for (const [roadName, count] of Object.entries(countsByRoadName)) {
      const roadKey = getStretchKey({ street: roadName, neighbourhood });
      // If the road has addresses of its own, these are of a side street with a similar name.
      if (roadKey in stretches || count <= stretch.length * MIN_NEAREST_ROAD_SHARE) continue;
      if (isNameVariant(parseName(street), parseName(roadName))) {
        streetsByRoadKey.set(roadKey, street);
      }
    }
  }

  return roadPoints.map((point) => {
    const street = streetsByRoadKey.get(getStretchKey(point));
    return street ? { ...point, street, aliases: [point.street, ...(point.aliases ?? [])] } : point;
  });
}

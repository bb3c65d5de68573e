import type { BaseMapLayerKinds } from '@pertinho/shared';

export type OsmTags = Partial<Record<string, string>>;

export const LANDMARK_IMPORTANCE = 0.8;

const ROAD_KINDS = new Map<string | undefined, BaseMapLayerKinds['roads']>([
  ['motorway', 'avenue'],
  ['trunk', 'avenue'],
  ['primary', 'avenue'],
  ['secondary', 'avenue'],
  ['tertiary', 'collector'],
  ['residential', 'street'],
  ['unclassified', 'street'],
  ['living_street', 'street'],
  ['pedestrian', 'service'],
  ['service', 'service'],
  ['track', 'service'],
]);

const POINT_OF_INTEREST_KEYS = (
  'aeroway amenity building club craft healthcare historic landuse leisure office ' +
  'public_transport shop tourism'
).split(' ');

interface Category {
  keywords: string;
  importance: number;
}

/** What people call each kind of point of interest, and how likely it is as a destination. */
const CATEGORIES: Record<string, Category> = {
  'amenity=bus_station': { keywords: 'rodoviária terminal ônibus', importance: 1 },
  'aeroway=terminal': { keywords: 'aeroporto', importance: 1 },
  'aeroway=aerodrome': { keywords: 'aeroporto', importance: 0.8 },
  'shop=mall': { keywords: 'shopping', importance: 1 },
  'amenity=hospital': { keywords: 'hospital pronto-socorro', importance: 0.9 },
  'amenity=townhall': { keywords: 'prefeitura', importance: 0.8 },
  'amenity=university': { keywords: 'universidade faculdade', importance: 0.8 },
  'amenity=marketplace': { keywords: 'mercado feira', importance: 0.8 },
  'leisure=stadium': { keywords: 'estádio', importance: 0.8 },
  'leisure=park': { keywords: 'praça parque', importance: 0.8 },
  'place=square': { keywords: 'praça', importance: 0.8 },
  'amenity=college': { keywords: 'faculdade', importance: 0.7 },
  'amenity=courthouse': { keywords: 'fórum', importance: 0.7 },
  'shop=supermarket': { keywords: 'supermercado mercado', importance: 0.7 },
  'landuse=cemetery': { keywords: 'cemitério', importance: 0.6 },
  'amenity=clinic': { keywords: 'clínica posto saúde', importance: 0.6 },
  'amenity=police': { keywords: 'delegacia polícia', importance: 0.6 },
  'amenity=school': { keywords: 'escola colégio', importance: 0.6 },
  'amenity=kindergarten': { keywords: 'creche escola', importance: 0.5 },
  'amenity=bank': { keywords: 'banco agência', importance: 0.5 },
  'amenity=fuel': { keywords: 'posto gasolina combustível', importance: 0.5 },
  'amenity=pharmacy': { keywords: 'farmácia drogaria', importance: 0.5 },
  'amenity=place_of_worship': { keywords: 'igreja', importance: 0.5 },
  'amenity=post_office': { keywords: 'correios', importance: 0.5 },
  'tourism=hotel': { keywords: 'hotel', importance: 0.5 },
  'amenity=restaurant': { keywords: 'restaurante', importance: 0.4 },
  'amenity=fast_food': { keywords: 'lanchonete', importance: 0.4 },
  'amenity=bar': { keywords: 'bar', importance: 0.4 },
  'leisure=fitness_centre': { keywords: 'academia', importance: 0.4 },
  'shop=bakery': { keywords: 'padaria', importance: 0.4 },
  'highway=bus_stop': { keywords: 'ponto ônibus', importance: 0.1 },
};
const DEFAULT_CATEGORY: Category = { keywords: '', importance: 0.3 };

/** Returns whether `tags` has one of `pairs`, each of which is `key=value`. */
function hasTag(tags: OsmTags, ...pairs: string[]): boolean {
  return Object.entries(tags).some(([key, value]) => pairs.includes(`${key}=${value}`));
}

export function getRoadKind(tags: OsmTags): BaseMapLayerKinds['roads'] | undefined {
  return ROAD_KINDS.get(tags.highway?.replace(/_link$/, ''));
}

export function getAreaKind(tags: OsmTags): BaseMapLayerKinds['areas'] | undefined {
  if (hasTag(tags, 'natural=water', 'landuse=reservoir')) return 'water';
  const isPark =
    hasTag(tags, 'leisure=park', 'leisure=garden', 'leisure=pitch', 'leisure=stadium') ||
    hasTag(tags, 'landuse=forest', 'landuse=grass', 'landuse=cemetery') ||
    hasTag(tags, 'natural=wood', 'place=square');
  return isPark ? 'park' : undefined;
}

export function isNeighbourhood(tags: OsmTags): boolean {
  return (
    ['suburb', 'quarter', 'neighbourhood', 'village', 'hamlet'].includes(tags.place ?? '') ||
    (tags.boundary === 'administrative' && tags.admin_level === '10' && !tags.highway)
  );
}

export function findPointOfInterestCategory(tags: OsmTags): Category | undefined {
  // Rooms inside a building are no destination for a vehicle.
  if (tags.indoor && !tags.shop) return undefined;
  const [, category] = Object.entries(CATEGORIES).find(([pair]) => hasTag(tags, pair)) ?? [];
  if (category) return category;
  return POINT_OF_INTEREST_KEYS.some((key) => tags[key]) ? DEFAULT_CATEGORY : undefined;
}

export function listAlternativeNames(tags: OsmTags): string[] {
  const roadNumber = tags.highway && tags.ref;
  const names = [tags.alt_name, tags.short_name, tags.old_name, tags.official_name, tags.loc_name];
  return [...names, roadNumber].flatMap((name) => name?.split(';') ?? []);
}

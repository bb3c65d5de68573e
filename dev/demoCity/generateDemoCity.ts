import { writeCityDirectory, type CnefeRow } from '@pertinho/api/test/cityDirectoryWriter';
import type { OsmMap } from '@pertinho/api/test/osmPbfWriter';
import { getBearingDeg, movePosition } from '@pertinho/shared';
import {
  DEMO_CITY,
  DISTRICTS,
  ESTABLISHMENT_KINDS,
  ESTABLISHMENT_NAMES,
  LANDMARKS,
  type LatticePoint,
} from './cityPlan';
import { createLandscape } from './landscape';
import { getDepthInBox, getLatticePosition, getMidpoint, getSeededFraction } from './lattice';
import { createStreets, type Street } from './streets';

const HOUSE_SETBACK_M = 9;
const HOUSE_NUMBERS_PER_CELL = 20;
const ESTABLISHMENT_SHARE = 0.008;

function pickEstablishment(point: LatticePoint): string | undefined {
  if (getSeededFraction('establishment', ...point) > ESTABLISHMENT_SHARE) return undefined;
  const pickWord = (words: string[]) =>
    words[Math.floor(getSeededFraction(...words, ...point) * words.length)];
  return `${pickWord(ESTABLISHMENT_KINDS)} ${pickWord(ESTABLISHMENT_NAMES)}`;
}

/** Returns one address for each cell of `street`, on alternate sides. */
function createAddresses({ points, tags }: Street): CnefeRow[] {
  return points.flatMap((to, index) => {
    const point = getMidpoint(points[index - 1] ?? to, to);
    const district = DISTRICTS.find(({ box }) => getDepthInBox(point, box) >= 0);
    if (index === 0 || !district) return [];

    const position = getLatticePosition(point);
    const parity = index % 2;
    const sideBearingDeg = getBearingDeg(position, getLatticePosition(to)) + (parity ? -90 : 90);
    return {
      ...movePosition(position, HOUSE_SETBACK_M, sideBearingDeg),
      street: tags.name,
      houseNumber: index * HOUSE_NUMBERS_PER_CELL + parity,
      neighbourhood: district.name,
      establishment: pickEstablishment(point),
    };
  });
}

function createMap(streets: Street[]): OsmMap {
  const landmarks = LANDMARKS.map(([name, tags, point]) => ({
    position: getLatticePosition(point),
    tags: { ...tags, name },
  }));
  const neighbourhoods = DISTRICTS.map(({ name, box: [minX, minY, maxX, maxY] }) => ({
    position: getLatticePosition(getMidpoint([minX, minY], [maxX, maxY])),
    tags: { place: 'suburb', name },
  }));
  const roads = streets.map(({ points, tags }) => ({
    positions: points.map(getLatticePosition),
    tags,
  }));
  return { nodes: [...landmarks, ...neighbourhoods], ways: [...roads, ...createLandscape()] };
}

/** Writes the fictional town's city directory. Every run writes the same files. */
export async function generateDemoCity(outputDirectory: string): Promise<void> {
  const streets = createStreets();
  await writeCityDirectory(outputDirectory, {
    city: DEMO_CITY,
    map: createMap(streets),
    addresses: streets.flatMap(createAddresses),
  });
}

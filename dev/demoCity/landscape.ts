import type { OsmMap } from '@pertinho/api/test/osmPbfWriter';
import { PARKS, type LatticeBox, type LatticePoint } from './cityPlan';
import { getLatticePosition, listLinePoints } from './lattice';

const RIVER_Y = 28;
const RIVER_HALF_LENGTH_CELLS = 190;
const PAVEMENT_WIDTH_CELLS = 0.45;

function createWay(points: LatticePoint[], tags: Record<string, string>): OsmMap['ways'][number] {
  return { positions: points.map(getLatticePosition), tags };
}

function createArea(points: LatticePoint[], tags: Record<string, string>) {
  return createWay([...points, ...points.slice(0, 1)], tags);
}

/** Returns the line that follows the river's meanders, about `offsetCells` from its middle. */
function createRiverLine(offsetCells: number): LatticePoint[] {
  return listLinePoints(
    [-RIVER_HALF_LENGTH_CELLS, RIVER_Y],
    [RIVER_HALF_LENGTH_CELLS, RIVER_Y],
  ).map(([x, y]) => {
    const meanderCells = 2.2 * Math.sin(x / 7) + Math.sin(x / 3.9 + 1);
    return [x, y + meanderCells + offsetCells * (1 + 0.2 * Math.sin(x / 5 + offsetCells))];
  });
}

function createRiverOutline(halfWidthCells: number): LatticePoint[] {
  return [...createRiverLine(halfWidthCells), ...createRiverLine(-halfWidthCells).reverse()];
}

function createBlockOutline([minX, minY, maxX, maxY]: LatticeBox): LatticePoint[] {
  const moveInside = (value: number, min: number, max: number) =>
    Math.min(Math.max(value, min + PAVEMENT_WIDTH_CELLS), max - PAVEMENT_WIDTH_CELLS);
  return [
    ...listLinePoints([minX, minY], [maxX, minY]),
    ...listLinePoints([maxX, minY + 1], [maxX, maxY - 1]),
    ...listLinePoints([maxX, maxY], [minX, maxY]),
    ...listLinePoints([minX, maxY - 1], [minX, minY + 1]),
  ].map(([x, y]) => [moveInside(x, minX, maxX), moveInside(y, minY, maxY)]);
}

export function createLandscape(): OsmMap['ways'] {
  return [
    createArea(createRiverOutline(3.4), { natural: 'wood' }),
    createArea(createRiverOutline(1.2), { natural: 'water', water: 'river' }),
    createWay(createRiverLine(0), { waterway: 'river', name: 'Rio das Garças' }),
    ...PARKS.map(([name, tags, box]) => createArea(createBlockOutline(box), { ...tags, name })),
  ];
}

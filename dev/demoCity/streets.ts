import {
  AVENUES,
  DISTRICTS,
  MERGED_BLOCKS,
  PARKS,
  type District,
  type LatticePoint,
} from './cityPlan';
import { getDepthInBox, getMidpoint, listLinePoints } from './lattice';

const STREETLESS_BOXES = [...MERGED_BLOCKS, ...PARKS.map(([, , box]) => box)];

export interface Street {
  points: LatticePoint[];
  tags: { name: string; highway: string; oneway?: string };
}

function listOffsets(start: number, end: number, step: number): number[] {
  const count = Math.ceil((end - start) / step);
  return [...Array.from({ length: count }, (_value, index) => start + index * step), end];
}

/** Returns the lines of a district's streets, those of its border included. */
function listDistrictLines({ box, spacing, layout }: District): LatticePoint[][] {
  const [minX, minY, maxX, maxY] = box;
  const height = maxY - minY;
  const listGridLines = (stepX: number, stepY: number) => [
    ...listOffsets(minX, maxX, stepX).map((x) => listLinePoints([x, minY], [x, maxY])),
    ...listOffsets(minY, maxY, stepY).map((y) => listLinePoints([minX, y], [maxX, y])),
  ];
  if (layout !== 'diagonal') return listGridLines(...spacing);

  const diagonals = [
    ...listOffsets(minX - height, maxX, spacing[0]).map((x) =>
      listLinePoints([x, minY], [x + height, maxY]),
    ),
    ...listOffsets(minX, maxX + height, spacing[1]).map((x) =>
      listLinePoints([x, minY], [x - height, maxY]),
    ),
  ];
  return [
    ...diagonals.map((line) => line.filter((point) => getDepthInBox(point, box) >= 0)),
    ...listGridLines(maxX - minX, height),
  ];
}

/** Returns the parts of `line` that cross no block and overlap no street, and marks them as used. */
function claimFreeParts(line: LatticePoint[], usedSegments: Set<string>): LatticePoint[][] {
  const parts: LatticePoint[][] = [];
  for (const [index, to] of line.entries()) {
    const from = line[index - 1];
    if (!from) continue;
    const midpoint = getMidpoint(from, to);
    const isBlocked = STREETLESS_BOXES.some((box) => getDepthInBox(midpoint, box) > 0);
    if (isBlocked || usedSegments.has(midpoint.join())) continue;

    usedSegments.add(midpoint.join());
    const lastPart = parts.at(-1);
    if (lastPart?.at(-1) === from) lastPart.push(to);
    else parts.push([from, to]);
  }
  return parts;
}

export function createStreets(): Street[] {
  const usedSegments = new Set<string>();
  const avenues = AVENUES.flatMap(([name, highway, from, to]) =>
    claimFreeParts(listLinePoints(from, to), usedSegments).map((points) => ({
      points,
      tags: { name, highway },
    })),
  );
  const localStreets = DISTRICTS.flatMap((district) => {
    const names = district.streetNames.split(/,\s+/);
    return listDistrictLines(district)
      .map((line) => claimFreeParts(line, usedSegments))
      .filter((parts) => parts.length > 0)
      .flatMap((parts, index) => {
        // As in real towns, several neighbourhoods end up with a "Rua 1".
        const name = `Rua ${names[index] ?? index - names.length + 1}`;
        const direction = index % 2 === 0 ? 'yes' : '-1';
        const oneway = district.layout === 'oneWay' ? direction : 'no';
        return parts.map((points) => ({ points, tags: { name, highway: 'residential', oneway } }));
      });
  });
  return [...avenues, ...localStreets];
}

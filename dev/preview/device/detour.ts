import {
  createRouteLine,
  getBearingAtOffset,
  getRemainingPositions,
  getTurnDeg,
  movePosition,
  projectOntoLine,
  type Position,
} from '@pertinho/shared';

const DETOUR_LENGTH_M = 220;
const MIN_TURN_DEG = 45;
const TURN_MARGIN_M = 10;

/** Returns a path from `position` that goes straight on at the next turn of `routePath`. */
export function createDetourPath(routePath: Position[], position: Position): Position[] {
  const routeLine = createRouteLine(routePath);
  const ahead = getRemainingPositions(routeLine, projectOntoLine(routeLine, position).offsetM);
  const line = createRouteLine(ahead);

  for (const [index, offsetM] of line.offsetsM.entries()) {
    const bearingDeg = getBearingAtOffset(line, Math.max(0, offsetM - TURN_MARGIN_M));
    const nextBearingDeg = getBearingAtOffset(
      line,
      Math.min(line.lengthM, offsetM + TURN_MARGIN_M),
    );
    if (Math.abs(getTurnDeg(bearingDeg, nextBearingDeg)) < MIN_TURN_DEG) continue;
    const end = movePosition(ahead[index] ?? position, DETOUR_LENGTH_M, bearingDeg);
    return [...ahead.slice(0, index + 1), end];
  }
  // With no turn left, the vehicle turns right where it is.
  return [position, movePosition(position, DETOUR_LENGTH_M, getBearingAtOffset(line, 0) + 90)];
}

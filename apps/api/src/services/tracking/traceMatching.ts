import { createRouteLine, type Position } from '@pertinho/shared';
import { RoutingError, type RoadPath, type RoutingEngine } from '../../adapters/routingEngine';

// Roads are a little longer than the chords between samples. A match outside this range has lost
// part of the trace or added a detour.
const MIN_LENGTH_RATIO = 0.9;
const MAX_LENGTH_RATIO = 1.15;
const LENGTH_TOLERANCE_M = 20;

/** Returns the roads along `rawPath`, or null if the map has none that agree with its length. */
export async function matchRawPath(
  routingEngine: RoutingEngine,
  cityId: string,
  rawPath: Position[],
): Promise<RoadPath | null> {
  if (rawPath.length < 2) return null;
  try {
    const match = await routingEngine.matchTrace(cityId, rawPath);
    const rawLengthM = createRouteLine(rawPath).lengthM;
    const isPlausible =
      match.line.lengthM >= rawLengthM * MIN_LENGTH_RATIO - LENGTH_TOLERANCE_M &&
      match.line.lengthM <= rawLengthM * MAX_LENGTH_RATIO + LENGTH_TOLERANCE_M;
    return isPlausible ? match : null;
  } catch (error) {
    if (error instanceof RoutingError) return null;
    throw error;
  }
}

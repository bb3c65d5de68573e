import {
  LOCATION_TIMEOUT_MS,
  createRouteLine,
  encodePolyline,
  getClampedItem,
  listLinePositions,
  type LocationSample,
  type Position,
} from '@pertinho/shared';
import type { BaseContext } from '../../context';
import { MAX_VEHICLE_SPEED_MPS, isReachable } from './sampleFilter';
import { filterTrace, getDenoisedPath, splitAtGaps } from './traceFilter';
import { matchRawPath } from './traceMatching';

type RoutingContext = Pick<BaseContext, 'routingEngine' | 'logger'>;

interface RideTrace {
  cityId: string;
  /** The samples of the billed period, in any order. */
  trace: readonly LocationSample[];
  /** The pickup at the time of Start. It counts only if the trace begins late. */
  start?: LocationSample;
  /** The destination at the time of Finish. It counts only if the trace ends early. */
  end?: LocationSample;
}

export interface ActualDistance {
  distanceM: number;
  /** `rawTrace` if any part of the path is not along the map's roads. */
  source: 'mapMatched' | 'rawTrace';
  pathPolyline: string;
}

interface PathPart {
  positions: readonly Position[];
  isOnRoads: boolean;
}

function isOutage(from: LocationSample, to: LocationSample): boolean {
  return to.ts - from.ts >= LOCATION_TIMEOUT_MS && isReachable(from, to);
}

async function matchSection(
  { routingEngine, logger }: RoutingContext,
  cityId: string,
  section: LocationSample[],
): Promise<PathPart> {
  const rawPath = getDenoisedPath(section);
  try {
    const match = await matchRawPath(routingEngine, cityId, rawPath);
    if (match) return { positions: listLinePositions(match.line), isOnRoads: true };
  } catch (error) {
    logger.warn({ err: error, cityId }, 'Map matching failed');
  }
  return { positions: rawPath, isOnRoads: false };
}

async function routeGap(
  { routingEngine, logger }: RoutingContext,
  cityId: string,
  from: LocationSample,
  to: LocationSample,
): Promise<PathPart> {
  try {
    // A phone's heading is arbitrary at low speed, and a wrong one would add a detour to the fare.
    const { line } = await routingEngine.findRoute(
      cityId,
      { ...from, headingDeg: null },
      { ...to, headingDeg: null },
    );
    const maxLengthM = (MAX_VEHICLE_SPEED_MPS * (to.ts - from.ts)) / 1000;
    if (line.lengthM <= maxLengthM) return { positions: listLinePositions(line), isOnRoads: true };
  } catch (error) {
    logger.warn({ err: error, cityId }, 'Routing across a gap in a trace failed');
  }
  return { positions: [from, to], isOnRoads: false };
}

/**
 * Returns the distance driven, or null if `trace` has fewer than two usable samples. It does not
 * reject when routing fails: the filtered samples then give the distance.
 */
export async function measureActualDistance(
  context: RoutingContext,
  { cityId, trace, start, end }: RideTrace,
): Promise<ActualDistance | null> {
  const samples = filterTrace(trace);
  if (samples.length < 2) return null;
  if (start && isOutage(start, getClampedItem(samples, 0))) samples.unshift(start);
  if (end && isOutage(getClampedItem(samples, samples.length - 1), end)) samples.push(end);

  const parts: PathPart[] = [];
  let gapStart: LocationSample | undefined;
  for (const section of splitAtGaps(samples)) {
    if (gapStart) parts.push(await routeGap(context, cityId, gapStart, getClampedItem(section, 0)));
    if (section.length > 1) parts.push(await matchSection(context, cityId, section));
    gapStart = section.at(-1);
  }
  const path = createRouteLine(parts.flatMap((part) => part.positions));
  return {
    distanceM: Math.round(path.lengthM),
    source: parts.every((part) => part.isOnRoads) ? 'mapMatched' : 'rawTrace',
    pathPolyline: encodePolyline(listLinePositions(path)),
  };
}

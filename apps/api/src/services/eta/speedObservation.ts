import {
  findFractionalIndex,
  getClampedItem,
  getDistanceM,
  getBearingDeg,
  interpolateAtIndex,
  type LocationSample,
} from '@pertinho/shared';
import { RoutingError, type RoadPath, type RoutingEngine } from '../../adapters/routingEngine';
import { matchToLine, type LineMatch } from '../tracking/lineMatching';
import { filterTrace, getDenoisedPath, splitAtGaps } from '../tracking/traceFilter';
import { splitIntoSteps, type PathStep } from './roadSegments';
import { getTrafficPeriod } from './trafficPeriods';

// Longer than a red light: an errand or a wait, which says nothing about the road.
const MAX_STOP_DURATION_MS = 120_000;
const STOP_RADIUS_M = 30;
// Leaves out the waits before departure and after arrival.
const END_MARGIN_M = 5;
// An arrival counts for this many steps before the target. Its heading is that of the last chord.
const ARRIVAL_STEP_COUNT = 4;
const ARRIVAL_CHORD_M = 30;
const NO_ARRIVAL = { steps: [], headingDeg: 0 };

/** A step, and the time that one vehicle took for it. */
export interface ObservedStep extends PathStep {
  durationS: number;
}

/** What one driven leg shows. */
export interface LegObservation {
  period: number;
  steps: ObservedStep[];
  /** The last steps of the router's route, and the heading at which the vehicle really arrived. */
  arrival: { steps: PathStep[]; headingDeg: number };
}

/** Removes the samples of each long stop, and splits `samples` there. */
function splitAtLongStops(samples: LocationSample[]): LocationSample[][] {
  const clusters: LocationSample[][] = [];
  for (const sample of samples) {
    const center = clusters.at(-1)?.[0];
    if (!center || getDistanceM(center, sample) > STOP_RADIUS_M) clusters.push([]);
    clusters.at(-1)?.push(sample);
  }

  const sections: LocationSample[][] = [[]];
  clusters.forEach((cluster, index) => {
    const arrival = getClampedItem(cluster, 0);
    const departure = clusters[index + 1]?.[0] ?? getClampedItem(cluster, cluster.length - 1);
    const isLongStop = departure.ts - arrival.ts > MAX_STOP_DURATION_MS;
    sections.at(-1)?.push(...(isLongStop ? [arrival] : cluster));
    if (isLongStop) sections.push([]);
  });
  return sections;
}

/** Returns the runs of consecutive samples that follow `path`. */
function listMatchedRuns({ line }: RoadPath, samples: LocationSample[]): LineMatch[][] {
  const runs: LineMatch[][] = [[]];
  let previous: LineMatch | null = null;
  for (const sample of samples) {
    const match: LineMatch | null = matchToLine(line, { ...sample, headingDeg: null }, previous);
    if (match) runs.at(-1)?.push(match);
    else runs.push([]);
    previous = match ?? previous;
  }
  return runs.filter((run) => run.length > 1);
}

function measureSteps(path: RoadPath, samples: LocationSample[]): ObservedStep[] {
  const { steps } = splitIntoSteps(path);
  return listMatchedRuns(path, samples).flatMap((run) => {
    const offsetsM = run.map((match) => match.offsetM);
    const timesS = run.map((match) => match.sample.ts / 1000);
    const getTimeS = (offsetM: number) =>
      interpolateAtIndex(timesS, findFractionalIndex(offsetsM, offsetM));
    const minOffsetM = getClampedItem(offsetsM, 0) + END_MARGIN_M;
    const maxOffsetM = getClampedItem(offsetsM, offsetsM.length - 1) - END_MARGIN_M;

    return steps.flatMap((step, index) => {
      const [startM, endM] = [index * step.lengthM, (index + 1) * step.lengthM];
      if (startM < minOffsetM || endM > maxOffsetM) return [];
      return { ...step, durationS: getTimeS(endM) - getTimeS(startM) };
    });
  });
}

/** Resolves to null where the map has no answer. Any other failure makes the job retry. */
function ignoreRoutingError(request: Promise<RoadPath>): Promise<RoadPath | null> {
  return request.catch((error: unknown) => {
    if (error instanceof RoutingError) return null;
    throw error;
  });
}

async function observeArrival(
  routingEngine: RoutingEngine,
  cityId: string,
  samples: LocationSample[],
): Promise<LegObservation['arrival']> {
  const positions = samples.map(({ lat, lng }) => ({ lat, lng }));
  const [start, end] = [positions[0], positions.at(-1)];
  if (!start || !end) return NO_ARRIVAL;
  const beforeEnd = positions.findLast((position) => getDistanceM(position, end) > ARRIVAL_CHORD_M);
  const route = await ignoreRoutingError(routingEngine.findRoute(cityId, start, end));
  if (!beforeEnd || !route) return NO_ARRIVAL;
  return {
    steps: splitIntoSteps(route).steps.slice(-ARRIVAL_STEP_COUNT),
    headingDeg: getBearingDeg(beforeEnd, end),
  };
}

/** Returns null if `trace` has no usable sample. */
export async function observeLeg(
  routingEngine: RoutingEngine,
  cityId: string,
  trace: readonly LocationSample[],
): Promise<LegObservation | null> {
  // A phone that mocks one position is not trusted for the others.
  if (trace.some((sample) => sample.isMocked)) return null;
  const samples = filterTrace(trace);
  const [start] = samples;
  if (!start) return null;

  const steps: ObservedStep[] = [];
  for (const section of splitAtGaps(samples).flatMap(splitAtLongStops)) {
    if (section.length < 2) continue;
    const positions = getDenoisedPath(section);
    const path = await ignoreRoutingError(routingEngine.matchTrace(cityId, positions));
    if (path) steps.push(...measureSteps(path, section));
  }
  const arrival = await observeArrival(routingEngine, cityId, samples);
  return { period: getTrafficPeriod(start, start.ts), steps, arrival };
}

import {
  getBearingAtOffset,
  getDistanceM,
  getTurnDeg,
  projectOntoLine,
  type LineProjection,
  type LocationSample,
  type RouteLine,
} from '@pertinho/shared';
import { MAX_VEHICLE_SPEED_MPS, getNoiseM } from './sampleFilter';

// A wide avenue plus the error of GPS, and less than a block.
const MAX_LINE_DISTANCE_M = 40;
// A vehicle that moves this far away from the line at this angle has turned off it.
const MIN_DEPARTURE_M = 8;
const MIN_DEPARTURE_ANGLE_DEG = 35;
const MIN_OPPOSITE_ANGLE_DEG = 120;
// Of two similarly near parts of the line, these prefer the one that fits the vehicle's motion.
const COST_PER_OFFSET_ERROR_M = 0.2;
const OPPOSITE_DIRECTION_COST_M = 30;

interface DirectedSample extends LocationSample {
  /** Null unless the vehicle is moving. */
  headingDeg: number | null;
}

export interface LineMatch extends LineProjection {
  sample: DirectedSample;
}

function getHeadingErrorDeg(line: RouteLine, offsetM: number, { headingDeg }: DirectedSample) {
  if (headingDeg === null) return 0;
  return Math.abs(getTurnDeg(headingDeg, getBearingAtOffset(line, offsetM)));
}

function findBestProjection(
  line: RouteLine,
  sample: DirectedSample,
  previous: LineMatch | null,
): LineProjection {
  const minOffsetM = previous?.offsetM ?? 0;
  const elapsedS = previous ? (sample.ts - previous.sample.ts) / 1000 : Infinity;
  const expectedOffsetM = previous ? minOffsetM + getDistanceM(previous.sample, sample) : 0;
  return projectOntoLine(line, sample, {
    minOffsetM,
    maxOffsetM: minOffsetM + elapsedS * MAX_VEHICLE_SPEED_MPS,
    getCost({ offsetM, distanceM }) {
      if (distanceM > MAX_LINE_DISTANCE_M) return Infinity;
      const isOpposite = getHeadingErrorDeg(line, offsetM, sample) > MIN_OPPOSITE_ANGLE_DEG;
      return (
        distanceM +
        Math.abs(offsetM - expectedOffsetM) * COST_PER_OFFSET_ERROR_M +
        (isOpposite ? OPPOSITE_DIRECTION_COST_M : 0)
      );
    },
  });
}

/** Returns where `sample` is on `line`, never before `previous`, or null if it is off the line. */
export function matchToLine(
  line: RouteLine,
  sample: DirectedSample,
  previous: LineMatch | null,
): LineMatch | null {
  const { offsetM, distanceM } = findBestProjection(line, sample, previous);
  const hasTurnedOff =
    previous !== null &&
    distanceM - previous.distanceM > Math.max(MIN_DEPARTURE_M, getNoiseM(sample)) &&
    getHeadingErrorDeg(line, offsetM, sample) > MIN_DEPARTURE_ANGLE_DEG;
  return distanceM > MAX_LINE_DISTANCE_M || hasTurnedOff ? null : { offsetM, distanceM, sample };
}

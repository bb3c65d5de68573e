import {
  getBearingDeg,
  getClampedItem,
  getDistanceM,
  getTurnDeg,
  interpolatePosition,
  type LocationSample,
  type Position,
} from '@pertinho/shared';
import { INITIAL_FILTER_STATE, filterSample, getNoiseM, isReachable } from './sampleFilter';

// Beyond the scatter of a stationary receiver.
const MIN_MOVEMENT_M = 30;
const MIN_ZIGZAG_TURN_DEG = 30;
const MIN_GAP_DURATION_MS = 20_000;
const MIN_GAP_DISTANCE_M = 150;

/** Returns the runs of accepted samples between the filter's resets. */
function splitAtResets(orderedSamples: LocationSample[]): LocationSample[][] {
  const runs: LocationSample[][] = [];
  let state = INITIAL_FILTER_STATE;
  for (const sample of orderedSamples) {
    const result = filterSample(state, sample, sample.ts);
    if (result.rejection === null) {
      if (result.isReset || runs.length === 0) runs.push([...state.outliers]);
      runs.at(-1)?.push(sample);
    }
    state = result.state;
  }
  return runs;
}

/** Returns the samples that the filter accepts, in order of time and without duplicates. */
export function filterTrace(trace: readonly LocationSample[]): LocationSample[] {
  const runs = splitAtResets(trace.toSorted((first, second) => first.ts - second.ts));
  // The two sides of a reset contradict each other, and the one with more samples is kept.
  return runs.reduce((kept, run) => {
    const lastKept = kept.at(-1);
    if (lastKept && isReachable(lastKept, getClampedItem(run, 0))) return kept.concat(run);
    return run.length > kept.length ? run : kept;
  }, []);
}

/** Splits `samples` wherever the vehicle moved on with no sample. No section is empty. */
export function splitAtGaps(samples: LocationSample[]): LocationSample[][] {
  const sections: LocationSample[][] = [];
  samples.forEach((sample, index) => {
    const previous = samples[index - 1];
    const isAfterGap =
      !previous ||
      (sample.ts - previous.ts >= MIN_GAP_DURATION_MS &&
        getDistanceM(previous, sample) >= MIN_GAP_DISTANCE_M);
    if (isAfterGap) sections.push([]);
    sections.at(-1)?.push(sample);
  });
  return sections;
}

function removeStationaryNoise(samples: LocationSample[]): Position[] {
  const kept: Position[] = [];
  for (const sample of samples) {
    const lastKept = kept.at(-1);
    const minMovementM = Math.max(MIN_MOVEMENT_M, getNoiseM(sample));
    const isEnd = !lastKept || sample === samples.at(-1);
    if (isEnd || getDistanceM(lastKept, sample) >= minMovementM) kept.push(sample);
  }
  return kept;
}

/** Averages away sharp turns that alternate sides, and keeps corners and U-turns as they are. */
function removeZigzags(positions: Position[]): Position[] {
  const turnSigns = positions.map((position, index) => {
    const [previous, next] = [positions[index - 1], positions[index + 1]];
    if (!previous || !next) return 0;
    const turnDeg = getTurnDeg(getBearingDeg(previous, position), getBearingDeg(position, next));
    return Math.abs(turnDeg) >= MIN_ZIGZAG_TURN_DEG ? Math.sign(turnDeg) : 0;
  });
  return positions.map((position, index) => {
    const sign = getClampedItem(turnSigns, index);
    const isZigzag = sign !== 0 && [turnSigns[index - 1], turnSigns[index + 1]].includes(-sign);
    if (!isZigzag) return position;
    const [previous, next] = [
      getClampedItem(positions, index - 1),
      getClampedItem(positions, index + 1),
    ];
    return interpolatePosition(position, interpolatePosition(previous, next, 0.5), 0.5);
  });
}

/** Returns the path through `samples` without the length that GPS noise adds. */
export function getDenoisedPath(samples: LocationSample[]): Position[] {
  return removeZigzags(removeStationaryNoise(samples));
}

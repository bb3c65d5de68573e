import {
  createRouteLine,
  decodePolyline,
  findFractionalIndex,
  getClampedValue,
  interpolateAtIndex,
} from '@pertinho/shared';
import type { RoadPath } from '../routingEngine';

export interface RouteResponse {
  trip: { legs: [{ shape: string; summary: { time: number } }] };
  alternates?: RouteResponse[];
}

export interface MatrixResponse {
  sources_to_targets: [{ shape?: string; time: number | null }][];
}

export type LocateResponse = {
  edges: { correlated_lat: number; correlated_lon: number; heading: number }[] | null;
}[];

export interface TraceResponse {
  shape: string;
  edges: {
    end_shape_index: number;
    traffic_signal?: boolean;
    end_node: { elapsed_time: number; traffic_signal?: boolean };
  }[];
}

/** Selects the fields of `TraceResponse`. Node times include turn delays; shape times do not. */
export const TRACE_FILTERS = {
  action: 'include',
  attributes: [
    'shape',
    'edge.end_shape_index',
    'node.elapsed_time',
    'node.traffic_signal',
    'edge.traffic_signal',
  ],
};

/** A map match can have disconnected parts, and Valhalla times each of them from zero. */
function listNodeTimesS(edges: TraceResponse['edges']): number[] {
  let partStartS = 0;
  let previousS = 0;
  const timesS = edges.map(({ end_node: { elapsed_time: elapsedS } }) => {
    if (elapsedS < previousS) partStartS += previousS;
    previousS = elapsedS;
    return partStartS + elapsedS;
  });
  return [0, ...timesS];
}

export function createEdgeTimedPath({ shape, edges }: TraceResponse): RoadPath {
  const line = createRouteLine(decodePolyline(shape));
  const nodeOffsetsM = [
    0,
    ...edges.map((edge) => getClampedValue(line.offsetsM, edge.end_shape_index)),
  ];
  const nodeTimesS = listNodeTimesS(edges);
  const elapsedTimesS = line.offsetsM.map((offsetM) =>
    interpolateAtIndex(nodeTimesS, findFractionalIndex(nodeOffsetsM, offsetM)),
  );
  const signalOffsetsM = edges
    .filter((edge) => edge.traffic_signal || edge.end_node.traffic_signal)
    .map((edge) => getClampedValue(line.offsetsM, edge.end_shape_index));
  return { line, elapsedTimesS, signalOffsetsM };
}

export function createEvenlyTimedPath(shape: string, durationS: number): RoadPath {
  const line = createRouteLine(decodePolyline(shape));
  const secondsPerMeter = line.lengthM > 0 ? durationS / line.lengthM : 0;
  const elapsedTimesS = line.offsetsM.map((offsetM) => offsetM * secondsPerMeter);
  return { line, elapsedTimesS, signalOffsetsM: [] };
}

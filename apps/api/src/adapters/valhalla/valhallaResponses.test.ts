import { encodePolyline } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { getTestPosition } from '../../../test/testCity';
import { createEdgeTimedPath, type TraceResponse } from './valhallaResponses';

/** Returns a response with an edge of 100 m before each node. */
function createResponse(nodes: TraceResponse['edges'][number]['end_node'][]): TraceResponse {
  const nodePositions = nodes.map((_node, index) => getTestPosition((index + 1) * 100, 0));
  return {
    shape: encodePolyline([getTestPosition(0, 0), ...nodePositions]),
    edges: nodes.map((node, index) => ({ end_shape_index: index + 1, end_node: node })),
  };
}

describe('createEdgeTimedPath', () => {
  it('continues the time across the disconnected parts of a match', () => {
    const response = createResponse([10, 20, 8, 18].map((timeS) => ({ elapsed_time: timeS })));

    expect(createEdgeTimedPath(response).elapsedTimesS).toEqual([0, 10, 20, 28, 38]);
  });

  it('lists the offsets of traffic signals', () => {
    const response = createResponse([
      { elapsed_time: 10, traffic_signal: true },
      { elapsed_time: 20 },
    ]);

    expect(createEdgeTimedPath(response).signalOffsetsM).toEqual([expect.closeTo(100, 0)]);
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Position } from '../contracts/common';
import { movePosition } from '../tracking';
import { MAP_ZOOM, fitCamera, getMetersPerPixel, getPixelOffset } from './mapCamera';
import { MAP_LABEL_BOX } from './mapLayers';
import type { MapCamera } from './mapRenderer';

const ORIGIN = { lat: -17.8, lng: -50.9 };
const VIEWPORT = { width: 360, height: 640, insets: { top: 80, bottom: 300 } };

function getScreenPoint(position: Position, camera: MapCamera) {
  const { x, y } = getPixelOffset(position, camera);
  return { x: x + VIEWPORT.width / 2, y: y + VIEWPORT.height / 2 };
}

describe('fitCamera', () => {
  it('puts a single position midway between the insets', () => {
    const camera = fitCamera({ positions: [ORIGIN], maxZoom: 16 }, VIEWPORT);

    expect(getScreenPoint(ORIGIN, camera)).toEqual({
      x: expect.closeTo(180),
      y: expect.closeTo(210),
    });
  });

  it('zooms no closer than maxZoom', () => {
    const positions = [ORIGIN, movePosition(ORIGIN, 3, 0)];

    expect(fitCamera({ positions, maxZoom: 16 }, VIEWPORT).zoom).toBe(16);
  });

  it('keeps any positions clear of the edges, the top bar and the sheet', () => {
    const positionArbitrary = fc
      .tuple(fc.nat(15_000), fc.nat(359))
      .map(([distanceM, bearingDeg]) => movePosition(ORIGIN, distanceM, bearingDeg));

    const property = fc.property(fc.array(positionArbitrary, { minLength: 1 }), (positions) => {
      const camera = fitCamera({ positions, maxZoom: 17 }, VIEWPORT);
      const points = positions.map((position) => getScreenPoint(position, camera));
      return points.every(({ x, y }) => x > 20 && x < 340 && y > 100 && y < 320);
    });

    fc.assert(property, { seed: 1 });
  });

  it('leaves room for a long label at the edge', () => {
    const position = movePosition(ORIGIN, 2_000, 90);
    const label = {
      id: 'target',
      variant: 'pin' as const,
      position,
      text: 'Hospital Municipal Universitário',
    };

    const camera = fitCamera(
      { positions: [ORIGIN, position], labels: [label], maxZoom: 17 },
      VIEWPORT,
    );

    expect(getScreenPoint(position, camera).x + MAP_LABEL_BOX.maxWidth / 2).toBeLessThan(
      VIEWPORT.width,
    );
  });

  it('returns a usable zoom when the sheet covers the whole map', () => {
    const viewport = { ...VIEWPORT, insets: { top: 80, bottom: 640 } };

    const camera = fitCamera(
      { positions: [ORIGIN, movePosition(ORIGIN, 900, 0)], maxZoom: 17 },
      viewport,
    );

    expect(camera.zoom).toBeGreaterThan(MAP_ZOOM.min);
  });
});

describe('getMetersPerPixel', () => {
  it('agrees with the projection', () => {
    const camera = { center: ORIGIN, zoom: 15 };

    const { x } = getPixelOffset(movePosition(ORIGIN, 100, 90), camera);

    expect(x * getMetersPerPixel(camera)).toBeCloseTo(100, 0);
  });
});

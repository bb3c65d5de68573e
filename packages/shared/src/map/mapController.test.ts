import type { Feature, LineString, Point } from 'geojson';
import { describe, expect, it, vi } from 'vitest';
import type { Position } from '../contracts/common';
import type { TrackingUpdate } from '../contracts/tracking';
import { encodePolyline, getDisplacement, movePosition } from '../tracking';
import { getMetersPerPixel } from './mapCamera';
import { MapController } from './mapController';
import { MAP_COLORS, type MapFeatureKind } from './mapLayers';
import type { MapRenderer, MapSourceId } from './mapRenderer';
import type { MapScene, TrackedVehicle } from './mapScene';

const FRAME_MS = 20;
const START = { lat: -17.8, lng: -50.9 };
const VIEWPORT = { width: 360, height: 640, insets: { top: 80, bottom: 300 } };

/** The route is a straight road to the east, with a vertex every 10 m. */
const getPosition = (offsetM: number) => movePosition(START, offsetM, 90);
const getOffsetM = (position: Position) => getDisplacement(START, position).eastM;
const toOffsetM = ([lng = 0, lat = 0]: number[]) => getOffsetM({ lat, lng });

const ROUTE = {
  id: 1,
  leg: 'pickup' as const,
  lengthM: 3_000,
  polyline: encodePolyline(Array.from({ length: 301 }, (_, index) => getPosition(index * 10))),
};

/** Returns the update of a vehicle that left the start at time 0, at 10 m/s. */
function createUpdate(ts: number): TrackingUpdate {
  const offsetM = ts / 100;
  const motion = { speedMps: 10, headingDeg: 90, forecastM: [20, 40, 60, 80] };
  return {
    ...getPosition(offsetM),
    ...motion,
    ts,
    accuracyM: 8,
    routeId: ROUTE.id,
    offsetM,
    etaS: 60,
  };
}

function createScene(
  vehicle: Partial<TrackedVehicle> = {},
  mode: 'overview' | 'follow' = 'overview',
): MapScene {
  return {
    pins: [{ variant: 'target', position: getPosition(ROUTE.lengthM), label: 'Pickup' }],
    vehicle: {
      category: 'car',
      route: ROUTE,
      update: createUpdate(0),
      connectionState: 'connected',
      ...vehicle,
    },
    camera: { mode, maxZoom: 17, defaultCenter: START },
  };
}

function startMap(scene = createScene(), { isMotionReduced = false } = {}) {
  let nowMs = 0;
  let frameCallback: (() => void) | null = null;
  const renderer = {
    setSourceData: vi.fn<MapRenderer['setSourceData']>(),
    setLabels: vi.fn<MapRenderer['setLabels']>(),
    moveCamera: vi.fn<MapRenderer['moveCamera']>(),
  };
  const controller = new MapController({
    renderer,
    getNowMs: () => nowMs,
    requestFrame(callback) {
      frameCallback = callback;
      return 1;
    },
    cancelFrame: () => (frameCallback = null),
  });
  controller.setMotionReduced(isMotionReduced);
  controller.setScene(scene);
  controller.setViewport(VIEWPORT);
  controller.resume();

  function advanceTime(durationMs: number) {
    for (const endMs = nowMs + durationMs; nowMs < endMs;) {
      nowMs += FRAME_MS;
      const callback = frameCallback;
      frameCallback = null;
      callback?.();
    }
  }

  function driveUntil(endMs: number) {
    while (nowMs < endMs) {
      advanceTime(5_000);
      controller.setScene(createScene({ update: createUpdate(nowMs) }));
    }
  }

  const getWrites = (sourceId: MapSourceId) =>
    renderer.setSourceData.mock.calls.filter(([id]) => id === sourceId).map(([, data]) => data);
  const getFeature = (sourceId: MapSourceId, kind: MapFeatureKind) =>
    getWrites(sourceId)
      .at(-1)
      ?.features.find(({ properties }) => properties?.kind === kind);
  const getMarkerOffsetM = () =>
    toOffsetM((getFeature('vehicle', 'vehicle') as Feature<Point>).geometry.coordinates);
  const getLineOffsetsM = (sourceId: MapSourceId) =>
    (getFeature(sourceId, 'line') as Feature<LineString>).geometry.coordinates.map(toOffsetM);

  return {
    controller,
    renderer,
    advanceTime,
    driveUntil,
    getWrites,
    getFeature,
    getMarkerOffsetM,
    getLineOffsetsM,
  };
}

describe('the marker and the route', () => {
  it('starts the line at the marker', () => {
    const map = startMap();

    map.driveUntil(25_000);

    expect(map.getMarkerOffsetM()).toBeGreaterThan(200);
    expect(map.getLineOffsetsM('vehicle')[0]).toBeCloseTo(map.getMarkerOffsetM(), 0);
  });

  it('joins the two parts of the line with no gap up to the target', () => {
    const map = startMap();

    map.driveUntil(25_000);

    const routeOffsetsM = map.getLineOffsetsM('route');
    expect(routeOffsetsM[0]).toBeGreaterThan(map.getMarkerOffsetM());
    expect(routeOffsetsM[0]).toBeLessThan(Math.max(...map.getLineOffsetsM('vehicle')));
    expect(routeOffsetsM.at(-1)).toBeCloseTo(ROUTE.lengthM, 0);
  });

  it('resends the long part of the line once per 200 m', () => {
    const map = startMap();

    map.driveUntil(50_000);

    expect(map.getWrites('route')).toHaveLength(3);
  });

  it('draws no frame once the marker is at rest', () => {
    const map = startMap();
    map.advanceTime(31_000);
    map.renderer.setSourceData.mockClear();

    map.advanceTime(1_000);

    expect(map.renderer.setSourceData).not.toHaveBeenCalled();
  });

  it('keeps the shortened line while the vehicle is off the route', () => {
    const map = startMap();
    map.driveUntil(25_000);
    map.advanceTime(5_000);
    const expectedOffsetsM = map.getLineOffsetsM('vehicle');
    const position = movePosition(getPosition(300), 100, 0);

    map.controller.setScene(
      createScene({ update: { ...createUpdate(30_000), ...position, offsetM: null } }),
    );
    map.advanceTime(5_000);

    expect(map.getLineOffsetsM('vehicle')).toEqual(expectedOffsetsM);
  });

  it('draws the route before the first position arrives', () => {
    const map = startMap(createScene({ update: null }));

    expect(map.getLineOffsetsM('vehicle')[0]).toBeCloseTo(0, 0);
    expect(map.getFeature('vehicle', 'vehicle')).toBeUndefined();
  });

  it('draws a circle with the radius of a poor accuracy', () => {
    const update = { ...createUpdate(0), accuracyM: 120 };

    const map = startMap(createScene({ update, connectionState: 'lowAccuracy' }));

    const radiusAtZoom0 = map.getFeature('vehicle', 'accuracyCircle')?.properties?.radiusAtZoom0;
    expect(radiusAtZoom0 * getMetersPerPixel({ center: START, zoom: 0 })).toBeCloseTo(120);
  });

  it.each([
    ['car_plus', 'connected', 'car', MAP_COLORS.active],
    ['moto', 'stale', 'moto', MAP_COLORS.active],
    ['car', 'locationTimeout', 'carInactive', MAP_COLORS.inactive],
    ['moto', 'clientDisconnected', 'motoInactive', MAP_COLORS.inactive],
  ] as const)('draws a %s that is %s as %s', (category, connectionState, sprite, color) => {
    const map = startMap(createScene({ category, connectionState }));

    expect(map.getFeature('vehicle', 'vehicle')?.properties).toMatchObject({ sprite });
    expect(map.getFeature('route', 'line')?.properties).toMatchObject({ color });
  });

  it('moves the marker once per update with reduced motion', () => {
    const map = startMap(createScene(), { isMotionReduced: true });

    map.driveUntil(10_000);

    expect(map.getWrites('vehicle')).toHaveLength(3);
    expect(map.getMarkerOffsetM()).toBeCloseTo(100, 0);
  });

  it("draws the phone's own reading although its clock is an hour behind", () => {
    const map = startMap();
    const localSample = { ...getPosition(1_000), ts: -3_600_000, speedMps: 10, headingDeg: 90 };
    map.advanceTime(1_000);

    map.controller.setScene(createScene({ localSample }));
    map.advanceTime(1_000);

    expect(map.getMarkerOffsetM()).toBeCloseTo(1_010, -1);
  });
});

describe('the camera', () => {
  it('holds still while the vehicle moves a few pixels', () => {
    const map = startMap();

    map.driveUntil(10_000);

    expect(map.renderer.moveCamera).toHaveBeenCalledTimes(1);
  });

  it('zooms in as the vehicle nears its target', () => {
    const map = startMap();

    map.driveUntil(280_000);

    const zooms = map.renderer.moveCamera.mock.calls.map(([{ zoom }]) => zoom);
    expect(zooms.at(-1)).toBeGreaterThan(Math.min(...zooms) + 3);
  });

  it('reframes when the sheet grows', () => {
    const map = startMap();

    map.controller.setViewport({ ...VIEWPORT, insets: { top: 80, bottom: 320 } });

    expect(map.renderer.moveCamera).toHaveBeenCalledTimes(2);
  });

  it('stays where a gesture left it', () => {
    const map = startMap();
    map.renderer.moveCamera.mockClear();

    map.controller.disableFollow();
    map.driveUntil(200_000);

    expect(map.renderer.moveCamera).not.toHaveBeenCalled();
  });

  it('follows by moving to where the vehicle is at the end of the move', () => {
    const map = startMap(createScene({}, 'follow'));

    map.advanceTime(4_000);

    const [camera, transition] = map.renderer.moveCamera.mock.lastCall ?? [];
    expect(getOffsetM(camera?.center ?? START)).toBeCloseTo(50, -1);
    expect(transition).toEqual({ durationMs: 1_000, easing: 'linear' });
  });

  it('jumps with reduced motion', () => {
    const map = startMap(createScene(), { isMotionReduced: true });

    map.controller.recenter();

    expect(map.renderer.moveCamera.mock.calls.map(([, { durationMs }]) => durationMs)).toEqual([
      0, 0,
    ]);
  });
});

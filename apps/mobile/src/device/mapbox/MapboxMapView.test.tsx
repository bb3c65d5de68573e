import { MAP_LAYERS } from '@pertinho/shared';
import { LineLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { NativeModules, View } from 'react-native';
import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import {
  FRAME_INTERVAL_MS,
  advanceTime,
  createRideMapProps,
  renderMap,
} from '../../../test/renderMap';
import { LiveTrackingMap } from '../../map/LiveTrackingMap';
import { MapboxMapView } from './MapboxMapView';
import { MAPBOX_STYLE_JSON } from './mapboxStyle';

const mockSetCamera = jest.fn();
// An array outlasts `clearAllMocks`.
const mockTelemetryValues: boolean[] = [];

// The real camera sends commands by native view tag, which the test renderer does not assign.
jest.mock('@rnmapbox/maps', () => ({
  ...jest.requireActual('@rnmapbox/maps'),
  setTelemetryEnabled: (isEnabled: boolean) => mockTelemetryValues.push(isEnabled),
  Camera({ ref }: { ref: never }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
    return null;
  },
}));

// The library's Jest set-up omits this constant of the native modules.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

const setNativeProps = jest.spyOn(ShapeSource.prototype, 'setNativeProps');
const onCommit = jest.fn();

function createLiveMap(offsetM = 0) {
  return (
    <Profiler id="map" onRender={onCommit}>
      <LiveTrackingMap {...createRideMapProps(offsetM)} connectionState="connected" />
    </Profiler>
  );
}

/** No test sends a loading event, so each also shows that nothing waits for tiles. */
async function renderMapbox() {
  await renderMap(createLiveMap(), createFakeDeviceServices({ MapView: MapboxMapView }));
  const mapView = screen.UNSAFE_getByType(MapView);
  const layout = { width: 360, height: 640 };
  await act(async () => fireEvent(mapView.findByType(View), 'layout', { nativeEvent: { layout } }));
  return mapView;
}

function getSentShapes(sourceId: string) {
  return setNativeProps.mock.calls
    .filter(([{ id }]) => id === sourceId)
    .map(([{ shape }]) => shape);
}

beforeEach(() => jest.clearAllMocks());

it('updates the marker on every frame with no React commit', async () => {
  await renderMapbox();
  jest.clearAllMocks();

  advanceTime(60 * FRAME_INTERVAL_MS);

  expect(new Set(getSentShapes('vehicle')).size).toBe(60);
  expect(onCommit).not.toHaveBeenCalled();
});

it('draws a route that was set before the native views mounted', async () => {
  await renderMapbox();

  expect(getSentShapes('route')).toEqual([expect.stringContaining('LineString')]);
});

it('applies a camera that was set before the native views mounted', async () => {
  await renderMapbox();

  expect(mockSetCamera.mock.calls).toMatchObject([[{ animationMode: 'none' }]]);
});

it("passes a shared layer's style in the library's spelling", async () => {
  await renderMapbox();

  const casing = MAP_LAYERS.find(({ type }) => type === 'line');
  expect(screen.UNSAFE_getAllByType(LineLayer)[0]?.props).toMatchObject({
    sourceID: casing?.source,
    style: { lineCap: 'round', lineWidth: casing?.paint['line-width'] },
  });
});

it('shows a label as a view, which needs no glyphs', async () => {
  await renderMapbox();

  expect(screen.getByText('Pickup')).toBeOnTheScreen();
});

it('keeps the logo and the attribution above the sheet', async () => {
  const { props } = await renderMapbox();

  const sheetHeight = createRideMapProps().insets.bottom;
  expect(props.logoPosition.bottom).toBeGreaterThan(sheetHeight);
  expect(props.attributionPosition.bottom).toBeGreaterThan(sheetHeight);
});

it.each([
  [true, 0],
  [false, 1],
])(
  'follows the vehicle unless a gesture moved the camera (%s)',
  async (isGestureActive, expectedMoveCount) => {
    const mapView = await renderMapbox();
    advanceTime(60_000);
    mockSetCamera.mockClear();
    const properties = { center: [-50.9, -17.8], zoom: 14 };

    fireEvent(mapView, 'cameraChanged', { properties, gestures: { isGestureActive } });
    screen.rerender(createLiveMap(2_500));

    expect(mockSetCamera).toHaveBeenCalledTimes(expectedMoveCount);
  },
);

it('has a style that loads with no download', () => {
  expect(MAPBOX_STYLE_JSON).not.toMatch(/"(url|sprite|imports)":/);
});

it('turns telemetry off once, however many maps are shown', async () => {
  await renderMapbox();
  await renderMapbox();

  expect(mockTelemetryValues).toEqual([false]);
});

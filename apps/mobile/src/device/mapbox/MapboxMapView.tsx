import {
  MAP_LAYERS,
  MAP_SOURCE_IDS,
  MAP_ZOOM,
  collectFeatures,
  toCoordinate,
  type MapLabel,
} from '@pertinho/shared';
import {
  Camera,
  Images,
  MapView,
  ShapeSource,
  setTelemetryEnabled,
  type MapState,
} from '@rnmapbox/maps';
import { useCallback, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPRITE_ASSETS } from '../../map/spriteAssets';
import { spacing } from '../../themes';
import type { MapViewProps } from '../types';
import { MapboxLabel } from './MapboxLabel';
import { MapboxLayer } from './MapboxLayer';
import { MapboxRenderer } from './mapboxRenderer';
import { MAPBOX_STYLE_JSON } from './mapboxStyle';

const EMPTY_SHAPE = collectFeatures([]);
const LOGO_WIDTH = 88;

let isTelemetryDisabled = false;

/**
 * On Android each call creates a map that is never destroyed. It therefore runs once, and not at
 * start-up, which the system repeats for each location sample while the app has no screen.
 */
function disableTelemetry(): void {
  if (!isTelemetryDisabled) setTelemetryEnabled(false);
  isTelemetryDisabled = true;
}

export function MapboxMapView({
  ref,
  initialCamera,
  bottomInset,
  isInteractive,
  onCameraChange,
}: MapViewProps) {
  const [labels, setLabels] = useState<MapLabel[]>([]);
  const [renderer] = useState(() => new MapboxRenderer(setLabels));
  useImperativeHandle(ref, () => renderer, [renderer]);
  // This precedes the native map, which `MapView` mounts after its first layout event.
  useLayoutEffect(disableTelemetry, []);

  const reportCamera = useCallback(
    ({ properties, gestures }: MapState) => {
      const [lng = 0, lat = 0] = properties.center;
      onCameraChange({ center: { lat, lng }, zoom: properties.zoom }, gestures.isGestureActive);
    },
    [onCameraChange],
  );

  const ornamentBottom = bottomInset + spacing.small;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={MAPBOX_STYLE_JSON}
      projection="mercator"
      // Android's SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: spacing.small, bottom: ornamentBottom }}
      attributionPosition={{ left: spacing.small + LOGO_WIDTH, bottom: ornamentBottom }}
      onCameraChanged={reportCamera}
    >
      <Camera
        ref={(camera) => renderer.attachCamera(camera)}
        defaultSettings={{
          centerCoordinate: toCoordinate(initialCamera.center),
          zoomLevel: initialCamera.zoom,
        }}
        minZoomLevel={MAP_ZOOM.min}
        maxZoomLevel={MAP_ZOOM.max}
      />
      <Images images={SPRITE_ASSETS} />
      {MAP_SOURCE_IDS.map((sourceId) => (
        <ShapeSource
          key={sourceId}
          id={sourceId}
          ref={(source) => renderer.attachSource(sourceId, source)}
          shape={EMPTY_SHAPE}
        />
      ))}
      {MAP_LAYERS.map((layer) => (
        <MapboxLayer key={layer.id} layer={layer} />
      ))}
      {labels.map((label) => (
        <MapboxLabel key={label.id} label={label} />
      ))}
    </MapView>
  );
}

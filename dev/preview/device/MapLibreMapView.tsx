import 'maplibre-gl/dist/maplibre-gl.css';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import type { MapViewProps } from '@pertinho/mobile/src/device/types';
import { useApiQuery } from '@pertinho/mobile/src/hooks/apiHooks';
import { useAppState } from '@pertinho/mobile/src/hooks/useAppState';
import { SPRITE_ASSETS } from '@pertinho/mobile/src/map/spriteAssets';
import {
  apiRoutes,
  getDistanceM,
  type MapRenderer,
  type MapSourceId,
  type Position,
  type SpriteName,
} from '@pertinho/shared';
import { createBaseMapStyle } from '@pertinho/web/src/map/baseMapStyle';
import { MapLibreRenderer } from '@pertinho/web/src/map/mapLibreRenderer';
import { Asset } from 'expo-asset';
import type { FeatureCollection } from 'geojson';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { previewOptions } from '../previewOptions';

const SPRITE_URLS = Object.fromEntries(
  Object.entries(SPRITE_ASSETS).map(([name, asset]) => [name, Asset.fromModule(asset).uri]),
) as Record<SpriteName, string>;

// The app registers one family per weight, and the map's style names the family "Manrope".
for (const [weight, asset] of Object.entries({ 500: Manrope_500Medium, 700: Manrope_700Bold })) {
  const font = new FontFace('Manrope', `url("${Asset.fromModule(asset).uri}")`, { weight });
  document.fonts.add(font);
  void font.load();
}

let markerPosition: Position | null = null;

export function getMarkerPosition(): Position | null {
  return markerPosition;
}

class RecordingRenderer extends MapLibreRenderer {
  override setSourceData(sourceId: MapSourceId, data: FeatureCollection): void {
    super.setSourceData(sourceId, data);
    if (sourceId !== 'vehicle') return;
    const geometry = data.features.find(
      ({ properties }) => properties?.kind === 'vehicle',
    )?.geometry;
    const [lng, lat] = geometry?.type === 'Point' ? geometry.coordinates : [];
    markerPosition = lat === undefined || lng === undefined ? null : { lat, lng };
  }
}

/** Returns the user's city or, for an operator, who has none, the city nearest to `position`. */
function useMapCityId(position: Position): string | undefined {
  const userCityId = useAppState((state) => state.user?.city?.id);
  const { data: cities = [] } = useApiQuery(apiRoutes.listCities, undefined, {
    enabled: !userCityId,
  });
  const [nearestCity] = cities.toSorted(
    (first, second) => getDistanceM(position, first.center) - getDistanceM(position, second.center),
  );
  return userCityId ?? nearestCity?.id;
}

export function MapLibreMapView({
  ref,
  initialCamera,
  bottomInset,
  isInteractive,
  onCameraChange,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [renderer, setRenderer] = useState<MapLibreRenderer | null>(null);
  const cityId = useMapCityId(initialCamera.center);
  const reportCamera = useEffectEvent(onCameraChange);

  useEffect(() => {
    if (!containerRef.current || !cityId) return;
    const createdRenderer = new RecordingRenderer({
      container: containerRef.current,
      style: createBaseMapStyle(previewOptions.apiUrl, cityId),
      spriteUrls: SPRITE_URLS,
      initialCamera,
      isInteractive,
      onCameraChange: (camera, isGesture) => reportCamera(camera, isGesture),
    });
    // MapLibre ignores its first resize event, which a map created on a covered screen needs.
    const resizeObserver = new ResizeObserver(() => createdRenderer.map.resize());
    resizeObserver.observe(containerRef.current);
    setRenderer(createdRenderer);
    return () => {
      resizeObserver.disconnect();
      createdRenderer.remove();
    };
  }, [cityId, initialCamera, isInteractive]);

  useEffect(() => renderer?.setBottomInset(bottomInset), [renderer, bottomInset]);
  useImperativeHandle<MapRenderer | null, MapRenderer | null>(ref, () => renderer, [renderer]);

  // The z-index keeps MapLibre's controls below the app's sheets.
  return <div ref={containerRef} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />;
}

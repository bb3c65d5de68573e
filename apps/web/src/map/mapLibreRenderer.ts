import {
  MAP_LAYERS,
  MAP_SOURCE_IDS,
  MAP_ZOOM,
  SPRITE_NAMES,
  SPRITE_SIZE_PX,
  collectFeatures,
  toCoordinate,
  type CameraTransition,
  type MapCamera,
  type MapLabel,
  type MapRenderer,
  type MapSourceId,
  type SpriteName,
} from '@pertinho/shared';
import type { FeatureCollection } from 'geojson';
import {
  AttributionControl,
  Map as MapLibreMap,
  type GeoJSONSource,
  type LayerSpecification,
  type Marker,
  type StyleSpecification,
} from 'maplibre-gl';
import { createLabelMarker } from './labelMarker';

interface MapLibreRendererOptions {
  container: HTMLElement;
  style: StyleSpecification;
  spriteUrls: Record<SpriteName, string>;
  initialCamera: MapCamera;
  isInteractive: boolean;
  onCameraChange(camera: MapCamera, isGesture: boolean): void;
}

/** Draws the shared layers over `style`. The page must load maplibre-gl's stylesheet. */
export class MapLibreRenderer implements MapRenderer {
  readonly map: MapLibreMap;
  private readonly sourceData = new Map<MapSourceId, FeatureCollection>();
  private labelMarkers: Marker[] = [];
  private isPointerDown = false;

  constructor(options: MapLibreRendererOptions) {
    this.map = new MapLibreMap({
      container: options.container,
      style: options.style,
      center: options.initialCamera.center,
      zoom: options.initialCamera.zoom,
      minZoom: MAP_ZOOM.min,
      maxZoom: MAP_ZOOM.max,
      maxPitch: 0,
      interactive: options.isInteractive,
      dragRotate: false,
      attributionControl: false,
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.keyboard.disableRotation();
    this.map.addControl(new AttributionControl({ compact: false }), 'bottom-left');
    this.map.on('move', ({ originalEvent }) => {
      const { lat, lng } = this.map.getCenter();
      const isGesture = originalEvent !== undefined || this.map.scrollZoom.isZooming();
      options.onCameraChange({ center: { lat, lng }, zoom: this.map.getZoom() }, isGesture);
    });
    const canvas = this.map.getCanvas();
    for (const eventName of ['pointerdown', 'pointerup', 'pointerleave']) {
      canvas.addEventListener(eventName, () => (this.isPointerDown = eventName === 'pointerdown'));
    }
    // Unlike `load`, this event does not wait for tiles, which may never arrive.
    this.map.on('style.load', () => this.addLayers(options.spriteUrls));
  }

  setSourceData(sourceId: MapSourceId, data: FeatureCollection): void {
    this.sourceData.set(sourceId, data);
    this.map.getSource<GeoJSONSource>(sourceId)?.setData(data);
  }

  moveCamera({ center, zoom }: MapCamera, { durationMs, easing }: CameraTransition): void {
    // easeTo() would cancel a drag that has begun but has not yet moved the map.
    if (this.isPointerDown) return;
    const easingOption = easing === 'linear' ? { easing: (progress: number) => progress } : {};
    this.map.easeTo({ center: toCoordinate(center), zoom, duration: durationMs, ...easingOption });
  }

  setLabels(labels: MapLabel[]): void {
    this.labelMarkers.forEach((marker) => marker.remove());
    this.labelMarkers = labels.map((label) => createLabelMarker(label).addTo(this.map));
  }

  /** Keeps the attribution above a sheet of height `bottomInset`. */
  setBottomInset(bottomInset: number): void {
    const container = this.map.getContainer();
    const corner = container.querySelector<HTMLElement>('.maplibregl-ctrl-bottom-left');
    corner?.style.setProperty('bottom', `${bottomInset}px`);
  }

  remove(): void {
    this.map.remove();
  }

  private addLayers(spriteUrls: Record<SpriteName, string>): void {
    for (const sourceId of MAP_SOURCE_IDS) {
      const data = this.sourceData.get(sourceId) ?? collectFeatures([]);
      this.map.addSource(sourceId, { type: 'geojson', data });
    }
    for (const name of SPRITE_NAMES) this.addSprite(name, spriteUrls[name]);
    for (const layer of MAP_LAYERS) this.map.addLayer(layer as LayerSpecification);
  }

  /** The sprite is transparent until its file arrives, so that no layer waits for a download. */
  private addSprite(name: SpriteName, url: string): void {
    this.map.addImage(name, new ImageData(SPRITE_SIZE_PX, SPRITE_SIZE_PX));
    const image = new Image();
    image.onload = () => {
      this.map.updateImage(name, image);
      this.map.triggerRepaint();
    };
    image.src = url;
    this.map.on('remove', () => (image.onload = null));
  }
}

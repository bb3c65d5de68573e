import {
  toCoordinate,
  type CameraTransition,
  type MapCamera,
  type MapLabel,
  type MapRenderer,
  type MapSourceId,
} from '@pertinho/shared';
import type { Camera, ShapeSource } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';

const ANIMATION_MODES = { linear: 'linearTo', easeInOut: 'easeTo' } as const;

/**
 * Sends commands straight to the native views, with no React render. `MapView` mounts those views
 * only after its first layout, so the latest command for each is kept until then.
 */
export class MapboxRenderer implements MapRenderer {
  private readonly sources = new Map<MapSourceId, ShapeSource | null>();
  private readonly pendingData = new Map<MapSourceId, FeatureCollection>();
  private camera: Camera | null = null;
  private pendingCamera: MapCamera | null = null;

  constructor(readonly setLabels: (labels: MapLabel[]) => void) {}

  attachSource(sourceId: MapSourceId, source: ShapeSource | null): void {
    this.sources.set(sourceId, source);
    const data = this.pendingData.get(sourceId);
    if (data) this.setSourceData(sourceId, data);
  }

  attachCamera(camera: Camera | null): void {
    this.camera = camera;
    if (this.pendingCamera)
      this.moveCamera(this.pendingCamera, { durationMs: 0, easing: 'linear' });
  }

  setSourceData(sourceId: MapSourceId, data: FeatureCollection): void {
    const source = this.sources.get(sourceId);
    if (!source) {
      this.pendingData.set(sourceId, data);
      return;
    }
    this.pendingData.delete(sourceId);
    source.setNativeProps({ id: sourceId, shape: JSON.stringify(data) });
  }

  moveCamera(camera: MapCamera, { durationMs, easing }: CameraTransition): void {
    this.pendingCamera = this.camera ? null : camera;
    this.camera?.setCamera({
      centerCoordinate: toCoordinate(camera.center),
      zoomLevel: camera.zoom,
      animationDuration: durationMs,
      animationMode: durationMs === 0 ? 'none' : ANIMATION_MODES[easing],
    });
  }
}

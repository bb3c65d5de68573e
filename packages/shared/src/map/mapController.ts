import type { FeatureCollection } from 'geojson';
import { CAMERA_TRANSITIONS, planCameraMove } from './cameraMoves';
import type { MapViewport } from './mapCamera';
import { collectFeatures, createLineFeature } from './mapFeatures';
import type { CameraTransition, MapCamera, MapLabel, MapRenderer } from './mapRenderer';
import { getPinLabels, getPointFeatures, type MapScene } from './mapScene';
import { VehicleAnimation } from './vehicleAnimation';

// Shorter than the follow transition, so that the next one starts before the camera stops.
const CAMERA_CHECK_INTERVAL_MS = 800;

interface MapControllerOptions {
  renderer: MapRenderer;
  /** The time on the clock of `TrackingUpdate.ts`, which is the server's. */
  getNowMs(): number;
  requestFrame(callback: () => void): number;
  cancelFrame(frameId: number): void;
}

/** Draws a scene on a renderer, animates its vehicle and moves the camera. It starts paused. */
export class MapController {
  private scene: MapScene | null = null;
  private viewport: MapViewport | null = null;
  private animation: VehicleAnimation | null = null;
  private isRunning = false;
  private isMotionReduced = false;
  private frameId: number | null = null;

  private isFollowEnabled = true;
  private currentCamera: MapCamera | null = null;
  private cameraCheckedAtMs = -Infinity;
  /** When set, the next frame moves the camera with this transition, however small the move. */
  private forcedTransition: CameraTransition | null = null;

  private drawnRoute: FeatureCollection | null = null;
  private readonly drawnJson = new Map<string, string>();

  constructor(private readonly options: MapControllerOptions) {}

  setScene(scene: MapScene): void {
    const { vehicle } = scene;
    this.scene = scene;
    this.animation = vehicle ? (this.animation ?? new VehicleAnimation(vehicle)) : null;
    if (vehicle) {
      this.animation?.setVehicle(vehicle, this.options.getNowMs(), !this.isMotionReduced);
    }
    // While frames run, they check the camera at their own interval.
    if (this.frameId === null) this.cameraCheckedAtMs = -Infinity;
    this.drawScene();
  }

  setViewport(viewport: MapViewport): void {
    if (!this.recordChange('viewport', viewport)) return;
    const isResized =
      viewport.width !== this.viewport?.width || viewport.height !== this.viewport.height;
    this.viewport = viewport;
    this.forceCameraMove(isResized ? CAMERA_TRANSITIONS.jump : CAMERA_TRANSITIONS.ease);
  }

  /** With reduced motion, the marker and the camera jump once per scene. */
  setMotionReduced(isMotionReduced: boolean): void {
    this.isMotionReduced = isMotionReduced;
  }

  /** Draws the present state. Nothing that happened during a pause is replayed. */
  resume(): void {
    this.isRunning = true;
    this.forceCameraMove(CAMERA_TRANSITIONS.jump);
  }

  pause(): void {
    this.isRunning = false;
    this.cancelFrame();
  }

  /** Leaves the camera to the user until `recenter` is called. */
  disableFollow(): void {
    this.isFollowEnabled = false;
  }

  recenter(): void {
    this.isFollowEnabled = true;
    this.forceCameraMove(CAMERA_TRANSITIONS.ease);
  }

  private forceCameraMove(transition: CameraTransition): void {
    this.forcedTransition = transition;
    this.drawScene();
  }

  private cancelFrame(): void {
    if (this.frameId !== null) this.options.cancelFrame(this.frameId);
    this.frameId = null;
  }

  /** Stores `value` under `key`, and returns whether it differs from the value stored before. */
  private recordChange(key: string, value: unknown): boolean {
    const json = JSON.stringify(value);
    const hasChanged = json !== this.drawnJson.get(key);
    this.drawnJson.set(key, json);
    return hasChanged;
  }

  private drawScene(): void {
    if (!this.isRunning || !this.scene) return;
    const points = getPointFeatures(this.scene);
    if (this.recordChange('points', points)) this.options.renderer.setSourceData('points', points);
    this.cancelFrame();
    this.drawFrame(this.scene);
  }

  private drawFrame(scene: MapScene): void {
    const { renderer, getNowMs } = this.options;
    const nowMs = getNowMs();
    const frame = this.animation?.advanceFrame(nowMs);
    const route =
      frame?.routeData ?? collectFeatures([createLineFeature(scene.path ?? [], 'active')]);
    if (route !== this.drawnRoute && this.recordChange('route', route)) {
      renderer.setSourceData('route', route);
    }
    this.drawnRoute = route;
    renderer.setSourceData('vehicle', frame?.vehicleData ?? collectFeatures([]));
    const labels: MapLabel[] = [...getPinLabels(scene), ...(frame?.labels ?? [])];
    if (this.recordChange('labels', labels)) renderer.setLabels(labels);

    const isAnimating = frame?.isAtRest === false && !this.isMotionReduced;
    this.frameId = isAnimating ? this.options.requestFrame(() => this.drawFrame(scene)) : null;
    this.updateCamera(scene, nowMs);
  }

  private updateCamera(scene: MapScene, nowMs: number): void {
    const { viewport, animation, forcedTransition } = this;
    const isDue = Math.abs(nowMs - this.cameraCheckedAtMs) >= CAMERA_CHECK_INTERVAL_MS;
    if (!viewport || !this.isFollowEnabled || !(forcedTransition || isDue)) return;
    this.cameraCheckedAtMs = nowMs;
    this.forcedTransition = null;

    const currentCamera = forcedTransition ? null : this.currentCamera;
    const move = planCameraMove({ scene, viewport, animation, currentCamera }, nowMs);
    if (!move) return;
    this.currentCamera = move.camera;
    const transition = forcedTransition ?? move.transition;
    this.options.renderer.moveCamera(
      move.camera,
      this.isMotionReduced ? CAMERA_TRANSITIONS.jump : transition,
    );
  }
}

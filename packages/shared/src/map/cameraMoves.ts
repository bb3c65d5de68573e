import { fitCamera, getPixelOffset, type MapViewport } from './mapCamera';
import type { CameraTransition, MapCamera } from './mapRenderer';
import { getOverviewCamera, type MapScene } from './mapScene';
import type { VehicleAnimation } from './vehicleAnimation';

export const CAMERA_TRANSITIONS = {
  jump: { durationMs: 0, easing: 'linear' },
  ease: { durationMs: 700, easing: 'easeInOut' },
  /** One follows another while the vehicle moves, which makes the motion continuous. */
  follow: { durationMs: 1_000, easing: 'linear' },
} as const satisfies Record<string, CameraTransition>;

// An overview moves seldom, so that the vehicle's own motion stays visible. It zooms out sooner
// than it zooms in, because the vehicle is then about to leave the screen.
const TOLERANCES = {
  overview: { offsetPx: 32, zoomIn: 0.4, zoomOut: 0.1 },
  follow: { offsetPx: 1, zoomIn: 0, zoomOut: 0 },
};

interface CameraInput {
  scene: MapScene;
  viewport: MapViewport;
  animation: VehicleAnimation | null;
  /** The end of the previous move, or null to get a move in any case. */
  currentCamera: MapCamera | null;
}

interface CameraMove {
  camera: MapCamera;
  transition: CameraTransition;
}

function isWithinTolerance(current: MapCamera, ideal: MapCamera, mode: keyof typeof TOLERANCES) {
  const { offsetPx, zoomIn, zoomOut } = TOLERANCES[mode];
  const { x, y } = getPixelOffset(ideal.center, current);
  const zoomChange = ideal.zoom - current.zoom;
  return Math.hypot(x, y) <= offsetPx && zoomChange <= zoomIn && -zoomChange <= zoomOut;
}

/** Returns the move that the scene needs at `nowMs`, or null when the camera is close enough. */
export function planCameraMove(
  { scene, viewport, animation, currentCamera }: CameraInput,
  nowMs: number,
): CameraMove | null {
  const { follow, ease } = CAMERA_TRANSITIONS;
  const followedPosition =
    scene.camera.mode === 'follow' && animation?.getPosition(nowMs + follow.durationMs);
  const camera = followedPosition
    ? fitCamera({ positions: [followedPosition], maxZoom: scene.camera.maxZoom }, viewport)
    : getOverviewCamera(scene, viewport, animation?.getCameraTarget(nowMs));
  const mode = followedPosition ? 'follow' : 'overview';
  if (currentCamera && isWithinTolerance(currentCamera, camera, mode)) return null;
  return { camera, transition: followedPosition ? follow : ease };
}

import {
  getOverviewCamera,
  MapController,
  type MapScene,
  type MapViewport,
} from '@pertinho/shared';
import car from '@pertinho/shared/assets/car.png';
import carInactive from '@pertinho/shared/assets/carInactive.png';
import moto from '@pertinho/shared/assets/moto.png';
import motoInactive from '@pertinho/shared/assets/motoInactive.png';
import { createBaseMapStyle } from '../map/baseMapStyle';
import { MapLibreRenderer } from '../map/mapLibreRenderer';
import { getElement } from '../page';

export interface RideMap {
  setScene(scene: MapScene): void;
  remove(): void;
}

function measureViewport(): MapViewport {
  const { clientWidth: width, clientHeight: height } = getElement('map');
  const insets = {
    top: getElement('top-bar').offsetHeight,
    bottom: getElement('sheet').offsetHeight,
  };
  return { width, height, insets };
}

/** Opens the map in `#map`. Rejects in a browser without WebGL. */
export async function openRideMap(
  cityId: string,
  initialScene: MapScene,
  getNowMs: () => number,
): Promise<RideMap> {
  // MapLibre draws each letter once, with whichever font is loaded at that time.
  await Promise.allSettled([document.fonts.load('12px Manrope')]);
  const recenterButton = getElement('recenter');
  const renderer = new MapLibreRenderer({
    container: getElement('map'),
    style: createBaseMapStyle(location.origin, cityId),
    spriteUrls: { car, carInactive, moto, motoInactive },
    initialCamera: getOverviewCamera(initialScene, measureViewport()),
    isInteractive: true,
    onCameraChange(_camera, isGesture) {
      if (!isGesture) return;
      controller.disableFollow();
      recenterButton.hidden = false;
    },
  });
  const controller = new MapController({
    renderer,
    getNowMs,
    requestFrame: (callback) => requestAnimationFrame(callback),
    cancelFrame: (frameId) => cancelAnimationFrame(frameId),
  });
  controller.setMotionReduced(matchMedia('(prefers-reduced-motion: reduce)').matches);
  controller.resume();
  recenterButton.addEventListener('click', () => {
    controller.recenter();
    recenterButton.hidden = true;
  });

  return {
    setScene(scene) {
      const viewport = measureViewport();
      renderer.setBottomInset(viewport.insets.bottom);
      controller.setViewport(viewport);
      controller.setScene(scene);
    },
    remove() {
      controller.pause();
      renderer.remove();
    },
  };
}

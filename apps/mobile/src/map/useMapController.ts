import { MapController, type MapRenderer, type MapScene, type MapViewport } from '@pertinho/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { useAppClient } from '../hooks/AppClientContext';

/** Draws `scene` on `renderer` while the screen is focused and the app is in the foreground. */
export function useMapController(
  renderer: MapRenderer | null,
  scene: MapScene,
  viewport: MapViewport,
): MapController | null {
  const { appState } = useDeviceServices();
  const { getNowMs } = useAppClient();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  const controller = useMemo(
    () =>
      renderer &&
      new MapController({
        renderer,
        getNowMs,
        requestFrame: (callback) => requestAnimationFrame(callback),
        cancelFrame: (frameId) => cancelAnimationFrame(frameId),
      }),
    [renderer, getNowMs],
  );

  useEffect(() => {
    controller?.setMotionReduced(isMotionReduced);
    controller?.setScene(scene);
    controller?.setViewport(viewport);
  }, [controller, isMotionReduced, scene, viewport]);

  useEffect(() => {
    if (!controller || !isFocused) return;
    if (appState.isForeground()) controller.resume();
    const removeListener = appState.addListener((isForeground) =>
      isForeground ? controller.resume() : controller.pause(),
    );
    return () => {
      removeListener();
      controller.pause();
    };
  }, [controller, isFocused, appState]);

  return controller;
}

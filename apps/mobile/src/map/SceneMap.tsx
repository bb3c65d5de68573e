import {
  getOverviewCamera,
  type MapCamera,
  type MapInsets,
  type MapRenderer,
  type MapScene,
} from '@pertinho/shared';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { IconButton } from '../components/IconButton';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { spacing } from '../themes';
import { useMapController } from './useMapController';

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

interface SceneMapProps {
  scene: MapScene;
  insets?: MapInsets;
  isInteractive?: boolean;
  recenterButton?: 'always' | 'afterGesture';
  onCameraChange?: (camera: MapCamera) => void;
  onRecenter?: () => void;
}

/** Fills its parent. The camera follows the scene until a gesture, and again after a recentre. */
export function SceneMap({
  scene,
  insets = NO_INSETS,
  isInteractive = true,
  recenterButton = 'always',
  onCameraChange,
  onRecenter,
}: SceneMapProps) {
  const { t } = useTranslation();
  const { MapView } = useDeviceServices();
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  const [initialCamera] = useState(() => getOverviewCamera(scene, { ...size, insets }));
  const [renderer, setRenderer] = useState<MapRenderer | null>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [recenterCount, setRecenterCount] = useState(0);
  const controller = useMapController(renderer, scene, { ...size, insets });

  // In an effect, so that the camera frames the scene that `onRecenter` produced.
  useEffect(() => {
    if (recenterCount > 0) controller?.recenter();
  }, [controller, recenterCount]);

  const handleCameraChange = useCallback(
    (camera: MapCamera, isGesture: boolean) => {
      onCameraChange?.(camera);
      if (!isGesture) return;
      controller?.disableFollow();
      setIsFollowing(false);
    },
    [controller, onCameraChange],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A view on a covered screen can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  function recenterCamera() {
    onRecenter?.();
    setRecenterCount((count) => count + 1);
    setIsFollowing(true);
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout} aria-label={t('map.description')}>
      <MapView
        ref={setRenderer}
        initialCamera={initialCamera}
        bottomInset={insets.bottom}
        isInteractive={isInteractive}
        onCameraChange={handleCameraChange}
      />
      {isInteractive && (recenterButton === 'always' || !isFollowing) && (
        <IconButton
          icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
          label={t('map.recenter')}
          variant="floating"
          isRound
          onPress={recenterCamera}
          style={[styles.recenterButton, { bottom: insets.bottom + spacing.gap }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  recenterButton: { position: 'absolute', right: spacing.screen },
});

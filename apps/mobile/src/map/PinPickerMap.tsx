import {
  MAP_ZOOM,
  getDistanceM,
  type MapCamera,
  type MapScene,
  type Position,
} from '@pertinho/shared';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../themes';
import { SceneMap } from './SceneMap';

// The map's own idle event also waits for tiles, which takes long on a slow connection.
const SETTLE_DELAY_MS = 250;
const MIN_REPORTED_MOVE_M = 1;
const PIN = { headSize: 28, stemHeight: 18, lift: 8 };

interface PinPickerMapProps {
  initialPosition: Position;
  /** Where the recentre button goes. With null, it returns to `initialPosition`. */
  ownPosition: Position | null;
  /** The height that the sheet covers. */
  bottomInset: number;
  /** Called when the map comes to rest with another position under the pin. */
  onPositionChange: (position: Position) => void;
  /** While the map moves, the last reported position is out of date. */
  onMovingChange?: (isMoving: boolean) => void;
}

export function PinPickerMap({
  initialPosition,
  ownPosition,
  bottomInset,
  onPositionChange,
  onMovingChange,
}: PinPickerMapProps) {
  const [cameraCenter, setCameraCenter] = useState(initialPosition);
  const [isMoving, setIsMoving] = useState(false);
  const reportedPosition = useRef(initialPosition);
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(settleTimer.current), []);
  useEffect(() => {
    onMovingChange?.(isMoving);
  }, [isMoving, onMovingChange]);

  function handleCameraChange({ center }: MapCamera) {
    const hasMoved = getDistanceM(reportedPosition.current, center) >= MIN_REPORTED_MOVE_M;
    clearTimeout(settleTimer.current);
    setIsMoving(hasMoved);
    if (!hasMoved) return;
    settleTimer.current = setTimeout(() => {
      reportedPosition.current = center;
      onPositionChange(center);
      setIsMoving(false);
    }, SETTLE_DELAY_MS);
  }

  const scene: MapScene = {
    camera: { mode: 'overview', maxZoom: MAP_ZOOM.street, defaultCenter: cameraCenter },
  };
  // The map ends behind the sheet's corners. A resized map keeps its centre, so a sheet that
  // changes height leaves the same position under the pin.
  const overlap = Math.min(bottomInset, radii.sheet);
  return (
    <View style={[StyleSheet.absoluteFill, { bottom: bottomInset - overlap }]}>
      <SceneMap
        scene={scene}
        insets={{ top: overlap, bottom: overlap }}
        onCameraChange={handleCameraChange}
        onRecenter={() => setCameraCenter(ownPosition ?? initialPosition)}
      />
      <View style={styles.overlay}>
        <View style={styles.groundDot} />
        <View style={[styles.pin, isMoving && styles.liftedPin]}>
          <View style={styles.pinHead} />
          <View style={styles.pinStem} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  groundDot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.backdrop },
  pin: { position: 'absolute', bottom: '50%', alignItems: 'center' },
  liftedPin: { transform: [{ translateY: -PIN.lift }] },
  pinHead: {
    width: PIN.headSize,
    height: PIN.headSize,
    borderRadius: radii.full,
    borderWidth: 9,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  pinStem: { width: 3, height: PIN.stemHeight, backgroundColor: colors.onSurface },
});

import { MAP_ZOOM, type MapInsets, type MapScene, type Position } from '@pertinho/shared';
import { SceneMap } from './SceneMap';

interface PositionMapProps {
  position: Position;
  label?: string;
  insets?: MapInsets;
  /** False inside a scroll view. */
  isInteractive?: boolean;
}

/** The position of an emergency alert. */
export function PositionMap({ position, label, ...mapProps }: PositionMapProps) {
  const scene: MapScene = {
    pins: [{ variant: 'alert', position, label }],
    camera: { mode: 'overview', maxZoom: MAP_ZOOM.neighbourhood, defaultCenter: position },
  };
  return <SceneMap scene={scene} recenterButton="afterGesture" {...mapProps} />;
}

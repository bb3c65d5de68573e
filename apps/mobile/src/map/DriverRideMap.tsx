import { MAP_ZOOM, type MapScene } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import type { RideMapProps } from './LiveTrackingMap';
import { SceneMap } from './SceneMap';
import { useOwnPosition } from './useOwnPosition';

/**
 * A ride as its driver sees it. The camera follows the phone's own position, which needs no
 * network; `update` is shown only until the first reading.
 */
export function DriverRideMap({ leg, target, insets, ...vehicle }: RideMapProps) {
  const { t } = useTranslation();
  const localSample = useOwnPosition({ minDistanceM: 0 });
  const scene: MapScene = {
    vehicle: { ...vehicle, localSample, connectionState: 'connected' },
    pins: [{ variant: 'target', position: target, label: t(`map.${leg}`) }],
    camera: { mode: 'follow', maxZoom: MAP_ZOOM.street, defaultCenter: target },
  };
  return <SceneMap scene={scene} insets={insets} />;
}

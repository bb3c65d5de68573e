import {
  MAP_ZOOM,
  isPositionUnknown,
  type ConnectionState,
  type Leg,
  type MapInsets,
  type MapScene,
  type Position,
  type TrackedVehicle,
} from '@pertinho/shared';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../formatting/quantities';
import { useAppClient } from '../hooks/AppClientContext';
import { SceneMap } from './SceneMap';

export interface RideMapProps extends Pick<TrackedVehicle, 'category' | 'route' | 'update'> {
  leg: Leg;
  /** The end of `leg`. */
  target: Position;
  insets: MapInsets;
}

/** Returns the age of `ts` as text. With no `ts`, it runs no timer and causes no render. */
function useAgeLabel(ts: number | undefined): string | undefined {
  const { getNowMs } = useAppClient();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = ts === undefined ? undefined : setInterval(onChange, 1_000);
      return () => clearInterval(timer);
    },
    [ts],
  );
  return useSyncExternalStore(subscribe, () =>
    ts === undefined ? undefined : formatAge(getNowMs() - ts),
  );
}

/** A ride as its passenger or an operator sees it. The camera frames the vehicle and its target. */
export function LiveTrackingMap({
  leg,
  target,
  insets,
  ...vehicle
}: RideMapProps & { connectionState: ConnectionState }) {
  const { t } = useTranslation();
  const ageLabel = useAgeLabel(
    isPositionUnknown(vehicle.connectionState) ? vehicle.update?.ts : undefined,
  );
  const scene: MapScene = {
    vehicle: { ...vehicle, ageLabel },
    pins: [{ variant: 'target', position: target, label: t(`map.${leg}`) }],
    camera: { mode: 'overview', maxZoom: MAP_ZOOM.block, defaultCenter: target },
  };
  return <SceneMap scene={scene} insets={insets} />;
}

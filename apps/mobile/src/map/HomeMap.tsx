import {
  MAP_ZOOM,
  type Category,
  type LocationSample,
  type MapInsets,
  type MapScene,
  type NearbyVehicle,
  type Position,
} from '@pertinho/shared';
import { SceneMap } from './SceneMap';

interface HomeMapProps {
  /** Shown while `ownPosition` is null. */
  defaultCenter: Position;
  ownPosition: LocationSample | null;
  /** For a driver: draws `ownPosition` as a vehicle of this category. */
  ownCategory?: Category;
  nearbyVehicles?: NearbyVehicle[];
  insets: MapInsets;
}

export function HomeMap({
  defaultCenter,
  ownPosition,
  ownCategory,
  nearbyVehicles,
  insets,
}: HomeMapProps) {
  const scene: MapScene = {
    nearbyVehicles,
    pins: ownPosition && !ownCategory ? [{ variant: 'ownPosition', position: ownPosition }] : [],
    vehicle: ownCategory && {
      category: ownCategory,
      route: null,
      update: null,
      localSample: ownPosition,
      connectionState: 'connected',
    },
    camera: { mode: 'overview', maxZoom: MAP_ZOOM.neighbourhood, defaultCenter },
  };
  return <SceneMap scene={scene} insets={insets} />;
}

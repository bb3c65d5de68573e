import {
  MAP_ZOOM,
  decodePolyline,
  type MapInsets,
  type MapScene,
  type NearbyVehicle,
  type Position,
} from '@pertinho/shared';
import { useMemo } from 'react';
import { SceneMap } from './SceneMap';

interface RouteMapProps {
  pickup: Position;
  destination: Position;
  /** Without it, the map shows the two pins alone. */
  polyline?: string | null;
  pickupLabel?: string;
  destinationLabel?: string;
  nearbyVehicles?: NearbyVehicle[];
  insets?: MapInsets;
  /** False inside a scroll view. */
  isInteractive?: boolean;
}

/** The route of a quote or an offer, or the path that a ride drove. */
export function RouteMap({
  pickup,
  destination,
  polyline,
  pickupLabel,
  destinationLabel,
  nearbyVehicles,
  ...mapProps
}: RouteMapProps) {
  const path = useMemo(() => (polyline ? decodePolyline(polyline) : []), [polyline]);
  const scene: MapScene = {
    path,
    nearbyVehicles,
    pins: [
      { variant: 'origin', position: pickup, label: pickupLabel },
      { variant: 'target', position: destination, label: destinationLabel },
    ],
    camera: { mode: 'overview', maxZoom: MAP_ZOOM.street, defaultCenter: pickup },
  };
  return <SceneMap scene={scene} recenterButton="afterGesture" {...mapProps} />;
}

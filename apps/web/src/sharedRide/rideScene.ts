import { getCurrentLeg, MAP_ZOOM, type MapScene } from '@pertinho/shared';
import type { RideView } from './rideView';
import type { SharedRideTexts } from './texts';

/** Returns what the map draws for `view`, or undefined while there is no position to show. */
export function createRideScene(view: RideView, texts: SharedRideTexts): MapScene | undefined {
  const { ride, connectionState, ageLabel } = view;
  const { tracking, target, emergency, route } = ride;
  const defaultCenter = tracking ?? target;
  if (!defaultCenter) return undefined;

  const leg = getCurrentLeg(ride.status);
  // After an alert, the person may have left the vehicle, so their own phone is drawn as a dot.
  if (tracking && emergency?.role === ride.positionSource) {
    const label = [emergency.firstName, ageLabel].filter(Boolean).join(' · ');
    return {
      pins: [{ variant: 'alert', position: tracking, label }],
      camera: { mode: 'overview', maxZoom: MAP_ZOOM.street, defaultCenter },
    };
  }

  const pins: MapScene['pins'] =
    target && leg ? [{ variant: 'target', position: target, label: texts.legs[leg] }] : [];
  const category = ride.vehicle?.category ?? 'car';
  return {
    pins,
    vehicle: { category, route, update: tracking, connectionState, ageLabel },
    camera: { mode: 'overview', maxZoom: MAP_ZOOM.block, defaultCenter },
  };
}

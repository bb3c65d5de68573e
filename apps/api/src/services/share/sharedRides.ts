import {
  getCurrentLeg,
  getFirstName,
  type LiveSharedRide,
  type Ride,
  type SharedRide,
} from '@pertinho/shared';
import type { AppContext } from '../../context';
import { getRide } from '../../database/repositories/rideViews';
import { findLiveLink } from '../../database/repositories/shareLinks';
import { findEmergencyPosition, findShareLinkPosition } from './sharedPositions';

function describeEmergency(ride: Ride, userId: string): LiveSharedRide['emergency'] {
  const role = userId === ride.passenger.id ? 'passenger' : 'driver';
  const name = ride[role]?.name;
  return name ? { firstName: getFirstName(name), role } : null;
}

export async function getSharedRide(
  context: AppContext,
  token: string,
  knownRouteId?: number,
): Promise<SharedRide> {
  const { pool, clock } = context;
  const link = await findLiveLink(pool, token, clock.getNowMs());
  if (!link) return { state: 'ended' };

  const ride = await getRide(pool, link.rideId);
  const emergency = link.alertUserId ? describeEmergency(ride, link.alertUserId) : null;
  const isAlertUserDeleted = link.alertUserId && !emergency;
  if (isAlertUserDeleted) return { state: 'ended' };

  const snapshot = await context.tracking.getSnapshot(ride);
  const position = link.alertUserId
    ? await findEmergencyPosition(context, snapshot, link.alertUserId, link.alertSample)
    : await findShareLinkPosition(context, snapshot);
  const leg = getCurrentLeg(ride.status);
  const target = leg && ride[leg];
  const { route } = snapshot;
  return {
    state: 'live',
    serverTimeMs: clock.getNowMs(),
    cityId: ride.cityId,
    status: ride.status,
    emergency,
    driverFirstName: ride.driver?.name ? getFirstName(ride.driver.name) : null,
    vehicle: ride.vehicle,
    target: target && { lat: target.lat, lng: target.lng, label: target.label },
    routeId: route?.id ?? null,
    route: route?.id === knownRouteId ? null : route,
    ...position,
  };
}

import type { Ride, Role } from '@pertinho/shared';
import type { HapticPattern } from '../device/types';
import { formatPartyName } from '../formatting/names';
import { i18n } from '../translations';

export interface NotificationContent {
  title: string;
  body: string;
  haptic: HapticPattern;
}

export function describeDriverProgress(
  { driver, vehicle }: Ride,
  stage: 'accepted' | 'approaching' | 'arrived',
): NotificationContent {
  return {
    title: i18n.t(`notifications.${stage}.title`, { name: formatPartyName(driver?.name ?? null) }),
    body: vehicle ? i18n.t('notifications.vehicle', vehicle) : '',
    haptic: 'success',
  };
}

function describeEnding(ending: 'noDriver' | 'endedEarly'): NotificationContent {
  return {
    title: i18n.t(`notifications.${ending}.title`),
    body: i18n.t(`notifications.${ending}.body`),
    haptic: 'warning',
  };
}

/** Returns the notification for the new status of `ride`, or null if the user caused it. */
export function describeStatusChange(ride: Ride, role: Role): NotificationContent | null {
  if (ride.status === 'cancelled' && ride.cancelledBy !== role) {
    return {
      title: i18n.t('notifications.cancelled.title'),
      body: i18n.t(`notifications.cancelled.${ride.cancelledBy ?? 'system'}`),
      haptic: 'warning',
    };
  }
  if (role === 'driver') {
    // The driver's own Finish completes the ride on the phone first, with no final fare yet.
    const wasEndedByOthers = ride.status === 'completed' && ride.finalFareCents !== null;
    return wasEndedByOthers ? describeEnding('endedEarly') : null;
  }
  if (ride.status === 'accepted') return describeDriverProgress(ride, 'accepted');
  if (ride.status === 'driver_arrived') return describeDriverProgress(ride, 'arrived');
  return ride.status === 'no_driver' ? describeEnding('noDriver') : null;
}

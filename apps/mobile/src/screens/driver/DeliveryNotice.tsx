import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { LocationPermissionDialog } from '../../components/LocationPermissionDialog';
import { Notice } from '../../components/Notice';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAppState } from '../../hooks/useAppState';
import type { AppState } from '../../store/appStore';
import { selectHasActiveRide } from '../../store/rideSelectors';
import {
  selectDeliveryStatus,
  selectLocationAccessFault,
  type DeliveryStatus,
} from '../../store/statusSelectors';

type DeliveryFault = Exclude<DeliveryStatus, 'inactive' | 'delivering'>;

/** For an offline driver, the fault is whatever would block going online. */
function selectDeliveryFault(state: AppState): DeliveryFault | null {
  const status = selectDeliveryStatus(state);
  if (status === 'delivering') return null;
  if (status !== 'inactive') return status;
  const hasBeenAsked = state.locationPermission?.status !== 'undetermined';
  return hasBeenAsked ? selectLocationAccessFault(state) : null;
}

/** Says why the driver's position cannot reach the server, with the action that resolves it. */
export function DeliveryNotice() {
  const { t } = useTranslation();
  const { location } = useDeviceServices();
  const { reconnect } = useAppClient();
  const fault = useAppState(selectDeliveryFault);
  const hasActiveRide = useAppState(selectHasActiveRide);
  const [isExplainingLocation, setIsExplainingLocation] = useState(false);
  if (!fault) return null;
  if (fault === 'noNetwork' && hasActiveRide) {
    return <Notice icon="wifi-off" message={t('driver.delivery.noNetworkOnRide')} />;
  }

  const recoveries: Record<DeliveryFault, { icon: IconName; onPress: () => unknown }> = {
    noNetwork: { icon: 'wifi-off', onPress: reconnect },
    gpsOff: { icon: 'crosshairs-off', onPress: () => location.openSettings('gps') },
    noGpsSignal: { icon: 'crosshairs-question', onPress: () => location.openSettings('gps') },
    permissionDenied: { icon: 'map-marker-off', onPress: () => setIsExplainingLocation(true) },
    permissionApproximate: {
      icon: 'map-marker-question',
      onPress: () => location.openSettings('permission'),
    },
    batteryRestricted: { icon: 'battery-alert', onPress: () => location.openSettings('battery') },
  };
  const { icon, onPress } = recoveries[fault];

  return (
    <>
      <Notice
        icon={icon}
        title={t(`driver.delivery.${fault}.title`)}
        message={t(`driver.delivery.${fault}.message`)}
        action={{ label: t(`driver.delivery.${fault}.action`), onPress }}
      />
      {isExplainingLocation && (
        <LocationPermissionDialog purpose="driver" onClose={() => setIsExplainingLocation(false)} />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationPermissionDialog } from '../../components/LocationPermissionDialog';
import { Notice } from '../../components/Notice';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppState } from '../../hooks/useAppState';

/** Asks for the location permission, and offers a way back while the location is unavailable. */
export function LocationNotice() {
  const { t } = useTranslation();
  const { location } = useDeviceServices();
  const permission = useAppState((state) => state.locationPermission);
  const isGpsEnabled = useAppState((state) => state.isGpsEnabled);
  const [dialogState, setDialogState] = useState<'automatic' | 'open' | 'closed'>('automatic');

  const isGranted = permission?.status === 'granted';
  if (!permission || (isGranted && isGpsEnabled && !permission.isApproximate)) return null;
  const isDialogOpen =
    dialogState === 'automatic' ? permission.status === 'undetermined' : dialogState === 'open';

  function enableLocation() {
    return isGranted
      ? location.openSettings(isGpsEnabled ? 'permission' : 'gps')
      : setDialogState('open');
  }

  return (
    <>
      <Notice
        tone="neutral"
        icon="map-marker-off-outline"
        message={t('passenger.home.noLocation')}
        action={{ label: t('passenger.home.enableLocation'), onPress: enableLocation }}
      />
      {isDialogOpen && (
        <LocationPermissionDialog purpose="passenger" onClose={() => setDialogState('closed')} />
      )}
    </>
  );
}

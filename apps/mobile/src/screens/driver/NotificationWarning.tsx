import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAppState } from '../../hooks/useAppState';
import { selectAvailability } from '../../store/statusSelectors';

export function NotificationWarning() {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const { requestNotificationPermission } = useAppClient();
  const permission = useAppState((state) => state.notificationPermission);
  const isOffline = useAppState(selectAvailability) === 'offline';
  if (permission?.status !== 'denied') return null;
  // Android 13 reports `denied` even before its first prompt, which going online shows.
  if (permission.canAskAgain && isOffline) return null;

  return (
    <Notice
      icon="bell-off-outline"
      message={t('driver.availability.notificationsDenied')}
      action={{
        label: t('driver.availability.enableNotifications'),
        onPress: permission.canAskAgain
          ? requestNotificationPermission
          : notifications.openSettings,
      }}
    />
  );
}

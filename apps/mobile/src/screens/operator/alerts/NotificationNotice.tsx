import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useAppClient } from '../../../hooks/AppClientContext';
import { useAppState } from '../../../hooks/useAppState';

export function NotificationNotice() {
  const { t } = useTranslation();
  const client = useAppClient();
  const { notifications } = useDeviceServices();
  const permission = useAppState((state) => state.notificationPermission);
  if (!permission || permission.status === 'granted') return null;

  return (
    <Notice
      icon="bell-off-outline"
      message={t('operator.notifications.message')}
      action={{
        label: t('operator.notifications.enable'),
        onPress: () =>
          permission.canAskAgain
            ? client.requestNotificationPermission()
            : notifications.openSettings(),
      }}
    />
  );
}

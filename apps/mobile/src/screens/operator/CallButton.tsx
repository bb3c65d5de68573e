import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useDeviceServices } from '../../device/DeviceServicesContext';

export function CallButton({ name, phone }: { name: string; phone: string }) {
  const { t } = useTranslation();
  const { externalApps } = useDeviceServices();

  return (
    <IconButton
      icon="phone"
      variant="primary"
      label={t('operator.accounts.call', { name })}
      onPress={() => externalApps.openDialer(phone)}
    />
  );
}

import { PAGE_PATHS } from '@pertinho/shared';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppClient } from '../../hooks/AppClientContext';

export function useOpenPrivacyNotice() {
  const { apiUrl } = useAppClient();
  const { externalApps } = useDeviceServices();
  return () => externalApps.openUrl(`${apiUrl}${PAGE_PATHS.privacyNotice}`);
}

import type { PartyRole } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { useAppClient } from '../hooks/AppClientContext';
import { useAppState } from '../hooks/useAppState';
import { ConfirmDialog } from './ConfirmDialog';
import { Notice } from './Notice';

interface LocationPermissionDialogProps {
  purpose: PartyRole;
  /** A use that comes first. The system asks only once, so the role's uses still follow it. */
  introduction?: string;
  /** Called when the user accepts the system prompt. */
  onGranted?: () => unknown;
  onClose: () => void;
}

/** Explains how the location is used before the system asks, as Google Play requires. */
export function LocationPermissionDialog({
  purpose,
  introduction,
  onGranted,
  onClose,
}: LocationPermissionDialogProps) {
  const { t } = useTranslation();
  const { location } = useDeviceServices();
  const { requestLocationPermission } = useAppClient();
  const canAskAgain = useAppState((state) => state.locationPermission?.canAskAgain ?? true);
  const disclosure = t(`common.locationPermission.${purpose}`);

  async function requestPermission() {
    if (!canAskAgain) return location.openSettings('permission');
    const { status } = await requestLocationPermission();
    if (status === 'granted') await onGranted?.();
  }

  return (
    <ConfirmDialog
      icon="map-marker-radius-outline"
      title={t('common.locationPermission.title')}
      message={introduction ? `${introduction}\n\n${disclosure}` : disclosure}
      confirmLabel={t(canAskAgain ? 'common.continue' : 'common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={requestPermission}
      onClose={onClose}
    >
      {!canAskAgain && <Notice message={t('common.locationPermission.blocked')} />}
    </ConfirmDialog>
  );
}

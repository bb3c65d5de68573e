import type { Position } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ModalSheet } from '../../components/ModalSheet';
import { useDeviceServices } from '../../device/DeviceServicesContext';

const NAVIGATION_APPS = [
  { app: 'waze', label: 'Waze', icon: 'waze' },
  { app: 'googleMaps', label: 'Google Maps', icon: 'google-maps' },
] as const;

export function NavigationSheet({ target, onClose }: { target: Position; onClose: () => void }) {
  const { t } = useTranslation();
  const { externalApps } = useDeviceServices();

  return (
    <ModalSheet title={t('driver.ride.navigateWith')} onClose={onClose}>
      {NAVIGATION_APPS.map(({ app, label, icon }) => (
        <Button
          key={app}
          variant="secondary"
          size="large"
          icon={icon}
          label={label}
          onPress={() => externalApps.openNavigation(app, target).then(onClose)}
        />
      ))}
    </ModalSheet>
  );
}

import type { Ride } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppClient } from '../../hooks/AppClientContext';
import { RideRouteCard } from '../history/RideRouteCard';
import { EmergencyButton } from '../ride/EmergencyButton';
import { RideEndedNotice } from '../ride/RideEndedNotice';
import { StatusHeading } from './StatusHeading';
import { useIsInputLocked } from './useIsInputLocked';

/** Stays until it is dismissed, because the driver may be looking at the road or at another app. */
export function CancelledRide({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { dismissRide } = useAppClient();
  const isLocked = useIsInputLocked(ride.id);
  const emergencyButton = <EmergencyButton ride={ride} isCompact />;

  return (
    <Screen
      header={<TopBar variant="gradient" leading="menu" trailing={emergencyButton} />}
      footer={
        <Button
          size="large"
          label={t('driver.ride.backToHome')}
          isDisabled={isLocked}
          onPress={dismissRide}
        />
      }
    >
      <StatusHeading
        icon="map-marker-remove-outline"
        tone="error"
        title={t('driver.ride.cancelled')}
      />
      <RideEndedNotice ride={ride} />
      <RideRouteCard ride={ride} />
    </Screen>
  );
}

import { isPositionUnknown, type Address, type RideSnapshot } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FigureTile } from '../../components/FigureTile';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { formatCountdown, formatDistance } from '../../formatting/quantities';
import { useConnectionState } from '../../hooks/rideHooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppState';
import { useNowMs } from '../../hooks/useNowMs';
import { selectDeliveryStatus } from '../../store/statusSelectors';
import { EtaTile } from '../ride/EtaTile';
import { useRideProgress } from '../ride/useRideProgress';

function DeliveryPill() {
  const { t } = useTranslation();

  return useAppState(selectDeliveryStatus) === 'delivering' ? (
    <Pill tone="success" hasLiveDot label={t('driver.delivery.delivering')} />
  ) : (
    <Pill tone="warning" icon="signal-off" label={t('driver.delivery.interrupted')} />
  );
}

function WaitingTimeTile({ arrivedAtMs }: { arrivedAtMs: number }) {
  const { t } = useTranslation();
  const time = formatCountdown((useNowMs() - arrivedAtMs) / 1000);

  return (
    <FigureTile
      value={time}
      unit={t('driver.ride.waiting')}
      accessibilityLabel={t('driver.ride.waitingLabel', { time })}
    />
  );
}

interface ActiveRideStatusProps extends RideSnapshot {
  title: string;
  target: Address;
}

export function ActiveRideStatus({ ride, route, tracking, title, target }: ActiveRideStatusProps) {
  const connectionState = useConnectionState(tracking, ride.acceptedAtMs);
  const { minutes, remainingM } = useRideProgress({ route, tracking, connectionState });
  const arrivedAtMs = ride.status === 'driver_arrived' ? ride.arrivedAtMs : null;
  const hasDistance = remainingM !== null && !arrivedAtMs && !isPositionUnknown(connectionState);
  const details = [target.label, hasDistance ? formatDistance(remainingM) : target.detail];
  useAnnouncement(title);

  return (
    <Row gap={6}>
      <View style={styles.text}>
        <DeliveryPill />
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {arrivedAtMs ? (
        <WaitingTimeTile arrivedAtMs={arrivedAtMs} />
      ) : (
        <EtaTile minutes={minutes} isApproximate={connectionState === 'lowAccuracy'} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });

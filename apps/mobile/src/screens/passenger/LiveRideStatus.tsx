import { isPositionUnknown, type ConnectionState, type RideSnapshot } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConnectionPill } from '../../components/ConnectionPill';
import { FigureTile } from '../../components/FigureTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { formatTime } from '../../formatting/dates';
import { formatPartyName } from '../../formatting/names';
import { formatDistance } from '../../formatting/quantities';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUserCity } from '../../hooks/useUserCity';
import { EtaTile } from '../ride/EtaTile';
import { useRideProgress } from '../ride/useRideProgress';

/** The status banner: the connection, the ride's stage, the ETA and the progress along the leg. */
export function LiveRideStatus({
  ride,
  route,
  tracking,
  connectionState,
}: RideSnapshot & { connectionState: ConnectionState }) {
  const { t } = useTranslation();
  const { timeZone } = useUserCity();
  const { minutes, arrivalAtMs, remainingM, fraction } = useRideProgress({
    route,
    tracking,
    connectionState,
  });
  const hasArrived = ride.status === 'driver_arrived';
  const isLost = isPositionUnknown(connectionState);
  const isApproximate = connectionState === 'lowAccuracy';

  const stage =
    ride.status === 'accepted' || ride.status === 'driver_arrived' ? ride.status : 'in_progress';
  const title = t(`passenger.live.${stage}`, { name: formatPartyName(ride.driver?.name ?? null) });
  useAnnouncement(title);

  function getDetail(): string {
    if (isLost && !tracking) return t('passenger.live.noPosition');
    if (isLost && tracking) {
      return t('passenger.live.lastPosition', { time: formatTime(tracking.ts, timeZone) });
    }
    if (hasArrived) return t('passenger.live.checkPlate');
    if (arrivalAtMs === null) return t('passenger.live.locating');

    const time = formatTime(arrivalAtMs, timeZone);
    if (remainingM === null) return t('passenger.live.arrivalWithoutRoute', { time });

    const arrival = t(`passenger.live.${isApproximate ? 'approximateArrival' : 'arrival'}`, {
      time,
    });
    return `${formatDistance(remainingM)} · ${arrival}`;
  }

  return (
    <>
      <Row gap={6}>
        <View style={styles.text}>
          <ConnectionPill state={connectionState} />
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {getDetail()}
          </AppText>
        </View>
        {hasArrived ? (
          <FigureTile icon="map-marker-check" accessibilityLabel={title} />
        ) : (
          <EtaTile minutes={minutes} isApproximate={isApproximate} />
        )}
      </Row>
      {!hasArrived && (
        <ProgressBar
          label={t('passenger.live.progress')}
          fraction={fraction}
          color={isLost ? 'inactive' : 'primary'}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, alignItems: 'flex-start', gap: 2 } });

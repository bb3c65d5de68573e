import {
  getCurrentLeg,
  isPositionUnknown,
  type ConnectionState,
  type RideReview,
  type RideSnapshot,
} from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ConnectionPill } from '../../../components/ConnectionPill';
import { MapSheet } from '../../../components/MapSheet';
import { Row } from '../../../components/Row';
import { formatAge } from '../../../formatting/quantities';
import { useConnectionState } from '../../../hooks/rideHooks';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useMapInsets } from '../../../hooks/useMapInsets';
import { useNowMs } from '../../../hooks/useNowMs';
import { LiveTrackingMap } from '../../../map/LiveTrackingMap';
import { EtaTile } from '../../ride/EtaTile';
import { useRideProgress } from '../../ride/useRideProgress';
import { OperatorTopBar } from '../OperatorTopBar';
import { EndRideActions } from './EndRideActions';
import { PartiesCard } from './PartiesCard';
import { RideEndpointsMap } from './RideEndpointsMap';

const STAGES = ['accepted', 'driver_arrived', 'in_progress'] as const;

function RideHeading(props: RideSnapshot & { connectionState: ConnectionState }) {
  const { ride, tracking, connectionState } = props;
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const { minutes } = useRideProgress(props);
  const stage = STAGES.find((status) => status === ride.status) ?? 'requested';
  const leg = getCurrentLeg(ride.status) ?? 'pickup';
  const title = t(`operator.rides.stage.${stage}`);
  useAnnouncement(title);

  return (
    <Row gap={6}>
      <View style={styles.headingText}>
        {ride.driver && <ConnectionPill state={connectionState} />}
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {tracking && isPositionUnknown(connectionState)
            ? t('operator.rides.lastPosition', { age: formatAge(nowMs - tracking.ts) })
            : `${t(`common.${leg}`)}: ${ride[leg]?.label ?? t('common.addressRemoved')}`}
        </AppText>
      </View>
      {(stage === 'accepted' || stage === 'in_progress') && (
        <EtaTile minutes={minutes} isApproximate={connectionState === 'lowAccuracy'} />
      )}
    </Row>
  );
}

/** An active ride on the live map. `snapshot` is newer than `review`, which has the accounts. */
export function WatchedRide({ snapshot, review }: { snapshot: RideSnapshot; review: RideReview }) {
  const { ride, route, tracking } = snapshot;
  const { insets, setSheetHeight } = useMapInsets();
  const connectionState = useConnectionState(tracking, ride.acceptedAtMs);
  const leg = getCurrentLeg(ride.status);
  const target = leg && ride[leg];
  const vehicle = { category: ride.category, route, update: tracking, connectionState };

  return (
    <View style={StyleSheet.absoluteFill}>
      {leg && target ? (
        <LiveTrackingMap {...vehicle} leg={leg} target={target} insets={insets} />
      ) : (
        <RideEndpointsMap ride={ride} insets={insets} />
      )}
      <OperatorTopBar variant="floating" />
      <MapSheet onHeightChange={setSheetHeight} footer={<EndRideActions ride={ride} />}>
        <RideHeading {...snapshot} connectionState={connectionState} />
        <PartiesCard ride={review.ride} statuses={review} />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({ headingText: { flex: 1, alignItems: 'flex-start', gap: 2 } });

import { SEARCH_TIMEOUT_MS } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MapSheet } from '../../components/MapSheet';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { TopBar } from '../../components/TopBar';
import { formatCountdown } from '../../formatting/quantities';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMapInsets } from '../../hooks/useMapInsets';
import { useNowMs } from '../../hooks/useNowMs';
import { RouteMap } from '../../map/RouteMap';
import { colors } from '../../themes';
import { RequestSummary, type RequestedRideProps } from './RequestSummary';
import { useNearbyVehicles } from './useNearbyVehicles';

function SearchStatus({ requestedAtMs }: { requestedAtMs: number }) {
  const { t } = useTranslation();
  const elapsedMs = Math.max(0, useNowMs() - requestedAtMs);
  const remainingS = (SEARCH_TIMEOUT_MS - elapsedMs) / 1000;
  const title = t('passenger.searching.title');
  useAnnouncement(title);

  return (
    <>
      <Row>
        <View style={styles.status}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {remainingS > 0
              ? t('passenger.searching.remaining', { countdown: formatCountdown(remainingS) })
              : t('passenger.searching.waiting')}
          </AppText>
        </View>
        <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      </Row>
      <ProgressBar label={title} fraction={Math.min(1, elapsedMs / SEARCH_TIMEOUT_MS)} />
    </>
  );
}

export function SearchingRide({ ride, pickup, destination }: RequestedRideProps) {
  const { t } = useTranslation();
  const { sendRideCommand } = useAppClient();
  const { insets, setSheetHeight } = useMapInsets();
  const nearbyVehicles = useNearbyVehicles(pickup);

  return (
    <View style={StyleSheet.absoluteFill}>
      <RouteMap
        pickup={pickup}
        destination={destination}
        pickupLabel={t('common.pickup')}
        destinationLabel={t('common.destination')}
        nearbyVehicles={nearbyVehicles}
        insets={insets}
      />
      <TopBar variant="floating" leading="menu" />
      <MapSheet
        onHeightChange={setSheetHeight}
        footer={
          <Button
            label={t('common.cancel')}
            variant="dangerText"
            onPress={() => sendRideCommand({ type: 'cancel' })}
          />
        }
      >
        <SearchStatus requestedAtMs={ride.requestedAtMs} />
        <RequestSummary ride={ride} fareCents={ride.estimatedFareCents} />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });

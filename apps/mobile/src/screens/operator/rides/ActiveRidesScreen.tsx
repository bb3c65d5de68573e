import { apiRoutes, formatCents, type RideSnapshot } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ConnectionPill } from '../../../components/ConnectionPill';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { MonoStrip } from '../../../components/MonoStrip';
import { PagedList } from '../../../components/PagedList';
import { CATEGORY_ICONS } from '../../../components/rideIcons';
import { RideStatusPill } from '../../../components/RideStatusPill';
import { RouteEndpoints } from '../../../components/RouteEndpoints';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { formatPartyName } from '../../../formatting/names';
import { formatAge } from '../../../formatting/quantities';
import { useApiList } from '../../../hooks/apiHooks';
import { useAppState } from '../../../hooks/useAppState';
import { getViewerConnectionState } from '../../../store/viewerConnection';
import { OperatorTopBar } from '../OperatorTopBar';
import { useCityName } from '../useCityName';
import { usePolling } from '../usePolling';

interface ActiveRideCardProps extends Pick<RideSnapshot, 'ride' | 'tracking'> {
  /** Ages are measured from it, so that an old list does not make a driver look lost. */
  serverTimeMs: number;
  isOutdated: boolean;
}

function ActiveRideCard({ ride, tracking, serverTimeMs, isOutdated }: ActiveRideCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cityName = useCityName(ride.cityId);
  const { driver, vehicle, acceptedAtMs } = ride;
  const connectionState = useAppState((state) =>
    getViewerConnectionState(state, { tracking, acceptedAtMs }, serverTimeMs),
  );
  const names = [ride.passenger, driver].flatMap((party) =>
    party ? formatPartyName(party.name) : [],
  );

  return (
    <Card onPress={() => navigation.navigate('RideReview', { rideId: ride.id })}>
      <Row gap={6} style={styles.pills}>
        <RideStatusPill status={ride.status} />
        {driver && <ConnectionPill state={isOutdated ? 'clientDisconnected' : connectionState} />}
      </Row>
      <ListRow
        icon={CATEGORY_ICONS[ride.category]}
        title={names.join(' · ')}
        subtitle={t('operator.rides.requestedAge', {
          age: formatAge(serverTimeMs - ride.requestedAtMs),
        })}
        trailing={<Icon name="chevron-right" size={20} color="inactive" />}
      />
      <MonoStrip items={[cityName, vehicle?.plate, formatCents(ride.estimatedFareCents)]} />
      <RouteEndpoints pickup={ride.pickup?.label} destination={ride.destination?.label} />
    </Card>
  );
}

export function ActiveRidesScreen() {
  const { t } = useTranslation();
  const query = useApiList(apiRoutes.listActiveRides, undefined, usePolling());
  const { firstPage } = query;

  return (
    <Screen
      header={
        <OperatorTopBar
          title={t('common.drawer.activeRides')}
          subtitle={firstPage && t('operator.rides.count', { count: firstPage.activeCount })}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={query}
        getKey={({ ride }) => ride.id}
        renderItem={(item) => (
          <ActiveRideCard
            {...item}
            serverTimeMs={firstPage?.serverTimeMs ?? 0}
            isOutdated={query.isRefetchError}
          />
        )}
        emptyState={
          <EmptyState
            icon="map-marker-path"
            title={t('operator.rides.emptyTitle')}
            message={t('operator.rides.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ pills: { flexWrap: 'wrap' } });

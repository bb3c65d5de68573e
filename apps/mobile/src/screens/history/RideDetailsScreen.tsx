import { apiRoutes, canRateRide, type Ride, type RideDetails } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { CATEGORY_ICONS } from '../../components/rideIcons';
import { RideStatusPill } from '../../components/RideStatusPill';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { formatDay } from '../../formatting/dates';
import { formatPartyName, formatVehicle } from '../../formatting/names';
import { useApiQuery } from '../../hooks/apiHooks';
import { useAppClient } from '../../hooks/AppClientContext';
import { useUser } from '../../hooks/UserContext';
import type { ScreenProps } from '../../navigation/types';
import { RideEndedNotice } from '../ride/RideEndedNotice';
import { getOtherParty } from './endedRide';
import { OwnRatingPill } from './OwnRatingPill';
import { PaymentDetails } from './PaymentDetails';
import { RatingSheet } from './RatingSheet';
import { RidePathCard } from './RidePathCard';
import { RideRouteCard } from './RideRouteCard';

function PartyRow({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const party = getOtherParty(ride, role);
  const category = t(`common.category.${ride.category}`);
  const statusPill = <RideStatusPill status={ride.status} />;
  if (!party) {
    return <ListRow icon={CATEGORY_ICONS[ride.category]} title={category} trailing={statusPill} />;
  }

  const vehicle = role === 'passenger' ? ride.vehicle : null;
  return (
    <ListRow
      leading={<Avatar user={party} />}
      title={formatPartyName(party.name)}
      subtitle={vehicle ? `${formatVehicle(vehicle)}\n${vehicle.plate}` : category}
      trailing={statusPill}
    />
  );
}

function DetailCards({ ride, ownRating, pathPolyline }: RideDetails) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <RidePathCard ride={ride} pathPolyline={pathPolyline} />
      <RideRouteCard ride={ride} header={<PartyRow ride={ride} />} />
      {ride.status === 'completed' ? (
        <PaymentDetails ride={ride} />
      ) : (
        <RideEndedNotice ride={ride} />
      )}
      {ownRating && (
        <Card>
          <ListRow
            icon="star-outline"
            title={t('history.rating.own')}
            trailing={<OwnRatingPill stars={ownRating.stars} />}
          />
          {ownRating.comment ? <AppText>{ownRating.comment}</AppText> : null}
        </Card>
      )}
      {ride.driver && (
        <Card>
          <ListRow
            icon="message-text-outline"
            title={t('history.details.chat')}
            subtitle={t('history.details.chatHint')}
            onPress={() => navigation.navigate('Chat', { rideId: ride.id })}
          />
        </Card>
      )}
    </>
  );
}

export function RideDetailsScreen({ route: { params } }: ScreenProps<'RideDetails'>) {
  const { t } = useTranslation();
  const { city } = useUser();
  const nowMs = useAppClient().getNowMs();
  const query = useApiQuery(apiRoutes.getRideDetails, { params });
  const [isRating, setIsRating] = useState(false);
  const ride = query.data?.ride;
  const isUnrated = ride?.status === 'completed' && !query.data?.ownRating;
  const canRate = isUnrated && canRateRide(ride, nowMs);
  const day = ride && formatDay(ride.requestedAtMs, city?.timeZone, nowMs);

  return (
    <Screen
      header={<TopBar title={t('history.details.title')} subtitle={day} />}
      footer={
        canRate && <Button label={t('history.rating.title')} onPress={() => setIsRating(true)} />
      }
    >
      <QueryContent query={query}>{(details) => <DetailCards {...details} />}</QueryContent>
      {isUnrated && !canRate && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('history.rating.periodEnded')}
        </AppText>
      )}
      {ride && isRating && <RatingSheet ride={ride} onClose={() => setIsRating(false)} />}
    </Screen>
  );
}

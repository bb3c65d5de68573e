import { canRateRide, formatCents, type HistoryItem } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RideCard } from '../../components/RideCard';
import { formatTime } from '../../formatting/dates';
import { formatVehicle } from '../../formatting/names';
import { formatDistance } from '../../formatting/quantities';
import { useAppClient } from '../../hooks/AppClientContext';
import { useUser } from '../../hooks/UserContext';
import { getDifferingCollectedCents, getOtherParty, getPaymentState } from './endedRide';
import { OwnRatingPill } from './OwnRatingPill';

interface HistoryCardProps {
  item: HistoryItem;
  onRatePress: () => void;
}

export function HistoryCard({ item: { ride, ownRating }, onRatePress }: HistoryCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, city } = useUser();
  const { getNowMs } = useAppClient();
  const collectedCents = getDifferingCollectedCents(ride);

  function getSubtitle() {
    if (role === 'passenger') return ride.vehicle ? formatVehicle(ride.vehicle) : undefined;
    return ride.status === 'completed' ? t(`history.payment.${getPaymentState(ride)}`) : undefined;
  }

  function renderRating() {
    if (ownRating) return <OwnRatingPill stars={ownRating.stars} />;
    if (!canRateRide(ride, getNowMs())) return null;
    return (
      <Button
        variant="secondary"
        size="small"
        icon="star-outline"
        label={t('history.rating.rate')}
        onPress={onRatePress}
      />
    );
  }

  return (
    <RideCard
      ride={ride}
      party={getOtherParty(ride, role)}
      subtitle={getSubtitle()}
      stripItems={[
        formatTime(ride.requestedAtMs, city?.timeZone),
        ride.actualDistanceM !== null && formatDistance(ride.actualDistanceM),
        t(`common.paymentMethod.${ride.paymentMethod}`),
        collectedCents !== null &&
          t('history.payment.collected', { amount: formatCents(collectedCents) }),
      ]}
      fareCents={ride.finalFareCents}
      action={renderRating()}
      onPress={() => navigation.navigate('RideDetails', { rideId: ride.id })}
    />
  );
}

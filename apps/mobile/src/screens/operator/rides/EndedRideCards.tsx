import type { Rating, RideParty, RideReview } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { CATEGORY_ICONS } from '../../../components/rideIcons';
import { RideStatusPill } from '../../../components/RideStatusPill';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatDateTime } from '../../../formatting/dates';
import { formatPartyName } from '../../../formatting/names';
import { PaymentDetails } from '../../history/PaymentDetails';
import { RidePathCard } from '../../history/RidePathCard';
import { RideRouteCard } from '../../history/RideRouteCard';
import { useCityName } from '../useCityName';

function RatingCard({ author, rating }: { author: RideParty | null; rating: Rating | null }) {
  const { t } = useTranslation();
  if (!author || !rating) return null;

  return (
    <Card>
      <ListRow
        leading={<Avatar user={author} />}
        title={formatPartyName(author.name)}
        subtitle={rating.comment ? undefined : t('operator.rides.noComment')}
        trailing={
          <Pill
            tone="warning"
            icon="star"
            label={t('history.rating.stars', { count: rating.stars })}
          />
        }
      />
      {rating.comment ? <AppText>“{rating.comment}”</AppText> : null}
    </Card>
  );
}

/** The path, the payment and both ratings of a ride. */
export function EndedRideCards({ review }: { review: RideReview }) {
  const { t } = useTranslation();
  const { ride, pathPolyline, ratingByPassenger, ratingByDriver } = review;
  const cityName = useCityName(ride.cityId);

  const header = (
    <ListRow
      icon={CATEGORY_ICONS[ride.category]}
      title={cityName ?? t(`common.category.${ride.category}`)}
      subtitle={formatDateTime(ride.requestedAtMs, undefined)}
      trailing={<RideStatusPill status={ride.status} />}
    />
  );

  return (
    <>
      <RidePathCard ride={ride} pathPolyline={pathPolyline} />
      <RideRouteCard ride={ride} header={header} />
      {ride.status === 'completed' && <PaymentDetails ride={ride} />}
      {(ratingByPassenger ?? ratingByDriver) && (
        <SectionLabel>{t('operator.rides.ratings')}</SectionLabel>
      )}
      <RatingCard author={ride.passenger} rating={ratingByPassenger} />
      <RatingCard author={ride.driver} rating={ratingByDriver} />
    </>
  );
}

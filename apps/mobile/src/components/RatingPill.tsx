import { useTranslation } from 'react-i18next';
import { formatRating } from '../formatting/quantities';
import { Pill } from './Pill';

export function RatingPill({ rating }: { rating: number | null }) {
  const { t } = useTranslation();
  if (rating === null) return <Pill label={t('common.unrated')} />;

  const label = formatRating(rating);
  return (
    <Pill
      label={label}
      tone="warning"
      icon="star"
      accessibilityLabel={t('common.ratingLabel', { rating: label })}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';

export function OwnRatingPill({ stars }: { stars: number }) {
  const { t } = useTranslation();
  const label = `${t('history.rating.own')}: ${t('history.rating.stars', { count: stars })}`;
  return <Pill tone="warning" icon="star" label={String(stars)} accessibilityLabel={label} />;
}

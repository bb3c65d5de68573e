import { useTranslation } from 'react-i18next';
import { FigureTile } from '../../components/FigureTile';

interface EtaTileProps {
  minutes: number | null;
  isApproximate?: boolean;
}

export function EtaTile({ minutes, isApproximate = false }: EtaTileProps) {
  const { t } = useTranslation();
  return (
    <FigureTile
      value={minutes !== null && isApproximate ? `~${minutes}` : minutes}
      unit={t('ride.eta.unit')}
      accessibilityLabel={
        minutes === null ? t('ride.eta.unknown') : t('ride.eta.minutes', { count: minutes })
      }
    />
  );
}

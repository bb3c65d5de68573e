import { apiRoutes, formatCents } from '@pertinho/shared';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { getIsoDate } from '../../formatting/dates';
import { formatRating } from '../../formatting/quantities';
import { useApiQuery } from '../../hooks/apiHooks';
import { useAppState } from '../../hooks/useAppState';
import { useNowMs } from '../../hooks/useNowMs';
import { useUser } from '../../hooks/UserContext';
import { selectIsDisconnected } from '../../store/statusSelectors';
import { spacing } from '../../themes';

const UNKNOWN_FIGURE = '–';
const DATE_CHECK_INTERVAL_MS = 60_000;

function Figure({ label, value }: { label: string; value: string | number }) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <AppText variant="figure" color="onPrimaryContainer">
        {value}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
    </Card>
  );
}

export function TodayFigures() {
  const { t } = useTranslation();
  const { city, ratingAvg } = useUser();
  const isDisconnected = useAppState(selectIsDisconnected);
  const todayIsoDate = getIsoDate(useNowMs(DATE_CHECK_INTERVAL_MS), city?.timeZone);
  const { data, isError, refetch } = useApiQuery(apiRoutes.getDriverTotals);
  // The screen can stay open past midnight.
  const isOutdated = data !== undefined && data.today.period < todayIsoDate;
  const today = isOutdated ? undefined : data?.today;

  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);

  return (
    <>
      <SectionLabel>{t('common.today')}</SectionLabel>
      <Row gap={spacing.small} style={styles.figures}>
        <Figure
          label={t('driver.today.total')}
          value={today ? formatCents(today.totalCents) : UNKNOWN_FIGURE}
        />
        <Figure label={t('driver.today.rides')} value={today?.rideCount ?? UNKNOWN_FIGURE} />
        <Figure
          label={t('driver.today.rating')}
          value={ratingAvg === null ? t('common.unrated') : formatRating(ratingAvg)}
        />
      </Row>
      {isError && !isDisconnected && (
        <Button
          variant="primaryText"
          icon="refresh"
          label={t('driver.today.reload')}
          onPress={() => refetch()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap' },
  figure: { flexGrow: 1, gap: 0 },
});

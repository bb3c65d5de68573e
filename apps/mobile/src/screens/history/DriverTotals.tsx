import { apiRoutes, formatCents, type PeriodTotal } from '@pertinho/shared';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { formatIsoDate, formatIsoMonth } from '../../formatting/dates';
import { useApiQuery } from '../../hooks/apiHooks';
import { spacing } from '../../themes';
import { AmountCard } from './AmountCard';

type PeriodUnit = 'days' | 'months';

interface PeriodTotalsProps {
  unit: PeriodUnit;
  totals: PeriodTotal[];
  todayIsoDate: string;
}

function formatPeriod(unit: PeriodUnit, period: string, todayIsoDate: string): string {
  const text = unit === 'days' ? formatIsoDate(period, todayIsoDate) : formatIsoMonth(period);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function PeriodTotals({ unit, totals, todayIsoDate }: PeriodTotalsProps) {
  const { t } = useTranslation();
  const explanation = t('history.totals.explanation');
  if (totals.length === 0) {
    return <EmptyState icon="cash" title={t('history.totals.emptyTitle')} message={explanation} />;
  }

  const rideCount = totals.reduce((sum, total) => sum + total.rideCount, 0);
  return (
    <>
      <AmountCard
        title={t(`history.totals.${unit}`)}
        amountCents={totals.reduce((sum, total) => sum + total.totalCents, 0)}
        icon="map-marker-path"
        description={t('history.totals.rideCount', { count: rideCount })}
      />
      <Card>
        {totals.map((total, index) => (
          <Fragment key={total.period}>
            {index > 0 && <Divider />}
            <ListRow
              title={formatPeriod(unit, total.period, todayIsoDate)}
              subtitle={t('history.totals.rideCount', { count: total.rideCount })}
              trailing={
                <AppText variant="figure" color="onPrimaryContainer">
                  {formatCents(total.totalCents)}
                </AppText>
              }
            />
          </Fragment>
        ))}
      </Card>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {explanation}
      </AppText>
    </>
  );
}

export function DriverTotals({ unit }: { unit: PeriodUnit }) {
  const query = useApiQuery(apiRoutes.getDriverTotals);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryContent query={query}>
        {(data) => (
          <PeriodTotals unit={unit} totals={data[unit]} todayIsoDate={data.today.period} />
        )}
      </QueryContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.screen, paddingTop: spacing.small },
});

import { apiRoutes, type Alert, type RideReview } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { formatDateTime } from '../../../formatting/dates';
import { useApiQuery } from '../../../hooks/apiHooks';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../themes';
import { OperatorTopBar } from '../OperatorTopBar';
import { formatCancelReason } from '../rides/cancelReason';
import { EndedRideCards } from '../rides/EndedRideCards';
import { PartiesCard } from '../rides/PartiesCard';
import { usePolling } from '../usePolling';
import { formatAlertSummary } from './alertSummary';
import { EmergencyAlert } from './EmergencyAlert';
import { useMarkHandled } from './useMarkHandled';

function AlertSummaryCard({ alert, review }: { alert: Alert; review: RideReview | undefined }) {
  const { t } = useTranslation();
  const comment = alert.rating?.comment;

  return (
    <Card variant="dark" style={styles.summary}>
      <AppText variant="overline" color="warning">
        {t(`operator.alerts.kind.${alert.kind}`)}
      </AppText>
      <AppText variant="heading" color="inverseOnSurface">
        {formatAlertSummary(alert)}
      </AppText>
      {comment ? <AppText color="inverseOnSurface">“{comment}”</AppText> : null}
      {review?.ride.cancelledBy && (
        <AppText color="inverseOnSurface">{formatCancelReason(review)}</AppText>
      )}
      {alert.kind === 'cancelledBeforeQueuedStart' && (
        <AppText variant="caption" color="inverseOnSurfaceVariant">
          {t('operator.alerts.queuedStart')}
        </AppText>
      )}
      {alert.handled && <Pill tone="success" icon="check" label={t('operator.alerts.handled')} />}
    </Card>
  );
}

function AlertDetails({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const markHandled = useMarkHandled(alert.id);
  const reviewQuery = useApiQuery(apiRoutes.getRideReview, { params: { rideId: alert.ride.id } });
  const review = reviewQuery.data;
  if (alert.kind === 'emergency') return <EmergencyAlert alert={alert} review={review} />;

  return (
    <Screen
      header={
        <OperatorTopBar
          title={t('operator.alerts.title')}
          subtitle={formatDateTime(alert.createdAtMs, undefined)}
        />
      }
      footer={
        !alert.handled && (
          <Button icon="check" label={t('operator.alerts.markHandled')} onPress={markHandled} />
        )
      }
    >
      <AlertSummaryCard alert={alert} review={review} />
      <PartiesCard ride={alert.ride} statuses={review} />
      <QueryContent query={reviewQuery}>{(data) => <EndedRideCards review={data} />}</QueryContent>
    </Screen>
  );
}

export function AlertDetailsScreen({ route: { params } }: ScreenProps<'AlertDetails'>) {
  const { t } = useTranslation();
  const query = useApiQuery(apiRoutes.getAlert, { params }, usePolling());
  if (query.data) return <AlertDetails key={params.alertId} alert={query.data} />;

  return (
    <Screen header={<TopBar title={t('operator.alerts.title')} />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: 6, padding: spacing.screen } });

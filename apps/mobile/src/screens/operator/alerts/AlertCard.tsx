import type { Alert } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { MonoStrip } from '../../../components/MonoStrip';
import { Row } from '../../../components/Row';
import { formatAge } from '../../../formatting/quantities';
import { colors, radii, shadows, sizes, spacing } from '../../../themes';
import { useCityName } from '../useCityName';
import { formatAlertSummary } from './alertSummary';

const KIND_ICONS: Record<Alert['kind'], IconName> = {
  emergency: 'shield-alert',
  lowRating: 'star-half-full',
  cancelledAfterStart: 'close-circle-outline',
  cancelledBeforeQueuedStart: 'close-circle-outline',
};

interface AlertCardProps {
  alert: Alert;
  nowMs: number;
  onPress: () => void;
}

function OpenEmergencyCard({ alert, nowMs, onPress }: AlertCardProps) {
  const { t } = useTranslation();
  const { vehicle, cityId } = alert.ride;
  const details = [t(`common.role.${alert.raisedBy}`), useCityName(cityId), vehicle?.plate];

  return (
    <Card style={styles.emergency} onPress={onPress}>
      <View style={styles.emergencyText}>
        <Row gap={6}>
          <Icon name="shield-alert" size={18} color="onPrimary" />
          <AppText variant="overline" color="onPrimary" style={styles.fill}>
            {t('operator.alerts.kind.emergency')}
          </AppText>
          <AppText variant="figureSmall" color="onPrimary">
            {formatAge(nowMs - alert.createdAtMs)}
          </AppText>
        </Row>
        <AppText role="none" variant="heading" color="onPrimary">
          {formatAlertSummary(alert)}
        </AppText>
        <AppText variant="captionStrong" color="onPrimary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Row style={styles.callToAction}>
        <AppText variant="label" color="error" style={styles.fill}>
          {t('operator.alerts.respond')}
        </AppText>
        <Icon name="arrow-right" size={20} color="error" />
      </Row>
    </Card>
  );
}

function RegularAlertCard({ alert, nowMs, onPress }: AlertCardProps) {
  const { t } = useTranslation();
  const { kind, ride, rating } = alert;
  const cityName = useCityName(ride.cityId);

  return (
    <Card onPress={onPress}>
      <ListRow
        icon={KIND_ICONS[kind]}
        tone={alert.handled ? 'neutral' : 'warning'}
        title={t(`operator.alerts.kind.${kind}`)}
        subtitle={formatAlertSummary(alert)}
        trailing={<Icon name="chevron-right" size={20} color="inactive" />}
      />
      {rating?.comment ? <AppText numberOfLines={2}>“{rating.comment}”</AppText> : null}
      <MonoStrip items={[formatAge(nowMs - alert.createdAtMs), cityName, ride.vehicle?.plate]} />
    </Card>
  );
}

export function AlertCard(props: AlertCardProps) {
  const isOpenEmergency = props.alert.kind === 'emergency' && !props.alert.handled;
  return isOpenEmergency ? <OpenEmergencyCard {...props} /> : <RegularAlertCard {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emergency: {
    backgroundColor: colors.error,
    borderColor: colors.error,
    boxShadow: shadows.danger,
  },
  emergencyText: { gap: spacing.tiny },
  callToAction: {
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: spacing.card,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});

import {
  apiRoutes,
  getFirstName,
  POLICE_PHONE,
  type Alert,
  type MapInsets,
  type Position,
  type RideReview,
} from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { MapSheet } from '../../../components/MapSheet';
import { Pill } from '../../../components/Pill';
import { CATEGORY_ICONS } from '../../../components/rideIcons';
import { Row } from '../../../components/Row';
import { TopBar } from '../../../components/TopBar';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { formatDay, formatTime } from '../../../formatting/dates';
import { formatAge } from '../../../formatting/quantities';
import { useApiQuery } from '../../../hooks/apiHooks';
import { useAppClient } from '../../../hooks/AppClientContext';
import { useMapInsets } from '../../../hooks/useMapInsets';
import { useNowMs } from '../../../hooks/useNowMs';
import { PositionMap } from '../../../map/PositionMap';
import { radii, shadows, spacing } from '../../../themes';
import { getOtherParty } from '../../history/endedRide';
import { PartiesCard } from '../rides/PartiesCard';
import { RideEndpointsMap } from '../rides/RideEndpointsMap';
import { useCityName } from '../useCityName';
import { formatAlertSummary } from './alertSummary';
import { useMarkHandled } from './useMarkHandled';

function PositionAddress({ position: { lat, lng } }: { position: Position }) {
  const { data: address } = useApiQuery(
    apiRoutes.reverseGeocode,
    { query: { lat, lng } },
    { placeholderData: keepPreviousData },
  );
  const parts = address ? [address.label, address.detail] : [lat.toFixed(5), lng.toFixed(5)];

  return (
    <AppText variant="bodyStrong" selectable>
      {parts.filter(Boolean).join(', ')}
    </AppText>
  );
}

function EmergencyHeading({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const day = formatDay(alert.createdAtMs, undefined, useAppClient().getNowMs());
  const time = formatTime(alert.createdAtMs, undefined);
  // A call or a suspension could reveal the alert to the person who is the danger.
  const otherName = getOtherParty(alert.ride, alert.raisedBy)?.name;
  const cityName = useCityName(alert.ride.cityId);

  return (
    <View style={styles.heading}>
      <Row gap={6} style={styles.pills}>
        <Pill tone="error" icon="shield-alert" label={t('operator.alerts.kind.emergency')} />
        {alert.handled && <Pill tone="success" icon="check" label={t('operator.alerts.handled')} />}
        {cityName ? <Pill label={cityName} /> : null}
      </Row>
      <AppText variant="heading">{formatAlertSummary(alert)}</AppText>
      {alert.position ? (
        <PositionAddress position={alert.position} />
      ) : (
        <AppText variant="label" color="onWarningContainer">
          {t('operator.alerts.noPosition')}
        </AppText>
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {day}, {time}
        {otherName
          ? ` · ${t('operator.alerts.hiddenFrom', { name: getFirstName(otherName) })}`
          : null}
      </AppText>
    </View>
  );
}

function EmergencyActions({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { externalApps } = useDeviceServices();
  const markHandled = useMarkHandled(alert.id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Row gap={spacing.small}>
      <Button
        variant="danger"
        icon="phone"
        label={t('ride.emergency.call')}
        style={styles.action}
        onPress={() => externalApps.openDialer(POLICE_PHONE)}
      />
      {!alert.handled && (
        <Button
          variant="secondary"
          icon="check"
          label={t('operator.alerts.handled')}
          accessibilityLabel={t('operator.alerts.markHandled')}
          style={styles.action}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          icon="shield-check-outline"
          title={t('operator.alerts.confirmTitle')}
          message={t('operator.alerts.confirmMessage')}
          confirmLabel={t('operator.alerts.markHandled')}
          cancelLabel={t('common.notNow')}
          onConfirm={markHandled}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

function EmergencyMap({ alert: { position, ride }, insets }: { alert: Alert; insets: MapInsets }) {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  if (!position) return <RideEndpointsMap ride={ride} insets={insets} />;

  const label = t('operator.alerts.position', { age: formatAge(nowMs - position.ts) });
  return <PositionMap position={position} label={label} insets={insets} />;
}

export function EmergencyAlert({
  alert,
  review,
}: {
  alert: Alert;
  review: RideReview | undefined;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { insets, setSheetHeight } = useMapInsets();

  const rideButton = (
    <Button
      variant="secondary"
      size="small"
      icon={CATEGORY_ICONS[alert.ride.category]}
      label={t('operator.alerts.viewRide')}
      style={styles.rideButton}
      onPress={() => navigation.navigate('RideReview', { rideId: alert.ride.id })}
    />
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <EmergencyMap alert={alert} insets={insets} />
      <TopBar variant="floating" trailing={rideButton} />
      <MapSheet onHeightChange={setSheetHeight} footer={<EmergencyActions alert={alert} />}>
        <EmergencyHeading alert={alert} />
        <PartiesCard ride={alert.ride} statuses={review} />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  pills: { flexWrap: 'wrap' },
  action: { flex: 1 },
  rideButton: { borderRadius: radii.full, boxShadow: shadows.floating },
});

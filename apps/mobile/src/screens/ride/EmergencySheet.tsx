import { POLICE_PHONE, type Ride } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LicencePlate } from '../../components/LicencePlate';
import { ModalSheet } from '../../components/ModalSheet';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAppState } from '../../hooks/useAppState';
import { selectEmergencyStatus, selectIsDisconnected } from '../../store/statusSelectors';
import { spacing } from '../../themes';
import { EmergencyNotice } from './EmergencyNotice';
import { usePoliceDetails } from './usePoliceDetails';

export function EmergencySheet({ ride, onClose }: { ride: Ride; onClose: () => void }) {
  const { t } = useTranslation();
  const { externalApps } = useDeviceServices();
  const { raiseEmergency } = useAppClient();
  const contactPhones = useAppState((state) => state.trustedContacts.map(({ phone }) => phone));
  const isDisconnected = useAppState(selectIsDisconnected);
  const hasAlert = useAppState(
    (state) => selectEmergencyStatus(state) === 'queued' || state.emergency?.rideId === ride.id,
  );
  const details = usePoliceDetails(ride);

  const recipients = t('ride.emergency.recipients', { count: contactPhones.length });
  const explanation =
    contactPhones.length > 0
      ? t('ride.emergency.explanation', { recipients })
      : t('ride.emergency.explanationWithoutContacts');

  async function callPolice() {
    try {
      await raiseEmergency();
    } finally {
      // A failure to store the alert must not prevent the call.
      await externalApps.openDialer(POLICE_PHONE);
    }
  }

  return (
    <ModalSheet title={t('ride.emergency.title')} onClose={onClose}>
      <Button
        label={t('ride.emergency.call')}
        icon="phone"
        variant="danger"
        size="huge"
        onPress={callPolice}
      />
      <Card style={styles.details}>
        <Row>
          <View style={styles.vehicle}>
            <SectionLabel>{t('ride.emergency.tellPolice')}</SectionLabel>
            <AppText variant="title">{details.vehicle}</AppText>
          </View>
          {ride.vehicle && <LicencePlate plate={ride.vehicle.plate} />}
        </Row>
        <AppText variant="caption" color="onSurfaceVariant">
          {details.lines.join('\n')}
        </AppText>
      </Card>
      {hasAlert ? (
        <EmergencyNotice />
      ) : (
        <>
          <AppText variant="caption" color="onSurfaceVariant">
            {explanation}
          </AppText>
          <Button
            label={t('ride.emergency.alertOnly')}
            icon="bell-alert-outline"
            variant="secondary"
            onPress={() => raiseEmergency()}
          />
        </>
      )}
      {isDisconnected && contactPhones.length > 0 && (
        <Button
          label={t('ride.emergency.textContacts')}
          icon="message-alert-outline"
          variant="secondary"
          onPress={() => externalApps.openSms(contactPhones, details.smsText)}
        />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.tiny },
  vehicle: { flex: 1, gap: spacing.tiny },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LocationPermissionDialog } from '../../components/LocationPermissionDialog';
import { Switch } from '../../components/Switch';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppState';
import type { AppState } from '../../store/appStore';
import { selectAvailability, selectDeliveryStatus } from '../../store/statusSelectors';

function selectDescriptionKey(state: AppState) {
  if (state.driverProfile?.approval !== 'approved') return 'unapproved';
  const availability = selectAvailability(state);
  const isInterrupted = availability === 'online' && selectDeliveryStatus(state) !== 'delivering';
  return isInterrupted ? 'interrupted' : availability;
}

/** The online toggle. It explains the use of the location before the system asks for it. */
export function AvailabilityCard() {
  const { t } = useTranslation();
  const { goOnline, goOffline } = useAppClient();
  const availability = useAppState(selectAvailability);
  const descriptionKey = useAppState(selectDescriptionKey);
  const hasPermission = useAppState((state) => state.locationPermission?.status === 'granted');
  const [isExplainingLocation, setIsExplainingLocation] = useState(false);
  const isOn = availability !== 'offline';
  const title = t(`driver.availability.title.${availability}`);
  useAnnouncement(title);

  function changeAvailability(isOnline: boolean) {
    if (!isOnline) return goOffline();
    return hasPermission ? goOnline() : setIsExplainingLocation(true);
  }

  return (
    <Card variant={isOn ? 'dark' : 'plain'} style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="titleLarge" color={isOn ? 'inverseOnSurface' : 'onSurface'}>
          {title}
        </AppText>
        <AppText variant="caption" color={isOn ? 'inverseOnSurfaceVariant' : 'onSurfaceVariant'}>
          {t(`driver.availability.description.${descriptionKey}`)}
        </AppText>
      </View>
      <Switch
        label={t('driver.availability.toggle')}
        value={isOn}
        isDisabled={descriptionKey === 'unapproved'}
        onChange={changeAvailability}
      />
      {isExplainingLocation && (
        <LocationPermissionDialog
          purpose="driver"
          onGranted={goOnline}
          onClose={() => setIsExplainingLocation(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});

import type { Ride } from '@pertinho/shared';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { radii, shadows } from '../../themes';
import { OpenEmergencySheetContext } from './EmergencyProvider';

export function EmergencyButton({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const openEmergencySheet = use(OpenEmergencySheetContext);
  return (
    <Button
      label={t('ride.emergency.title')}
      icon="shield-alert"
      variant="dangerSecondary"
      size="small"
      style={styles.button}
      onPress={() => openEmergencySheet(ride)}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.full, boxShadow: shadows.floating },
});

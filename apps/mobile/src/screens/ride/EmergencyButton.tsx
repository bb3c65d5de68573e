import type { Ride } from '@pertinho/shared';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { radii, shadows } from '../../themes';
import { OpenEmergencySheetContext } from './EmergencyProvider';

interface EmergencyButtonProps {
  ride: Ride;
  /** Shows the icon alone, which fits beside the wordmark. */
  isCompact?: boolean;
}

export function EmergencyButton({ ride, isCompact = false }: EmergencyButtonProps) {
  const { t } = useTranslation();
  const openEmergencySheet = use(OpenEmergencySheetContext);
  if (isCompact) {
    return (
      <IconButton
        label={t('ride.emergency.title')}
        icon="shield-alert"
        color="error"
        onPress={() => openEmergencySheet(ride)}
      />
    );
  }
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

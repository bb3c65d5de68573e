import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../themes';
import { AppText } from './AppText';

export function LicencePlate({ plate }: { plate: string }) {
  const { t } = useTranslation();
  // Spaces make a screen reader spell the plate.
  const label = t('common.plateLabel', { plate: [...plate].join(' ') });

  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <AppText variant="figure" aria-label={label} style={styles.text}>
        {plate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    overflow: 'hidden',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.onSurface,
    backgroundColor: colors.surface,
  },
  band: { height: 8, backgroundColor: colors.info },
  text: { paddingHorizontal: 8, paddingVertical: 2, letterSpacing: 0.6, textAlign: 'center' },
});

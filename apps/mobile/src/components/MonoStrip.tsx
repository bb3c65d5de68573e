import { StyleSheet, View } from 'react-native';
import { preventUnitWrapping } from '../formatting/quantities';
import { colors, spacing } from '../themes';
import { AppText } from './AppText';

/** An inset line of figures, such as `14:33 · 0,8 km · Pix`. Absent items are skipped. */
export function MonoStrip({ items }: { items: (string | null | undefined | false)[] }) {
  const texts = items.flatMap((item) => (item ? [preventUnitWrapping(item)] : []));

  return (
    <View style={styles.strip}>
      <AppText variant="mono" color="onSurfaceVariant">
        {texts.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: 11,
    backgroundColor: colors.background,
  },
});

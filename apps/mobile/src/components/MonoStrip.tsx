import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../themes';
import { AppText } from './AppText';

/** An inset line of figures, such as `14:33 · 0,8 km · Pix`. Absent items are skipped. */
export function MonoStrip({ items }: { items: (string | null | undefined | false)[] }) {
  // No-break spaces keep a figure and its unit on one line.
  const texts = items.flatMap((item) => (item ? [item.replace(/(\d) /g, '$1\u00A0')] : []));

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

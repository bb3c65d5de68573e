import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../themes';
import { AppText } from './AppText';

/** Overlaps the top right corner of its parent, whose label must state the count. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;

  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="pill" color="onPrimary">
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -4,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.error,
  },
});

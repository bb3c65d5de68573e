import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../themes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type FigureTileProps = { accessibilityLabel: string } & (
  | { icon: IconName }
  | { /** Null greys the tile and shows a dash. */ value: string | number | null; unit: string }
);

/** The square that shows an ETA or a countdown, or a green icon once the wait is over. */
export function FigureTile({ accessibilityLabel, ...content }: FigureTileProps) {
  const accessibilityProps = {
    accessible: true,
    role: 'img',
    'aria-label': accessibilityLabel,
  } as const;

  if ('icon' in content) {
    return (
      <View {...accessibilityProps} style={[styles.tile, styles.completed]}>
        <Icon name={content.icon} size={34} color="onPrimary" />
      </View>
    );
  }

  const isKnown = content.value !== null;
  return (
    <View {...accessibilityProps} style={[styles.tile, !isKnown && styles.unknown]}>
      <AppText variant="figureLarge" color={isKnown ? 'inverseOnSurface' : 'onSurfaceVariant'}>
        {content.value ?? '–'}
      </AppText>
      <AppText variant="overline" color={isKnown ? 'primaryContainer' : 'onSurfaceVariant'}>
        {content.unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 68,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.small,
    borderRadius: radii.card,
    backgroundColor: colors.onSurface,
  },
  unknown: { backgroundColor: colors.surfaceVariant },
  completed: { backgroundColor: colors.primary },
});

import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../themes';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'selected' | 'dark' | 'dashed';
  /** Makes the card one control, a button unless `role` is set. */
  onPress?: () => void;
}

export function Card({ variant = 'plain', onPress, style, ...viewProps }: CardProps) {
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle} {...viewProps} />;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: spacing.card, borderRadius: radii.card, borderWidth: 1 },
  plain: { backgroundColor: colors.surface, borderColor: colors.outline },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  dark: { backgroundColor: colors.onSurface, borderColor: colors.onSurface },
  dashed: { borderStyle: 'dashed', borderWidth: 1.5, borderColor: colors.outlineStrong },
  pressed: { opacity: 0.7 },
});

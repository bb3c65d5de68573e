import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { colors, radii, shadows, sizes, type ColorName } from '../themes';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  variant?: 'outlined' | 'floating' | 'plain' | 'primary';
  color?: ColorName;
  isRound?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'primary' ? 'onPrimary' : 'onSurface',
  isRound = false,
  isDisabled = false,
  badgeCount = 0,
  style,
}: IconButtonProps) {
  const { runAction, isRunning } = useAsyncAction(onPress);
  const pressedFill = variant === 'primary' ? colors.onPrimaryContainer : colors.surfaceVariant;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled || isRunning}
      onPress={runAction}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isRound && styles.round,
        isDisabled && styles.disabled,
        pressed && { backgroundColor: pressedFill },
        style,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
      <CountBadge count={badgeCount} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  plain: { backgroundColor: colors.transparent },
  primary: { backgroundColor: colors.primary },
  round: { borderRadius: radii.full },
  disabled: { opacity: 0.4 },
});

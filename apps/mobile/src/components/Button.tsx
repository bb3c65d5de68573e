import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { colors, radii, shadows, sizes, spacing, type ColorName } from '../themes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'dangerSecondary' | 'text' | 'primaryText' | 'dangerText';

interface ButtonAppearance {
  content: ColorName;
  fill?: ColorName;
  pressedFill: ColorName;
  shadow?: string;
}

const APPEARANCES: Record<ButtonVariant, ButtonAppearance> = {
  primary: {
    content: 'onPrimary',
    fill: 'primary',
    pressedFill: 'onPrimaryContainer',
    shadow: shadows.primary,
  },
  danger: {
    content: 'onPrimary',
    fill: 'error',
    pressedFill: 'onErrorContainer',
    shadow: shadows.danger,
  },
  secondary: { content: 'onSurface', fill: 'surface', pressedFill: 'surfaceVariant' },
  dangerSecondary: { content: 'error', fill: 'surface', pressedFill: 'errorContainer' },
  text: { content: 'onSurfaceVariant', pressedFill: 'outline' },
  primaryText: { content: 'primary', pressedFill: 'primaryContainer' },
  dangerText: { content: 'error', pressedFill: 'errorContainer' },
};

const SIZES = {
  small: { minHeight: sizes.minTouchTarget, radius: radii.control, text: 'label', iconSize: 18 },
  regular: { minHeight: sizes.button, radius: radii.button, text: 'title', iconSize: 22 },
  large: { minHeight: sizes.rideButton, radius: radii.button, text: 'titleLarge', iconSize: 22 },
  huge: { minHeight: 86, radius: radii.card, text: 'heading', iconSize: 30 },
} as const;

interface ButtonProps {
  label: string;
  /** A returned promise shows the spinner and blocks further taps. A rejection becomes a toast. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  /** Defaults to `small` for the variants without a fill. */
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'link';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(variant: ButtonVariant, isDisabled: boolean): ButtonAppearance {
  const { fill, pressedFill } = APPEARANCES[variant];
  if (isDisabled) return { content: 'onSurfaceVariant', fill: fill && 'disabled', pressedFill };
  return APPEARANCES[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size,
  icon,
  isLoading = false,
  isDisabled = false,
  role = 'button',
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { runAction, isRunning } = useAsyncAction(onPress);
  const isBusy = isLoading || isRunning;
  const { content, fill, pressedFill, shadow } = getAppearance(variant, isDisabled);
  const { minHeight, radius, text, iconSize } = SIZES[size ?? (fill ? 'regular' : 'small')];

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={({ pressed }) => [
        styles.button,
        { minHeight, borderRadius: radius },
        fill && { backgroundColor: colors[fill] },
        fill === 'surface' && styles.outlined,
        size !== 'small' && { boxShadow: shadow },
        pressed && { backgroundColor: colors[pressedFill] },
        style,
      ]}
    >
      <Row gap={spacing.small} style={isBusy && styles.hidden}>
        {icon && <Icon name={icon} size={iconSize} color={content} />}
        <AppText role="none" variant={text} color={content} align="center" style={styles.label}>
          {label}
        </AppText>
      </Row>
      {isBusy && <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

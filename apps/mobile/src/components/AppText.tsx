import { Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../themes';

// Past this factor a price or a plate no longer fits a phone that is 360 wide.
export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      role={variant === 'heading' || variant === 'display' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

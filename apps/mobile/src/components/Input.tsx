import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../themes';
import { MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Read by screen readers. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isMonospace?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A text box outside a form, as for a search or a chat. Forms use `TextField`. */
export function Input({
  label,
  icon,
  trailing,
  isMonospace = false,
  isInvalid = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={isFocused ? 'primary' : 'onSurfaceVariant'} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          isMonospace && styles.monospace,
          inputProps.multiline && styles.multiline,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.disabled,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: spacing.card, marginRight: -spacing.tiny },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.onSurface,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  monospace: { fontFamily: fonts.mono, fontSize: 17 },
  multiline: { textAlignVertical: 'top' },
});

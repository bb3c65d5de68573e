import { useContext, useRef } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../themes';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FocusedFieldContext } from './FieldScrollView';
import { Input, type InputProps } from './Input';

export interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  InputProps,
  'ref' | 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'isInvalid'
> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  isLabelHidden?: boolean;
  hint?: string;
  /** Fixed text in a box before the input, such as `+55` or `R$`. */
  prefix?: string;
  /** Rewrites the text on each keystroke. */
  formatText?: (text: string) => string;
}

/** A multiline field with `maxLength` also shows its character count. */
export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  isLabelHidden = false,
  hint,
  prefix,
  formatText,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const containerRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const { label, multiline, maxLength } = inputProps;
  const text = String(value ?? '');

  function handleChangeText(typedText: string) {
    form.clearErrors(name);
    onChange(formatText ? formatText(typedText) : typedText);
  }

  function handleBlur() {
    setFocusedField?.(null);
    onBlur();
  }

  return (
    <View ref={containerRef} collapsable={false} style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <View style={styles.row}>
        {prefix ? (
          <View style={styles.prefix}>
            <AppText variant="figure">{prefix}</AppText>
          </View>
        ) : null}
        <Input
          {...inputProps}
          ref={ref}
          value={text}
          isInvalid={error !== undefined}
          style={[styles.input, multiline && styles.multiline]}
          onChangeText={handleChangeText}
          onFocus={() => setFocusedField?.(containerRef.current)}
          onBlur={handleBlur}
        />
        {multiline && maxLength !== undefined && (
          <AppText variant="mono" color="onSurfaceVariant" style={styles.counter}>
            {text.length}/{maxLength}
          </AppText>
        )}
      </View>
      <FieldError error={error} />
      {hint && !error ? (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.small },
  prefix: {
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  input: { flex: 1 },
  multiline: { minHeight: 96, paddingBottom: spacing.screen },
  counter: { position: 'absolute', right: spacing.gap, bottom: spacing.small },
});

import { formatPhoneInput } from '@pertinho/shared';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export function PhoneField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return (
    <TextField
      prefix="+55"
      placeholder="(00) 00000-0000"
      keyboardType="phone-pad"
      isMonospace
      formatText={formatPhoneInput}
      {...props}
    />
  );
}

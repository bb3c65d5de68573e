import { MAX_NAME_LENGTH } from '@pertinho/shared';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../components/TextField';

export function NameField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.name')}
      maxLength={MAX_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

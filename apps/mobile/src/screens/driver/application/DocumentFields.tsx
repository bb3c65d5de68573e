import { formatCpf } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import type { ApplicationForm } from './applicationValues';

interface DocumentFieldsProps {
  form: ApplicationForm;
  onSubmit: () => unknown;
}

export function DocumentFields({ form, onSubmit }: DocumentFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        form={form}
        name="cpf"
        label={t('driver.application.cpf')}
        placeholder="000.000.000-00"
        formatText={formatCpf}
        isMonospace
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('licenceNumber')}
      />
      <TextField
        form={form}
        name="licenceNumber"
        label={t('driver.application.licenceNumber')}
        hint={t('driver.application.licenceNumberHint')}
        placeholder="00000000000"
        isMonospace
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

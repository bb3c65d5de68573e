import { registrationSchema } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ModalSheet } from '../../components/ModalSheet';
import { showToast } from '../../components/toasts';
import { useAppClient } from '../../hooks/AppClientContext';
import { useUser } from '../../hooks/UserContext';
import { useFormSubmission, useSchemaForm } from '../../hooks/useSchemaForm';
import { NameField } from './NameField';

const nameFormSchema = registrationSchema.pick({ name: true });

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const { updateProfile } = useAppClient();
  const form = useSchemaForm(nameFormSchema, { name: user.name });
  const { submitForm, isSubmitting } = useFormSubmission(form, async (values) => {
    await updateProfile(values);
    showToast(t('account.profile.nameSaved'));
    onClose();
  });
  const { isDirty } = form.formState;

  return (
    <ModalSheet
      title={t('account.profile.editName')}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isDirty}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <NameField form={form} name="name" onSubmitEditing={submitForm} />
    </ModalSheet>
  );
}

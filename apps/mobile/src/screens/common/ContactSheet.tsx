import { formatPhone, trustedContactInputSchema, type TrustedContact } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ModalSheet } from '../../components/ModalSheet';
import { PhoneField } from '../../components/PhoneField';
import { showToast } from '../../components/toasts';
import { useAppClient } from '../../hooks/AppClientContext';
import { useFormSubmission, useSchemaForm } from '../../hooks/useSchemaForm';
import { NameField } from './NameField';

interface ContactSheetProps {
  /** Omitted for a new contact. */
  contact?: TrustedContact;
  onClose: () => void;
}

export function ContactSheet({ contact, onClose }: ContactSheetProps) {
  const { t } = useTranslation();
  const { addTrustedContact, updateTrustedContact } = useAppClient();
  const form = useSchemaForm(trustedContactInputSchema, {
    name: contact?.name ?? '',
    phone: contact ? formatPhone(contact.phone) : '',
  });
  const { submitForm, isSubmitting } = useFormSubmission(
    form,
    async (values) => {
      await (contact ? updateTrustedContact(contact.id, values) : addTrustedContact(values));
      showToast(t('account.contacts.saved'));
      onClose();
    },
    { CONTACT_DUPLICATE: 'phone', CONTACT_OWN_PHONE: 'phone' },
  );

  return (
    <ModalSheet
      title={t(contact ? 'account.contacts.edit' : 'account.contacts.add')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <NameField
        form={form}
        name="name"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField
        form={form}
        name="phone"
        label={t('account.phone')}
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
    </ModalSheet>
  );
}

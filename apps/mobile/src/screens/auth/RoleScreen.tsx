import { PARTY_ROLES, registrationSchema } from '@pertinho/shared';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RadioTiles } from '../../components/RadioTiles';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppClient } from '../../hooks/AppClientContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useFormSubmission, useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { NameField } from '../common/NameField';
import { AuthHeading } from './AuthHeading';

const roleFormSchema = registrationSchema.pick({ role: true, name: true });
const ROLE_ICONS = { passenger: 'human-greeting-variant', driver: 'steering' } as const;

export function RoleScreen({ navigation }: ScreenProps<'Role'>) {
  const { t } = useTranslation();
  const { signOut } = useAppClient();
  const isKeyboardVisible = useIsKeyboardVisible();
  const form = useSchemaForm(roleFormSchema, { role: 'passenger', name: '' });
  const { value: role, onChange: setRole } = useController({
    control: form.control,
    name: 'role',
  }).field;
  const { submitForm } = useFormSubmission(form, (values) => navigation.navigate('City', values));
  const roleOptions = PARTY_ROLES.map((value) => ({
    value,
    label: t(`common.role.${value}`),
    description: t(`auth.role.${value}`),
    icon: ROLE_ICONS[value],
  }));

  return (
    <Screen
      header={<TopBar variant="gradient" leading="none" />}
      footer={
        <>
          <Button label={t('common.continue')} onPress={submitForm} />
          {!isKeyboardVisible && (
            <Button variant="text" label={t('auth.role.useAnotherPhone')} onPress={signOut} />
          )}
        </>
      }
    >
      <AuthHeading title={t('auth.role.title')} subtitle={t('auth.role.question')} />
      <RadioTiles
        label={t('auth.role.question')}
        options={roleOptions}
        value={role}
        onChange={setRole}
      />
      <NameField
        form={form}
        name="name"
        hint={t(`auth.role.nameHint.${role}`)}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}

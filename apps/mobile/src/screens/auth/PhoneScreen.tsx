import { apiRoutes } from '@pertinho/shared';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PhoneField } from '../../components/PhoneField';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppState } from '../../hooks/useAppState';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useFormSubmission, useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { useOpenPrivacyNotice } from '../common/useOpenPrivacyNotice';
import { AuthHeading } from './AuthHeading';
import { TownIllustration } from './TownIllustration';
import { useCodeRequest } from './useCodeRequest';

// The shortest number that a person may think is complete. Submitting it says what is missing.
const MIN_DIGIT_COUNT = 8;

// In a lower window, or with larger text, the illustration would push the field out of view.
const MIN_ILLUSTRATED_HEIGHT = 580;

export function PhoneScreen({ navigation }: ScreenProps<'Phone'>) {
  const { t } = useTranslation();
  const wasSessionRevoked = useAppState((state) => state.wasSessionRevoked);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration =
    height / fontScale >= MIN_ILLUSTRATED_HEIGHT && !isKeyboardVisible && !wasSessionRevoked;
  const openPrivacyNotice = useOpenPrivacyNotice();
  const requestCode = useCodeRequest();
  const form = useSchemaForm(apiRoutes.requestCode.body, { phone: '' });
  const digitCount = useWatch({ control: form.control, name: 'phone' }).replace(/\D/g, '').length;
  const { submitForm, isSubmitting } = useFormSubmission(
    form,
    async ({ phone }) =>
      navigation.navigate('Code', { phone, resendAtMs: await requestCode(phone) }),
    { CODE_RATE_LIMITED: 'phone', PHONE_LOCKED: 'phone', REGISTRATION_UNAVAILABLE: 'phone' },
  );

  return (
    <Screen
      header={<TopBar variant="gradient" leading="none" />}
      footer={
        <>
          <Button
            label={t('auth.phone.submit')}
            isDisabled={digitCount < MIN_DIGIT_COUNT}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
          {!isKeyboardVisible && (
            <Button
              role="link"
              variant="text"
              icon="lock-outline"
              label={t('common.privacyNotice')}
              onPress={openPrivacyNotice}
            />
          )}
        </>
      }
    >
      {wasSessionRevoked && <Notice message={t('auth.phone.sessionRevoked')} />}
      {hasIllustration && <TownIllustration />}
      <AuthHeading title={t('auth.phone.title')} subtitle={t('auth.phone.subtitle')} />
      <PhoneField
        form={form}
        name="phone"
        label={t('account.phone')}
        autoComplete="tel"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}

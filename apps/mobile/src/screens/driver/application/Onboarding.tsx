import { useTranslation } from 'react-i18next';
import { ApplicationWizard } from './ApplicationWizard';
import { useApplicationWizard } from './useApplicationWizard';

/** A driver's first application. */
export function Onboarding() {
  const { t } = useTranslation();
  const wizard = useApplicationWizard();

  return (
    <ApplicationWizard
      wizard={wizard}
      title={t('driver.application.title')}
      onSubmit={wizard.submitForm}
    />
  );
}

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/toasts';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { useAppClient } from '../../../hooks/AppClientContext';
import { useAppState } from '../../../hooks/useAppState';
import type { ScreenProps } from '../../../navigation/types';
import { RejectionNotice } from '../RejectionNotice';
import { ApplicationWizard } from './ApplicationWizard';
import { useApplicationWizard } from './useApplicationWizard';

/** Changes a submitted application: after a rejection, or for a new vehicle or document. */
export function DriverApplicationScreen({ navigation }: ScreenProps<'DriverApplication'>) {
  const { t } = useTranslation();
  const { store } = useAppClient();
  const profile = useAppState((state) => state.driverProfile);
  const wizard = useApplicationWizard();
  const [isConfirming, setIsConfirming] = useState(false);
  const isApproved = profile?.approval === 'approved';
  const warning = t('driver.application.reapproval');

  // Leaving the screen discards the draft. A process that is killed runs no cleanup, so it keeps it.
  useEffect(() => () => store.setState({ applicationDraft: null }), [store]);

  useEffect(() => {
    if (!wizard.isSubmitted) return;
    showToast(t('driver.application.submitted'));
    navigation.popToTop();
  }, [wizard.isSubmitted, navigation, t]);

  function handleSubmit() {
    if (!wizard.hasChanges && profile?.approval !== 'rejected') navigation.goBack();
    else if (isApproved) setIsConfirming(true);
    else wizard.submitForm();
  }

  return (
    <>
      <ApplicationWizard
        wizard={wizard}
        title={t('driver.application.editTitle')}
        notice={
          isApproved && wizard.stepIndex === 0 ? <Notice message={warning} /> : <RejectionNotice />
        }
        onSubmit={handleSubmit}
      />
      <UnsavedChangesGuard hasChanges={wizard.hasChanges} />
      {isConfirming && (
        <ConfirmDialog
          icon="account-clock-outline"
          title={t('account.reapproval.title')}
          message={warning}
          confirmLabel={t('account.reapproval.confirm')}
          onConfirm={wizard.submitForm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

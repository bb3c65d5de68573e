import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackButton } from '../../../hooks/useBackButton';
import { spacing } from '../../../themes';
import { DocumentFields } from './DocumentFields';
import { PhotoTile } from './PhotoTile';
import { APPLICATION_STEPS, type ApplicationWizardState } from './useApplicationWizard';
import { usePhotoField } from './usePhotoField';
import { VehicleFields } from './VehicleFields';

interface WizardHeaderProps {
  wizard: ApplicationWizardState;
  title: string;
}

/** Its back button, and Android's, show the previous step before they leave the screen. */
function WizardHeader({ wizard: { stepIndex, showPreviousStep }, title }: WizardHeaderProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const canGoBack = useNavigation().canGoBack();
  const hasPreviousStep = stepIndex > 0;
  const stepCount = APPLICATION_STEPS.length;
  const progressText = t('driver.application.progress', { number: stepIndex + 1, stepCount });
  useAnnouncement(progressText);
  useBackButton(showPreviousStep, isFocused && hasPreviousStep);

  return (
    <>
      <TopBar
        title={title}
        leading={hasPreviousStep || canGoBack ? 'back' : 'menu'}
        onLeadingPress={hasPreviousStep ? showPreviousStep : undefined}
      />
      <Row style={styles.progress}>
        <View style={styles.progressBar}>
          <ProgressBar label={progressText} fraction={(stepIndex + 1) / stepCount} />
        </View>
        <AppText aria-hidden variant="overline" color="onSurfaceVariant">
          {progressText}
        </AppText>
      </Row>
    </>
  );
}

interface ApplicationWizardProps extends WizardHeaderProps {
  /** Shown above the fields of the current step. */
  notice?: ReactNode;
  onSubmit: () => unknown;
}

export function ApplicationWizard({ wizard, title, notice, onSubmit }: ApplicationWizardProps) {
  const { t } = useTranslation();
  const { form, step, showNextStep } = wizard;
  // The uploads live here so that they continue while another step is shown.
  const photoFields = [
    usePhotoField(form, 'face'),
    usePhotoField(form, 'licence'),
    usePhotoField(form, 'vehicle'),
  ];

  const footer =
    step === 'photos' ? (
      <Button
        label={t('driver.application.submit')}
        isDisabled={photoFields.some(({ upload }) => upload.isUploading)}
        isLoading={wizard.isSubmitting}
        onPress={onSubmit}
      />
    ) : (
      <Button label={t('common.continue')} onPress={showNextStep} />
    );

  return (
    // The key starts each step scrolled to the top.
    <Screen key={step} header={<WizardHeader wizard={wizard} title={title} />} footer={footer}>
      <View style={styles.heading}>
        <AppText variant="heading">{t(`driver.application.${step}.title`)}</AppText>
        <AppText color="onSurfaceVariant">{t(`driver.application.${step}.description`)}</AppText>
      </View>
      {notice}
      {step === 'documents' && <DocumentFields form={form} onSubmit={showNextStep} />}
      {step === 'vehicle' && <VehicleFields form={form} onSubmit={showNextStep} />}
      {step === 'photos' &&
        photoFields.map((field) => <PhotoTile key={field.kind} field={field} />)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.screen, paddingVertical: spacing.tiny },
  progressBar: { flex: 1 },
  heading: { gap: 2, paddingVertical: spacing.tiny },
});

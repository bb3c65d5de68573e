import { useEffect, useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import { hasErrorCode } from '../../../api/apiError';
import { useAppClient } from '../../../hooks/AppClientContext';
import { useFormSubmission, useSchemaForm } from '../../../hooks/useSchemaForm';
import { applicationDraftSchema, type ApplicationDraft } from '../../../store/applicationDraft';
import type { AppState } from '../../../store/appStore';
import {
  applicationFormSchema,
  getApplicationValues,
  type ApplicationValues,
} from './applicationValues';

export const APPLICATION_STEPS = applicationDraftSchema.shape.step.options;

const FIELDS_BY_STEP: Record<ApplicationDraft['step'], FieldPath<ApplicationValues>[]> = {
  documents: ['cpf', 'licenceNumber'],
  vehicle: ['vehicle.make', 'vehicle.model', 'vehicle.colour', 'vehicle.year', 'vehicle.plate'],
  photos: ['facePhotoId', 'licencePhotoId', 'vehiclePhotoId'],
};

/** Resumes the stored draft, unless the profile has changed since it was written. */
function selectInitialDraft({ applicationDraft, driverProfile }: AppState) {
  const profileVersion = driverProfile?.version ?? null;
  if (applicationDraft?.profileVersion === profileVersion) {
    return { ...applicationDraft, isResumed: true };
  }
  const values = getApplicationValues(driverProfile);
  return { profileVersion, step: 'documents' as const, values, isResumed: false };
}

/** Stores a draft on each change, because Android can end the app while the camera is in front. */
export function useApplicationWizard() {
  const { store, submitDriverApplication } = useAppClient();
  const [initialDraft] = useState(() => selectInitialDraft(store.getState()));
  const [step, setStep] = useState(initialDraft.step);
  const form = useSchemaForm(applicationFormSchema, initialDraft.values);
  const { isDirty, isSubmitSuccessful } = form.formState;
  const hasChanges = (isDirty || initialDraft.isResumed) && !isSubmitSuccessful;
  const stepIndex = APPLICATION_STEPS.indexOf(step);

  useEffect(() => {
    function saveDraft() {
      const values = applicationDraftSchema.shape.values.parse(form.getValues());
      const draft = { profileVersion: initialDraft.profileVersion, step, values };
      store.setState({ applicationDraft: hasChanges ? draft : null });
    }
    saveDraft();
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [form, store, initialDraft, step, hasChanges]);

  const { submitForm, isSubmitting } = useFormSubmission(
    form,
    async ({ photoUrls, ...application }) => {
      await submitDriverApplication(application).catch((error) => {
        if (hasErrorCode(error, 'CPF_IN_USE')) setStep('documents');
        if (hasErrorCode(error, 'PLATE_IN_USE')) setStep('vehicle');
        throw error;
      });
      store.setState({ applicationDraft: null });
    },
    { CPF_IN_USE: 'cpf', PLATE_IN_USE: 'vehicle.plate' },
  );

  async function showNextStep() {
    const isValid = await form.trigger(FIELDS_BY_STEP[step], { shouldFocus: true });
    if (isValid) setStep(APPLICATION_STEPS[stepIndex + 1] ?? step);
  }

  return {
    form,
    step,
    stepIndex,
    hasChanges,
    isSubmitting,
    isSubmitted: isSubmitSuccessful,
    showNextStep,
    showPreviousStep: () => setStep(APPLICATION_STEPS[stepIndex - 1] ?? step),
    submitForm,
  };
}

export type ApplicationWizardState = ReturnType<typeof useApplicationWizard>;

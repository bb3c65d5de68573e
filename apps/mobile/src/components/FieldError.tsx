import { translateFieldError } from '@pertinho/shared';
import type { FieldError as FormFieldError } from 'react-hook-form';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SERVER_ERROR_TYPE } from '../hooks/useSchemaForm';
import { getLanguage } from '../translations';
import { AppText } from './AppText';

function getFieldErrorMessage({ type, message = '' }: FormFieldError): string {
  return type === SERVER_ERROR_TYPE ? message : translateFieldError(message, getLanguage());
}

export function FieldError({ error }: { error: FormFieldError | undefined }) {
  const message = error && getFieldErrorMessage(error);
  useAnnouncement(message);
  if (!message) return null;

  return (
    <AppText role="alert" variant="captionStrong" color="error">
      {message}
    </AppText>
  );
}

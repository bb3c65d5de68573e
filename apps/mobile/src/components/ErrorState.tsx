import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode } from '../api/apiError';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={hasErrorCode(error, 'NETWORK_ERROR') ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

import { apiRoutes } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toasts';
import { useApiMutation } from '../../../hooks/apiHooks';

/** Returns a function that closes the alert and leaves its screen. */
export function useMarkHandled(alertId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useApiMutation(apiRoutes.markAlertHandled, {
    invalidates: [apiRoutes.listAlerts, apiRoutes.getAlert],
    onSuccess: () => showToast(t('operator.alerts.handledToast')),
  });

  // A callback passed here is skipped once the screen has unmounted.
  return () =>
    mutation.mutateAsync({ params: { alertId } }, { onSuccess: () => navigation.goBack() });
}

import { apiRoutes } from '@pertinho/shared';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode } from '../../api/apiError';
import { invalidateRoutes } from '../../api/queryClient';
import { showToast } from '../../components/toasts';
import { useAppClient } from '../../hooks/AppClientContext';
import { useFormSubmission, useSchemaForm } from '../../hooks/useSchemaForm';
import { selectHasPendingCommands } from '../../store/rideSelectors';

/** A failed submission keeps the stars and the comment, so that it can be repeated. */
export function useRatingForm(rideId: string, onRated: () => void) {
  const { t } = useTranslation();
  const { store, queryClient, callRoute, reconnect } = useAppClient();
  const form = useSchemaForm(apiRoutes.submitRating.body, { stars: 0, comment: '' });
  const [stars, comment] = useWatch({ control: form.control, name: ['stars', 'comment'] });

  const submission = useFormSubmission(form, async (body) => {
    // The server refuses a rating until it has received the queued Finish.
    if (selectHasPendingCommands(store.getState())) await reconnect();
    try {
      await callRoute(apiRoutes.submitRating, { params: { rideId }, body });
      showToast(t('history.rating.submitted'));
    } catch (error) {
      if (!hasErrorCode(error, 'RIDE_ALREADY_RATED')) throw error;
      showToast(getErrorMessage(error), 'info');
    }
    invalidateRoutes(queryClient, [apiRoutes.listHistory, apiRoutes.getRideDetails]);
    onRated();
  });

  return { form, stars, hasComment: Boolean(comment?.trim()), ...submission };
}

export type RatingForm = ReturnType<typeof useRatingForm>;

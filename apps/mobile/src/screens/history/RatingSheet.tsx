import type { Ride } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../components/ModalSheet';
import { RatingFields, SubmitRatingButton } from './RatingFields';
import { useRatingForm } from './useRatingForm';

export function RatingSheet({ ride, onClose }: { ride: Ride; onClose: () => void }) {
  const { t } = useTranslation();
  const rating = useRatingForm(ride.id, onClose);

  return (
    <ModalSheet
      title={t('history.rating.title')}
      hasUnsavedInput={rating.hasComment}
      footer={<SubmitRatingButton rating={rating} />}
      onClose={onClose}
    >
      <RatingFields ride={ride} rating={rating} />
    </ModalSheet>
  );
}

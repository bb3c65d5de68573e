import type { RideReview } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';

/** Unlike the parties, an operator sees every reason and the comment. */
export function CancellationNotice({ review: { ride, cancelComment } }: { review: RideReview }) {
  const { t } = useTranslation();
  const { cancelledBy, cancelReason } = ride;
  if (!cancelledBy) return null;

  const isSystemReason = cancelReason === 'operatorDecision' || cancelReason === 'accountSuspended';
  const presetReason = isSystemReason
    ? t(`operator.rides.systemReason.${cancelReason}`)
    : cancelReason && t(`ride.cancelReason.${cancelReason}`);
  const reason = cancelComment || presetReason;

  return (
    <Notice
      icon="close-circle-outline"
      title={t(`ride.ended.${cancelledBy}`)}
      message={reason ? t('operator.rides.reason', { reason }) : t('operator.rides.noReason')}
    />
  );
}

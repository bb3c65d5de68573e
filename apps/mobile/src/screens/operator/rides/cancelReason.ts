import type { RideReview } from '@pertinho/shared';
import { i18n } from '../../../translations';

/** Unlike the parties, an operator sees every reason and the comment. */
export function formatCancelReason({ ride: { cancelReason }, cancelComment }: RideReview): string {
  const isSystemReason = cancelReason === 'operatorDecision' || cancelReason === 'accountSuspended';
  const presetReason = isSystemReason
    ? i18n.t(`operator.rides.systemReason.${cancelReason}`)
    : cancelReason && i18n.t(`ride.cancelReason.${cancelReason}`);
  const reason = cancelComment || presetReason;
  return reason ? i18n.t('operator.rides.reason', { reason }) : i18n.t('operator.rides.noReason');
}

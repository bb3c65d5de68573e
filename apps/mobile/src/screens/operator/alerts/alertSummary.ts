import type { Alert } from '@pertinho/shared';
import { formatPartyName } from '../../../formatting/names';
import { i18n } from '../../../translations';

/** Returns who did what, such as "Mariana pediu socorro". */
export function formatAlertSummary({ kind, ride, raisedBy, rating }: Alert): string {
  const name = formatPartyName(ride[raisedBy]?.name ?? null);
  if (kind === 'cancelledBeforeQueuedStart' && ride.cancelledBy === 'system') {
    return i18n.t('operator.alerts.summary.startedCancelledRide', { name });
  }
  return i18n.t(`operator.alerts.summary.${kind}`, { name, stars: rating?.stars });
}

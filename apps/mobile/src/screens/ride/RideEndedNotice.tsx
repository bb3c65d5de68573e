import type { Ride } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useUser } from '../../hooks/UserContext';

// The others say nothing useful, or could provoke a person who is still within reach.
const SHOWN_REASONS = [
  'driverLate',
  'changedPlans',
  'wrongPickup',
  'unreachable',
  'passengerNoShow',
  'vehicleProblem',
] as const;

/** Says who cancelled `ride` and why. Renders nothing for a ride that was not cancelled. */
export function RideEndedNotice({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { role } = useUser();
  if (!ride.cancelledBy) return null;

  const reason = SHOWN_REASONS.find((shownReason) => shownReason === ride.cancelReason);
  const reasonText = reason
    ? t('ride.ended.reason', { reason: t(`ride.cancelReason.${reason}`) })
    : '';
  return (
    <Notice
      icon="close-circle-outline"
      title={t(`ride.ended.${ride.cancelledBy === role ? 'own' : ride.cancelledBy}`)}
      message={`${reasonText}\n${t('ride.ended.noCharge')}`.trim()}
    />
  );
}

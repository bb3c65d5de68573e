import { CANCEL_REASONS_BY_ROLE, NO_SHOW_DELAY_MS, type Ride } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../components/ReasonSheet';
import { formatCountdown } from '../../formatting/quantities';
import { useAppClient } from '../../hooks/AppClientContext';
import { useNowMs } from '../../hooks/useNowMs';
import { usePartyRole } from '../../hooks/UserContext';

export function CancelRideSheet({ ride, onClose }: { ride: Ride; onClose: () => void }) {
  const { t } = useTranslation();
  const { sendRideCommand } = useAppClient();
  const nowMs = useNowMs();
  const role = usePartyRole();

  const isWaitingAtPickup = role === 'driver' && ride.status === 'driver_arrived';
  const noShowWaitS = ((ride.arrivedAtMs ?? nowMs) + NO_SHOW_DELAY_MS - nowMs) / 1000;
  const reasons = CANCEL_REASONS_BY_ROLE[role]
    .filter((reason) => reason !== 'passengerNoShow' || (isWaitingAtPickup && noShowWaitS <= 0))
    .map((value) => ({ value, label: t(`ride.cancelReason.${value}`) }));

  function getMessage() {
    if (isWaitingAtPickup && noShowWaitS > 0) {
      return t('ride.cancel.noShowWait', { countdown: formatCountdown(noShowWaitS) });
    }
    return t(
      ride.status === 'in_progress' ? 'ride.cancel.messageAfterStart' : 'ride.cancel.message',
    );
  }

  return (
    <ReasonSheet
      title={t('ride.cancel.title')}
      message={getMessage()}
      reasons={reasons}
      submitLabel={t('ride.cancel.submit')}
      onSubmit={({ reason, comment }) => sendRideCommand({ type: 'cancel', reason, comment })}
      onClose={onClose}
    />
  );
}

import type { Ride, RideStatus } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppClient } from '../../hooks/AppClientContext';
import { CancelRideSheet } from '../ride/CancelRideSheet';
import { ActionTile } from './ActionTile';

/** Cancels freely before arrival and with a reason after it. Once started, it ends a paid ride. */
export function CancelRideAction({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const { sendRideCommand } = useAppClient();
  // A change of status closes the prompt, because it changes what confirming would do.
  const [promptStatus, setPromptStatus] = useState<RideStatus | null>(null);
  const closePrompt = () => setPromptStatus(null);
  const hasStarted = ride.status === 'in_progress';

  function renderPrompt() {
    if (ride.status === 'driver_arrived') {
      return <CancelRideSheet ride={ride} onClose={closePrompt} />;
    }
    return (
      <ConfirmDialog
        title={t(hasStarted ? 'passenger.live.endTitle' : 'ride.cancel.title')}
        message={t(hasStarted ? 'passenger.live.endMessage' : 'ride.cancel.message')}
        confirmLabel={t(hasStarted ? 'passenger.live.endConfirm' : 'ride.cancel.submit')}
        cancelLabel={t('ride.cancel.keep')}
        isDestructive
        onConfirm={() => sendRideCommand({ type: 'cancel' })}
        onClose={closePrompt}
      />
    );
  }

  return (
    <>
      <ActionTile
        icon="close"
        label={t(hasStarted ? 'passenger.live.end' : 'passenger.live.cancel')}
        color="error"
        onPress={() => setPromptStatus(ride.status)}
      />
      {promptStatus === ride.status && renderPrompt()}
    </>
  );
}

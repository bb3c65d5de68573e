import type { Ride } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { PAYMENT_METHOD_ICONS } from '../../components/rideIcons';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { formatPartyName } from '../../formatting/names';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAppState } from '../../hooks/useAppState';
import { getAmountDueCents } from '../../store/rideSelectors';
import { selectIsDisconnected } from '../../store/statusSelectors';
import { AmountCard } from '../history/AmountCard';
import { RideRouteCard } from '../history/RideRouteCard';
import { EmergencyButton } from '../ride/EmergencyButton';
import { useIsInputLocked } from './useIsInputLocked';

function AmountDueCard({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const isDisconnected = useAppState(selectIsDisconnected);
  const method = t(`common.paymentMethod.${ride.paymentMethod}`);
  const estimateNote = t(isDisconnected ? 'driver.payment.estimate' : 'driver.payment.calculating');

  return (
    <AmountCard
      title={t('driver.payment.title', { name: formatPartyName(ride.passenger.name) })}
      amountCents={getAmountDueCents(ride)}
      icon={PAYMENT_METHOD_ICONS[ride.paymentMethod]}
      description={`${method} · ${t(`driver.payment.instruction.${ride.paymentMethod}`)}`}
      note={ride.finalFareCents === null ? estimateNote : undefined}
    />
  );
}

interface PaymentCollectionProps {
  ride: Ride;
  wasEndedByOthers: boolean;
}

/** The screen of a completed ride until its driver closes it, paid or not. */
export function PaymentCollection({ ride, wasEndedByOthers }: PaymentCollectionProps) {
  const { t } = useTranslation();
  const { sendRideCommand } = useAppClient();
  const [isConfirmingUnpaid, setIsConfirmingUnpaid] = useState(false);
  // The tap records the amount on the screen, so a new amount locks the buttons again.
  const isLocked = useIsInputLocked(String(getAmountDueCents(ride)));

  const buttons = (
    <>
      <Button
        size="large"
        label={t('driver.payment.received')}
        isDisabled={isLocked}
        onPress={() => sendRideCommand({ type: 'confirmPayment' })}
      />
      <Button
        variant="dangerText"
        label={t('driver.payment.notPaid')}
        onPress={() => setIsConfirmingUnpaid(true)}
      />
    </>
  );

  return (
    <Screen
      header={
        <TopBar
          variant="gradient"
          leading="menu"
          trailing={<EmergencyButton ride={ride} isCompact />}
        />
      }
      footer={buttons}
    >
      {wasEndedByOthers && <Notice message={t('driver.payment.endedByOthers')} />}
      <AmountDueCard ride={ride} />
      <RideRouteCard ride={ride} />
      {isConfirmingUnpaid && (
        <ConfirmDialog
          icon="cash-remove"
          title={t('driver.payment.notPaidTitle')}
          message={t('driver.payment.notPaidMessage')}
          confirmLabel={t('driver.payment.notPaidConfirm')}
          cancelLabel={t('common.back')}
          isDestructive
          onConfirm={() => sendRideCommand({ type: 'reportUnpaid' })}
          onClose={() => setIsConfirmingUnpaid(false)}
        />
      )}
    </Screen>
  );
}

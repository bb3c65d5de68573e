import { canRateRide, formatCents, type Ride } from '@pertinho/shared';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { DiscardDialog } from '../../components/DiscardDialog';
import { PAYMENT_METHOD_ICONS } from '../../components/rideIcons';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppClient } from '../../hooks/AppClientContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useUser } from '../../hooks/UserContext';
import { getAmountDueCents } from '../../store/rideSelectors';
import { EmergencyButton } from '../ride/EmergencyButton';
import { AmountCard } from './AmountCard';
import { getDifferingCollectedCents, getPaymentState } from './endedRide';
import { RatingFields, SubmitRatingButton } from './RatingFields';
import { RideRouteCard } from './RideRouteCard';
import { useRatingForm } from './useRatingForm';

// In a shorter window, a route card above the stars would push them out of view.
const MIN_HEIGHT_FOR_ROUTE_FIRST = 740;

function FareCard({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const collectedCents = getDifferingCollectedCents(ride);
  const paymentText =
    useUser().role === 'passenger'
      ? t('history.summary.payDriver')
      : t(`history.payment.${getPaymentState(ride)}`);

  function getNote() {
    if (ride.finalFareCents === null) return t('history.summary.estimateHint');
    if (collectedCents === null) return undefined;
    return t('history.payment.collected', { amount: formatCents(collectedCents) });
  }

  return (
    <AmountCard
      title={t('history.summary.completed')}
      amountCents={getAmountDueCents(ride)}
      icon={PAYMENT_METHOD_ICONS[ride.paymentMethod]}
      description={`${t(`common.paymentMethod.${ride.paymentMethod}`)} · ${paymentText}`}
      note={getNote()}
    />
  );
}

/** The summary and rating screen of the ride that has just been completed, for either party. */
export function RideSummary({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const user = useUser();
  const { dismissRide, getNowMs } = useAppClient();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const rating = useRatingForm(ride.id, dismissRide);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = rating.hasComment ? () => setIsConfirmingDiscard(true) : dismissRide;
  const canRate = user.status === 'active' && canRateRide(ride, getNowMs());
  const isRouteFirst = height / fontScale >= MIN_HEIGHT_FOR_ROUTE_FIRST;
  useBackButton(requestClose, useIsFocused());

  const footer = canRate ? (
    <>
      <SubmitRatingButton rating={rating} />
      {!isKeyboardVisible && (
        <Button variant="text" label={t('common.notNow')} onPress={requestClose} />
      )}
    </>
  ) : (
    <Button label={t('common.continue')} onPress={dismissRide} />
  );

  return (
    <Screen
      header={
        <TopBar
          variant="gradient"
          leading="close"
          onLeadingPress={requestClose}
          trailing={<EmergencyButton ride={ride} isCompact />}
        />
      }
      footer={footer}
    >
      <FareCard ride={ride} />
      {isRouteFirst && <RideRouteCard ride={ride} />}
      {canRate && <RatingFields ride={ride} rating={rating} />}
      {!isRouteFirst && <RideRouteCard ride={ride} />}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={dismissRide} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Screen>
  );
}

import type { Offer } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MapSheet } from '../../components/MapSheet';
import { Overlay } from '../../components/Overlay';
import { RouteEndpoints } from '../../components/RouteEndpoints';
import { Row } from '../../components/Row';
import { formatDistance, formatDuration, preventUnitWrapping } from '../../formatting/quantities';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAppState } from '../../hooks/useAppState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { RouteMap } from '../../map/RouteMap';
import { colors } from '../../themes';
import { OfferHeader } from './OfferHeader';
import { useIsInputLocked } from './useIsInputLocked';

function formatLeg(distanceM: number, durationS: number) {
  // The duration ends the line, where large text would wrap between the figure and its unit.
  const duration = preventUnitWrapping(formatDuration(durationS));
  return { distance: formatDistance(distanceM), duration };
}

function OfferRouteCard({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const pickupLeg = formatLeg(offer.pickupDistanceM, offer.pickupEtaS);
  const destinationLeg = formatLeg(offer.distanceM, offer.durationS);

  return (
    <Card>
      <RouteEndpoints
        pickup={offer.pickup.label}
        pickupDetail={t('driver.offer.pickupDetail', pickupLeg)}
        destination={offer.destination.label}
        destinationDetail={t('driver.offer.destinationDetail', destinationLeg)}
      />
    </Card>
  );
}

function IncomingOffer({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { respondToOffer } = useAppClient();
  const [sheetHeight, setSheetHeight] = useState(0);
  const offerId = offer.id;
  const acceptance = useAsyncAction(() => respondToOffer({ offerId, response: 'accepted' }));
  const refusal = useAsyncAction(() => respondToOffer({ offerId, response: 'declined' }));
  const canRespond = !useIsInputLocked(offerId) && !acceptance.isRunning && !refusal.isRunning;

  function handleDismiss() {
    if (canRespond) refusal.runAction();
  }

  const buttons = (
    <Row gap={10}>
      <Button
        variant="secondary"
        size="large"
        label={t('driver.offer.decline')}
        isDisabled={!canRespond}
        isLoading={refusal.isRunning}
        style={styles.decline}
        onPress={refusal.runAction}
      />
      <Button
        size="large"
        label={t('driver.offer.accept')}
        isDisabled={!canRespond}
        isLoading={acceptance.isRunning}
        style={styles.accept}
        onPress={acceptance.runAction}
      />
    </Row>
  );

  return (
    <Overlay label={t('driver.offer.title')} onDismiss={handleDismiss}>
      <View style={styles.screen}>
        <RouteMap
          pickup={offer.pickup}
          destination={offer.destination}
          polyline={offer.polyline}
          destinationLabel={t('common.destination')}
          insets={{ top: insets.top, bottom: sheetHeight }}
        />
        <MapSheet footer={buttons} onHeightChange={setSheetHeight}>
          <OfferHeader offer={offer} />
          <OfferRouteCard offer={offer} />
        </MapSheet>
      </View>
    </Overlay>
  );
}

/** Shows the pending offer above every screen and sheet, which keep their state underneath. */
export function OfferOverlay() {
  const offer = useAppState((state) => state.offer);
  return offer && <IncomingOffer key={offer.id} offer={offer} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  decline: { flexGrow: 1 },
  accept: { flexGrow: 8 },
});

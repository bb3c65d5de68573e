import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { MapSheet } from '../../components/MapSheet';
import { Row } from '../../components/Row';
import { TopBar } from '../../components/TopBar';
import { useAppClient } from '../../hooks/AppClientContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useMapInsets } from '../../hooks/useMapInsets';
import { RouteMap } from '../../map/RouteMap';
import { EmergencyButton } from '../ride/EmergencyButton';
import { RideEndedNotice } from '../ride/RideEndedNotice';
import { RequestSummary, type RequestedRideProps } from './RequestSummary';
import { useContinueBooking } from './useContinueBooking';
import { useQuote } from './useQuote';

/** A ride that found no driver, or that someone else cancelled. It is quoted again at once. */
export function UnservedRide({ ride, ...endpoints }: RequestedRideProps) {
  const { t } = useTranslation();
  const { dismissRide } = useAppClient();
  const continueBooking = useContinueBooking();
  const { insets, setSheetHeight } = useMapInsets();
  const { quote, canRequest, requestRide } = useQuote(endpoints);
  const option = quote?.options.find(({ category }) => category === ride.category);
  useBackButton(dismissRide, useIsFocused());

  function openQuote() {
    continueBooking(endpoints);
    dismissRide();
  }

  const footer = (
    <>
      <Button
        label={t('passenger.unserved.requestAgain')}
        isDisabled={!option || !canRequest}
        onPress={() => quote && requestRide(quote.id, ride.category, ride.paymentMethod)}
      />
      <Button label={t('passenger.unserved.change')} variant="text" onPress={openQuote} />
    </>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <RouteMap {...endpoints} polyline={quote?.polyline} insets={insets} />
      <TopBar
        variant="floating"
        leading="close"
        onLeadingPress={dismissRide}
        // The passenger may still be with the driver who cancelled.
        trailing={ride.arrivedAtMs !== null && <EmergencyButton ride={ride} />}
      />
      <MapSheet footer={footer} onHeightChange={setSheetHeight}>
        {ride.status === 'no_driver' ? (
          <Row>
            <IconTile icon="car-off" tone="warning" size={52} />
            <AppText variant="titleLarge" role="alert" style={styles.title}>
              {t('passenger.unserved.noDriver')}
            </AppText>
          </Row>
        ) : (
          <RideEndedNotice ride={ride} />
        )}
        <RequestSummary ride={ride} fareCents={option?.estimatedFareCents} />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });

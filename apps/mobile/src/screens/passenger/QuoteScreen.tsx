import { isInsideCity } from '@pertinho/shared';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { isRefusal } from '../../api/apiError';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { MapSheet } from '../../components/MapSheet';
import { TopBar } from '../../components/TopBar';
import { useAppState } from '../../hooks/useAppState';
import { useMapInsets } from '../../hooks/useMapInsets';
import { useUserCity } from '../../hooks/useUserCity';
import { HomeMap } from '../../map/HomeMap';
import { RouteMap } from '../../map/RouteMap';
import type { ScreenProps } from '../../navigation/types';
import { selectHasActiveRide } from '../../store/rideSelectors';
import { sizes } from '../../themes';
import { QuoteSheet } from './QuoteSheet';
import { useQuote } from './useQuote';

const MIN_LABELLED_MAP_HEIGHT = 200;

export function QuoteScreen({ navigation, route: { params: draft } }: ScreenProps<'Quote'>) {
  const { t } = useTranslation();
  const city = useUserCity();
  const { insets, setSheetHeight } = useMapInsets();
  // On a small phone the route needs the whole map, so it passes beside the back button.
  const isMapSmall =
    useWindowDimensions().height - insets.top - insets.bottom < MIN_LABELLED_MAP_HEIGHT;
  const { quote, error, reloadQuote, canRequest, requestRide } = useQuote(draft);
  const hasActiveRide = useAppState(selectHasActiveRide);
  const changeAddresses = () => navigation.popTo('AddressSearch', draft);

  // It follows the store, because a request whose response was lost also creates the ride.
  useEffect(() => {
    if (hasActiveRide) navigation.popTo('Home');
  }, [hasActiveRide, navigation]);

  function renderMissingQuote() {
    if (!error) return <LoadingState message={t('passenger.quote.loading')} />;
    if (!isRefusal(error)) return <ErrorState error={error} onRetry={reloadQuote} />;
    return (
      <EmptyState
        icon="map-marker-alert-outline"
        tone="warning"
        title={error.message}
        message={t('passenger.quote.refusalHint', { city: city.name })}
        action={{ label: t('passenger.quote.changeAddresses'), onPress: changeAddresses }}
      />
    );
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {isInsideCity(city, draft.pickup) && isInsideCity(city, draft.destination) ? (
        <RouteMap
          {...draft}
          polyline={quote?.polyline}
          destinationLabel={isMapSmall ? undefined : draft.destination.label}
          insets={isMapSmall ? { ...insets, top: insets.top - sizes.topBar } : insets}
        />
      ) : (
        <HomeMap defaultCenter={city.center} ownPosition={null} insets={insets} />
      )}
      <TopBar variant="floating" />
      {quote ? (
        <QuoteSheet
          quote={quote}
          canRequest={canRequest}
          onRequest={requestRide}
          onChangeAddresses={changeAddresses}
          onHeightChange={setSheetHeight}
        />
      ) : (
        <MapSheet onHeightChange={setSheetHeight}>{renderMissingQuote()}</MapSheet>
      )}
    </View>
  );
}

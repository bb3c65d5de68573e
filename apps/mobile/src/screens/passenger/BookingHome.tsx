import { getFirstName, isInsideCity } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MapSheet } from '../../components/MapSheet';
import { Notice } from '../../components/Notice';
import { ProfileButton } from '../../components/ProfileButton';
import { TopBar } from '../../components/TopBar';
import { formatTime } from '../../formatting/dates';
import { formatCity } from '../../formatting/names';
import { useAppState } from '../../hooks/useAppState';
import { useNowMs } from '../../hooks/useNowMs';
import { useUser } from '../../hooks/UserContext';
import { useUserCity } from '../../hooks/useUserCity';
import { HomeMap } from '../../map/HomeMap';
import { useOwnPosition } from '../../map/useOwnPosition';
import { selectHasPendingCommands } from '../../store/rideSelectors';
import { selectIsDisconnected } from '../../store/statusSelectors';
import { colors, radii, sizes } from '../../themes';
import { EmergencyNotice } from '../ride/EmergencyNotice';
import { getAutomaticPickup } from './bookingDraft';
import { LocationNotice } from './LocationNotice';
import { RecentDestinations } from './RecentDestinations';
import { useContinueBooking } from './useContinueBooking';
import { useNearbyVehicles } from './useNearbyVehicles';

const GREETING_REFRESH_INTERVAL_MS = 60_000;
const RECENT_DESTINATION_COUNT = 2;

/** `time` is `HH:MM` on a 24-hour clock. */
function getDayPeriod(time: string) {
  if (time < '05:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function BookingHome() {
  const { t } = useTranslation();
  const { name } = useUser();
  const city = useUserCity();
  const continueBooking = useContinueBooking();
  const [sheetHeight, setSheetHeight] = useState(0);
  const ownPosition = useOwnPosition();
  const nearbyVehicles = useNearbyVehicles(
    ownPosition && isInsideCity(city, ownPosition) ? ownPosition : city.center,
  );
  const isCancellationQueued = useAppState(
    (state) => selectHasPendingCommands(state) && selectIsDisconnected(state),
  );
  const dayPeriod = getDayPeriod(formatTime(useNowMs(GREETING_REFRESH_INTERVAL_MS), city.timeZone));
  const pickup = getAutomaticPickup(ownPosition);

  return (
    <View style={styles.fill}>
      <TopBar
        variant="gradient"
        leading="menu"
        subtitle={formatCity(city)}
        trailing={<ProfileButton />}
      />
      <View style={styles.fill}>
        <HomeMap
          defaultCenter={city.center}
          ownPosition={ownPosition}
          nearbyVehicles={nearbyVehicles}
          insets={{ top: 0, bottom: sheetHeight }}
        />
      </View>
      <MapSheet onHeightChange={setSheetHeight}>
        <AppText variant="heading">
          {t(`passenger.home.${dayPeriod}`, { name: getFirstName(name) })}
        </AppText>
        <Card style={styles.searchField} onPress={() => continueBooking({ pickup })}>
          <Icon name="magnify" color="primary" />
          <AppText variant="title">{t('passenger.home.whereTo')}</AppText>
        </Card>
        <EmergencyNotice />
        {isCancellationQueued && (
          <Notice icon="clock-outline" message={t('passenger.home.cancellationQueued')} />
        )}
        <LocationNotice />
        <RecentDestinations
          maxCount={RECENT_DESTINATION_COUNT}
          onSelect={(destination) => continueBooking({ pickup, destination })}
        />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchField: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderColor: colors.primary,
  },
});

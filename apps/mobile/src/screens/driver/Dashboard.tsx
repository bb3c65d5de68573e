import type { DriverProfile } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapSheet } from '../../components/MapSheet';
import { Notice } from '../../components/Notice';
import { useUserCity } from '../../hooks/useUserCity';
import { HomeMap } from '../../map/HomeMap';
import { useOwnPosition } from '../../map/useOwnPosition';
import { EmergencyNotice } from '../ride/EmergencyNotice';
import { AvailabilityCard } from './AvailabilityCard';
import { DeliveryNotice } from './DeliveryNotice';
import { DriverTopBar } from './DriverTopBar';
import { NotificationWarning } from './NotificationWarning';
import { TodayFigures } from './TodayFigures';

/** The home screen of an approved driver who has no ride. */
export function Dashboard({ profile }: { profile: DriverProfile }) {
  const { t } = useTranslation();
  const city = useUserCity();
  const ownPosition = useOwnPosition();
  const [sheetHeight, setSheetHeight] = useState(0);

  return (
    <View style={styles.fill}>
      <DriverTopBar />
      <View style={styles.fill}>
        <HomeMap
          defaultCenter={city.center}
          ownPosition={ownPosition}
          ownCategory={profile.vehicle.category}
          insets={{ top: 0, bottom: sheetHeight }}
        />
      </View>
      <MapSheet onHeightChange={setSheetHeight}>
        <EmergencyNotice />
        <AvailabilityCard />
        {profile.offlineReason === 'offersExpired' && (
          <Notice icon="timer-off-outline" message={t('driver.availability.offersExpired')} />
        )}
        <DeliveryNotice />
        <NotificationWarning />
        <TodayFigures />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

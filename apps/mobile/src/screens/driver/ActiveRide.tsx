import { getCurrentLeg } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapSheet } from '../../components/MapSheet';
import { TopBar } from '../../components/TopBar';
import { formatPartyName } from '../../formatting/names';
import { useAppState } from '../../hooks/useAppState';
import { useMapInsets } from '../../hooks/useMapInsets';
import { DriverRideMap } from '../../map/DriverRideMap';
import { selectRoute, selectTracking } from '../../store/rideSelectors';
import { EmergencyButton } from '../ride/EmergencyButton';
import { ActiveRideActions, type ActiveRideProps } from './ActiveRideActions';
import { ActiveRideStatus } from './ActiveRideStatus';
import { DeliveryNotice } from './DeliveryNotice';
import { PassengerCard } from './PassengerCard';

export function ActiveRide({ ride, status }: ActiveRideProps) {
  const { t } = useTranslation();
  const route = useAppState(selectRoute);
  const tracking = useAppState(selectTracking);
  const { insets, setSheetHeight } = useMapInsets();
  const leg = getCurrentLeg(status);
  const target = leg && ride[leg];
  if (!target) throw new Error(`Ride ${ride.id} has no target address in status ${status}`);

  return (
    <View style={StyleSheet.absoluteFill}>
      <DriverRideMap
        category={ride.category}
        leg={leg}
        target={target}
        route={route}
        update={tracking}
        insets={insets}
      />
      <TopBar variant="floating" leading="menu" trailing={<EmergencyButton ride={ride} />} />
      <MapSheet
        footer={<ActiveRideActions ride={ride} status={status} target={target} />}
        onHeightChange={setSheetHeight}
      >
        <ActiveRideStatus
          ride={ride}
          route={route}
          tracking={tracking}
          target={target}
          title={t(`driver.ride.${status}.title`, { name: formatPartyName(ride.passenger.name) })}
        />
        <DeliveryNotice />
        <PassengerCard ride={ride} />
      </MapSheet>
    </View>
  );
}

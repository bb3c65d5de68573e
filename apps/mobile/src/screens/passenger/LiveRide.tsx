import type { Address, Leg, Ride } from '@pertinho/shared';
import { StyleSheet, View } from 'react-native';
import { MapSheet } from '../../components/MapSheet';
import { TopBar } from '../../components/TopBar';
import { useConnectionState } from '../../hooks/rideHooks';
import { useAppState } from '../../hooks/useAppState';
import { useMapInsets } from '../../hooks/useMapInsets';
import { LiveTrackingMap } from '../../map/LiveTrackingMap';
import { selectRoute, selectTracking } from '../../store/rideSelectors';
import { EmergencyButton } from '../ride/EmergencyButton';
import { DriverCard } from './DriverCard';
import { LiveRideActions } from './LiveRideActions';
import { LiveRideStatus } from './LiveRideStatus';

export function LiveRide({ ride, leg, target }: { ride: Ride; leg: Leg; target: Address }) {
  const { insets, setSheetHeight } = useMapInsets();
  const route = useAppState(selectRoute);
  const tracking = useAppState(selectTracking);
  const connectionState = useConnectionState(tracking, ride.acceptedAtMs);

  return (
    <View style={StyleSheet.absoluteFill}>
      <LiveTrackingMap
        category={ride.category}
        leg={leg}
        target={target}
        route={route}
        update={tracking}
        connectionState={connectionState}
        insets={insets}
      />
      <TopBar variant="floating" leading="menu" trailing={<EmergencyButton ride={ride} />} />
      <MapSheet onHeightChange={setSheetHeight} footer={<LiveRideActions ride={ride} />}>
        <LiveRideStatus
          ride={ride}
          route={route}
          tracking={tracking}
          connectionState={connectionState}
        />
        <DriverCard ride={ride} />
      </MapSheet>
    </View>
  );
}

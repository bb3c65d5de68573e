import { ProfileScreen } from '../screens/common/ProfileScreen';
import { TrustedContactsScreen } from '../screens/common/TrustedContactsScreen';
import { DriverApplicationScreen } from '../screens/driver/application/DriverApplicationScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { OfferOverlay } from '../screens/driver/OfferOverlay';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { RideDetailsScreen } from '../screens/history/RideDetailsScreen';
import { ChatScreen } from '../screens/ride/ChatScreen';
import { renderEmergencyLayout } from '../screens/ride/EmergencyProvider';
import { SCREEN_OPTIONS, Stack } from './stack';

export function DriverNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={DriverHomeScreen} layout={renderEmergencyLayout} />
        <Stack.Screen name="DriverApplication" component={DriverApplicationScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="RideDetails" component={RideDetailsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="TrustedContacts" component={TrustedContactsScreen} />
      </Stack.Navigator>
      <OfferOverlay />
    </>
  );
}

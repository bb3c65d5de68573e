import { ProfileScreen } from '../screens/common/ProfileScreen';
import { TrustedContactsScreen } from '../screens/common/TrustedContactsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { RideDetailsScreen } from '../screens/history/RideDetailsScreen';
import { AddressSearchScreen } from '../screens/passenger/AddressSearchScreen';
import { PassengerHomeScreen } from '../screens/passenger/PassengerHomeScreen';
import { PinPickerScreen } from '../screens/passenger/PinPickerScreen';
import { QuoteScreen } from '../screens/passenger/QuoteScreen';
import { ChatScreen } from '../screens/ride/ChatScreen';
import { renderEmergencyLayout } from '../screens/ride/EmergencyProvider';
import { SCREEN_OPTIONS, Stack } from './stack';

export function PassengerNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={PassengerHomeScreen} layout={renderEmergencyLayout} />
      <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
      <Stack.Screen name="PinPicker" component={PinPickerScreen} />
      <Stack.Screen name="Quote" component={QuoteScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="RideDetails" component={RideDetailsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="TrustedContacts" component={TrustedContactsScreen} />
    </Stack.Navigator>
  );
}

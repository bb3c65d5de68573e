import { AddressSearchScreen } from '../screens/passenger/AddressSearchScreen';
import { PassengerHomeScreen } from '../screens/passenger/PassengerHomeScreen';
import { PinPickerScreen } from '../screens/passenger/PinPickerScreen';
import { QuoteScreen } from '../screens/passenger/QuoteScreen';
import { renderEmergencyLayout } from '../screens/ride/EmergencyProvider';
import { PARTY_SCREENS } from './partyScreens';
import { SCREEN_OPTIONS, Stack } from './stack';

export function PassengerNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={PassengerHomeScreen} layout={renderEmergencyLayout} />
      <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
      <Stack.Screen name="PinPicker" component={PinPickerScreen} />
      <Stack.Screen name="Quote" component={QuoteScreen} />
      {PARTY_SCREENS}
    </Stack.Navigator>
  );
}

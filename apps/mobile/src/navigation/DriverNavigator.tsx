import { DriverApplicationScreen } from '../screens/driver/application/DriverApplicationScreen';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { OfferOverlay } from '../screens/driver/OfferOverlay';
import { renderEmergencyLayout } from '../screens/ride/EmergencyProvider';
import { PARTY_SCREENS } from './partyScreens';
import { SCREEN_OPTIONS, Stack } from './stack';

export function DriverNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={DriverHomeScreen} layout={renderEmergencyLayout} />
        <Stack.Screen name="DriverApplication" component={DriverApplicationScreen} />
        {PARTY_SCREENS}
      </Stack.Navigator>
      <OfferOverlay />
    </>
  );
}

import { ProfileScreen } from '../screens/common/ProfileScreen';
import { TrustedContactsScreen } from '../screens/common/TrustedContactsScreen';
import { SCREEN_OPTIONS, Stack } from './stack';

export function PassengerNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="TrustedContacts" component={TrustedContactsScreen} />
    </Stack.Navigator>
  );
}

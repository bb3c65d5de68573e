import { ProfileScreen } from '../screens/common/ProfileScreen';
import { SCREEN_OPTIONS, Stack } from './stack';

export function OperatorNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Profile" component={ProfileScreen} />
    </Stack.Navigator>
  );
}

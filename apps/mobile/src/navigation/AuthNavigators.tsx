import { Image } from 'expo-image';
import { useEffect } from 'react';
import { CityScreen } from '../screens/auth/CityScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { PhoneScreen } from '../screens/auth/PhoneScreen';
import { RoleScreen } from '../screens/auth/RoleScreen';
import { SuspendedScreen } from '../screens/common/SuspendedScreen';
import { SCREEN_OPTIONS, Stack } from './stack';

export function SignInNavigator() {
  // The cache holds the faces of the last user and of everyone who shared a ride with them.
  useEffect(() => void Image.clearDiskCache(), []);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Phone" component={PhoneScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}

export function RegistrationNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Role" component={RoleScreen} />
      <Stack.Screen name="City" component={CityScreen} />
    </Stack.Navigator>
  );
}

export function SuspendedNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Suspended" component={SuspendedScreen} />
    </Stack.Navigator>
  );
}

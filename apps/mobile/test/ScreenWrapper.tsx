import { NavigationContainer } from '@react-navigation/native';
import { loadAsync } from 'expo-font';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { OverlayHost } from '../src/components/Overlay';
import { ToastHost } from '../src/components/toasts';
import { SCREEN_OPTIONS, Stack } from '../src/navigation/stack';
import { fontFiles } from '../src/themes/fontFiles';
import { i18n } from '../src/translations';

// A toast's animation would otherwise end outside act().
jest.useFakeTimers();

beforeAll(() => loadAsync(fontFiles));

/** The `wrapper` for a shared component that is tested without the client. */
export function ScreenWrapper({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <NavigationContainer>
          <OverlayHost>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
              <Stack.Screen name="Home">{() => children}</Stack.Screen>
            </Stack.Navigator>
          </OverlayHost>
          <ToastHost />
        </NavigationContainer>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { DeviceServicesContext } from './device/DeviceServicesContext';
import type { DeviceServices } from './device/types';
import { AppClientContext } from './hooks/AppClientContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppClient } from './services/types';
import { fontFiles } from './themes/fontFiles';
import { i18n } from './translations';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: DeviceServices;
  client: AppClient;
}

export function App({ services, client }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  // The system font is better than a splash screen that never ends.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <DeviceServicesContext value={services}>
            <AppClientContext value={client}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </AppClientContext>
          </DeviceServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

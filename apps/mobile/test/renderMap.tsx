import { encodePolyline, movePosition, type TrackingUpdate } from '@pertinho/shared';
import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { DeviceServicesContext } from '../src/device/DeviceServicesContext';
import { AppClientContext } from '../src/hooks/AppClientContext';
import type { RideMapProps } from '../src/map/LiveTrackingMap';
import type { AppClient } from '../src/services/types';
import { i18n } from '../src/translations';
import { createFakeDeviceServices } from './fakeDeviceServices';

type MapTestScreens = { Map: undefined; Other: undefined };

const Stack = createNativeStackNavigator<MapTestScreens>();
const ROAD_LENGTH_M = 3_000;

export const FRAME_INTERVAL_MS = 16;
export const ROAD_START = { lat: -17.8, lng: -50.9 };

/** The road runs straight to the east. */
export function getRoadPosition(offsetM: number) {
  return movePosition(ROAD_START, offsetM, 90);
}

/** Returns the props of a car that is at `offsetM` now, at 10 m/s. */
export function createRideMapProps(offsetM = 0): RideMapProps {
  const target = getRoadPosition(ROAD_LENGTH_M);
  const polyline = encodePolyline([ROAD_START, target]);
  const update: TrackingUpdate = {
    ...getRoadPosition(offsetM),
    ts: Date.now(),
    accuracyM: 8,
    speedMps: 10,
    headingDeg: 90,
    routeId: 1,
    offsetM,
    forecastM: [20, 40, 60, 80],
    etaS: 300,
  };
  return {
    category: 'car',
    leg: 'pickup',
    target,
    route: { id: 1, leg: 'pickup', polyline, lengthM: ROAD_LENGTH_M },
    update,
    insets: { top: 80, bottom: 300 },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  // React Native's mock runs a frame every millisecond.
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => Number(setTimeout(callback, FRAME_INTERVAL_MS)));
});
afterEach(() => jest.useRealTimers());

export function advanceTime(durationMs: number): void {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Renders a map on a focused screen, with fake timers. A map uses only the client's clock. */
export async function renderMap(map: ReactElement, services = createFakeDeviceServices()) {
  const navigation = createNavigationContainerRef<MapTestScreens>();
  const client = { getNowMs: () => Date.now() } as AppClient;

  function MapWrapper({ children }: { children: ReactNode }) {
    return (
      <I18nextProvider i18n={i18n}>
        <DeviceServicesContext value={services}>
          <AppClientContext value={client}>
            <NavigationContainer ref={navigation}>
              <Stack.Navigator>
                <Stack.Screen name="Map">{() => children}</Stack.Screen>
                <Stack.Screen name="Other">{() => null}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </AppClientContext>
        </DeviceServicesContext>
      </I18nextProvider>
    );
  }

  render(map, { wrapper: MapWrapper });
  // The recentre button's icon renders again when its font has loaded.
  await act(async () => {});
  return { services, coverScreen: () => act(() => navigation.navigate('Other')) };
}

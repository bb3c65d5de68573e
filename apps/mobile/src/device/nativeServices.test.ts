import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { AppState, NativeModules } from 'react-native';
import { createNativeServices } from './nativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('./location', () => ({}));
jest.mock('./notifications', () => ({}));

const services = createNativeServices({
  apiUrl: 'https://api.example.com',
  mapboxAccessToken: 'pk.token',
});

it('makes no Mapbox call that creates a map, as the app may start with no screen', () => {
  expect(NativeModules.RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
});

it("turns off NetInfo's polling of a third party", () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall ?? [];

  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [false, false],
  [null, true],
  [true, true],
])("reads NetInfo's isConnected %s as %s", (isConnected, expectedValue) => {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(services.network.getState()).toEqual({ isConnected: expectedValue });
});

it('reads the network again on a return to the foreground', () => {
  const [, reportStatus] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];

  reportStatus?.('background');
  reportStatus?.('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('fault case 7: stores a token where a locked iPhone can read it', async () => {
  await services.secureStorage.setItem('tokens', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it("releases only the caller's own hold on the screen", () => {
  const releaseFirstHold = services.keepScreenAwake();
  services.keepScreenAwake();

  releaseFirstHold();

  const [firstCall, secondCall] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstCall]);
  expect(secondCall).not.toEqual(firstCall);
});

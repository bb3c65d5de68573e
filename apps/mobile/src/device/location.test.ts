import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { location } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-battery');

const GRANTED = {
  status: Location.PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
} as const;
const UNDETERMINED = { ...GRANTED, status: Location.PermissionStatus.UNDETERMINED, granted: false };
const watchPositionAsync = jest.mocked(Location.watchPositionAsync);

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ android: { accuracy: 'fine' } }, false],
  [{ android: { accuracy: 'coarse' } }, true],
  [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, false],
  [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, true],
] as const)('reads %j as isApproximate %s', async (details, isApproximate) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ ...GRANTED, ...details });

  const permission = await location.getPermission();

  expect(permission).toEqual({ status: 'granted', canAskAgain: true, isApproximate });
});

it.each([
  ['fine', 0],
  ['coarse', 1],
] as const)('asks again for a granted %s location %i times', async (accuracy, expectedCount) => {
  const permission = { ...GRANTED, android: { accuracy } };
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);

  await location.requestPermission();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

it('reports power saving as a restriction only on Android', async () => {
  jest.mocked(Battery.isLowPowerModeEnabledAsync).mockResolvedValue(true);

  expect(await location.isBatteryRestricted()).toBe(Platform.select({ ios: false, android: true }));
});

describe('openSettings', () => {
  it("opens the system's location switch where the platform allows it", async () => {
    await location.openSettings('gps');

    expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(
      Platform.select({ ios: [], android: [['android.settings.LOCATION_SOURCE_SETTINGS']] }),
    );
  });

  it("opens the app's settings when the phone lacks the screen", async () => {
    jest.mocked(Linking.sendIntent).mockRejectedValueOnce(new Error('No activity found'));

    await location.openSettings('battery');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('watchPosition', () => {
  it('shares one native subscription between listeners', () => {
    watchPositionAsync.mockResolvedValue({ remove: jest.fn() });

    const subscriptions = [location.watchPosition(jest.fn()), location.watchPosition(jest.fn())];
    subscriptions.forEach((unsubscribe) => unsubscribe());

    expect(watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  it('removes a subscription that starts after its listener has left', async () => {
    const remove = jest.fn();
    watchPositionAsync.mockResolvedValue({ remove });

    const unsubscribe = location.watchPosition(jest.fn());
    unsubscribe();
    await flushPromises();

    expect(remove).toHaveBeenCalledTimes(1);
  });

  it('starts reporting once the permission is granted', async () => {
    const listener = jest.fn();
    const reading = { timestamp: 1, coords: { latitude: -17.8, longitude: -50.9 } };
    watchPositionAsync
      .mockRejectedValueOnce(new Error('Not authorized'))
      .mockResolvedValue({ remove: jest.fn() });
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(UNDETERMINED);
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(GRANTED);
    const unsubscribe = location.watchPosition(listener);

    await location.requestPermission();
    watchPositionAsync.mock.calls[1]?.[1](reading as Location.LocationObject);
    unsubscribe();

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ lat: -17.8, lng: -50.9 }));
  });
});

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from './notifications';

// The real module reads a native module on import, which the Android preset lacks.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({
    status: 'denied',
    canAskAgain: false,
    granted: false,
  })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const [foregroundHandler] = library.setNotificationHandler.mock.calls[0] ?? [];
const OFFER = { id: 'offer-1', kind: 'offer', title: 'New ride', body: 'R$ 9,80' } as const;

function createResponse(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

function setLastResponse(response: Notifications.NotificationResponse | null) {
  library.getLastNotificationResponse.mockReturnValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  setLastResponse(null);
  library.clearLastNotificationResponse.mockImplementation(() => setLastResponse(null));
});

it('shows a notification at once under its id, on the channel of its kind', async () => {
  await notifications.show(OFFER);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'offer-1',
    content: expect.objectContaining({
      title: 'New ride',
      body: 'R$ 9,80',
      sound: true,
      data: { kind: 'offer' },
    }),
    trigger: Platform.select({ ios: null, android: { channelId: 'offer' } }),
  });
});

it('gives offers a high-importance channel on Android', async () => {
  await notifications.show(OFFER);

  const expectedChannel = {
    name: 'Ride requests',
    importance: Notifications.AndroidImportance.HIGH,
  };
  expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ android: [['offer', expectedChannel]], default: [] }),
  );
});

it.each([
  ['offer', 'timeSensitive'],
  ['account', 'active'],
] as const)('gives the kind %s the iOS interruption level %s', async (kind, interruptionLevel) => {
  await notifications.show({ ...OFFER, kind });

  expect(library.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { interruptionLevel } },
  ]);
});

it('shows a notification in the foreground too', async () => {
  const behavior = await foregroundHandler?.handleNotification(createResponse({}).notification);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

it('does not request a permission that it has', async () => {
  const permission = { status: 'granted' } as Notifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValueOnce(permission);

  await notifications.requestPermission();

  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a refusal that only the settings can change', async () => {
  expect(await notifications.requestPermission()).toEqual({ status: 'denied', canAskAgain: false });
});

it.each([
  [{ kind: 'chat' }, [['chat']]],
  [{ kind: 'unknown' }, []],
  [{}, []],
])('reports a tap on a notification with the data %j as %j', (data, expectedCalls) => {
  const listener = jest.fn();
  notifications.addTapListener(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](createResponse(data));

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('gives the tap that launched the app to the first listener only', () => {
  const listeners = [jest.fn(), jest.fn()];
  setLastResponse(createResponse({ kind: 'offer' }));

  listeners.forEach((listener) => notifications.addTapListener(listener));

  expect(listeners.map((listener) => listener.mock.calls)).toEqual([[['offer']], []]);
});

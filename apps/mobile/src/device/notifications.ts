import type { NotificationKind } from '@pertinho/shared';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../translations';
import type { NotificationService, PermissionState } from './types';

const { AndroidImportance } = Notifications;
const LONG_VIBRATION_MS = [0, 600, 200, 600, 200, 600];

/** One Android channel per kind. From `HIGH` up, a notification appears over other apps. */
const CHANNELS: Record<NotificationKind, Omit<Notifications.NotificationChannelInput, 'name'>> = {
  offer: { importance: AndroidImportance.HIGH, vibrationPattern: LONG_VIBRATION_MS },
  emergency: { importance: AndroidImportance.HIGH, vibrationPattern: LONG_VIBRATION_MS },
  ride: { importance: AndroidImportance.HIGH },
  chat: { importance: AndroidImportance.HIGH },
  account: { importance: AndroidImportance.DEFAULT },
};

function isNotificationKind(value: unknown): value is NotificationKind {
  return typeof value === 'string' && value in CHANNELS;
}

async function createChannel(kind: NotificationKind): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(kind, {
    ...CHANNELS[kind],
    name: i18n.t(`device.channels.${kind}`),
    enableVibrate: true,
  });
}

function toPermission({ status, canAskAgain }: PermissionState): PermissionState {
  return { status, canAskAgain };
}

// Without a handler, a notification raised in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifications: NotificationService = {
  openSettings: () => Linking.openSettings(),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  async getPermission() {
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // A request would pause the Android activity just when the location task has to start.
    const permission = await notifications.getPermission();
    if (permission.status === 'granted') return permission;

    // Android 13 shows no prompt until the app has a channel.
    await createChannel('ride');
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async show({ id, kind, title, body }) {
    // A channel is created on first use, so that a passenger's settings list none for offers.
    await createChannel(kind);
    // The iOS counterpart of a high importance, which can break through a Focus.
    const isUrgent = CHANNELS[kind].importance === AndroidImportance.HIGH;
    const interruptionLevel = isUrgent ? 'timeSensitive' : 'active';
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, interruptionLevel, data: { kind } },
      trigger: Platform.OS === 'android' ? { channelId: kind } : null,
    });
  },

  addTapListener(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null) => {
      const kind = response?.notification.request.content.data?.kind;
      if (!isNotificationKind(kind)) return;
      // A later listener must not receive this tap again.
      Notifications.clearLastNotificationResponse();
      listener(kind);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

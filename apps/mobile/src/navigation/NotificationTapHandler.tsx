import type { NotificationKind, Role } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { useAppClient } from '../hooks/AppClientContext';
import { fetchNewestEmergency } from '../screens/operator/alerts/openEmergencies';
import { selectRide } from '../store/rideSelectors';
import type { ScreenNameWithoutParams } from './types';
import { useOpenSection } from './useOpenSection';

function getTargetScreen(
  role: Role,
  kind: NotificationKind,
  hasChat: boolean,
): ScreenNameWithoutParams {
  if (role === 'operator') return kind === 'account' ? 'Drivers' : 'Alerts';
  return kind === 'chat' && hasChat ? 'Chat' : 'Home';
}

/** Render it after the role's navigator: its listener receives the tap that launched the app. */
export function NotificationTapHandler({ role }: { role: Role }) {
  const { notifications } = useDeviceServices();
  const client = useAppClient();
  const navigation = useNavigation();
  const openSection = useOpenSection();

  useEffect(
    () =>
      notifications.addTapListener((kind) => {
        const hasChat = Boolean(selectRide(client.store.getState())?.driver);
        openSection(getTargetScreen(role, kind, hasChat));
        if (role !== 'operator' || kind !== 'emergency') return;
        void fetchNewestEmergency(client).then((alert) => {
          if (alert) navigation.navigate('AlertDetails', { alertId: alert.id });
        });
      }),
    [notifications, client, navigation, role, openSection],
  );

  return null;
}

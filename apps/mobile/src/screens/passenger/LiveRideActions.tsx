import type { Ride } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppState } from '../../hooks/useAppState';
import { selectUnreadCount } from '../../store/chatSelectors';
import { ActionTile } from './ActionTile';
import { CancelRideAction } from './CancelRideAction';
import { ShareRideAction } from './ShareRideAction';

export function LiveRideActions({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { externalApps } = useDeviceServices();
  const unreadCount = useAppState(selectUnreadCount);
  const phone = ride.driver?.phone;

  return (
    <Row gap={6}>
      <ActionTile
        icon="message-text-outline"
        label={t('passenger.live.chat')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Chat')}
      />
      {phone && (
        <ActionTile
          icon="phone-outline"
          label={t('passenger.live.call')}
          onPress={() => externalApps.openDialer(phone)}
        />
      )}
      <ShareRideAction />
      <CancelRideAction ride={ride} />
    </Row>
  );
}

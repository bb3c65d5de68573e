import { formatCents, type Ride } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { formatPartyName } from '../../formatting/names';
import { useAppState } from '../../hooks/useAppState';
import { selectUnreadCount } from '../../store/chatSelectors';
import { spacing } from '../../themes';

function ContactButtons({ phone }: { phone: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { externalApps } = useDeviceServices();
  const count = useAppState(selectUnreadCount);

  return (
    <Row gap={spacing.small}>
      <IconButton
        icon="message-text-outline"
        label={count > 0 ? t('driver.ride.unreadChat', { count }) : t('driver.ride.chat')}
        badgeCount={count}
        onPress={() => navigation.navigate('Chat')}
      />
      {phone && (
        <IconButton
          icon="phone-outline"
          label={t('driver.ride.call')}
          onPress={() => externalApps.openDialer(phone)}
        />
      )}
    </Row>
  );
}

export function PassengerCard({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const paymentMethod = t(`common.paymentMethod.${ride.paymentMethod}`);

  return (
    <Card>
      <ListRow
        leading={<Avatar user={ride.passenger} />}
        title={formatPartyName(ride.passenger.name)}
        subtitle={`${paymentMethod} · ${formatCents(ride.estimatedFareCents)}`}
        trailing={<ContactButtons phone={ride.passenger.phone} />}
      />
    </Card>
  );
}

import { formatPhone, type Account } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { MonoStrip } from '../../../components/MonoStrip';
import { AccountStatusPills } from './AccountStatusPills';

export function AccountCard({ account: { user, driverProfile } }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Account', { userId: user.id })}>
      <ListRow
        leading={<Avatar user={user} />}
        title={user.name}
        subtitle={[t(`common.role.${user.role}`), user.city?.name].filter(Boolean).join(' · ')}
        trailing={<Icon name="chevron-right" size={20} color="inactive" />}
      />
      <MonoStrip items={[formatPhone(user.phone), driverProfile?.vehicle.plate]} />
      <AccountStatusPills user={user} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });

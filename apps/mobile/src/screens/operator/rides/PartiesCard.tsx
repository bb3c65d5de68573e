import type { PartyRole, Ride, RideParty, RideReview, UserStatus } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { MonoStrip } from '../../../components/MonoStrip';
import { Row } from '../../../components/Row';
import { formatVehicle } from '../../../formatting/names';
import { spacing } from '../../../themes';
import { SuspensionSheet } from '../accounts/SuspensionSheet';
import { CallButton } from '../CallButton';

interface PartyRowProps {
  party: RideParty;
  partyRole: PartyRole;
  status: UserStatus | null | undefined;
}

function PartyRow({ party, partyRole, status }: PartyRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSuspending, setIsSuspending] = useState(false);
  const { id, name, phone } = party;
  const avatar = <Avatar user={party} />;
  const roleLabel = t(`common.role.${partyRole}`);
  if (name === null) {
    return <ListRow leading={avatar} title={t('common.deletedUser')} subtitle={roleLabel} />;
  }

  const isRestricted = status === 'suspended' || status === 'deleted';
  const openAccount = () => navigation.navigate('Account', { userId: id });
  // A deleted user may have registered again, which only the account's screen shows.
  const startSuspension = status === 'deleted' ? openAccount : () => setIsSuspending(true);
  return (
    <Row gap={6}>
      <View style={styles.account}>
        <ListRow
          leading={avatar}
          title={name}
          subtitle={
            isRestricted ? `${roleLabel} · ${t(`operator.accounts.status.${status}`)}` : roleLabel
          }
          trailing={false}
          onPress={openAccount}
        />
      </View>
      {status !== 'suspended' && (
        <IconButton
          icon="account-cancel-outline"
          color="error"
          label={t('operator.accounts.suspend.named', { name })}
          onPress={startSuspension}
        />
      )}
      {phone ? <CallButton name={name} phone={phone} /> : null}
      {isSuspending && (
        <SuspensionSheet
          action="suspend"
          user={{ id, name }}
          onClose={() => setIsSuspending(false)}
        />
      )}
    </Row>
  );
}

interface PartiesCardProps {
  ride: Ride;
  /** Undefined while they load, which must not delay a call. */
  statuses: Pick<RideReview, 'passengerStatus' | 'driverStatus'> | undefined;
}

export function PartiesCard({ ride: { passenger, driver, vehicle }, statuses }: PartiesCardProps) {
  return (
    <Card style={styles.card}>
      <PartyRow party={passenger} partyRole="passenger" status={statuses?.passengerStatus} />
      {driver && <PartyRow party={driver} partyRole="driver" status={statuses?.driverStatus} />}
      {vehicle && <MonoStrip items={[vehicle.plate, formatVehicle(vehicle), vehicle.colour]} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, padding: spacing.gap }, account: { flex: 1 } });

import { apiRoutes, approvalSchema, type Account, type Approval } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SegmentedFilter } from '../../../components/SegmentedFilter';
import { formatAge } from '../../../formatting/quantities';
import { useApiList } from '../../../hooks/apiHooks';
import { useAppClient } from '../../../hooks/AppClientContext';
import { AccountStatusPills } from '../accounts/AccountStatusPills';
import { OperatorTopBar } from '../OperatorTopBar';
import { VehicleRow } from './VehicleRow';

function ApplicationCard({ account: { user, driverProfile } }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getNowMs } = useAppClient();
  if (!driverProfile) return null;

  const age = formatAge(getNowMs() - driverProfile.submittedAtMs);
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Account', { userId: user.id })}>
      <ListRow
        leading={<Avatar user={user} />}
        title={user.name}
        subtitle={[user.city?.name, t('operator.drivers.submittedAge', { age })].join(' · ')}
        trailing={<Icon name="chevron-right" size={20} color="inactive" />}
      />
      <AccountStatusPills user={user} />
      <Divider />
      <VehicleRow vehicle={driverProfile.vehicle} />
      {driverProfile.approval === 'rejected' && (
        <AppText variant="captionStrong" color="error" numberOfLines={2}>
          {driverProfile.rejectReason}
        </AppText>
      )}
    </Card>
  );
}

export function DriversScreen() {
  const { t } = useTranslation();
  const [approval, setApproval] = useState<Approval>('pending');
  const query = useApiList(apiRoutes.listDrivers, { query: { approval } });
  // The first tab's counts stay on the screen while another tab loads.
  const pendingQuery = useApiList(apiRoutes.listDrivers, { query: { approval: 'pending' } });
  const counts = (query.firstPage ?? pendingQuery.firstPage)?.countByApproval;
  const options = approvalSchema.options.map((value) => ({
    value,
    label: t(`operator.drivers.tabs.${value}`),
    count: counts?.[value],
  }));

  return (
    <Screen header={<OperatorTopBar title={t('common.drawer.drivers')} />} isScrollable={false}>
      <PagedList
        query={query}
        header={<SegmentedFilter options={options} value={approval} onChange={setApproval} />}
        getKey={({ user }) => user.id}
        renderItem={(account) => <ApplicationCard account={account} />}
        emptyState={
          <EmptyState
            icon="card-account-details-outline"
            title={t(`operator.drivers.empty.${approval}.title`)}
            message={t(`operator.drivers.empty.${approval}.message`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });

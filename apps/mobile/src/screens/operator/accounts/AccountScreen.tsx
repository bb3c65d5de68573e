import { apiRoutes, type Account } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/apiError';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatDateTime } from '../../../formatting/dates';
import { useApiQuery } from '../../../hooks/apiHooks';
import type { ScreenProps } from '../../../navigation/types';
import { DriverDocuments } from '../drivers/DriverDocuments';
import { ReviewActions } from '../drivers/ReviewActions';
import { OperatorTopBar } from '../OperatorTopBar';
import { AccountHeader } from './AccountHeader';
import { DetailRow } from './DetailRow';
import { LinkedAccounts } from './LinkedAccounts';
import { SuspensionSheet, type SuspensionAction } from './SuspensionSheet';

function AccountDetails({ account }: { account: Account }) {
  const { t } = useTranslation();
  const [selectedAction, setSelectedAction] = useState<SuspensionAction | null>(null);
  const { user, driverProfile } = account;
  const isDeleted = user.status === 'deleted';
  // A deleted account keeps the status `deleted` through a suspension.
  const action = user.suspensionReason === null ? 'suspend' : 'reinstate';

  return (
    <>
      <AccountHeader account={account} />
      {isDeleted && <Notice tone="neutral" message={t('operator.accounts.deleted')} />}
      {user.suspensionReason ? (
        <Notice
          tone="error"
          title={t('operator.accounts.suspend.notice')}
          message={user.suspensionReason}
        />
      ) : null}
      {driverProfile?.rejectReason ? (
        <Notice title={t('operator.drivers.reject.notice')} message={driverProfile.rejectReason} />
      ) : null}
      <LinkedAccounts userId={user.id} />
      {driverProfile && <DriverDocuments name={user.name} profile={driverProfile} />}
      <SectionLabel>{t('operator.accounts.title')}</SectionLabel>
      <Card>
        <DetailRow
          label={t('operator.accounts.createdAt')}
          value={formatDateTime(user.createdAtMs, undefined)}
        />
        {user.role !== 'operator' && (
          <DetailRow label={t('operator.accounts.ratingCount')} value={String(user.ratingCount)} />
        )}
        <Divider />
        <ListRow
          icon={action === 'suspend' ? 'account-cancel-outline' : 'account-check-outline'}
          tone={action === 'suspend' ? 'error' : 'success'}
          title={t(`operator.accounts.${action}.submit`, {
            context: isDeleted ? 'deleted' : undefined,
          })}
          onPress={() => setSelectedAction(action)}
        />
      </Card>
      {selectedAction && (
        <SuspensionSheet
          action={selectedAction}
          user={user}
          isDeleted={isDeleted}
          onClose={() => setSelectedAction(null)}
        />
      )}
    </>
  );
}

/** Any account. For a driver it is also the review of the application. */
export function AccountScreen({ route: { params } }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const query = useApiQuery(apiRoutes.getAccount, { params });
  const { user, driverProfile } = query.data ?? {};
  const header = (
    <OperatorTopBar title={t(user ? `common.role.${user.role}` : 'operator.accounts.title')} />
  );

  if (hasErrorCode(query.error, 'NOT_FOUND')) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title={t('common.deletedUser')}
          message={t('operator.accounts.erasedMessage')}
        />
      </Screen>
    );
  }

  const canReview = user && driverProfile?.approval === 'pending' && user.status !== 'deleted';
  return (
    <Screen
      header={header}
      footer={canReview && <ReviewActions user={user} profile={driverProfile} />}
    >
      <QueryContent query={query}>{(account) => <AccountDetails account={account} />}</QueryContent>
    </Screen>
  );
}

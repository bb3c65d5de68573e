import { apiRoutes } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../components/SectionLabel';
import { useApiQuery } from '../../../hooks/apiHooks';
import { AccountCard } from './AccountCard';

/** Shows who deleted an account and registered again. Renders nothing for anyone else. */
export function LinkedAccounts({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { data: accounts = [] } = useApiQuery(apiRoutes.listLinkedAccounts, { params: { userId } });
  if (accounts.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('operator.accounts.linked')}</SectionLabel>
      {accounts.map((account) => (
        <AccountCard key={account.user.id} account={account} />
      ))}
    </>
  );
}

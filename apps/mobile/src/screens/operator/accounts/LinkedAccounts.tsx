import { apiRoutes } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent';
import { SectionLabel } from '../../../components/SectionLabel';
import { useApiQuery } from '../../../hooks/apiHooks';
import { AccountCard } from './AccountCard';

/** Shows who deleted an account and registered again. Renders nothing for anyone else. */
export function LinkedAccounts({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const query = useApiQuery(apiRoutes.listLinkedAccounts, { params: { userId } });
  if (query.isPending || query.data?.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('operator.accounts.linked')}</SectionLabel>
      <QueryContent query={query}>
        {(accounts) =>
          accounts.map((account) => <AccountCard key={account.user.id} account={account} />)
        }
      </QueryContent>
    </>
  );
}

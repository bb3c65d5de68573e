import type { UserStatus } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/Pill';

/** Renders nothing for an active account. */
export function AccountStatusPill({ status }: { status: UserStatus }) {
  const { t } = useTranslation();
  if (status === 'active') return null;

  return (
    <Pill
      tone={status === 'suspended' ? 'error' : 'neutral'}
      label={t(`operator.accounts.status.${status}`)}
    />
  );
}

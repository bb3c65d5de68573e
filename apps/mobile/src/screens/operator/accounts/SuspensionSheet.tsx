import { apiRoutes, getFirstName, type User } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toasts';
import { useApiMutation } from '../../../hooks/apiHooks';
import { DecisionSheet } from '../DecisionSheet';

export type SuspensionAction = 'suspend' | 'reinstate';

interface SuspensionSheetProps {
  action: SuspensionAction;
  user: Pick<User, 'id' | 'name'>;
  isDeleted?: boolean;
  onClose: () => void;
}

export function SuspensionSheet({ action, user, isDeleted, onClose }: SuspensionSheetProps) {
  const { t } = useTranslation();
  const context = isDeleted ? 'deleted' : undefined;
  const mutation = useApiMutation(apiRoutes[`${action}Account`], {
    invalidates: [
      apiRoutes.getAccount,
      apiRoutes.listLinkedAccounts,
      apiRoutes.searchAccounts,
      apiRoutes.listDrivers,
      apiRoutes.getRideReview,
    ],
    onSuccess: () => showToast(t(`operator.accounts.${action}.done`, { context })),
  });

  return (
    <DecisionSheet
      decision={`accounts.${action}`}
      textValues={{ name: getFirstName(user.name), context }}
      onSubmit={(reason) => mutation.mutateAsync({ params: { userId: user.id }, body: { reason } })}
      onClose={onClose}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { showToast } from '../../components/toasts';
import { useAppClient } from '../../hooks/AppClientContext';
import { useHasOpenRide } from './useHasOpenRide';
import { useOpenPrivacyNotice } from './useOpenPrivacyNotice';

type DialogName = 'signOut' | 'deletion';

export function AccountActions() {
  const { t } = useTranslation();
  const client = useAppClient();
  const hasOpenRide = useHasOpenRide();
  const openPrivacyNotice = useOpenPrivacyNotice();
  const [dialogName, setDialogName] = useState<DialogName | null>(null);

  function openDialog(name: DialogName) {
    if (hasOpenRide) showToast(t('account.refusedDuringRide'), 'error');
    else setDialogName(name);
  }

  async function deleteAccount() {
    await client.deleteAccount();
    showToast(t('account.deletion.done'));
  }

  return (
    <>
      <SectionLabel>{t('account.profile.accountSection')}</SectionLabel>
      <Card>
        <ListRow
          role="link"
          icon="lock-outline"
          title={t('common.privacyNotice')}
          onPress={openPrivacyNotice}
        />
        <Divider />
        <ListRow
          icon="logout"
          title={t('account.signOut.action')}
          onPress={() => openDialog('signOut')}
        />
        <Divider />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={t('account.deletion.action')}
          onPress={() => openDialog('deletion')}
        />
      </Card>

      {dialogName === 'signOut' && (
        <ConfirmDialog
          icon="logout"
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          onConfirm={client.signOut}
          onClose={() => setDialogName(null)}
        />
      )}
      {dialogName === 'deletion' && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t('account.deletion.title')}
          message={t('account.deletion.message')}
          confirmLabel={t('account.deletion.confirm')}
          isDestructive
          onConfirm={deleteAccount}
          onClose={() => setDialogName(null)}
        />
      )}
    </>
  );
}

import { MAX_TRUSTED_CONTACT_COUNT, formatPhone, type TrustedContact } from '@pertinho/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { showToast } from '../../components/toasts';
import { TopBar } from '../../components/TopBar';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAppState } from '../../hooks/useAppState';
import { ContactSheet } from './ContactSheet';

function ContactCard({ contact }: { contact: TrustedContact }) {
  const { t } = useTranslation();
  const { deleteTrustedContact } = useAppClient();
  const [isEditing, setIsEditing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const { id, name, phone } = contact;

  async function deleteContact() {
    await deleteTrustedContact(id);
    showToast(t('account.contacts.deleted'));
  }

  return (
    <Card>
      <ListRow
        leading={<Avatar user={{ name, photoUrl: null }} />}
        title={name}
        subtitle={formatPhone(phone)}
        trailing={
          <Row gap={6}>
            <IconButton
              icon="pencil-outline"
              label={t('account.contacts.editNamed', { name })}
              onPress={() => setIsEditing(true)}
            />
            <IconButton
              icon="trash-can-outline"
              color="error"
              label={t('account.contacts.deleteNamed', { name })}
              onPress={() => setIsDeleting(true)}
            />
          </Row>
        }
      />
      {isEditing && <ContactSheet contact={contact} onClose={() => setIsEditing(false)} />}
      {isDeleting && (
        <ConfirmDialog
          title={t('account.contacts.deleteTitle')}
          message={t('account.contacts.deleteMessage', { name })}
          confirmLabel={t('account.contacts.deleteConfirm')}
          isDestructive
          onConfirm={deleteContact}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Card>
  );
}

export function TrustedContactsScreen() {
  const { t } = useTranslation();
  const contacts = useAppState((state) => state.trustedContacts);
  const [isAdding, setIsAdding] = useState(false);
  const maxCount = MAX_TRUSTED_CONTACT_COUNT;

  return (
    <Screen
      header={<TopBar title={t('common.drawer.trustedContacts')} />}
      footer={
        contacts.length < maxCount ? (
          <Button icon="plus" label={t('account.contacts.add')} onPress={() => setIsAdding(true)} />
        ) : (
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('account.contacts.limitReached')}
          </AppText>
        )
      }
    >
      {contacts.length === 0 ? (
        <EmptyState
          icon="shield-account-outline"
          title={t('account.contacts.emptyTitle')}
          message={t('account.contacts.emptyMessage', { maxCount })}
        />
      ) : (
        <>
          <AppText color="onSurfaceVariant">{t('account.contacts.explanation')}</AppText>
          <SectionLabel>
            {t('account.contacts.count', { contactCount: contacts.length, maxCount })}
          </SectionLabel>
          {contacts.map((contact) => (
            <ContactCard key={contact.id} contact={contact} />
          ))}
        </>
      )}
      {isAdding && <ContactSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

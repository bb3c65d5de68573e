import type { User } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';

/** Renders nothing for an active account, and two pills for one that is suspended and deleted. */
export function AccountStatusPills({ user: { status, suspensionReason } }: { user: User }) {
  const { t } = useTranslation();
  if (status === 'active') return null;

  return (
    <Row gap={6} style={styles.pills}>
      {status === 'deleted' && <Pill label={t('operator.accounts.status.deleted')} />}
      {suspensionReason !== null && (
        <Pill tone="error" label={t('operator.accounts.status.suspended')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ pills: { flexShrink: 1, flexWrap: 'wrap' } });

import { apiRoutes, getFirstName, type DriverProfile, type User } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../../api/apiError';
import { invalidateRoutes } from '../../../api/queryClient';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { showErrorToast, showToast } from '../../../components/toasts';
import { useAppClient } from '../../../hooks/AppClientContext';
import { spacing } from '../../../themes';
import { DecisionSheet } from '../DecisionSheet';

const REVIEW_ROUTES = [apiRoutes.getAccount, apiRoutes.listDrivers];

interface Decision {
  action: 'approve' | 'reject';
  /** Of the profile on the screen at the first tap. A reload behind the dialog does not change it. */
  version: number;
}

/** Approves or rejects a pending application, and explains one that changed during the review. */
export function ReviewActions({ user, profile }: { user: User; profile: DriverProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callRoute, queryClient } = useAppClient();
  const [initialVersion] = useState(profile.version);
  const [decision, setDecision] = useState<Decision | null>(null);
  const name = getFirstName(user.name);
  const params = { userId: user.id };

  async function submitDecision({ action, version }: Decision, reason = '') {
    try {
      if (action === 'approve') {
        await callRoute(apiRoutes.approveDriver, { params, body: { version } });
      } else {
        await callRoute(apiRoutes.rejectDriver, { params, body: { version, reason } });
      }
      showToast(t(`operator.drivers.${action}.done`));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      if (!hasErrorCode(error, 'APPLICATION_CHANGED')) throw error;
      // Not rethrown, so that the dialog closes and uncovers the reloaded application.
      showErrorToast(error);
    }
    invalidateRoutes(queryClient, REVIEW_ROUTES);
  }

  return (
    <>
      {profile.version !== initialVersion && (
        <Notice icon="sync" message={t('operator.drivers.changed')} />
      )}
      <Row gap={spacing.small}>
        <Button
          variant="dangerSecondary"
          label={t('operator.drivers.reject.action')}
          style={styles.reject}
          onPress={() => setDecision({ action: 'reject', version: profile.version })}
        />
        <Button
          icon="check"
          label={t('operator.drivers.approve.action')}
          style={styles.approve}
          onPress={() => setDecision({ action: 'approve', version: profile.version })}
        />
      </Row>
      {decision?.action === 'approve' && (
        <ConfirmDialog
          icon="account-check-outline"
          title={t('operator.drivers.approve.title', { name })}
          message={t('operator.drivers.approve.message')}
          confirmLabel={t('operator.drivers.approve.submit')}
          onConfirm={() => submitDecision(decision)}
          onClose={() => setDecision(null)}
        />
      )}
      {decision?.action === 'reject' && (
        <DecisionSheet
          decision="drivers.reject"
          textValues={{ name }}
          onSubmit={(reason) => submitDecision(decision, reason)}
          onClose={() => setDecision(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ reject: { flexGrow: 1 }, approve: { flexGrow: 3 } });

import { formatPhone } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAppState } from '../../hooks/useAppState';
import { useUser } from '../../hooks/UserContext';
import { AccountActions } from './AccountActions';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const { suspensionReason } = useUser();
  const { stopEmergencyLink } = useAppClient();
  const { externalApps } = useDeviceServices();
  const supportPhone = useAppState((state) => state.supportPhone);
  const hasEmergencyLink = useAppState((state) => state.emergency !== null);

  return (
    <Screen header={<TopBar leading="none" />}>
      <AppText variant="display">{t('account.suspension.title')}</AppText>
      <AppText color="onSurfaceVariant">{t('account.suspension.message')}</AppText>
      {suspensionReason ? (
        <Notice
          tone="error"
          icon="account-lock-outline"
          title={t('common.reason')}
          message={suspensionReason}
        />
      ) : null}
      {hasEmergencyLink && (
        <Notice
          icon="map-marker-radius-outline"
          message={t('account.suspension.emergencyLinkActive')}
          action={{ label: t('account.suspension.stopEmergencyLink'), onPress: stopEmergencyLink }}
        />
      )}
      {supportPhone ? (
        <Card>
          <ListRow
            icon="phone"
            tone="success"
            title={t('account.suspension.callSupport')}
            subtitle={formatPhone(supportPhone)}
            onPress={() => externalApps.openDialer(supportPhone)}
          />
        </Card>
      ) : null}
      <AccountActions />
    </Screen>
  );
}

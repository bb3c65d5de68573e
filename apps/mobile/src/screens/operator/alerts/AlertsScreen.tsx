import { apiRoutes } from '@pertinho/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { ProfileButton } from '../../../components/ProfileButton';
import { Screen } from '../../../components/Screen';
import { SegmentedFilter } from '../../../components/SegmentedFilter';
import { TopBar } from '../../../components/TopBar';
import { useApiList } from '../../../hooks/apiHooks';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNowMs } from '../../../hooks/useNowMs';
import { AlertCard } from './AlertCard';
import { formatAlertSummary } from './alertSummary';
import { NotificationNotice } from './NotificationNotice';
import { useOpenEmergencies } from './openEmergencies';
import { Overview } from './Overview';

function AlertList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNowMs(5_000);
  const [state, setState] = useState<'open' | 'handled'>('open');
  const query = useApiList(apiRoutes.listAlerts, { query: { state } });

  const header = (
    <>
      <Overview />
      <AppText variant="heading">{t('common.drawer.alerts')}</AppText>
      <SegmentedFilter
        options={[
          {
            value: 'open',
            label: t('operator.alerts.state.open'),
            count: query.firstPage?.openCount,
          },
          { value: 'handled', label: t('operator.alerts.state.handled') },
        ]}
        value={state}
        onChange={setState}
      />
      <NotificationNotice />
    </>
  );

  return (
    <PagedList
      query={query}
      header={header}
      getKey={(alert) => alert.id}
      renderItem={(alert) => (
        <AlertCard
          alert={alert}
          nowMs={nowMs}
          onPress={() => navigation.navigate('AlertDetails', { alertId: alert.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="shield-check-outline"
          title={t(`operator.alerts.empty.${state}.title`)}
          message={t(`operator.alerts.empty.${state}.message`)}
        />
      }
    />
  );
}

export function AlertsScreen() {
  const { t } = useTranslation();
  const [newestEmergency] = useOpenEmergencies();
  useAnnouncement(newestEmergency && formatAlertSummary(newestEmergency));

  return (
    <Screen
      header={
        <TopBar
          variant="gradient"
          leading="menu"
          subtitle={t('operator.subtitle')}
          trailing={<ProfileButton />}
        />
      }
      isScrollable={false}
    >
      {/* A new emergency resets the filter and the scroll position, which brings it into view. */}
      <AlertList key={newestEmergency?.id} />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SegmentedFilter } from '../../components/SegmentedFilter';
import { TopBar } from '../../components/TopBar';
import { useUser } from '../../hooks/UserContext';
import { spacing } from '../../themes';
import { DriverTotals } from './DriverTotals';
import { HistoryList } from './HistoryList';

const DRIVER_TABS = ['rides', 'days', 'months'] as const;

export function HistoryScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const [tab, setTab] = useState<(typeof DRIVER_TABS)[number]>('rides');

  return (
    <Screen header={<TopBar title={t('common.drawer.history')} />} isScrollable={false}>
      {role === 'driver' && (
        <View style={styles.tabs}>
          <SegmentedFilter
            options={DRIVER_TABS.map((value) => ({ value, label: t(`history.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {tab === 'rides' ? <HistoryList /> : <DriverTotals key={tab} unit={tab} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.screen, paddingVertical: spacing.tiny },
});

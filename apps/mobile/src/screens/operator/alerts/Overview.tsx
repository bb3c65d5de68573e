import { apiRoutes } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useApiList } from '../../../hooks/apiHooks';
import { useOpenSection } from '../../../navigation/useOpenSection';
import { spacing } from '../../../themes';
import { usePolling } from '../usePolling';

interface CountTileProps {
  label: string;
  count: number | undefined;
  onPress: () => void;
}

function CountTile({ label, count, onPress }: CountTileProps) {
  return (
    <Card aria-label={`${label}: ${count ?? '–'}`} style={styles.tile} onPress={onPress}>
      <Row style={styles.countRow}>
        <AppText variant="figureLarge" color={count ? 'onPrimaryContainer' : 'onSurfaceVariant'}>
          {count ?? '–'}
        </AppText>
        <Icon name="chevron-right" size={20} color="inactive" />
      </Row>
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
    </Card>
  );
}

/** The rest of the operator's work, as counts that open their lists. */
export function Overview() {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const rides = useApiList(apiRoutes.listActiveRides, undefined, usePolling());
  const drivers = useApiList(apiRoutes.listDrivers, { query: { approval: 'pending' } });

  return (
    <View style={styles.tiles}>
      <CountTile
        label={t('operator.overview.activeRides')}
        count={rides.firstPage?.activeCount}
        onPress={() => openSection('ActiveRides')}
      />
      <CountTile
        label={t('operator.overview.pendingDrivers')}
        count={drivers.firstPage?.countByApproval.pending}
        onPress={() => openSection('Drivers')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.small },
  tile: { flex: 1, gap: 0, paddingVertical: 10 },
  countRow: { justifyContent: 'space-between' },
});

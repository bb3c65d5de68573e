import type { Ride } from '@pertinho/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { LicencePlate } from '../../components/LicencePlate';
import { RatingPill } from '../../components/RatingPill';
import { Row } from '../../components/Row';
import { formatPartyName, formatVehicle } from '../../formatting/names';

export function DriverCard({ ride: { driver, vehicle, status } }: { ride: Ride }) {
  if (!driver || !vehicle) return null;
  const hasArrived = status === 'driver_arrived';

  return (
    <Card variant={hasArrived ? 'selected' : 'plain'} style={styles.card}>
      <Avatar user={driver} size={48} variant={hasArrived ? 'white' : 'green'} />
      <View style={styles.text}>
        <Row gap={6} style={styles.nameRow}>
          <AppText variant="title">{formatPartyName(driver.name)}</AppText>
          <RatingPill rating={driver.ratingAvg} />
        </Row>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatVehicle(vehicle)} · {vehicle.colour}
        </AppText>
      </View>
      <LicencePlate plate={vehicle.plate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 10 },
  text: { flex: 1 },
  nameRow: { flexWrap: 'wrap', rowGap: 0 },
});

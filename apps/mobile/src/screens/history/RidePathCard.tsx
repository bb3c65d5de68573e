import type { RideDetails } from '@pertinho/shared';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { RouteMap } from '../../map/RouteMap';

/** The map of an ended ride. A ride whose addresses were removed has none. */
export function RidePathCard({ ride, pathPolyline }: Pick<RideDetails, 'ride' | 'pathPolyline'>) {
  const { pickup, destination } = ride;
  if (!pickup || !destination) return null;

  return (
    <Card style={styles.card}>
      <RouteMap
        pickup={pickup}
        destination={destination}
        polyline={pathPolyline}
        isInteractive={false}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { height: 190, overflow: 'hidden' } });

import type { MapInsets, Ride } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { RouteMap } from '../../../map/RouteMap';

/** The pickup and the destination of a ride that has no position to show. */
export function RideEndpointsMap({ ride, insets }: { ride: Ride; insets: MapInsets }) {
  const { t } = useTranslation();
  if (!ride.pickup || !ride.destination) return null;

  return (
    <RouteMap
      pickup={ride.pickup}
      destination={ride.destination}
      pickupLabel={t('map.pickup')}
      destinationLabel={t('map.destination')}
      insets={insets}
    />
  );
}

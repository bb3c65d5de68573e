import { formatCents, type Address, type Ride } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MonoStrip } from '../../components/MonoStrip';
import { RouteEndpoints } from '../../components/RouteEndpoints';

export interface RequestedRideProps {
  ride: Ride;
  pickup: Address;
  destination: Address;
}

export function RequestSummary({ ride, fareCents }: { ride: Ride; fareCents?: number }) {
  const { t } = useTranslation();
  const items = [
    t(`common.category.${ride.category}`),
    t(`common.paymentMethod.${ride.paymentMethod}`),
  ];
  return (
    <Card>
      <RouteEndpoints pickup={ride.pickup?.label} destination={ride.destination?.label} />
      <MonoStrip items={fareCents === undefined ? items : [...items, formatCents(fareCents)]} />
    </Card>
  );
}

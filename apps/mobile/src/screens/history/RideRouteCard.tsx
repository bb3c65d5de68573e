import type { Ride } from '@pertinho/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MonoStrip } from '../../components/MonoStrip';
import { RouteEndpoints } from '../../components/RouteEndpoints';
import { formatTime } from '../../formatting/dates';
import { formatDistance, formatDuration } from '../../formatting/quantities';
import { useUser } from '../../hooks/UserContext';

/**
 * The addresses and times of an ended ride. A billed ride adds its distance and duration, and any
 * other its category and payment method.
 */
export function RideRouteCard({ ride, header }: { ride: Ride; header?: ReactNode }) {
  const { t } = useTranslation();
  const timeZone = useUser().city?.timeZone;
  const times = [ride.startedAtMs ?? ride.requestedAtMs, ride.endedAtMs]
    .filter((timestampMs) => timestampMs !== null)
    .map((timestampMs) => formatTime(timestampMs, timeZone));
  const details =
    ride.actualDistanceM !== null && ride.actualDurationS !== null
      ? [formatDistance(ride.actualDistanceM), formatDuration(ride.actualDurationS)]
      : [t(`common.category.${ride.category}`), t(`common.paymentMethod.${ride.paymentMethod}`)];

  return (
    <Card>
      {header}
      <RouteEndpoints pickup={ride.pickup?.label} destination={ride.destination?.label} />
      <MonoStrip items={[[...new Set(times)].join(' – '), ...details]} />
    </Card>
  );
}

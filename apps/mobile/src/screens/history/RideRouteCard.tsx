import type { Ride } from '@pertinho/shared';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { MonoStrip } from '../../components/MonoStrip';
import { RouteEndpoints } from '../../components/RouteEndpoints';
import { formatTime } from '../../formatting/dates';
import { formatDistance, formatDuration } from '../../formatting/quantities';
import { useUser } from '../../hooks/UserContext';

/** The addresses and times of an ended ride, with its distance and duration once it is billed. */
export function RideRouteCard({ ride, header }: { ride: Ride; header?: ReactNode }) {
  const timeZone = useUser().city?.timeZone;
  const times = [ride.startedAtMs ?? ride.requestedAtMs, ride.endedAtMs]
    .filter((timestampMs) => timestampMs !== null)
    .map((timestampMs) => formatTime(timestampMs, timeZone));

  return (
    <Card>
      {header}
      <RouteEndpoints pickup={ride.pickup?.label} destination={ride.destination?.label} />
      <MonoStrip
        items={[
          [...new Set(times)].join(' – '),
          ride.actualDistanceM !== null && formatDistance(ride.actualDistanceM),
          ride.actualDurationS !== null && formatDuration(ride.actualDurationS),
        ]}
      />
    </Card>
  );
}

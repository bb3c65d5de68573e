import { apiRoutes, isRideActive } from '@pertinho/shared';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { useApiQuery } from '../../../hooks/apiHooks';
import { useWatchedRide } from '../../../hooks/rideHooks';
import type { ScreenProps } from '../../../navigation/types';
import { mergeSnapshots } from '../../../store/rideUpdates';
import { OperatorTopBar } from '../OperatorTopBar';
import { usePolling } from '../usePolling';
import { formatCancelReason } from './cancelReason';
import { EndedRideCards } from './EndedRideCards';
import { PartiesCard } from './PartiesCard';
import { WatchedRide } from './WatchedRide';

export function RideReviewScreen({ route: { params } }: ScreenProps<'RideReview'>) {
  const { t } = useTranslation();
  // Polling keeps the map moving on a network that blocks the socket.
  const query = useApiQuery(apiRoutes.getRideReview, { params }, usePolling());
  const liveSnapshot = useWatchedRide(params.rideId);

  if (query.data) {
    const snapshot = liveSnapshot ? mergeSnapshots(liveSnapshot, query.data) : query.data;
    if (isRideActive(snapshot.ride.status)) {
      return <WatchedRide snapshot={snapshot} review={query.data} />;
    }
  }

  return (
    <Screen header={<OperatorTopBar title={t('history.details.title')} />}>
      <QueryContent query={query}>
        {(review) => (
          <>
            {review.ride.cancelledBy && (
              <Notice
                icon="close-circle-outline"
                title={t(`ride.ended.${review.ride.cancelledBy}`)}
                message={formatCancelReason(review)}
              />
            )}
            <PartiesCard ride={review.ride} statuses={review} />
            <EndedRideCards review={review} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

import type { AppContext } from '../context';
import { advanceSearch } from '../services/dispatch/search';
import { deleteExpiredQuotes } from '../services/quotes';
import { closeUnconfirmedRide } from '../services/rides/systemEndings';

interface RidePayload {
  rideId: string;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace GraphileWorker {
    interface Tasks {
      advanceSearch: RidePayload;
      closeRide: RidePayload;
      deleteExpiredQuotes: Record<string, never>;
    }
  }
}

export const rideJobHandlers = {
  advanceSearch: (context: AppContext, { rideId }: RidePayload) => advanceSearch(context, rideId),
  closeRide: (context: AppContext, { rideId }: RidePayload) =>
    closeUnconfirmedRide(context, rideId),
  deleteExpiredQuotes,
};

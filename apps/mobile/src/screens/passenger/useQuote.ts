import { apiRoutes, type Category, type PaymentMethod } from '@pertinho/shared';
import { hasErrorCode } from '../../api/apiError';
import { useApiQuery } from '../../hooks/apiHooks';
import { useAppClient } from '../../hooks/AppClientContext';
import { useAppState } from '../../hooks/useAppState';
import { selectConnectivity } from '../../store/statusSelectors';
import { isAddress, type BookingDraft } from './bookingDraft';

// Well within the 5 minutes for which the server holds a quote. It also renews the drivers' ETAs.
const REFRESH_INTERVAL_MS = 60_000;

/** Keeps a current quote for a route, and requests the ride on it. */
export function useQuote({ pickup, destination }: Required<BookingDraft>) {
  const client = useAppClient();
  const isOnline = useAppState(selectConnectivity) === 'online';
  const addressQuery = useApiQuery(
    apiRoutes.reverseGeocode,
    { query: pickup },
    { enabled: !isAddress(pickup) },
  );
  const pickupAddress = isAddress(pickup) ? pickup : addressQuery.data;
  const quoteQuery = useApiQuery(
    apiRoutes.createQuote,
    pickupAddress && { body: { pickup: pickupAddress, destination } },
    { enabled: pickupAddress !== undefined, refetchInterval: REFRESH_INTERVAL_MS, gcTime: 0 },
  );
  const { error, refetch } = pickupAddress ? quoteQuery : addressQuery;

  async function requestRide(quoteId: string, category: Category, paymentMethod: PaymentMethod) {
    try {
      await client.requestRide({ quoteId, category, paymentMethod });
    } catch (refusal) {
      if (hasErrorCode(refusal, 'QUOTE_EXPIRED') || hasErrorCode(refusal, 'CATEGORY_UNAVAILABLE')) {
        await refetch();
      }
      throw refusal;
    }
    // Asked now, when the passenger can see what the notifications are for.
    void client.requestNotificationPermission();
  }

  return { quote: quoteQuery.data, error, reloadQuote: refetch, canRequest: isOnline, requestRide };
}

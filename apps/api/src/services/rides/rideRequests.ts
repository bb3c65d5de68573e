import {
  calculateFareCents,
  type ParsedRouteInput,
  type RideSnapshot,
  type apiRoutes,
} from '@pertinho/shared';
import type { AppContext } from '../../context';
import { runTransaction, type Database } from '../../database/pool';
import { findQuote } from '../../database/repositories/quotes';
import { findRideIdByClientId, insertRide } from '../../database/repositories/rides';
import { ConflictError, UnprocessableError } from '../../errors/appErrors';
import { lockActiveAccount } from '../accounts/accountGuards';
import { advanceSearch, scheduleSearchRetry } from '../dispatch/search';

type RideRequest = ParsedRouteInput<typeof apiRoutes.requestRide>['body'];

async function createRide(
  transaction: Database,
  passengerId: string,
  request: RideRequest,
  nowMs: number,
): Promise<string> {
  await lockActiveAccount(transaction, passengerId);
  const quote = await findQuote(transaction, request.quoteId, passengerId);
  if (!quote || nowMs >= quote.expiresAtMs) throw new UnprocessableError('QUOTE_EXPIRED');
  const fareRule = quote.fareRules.find((rule) => rule.category === request.category);
  if (!fareRule) throw new UnprocessableError('CATEGORY_UNAVAILABLE');

  const rideId = await insertRide(transaction, {
    clientId: request.clientId,
    quote,
    fareRule,
    estimatedFareCents: calculateFareCents(fareRule, quote.distanceM, quote.durationS),
    paymentMethod: request.paymentMethod,
    requestedAtMs: nowMs,
  });
  if (rideId) {
    await scheduleSearchRetry(transaction, { id: rideId, requestedAtMs: nowMs }, nowMs);
    return rideId;
  }

  const concurrentRideId = await findRideIdByClientId(transaction, passengerId, request.clientId);
  if (!concurrentRideId) throw new ConflictError('RIDE_ACTIVE');
  return concurrentRideId;
}

/** Creates the ride of a quote, or finds that of a repeated request, and sends its first offer. */
export async function requestRide(
  context: AppContext,
  passengerId: string,
  request: RideRequest,
): Promise<RideSnapshot> {
  const rideId =
    (await findRideIdByClientId(context.pool, passengerId, request.clientId)) ??
    (await runTransaction(context.pool, (transaction) =>
      createRide(transaction, passengerId, request, context.clock.getNowMs()),
    ));
  const snapshot = await context.tracking.publishRideChange(rideId);
  await advanceSearch(context, rideId);
  return snapshot;
}

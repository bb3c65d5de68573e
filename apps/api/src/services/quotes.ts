import {
  calculateFareCents,
  getMaxFareCents,
  isInsideCity,
  type FareRule,
  type Position,
  type Quote,
} from '@pertinho/shared';
import { RoutingError } from '../adapters/routingEngine';
import type { AppContext } from '../context';
import { enqueueJob } from '../database/jobQueue';
import { getCity } from '../database/repositories/cities';
import { listFareRules } from '../database/repositories/fareRules';
import { deleteQuotesExpiredBy, insertQuote } from '../database/repositories/quotes';
import { UnprocessableError } from '../errors/appErrors';
import type { PartyCaller } from './auth/authorization';
import { listNearbyDrivers, rankByDrivingTime } from './dispatch/nearbyDrivers';
import { MINUTE_MS } from './durations';

const QUOTE_LIFETIME_MS = 5 * MINUTE_MS;
// Each driver adds a matrix source and an edge lookup to the routing of a quote.
const RANKED_DRIVER_COUNT_PER_CATEGORY = 2;

function throwRoutingRefusal(error: unknown): never {
  if (!(error instanceof RoutingError)) throw error;
  throw new UnprocessableError(error.reason === 'noRoadNearby' ? 'NO_ROAD_NEARBY' : 'NO_ROUTE');
}

async function rankNearestDrivers(
  context: AppContext,
  cityId: string,
  pickup: Position,
  fareRules: FareRule[],
) {
  const drivers = await listNearbyDrivers(context, cityId, pickup, fareRules);
  const nearestDrivers = fareRules.flatMap((rule) =>
    drivers
      .filter((driver) => driver.category === rule.category)
      .slice(0, RANKED_DRIVER_COUNT_PER_CATEGORY),
  );
  return rankByDrivingTime(context, cityId, pickup, nearestDrivers);
}

export async function createQuote(
  context: AppContext,
  { userId: passengerId, cityId }: PartyCaller,
  { pickup, destination }: Pick<Quote, 'pickup' | 'destination'>,
): Promise<Quote> {
  const { pool } = context;
  const [city, cityRules] = await Promise.all([getCity(pool, cityId), listFareRules(pool, cityId)]);
  if (!isInsideCity(city, pickup) || !isInsideCity(city, destination)) {
    throw new UnprocessableError('OUTSIDE_SERVICE_AREA');
  }
  const fareRules = cityRules.filter((rule) => rule.active);
  if (!city.active || fareRules.length === 0) throw new UnprocessableError('NO_ACTIVE_CATEGORY');

  const expiresAtMs = context.clock.getNowMs() + QUOTE_LIFETIME_MS;
  const [{ polyline, distanceM, durationS }, drivers] = await Promise.all([
    context.routePlanner.planRoute(cityId, pickup, destination).catch(throwRoutingRefusal),
    rankNearestDrivers(context, cityId, pickup, fareRules),
    enqueueJob(pool, 'deleteExpiredQuotes', {}, { runAtMs: expiresAtMs }),
  ]);
  const options = fareRules.map((rule) => {
    const estimatedFareCents = calculateFareCents(rule, distanceM, durationS);
    return {
      category: rule.category,
      estimatedFareCents,
      maxFareCents: getMaxFareCents(estimatedFareCents),
      pickupEtaS: drivers.find((driver) => driver.category === rule.category)?.pickupEtaS ?? null,
    };
  });

  const quote = { pickup, destination, polyline, distanceM, durationS, expiresAtMs };
  const id = await insertQuote(pool, { ...quote, passengerId, cityId, fareRules });
  return { ...quote, id, options };
}

/** A quote holds two addresses, so it is kept no longer than it can be used. */
export function deleteExpiredQuotes(context: AppContext): Promise<void> {
  return deleteQuotesExpiredBy(context.pool, context.clock.getNowMs());
}

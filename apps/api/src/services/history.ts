import {
  PAGE_SIZE,
  idSchema,
  type Address,
  type HistoryItem,
  type Page,
  type PeriodTotal,
  type RideDetails,
  type RouteResponse,
  type apiRoutes,
} from '@pertinho/shared';
import type { AppContext } from '../context';
import { getOnlyRow } from '../database/pool';
import { getCity } from '../database/repositories/cities';
import {
  listDistinctDestinations,
  listEndedRides,
  listPeriodTotals,
} from '../database/repositories/history';
import { findRating, listRatings } from '../database/repositories/ratings';
import { getPathPolyline } from '../database/repositories/rides';
import { ValidationError } from '../errors/appErrors';
import type { PartyCaller } from './auth/authorization';
import { getVisibleRide } from './rides/rideAccess';

const RECENT_DESTINATION_COUNT = 6;
const TOTALS_DAY_COUNT = 31;
const TOTALS_MONTH_COUNT = 12;

/** `cursor` is the id of the previous page's last ride. */
export async function listHistory(
  { pool }: AppContext,
  caller: PartyCaller,
  cursor: string | undefined,
): Promise<Page<HistoryItem>> {
  if (!idSchema.optional().safeParse(cursor).success) {
    throw new ValidationError([{ path: ['cursor'], message: 'INVALID' }]);
  }
  const rides = await listEndedRides(pool, caller, { afterRideId: cursor, limit: PAGE_SIZE + 1 });
  const pageRides = rides.slice(0, PAGE_SIZE);
  const rideIds = pageRides.map((ride) => ride.id);
  const ratingsByRideId = await listRatings(pool, rideIds, caller.userId);
  return {
    items: pageRides.map((ride) => ({ ride, ownRating: ratingsByRideId.get(ride.id) ?? null })),
    nextCursor: rides.length > PAGE_SIZE ? (rideIds.at(-1) ?? null) : null,
  };
}

export async function getRideDetails(
  { pool }: AppContext,
  caller: PartyCaller,
  rideId: string,
): Promise<RideDetails> {
  const ride = await getVisibleRide(pool, caller, rideId);
  return {
    ride,
    ownRating: (await findRating(pool, rideId, caller.userId)) ?? null,
    // The path would reveal the addresses that the ride of a deleted passenger hides.
    pathPolyline: ride.pickup && (await getPathPolyline(pool, rideId)),
  };
}

export function listRecentDestinations(
  { pool }: AppContext,
  caller: PartyCaller,
): Promise<Address[]> {
  return listDistinctDestinations(pool, caller, RECENT_DESTINATION_COUNT);
}

/** A ride counts in the period in which it ended, for the amount that the driver collected. */
export async function getDriverTotals(
  { pool, clock }: AppContext,
  { userId, cityId }: PartyCaller,
): Promise<RouteResponse<typeof apiRoutes.getDriverTotals>> {
  const { timeZone } = await getCity(pool, cityId);
  const nowMs = clock.getNowMs();
  const listTotals = (unit: 'day' | 'month', count: number) =>
    listPeriodTotals(pool, userId, { unit, count, timeZone, nowMs });
  const hasRides = (total: PeriodTotal) => total.rideCount > 0;

  const days = await listTotals('day', TOTALS_DAY_COUNT);
  const months = await listTotals('month', TOTALS_MONTH_COUNT);
  return {
    today: getOnlyRow({ rows: days }),
    days: days.filter(hasRides),
    months: months.filter(hasRides),
  };
}

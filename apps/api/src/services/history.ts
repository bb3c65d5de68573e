import type {
  Address,
  HistoryItem,
  Page,
  PeriodTotal,
  RideDetails,
  RouteResponse,
  apiRoutes,
} from '@pertinho/shared';
import type { AppContext } from '../context';
import { getCity } from '../database/repositories/cities';
import {
  listDistinctDestinations,
  listEndedRides,
  listPeriodTotals,
} from '../database/repositories/history';
import { findRating, listRatings } from '../database/repositories/ratings';
import { getPathPolyline } from '../database/repositories/rides';
import type { PartyCaller } from './auth/authorization';
import { loadPage } from './pagination';
import { getVisibleRide } from './rides/rideAccess';

const RECENT_DESTINATION_COUNT = 6;
const TOTALS_DAY_COUNT = 31;
const TOTALS_MONTH_COUNT = 12;

export async function listHistory(
  { pool }: AppContext,
  caller: PartyCaller,
  cursor: string | undefined,
): Promise<Page<HistoryItem>> {
  const page = await loadPage(cursor, (range) => listEndedRides(pool, caller, range));
  const rideIds = page.items.map((ride) => ride.id);
  const ratingsByRideId = await listRatings(pool, rideIds, caller.userId);
  return {
    ...page,
    items: page.items.map((ride) => ({ ride, ownRating: ratingsByRideId.get(ride.id) ?? null })),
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
  const [today] = days;
  if (!today) throw new Error(`Expected ${TOTALS_DAY_COUNT} daily totals, received 0`);
  return { today, days: days.filter(hasRides), months: months.filter(hasRides) };
}

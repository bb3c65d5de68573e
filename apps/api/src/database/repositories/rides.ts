import type { FareRule, PaymentMethod, Ride } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';
import type { StoredQuote } from './quotes';
import { getRide, selectRides } from './rideViews';

interface NewRide {
  clientId: string;
  quote: StoredQuote;
  fareRule: FareRule;
  estimatedFareCents: number;
  paymentMethod: PaymentMethod;
  requestedAtMs: number;
}

const COLUMNS_BY_FIELD = {
  status: 'status',
  driverId: 'driver_id',
  vehicle: 'vehicle',
  pathPolyline: 'path_polyline',
  actualDistanceM: 'actual_distance_m',
  actualDurationS: 'actual_duration_s',
  distanceSource: 'distance_source',
  finalFareCents: 'final_fare_cents',
  collectedFareCents: 'collected_fare_cents',
  paymentConfirmed: 'payment_confirmed',
  acceptedAtMs: 'accepted_at',
  arrivedAtMs: 'arrived_at',
  startedAtMs: 'started_at',
  endedAtMs: 'ended_at',
  closedAtMs: 'closed_at',
  cancelledBy: 'cancelled_by',
  cancelReason: 'cancel_reason',
  cancelComment: 'cancel_comment',
} as const;

type ChangeableField = keyof typeof COLUMNS_BY_FIELD;

interface StoredRide extends Ride {
  driverId: string;
  pathPolyline: string | null;
  cancelComment: string | null;
}

export type RideChange = Partial<Pick<StoredRide, ChangeableField>>;

/** Returns the new ride's id, or undefined if the passenger has an active ride or used `clientId`. */
export async function insertRide(database: Database, ride: NewRide): Promise<string | undefined> {
  const { quote } = ride;
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO rides (client_id, passenger_id, city_id, pickup, destination, quoted_polyline,
       distance_m, duration_s, category, fare_rule, estimated_fare_cents, payment_method,
       requested_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     ON CONFLICT DO NOTHING RETURNING id`,
    [
      ride.clientId,
      quote.passengerId,
      quote.cityId,
      quote.pickup,
      quote.destination,
      quote.polyline,
      quote.distanceM,
      quote.durationS,
      ride.fareRule.category,
      ride.fareRule,
      ride.estimatedFareCents,
      ride.paymentMethod,
      new Date(ride.requestedAtMs),
    ],
  );
  return rows[0]?.id;
}

export async function findRideIdByClientId(
  database: Database,
  passengerId: string,
  clientId: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM rides WHERE passenger_id = $1 AND client_id = $2',
    [passengerId, clientId],
  );
  return rows[0]?.id;
}

/**
 * Returns the ride, and blocks other changes to it, its offers and its chat until the commit.
 * Locks are taken in the order user, ride, driver profile.
 */
export async function lockRide(transaction: Database, rideId: string): Promise<Ride> {
  await transaction.query('SELECT 1 FROM rides WHERE id = $1 FOR NO KEY UPDATE', [rideId]);
  return getRide(transaction, rideId);
}

/** Writes the fields of `change` and increments the ride's version. */
export async function updateRide(
  database: Database,
  rideId: string,
  change: RideChange,
): Promise<void> {
  const fields = Object.keys(change) as ChangeableField[];
  const assignments = fields.map((field, index) => `${COLUMNS_BY_FIELD[field]} = $${index + 2}`);
  const values = fields.map((field) => {
    const value = change[field];
    return field.endsWith('AtMs') && typeof value === 'number' ? new Date(value) : value;
  });
  await database.query(
    `UPDATE rides SET version = version + 1, ${assignments.join(', ')} WHERE id = $1`,
    [rideId, ...values],
  );
}

/** Returns the rule that the ride was quoted with. */
export async function getRideFareRule(database: Database, rideId: string): Promise<FareRule> {
  const result = await database.query<{ fareRule: FareRule }>(
    'SELECT fare_rule AS "fareRule" FROM rides WHERE id = $1',
    [rideId],
  );
  return getOnlyRow(result).fareRule;
}

export async function getPathPolyline(database: Database, rideId: string): Promise<string | null> {
  const result = await database.query<{ pathPolyline: string | null }>(
    'SELECT path_polyline AS "pathPolyline" FROM rides WHERE id = $1',
    [rideId],
  );
  return getOnlyRow(result).pathPolyline;
}

export async function getShareToken(database: Database, rideId: string): Promise<string | null> {
  const result = await database.query<{ shareToken: string | null }>(
    'SELECT share_token AS "shareToken" FROM rides WHERE id = $1',
    [rideId],
  );
  return getOnlyRow(result).shareToken;
}

export async function findPartyRide(
  database: Database,
  rideId: string,
  userId: string,
): Promise<Ride | undefined> {
  const [ride] = await selectRides(database, 'WHERE id = $1 AND $2 IN (passenger_id, driver_id)', [
    rideId,
    userId,
  ]);
  return ride;
}

import { getCurrentLeg, type Ride, type RideParty } from '@pertinho/shared';
import { NotFoundError } from '../../errors/appErrors';
import type { Database } from '../pool';
import { buildPhotoUrl } from './photoUrl';

/** An operator sees phones after the ride, and a deleted user's data until it is erased. */
export type RideAudience = 'party' | 'operator';

interface PartyRow extends Omit<RideParty, 'photoUrl'> {
  photoId: string | null;
  isDeleted: boolean;
}

interface RideRow extends Omit<Ride, 'passenger' | 'driver'> {
  passenger: PartyRow;
  driver: PartyRow | null;
}

const selectParty = (idColumn: string) => `(
  SELECT json_build_object('id', users.id, 'name', name, 'photoId', photo_id, 'phone', phone,
    'ratingAvg', rating_avg, 'isDeleted', users.status = 'deleted')
  FROM users WHERE users.id = ${idColumn})`;

const SELECT_RIDES = `
  SELECT id, version, status, city_id AS "cityId", category, vehicle, pickup, destination,
    ${selectParty('passenger_id')} AS passenger, ${selectParty('driver_id')} AS driver,
    distance_m AS "distanceM", duration_s AS "durationS",
    actual_distance_m AS "actualDistanceM", actual_duration_s AS "actualDurationS",
    distance_source AS "distanceSource", estimated_fare_cents AS "estimatedFareCents",
    final_fare_cents AS "finalFareCents", collected_fare_cents AS "collectedFareCents",
    payment_method AS "paymentMethod", payment_confirmed AS "paymentConfirmed",
    to_epoch_ms(requested_at) AS "requestedAtMs", to_epoch_ms(accepted_at) AS "acceptedAtMs",
    to_epoch_ms(arrived_at) AS "arrivedAtMs", to_epoch_ms(started_at) AS "startedAtMs",
    to_epoch_ms(ended_at) AS "endedAtMs", to_epoch_ms(closed_at) AS "closedAtMs",
    cancelled_by AS "cancelledBy", cancel_reason AS "cancelReason"
  FROM rides`;

function toRide(row: RideRow, audience: RideAudience): Ride {
  const isHidden = (party: PartyRow | null) => audience === 'party' && party?.isDeleted === true;
  const hasPhones = audience === 'operator' || getCurrentLeg(row.status) !== null;
  // It could provoke the other party, who may still be within reach.
  const isReasonHidden = audience === 'party' && row.cancelReason === 'unsafe';

  function toParty(party: PartyRow): RideParty {
    const { id, name, ratingAvg, photoId, phone } = party;
    if (isHidden(party)) return { id, name: null, ratingAvg: null, photoUrl: null, phone: null };
    const photoUrl = photoId && buildPhotoUrl(photoId);
    return { id, name, ratingAvg, photoUrl, phone: hasPhones ? phone : null };
  }

  return {
    ...row,
    cancelReason: isReasonHidden ? 'other' : row.cancelReason,
    passenger: toParty(row.passenger),
    driver: row.driver && toParty(row.driver),
    vehicle: isHidden(row.driver) ? null : row.vehicle,
    pickup: isHidden(row.passenger) ? null : row.pickup,
    destination: isHidden(row.passenger) ? null : row.destination,
  };
}

/** For repositories: returns the rides that the SQL `clauses` (WHERE, ORDER BY, LIMIT) select. */
export async function selectRides(
  database: Database,
  clauses: string,
  values: unknown[],
  audience: RideAudience = 'party',
): Promise<Ride[]> {
  const { rows } = await database.query<RideRow>(`${SELECT_RIDES} ${clauses}`, values);
  return rows.map((row) => toRide(row, audience));
}

export async function getRide(
  database: Database,
  rideId: string,
  audience: RideAudience = 'party',
): Promise<Ride> {
  const [ride] = await selectRides(database, 'WHERE id = $1', [rideId], audience);
  if (!ride) throw new NotFoundError();
  return ride;
}

/** Returns the ride that has not ended for a passenger, or has not closed for a driver. */
export async function findOpenRide(database: Database, userId: string): Promise<Ride | undefined> {
  // Every reconnection runs it, and planning it costs more than executing it.
  const { rows } = await database.query<RideRow>({
    name: 'findOpenRide',
    text: `${SELECT_RIDES}
      WHERE (passenger_id = $1 AND ended_at IS NULL) OR (driver_id = $1 AND closed_at IS NULL)`,
    values: [userId],
  });
  return rows[0] && toRide(rows[0], 'party');
}

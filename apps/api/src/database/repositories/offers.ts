import type { Offer } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';

type OfferResponse = 'pending' | 'accepted' | 'declined' | 'expired';

export interface OfferState extends Pick<Offer, 'id' | 'rideId' | 'expiresAtMs'> {
  driverId: string;
  response: OfferResponse;
}

type NewOffer = Pick<OfferState, 'rideId' | 'driverId' | 'expiresAtMs'> &
  Pick<Offer, 'sentAtMs' | 'pickupDistanceM' | 'pickupEtaS'>;

const STATE_COLUMNS = `id, ride_id AS "rideId", driver_id AS "driverId", response,
  to_epoch_ms(expires_at) AS "expiresAtMs"`;

const selectOffers = (source: string) => `
  SELECT offer.id, ride_id AS "rideId", to_epoch_ms(sent_at) AS "sentAtMs",
    to_epoch_ms(expires_at) AS "expiresAtMs", category, payment_method AS "paymentMethod",
    estimated_fare_cents AS "estimatedFareCents", rating_avg AS "passengerRatingAvg", pickup,
    destination, pickup_distance_m AS "pickupDistanceM", pickup_eta_s AS "pickupEtaS",
    quoted_polyline AS polyline, distance_m AS "distanceM", duration_s AS "durationS"
  FROM ${source} AS offer
  JOIN rides ON rides.id = offer.ride_id
  JOIN users ON users.id = rides.passenger_id`;

export async function insertOffer(database: Database, offer: NewOffer): Promise<Offer> {
  const result = await database.query<Offer>(
    `WITH new_offer AS (
       INSERT INTO ride_offers (ride_id, driver_id, pickup_distance_m, pickup_eta_s, sent_at,
         expires_at)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING *)
     ${selectOffers('new_offer')}`,
    [
      offer.rideId,
      offer.driverId,
      offer.pickupDistanceM,
      offer.pickupEtaS,
      new Date(offer.sentAtMs),
      new Date(offer.expiresAtMs),
    ],
  );
  return getOnlyRow(result);
}

/** Returns the offer that the driver can still answer at `nowMs`. */
export async function findPendingOffer(
  database: Database,
  driverId: string,
  nowMs: number,
): Promise<Offer | undefined> {
  const { rows } = await database.query<Offer>(
    `${selectOffers('ride_offers')}
     WHERE offer.driver_id = $1 AND response = 'pending' AND expires_at > $2`,
    [driverId, new Date(nowMs)],
  );
  return rows[0];
}

export async function findOfferState(
  database: Database,
  offerId: string,
): Promise<OfferState | undefined> {
  const { rows } = await database.query<OfferState>(
    `SELECT ${STATE_COLUMNS} FROM ride_offers WHERE id = $1`,
    [offerId],
  );
  return rows[0];
}

export async function listOfferStates(database: Database, rideId: string): Promise<OfferState[]> {
  const { rows } = await database.query<OfferState>(
    `SELECT ${STATE_COLUMNS} FROM ride_offers WHERE ride_id = $1`,
    [rideId],
  );
  return rows;
}

/** Gives `response` to the ride's pending offer, if it has one, and returns that offer. */
export async function closePendingOffer(
  database: Database,
  rideId: string,
  response: Exclude<OfferResponse, 'pending'>,
): Promise<OfferState | undefined> {
  const { rows } = await database.query<OfferState>(
    `UPDATE ride_offers SET response = $2 WHERE ride_id = $1 AND response = 'pending'
     RETURNING ${STATE_COLUMNS}`,
    [rideId, response],
  );
  return rows[0];
}

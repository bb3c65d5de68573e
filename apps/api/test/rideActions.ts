import {
  apiRoutes,
  type Address,
  type Category,
  type Offer,
  type PartyCancelReason,
  type Ride,
  type RideCommand,
} from '@pertinho/shared';
import { callApi } from './apiClient';
import { getTestAddress, getTestPosition } from './testCity';
import type { TestServer } from './testServer';
import { createDriver, createPassenger, type TestUser } from './userFactories';

const DRIVING_STEP_M = 50;
const DRIVING_STEP_MS = 5_000;

/** Asks for a quote, by default for 2 km east from the centre. */
export function requestQuote(
  passenger: TestUser,
  addresses: { pickup?: Address; destination?: Address } = {},
) {
  const body = { pickup: getTestAddress(0, 0), destination: getTestAddress(2000, 0), ...addresses };
  return callApi(passenger, apiRoutes.createQuote, { body });
}

export function requestRide(
  passenger: TestUser,
  request: { quoteId: string; category?: Category; clientId?: string },
) {
  return callApi(passenger, apiRoutes.requestRide, {
    body: { clientId: crypto.randomUUID(), category: 'car', paymentMethod: 'cash', ...request },
  });
}

/** Has a new passenger request a car through the API. */
export async function startSearch(server: TestServer) {
  const passenger = await createPassenger(server);
  const { body: quote } = await requestQuote(passenger);
  const { body: snapshot } = await requestRide(passenger, { quoteId: quote.id });
  return { passenger, quote, ride: snapshot.ride };
}

export async function fetchUserState(user: TestUser, knownRideId?: string) {
  return (await callApi(user, apiRoutes.getUserState, { query: { knownRideId } })).body;
}

export async function fetchOffer(driver: TestUser): Promise<Offer | null> {
  return (await fetchUserState(driver)).offer;
}

export async function fetchRide(user: TestUser, rideId: string): Promise<Ride> {
  return (await callApi(user, apiRoutes.getRideSnapshot, { params: { rideId } })).body.ride;
}

export async function getOffer(driver: TestUser): Promise<Offer> {
  const offer = await fetchOffer(driver);
  if (!offer) throw new Error(`Driver ${driver.id} has no pending offer`);
  return offer;
}

/** Starts a search whose first offer is pending with a new driver. */
export async function createOfferedRide(server: TestServer) {
  const driver = await createDriver(server);
  const search = await startSearch(server);
  return { ...search, driver, offer: await getOffer(driver) };
}

export function respondToOffer(driver: TestUser, offer: Offer, response: 'accepted' | 'declined') {
  return callApi(driver, apiRoutes.respondToOffer, { body: { offerId: offer.id, response } });
}

interface CommandFields extends Partial<Pick<RideCommand, 'clientId' | 'occurredAtMs'>> {
  type: RideCommand['type'];
  reason?: PartyCancelReason;
  collectedFareCents?: number;
}

/** Returns a command with a new client id, tapped now. */
export function buildCommand(server: TestServer, ride: Ride, fields: CommandFields): RideCommand {
  const occurredAtMs = server.clock.getNowMs();
  return { clientId: crypto.randomUUID(), rideId: ride.id, occurredAtMs, ...fields } as RideCommand;
}

export function sendCommand(server: TestServer, user: TestUser, ride: Ride, fields: CommandFields) {
  return callApi(user, apiRoutes.sendRideCommand, { body: buildCommand(server, ride, fields) });
}

/** Records a drive along the centre's east-west street at 10 m/s, and advances the clock with it. */
export async function recordDrive(
  server: TestServer,
  ride: Ride,
  {
    fromEastM,
    toEastM,
    isMocked = false,
  }: { fromEastM: number; toEastM: number; isMocked?: boolean },
): Promise<void> {
  const stepM = toEastM < fromEastM ? -DRIVING_STEP_M : DRIVING_STEP_M;
  for (let index = 0; index <= (toEastM - fromEastM) / stepM; index++) {
    if (index > 0) server.clock.advanceTime(DRIVING_STEP_MS);
    const { lat, lng } = getTestPosition(fromEastM + index * stepM, 0);
    await server.context.pool.query(
      `INSERT INTO location_samples (ride_id, sampled_at, lat, lng, accuracy_m, is_mocked)
       VALUES ($1, $2, $3, $4, 8, $5) ON CONFLICT DO NOTHING`,
      [ride.id, new Date(server.clock.getNowMs()), lat, lng, isMocked],
    );
  }
}

export async function listStoredAlerts(server: TestServer) {
  const { rows } = await server.context.pool.query('SELECT kind, user_id AS "userId" FROM alerts');
  return rows;
}

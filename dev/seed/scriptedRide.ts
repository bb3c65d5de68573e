import { randomUUID } from 'node:crypto';
import {
  SAMPLE_INTERVAL_MS,
  apiRoutes,
  createRouteLine,
  decodePolyline,
  getPositionAtOffset,
  type Address,
  type Category,
  type LocationSample,
  type PaymentMethod,
  type Position,
  type Ride,
  type RideCommand,
} from '@pertinho/shared';
import type { DevServer } from '../devServer';
import { SimulatedVehicle } from '../simulator/simulatedVehicle';
import type { ApiSession } from './apiSession';

const UPLOAD_BATCH_SIZE = 100;

export interface RideOrder {
  pickup: Address;
  destination: Address;
  category?: Category;
  paymentMethod?: PaymentMethod;
}

export interface RideScript extends RideOrder {
  passenger: ApiSession;
  driver: ApiSession;
  /** Where the driver is at acceptance. The default is the pickup. */
  driverPosition?: Position;
}

type CommandFields<Command = RideCommand> = Command extends unknown
  ? Omit<Command, 'clientId' | 'rideId' | 'occurredAtMs'>
  : never;

export async function sendRideCommand(
  session: ApiSession,
  rideId: string,
  fields: CommandFields,
  occurredAtMs = Date.now(),
): Promise<Ride> {
  const body = { ...fields, clientId: randomUUID(), rideId, occurredAtMs };
  return (await session.callRoute(apiRoutes.sendRideCommand, { body })).ride;
}

/** Uploads one sample, taken now unless it has a `ts`. */
export function uploadPosition(session: ApiSession, sample: Position & Partial<LocationSample>) {
  const samples = [{ ts: Date.now(), accuracyM: 8, ...sample }];
  return session.callRoute(apiRoutes.uploadSamples, { body: { samples } });
}

/** Uploads a sample of a moving vehicle at `offsetM` along the route of the driver's ride. */
export async function uploadRoutePosition(driver: ApiSession, offsetM: number, accuracyM = 8) {
  const { snapshot } = await driver.callRoute(apiRoutes.getUserState);
  if (!snapshot?.route) throw new Error(`Driver ${driver.phone} has no ride with a route`);
  const line = createRouteLine(decodePolyline(snapshot.route.polyline));
  await uploadPosition(driver, { ...getPositionAtOffset(line, offsetM), speedMps: 6, accuracyM });
}

export async function setDriverOnline(driver: ApiSession, position: Position): Promise<void> {
  await driver.callRoute(apiRoutes.setAvailability, { body: { online: true } });
  await uploadPosition(driver, position);
}

export async function requestRide(
  passenger: Pick<ApiSession, 'callRoute'>,
  order: RideOrder,
): Promise<Ride> {
  const { pickup, destination, category = 'car', paymentMethod = 'pix' } = order;
  const quote = await passenger.callRoute(apiRoutes.createQuote, { body: { pickup, destination } });
  const body = { clientId: randomUUID(), quoteId: quote.id, category, paymentMethod };
  return (await passenger.callRoute(apiRoutes.requestRide, { body })).ride;
}

export async function createAcceptedRide(script: RideScript): Promise<Ride> {
  const { passenger, driver, driverPosition = script.pickup } = script;
  await setDriverOnline(driver, driverPosition);
  const { id: rideId } = await requestRide(passenger, script);
  const { offer } = await driver.callRoute(apiRoutes.getUserState);
  if (!offer) throw new Error(`Ride ${rideId} was not offered to driver ${driver.phone}`);
  await driver.callRoute(apiRoutes.respondToOffer, {
    body: { offerId: offer.id, response: 'accepted' },
  });
  return (await driver.callRoute(apiRoutes.getRideSnapshot, { params: { rideId } })).ride;
}

/** Returns the samples of a drive along `path`, with timestamps that start at 0. */
function simulateTrace(origin: Position, path: Position[]): LocationSample[] {
  const vehicle = new SimulatedVehicle(origin);
  vehicle.followPath(path);
  const trace = [vehicle.readSample(0)];
  while (!vehicle.hasArrived()) {
    vehicle.advanceTime(SAMPLE_INTERVAL_MS / 1000);
    trace.push(vehicle.readSample(trace.length * SAMPLE_INTERVAL_MS));
  }
  return trace;
}

/** Creates a ride that was driven along the roads and finished at `endedAtMs`, not yet paid. */
export async function createCompletedRide(
  server: DevServer,
  script: RideScript,
  endedAtMs = Date.now(),
): Promise<Ride> {
  const { driver, pickup, destination } = script;
  const { id: rideId } = await createAcceptedRide(script);
  const route = await server.context.routePlanner.planRoute(server.city.id, pickup, destination);
  const relativeTrace = simulateTrace(pickup, decodePolyline(route.polyline));
  const startedAtMs = endedAtMs - (relativeTrace.length - 1) * SAMPLE_INTERVAL_MS;
  const trace = relativeTrace.map((sample) => ({ ...sample, ts: sample.ts + startedAtMs }));

  // With the acceptance moved back, the rest arrives as it does from a phone that was offline.
  await server.context.pool.query(
    'UPDATE rides SET requested_at = $2, accepted_at = $2 WHERE id = $1',
    [rideId, new Date(startedAtMs)],
  );
  await sendRideCommand(driver, rideId, { type: 'arrive' }, startedAtMs);
  await sendRideCommand(driver, rideId, { type: 'start' }, startedAtMs);
  for (let index = 0; index < trace.length; index += UPLOAD_BATCH_SIZE) {
    const samples = trace.slice(index, index + UPLOAD_BATCH_SIZE);
    await driver.callRoute(apiRoutes.uploadSamples, { body: { samples } });
  }
  return sendRideCommand(driver, rideId, { type: 'finish' }, endedAtMs);
}

export async function createPaidRide(
  server: DevServer,
  script: RideScript,
  endedAtMs?: number,
): Promise<Ride> {
  const ride = await createCompletedRide(server, script, endedAtMs);
  const collectedFareCents = ride.finalFareCents ?? ride.estimatedFareCents;
  return sendRideCommand(
    script.driver,
    ride.id,
    { type: 'confirmPayment', collectedFareCents },
    endedAtMs,
  );
}

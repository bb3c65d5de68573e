import { SAMPLE_INTERVAL_MS, apiRoutes, type LocationSample } from '@pertinho/shared';
import { findLastSample } from '../src/database/repositories/locations';
import { listTraceSamples } from '../src/database/repositories/traces';
import { callApi, connectSocket, type TestSocket } from './apiClient';
import { createRide } from './rideFactories';
import { getTestPosition } from './testCity';
import type { TestServer } from './testServer';
import type { TestUser } from './userFactories';

/** Returns a sample taken now, `eastM` east and `northM` north of the centre. */
export function createSample(server: TestServer, eastM: number, northM = 0): LocationSample {
  return { ...getTestPosition(eastM, northM), ts: server.clock.getNowMs(), accuracyM: 8 };
}

/** Advances the clock by one sample interval and returns a sample taken then. */
export function createNextSample(server: TestServer, eastM: number, northM = 0): LocationSample {
  server.clock.advanceTime(SAMPLE_INTERVAL_MS);
  return createSample(server, eastM, northM);
}

export function uploadSamples(user: TestUser, samples: unknown[]) {
  return callApi(user, apiRoutes.uploadSamples, { body: { samples } });
}

/** Creates a ride whose tracking has started and whose parties are connected. */
export async function createLiveRide(...parameters: Parameters<typeof createRide>) {
  const [server] = parameters;
  const { passenger, driver, ride } = await createRide(...parameters);
  const snapshot = await server.context.tracking.publishRideChange(ride.id);
  const passengerSocket = await connectSocket(passenger);
  const driverSocket = await connectSocket(driver);
  return { passenger, driver, ride, snapshot, passengerSocket, driverSocket };
}

/** Resolves once `socket` has received all that the server emitted to it before this call. */
export async function flushEvents(socket: TestSocket): Promise<void> {
  await socket.sendEvent('clock:sync', {});
}

export async function listTraceTimes(server: TestServer, rideId: string): Promise<number[]> {
  const samples = await listTraceSamples(server.context.pool, rideId);
  return samples.map(({ ts }) => ts);
}

export async function findPositionTime(server: TestServer, userId: string) {
  const sample = await findLastSample(server.context.pool, userId);
  return sample?.ts;
}

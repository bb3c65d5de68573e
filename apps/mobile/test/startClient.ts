import { SAMPLE_INTERVAL_MS, type LocationSample, type UserState } from '@pertinho/shared';
import { waitFor } from '@testing-library/react-native';
import { TOKENS_KEY } from '../src/api/tokenManager';
import { createAppClient } from '../src/services/appClient';
import type { AppClient } from '../src/services/types';
import { createFakeDeviceServices, type FakeDeviceServices } from './fakeDeviceServices';
import {
  PICKUP,
  createDriver,
  createDriverProfile,
  createTokens,
  createUserState,
} from './fixtures';
import { InMemoryApi } from './inMemoryApi';

const teardowns: (() => unknown)[] = [];

afterEach(() => Promise.all(teardowns.splice(0).map((tearDown) => tearDown())));

/** Resolves once `client` has handled every event that `api` emitted before this call. */
export async function flushEvents(api: InMemoryApi, client: AppClient): Promise<void> {
  const offerId = crypto.randomUUID();
  await waitFor(() => {
    api.emitEvent('offer:closed', { offerId });
    expect(client.store.getState().closedOfferId).toBe(offerId);
  });
}

/** Starts a signed-in, connected client with no screens. `state` answers `GET /me/state`. */
export async function startClient(
  state: Partial<UserState> = {},
  services = createFakeDeviceServices(),
) {
  const api = new InMemoryApi(createUserState(state), services.clock.getWallTimeMs);
  api.setHandler('uploadSamples', () => {
    return {
      serverTimeMs: services.clock.getWallTimeMs(),
      rejections: [],
      offer: null,
      ride: null,
    };
  });
  const apiUrl = await api.startServer();
  teardowns.push(() => api.stopServer());
  await services.secureStorage.setItem(TOKENS_KEY, JSON.stringify(createTokens()));

  function launchClient(): AppClient {
    const newClient = createAppClient({ apiUrl, services });
    teardowns.unshift(newClient.dispose);
    return newClient;
  }

  const client = launchClient();
  await flushEvents(api, client);
  await client.reconnect();
  return { api, services, client, launchClient, getState: client.store.getState };
}

export function startDriverClient({ online }: { online: boolean }, state?: Partial<UserState>) {
  return startClient({
    user: createDriver(),
    driverProfile: createDriverProfile({ online }),
    ...state,
  });
}

/** Lets 5 s pass and returns a valid reading taken then. */
export function createNextReading({ clock }: FakeDeviceServices): LocationSample {
  clock.advanceTime(SAMPLE_INTERVAL_MS);
  return { lat: PICKUP.lat, lng: PICKUP.lng, ts: clock.getWallTimeMs(), accuracyM: 8 };
}

/** Returns the samples that came over the socket, then those that came over HTTP. */
export function listUploadedSamples(api: InMemoryApi): LocationSample[] {
  return [
    ...api.getCalls('driver:location').map(({ body }) => body),
    ...api.getCalls('uploadSamples').flatMap(({ body }) => body.samples as LocationSample[]),
  ];
}

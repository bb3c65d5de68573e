import { createAppClient } from '@pertinho/mobile/src/services/appClient';
import { TOKENS_KEY } from '@pertinho/mobile/src/api/tokenManager';
import { createFakeDeviceServices } from '@pertinho/mobile/test/fakeDeviceServices';
import type { Tokens } from '@pertinho/shared';

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

/** Runs the app's own client, with no screens, signed in with `tokens`. */
export function createSimulatedPhone(apiUrl: string, tokens: Tokens) {
  const services = createFakeDeviceServices();
  services.secureStorage.items.set(TOKENS_KEY, JSON.stringify(tokens));
  return { services, client: createAppClient({ apiUrl, services }) };
}

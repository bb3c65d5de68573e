import type { UserState } from '@pertinho/shared';
import { cleanup, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../src/App';
import { createAppClient } from '../src/services/appClient';
import { createFakeDeviceServices, type FakeDeviceServices } from './fakeDeviceServices';
import { createTokens, createUserState } from './fixtures';
import { InMemoryApi } from './inMemoryApi';

interface RenderOptions {
  /** Overrides the response of `GET /me/state`, which is a passenger with no ride. */
  state?: Partial<UserState>;
  isSignedIn?: boolean;
  services?: FakeDeviceServices;
  /** Sets the responses that the first screen needs. */
  setUpApi?: (api: InMemoryApi) => void;
}

const teardowns: (() => Promise<void>)[] = [];

afterEach(async () => {
  cleanup();
  await Promise.all(teardowns.splice(0).map((tearDown) => tearDown()));
});

/**
 * Renders the whole app with its real client, a fake phone and the in-memory API. A signed-in app
 * has connected its socket and loaded its state when the promise resolves.
 */
export async function renderApp({
  state,
  isSignedIn = true,
  services = createFakeDeviceServices(),
  setUpApi,
}: RenderOptions = {}) {
  const api = new InMemoryApi(createUserState(state), services.clock.getWallTimeMs);
  setUpApi?.(api);
  const apiUrl = await api.startServer();
  if (isSignedIn)
    await services.secureStorage.setItem('pertinho.tokens', JSON.stringify(createTokens()));

  const client = createAppClient({ apiUrl, services });
  teardowns.push(() => {
    client.dispose();
    return api.stopServer();
  });

  // Responses arrive over real sockets at any moment, so no act() scope could contain them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<App services={services} client={client} />);
  const expectedState = isSignedIn ? { isSynced: true } : { sessionStatus: 'signedOut' };
  await waitFor(() => expect(client.store.getState()).toMatchObject(expectedState));
  // The state can arrive over HTTP first, and an event emitted before the handshake would be lost.
  if (client.store.getState().user)
    await waitFor(() => expect(api.hasConnectedSocket()).toBe(true));
  return { api, client, services };
}

/** Waits until the control is enabled, and presses it. */
export async function pressControl(
  role: Parameters<typeof screen.findByRole>[0],
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await userEvent.press(control);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await userEvent.paste(field, text);
}

export async function openDrawerRow(name: string): Promise<void> {
  await pressButton('Menu');
  await pressButton(name);
}

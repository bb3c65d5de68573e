import { apiRoutes } from '@pertinho/shared';
import { waitFor } from '@testing-library/react-native';
import { createMessage, createRideSnapshot } from '../../test/fixtures';
import {
  createNextReading,
  listUploadedSamples,
  startClient,
  startDriverClient,
} from '../../test/startClient';

const SERVER_FAILURE = { code: 'INTERNAL_ERROR', message: 'Try again' } as const;

describe('secure storage that is locked', () => {
  it('fault case 7: keeps the session and the outbox', async () => {
    const { api, client, services, launchClient } = await startClient({
      snapshot: createRideSnapshot(),
    });
    client.dispose();
    await client.sendMessage('Estou no portão');
    api.setHandler('sendMessage', ({ body }) => createMessage(body));
    services.secureStorage.failingReadCount = 1;

    const { store } = launchClient();

    await waitFor(() => expect(store.getState().messages).toHaveLength(1));
    expect(store.getState().sessionStatus).toBe('signedIn');
  });

  it('fault case 7: keeps the samples of a background launch until it opens', async () => {
    const { api, client, services, launchClient } = await startDriverClient({ online: true });
    client.dispose();
    services.appState.setForeground(false);
    services.secureStorage.failingReadCount = Infinity;
    const relaunchedClient = launchClient();
    await services.location.emitTaskSamples([createNextReading(services)]);

    services.secureStorage.failingReadCount = 0;
    await relaunchedClient.reconnect();

    expect(listUploadedSamples(api)).toHaveLength(1);
  });
});

describe('the session', () => {
  it('survives a corrupt state cache', async () => {
    const { client, services, launchClient } = await startClient();
    client.dispose();
    services.storage.items.set('pertinho.state', '{"user":');

    const { store } = launchClient();

    await waitFor(() => expect(store.getState().user?.name).toBe('Mariana Alves'));
  });

  it.each([
    ['INTERNAL_ERROR', 'signedIn'],
    ['RATE_LIMITED', 'signedIn'],
    ['REFRESH_TOKEN_INVALID', 'signedOut'],
  ] as const)('after a refresh that fails with %s is %s', async (code, expectedStatus) => {
    const { api, client, services, getState } = await startClient();
    api.setError('refreshTokens', { code, message: 'Refresh failed' });
    services.clock.advanceTime(15 * 60_000);

    await expect(client.callRoute(apiRoutes.listCities)).rejects.toMatchObject({ code });

    expect(getState().sessionStatus).toBe(expectedStatus);
  });
});

describe('signOut', () => {
  it('is refused during a ride', async () => {
    const { client } = await startClient({ snapshot: createRideSnapshot() });

    await expect(client.signOut()).rejects.toMatchObject({ code: 'SIGN_OUT_RIDE_ACTIVE' });
  });

  it('is refused while the outbox has entries', async () => {
    const { api, client } = await startClient({ snapshot: createRideSnapshot() });
    api.setError('sendRideCommand', SERVER_FAILURE);
    await client.sendRideCommand({ type: 'cancel' });

    await expect(client.signOut()).rejects.toMatchObject({ code: 'OUTBOX_NOT_EMPTY' });
  });

  it('deletes the tokens although the server fails', async () => {
    const { api, client, services } = await startClient();
    api.setError('signOut', SERVER_FAILURE);

    await client.signOut();

    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('deleteAccount', () => {
  it('is refused while the outbox has entries', async () => {
    const { api, client } = await startClient({ snapshot: createRideSnapshot() });
    api.setError('raiseEmergency', SERVER_FAILURE);
    await client.raiseEmergency();

    await expect(client.deleteAccount()).rejects.toMatchObject({ code: 'OUTBOX_NOT_EMPTY' });
  });
});

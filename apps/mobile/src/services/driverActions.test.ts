import { waitFor } from '@testing-library/react-native';
import { createDriverProfile, createOffer, createRideSnapshot } from '../../test/fixtures';
import { startDriverClient } from '../../test/startClient';
import { selectRoute } from '../store/rideSelectors';
import { selectAvailability } from '../store/statusSelectors';

async function startOfflineDriver() {
  const driver = await startDriverClient({ online: false });
  driver.api.setHandler('setAvailability', ({ body }) => {
    driver.api.state.driverProfile = createDriverProfile(body);
    return driver.api.state.driverProfile;
  });
  return driver;
}

describe('goOnline', () => {
  it('succeeds when notifications are denied', async () => {
    const { client, services, getState } = await startOfflineDriver();
    services.notifications.promptResult = { status: 'denied', canAskAgain: false };

    await client.goOnline();

    expect(selectAvailability(getState())).toBe('online');
    expect(getState().notificationPermission?.status).toBe('denied');
  });

  it.each([
    ['LOCATION_DENIED', { promptResult: { status: 'denied' } }],
    ['LOCATION_APPROXIMATE', { promptResult: { status: 'granted', isApproximate: true } }],
    ['GPS_OFF', { gpsEnabled: false }],
    ['LOCATION_TASK_FAILED', { startTaskError: new Error('The service did not start') }],
  ])('fails with %s and does not tell the server', async (code, locationState) => {
    const { api, client, services, getState } = await startOfflineDriver();
    Object.assign(services.location, locationState);

    await expect(client.goOnline()).rejects.toMatchObject({ code });

    expect(selectAvailability(getState())).toBe('offline');
    expect(api.getCalls('setAvailability')).toEqual([]);
  });

  it('stops the task when the server refuses', async () => {
    const { api, client, services } = await startOfflineDriver();
    api.setError('setAvailability', { code: 'DRIVER_NOT_APPROVED', message: 'Awaiting approval' });

    await expect(client.goOnline()).rejects.toThrow('Awaiting approval');

    await waitFor(() => expect(services.location.taskRunning).toBe(false));
  });
});

describe('a task start that is rejected because the app left the foreground', () => {
  async function goOnlineWhileLeaving() {
    const driver = await startOfflineDriver();
    const { location, appState } = driver.services;
    jest.spyOn(location, 'startTask').mockImplementationOnce(async () => {
      appState.setForeground(false);
      throw new Error('A foreground service cannot start in the background');
    });
    const completion = driver.client.goOnline();
    await waitFor(() => expect(appState.isForeground()).toBe(false));
    return { ...driver, completion };
  }

  it('fault case 4: is not shown or reported as online', async () => {
    const { api, client, getState } = await goOnlineWhileLeaving();

    await client.reconnect();

    expect(selectAvailability(getState())).toBe('connecting');
    expect(api.getCalls('setAvailability')).toEqual([]);
  });

  it('fault case 4: is retried on return', async () => {
    const { services, getState, completion } = await goOnlineWhileLeaving();

    services.appState.setForeground(true);
    await completion;

    expect(services.location.taskRunning).toBe(true);
    expect(selectAvailability(getState())).toBe('online');
  });
});

describe('an offer', () => {
  it('closes when the server refuses the response', async () => {
    const offer = createOffer();
    const { api, client, getState } = await startDriverClient({ online: true }, { offer });
    api.setError('respondToOffer', { code: 'OFFER_UNAVAILABLE', message: 'No longer available' });

    const response = client.respondToOffer({ offerId: offer.id, response: 'accepted' });

    await expect(response).rejects.toThrow('No longer available');
    expect(getState().offer).toBeNull();
  });

  it('closes at its deadline with no event from the server', async () => {
    const { api, services, getState } = await startDriverClient({ online: true });

    api.emitEvent('offer:new', createOffer({ expiresAtMs: Date.now() + 100 }));

    await waitFor(() => expect(services.notifications.shown).toHaveLength(1));
    await waitFor(() => expect(getState().offer).toBeNull());
  });

  it('supplies the route when the ride starts before the server answers', async () => {
    const offer = createOffer();
    const { api, client, getState } = await startDriverClient({ online: true }, { offer });
    api.setResponse('respondToOffer', { snapshot: createRideSnapshot() });
    api.setError('sendRideCommand', { code: 'INTERNAL_ERROR', message: 'Try again' });
    await client.respondToOffer({ offerId: offer.id, response: 'accepted' });

    await client.sendRideCommand({ type: 'arrive' });
    await client.sendRideCommand({ type: 'start' });

    expect(selectRoute(getState())).toMatchObject({ leg: 'destination', polyline: offer.polyline });
  });
});

import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import { createCity, createDriver } from '../../../test/fixtures';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';

const firstCity = createCity();
const neighbouringCity = createCity({
  id: randomUUID(),
  name: 'Serra Alta',
  center: { lat: -17.05, lng: -50 },
});

async function renderRegistration(services = createFakeDeviceServices()) {
  const app = await renderApp({ state: { user: null }, services });
  app.api.setResponse('listCities', [firstCity, neighbouringCity]);
  return app;
}

async function openCityScreen() {
  await pressControl('radio', 'Driver');
  await fillField('Name', ' Carlos  Souza ');
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Which city are you in?' });
}

function createServicesWithoutPermission(canAskAgain: boolean) {
  const services = createFakeDeviceServices();
  services.location.permission = { status: 'denied', canAskAgain, isApproximate: false };
  return services;
}

it('registers the chosen role, name and city', async () => {
  const { api, client } = await renderRegistration();
  api.setResponse('registerUser', createDriver());
  await openCityScreen();
  await pressControl('radio', /Serra Alta/);
  api.state.user = createDriver();

  await pressButton('Confirm city');

  await waitFor(() => expect(client.store.getState().user).not.toBeNull());
  expect(api.getCalls('registerUser')).toEqual([
    { body: { role: 'driver', name: 'Carlos Souza', cityId: neighbouringCity.id } },
  ]);
});

it('suggests the nearest city whose service area contains the phone', async () => {
  const { services } = await renderRegistration();
  await openCityScreen();

  act(() => services.location.emitPosition({ ...neighbouringCity.center, ts: Date.now() }));

  expect(await screen.findByRole('radio', { name: /Serra Alta/ })).toBeChecked();
});

it("keeps the user's choice when the position arrives later", async () => {
  const { services } = await renderRegistration();
  await openCityScreen();
  await pressControl('radio', /Vale do Ipê/);

  act(() => services.location.emitPosition({ ...neighbouringCity.center, ts: Date.now() }));

  expect(screen.getByRole('radio', { name: /Vale do Ipê/ })).toBeChecked();
});

it('says so when the phone is outside every city', async () => {
  const { services } = await renderRegistration();
  await openCityScreen();

  act(() => services.location.emitPosition({ lat: -3, lng: -60, ts: Date.now() }));

  expect(await screen.findByRole('alert', { name: 'Not served here yet' })).toBeOnTheScreen();
});

it('explains the use of the location before the system prompt', async () => {
  const { services } = await renderRegistration(createServicesWithoutPermission(true));
  await openCityScreen();

  await pressButton('Use my location');

  expect(await screen.findByRole('heading', { name: 'Use your location' })).toBeOnTheScreen();
  expect(services.location.permissionRequestCount).toBe(0);
});

it('suggests a city once the permission is granted', async () => {
  const { services } = await renderRegistration(createServicesWithoutPermission(true));
  await openCityScreen();
  await pressButton('Use my location');

  await pressButton('Continue');
  const cityRadio = await screen.findByRole('radio', { name: /Vale do Ipê/ });
  act(() => services.location.emitPosition({ ...firstCity.center, ts: Date.now() }));

  expect(cityRadio).toBeChecked();
});

it('offers the settings when the system no longer prompts', async () => {
  const { services } = await renderRegistration(createServicesWithoutPermission(false));
  await openCityScreen();
  await pressButton('Use my location');

  await pressButton('Open settings');

  expect(services.location.openedSettings).toEqual(['permission']);
});

it('loads the cities again after a failure', async () => {
  const { api } = await renderRegistration();
  api.setError('listCities', { code: 'NOT_FOUND', message: 'Not found.' });
  await openCityScreen();
  await screen.findByRole('heading', { name: 'Could not load' });
  api.setResponse('listCities', [firstCity]);

  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: /Vale do Ipê/ })).toBeOnTheScreen();
});

it('says so when no city is active', async () => {
  const { api } = await renderRegistration();
  api.setResponse('listCities', []);

  await openCityScreen();

  expect(await screen.findByRole('heading', { name: /any city yet/ })).toBeOnTheScreen();
});

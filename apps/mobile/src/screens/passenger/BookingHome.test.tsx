import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import { DESTINATION, PICKUP } from '../../../test/fixtures';
import { pressButton, renderApp } from '../../../test/renderApp';

it('draws the nearby vehicles on the map', async () => {
  const vehicles = [
    { lat: PICKUP.lat, lng: PICKUP.lng, category: 'moto' as const, headingDeg: 90 },
  ];

  const { services } = await renderApp({
    setUpApi: (api) => api.setResponse('listNearbyVehicles', vehicles),
  });

  await waitFor(() => expect(JSON.stringify(services.map.features)).toContain('moto'));
});

it('lists the recent destinations', async () => {
  await renderApp({ setUpApi: (api) => api.setResponse('listRecentDestinations', [DESTINATION]) });

  expect(await screen.findByRole('button', { name: /Mercado Municipal/ })).toBeOnTheScreen();
});

function renderWithoutLocationPermission() {
  const services = createFakeDeviceServices();
  services.location.permission = {
    status: 'undetermined',
    canAskAgain: true,
    isApproximate: false,
  };
  return renderApp({ services });
}

it('explains the use of the location before the system prompt', async () => {
  const { services } = await renderWithoutLocationPermission();

  await screen.findByRole('button', { name: 'Continue' });

  expect(services.location.permissionRequestCount).toBe(0);
});

it('opens the system prompt after the explanation', async () => {
  const { services } = await renderWithoutLocationPermission();

  await pressButton('Continue');

  await waitFor(() => expect(services.location.permissionRequestCount).toBe(1));
});

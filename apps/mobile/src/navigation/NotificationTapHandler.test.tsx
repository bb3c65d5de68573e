import { screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../test/fakeDeviceServices';
import { createRideSnapshot } from '../../test/fixtures';
import { openDrawerRow, renderApp } from '../../test/renderApp';

it('opens the chat from any screen', async () => {
  const { services } = await renderApp({ state: { snapshot: createRideSnapshot() } });
  await openDrawerRow('Profile');

  services.notifications.emitTap('chat');

  expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

it('opens the chat for the tap that launched the app', async () => {
  const services = createFakeDeviceServices();
  jest.spyOn(services.notifications, 'addTapListener').mockImplementationOnce((listener) => {
    listener('chat');
    return () => {};
  });

  await renderApp({ state: { snapshot: createRideSnapshot() }, services });

  expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

it.each(['ride', 'chat'] as const)('opens the home for a %s tap with no ride', async (kind) => {
  const { services } = await renderApp();
  await openDrawerRow('Profile');
  await screen.findByRole('heading', { name: 'Profile' });

  services.notifications.emitTap(kind);

  expect(await screen.findByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});

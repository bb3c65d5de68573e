import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../../test/fakeDeviceServices';
import { createAlert } from '../../../../test/fixtures';
import { openDrawerRow, pressButton, pressControl } from '../../../../test/renderApp';
import { renderOperatorApp } from '../../../../test/renderOperatorApp';

it('shows an emergency as it arrives, also from the handled tab', async () => {
  const { api, data } = await renderOperatorApp();
  await pressControl('tab', 'Handled');
  await screen.findByText('No handled alerts');
  const alert = createAlert();
  data.alerts = [alert];

  api.emitEvent('emergency:alert', alert);

  expect(await screen.findByRole('button', { name: 'Mariana asked for help' })).toBeOnTheScreen();
});

it('offers an emergency that arrives on another screen', async () => {
  const { api, data } = await renderOperatorApp();
  await openDrawerRow('Fare settings');
  const alert = createAlert();
  data.alerts = [alert];
  api.emitEvent('emergency:alert', alert);

  await pressButton('1 open emergency');

  expect(await screen.findByRole('button', { name: 'Call 190' })).toBeOnTheScreen();
});

it('opens the emergency for a tap on its notification', async () => {
  const { services } = await renderOperatorApp({ alerts: [createAlert()] });
  await openDrawerRow('Profile');

  services.notifications.emitTap('emergency');

  expect(await screen.findByRole('button', { name: 'Call 190' })).toBeOnTheScreen();
});

it('opens the list for the notification of an emergency that is already handled', async () => {
  const { services } = await renderOperatorApp({ alerts: [createAlert({ handled: true })] });
  await openDrawerRow('Profile');

  services.notifications.emitTap('emergency');

  expect(await screen.findByText('No open alerts')).toBeOnTheScreen();
});

it('asks for the permission to notify', async () => {
  const services = createFakeDeviceServices();
  services.notifications.permission = { status: 'undetermined', canAskAgain: true };
  await renderOperatorApp({}, services);

  await pressButton('Turn on notifications');

  await waitFor(() => expect(services.notifications.permission.status).toBe('granted'));
});

it('opens the settings when notifications are blocked', async () => {
  const services = createFakeDeviceServices();
  services.notifications.permission = { status: 'denied', canAskAgain: false };
  await renderOperatorApp({}, services);

  await pressButton('Turn on notifications');

  expect(services.notifications.openSettingsCount).toBe(1);
});

import { screen } from '@testing-library/react-native';
import { createDriverProfile } from '../../../test/fixtures';
import { renderDriverApp } from '../../../test/renderDriverApp';

async function renderPendingDriver() {
  const app = await renderDriverApp({
    driverProfile: createDriverProfile({ approval: 'pending' }),
  });
  await screen.findByRole('heading', { name: 'Pending approval' });
  return app;
}

it('disables the toggle of a pending driver with the message "Awaiting approval"', async () => {
  await renderPendingDriver();

  expect(screen.getByRole('switch', { name: 'Online' })).toBeDisabled();
  expect(screen.getByText('Awaiting approval')).toBeOnTheScreen();
});

it('enables the toggle when an operator approves the driver', async () => {
  const { api } = await renderPendingDriver();
  api.state.driverProfile = createDriverProfile();

  api.emitEvent('account:changed', null);

  expect(await screen.findByRole('switch', { name: 'Online', disabled: false })).toBeOnTheScreen();
});

it('shows the reason when an operator rejects the driver', async () => {
  const { api } = await renderPendingDriver();
  const rejectReason = 'The licence is unreadable.';
  api.state.driverProfile = createDriverProfile({ approval: 'rejected', rejectReason });

  api.emitEvent('account:changed', null);

  expect(await screen.findByRole('alert', { name: rejectReason })).toBeOnTheScreen();
});

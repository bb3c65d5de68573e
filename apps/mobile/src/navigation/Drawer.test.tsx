import { screen, waitFor } from '@testing-library/react-native';
import {
  createDriver,
  createDriverProfile,
  createOffer,
  createOperator,
  createPassenger,
} from '../../test/fixtures';
import { openDrawerRow, pressButton, renderApp } from '../../test/renderApp';

it.each([
  { user: createPassenger(), ownRow: 'Trusted contacts', otherRow: 'Driver queue' },
  { user: createOperator(), ownRow: 'Driver queue', otherRow: 'Trusted contacts' },
])('lists only the rows of the $user.role', async ({ user, ownRow, otherRow }) => {
  await renderApp({ state: { user } });

  await pressButton('Menu');

  expect(await screen.findByRole('button', { name: ownRow })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: otherRow })).not.toBeOnTheScreen();
});

it('opens a screen from which Back leads home', async () => {
  await renderApp();
  await openDrawerRow('Trusted contacts');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});

it('closes when an offer arrives', async () => {
  const driverProfile = createDriverProfile({ online: true });
  const { api } = await renderApp({ state: { user: createDriver(), driverProfile } });
  await pressButton('Menu');
  const drawerRow = await screen.findByRole('button', { name: 'Trusted contacts' });

  api.emitEvent('offer:new', createOffer());

  await waitFor(() => expect(drawerRow).not.toBeOnTheScreen());
});

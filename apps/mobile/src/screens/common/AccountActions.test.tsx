import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createOperator, createRideSnapshot } from '../../../test/fixtures';
import { openDrawerRow, pressButton, renderApp } from '../../../test/renderApp';

async function pressProfileRow(name: string) {
  await openDrawerRow('Profile');
  await pressButton(name);
}

it('signs out after a confirmation', async () => {
  const { api } = await renderApp();
  await pressProfileRow('Sign out');

  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Get code' });
  expect(api.getCalls('signOut')).toHaveLength(1);
});

it('erases the cached photos at sign-out', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await renderApp();
  await pressProfileRow('Sign out');

  await pressButton('Sign out');

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalledTimes(1));
});

it('deletes the account after a confirmation', async () => {
  const { api } = await renderApp();
  api.setResponse('deleteAccount', undefined);
  await pressProfileRow('Delete my account');

  await pressButton('Delete permanently');

  await screen.findByRole('alert', { name: 'Your account was deleted.' });
  expect(api.getCalls('deleteAccount')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Get code' })).toBeOnTheScreen();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { api } = await renderApp();
  await pressProfileRow('Delete my account');

  await pressButton('Cancel');

  await screen.findByRole('heading', { name: 'Profile' });
  expect(api.getCalls('deleteAccount')).toEqual([]);
});

it.each(['Sign out', 'Delete my account'])('refuses "%s" during a ride', async (rowName) => {
  await renderApp({ state: { snapshot: createRideSnapshot() } });

  await pressProfileRow(rowName);

  expect(await screen.findByRole('alert', { name: /during a ride/ })).toBeOnTheScreen();
});

it("shows the server's refusal of a deletion", async () => {
  const { api } = await renderApp({ state: { user: createOperator() } });
  api.setError('deleteAccount', { code: 'LAST_OPERATOR', message: 'You are the last operator.' });
  await pressProfileRow('Delete my account');

  await pressButton('Delete permanently');

  expect(await screen.findByRole('alert', { name: /last operator/ })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createPassenger, createRideSnapshot } from '../../test/fixtures';
import { openDrawerRow, pressButton, renderApp } from '../../test/renderApp';

const suspendedUser = createPassenger({ status: 'suspended', suspensionReason: 'Unpaid rides' });

it('shows the suspension as soon as the server reports it', async () => {
  const { api } = await renderApp();
  api.state.user = suspendedUser;

  api.emitEvent('account:changed', null);

  expect(await screen.findByRole('heading', { name: /suspended/ })).toBeOnTheScreen();
});

it("keeps a suspended user's screens during a ride in progress", async () => {
  const snapshot = createRideSnapshot({ status: 'in_progress' });

  await renderApp({ state: { user: suspendedUser, snapshot } });

  expect(await screen.findByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});

it('explains a session that the server ended', async () => {
  const { api } = await renderApp();
  await pressButton('Menu');
  api.setError('getUserState', { code: 'UNAUTHENTICATED', message: 'Sign in.' });
  api.setError('refreshTokens', { code: 'REFRESH_TOKEN_INVALID', message: 'Sign in.' });

  api.emitEvent('account:changed', null);

  expect(await screen.findByRole('alert', { name: /session has ended/ })).toBeOnTheScreen();
});

it('shows the refusal of a queued command on any screen', async () => {
  const { api, client } = await renderApp({ state: { snapshot: createRideSnapshot() } });
  api.setError('sendRideCommand', { code: 'CANCEL_REASON_REQUIRED', message: 'Give a reason.' });
  await openDrawerRow('Profile');

  await client.sendRideCommand({ type: 'cancel' });

  expect(await screen.findByRole('alert', { name: 'Give a reason.' })).toBeOnTheScreen();
});

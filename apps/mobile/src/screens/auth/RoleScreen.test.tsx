import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';

it('asks for a name before it continues', async () => {
  await renderApp({ state: { user: null } });

  await pressButton('Continue');

  expect(await screen.findByRole('alert', { name: /at least 2 letters/ })).toBeOnTheScreen();
});

it('lets the user start over with another number', async () => {
  await renderApp({ state: { user: null } });

  await pressButton('Use another number');

  expect(await screen.findByRole('button', { name: 'Get code' })).toBeOnTheScreen();
});

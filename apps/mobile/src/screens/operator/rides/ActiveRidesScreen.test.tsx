import { screen } from '@testing-library/react-native';
import { createRideReview, createTrackingUpdate } from '../../../../test/fixtures';
import { pressButton } from '../../../../test/renderApp';
import { renderOperatorApp } from '../../../../test/renderOperatorApp';

it.each([
  { ageMs: 0, accuracyM: 8, expected: 'Live' },
  { ageMs: 0, accuracyM: 500, expected: 'Weak GPS' },
  { ageMs: 60_000, accuracyM: 8, expected: 'Connection with driver lost' },
])('shows the connection state "$expected"', async ({ ageMs, accuracyM, expected }) => {
  const tracking = createTrackingUpdate({ ts: Date.now() - ageMs, accuracyM });
  await renderOperatorApp({ reviews: [createRideReview({}, { tracking })] });

  await pressButton('Active rides: 1');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('adds a new ride without a refresh', async () => {
  const { data } = await renderOperatorApp();
  await pressButton('Active rides: 0');
  await screen.findByText('No active rides');

  data.reviews = [createRideReview()];

  expect(await screen.findByText('Mariana · Carlos')).toBeOnTheScreen();
});

it('stops calling a ride live when the list cannot be reloaded', async () => {
  const { api } = await renderOperatorApp({ reviews: [createRideReview()] });
  await screen.findByRole('button', { name: 'Active rides: 1' });
  api.setError('listActiveRides', { code: 'NOT_FOUND', message: 'Unavailable.' });

  await pressButton('Active rides: 1');

  expect(await screen.findByText('Reconnecting')).toBeOnTheScreen();
});

import { RATING_PERIOD_MS, type Rating, type Ride } from '@pertinho/shared';
import { screen } from '@testing-library/react-native';
import { createMessage, createRide } from '../../../test/fixtures';
import { openDrawerRow, pressButton, renderApp } from '../../../test/renderApp';

async function renderDetails(rideOverrides: Partial<Ride> = {}, ownRating: Rating | null = null) {
  const item = { ride: createRide({ status: 'completed', ...rideOverrides }), ownRating };
  const app = await renderApp();
  app.api.setResponse('listHistory', { items: [item], nextCursor: null });
  app.api.setResponse('getRideDetails', { ...item, pathPolyline: null });
  await openDrawerRow('History');
  await pressButton('Carlos');
  await screen.findByRole('button', { name: 'View the chat' });
  return app;
}

it.each([
  { ride: { paymentConfirmed: true, closedAtMs: 1 }, expected: 'Paid' },
  { ride: { paymentConfirmed: false, closedAtMs: null }, expected: 'Awaiting confirmation' },
  { ride: { paymentConfirmed: false, closedAtMs: 1 }, expected: 'Payment not confirmed' },
])('shows the payment state "$expected"', async ({ ride, expected }) => {
  await renderDetails(ride);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows a collected amount that differs from the final fare', async () => {
  await renderDetails({ finalFareCents: 1030, collectedFareCents: 900 });

  expect(screen.getByText('R$ 9,00')).toBeOnTheScreen();
});

it('says who cancelled the ride', async () => {
  await renderDetails({ status: 'cancelled', cancelledBy: 'driver' });

  expect(screen.getByRole('alert', { name: 'The driver cancelled the ride' })).toBeOnTheScreen();
});

it('shows the category and the payment method of a cancelled ride', async () => {
  await renderDetails({ status: 'cancelled', category: 'car', paymentMethod: 'cash' });

  expect(screen.getByText(/ · Car · Cash$/)).toBeOnTheScreen();
});

it("shows the user's own comment", async () => {
  await renderDetails({}, { stars: 4, comment: 'Careful driver' });

  expect(screen.getByText('Careful driver')).toBeOnTheScreen();
});

it('opens the rating form for an unrated ride', async () => {
  await renderDetails();

  await pressButton('Rate the ride');

  expect(await screen.findByRole('heading', { name: 'How was it with Carlos?' })).toBeOnTheScreen();
});

it('offers no second rating', async () => {
  await renderDetails({}, { stars: 4, comment: null });

  expect(screen.queryByRole('button', { name: 'Rate the ride' })).toBeNull();
});

it('says that the 7 days to rate have passed', async () => {
  await renderDetails({ endedAtMs: Date.now() - RATING_PERIOD_MS - 60_000 });

  expect(screen.getByText('The 7 days to rate this ride have passed.')).toBeOnTheScreen();
});

it("opens the ride's chat", async () => {
  const { api } = await renderDetails();
  api.setResponse('listMessages', [createMessage()]);

  await pressButton('View the chat');

  expect(await screen.findByText('Estou no portão')).toBeOnTheScreen();
});

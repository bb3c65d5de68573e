import { screen, waitFor } from '@testing-library/react-native';
import { pressBackButton } from '../../../test/backButton';
import { createQuote, createRideSnapshot } from '../../../test/fixtures';
import { pressButton, renderApp } from '../../../test/renderApp';

const renderSearch = () =>
  renderApp({ state: { snapshot: createRideSnapshot({ status: 'requested' }) } });

it('returns to the home map when the search is cancelled', async () => {
  const { api } = await renderSearch();
  api.setResponse('sendRideCommand', createRideSnapshot({ status: 'cancelled' }));

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});

it('says when the search found no driver', async () => {
  const { api } = await renderSearch();

  api.emitEvent('ride:status', createRideSnapshot({ status: 'no_driver' }));

  expect(await screen.findByText('No drivers available, try again')).toBeOnTheScreen();
});

it("leaves a failed search on Android's back button", async () => {
  const { api } = await renderSearch();
  api.emitEvent('ride:status', createRideSnapshot({ status: 'no_driver' }));
  await screen.findByText('No drivers available, try again');

  pressBackButton();

  expect(await screen.findByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});

it("requests again with one tap after the driver's cancellation", async () => {
  const { api } = await renderApp({ state: { snapshot: createRideSnapshot() } });
  const quote = createQuote();
  api.setResponse('createQuote', quote);
  api.emitEvent(
    'ride:status',
    createRideSnapshot({ status: 'cancelled', cancelledBy: 'driver', paymentMethod: 'cash' }),
  );

  await pressButton('Request again');

  await waitFor(() =>
    expect(api.getCalls('requestRide')).toMatchObject([
      { body: { quoteId: quote.id, category: 'car', paymentMethod: 'cash' } },
    ]),
  );
});

it('does not tell the passenger that the driver felt unsafe', async () => {
  const { api } = await renderApp({ state: { snapshot: createRideSnapshot() } });

  api.emitEvent(
    'ride:status',
    createRideSnapshot({ status: 'cancelled', cancelledBy: 'driver', cancelReason: 'unsafe' }),
  );

  await screen.findByText('The driver cancelled the ride');
  expect(screen.queryByText(/Safety concern/)).toBeNull();
});

it.each([
  ['requested', 'Looking for a driver'],
  ['accepted', 'Carlos is on the way'],
  ['driver_arrived', 'Carlos has arrived'],
  ['in_progress', 'Ride in progress'],
] as const)(
  'fault case 28: opens on the screen of a ride that is %s',
  async (status, expectedTitle) => {
    await renderApp({ state: { snapshot: createRideSnapshot({ status }) } });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

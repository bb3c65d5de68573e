import { screen } from '@testing-library/react-native';
import { pressBackButton } from '../../../test/backButton';
import { createRide, createRideSnapshot } from '../../../test/fixtures';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { renderDriverRide } from '../../../test/renderDriverApp';

const COMMENT_LABEL = 'Comment (optional)';
const RATING = { stars: 4, comment: 'Careful driver' };

async function renderPassengerSummary() {
  const app = await renderApp({
    state: { snapshot: createRideSnapshot({ status: 'in_progress' }) },
  });
  app.api.state.snapshot = createRideSnapshot({ status: 'completed' });
  app.api.emitEvent('ride:status', app.api.state.snapshot);
  await screen.findByRole('heading', { name: 'Ride completed' });
  return app;
}

async function fillRating() {
  await pressControl('radio', '4 stars');
  await fillField(COMMENT_LABEL, RATING.comment);
}

it.each(['R$ 10,30', 'Pix · Pay the driver directly', /2\.3 km · 2 min/])(
  'shows the passenger %s',
  async (text) => {
    await renderPassengerSummary();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('asks the driver to rate the passenger', async () => {
  await renderDriverRide({ status: 'completed' });

  await pressButton('Payment received');

  expect(
    await screen.findByRole('heading', { name: 'How was it with Mariana?' }),
  ).toBeOnTheScreen();
});

it('needs stars before a rating can be sent', async () => {
  await renderPassengerSummary();

  expect(screen.getByRole('button', { name: 'Send rating' })).toBeDisabled();
});

it('sends the stars and the comment', async () => {
  const { api } = await renderPassengerSummary();
  api.setResponse('submitRating', RATING);
  await fillRating();

  await pressButton('Send rating');

  await screen.findByRole('button', { name: 'Menu' });
  expect(api.getCalls('submitRating')).toEqual([
    { params: { rideId: createRide().id }, body: RATING },
  ]);
});

it('closes on "Not now" with no rating sent', async () => {
  const { api } = await renderPassengerSummary();

  await pressButton('Not now');

  await screen.findByRole('button', { name: 'Menu' });
  expect(api.getCalls('submitRating')).toEqual([]);
});

it("closes on Android's back button", async () => {
  await renderPassengerSummary();
  await pressControl('radio', '4 stars');

  pressBackButton();

  expect(await screen.findByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});

it('asks before it discards a comment', async () => {
  await renderPassengerSummary();
  await fillRating();

  await pressButton('Not now');

  expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

it('keeps the comment after a failed submission', async () => {
  const { api } = await renderPassengerSummary();
  api.setError('submitRating', { code: 'INTERNAL_ERROR', message: 'Server failure.' });
  await fillRating();

  await pressButton('Send rating');

  await screen.findByRole('alert', { name: 'Server failure.' });
  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(RATING.comment);
});

it('closes when the server already has the rating', async () => {
  const { api } = await renderPassengerSummary();
  api.setError('submitRating', { code: 'RIDE_ALREADY_RATED', message: 'Already rated.' });
  await fillRating();

  await pressButton('Send rating');

  expect(await screen.findByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});

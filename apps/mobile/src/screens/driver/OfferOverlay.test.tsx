import { screen, waitFor } from '@testing-library/react-native';
import { createDriverProfile, createOffer, createRideSnapshot } from '../../../test/fixtures';
import { fillField, openDrawerRow, pressButton } from '../../../test/renderApp';
import { renderDriverApp, renderDriverRide } from '../../../test/renderDriverApp';

function renderOnlineDriver() {
  return renderDriverApp({ driverProfile: createDriverProfile({ online: true }) });
}

it.each(['R$ 9,80', 'Pix', '4.8 passenger', '1.0 km to the pickup · 3 min'])(
  'shows "%s"',
  async (text) => {
    const { api } = await renderOnlineDriver();

    api.emitEvent('offer:new', createOffer());

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

it("counts down on the server's clock", async () => {
  const { api, client, services } = await renderOnlineDriver();
  // The in-memory API follows this clock, so `Date.now()` is now an hour behind the server.
  services.clock.advanceTime(3_600_000);
  const sentAtMs = client.getNowMs();

  api.emitEvent(
    'offer:new',
    createOffer({ sentAtMs: sentAtMs - 600_000, expiresAtMs: sentAtMs + 90_000 }),
  );

  expect(await screen.findByRole('img', { name: /^\d\d seconds to respond/ })).toBeOnTheScreen();
});

it('opens the ride when it is accepted over another screen', async () => {
  const { api } = await renderOnlineDriver();
  api.setResponse('respondToOffer', { snapshot: createRideSnapshot() });
  await openDrawerRow('Profile');
  api.emitEvent('offer:new', createOffer());

  await pressButton('Accept');

  expect(await screen.findByRole('heading', { name: 'Pick up Mariana' })).toBeOnTheScreen();
});

it('sends a decline', async () => {
  const { api } = await renderOnlineDriver();
  const offer = createOffer();
  api.setResponse('respondToOffer', { snapshot: null });
  api.emitEvent('offer:new', offer);

  await pressButton('Decline');

  const body = { offerId: offer.id, response: 'declined' };
  await waitFor(() => expect(api.getCalls('respondToOffer')).toEqual([{ body }]));
});

it('keeps the text of the screen that it covered', async () => {
  const { api } = await renderDriverRide({ status: 'completed' });
  api.setResponse('respondToOffer', { snapshot: null });
  await pressButton('Payment received');
  await fillField('Comment (optional)', 'Very polite');
  api.emitEvent('offer:new', createOffer());

  await pressButton('Decline');

  expect(await screen.findByLabelText('Comment (optional)')).toHaveDisplayValue('Very polite');
});

it("shows the server's refusal of a late acceptance", async () => {
  const { api } = await renderOnlineDriver();
  api.setError('respondToOffer', { code: 'OFFER_UNAVAILABLE', message: 'Too late.' });
  api.emitEvent('offer:new', createOffer());

  await pressButton('Accept');

  expect(await screen.findByRole('alert', { name: 'Too late.' })).toBeOnTheScreen();
});

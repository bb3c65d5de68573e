import { screen, waitFor } from '@testing-library/react-native';
import { DESTINATION, PICKUP, createQuote, createRideSnapshot } from '../../../test/fixtures';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';

const quote = createQuote();

async function renderHome() {
  const app = await renderApp();
  app.api.setResponse('reverseGeocode', PICKUP);
  app.api.setResponse('createQuote', quote);
  app.api.setResponse('requestRide', createRideSnapshot({ status: 'requested' }));
  app.api.setResponse('searchAddresses', [
    { ...PICKUP, kind: 'houseNumber' },
    { ...DESTINATION, kind: 'pointOfInterest' },
  ]);
  return app;
}

async function renderLocatedHome(accuracyM = 10) {
  const app = await renderHome();
  await screen.findByRole('button', { name: 'Where to?' });
  app.services.location.emitPosition({
    lat: PICKUP.lat,
    lng: PICKUP.lng,
    ts: Date.now(),
    accuracyM,
  });
  await waitFor(() => expect(app.services.map.features.points).toHaveLength(1));
  return app;
}

async function chooseDestination() {
  await pressButton('Where to?');
  await fillField('Destination', 'mercado');
  await pressButton(/Mercado Municipal/);
}

describe('choosing addresses', () => {
  it("quotes from the address of the phone's position", async () => {
    const { api } = await renderLocatedHome();

    await chooseDestination();

    await screen.findByRole('button', { name: 'Request Car' });
    expect(api.getCalls('createQuote')).toMatchObject([
      { body: { pickup: PICKUP, destination: DESTINATION } },
    ]);
  });

  it('quotes from a typed pickup when the phone has no position', async () => {
    const { api } = await renderHome();

    await pressButton('Where to?');
    await fillField('Pickup', 'acacias 120');
    await pressButton(/Rua das Acácias/);
    await fillField('Destination', 'mercado');
    await pressButton(/Mercado Municipal/);

    await screen.findByRole('button', { name: 'Request Car' });
    expect(api.getCalls('reverseGeocode')).toEqual([]);
  });

  it('leaves the pickup empty when the position is approximate', async () => {
    await renderLocatedHome(2000);

    await pressButton('Where to?');

    expect(await screen.findByLabelText('Pickup')).toHaveDisplayValue('');
  });

  it('says when no address matches', async () => {
    const { api } = await renderHome();
    api.setResponse('searchAddresses', []);

    await pressButton('Where to?');
    await fillField('Pickup', 'xyz');

    expect(await screen.findByText('No address found')).toBeOnTheScreen();
  });

  it('quotes to the address of a dropped pin', async () => {
    const { api, services } = await renderLocatedHome();
    api.setHandler('reverseGeocode', ({ query }) => ({
      ...query,
      label: `Rua ${query.lat}`,
      detail: '',
    }));
    await pressButton('Where to?');
    await pressButton('Drop a pin');
    await screen.findByText('Rua -17');

    services.map.panTo({ lat: -17.01, lng: -50 });
    await screen.findByText('Rua -17.01');
    await pressButton('Confirm this place');

    await waitFor(() =>
      expect(api.getCalls('createQuote')).toMatchObject([
        { body: { destination: { lat: -17.01 } } },
      ]),
    );
  });
});

describe('the quote', () => {
  it('shows the fare cap of the selected category', async () => {
    await renderLocatedHome();
    await chooseDestination();

    await pressControl('radio', /Moto/);

    expect(await screen.findByText(/R\$\s6,00\. You pay at most R\$\s7,50/)).toBeOnTheScreen();
  });

  it('says which category has no driver nearby', async () => {
    await renderLocatedHome();

    await chooseDestination();

    expect(await screen.findByRole('radio', { name: /Car Plus/ })).toHaveTextContent(
      /No driver nearby/,
    );
  });

  it('requests the chosen category and payment method', async () => {
    const { api } = await renderLocatedHome();
    await chooseDestination();

    await pressControl('radio', /Moto/);
    await pressControl('radio', /Cash/);
    await pressButton('Request Moto');

    await screen.findByText('Looking for a driver');
    expect(api.getCalls('requestRide')).toMatchObject([
      { body: { quoteId: quote.id, category: 'moto', paymentMethod: 'cash' } },
    ]);
  });

  it("shows the server's refusal of a destination", async () => {
    const { api } = await renderLocatedHome();
    api.setError('createQuote', { code: 'OUTSIDE_SERVICE_AREA', message: 'Outside service area' });

    await chooseDestination();

    expect(await screen.findByText('Outside service area')).toBeOnTheScreen();
  });

  it('loads a new quote when the request finds it expired', async () => {
    const { api } = await renderLocatedHome();
    api.setError('requestRide', { code: 'QUOTE_EXPIRED', message: 'The price has expired.' });
    await chooseDestination();

    await pressButton('Request Car');

    await waitFor(() => expect(api.getCalls('createQuote')).toHaveLength(2));
  });

  it('disables the request while the phone is offline', async () => {
    const { services } = await renderLocatedHome();
    await chooseDestination();
    await screen.findByRole('button', { name: 'Request Car' });

    services.network.setOnline(false);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Request Car' })).toBeDisabled());
  });
});

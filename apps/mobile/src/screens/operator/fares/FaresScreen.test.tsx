import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { createCity, createFareRule } from '../../../../test/fixtures';
import { fillField, openDrawerRow, pressButton, pressControl } from '../../../../test/renderApp';
import { renderOperatorApp } from '../../../../test/renderOperatorApp';

async function renderFareRule() {
  const app = await renderOperatorApp({ fareRules: [createFareRule()] });
  app.api.setHandler(
    'saveFareRule',
    ({ params, body }) => (app.data.fareRules[0] = { ...params, ...body }),
  );
  await openDrawerRow('Fare settings');
  await pressButton('Moto');
  return app;
}

async function saveFare() {
  await pressButton('Save');
  await pressButton('Save fare');
  await screen.findByText('Fare saved.');
}

it('updates the example fare while a price is typed', async () => {
  await renderFareRule();

  await fillField('Price per km', '2,50');

  expect(await screen.findByText('R$ 13,50')).toBeOnTheScreen();
});

it('warns before saving 250 typed for 2,50', async () => {
  const { api } = await renderFareRule();
  await fillField('Price per km', '250');

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /very unusual/ })).toBeOnTheScreen();
  expect(api.getCalls('saveFareRule')).toEqual([]);
});

it('lists the saved price', async () => {
  await renderFareRule();
  await fillField('Price per km', 'R$ 2,5');

  await saveFare();

  expect(await screen.findByText('R$ 2,50')).toBeOnTheScreen();
});

it('deactivates a category', async () => {
  await renderFareRule();
  await pressControl('switch', 'Active category');

  await saveFare();

  expect(await screen.findByText('Inactive')).toBeOnTheScreen();
});

it.each([
  ['Base fare', '1.250', /two decimal places/],
  ['Minimum fare', '7,55', /multiple of/],
  ['Search radius', '51', /out of range/],
  ['Search radius', 'far', /out of range/],
])('refuses the %s "%s"', async (label, text, expected) => {
  await renderFareRule();
  await fillField(label, text);

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: expected })).toBeOnTheScreen();
});

it('asks before discarding a changed price', async () => {
  await renderFareRule();
  await fillField('Base fare', '5');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('creates the first rule of a newly imported city', async () => {
  const newCity = createCity({ id: randomUUID(), name: 'Vila Nova' });
  const { api } = await renderOperatorApp({ fareRules: [createFareRule()] });
  api.setResponse('listCities', [createCity(), newCity]);
  api.setResponse('saveFareRule', createFareRule());
  await openDrawerRow('Fare settings');
  await pressButton('Vale do Ipê · GO');
  await pressControl('radio', 'Vila Nova · GO');
  await screen.findByText(/Nobody can request a ride in Vila Nova/);

  await pressButton('Car');
  await fillField('Base fare', '4');
  await fillField('Price per km', '2.50');
  await fillField('Price per minute', ',3');
  await fillField('Minimum fare', '8');
  await saveFare();

  expect(api.getCalls('saveFareRule')).toEqual([
    {
      params: { cityId: newCity.id, category: 'car' },
      body: {
        baseCents: 400,
        perKmCents: 250,
        perMinCents: 30,
        minimumCents: 800,
        searchRadiusKm: 5,
        active: true,
      },
    },
  ]);
});

import { OFFER_TIMEOUT_MS, SEARCH_TIMEOUT_MS, apiRoutes, type Quote } from '@pertinho/shared';
import { expect } from '@playwright/test';
import { SAMPLE_FARE_RATES } from '../../dev/seed/citySeed';
import type { AppPage } from '../support/appPage';
import { test as baseTest } from '../support/fixtures';

const MAX_OFFER_DELAY_MS = 3_000;
const CATEGORY_NAMES = { moto: /Moto/, car: /Car(?! Plus)(?!d)/, car_plus: /Car Plus/ };

async function chooseDestination(app: AppPage, text: string, resultName: RegExp): Promise<Quote> {
  await app.pressButton('Where to?');
  await app.fillField('Destination', text);
  const quoteResponse = app.page.waitForResponse(
    (response) =>
      response.url().endsWith(apiRoutes.createQuote.path) && response.request().method() === 'POST',
  );
  await app.page.getByRole('button', { name: resultName }).first().click();
  return (await quoteResponse).json();
}

interface BookingFixtures {
  /** Online, near the pickup. */
  driverApp: AppPage;
  /** On the quote of a ride from the square to the bus station. */
  passengerApp: AppPage;
}

const test = baseTest.extend<BookingFixtures>({
  async driverApp({ openApp, driver, landmarks }, provide) {
    const app = await openApp(driver, landmarks.market);
    await app.getControl('switch', 'Online').click();
    await app.expectText('Waiting for requests');
    await provide(app);
  },

  async passengerApp({ openApp, passenger, landmarks }, provide) {
    const app = await openApp(passenger, landmarks.square);
    await chooseDestination(app, 'rodoviaria', /^Rodoviária/);
    await provide(app);
  },
});

test('acceptance check 1: a new passenger reaches the home map with no rides', async ({
  openApp,
  server,
}) => {
  const app = await openApp();

  await app.fillField('Mobile number', '(64) 99999-7777');
  await app.pressButton('Get code');
  await expect(app.getControl('textbox', '6-digit code')).toBeAttached();
  await app.fillField('6-digit code', server.smsGateway.getLastCode('+5564999997777'));
  await app.getControl('radio', /Passenger/).click();
  await app.fillField('Name', 'Mariana Alves');
  await app.pressButton('Continue');
  await app.pressButton('Confirm city');

  await app.expectText('Where to?');
  await expect(app.getControl('region', 'Map')).toBeVisible();
  await app.pressButton('Menu');
  await app.pressButton('History');
  await app.expectText('No rides yet');
});

test('acceptance check 2: each fare of a quote follows the formula', async ({
  openApp,
  passenger,
  landmarks,
}) => {
  const app = await openApp(passenger, landmarks.busStation);

  const { distanceM, durationS } = await chooseDestination(app, 'posto trevo', /^Posto Trevo/);

  for (const category of ['moto', 'car', 'car_plus'] as const) {
    const { baseCents, perKmCents, perMinCents, minimumCents } = SAMPLE_FARE_RATES[category];
    const fareCents = Math.max(
      minimumCents,
      baseCents + (perKmCents * distanceM) / 1000 + (perMinCents * durationS) / 60,
    );
    const expectedAmount = (Math.round(fareCents / 10) / 10).toFixed(2).replace('.', ',');
    await expect(app.getControl('radio', CATEGORY_NAMES[category])).toContainText(
      `R$ ${expectedAmount}`,
    );
  }
});

test('acceptance check 2: a short ride costs the minimum fare', async ({
  openApp,
  passenger,
  landmarks,
}) => {
  const app = await openApp(passenger, landmarks.square);

  await chooseDestination(app, 'mercado municipal', /^Mercado Municipal/);

  await expect(app.getControl('radio', CATEGORY_NAMES.moto)).toContainText('R$ 6,00');
  await expect(app.getControl('radio', CATEGORY_NAMES.car)).toContainText('R$ 9,00');
  await expect(app.getControl('radio', CATEGORY_NAMES.car_plus)).toContainText('R$ 13,00');
});

test("acceptance check 5: the passenger sees the accepting driver's car and plate", async ({
  driverApp,
  passengerApp,
}) => {
  await passengerApp.pressButton('Request Car');
  await driverApp.expectText('Accept', MAX_OFFER_DELAY_MS);
  await driverApp.pressButton('Accept');

  await passengerApp.expectText('Chevrolet Onix');
  await passengerApp.expectText('ABC1D23');
});

test('acceptance check 6: an unanswered request ends with no driver', async ({
  driverApp,
  passengerApp,
}) => {
  await passengerApp.pressButton('Request Car');
  await driverApp.expectText('Accept');

  await expect(driverApp.getText('Accept')).toBeHidden({ timeout: 2 * OFFER_TIMEOUT_MS });
  await passengerApp.expectText('Looking for a driver');
  await passengerApp.expectText('No drivers available, try again', SEARCH_TIMEOUT_MS);
});

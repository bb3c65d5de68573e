import { SEARCH_TIMEOUT_MS, movePosition } from '@pertinho/shared';
import { expect } from '@playwright/test';
import { seedApprovedDriver } from '../../dev/seed/accountSeed';
import { SIMULATED_DRIVERS } from '../../dev/seed/samplePeople';
import { createPaidRide, requestRide, setDriverOnline } from '../../dev/seed/scriptedRide';
import { test } from '../support/fixtures';

test('booking a ride', async ({ openApp, server, operator, rideScript, landmarks, t }) => {
  await createPaidRide(server, rideScript);
  await createPaidRide(server, { ...rideScript, destination: landmarks.market });
  const app = await openApp(rideScript.passenger, movePosition(server.city.center, 260, 300));
  for (const [index, person] of SIMULATED_DRIVERS.slice(3, 7).entries()) {
    const driver = await seedApprovedDriver(server, operator, person);
    await setDriverOnline(
      driver,
      movePosition(server.city.center, 150 + index * 70, 250 + index * 25),
    );
  }
  await app.page.reload();
  await app.expectText(landmarks.market.label);
  await app.captureScreen('passenger-home');

  await app.pressButton(t('passenger.home.whereTo'));
  await app.captureScreen('passenger-search');
  await app.pressButton(t('passenger.search.chooseOnMap'));
  await app.captureScreen('passenger-pin');
  await app.pressButton(t('common.back'));
  await app.fillField(t('common.destination'), 'xyzxyz');
  await app.expectText(t('passenger.search.emptyTitle'));
  // The field selects its text on focus, which the browser can apply after the fill.
  await app.page.keyboard.press('End');
  await app.captureScreen('passenger-search-empty');
  await app.fillField(t('common.destination'), 'municipal');
  await app.expectText(landmarks.hospital.label);
  await app.captureScreen('passenger-search-results');

  await app.getText(landmarks.hospital.label).click();
  await app.expectText(t('passenger.quote.payDirectly'));
  await app.captureScreen('passenger-quote');
  await app.updateSettings({ isNetworkCut: true });
  await app.expectText(t('common.banner.offline'));
  await app.captureScreen('passenger-quote-offline');
  await app.updateSettings({ isNetworkCut: false });
  await app.pressButton(t('passenger.quote.request', { category: t('common.category.car') }));
  await app.expectText(t('passenger.searching.title'));
  await app.captureScreen('passenger-searching');

  await app.updateSettings({ isNetworkCut: true });
  await app.pressButton(t('common.cancel'));
  await app.expectText(t('passenger.home.cancellationQueued'));
  await app.captureScreen('passenger-home-offline');
  await app.pressButton(t('passenger.home.whereTo'));
  await app.fillField(t('common.destination'), 'escola');
  await app.expectText(t('common.loadFailed'));
  await app.captureScreen('passenger-search-offline');
});

test('booking with no usable location', async ({ openApp, server, passenger, t }) => {
  const app = await openApp(passenger, movePosition(server.city.center, 30_000, 0));
  await app.pressButton(t('passenger.home.whereTo'));
  await app.fillField(t('common.destination'), 'rodoviaria');
  await app.pressButton(/^Rodoviária/);
  await app.expectText(t('passenger.quote.changeAddresses'));
  await app.captureScreen('passenger-quote-outside-area');

  await app.updateSettings({ locationPermission: 'undetermined' });
  await app.page.reload();
  await app.expectText(t('common.locationPermission.title'));
  await app.captureScreen('passenger-location-permission');
  await app.pressButton(t('common.notNow'));
  await app.captureScreen('passenger-home-no-location');
  await app.pressButton(t('passenger.home.whereTo'));
  await app.captureScreen('passenger-search-pickup');
});

test('a search that finds no driver', async ({ openApp, server, rideScript, t }) => {
  const ride = await requestRide(rideScript.passenger, rideScript);
  const app = await openApp(rideScript.passenger);
  await app.expectText(t('passenger.searching.title'));

  await server.context.pool.query('UPDATE rides SET requested_at = $2 WHERE id = $1', [
    ride.id,
    new Date(Date.now() - SEARCH_TIMEOUT_MS),
  ]);
  await app.expectText(t('passenger.unserved.noDriver'));
  await expect(app.getControl('button', t('passenger.unserved.requestAgain'))).toBeEnabled();
  await app.captureScreen('passenger-no-driver');
});

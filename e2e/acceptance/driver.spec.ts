import { apiRoutes } from '@pertinho/shared';
import { expect } from '@playwright/test';
import { seedPendingDriver } from '../../dev/seed/accountSeed';
import { createAcceptedRide, sendRideCommand, type RideScript } from '../../dev/seed/scriptedRide';
import type { AppPage } from '../support/appPage';
import { test } from '../support/fixtures';

async function startRide(script: RideScript): Promise<string> {
  const { id: rideId } = await createAcceptedRide(script);
  await sendRideCommand(script.driver, rideId, { type: 'arrive' });
  await sendRideCommand(script.driver, rideId, { type: 'start' });
  return rideId;
}

async function leaveSummaryForHistory(app: AppPage): Promise<void> {
  await app.pressButton('Not now');
  await app.pressButton('Menu');
  await app.pressButton('History');
}

test('acceptance check 3: an unapproved driver cannot go online', async ({ openApp, server }) => {
  const app = await openApp(await seedPendingDriver(server));
  const toggle = app.getControl('switch', 'Online');

  // Without `force`, Playwright would wait for the toggle to become enabled.
  await toggle.click({ force: true });

  await expect(toggle).toBeDisabled();
  await expect(toggle).not.toBeChecked();
  await app.expectText('Awaiting approval');
});

test('acceptance check 9: a paid ride appears in both histories', async ({
  openApp,
  rideScript,
}) => {
  const { driver, passenger, pickup } = rideScript;
  const rideId = await startRide({ ...rideScript, paymentMethod: 'cash' });
  const passengerApp = await openApp(passenger, pickup);
  await passengerApp.expectText('ABC1D23');
  const driverApp = await openApp(driver, pickup);

  await driverApp.pressButton('Finish ride');
  await driverApp.pressButton('Payment received');

  await expect
    .poll(() => driver.callRoute(apiRoutes.getRideSnapshot, { params: { rideId } }))
    .toMatchObject({ ride: { status: 'completed', paymentConfirmed: true } });
  await leaveSummaryForHistory(driverApp);
  await expect(driverApp.getControl('button', /Mariana.*Paid.*Completed.*Cash/)).toBeVisible();
  await leaveSummaryForHistory(passengerApp);
  await expect(passengerApp.getControl('button', /Carlos.*Completed.*Cash/)).toBeVisible();
});

test("acceptance check 10: a rating updates the driver's average once", async ({
  openApp,
  rideScript,
}) => {
  const { driver, passenger, pickup } = rideScript;
  const rideId = await startRide(rideScript);
  const passengerApp = await openApp(passenger, pickup);
  await passengerApp.expectText('ABC1D23');
  await sendRideCommand(driver, rideId, { type: 'finish' });
  await sendRideCommand(driver, rideId, { type: 'confirmPayment', collectedFareCents: 1000 });
  const driverApp = await openApp(driver, pickup);
  await expect(driverApp.page.getByLabel('Rating: New')).toBeVisible();

  await passengerApp.getControl('radio', '4 stars').click();
  await passengerApp.pressButton('Send rating');

  await expect(driverApp.page.getByLabel('Rating: 4.0')).toBeVisible();
  await expect(
    passenger.callRoute(apiRoutes.submitRating, { params: { rideId }, body: { stars: 5 } }),
  ).rejects.toThrow('RIDE_ALREADY_RATED');
});

import { apiRoutes } from '@pertinho/shared';
import { expect, type Page } from '@playwright/test';
import { seedPendingDriver } from '../../dev/seed/accountSeed';
import { createAcceptedRide } from '../../dev/seed/scriptedRide';
import { test } from '../support/fixtures';

/** Moves two touches apart around the middle of the screen. */
async function sendPinchGesture(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 120; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: 180 - offset, y: 280 },
        { id: 1, x: 180 + offset, y: 280 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 4: an approved driver can go online', async ({
  openApp,
  server,
  operator,
}) => {
  const driver = await seedPendingDriver(server);
  const driverApp = await openApp(driver);
  await driverApp.expectText('Awaiting approval');
  const operatorApp = await openApp(operator);

  await operatorApp.pressButton('Menu');
  await operatorApp.pressButton('Driver queue');
  await operatorApp.pressButton(/Carlos Souza/);
  await operatorApp.pressButton('Approve');
  await operatorApp.pressButton('Approve driver');
  await driverApp.getControl('switch', 'Online').click();

  await expect(driverApp.getControl('switch', 'Online')).toBeChecked();
  await expect
    .poll(() => driver.callRoute(apiRoutes.getUserState))
    .toMatchObject({ driverProfile: { online: true } });
});

test("a pinch enlarges a driver's licence", async ({ openApp, server, operator }) => {
  await seedPendingDriver(server);
  const app = await openApp(operator);
  await app.pressButton('Pending drivers: 1');
  await app.pressButton(/Carlos Souza/);
  await app.pressButton('Enlarge photo: Licence');
  const photo = app.getControl('img', 'Licence');
  await photo.hover();

  await sendPinchGesture(app.page);

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(2 * 360);
});

test('a suspension cancels the ride and shows its reason', async ({
  openApp,
  operator,
  rideScript,
}) => {
  await createAcceptedRide(rideScript);
  const passengerApp = await openApp(rideScript.passenger, rideScript.pickup);
  await passengerApp.expectText('ABC1D23');
  const operatorApp = await openApp(operator);
  await operatorApp.pressButton('Active rides: 1');
  await operatorApp.pressButton(/Mariana · Carlos/);

  await operatorApp.pressButton('Suspend Mariana Alves');
  await operatorApp.getControl('radio', 'Suspected fraud').click();
  await operatorApp.pressButton('Suspend account');

  await passengerApp.expectText('Suspected fraud');
  await operatorApp.expectText('Reason: Account suspended');
});

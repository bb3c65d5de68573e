import { apiRoutes } from '@pertinho/shared';
import { expect } from '@playwright/test';
import { createAcceptedRide, createPaidRide } from '../../dev/seed/scriptedRide';
import { test } from '../support/fixtures';

test('acceptance check 11: an offline emergency dials 190 and reaches the operator later', async ({
  openApp,
  operator,
  rideScript,
}) => {
  await createAcceptedRide(rideScript);
  const operatorApp = await openApp(operator);
  await operatorApp.expectText('No open alerts');
  const passengerApp = await openApp(rideScript.passenger, rideScript.pickup);
  await passengerApp.expectText('ABC1D23');
  await passengerApp.updateSettings({ isNetworkCut: true });
  const countOpenAlerts = async () =>
    (await operator.callRoute(apiRoutes.listAlerts, { query: { state: 'open' } })).openCount;

  await passengerApp.pressButton('Emergency');
  await passengerApp.pressButton('Call 190');

  await expect
    .poll(() => passengerApp.listDeviceCalls())
    .toContainEqual({ type: 'dialer', phone: '190' });
  await passengerApp.expectText('as soon as you are back online');
  expect(await countOpenAlerts()).toBe(0);

  await passengerApp.updateSettings({ isNetworkCut: false });

  await passengerApp.expectText('Alert sent to our team.');
  await operatorApp.pressButton(/Mariana asked for help/);
  await expect(operatorApp.getControl('button', 'Call Mariana Alves')).toBeVisible();
  expect(await countOpenAlerts()).toBe(1);
});

test('acceptance check 12: a deleted account starts afresh and shows as "Deleted user"', async ({
  openApp,
  server,
  rideScript,
}) => {
  const { passenger, driver } = rideScript;
  await createPaidRide(server, rideScript);
  const app = await openApp(passenger);

  await app.pressButton('Profile');
  await app.pressButton('Delete my account');
  await app.pressButton('Delete permanently');

  await app.fillField('Mobile number', passenger.phone);
  await app.pressButton('Get code');
  await app.expectText('Enter the code');
  await app.fillField('6-digit code', server.smsGateway.getLastCode(passenger.phone));
  await expect(app.getControl('textbox', 'Name')).toBeEmpty();
  await app.fillField('Name', 'Marina Prado');
  await app.pressButton('Continue');
  await app.pressButton('Confirm city');
  await app.pressButton('Menu');
  await app.pressButton('History');
  await app.expectText('No rides yet');

  const driverApp = await openApp(driver);
  await driverApp.pressButton('Menu');
  await driverApp.pressButton('History');
  await expect(driverApp.getControl('button', /Deleted user.*Completed/)).toBeVisible();
});

import { getDistanceM, type Position } from '@pertinho/shared';
import { expect } from '@playwright/test';
import {
  createAcceptedRide,
  sendRideCommand,
  uploadRoutePosition,
} from '../../dev/seed/scriptedRide';
import type { AppPage } from '../support/appPage';
import { test } from '../support/fixtures';

const MAX_MARKER_DELAY_MS = 6_000;
const DRIVE_TIMEOUT_MS = 90_000;

async function waitForMarker(app: AppPage): Promise<Position> {
  await expect.poll(() => app.getMarkerPosition()).not.toBeNull();
  return (await app.getMarkerPosition())!;
}

async function getMarkerDistanceM(app: AppPage, position: Position): Promise<number> {
  return getDistanceM(position, await waitForMarker(app));
}

test("acceptance check 7: the passenger's marker updates when the driver moves", async ({
  openApp,
  rideScript,
  landmarks,
}) => {
  await createAcceptedRide({ ...rideScript, driverPosition: landmarks.hospital });
  const app = await openApp(rideScript.passenger);
  const startPosition = await waitForMarker(app);

  await uploadRoutePosition(rideScript.driver, 60);

  await expect
    .poll(() => getMarkerDistanceM(app, startPosition), { timeout: MAX_MARKER_DELAY_MS })
    .toBeGreaterThan(10);
});

test("the driver's app streams its position to the passenger's marker", async ({
  openApp,
  rideScript,
  landmarks,
}) => {
  await createAcceptedRide({ ...rideScript, driverPosition: landmarks.hospital });
  const passengerApp = await openApp(rideScript.passenger);
  const startPosition = await waitForMarker(passengerApp);

  await openApp(rideScript.driver, landmarks.hospital);

  await expect
    .poll(() => getMarkerDistanceM(passengerApp, startPosition), { timeout: DRIVE_TIMEOUT_MS })
    .toBeGreaterThan(80);
});

test('acceptance check 8: the driver reads a message, and the chat ends with the ride', async ({
  openApp,
  rideScript,
}) => {
  const { passenger, driver, pickup } = rideScript;
  const { id: rideId } = await createAcceptedRide(rideScript);
  const passengerApp = await openApp(passenger, pickup);
  const driverApp = await openApp(driver, pickup);

  await passengerApp.pressButton('Chat');
  await passengerApp.fillField('Message', 'Estou no portão');
  await passengerApp.pressButton('Send');

  await driverApp.pressButton(/^Chat/);
  await driverApp.expectText('Estou no portão');

  await sendRideCommand(driver, rideId, { type: 'arrive' });
  await sendRideCommand(driver, rideId, { type: 'start' });
  await sendRideCommand(driver, rideId, { type: 'finish' });

  await passengerApp.expectText('This chat is read-only');
  await expect(passengerApp.getControl('textbox', 'Message')).toBeHidden();
});

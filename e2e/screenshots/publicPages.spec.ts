import {
  LOCATION_TIMEOUT_MS,
  movePosition,
  PAGE_PATHS,
  type ConnectionState,
} from '@pertinho/shared';
import { expect, type Page } from '@playwright/test';
import { sendRideCommand, uploadPosition, uploadRoutePosition } from '../../dev/seed/scriptedRide';
import { AppPage } from '../support/appPage';
import { test } from '../support/fixtures';
import { openEmergencyLink, openSharedRide, requestDeletionCode } from '../support/publicPages';

const POLL_URL = '**/shared-rides/*';

function captureScreen(page: Page, name: string): Promise<void> {
  return new AppPage(page).captureScreen(`web-${name}`);
}

/** Captures the share page once it has loaded the server's current state. */
async function captureNextPoll(page: Page, name: string): Promise<void> {
  await (await page.waitForRequest(POLL_URL)).response();
  await captureScreen(page, name);
}

function waitForConnectionState(page: Page, state: ConnectionState): Promise<void> {
  return page.locator(`[data-connection=${state}]`).waitFor({ timeout: 2 * LOCATION_TIMEOUT_MS });
}

async function captureConnectionState(page: Page, state: ConnectionState): Promise<void> {
  await waitForConnectionState(page, state);
  await captureScreen(page, `share-${state}`);
}

test('the connection states of a shared ride', async ({ page, rideScript, landmarks }) => {
  await openSharedRide(page, { ...rideScript, driverPosition: landmarks.hospital });
  await captureConnectionState(page, 'stale');
  await uploadRoutePosition(rideScript.driver, 150);
  await captureConnectionState(page, 'connected');
  await captureConnectionState(page, 'locationTimeout');
  await uploadRoutePosition(rideScript.driver, 320, 90);
  await captureConnectionState(page, 'lowAccuracy');
  await page.context().setOffline(true);
  await captureConnectionState(page, 'clientDisconnected');
});

test('the stages of a shared ride', async ({ page, rideScript }) => {
  const { driver, passenger, pickup } = rideScript;
  const { id: rideId } = await openSharedRide(page, {
    ...rideScript,
    driverPosition: movePosition(pickup, 50, 180),
  });
  await sendRideCommand(driver, rideId, { type: 'arrive' });
  await captureNextPoll(page, 'share-arrived');
  await sendRideCommand(driver, rideId, { type: 'start' });
  await uploadRoutePosition(driver, 60);
  await captureNextPoll(page, 'share-in-progress');

  await waitForConnectionState(page, 'locationTimeout');
  await uploadPosition(passenger, movePosition(pickup, 200, 90));
  await captureNextPoll(page, 'share-passenger-phone');
  await sendRideCommand(driver, rideId, { type: 'finish' });
  await page.locator('#ride').waitFor({ state: 'detached' });
  await captureScreen(page, 'share-ended');
});

test('a shared ride that fails to load', async ({ page, rideScript }) => {
  await page.route('**/assets/rideMap-*', (route) => route.abort());
  await openSharedRide(page, rideScript);
  await captureScreen(page, 'share-no-map');

  await page.route(POLL_URL, (route) => route.abort());
  await page.reload();
  await captureScreen(page, 'share-loading');
  await expect(page.locator('#notice-body')).not.toBeEmpty();
  await captureScreen(page, 'share-unreachable');
});

test('an emergency link', async ({ page, server, rideScript }) => {
  const { id: rideId } = await openEmergencyLink(page, server, rideScript);
  await captureNextPoll(page, 'emergency');
  await sendRideCommand(rideScript.driver, rideId, { type: 'cancel', reason: 'vehicleProblem' });
  await waitForConnectionState(page, 'locationTimeout');
  await captureScreen(page, 'emergency-phone-lost');
});

test('the privacy notice', async ({ page, server }) => {
  await page.goto(server.url + PAGE_PATHS.privacyNotice);
  await captureScreen(page, 'privacy');
  await page.getByRole('table').scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-retention');
});

test('the deletion page', async ({ page, server, passenger }) => {
  await page.goto(server.url + PAGE_PATHS.accountDeletion);
  await captureScreen(page, 'deletion');
  await requestDeletionCode(page, server.url, '6432220000');
  await captureScreen(page, 'deletion-wrong-phone');
  await requestDeletionCode(page, server.url, passenger.phone);
  await page.locator('#code').waitFor();
  await page.getByRole('textbox').fill(server.smsGateway.getLastCode(passenger.phone));
  await captureScreen(page, 'deletion-code');
  await page.getByRole('textbox').press('Enter');
  await captureScreen(page, 'deletion-done');
});

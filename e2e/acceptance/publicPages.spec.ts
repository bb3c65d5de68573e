import { apiRoutes, movePosition, PAGE_PATHS } from '@pertinho/shared';
import { expect, type Page } from '@playwright/test';
import {
  createAcceptedRide,
  sendRideCommand,
  uploadPosition,
  type RideScript,
} from '../../dev/seed/scriptedRide';
import { test } from '../support/fixtures';

/** Opens the link of a ride whose driver is 300 m south of the pickup. */
async function openSharedRide(page: Page, script: RideScript) {
  const driverPosition = movePosition(script.pickup, 300, 180);
  const { id: rideId } = await createAcceptedRide({ ...script, driverPosition });
  const { url } = await script.passenger.callRoute(apiRoutes.createShareLink, {
    params: { rideId },
  });
  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'is on the way' })).toBeVisible();
  return { rideId };
}

async function requestDeletionCode(page: Page, serverUrl: string, phone: string): Promise<void> {
  await page.goto(serverUrl + PAGE_PATHS.accountDeletion);
  await page.getByLabel('mobile number').fill(phone);
  await page.getByRole('button', { name: 'Get the code' }).click();
}

test.describe('the share page', () => {
  test('follows the driver in a signed-out browser', async ({ page, rideScript }) => {
    await openSharedRide(page, rideScript);

    await expect(async () => {
      await uploadPosition(rideScript.driver, movePosition(rideScript.pickup, 60, 180));
      await expect(page.getByText(/^0\.[01] km/)).toBeVisible({ timeout: 3_000 });
    }).toPass();
  });

  test('loads its map with no error and no third party', async ({ page, server, rideScript }) => {
    const origins = new Set<string>();
    const errors: Error[] = [];
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    page.on('pageerror', (error) => errors.push(error));
    const tileResponse = page.waitForResponse('**/map-tiles/**');

    await openSharedRide(page, rideScript);

    expect((await tileResponse).ok()).toBe(true);
    expect({ origins: [...origins], errors }).toEqual({ origins: [server.url], errors: [] });
  });

  test('tells a viewer who goes offline', async ({ page, context, rideScript }) => {
    await openSharedRide(page, rideScript);

    await context.setOffline(true);

    await expect(page.getByText('You are offline')).toBeVisible();
  });

  test('removes the map and the vehicle when the ride ends', async ({ page, rideScript }) => {
    const { rideId } = await openSharedRide(page, rideScript);
    await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();

    await sendRideCommand(rideScript.passenger, rideId, { type: 'cancel' });

    await expect(page.getByRole('heading')).toHaveText(['Ride ended']);
    await expect(page.getByRole('region', { name: 'Map' })).toHaveCount(0);
  });
});

test.describe('the deletion page', () => {
  test('deletes the account with the code from the SMS', async ({ page, server, passenger }) => {
    await requestDeletionCode(page, server.url, passenger.phone);
    await page.getByText('We sent an SMS').waitFor();

    await page.getByLabel('6-digit code').fill(server.smsGateway.getLastCode(passenger.phone));
    await page.getByRole('button', { name: 'Delete account permanently' }).click();

    await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
    await expect(passenger.callRoute(apiRoutes.getUserState)).rejects.toThrow();
  });

  test('names the fault of a wrong number', async ({ page, server }) => {
    await requestDeletionCode(page, server.url, '6432220000');

    await expect(page.getByRole('alert')).toHaveText('This is a landline. Use a mobile number.');
  });
});

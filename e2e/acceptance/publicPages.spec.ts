import { apiRoutes, getFirstName, PAGE_PATHS } from '@pertinho/shared';
import { expect, type Page, type Request } from '@playwright/test';
import sharp from 'sharp';
import { sendRideCommand, uploadRoutePosition } from '../../dev/seed/scriptedRide';
import { test } from '../support/fixtures';
import { openEmergencyLink, openSharedRide, requestDeletionCode } from '../support/publicPages';

const MAX_FIRST_VISIT_BYTES = 500_000;
const MAX_VEHICLE_BRIGHTNESS = 40;

async function captureMapCanvas(page: Page): Promise<Buffer> {
  // The page's security policy blocks the `style` option of screenshot().
  await page.locator('canvas').evaluate((canvas) => {
    canvas.style.visibility = 'visible';
    document.body.style.visibility = 'hidden';
  });
  const screenshot = await page.screenshot();
  await page.evaluate(() => document.body.style.removeProperty('visibility'));
  return screenshot;
}

/** Returns the vehicle's position on the screen. Nothing else on the map's canvas is as dark. */
async function locateVehicle(page: Page) {
  const { data, info } = await sharp(await captureMapCanvas(page))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixelIndexes = [...data.keys()].filter((index) => data[index]! < MAX_VEHICLE_BRIGHTNESS);
  const middleIndex = pixelIndexes[Math.floor(pixelIndexes.length / 2)] ?? NaN;
  return { x: middleIndex % info.width, y: Math.floor(middleIndex / info.width) };
}

/** Drags the map, after which the camera no longer follows the vehicle. */
async function stopCamera(page: Page): Promise<void> {
  await page.mouse.move(100, 150);
  await page.mouse.down();
  await page.mouse.move(110, 150, { steps: 5 });
  await page.getByRole('button', { name: 'Recentre the map' }).waitFor();
}

test.describe('the share page', () => {
  test('moves the car in a signed-out browser', async ({ page, rideScript }) => {
    await openSharedRide(page, rideScript);
    await expect.poll(async () => (await locateVehicle(page)).x).not.toBeNaN();
    await stopCamera(page);
    const start = await locateVehicle(page);

    await expect(async () => {
      await uploadRoutePosition(rideScript.driver, 200);
      const { x, y } = await locateVehicle(page);
      expect(Math.hypot(x - start.x, y - start.y)).toBeGreaterThan(40);
    }).toPass({ timeout: 30_000 });
  });

  test("shows the estimate, the driver's first name and the plate", async ({
    page,
    rideScript,
  }) => {
    const { driver, vehicle } = await openSharedRide(page, rideScript);

    await expect(page.getByText(/km · arrives at/)).toBeVisible();
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(getFirstName(driver!.name!));
    await expect(page.getByText(vehicle!.plate)).toBeVisible();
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

  test('stays within its download budget', async ({ page, rideScript }) => {
    const sizes: ReturnType<Request['sizes']>[] = [];
    page.on('requestfinished', (request) => sizes.push(request.sizes()));

    await openSharedRide(page, rideScript);
    await expect.poll(async () => (await locateVehicle(page)).x).not.toBeNaN();

    const byteCount = (await Promise.all(sizes)).reduce(
      (sum, size) => sum + size.responseBodySize,
      0,
    );
    expect(byteCount).toBeLessThan(MAX_FIRST_VISIT_BYTES);
  });

  test('tells a viewer who goes offline', async ({ page, context, rideScript }) => {
    await openSharedRide(page, rideScript);

    await context.setOffline(true);

    await expect(page.getByText('You are offline')).toBeVisible();
  });

  test('removes the map and the vehicle when the ride ends', async ({ page, rideScript }) => {
    const { id: rideId } = await openSharedRide(page, rideScript);
    await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();

    await sendRideCommand(rideScript.passenger, rideId, { type: 'cancel' });

    await expect(page.getByRole('heading')).toHaveText(['Ride ended']);
    await expect(page.getByRole('region', { name: 'Map' })).toHaveCount(0);
  });

  test('expires when the passenger revokes the link', async ({ page, rideScript }) => {
    const { id: rideId } = await openSharedRide(page, rideScript);

    await rideScript.passenger.callRoute(apiRoutes.revokeShareLink, { params: { rideId } });

    await expect(page.getByRole('heading')).toHaveText(['Ride ended']);
  });

  test('keeps an emergency link open after the ride ends', async ({ page, server, rideScript }) => {
    const { id: rideId } = await openEmergencyLink(page, server, rideScript);

    await sendRideCommand(rideScript.driver, rideId, { type: 'cancel', reason: 'vehicleProblem' });

    await expect(page.getByText('The ride has ended.')).toBeVisible();
    await expect(page.getByRole('link', { name: 'Call 190' })).toHaveAttribute('href', 'tel:190');
  });
});

for (const path of [PAGE_PATHS.privacyNotice, PAGE_PATHS.accountDeletion]) {
  test(`${path} calls no third party`, async ({ page, server }) => {
    const origins = new Set<string>();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));

    await page.goto(server.url + path);

    expect([...origins]).toEqual([server.url]);
  });
}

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

import { randomUUID } from 'node:crypto';
import { apiRoutes, movePosition, PAGE_PATHS, type Ride } from '@pertinho/shared';
import { expect, type Page } from '@playwright/test';
import type { DevServer } from '../../dev/devServer';
import { createAcceptedRide, type RideScript } from '../../dev/seed/scriptedRide';

const CONTACT = { name: 'Lúcia Alves', phone: '+5564988880001' };

async function openLiveLink(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.getByRole('heading', { level: 2 }).waitFor();
}

/** Opens the share link of a ride whose driver is 300 m south of the pickup. */
export async function openSharedRide(page: Page, script: RideScript): Promise<Ride> {
  const driverPosition = movePosition(script.pickup, 300, 180);
  const ride = await createAcceptedRide({ driverPosition, ...script });
  const { url } = await script.passenger.callRoute(apiRoutes.createShareLink, {
    params: { rideId: ride.id },
  });
  await openLiveLink(page, url);
  return ride;
}

/** Raises the passenger's alert, and opens the link that a trusted contact gets by SMS. */
export async function openEmergencyLink(
  page: Page,
  server: DevServer,
  script: RideScript,
): Promise<Ride> {
  const { passenger, pickup } = script;
  await passenger.callRoute(apiRoutes.addTrustedContact, { body: CONTACT });
  const ride = await createAcceptedRide(script);
  await passenger.callRoute(apiRoutes.raiseEmergency, {
    body: { clientId: randomUUID(), rideId: ride.id, occurredAtMs: Date.now(), position: pickup },
  });
  const findUrl = () =>
    server.smsGateway.messages
      .find(({ phone }) => phone === CONTACT.phone)
      ?.text.match(/http\S+/)?.[0];
  await expect.poll(findUrl).toBeDefined();
  await openLiveLink(page, findUrl() ?? '');
  return ride;
}

export async function requestDeletionCode(
  page: Page,
  serverUrl: string,
  phone: string,
): Promise<void> {
  await page.goto(serverUrl + PAGE_PATHS.accountDeletion);
  await page.getByRole('textbox').fill(phone);
  await page.getByRole('button').click();
}

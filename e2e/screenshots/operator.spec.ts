import { randomUUID } from 'node:crypto';
import { apiRoutes, type Position } from '@pertinho/shared';
import { expect } from '@playwright/test';
import { seedApprovedDriver, seedPendingDriver, seedUser } from '../../dev/seed/accountSeed';
import type { ApiSession } from '../../dev/seed/apiSession';
import {
  APPLICANT_DRIVER,
  SIMULATED_DRIVERS,
  SIMULATED_PASSENGER,
} from '../../dev/seed/samplePeople';
import {
  createAcceptedRide,
  createPaidRide,
  requestRide,
  sendRideCommand,
  uploadPosition,
} from '../../dev/seed/scriptedRide';
import type { AppPage } from '../support/appPage';
import { test } from '../support/fixtures';

function raiseEmergency(session: ApiSession, rideId: string, position: Position | null) {
  const body = { clientId: randomUUID(), rideId, occurredAtMs: Date.now(), position };
  return session.callRoute(apiRoutes.raiseEmergency, { body });
}

async function waitForToast(app: AppPage, text: string): Promise<void> {
  const toast = app.page.getByRole('alert').filter({ hasText: text });
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
}

test("operator's alerts", async ({ openApp, server, operator, rideScript, t }) => {
  const { passenger, driver } = rideScript;
  const app = await openApp(operator);
  await app.expectText(t('operator.alerts.empty.open.title'));
  await app.captureScreen('operator-alerts-empty');

  const paidRide = await createPaidRide(server, rideScript);
  await passenger.callRoute(apiRoutes.submitRating, {
    params: { rideId: paidRide.id },
    body: { stars: 1, comment: 'Dirigiu mexendo no celular e passou no sinal vermelho.' },
  });
  const { id: rideId } = await createAcceptedRide(rideScript);
  await sendRideCommand(driver, rideId, { type: 'arrive' });
  await sendRideCommand(driver, rideId, { type: 'start' });
  await sendRideCommand(driver, rideId, { type: 'cancel', reason: 'unsafe' });
  await app.expectText(t('operator.alerts.kind.cancelledAfterStart'));
  await app.captureScreen('operator-alerts');

  await app.getText(t('operator.alerts.kind.cancelledAfterStart')).click();
  await app.expectText(t('ride.cancelReason.unsafe'));
  await app.captureScreen('operator-alert-cancellation');
  await app.pressButton(t('operator.alerts.markHandled'));
  await waitForToast(app, t('operator.alerts.handledToast'));

  await app.getText(t('operator.alerts.kind.lowRating')).click();
  await app.expectText(t('operator.rides.ratings'));
  await app.captureScreen('operator-alert-rating');
  await app.pressButton(t('operator.accounts.suspend.named', { name: 'Carlos Souza' }));
  await app.captureScreen('operator-alert-suspension');
  await app.pressButton(t('common.close'));
  await app.getText(t('history.rating.stars', { count: 1 })).scrollIntoViewIfNeeded();
  await app.captureScreen('operator-alert-rating-end');

  await app.pressButton(t('common.back'));
  await app.getControl('tab', t('operator.alerts.state.handled')).click();
  await app.expectText(t('operator.alerts.kind.cancelledAfterStart'));
  await app.captureScreen('operator-alerts-handled');
});

test("operator's suspicious cancellation", async ({ openApp, operator, rideScript, t }) => {
  const { passenger, driver } = rideScript;
  const { id: rideId } = await createAcceptedRide(rideScript);
  await sendRideCommand(driver, rideId, { type: 'arrive' });
  await sendRideCommand(passenger, rideId, { type: 'cancel', reason: 'other' });
  await expect(sendRideCommand(driver, rideId, { type: 'start' })).rejects.toThrow(
    'RIDE_CANCELLED',
  );

  const app = await openApp(operator);
  await app.getText(t('operator.alerts.kind.cancelledBeforeQueuedStart')).click();
  await app.expectText(t('operator.alerts.queuedStart'));
  await app.captureScreen('operator-alert-queued-start');

  await app.pressButton(t('operator.accounts.suspend.named', { name: 'Mariana Alves' }));
  await app.getControl('radio', t('common.otherReason')).click();
  await app.captureScreen('operator-alert-other-reason');
});

test("operator's emergency", async ({ openApp, operator, rideScript, landmarks, t }) => {
  const { passenger } = rideScript;
  const { id: rideId } = await createAcceptedRide(rideScript);
  await raiseEmergency(passenger, rideId, null);
  const app = await openApp(operator);
  await app.expectText(t('operator.alerts.respond'));
  await app.captureScreen('operator-alerts-emergency');

  await app.getText(t('operator.overview.activeRides')).click();
  await app.captureScreen('operator-emergency-shortcut');
  await app.pressButton(t('operator.alerts.openEmergencies', { count: 1 }));
  await app.expectText(t('operator.alerts.noPosition'));
  await app.captureScreen('operator-emergency-no-position');

  await uploadPosition(passenger, landmarks.market);
  await app.expectText(landmarks.market.label);
  await app.captureScreen('operator-emergency');
  await app.pressButton(t('operator.alerts.markHandled'));
  await app.captureScreen('operator-emergency-handling');
});

test("operator's rides", async ({ openApp, server, operator, rideScript, landmarks, t }) => {
  const app = await openApp(operator);
  await app.getText(t('operator.overview.activeRides')).click();
  await app.expectText(t('operator.rides.emptyTitle'));
  await app.captureScreen('operator-rides-empty');

  await createAcceptedRide({ ...rideScript, driverPosition: landmarks.hospital });
  const otherPassenger = await seedUser(server, 'passenger', SIMULATED_PASSENGER);
  await requestRide(otherPassenger, {
    pickup: landmarks.market,
    destination: landmarks.hospital,
    category: 'moto',
  });
  await app.expectText(t('operator.rides.count', { count: 2 }));
  await app.captureScreen('operator-rides');

  await app.getText('Beatriz').click();
  await app.expectText(t('operator.rides.stage.requested'));
  await app.captureScreen('operator-ride-searching');
  await app.pressButton(t('common.back'));

  await app.getText('Mariana').click();
  await uploadPosition(rideScript.driver, landmarks.hospital);
  await app.expectText(t('operator.rides.stage.accepted'));
  await app.captureScreen('operator-ride-live');
  await app.pressButton(t('operator.rides.finish.action'));
  await app.captureScreen('operator-ride-finish');
  await app.pressButton(t('common.close'));

  await app.expectText(t('common.connectionState.locationTimeout'), 60_000);
  await app.captureScreen('operator-ride-lost');
  await app.pressButton(t('operator.rides.cancel.action'));
  await app.page.getByRole('radio').nth(1).click();
  await app.pressButton(t('operator.rides.cancel.submit'));
  await waitForToast(app, t('operator.rides.cancel.done'));
  await app.captureScreen('operator-ride-cancelled');
});

test("operator's driver queue", async ({ openApp, server, operator, t }) => {
  const app = await openApp(operator);
  await app.getText(t('operator.overview.pendingDrivers')).click();
  await app.expectText(t('operator.drivers.empty.pending.title'));
  await app.captureScreen('operator-drivers-empty');

  const applicant = await seedPendingDriver(server, APPLICANT_DRIVER);
  await seedApprovedDriver(server, operator);
  await seedPendingDriver(server, SIMULATED_DRIVERS[1]);
  await app.expectText('Joana');
  await app.captureScreen('operator-drivers');

  await app.getText(APPLICANT_DRIVER.name).click();
  await app.expectText(t('operator.drivers.licenceNumber'));
  await app.captureScreen('operator-driver-review');
  await app.pressButton(
    t('operator.drivers.enlargePhoto', { photo: t('operator.drivers.photo.licence') }),
  );
  await app.captureScreen('operator-driver-photo');
  await app.pressButton(t('operator.drivers.rotatePhoto'));
  await app.captureScreen('operator-driver-photo-rotated');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('operator.drivers.approve.action'));
  await app.captureScreen('operator-driver-approval');
  await applicant.callRoute(apiRoutes.updateProfile, { body: { name: 'Sebastião Albuquerque' } });
  await app.pressButton(t('operator.drivers.approve.submit'));
  await app.expectText(t('operator.drivers.changed'));
  await app.captureScreen('operator-driver-changed');

  await app.pressButton(t('operator.drivers.reject.action'));
  await app.captureScreen('operator-driver-rejection');
  await app.page.getByRole('radio').nth(2).click();
  await app.pressButton(t('operator.drivers.reject.submit'));
  await waitForToast(app, t('operator.drivers.reject.done'));
  await app.page.getByRole('tab').last().click();
  await app.expectText('Sebastião');
  await app.captureScreen('operator-drivers-rejected');
});

test("operator's fares", async ({ openApp, server, operator, t }) => {
  await server.context.pool.query(
    `INSERT INTO cities (name, state, center_lat, center_lng, radius_km, time_zone)
     VALUES ('Vista Alegre do Araguaia', 'GO', -15, -51, 10, 'America/Sao_Paulo')`,
  );
  const app = await openApp(operator);
  await app.pressButton(t('common.menu'));
  await app.captureScreen('operator-drawer');
  await app.pressButton(t('common.drawer.fares'));
  await app.expectText(t('operator.fares.perKmCents.short'));
  await app.captureScreen('operator-fares');

  await app.getText(t('common.category.car_plus')).click();
  await app.captureScreen('operator-fare');
  await app.fillField(t('operator.fares.perKmCents.label'), '250');
  await app.captureScreen('operator-fare-mistyped');
  await app.pressButton(t('common.save'));
  await app.captureScreen('operator-fare-warning');
  await app.pressButton(t('operator.fares.edit'));
  await app.fillField(t('operator.fares.perKmCents.label'), '2,55');
  await app.pressButton(t('common.save'));
  await app.captureScreen('operator-fare-confirmation');
  await app.pressButton(t('operator.fares.submit'));
  await waitForToast(app, t('operator.fares.saved'));

  await app.getText(t('account.city.change')).click();
  await app.captureScreen('operator-fares-city');
  await app.getControl('radio', /Vista Alegre/).click();
  await app.expectText(t('operator.fares.missingHint'));
  await app.captureScreen('operator-fares-new-city');
  await app.getText(t('common.category.car_plus')).click();
  await app.fillField(t('operator.fares.minimumCents.label'), '7,55');
  await app.pressButton(t('common.save'));
  await app.captureScreen('operator-fare-invalid');
});

test("operator's accounts", async ({ openApp, operator, rideScript, t }) => {
  const app = await openApp(operator);
  await app.pressButton(t('common.menu'));
  await app.pressButton(t('common.drawer.accounts'));
  await app.captureScreen('operator-accounts-initial');
  await app.fillField(t('operator.accounts.search'), 'Zacarias');
  await app.expectText(t('operator.accounts.emptyTitle'));
  await app.captureScreen('operator-accounts-empty');

  await rideScript.passenger.callRoute(apiRoutes.updateProfile, {
    body: { name: 'Mariana Conceição Alves de Vasconcelos' },
  });
  await app.fillField(t('operator.accounts.search'), '99999');
  await app.getText('Mariana').click();
  await app.expectText(t('operator.accounts.ratingCount'));
  await app.captureScreen('operator-account');
  await app.pressButton(t('operator.accounts.suspend.submit'));
  await app.page.getByRole('radio').first().click();
  await app.pressButton(t('operator.accounts.suspend.submit'));
  await waitForToast(app, t('operator.accounts.suspend.done'));
  await app.captureScreen('operator-account-suspended');
  await app.pressButton(t('operator.accounts.reinstate.submit'));
  await app.captureScreen('operator-account-reinstatement');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await app.captureScreen('operator-accounts');

  await rideScript.passenger.callRoute(apiRoutes.deleteAccount);
  await app.getText('Mariana').click();
  await app.expectText(t('operator.accounts.deleted'));
  await app.captureScreen('operator-account-deleted');
  await app.pressButton(t('operator.accounts.reinstate.submit_deleted'));
  await app.captureScreen('operator-account-deleted-reinstatement');
});

test("operator's linked accounts", async ({ openApp, server, operator, rideScript, t }) => {
  // A recent ride delays the erasure of the deleted account.
  await createPaidRide(server, rideScript);
  await rideScript.driver.callRoute(apiRoutes.deleteAccount);
  await seedPendingDriver(server, { ...APPLICANT_DRIVER, phone: rideScript.driver.phone });

  const app = await openApp(operator);
  await app.getText(t('operator.overview.pendingDrivers')).click();
  await app.getText(APPLICANT_DRIVER.name).click();
  await app.expectText(t('operator.accounts.linked'));
  await app.captureScreen('operator-account-linked');

  await app.getText('Carlos Souza').click();
  await app.expectText(t('operator.accounts.deleted'));
  await app.captureScreen('operator-account-linked-deleted');
  await app.pressButton(t('operator.accounts.suspend.submit'));
  await app.captureScreen('operator-account-deleted-suspension');
  await app.page.getByRole('radio').first().click();
  await app.pressButton(t('operator.accounts.suspend.submit'));
  await waitForToast(app, t('operator.accounts.suspend.done'));
  await app.pressButton(t('common.back'));
  await app.captureScreen('operator-account-linked-suspended');
});

test('operator without notifications or network', async ({ openApp, operator, t }) => {
  const app = await openApp(operator);
  await app.expectText(t('operator.alerts.empty.open.title'));
  await app.updateSettings({ notificationPermission: 'undetermined' });
  await app.page.reload();
  await app.expectText(t('operator.notifications.message'));
  await app.captureScreen('operator-notifications-off');

  await app.updateSettings({ isNetworkCut: true });
  await app.pressButton(t('common.menu'));
  await app.pressButton(t('common.drawer.fares'));
  await app.expectText(t('common.loadFailed'));
  await app.captureScreen('operator-no-network');
});

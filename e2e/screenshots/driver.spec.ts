import { apiRoutes, type PhotoKind } from '@pertinho/shared';
import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { seedPendingDriver, seedUser } from '../../dev/seed/accountSeed';
import { APPLICANT_DRIVER } from '../../dev/seed/samplePeople';
import { createSamplePhoto } from '../../dev/seed/samplePhotos';
import { createAcceptedRide, requestRide, sendRideCommand } from '../../dev/seed/scriptedRide';
import type { AppPage } from '../support/appPage';
import { test } from '../support/fixtures';

const VEHICLE_FIELDS = ['make', 'model', 'colour', 'year', 'plate'] as const;

async function choosePhoto(app: AppPage, t: TFunction, kind: PhotoKind) {
  const photo = await createSamplePhoto(kind, APPLICANT_DRIVER);
  const buffer = Buffer.from(await photo.arrayBuffer());
  await app.pressButton(new RegExp(`^${t(`driver.photo.${kind}.title`)}`));
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(t('common.photo.choose'));
  await (await fileChooser).setFiles({ name: `${kind}.jpg`, mimeType: 'image/jpeg', buffer });
}

test('onboarding', async ({ openApp, server, t }) => {
  const app = await openApp(await seedUser(server, 'driver', APPLICANT_DRIVER));
  await app.fillField(t('driver.application.cpf'), '52998224700');
  await app.pressButton(t('common.continue'));
  await app.captureScreen('driver-documents-invalid');

  await app.fillField(t('driver.application.cpf'), '52998224725');
  await app.fillField(t('driver.application.licenceNumber'), '04512873609');
  await app.captureScreen('driver-documents');

  await app.pressButton(t('common.continue'));
  for (const field of VEHICLE_FIELDS) {
    await app.fillField(t(`driver.application.${field}`), String(APPLICANT_DRIVER.vehicle[field]));
  }
  await app.page.reload();
  await app.expectText(t('driver.application.vehicle.title'));
  await app.captureScreen('driver-vehicle');

  await app.pressButton(t('common.continue'));
  await choosePhoto(app, t, 'face');
  await app.expectText(t('driver.photo.replace'));
  await app.captureScreen('driver-photos');

  await app.updateSettings({ isNetworkCut: true });
  await choosePhoto(app, t, 'licence');
  await app.expectText(t('common.photo.uploadFailed'));
  await app.captureScreen('driver-photos-failed');

  await app.updateSettings({ isNetworkCut: false });
  await app.pressButton(new RegExp(t('common.retry')));
  await choosePhoto(app, t, 'vehicle');
  await expect(app.page.getByText(t('driver.photo.replace'))).toHaveCount(3);
  await app.captureScreen('driver-photos-uploaded');

  await app.pressButton(t('driver.application.submit'));
  await app.expectText(t('driver.approval.pending.title'));
  await app.captureScreen('driver-pending');
});

test('rejection and later changes', async ({ openApp, server, operator, t }) => {
  const applicant = await seedPendingDriver(server, APPLICANT_DRIVER);
  const { user } = await applicant.callRoute(apiRoutes.getUserState);
  const params = { userId: user!.id };
  const app = await openApp(applicant);
  await app.expectText(t('driver.approval.pending.title'));
  await operator.callRoute(apiRoutes.rejectDriver, {
    params,
    body: { version: 1, reason: 'A foto da CNH está cortada e não dá para ler a validade.' },
  });
  await app.expectText(t('driver.approval.rejected.title'));
  await app.captureScreen('driver-rejected');

  await app.pressButton(t('driver.approval.rejected.action'));
  await app.captureScreen('driver-resubmission');

  await app.pressButton(t('common.continue'));
  await app.expectText(t('driver.application.vehicle.description'));
  await app.pressButton(t('common.continue'));
  await app.pressButton(t('driver.application.submit'));
  await app.expectText(t('driver.approval.pending.title'));
  await operator.callRoute(apiRoutes.approveDriver, { params, body: { version: 2 } });
  await app.expectText(t('driver.availability.description.offline'));
  await app.page.getByRole('alert').waitFor({ state: 'hidden' });
  await app.pressButton(t('common.drawer.profile'));
  await app.pressButton(new RegExp(`^${t('driver.application.editTitle')}`));
  await app.expectText(t('driver.application.reapproval'));
  await app.captureScreen('driver-reapproval');
});

test('availability', async ({ openApp, driver, server, landmarks, t }) => {
  await server.context.pool.query("UPDATE driver_profiles SET offline_reason = 'offersExpired'");
  const app = await openApp(driver, landmarks.market);
  await app.expectText(t('driver.availability.offersExpired'));
  await app.captureScreen('driver-home-offers-expired');

  await app.updateSettings({ locationPermission: 'undetermined' });
  await app.getControl('switch', t('driver.availability.toggle')).click();
  await app.expectText(t('common.locationPermission.driver'));
  await app.captureScreen('driver-home-permission');

  await app.pressButton(t('common.continue'));
  await app.expectText(t('driver.availability.description.online'));
  await app.captureScreen('driver-home-online');

  await app.updateSettings({ locationPermission: 'approximate' });
  await app.expectText(t('driver.delivery.permissionApproximate.title'));
  await app.captureScreen('driver-home-approximate');

  await app.updateSettings({ locationPermission: 'granted', isGpsOff: true });
  await app.expectText(t('driver.delivery.gpsOff.title'));
  await app.captureScreen('driver-home-gps-off');

  await app.updateSettings({ isGpsOff: false, isNetworkCut: true });
  await app.expectText(t('driver.delivery.noNetwork.message'));
  await app.captureScreen('driver-home-no-network');

  await app.updateSettings({ isNetworkCut: false });
  await app.getControl('switch', t('driver.availability.toggle')).click();
  await app.expectText(t('driver.availability.title.offline'));
  await app.captureScreen('driver-home-offline');

  await app.updateSettings({ locationPermission: 'denied', notificationPermission: 'denied' });
  await app.expectText(t('driver.availability.notificationsDenied'));
  await app.captureScreen('driver-home-denied');
});

test('ride', async ({ openApp, rideScript, landmarks, t }) => {
  const app = await openApp(rideScript.driver, landmarks.hospital);
  await app.getControl('switch', t('driver.availability.toggle')).click();
  await app.expectText(t('driver.availability.description.online'));
  await requestRide(rideScript.passenger, { ...rideScript, paymentMethod: 'cash' });
  await expect(app.getControl('button', t('driver.offer.accept'))).toBeEnabled();
  await app.captureScreen('driver-offer');

  await app.pressButton(t('driver.offer.accept'));
  await expect(app.getControl('button', t('driver.ride.accepted.action'))).toBeEnabled();
  await app.getControl('img', t('ride.eta.unknown')).waitFor({ state: 'hidden' });
  await app.captureScreen('driver-ride-pickup');

  await app.pressButton(t('driver.ride.navigate'));
  await app.captureScreen('driver-ride-navigate');
  await app.pressButton('Waze');

  await app.pressButton(t('driver.ride.accepted.action'));
  await app.captureScreen('driver-ride-waiting');

  await app.pressButton(t('driver.ride.cancel'));
  await app.captureScreen('driver-ride-cancel');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('driver.ride.driver_arrived.action'));
  await app.getControl('img', t('ride.eta.unknown')).waitFor({ state: 'hidden' });
  await app.captureScreen('driver-ride-destination');

  await app.updateSettings({ isNetworkCut: true });
  await app.expectText(t('driver.delivery.noNetworkOnRide'));
  await app.captureScreen('driver-ride-no-network');

  await app.pressButton(t('driver.ride.in_progress.action'));
  await app.expectText(t('driver.payment.estimate'));
  await app.captureScreen('driver-payment-no-network');

  await app.pressButton(t('driver.payment.received'));
  await app.expectText(t('history.rating.offline'));
  await app.captureScreen('driver-summary-no-network');

  await app.updateSettings({ isNetworkCut: false });
  await app.getText(t('history.summary.estimateHint')).waitFor({ state: 'hidden' });
  await app.captureScreen('driver-summary');
});

test('rides that the passenger ends', async ({ openApp, rideScript, t }) => {
  const { driver, passenger, pickup } = rideScript;
  const cancelledRide = await createAcceptedRide(rideScript);
  const app = await openApp(driver, pickup);
  await app.expectText(t('driver.delivery.delivering'));
  await sendRideCommand(passenger, cancelledRide.id, { type: 'cancel', reason: 'changedPlans' });
  await app.expectText(t('ride.ended.passenger'));
  await app.captureScreen('driver-ride-cancelled');

  const endedRide = await requestRide(passenger, rideScript);
  await app.pressButton(t('driver.offer.accept'));
  await app.pressButton(t('driver.ride.accepted.action'));
  await app.pressButton(t('driver.ride.driver_arrived.action'));
  await expect(app.getControl('button', t('driver.ride.in_progress.action'))).toBeEnabled();
  await sendRideCommand(passenger, endedRide.id, { type: 'cancel', reason: 'changedPlans' });
  await app.expectText(t('driver.payment.endedByOthers'));
  await app.captureScreen('driver-payment');

  await app.pressButton(t('driver.payment.notPaid'));
  await app.captureScreen('driver-payment-not-paid');
});

import { apiRoutes } from '@pertinho/shared';
import {
  createAcceptedRide,
  createCompletedRide,
  createPaidRide,
  sendRideCommand,
} from '../../dev/seed/scriptedRide';
import { test } from '../support/fixtures';

const DAY_MS = 86_400_000;

test("passenger's summary and history", async ({ openApp, server, rideScript, t }) => {
  const { passenger, driver } = rideScript;
  await createPaidRide(server, rideScript, Date.now() - DAY_MS);
  const cancelledRide = await createAcceptedRide({ ...rideScript, paymentMethod: 'card' });
  await sendRideCommand(driver, cancelledRide.id, { type: 'cancel', reason: 'vehicleProblem' });
  const app = await openApp(passenger);
  await app.getControl('button', t('common.menu')).waitFor();
  await createPaidRide(server, rideScript);
  await app.getControl('radio', t('history.rating.stars', { count: 4 })).click();
  await app.captureScreen('history-summary');

  await app.fillField(t('history.rating.comment'), 'Chegou rápido e ajudou com as malas.');
  await app.pressButton(t('history.rating.submit'));
  await app.expectText(t('history.rating.submitted'));
  await app.page.getByRole('alert').waitFor({ state: 'hidden' });
  await app.pressButton(t('common.menu'));
  await app.pressButton(t('common.drawer.history'));
  await app.expectText(t('common.yesterday'));
  await app.captureScreen('history-passenger');

  await app.pressButton(t('history.rating.rate'));
  await app.captureScreen('history-rating');
  await app.pressButton(t('common.close'));

  await app.getText(t('common.rideStatus.cancelled')).click();
  await app.expectText(t('ride.ended.driver'));
  await app.captureScreen('history-details-cancelled');
  await app.pressButton(t('common.back'));

  await app.page.getByText(t('common.rideStatus.completed')).first().click();
  await app.expectText(t('history.payment.finalFare'));
  await app.captureScreen('history-details');

  await app.getText(t('history.details.chatHint')).scrollIntoViewIfNeeded();
  await app.captureScreen('history-details-end');

  await app.getText(t('history.details.chatHint')).click();
  await app.expectText(t('ride.chat.emptyAfterRide'));
  await app.captureScreen('chat-read-only');
});

test("driver's history", async ({ openApp, server, rideScript, t }) => {
  const { passenger, driver } = rideScript;
  const app = await openApp(driver);
  await app.pressButton(t('common.menu'));
  await app.updateSettings({ isNetworkCut: true });
  await app.pressButton(t('common.drawer.history'));
  await app.expectText(t('common.loadFailed'));
  await app.captureScreen('history-no-network');

  await app.updateSettings({ isNetworkCut: false });
  await app.expectText(t('history.empty.title'));
  await app.captureScreen('history-empty');

  await app.updateSettings({ isNetworkCut: true });
  await createPaidRide(server, rideScript, Date.now() - 3 * DAY_MS);
  await createPaidRide(server, rideScript, Date.now() - DAY_MS);
  const ride = await createCompletedRide(server, { ...rideScript, paymentMethod: 'cash' });
  const collectedFareCents = ride.estimatedFareCents;
  await sendRideCommand(driver, ride.id, { type: 'confirmPayment', collectedFareCents });
  await app.updateSettings({ isNetworkCut: false });
  await app.getControl('tab', t('history.tabs.days')).click();
  await app.expectText(t('common.yesterday'));
  await app.captureScreen('history-driver-days');

  await app.getControl('tab', t('history.tabs.months')).click();
  await app.captureScreen('history-driver-months');

  await app.getControl('tab', t('history.tabs.rides')).click();
  await app.expectText(t('common.rideStatus.completed'));
  await app.captureScreen('history-driver');

  await passenger.callRoute(apiRoutes.deleteAccount);
  await app.page.getByText(t('common.rideStatus.completed')).first().click();
  await app.expectText(t('common.deletedUser'));
  await app.captureScreen('history-details-deleted-user');
});

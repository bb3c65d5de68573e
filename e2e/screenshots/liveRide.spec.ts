import { randomUUID } from 'node:crypto';
import { LOCATION_TIMEOUT_MS, apiRoutes } from '@pertinho/shared';
import { expect } from '@playwright/test';
import {
  createAcceptedRide,
  sendRideCommand,
  uploadPosition,
  uploadRoutePosition,
} from '../../dev/seed/scriptedRide';
import { test } from '../support/fixtures';

test('the connection states of an approach', async ({ openApp, rideScript, landmarks, t }) => {
  const { passenger, driver } = rideScript;
  const app = await openApp(passenger);
  await app.expectText(t('passenger.home.whereTo'));
  await createAcceptedRide({ ...rideScript, driverPosition: landmarks.hospital });
  await app.expectText(t('common.connectionState.stale'));
  await app.captureScreen('live-stale');

  await uploadRoutePosition(driver, 150);
  await app.expectText(t('common.connectionState.connected'));
  await app.captureScreen('live-on-the-way');
  await app.expectText(t('common.connectionState.locationTimeout'), 2 * LOCATION_TIMEOUT_MS);
  await app.captureScreen('live-driver-lost');
  await uploadRoutePosition(driver, 320, 90);
  await app.expectText(t('common.connectionState.lowAccuracy'));
  await app.captureScreen('live-weak-gps');
  await app.updateSettings({ isNetworkCut: true });
  await app.expectText(t('common.connectionState.clientDisconnected'));
  await app.captureScreen('live-offline');
});

test('the stages and actions of a ride', async ({ openApp, rideScript, t }) => {
  const { passenger, driver, pickup } = rideScript;
  const { id: rideId } = await createAcceptedRide(rideScript);
  const app = await openApp(passenger);
  await app.pressButton(t('passenger.live.cancel'));
  await app.captureScreen('live-cancel');
  await app.pressButton(t('ride.cancel.keep'));

  await app.pressButton(t('passenger.live.chat'));
  await app.captureScreen('chat-empty');
  await app.pressButton(t('ride.chat.quickReplies.passenger', { returnObjects: true })[0] ?? '');
  const text = 'Combinado! Estou em um Onix prata, com o pisca-alerta ligado.';
  await driver.callRoute(apiRoutes.sendMessage, {
    body: { clientId: randomUUID(), rideId, occurredAtMs: Date.now(), text },
  });
  await app.expectText(text);
  await app.captureScreen('chat');
  await app.updateSettings({ isNetworkCut: true });
  await app.fillField(t('ride.chat.field'), 'Estou de camiseta azul.');
  await app.pressButton(t('ride.chat.send'));
  await app.expectText(t('ride.chat.status.pending'));
  await app.captureScreen('chat-offline');
  await app.updateSettings({ isNetworkCut: false });
  await app.pressButton(t('common.back'));

  await uploadPosition(driver, pickup);
  await sendRideCommand(driver, rideId, { type: 'arrive' });
  await app.expectText(t('passenger.live.checkPlate'));
  await app.captureScreen('live-arrived');
  await app.pressButton(t('passenger.live.cancel'));
  await app.captureScreen('live-cancel-reasons');

  await sendRideCommand(driver, rideId, { type: 'start' });
  await app.expectText(t('passenger.live.in_progress'));
  await app.pressButton(t('passenger.live.share'));
  await uploadRoutePosition(driver, 60);
  await app.captureScreen('live-in-progress');
  await app.pressButton(t('passenger.live.end'));
  await app.captureScreen('live-end');
  await app.pressButton(t('ride.cancel.keep'));
  await app.pressButton(t('passenger.live.share'));
  await app.captureScreen('live-sharing');

  await sendRideCommand(driver, rideId, { type: 'cancel', reason: 'vehicleProblem' });
  await app.expectText(t('ride.ended.driver'));
  await expect(app.getControl('button', t('passenger.unserved.requestAgain'))).toBeEnabled();
  await app.captureScreen('live-driver-cancelled');
});

test('the emergency sheet', async ({ openApp, rideScript, t }) => {
  const { passenger } = rideScript;
  await passenger.callRoute(apiRoutes.addTrustedContact, {
    body: { name: 'Lúcia Alves', phone: '64988880001' },
  });
  await createAcceptedRide(rideScript);
  const app = await openApp(passenger);
  await app.pressButton(t('ride.emergency.title'));
  await app.captureScreen('emergency');

  await app.updateSettings({ isNetworkCut: true });
  await app.pressButton(t('ride.emergency.call'));
  await app.expectText(t('ride.emergency.textContacts'));
  await app.captureScreen('emergency-offline');
  await app.updateSettings({ isNetworkCut: false });
  await app.expectText(t('ride.emergency.stopLink'));
  await app.captureScreen('emergency-delivered');
});

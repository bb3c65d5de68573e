import { apiRoutes } from '@pertinho/shared';
import { openSession } from '../../dev/seed/apiSession';
import { test } from '../support/fixtures';

const NEW_PHONE = '+5564999997777';
const DISTANT_POSITION = { lat: -3, lng: -60 };

test('phone and code', async ({ openApp, server, t }) => {
  const app = await openApp();
  await app.expectText(t('auth.phone.title'));
  await app.captureScreen('auth-phone');

  await app.fillField(t('account.phone'), '6499990000');
  await app.pressButton(t('auth.phone.submit'));
  await app.updateSettings({ isNetworkCut: true });
  await app.expectText(t('common.banner.offline'));
  await app.captureScreen('auth-phone-invalid-offline');

  await app.updateSettings({ isNetworkCut: false });
  await app.fillField(t('account.phone'), NEW_PHONE);
  await app.pressButton(t('auth.phone.submit'));
  await app.fillField(t('auth.code.label'), '4821');
  await app.captureScreen('auth-code');

  const code = server.smsGateway.getLastCode(NEW_PHONE);
  await app.fillField(t('auth.code.label'), code === '000000' ? '111111' : '000000');
  await app.expectText(t('auth.code.remainingAttempts', { count: 4 }));
  await app.captureScreen('auth-code-incorrect');

  await app.fillField(t('auth.code.label'), code);
  await app.expectText(t('auth.role.title'));
  await app.captureScreen('auth-role');
});

test('locked number', async ({ openApp, server, t }) => {
  const app = await openApp();
  await app.fillField(t('account.phone'), NEW_PHONE);
  await app.pressButton(t('auth.phone.submit'));
  await app.expectText(t('auth.code.title'));

  const incorrectCode = server.smsGateway.getLastCode(NEW_PHONE) === '000000' ? '111111' : '000000';
  for (const count of [4, 3, 2, 1]) {
    await app.fillField(t('auth.code.label'), incorrectCode);
    await app.expectText(t('auth.code.remainingAttempts', { count }));
  }
  await app.fillField(t('auth.code.label'), incorrectCode);
  await app.captureScreen('auth-code-locked');
});

test('revoked session', async ({ openApp, passenger, t }) => {
  await passenger.callRoute(apiRoutes.signOut);

  const app = await openApp(passenger);
  await app.expectText(t('auth.phone.sessionRevoked'));
  await app.captureScreen('auth-session-revoked');
});

test('start without network or saved state', async ({ openApp, operator, t }) => {
  const app = await openApp(operator);
  await app.expectText(t('operator.alerts.empty.open.title'));
  await app.updateSettings({ isNetworkCut: true });
  await app.page.addInitScript(() => {
    const retainedKeys = ['pertinho.tokens', 'preview.settings'];
    const stateKeys = Object.keys(sessionStorage).filter((key) => !retainedKeys.includes(key));
    for (const key of stateKeys) sessionStorage.removeItem(key);
  });
  await app.page.reload();
  await app.expectText(t('common.retry'));
  await app.captureScreen('auth-startup-offline');
});

test('city suggestion', async ({ openApp, server, t }) => {
  const app = await openApp(await openSession(server, NEW_PHONE));
  await app.pressButton(t('common.continue'));
  await app.captureScreen('auth-role-invalid');

  await app.updateSettings({ locationPermission: 'undetermined' });
  await app.page.reload();
  await app.fillField(t('account.name'), 'Mariana Alves');
  await app.pressButton(t('common.continue'));
  await app.expectText(t('account.city.useLocation'));
  await app.captureScreen('auth-city');

  await app.pressButton(t('account.city.useLocation'));
  await app.captureScreen('auth-city-permission');

  await app.pressButton(t('common.continue'));
  await app.expectText(t('account.city.current'));
  await app.captureScreen('auth-city-suggested');
});

test('city that is not served', async ({ openApp, server, t }) => {
  const app = await openApp(await openSession(server, NEW_PHONE), DISTANT_POSITION);
  await app.fillField(t('account.name'), 'Mariana Alves');
  await app.pressButton(t('common.continue'));
  await app.expectText(t('account.city.unservedTitle'));
  await app.captureScreen('auth-city-unserved');
});

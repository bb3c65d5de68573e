import { apiRoutes } from '@pertinho/shared';
import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { AppPage } from '../support/appPage';
import { test } from '../support/fixtures';

const LONG_NAME = 'Maria Aparecida dos Santos Albuquerque Figueiredo';

/** A browser would scroll the page to a field whose sheet is still moving. */
async function fillLongName(app: AppPage, t: TFunction): Promise<void> {
  await expect(app.getControl('button', t('common.save'))).toBeInViewport({ ratio: 1 });
  await app.fillField(t('account.name'), LONG_NAME);
}

test('profile', async ({ openApp, passenger, t }) => {
  const app = await openApp(passenger);
  await app.pressButton(t('common.menu'));
  await app.captureScreen('account-drawer');

  await app.pressButton(t('common.drawer.profile'));
  await app.captureScreen('account-profile');

  await app.pressButton(new RegExp(`^${t('account.city.label')}`));
  await app.captureScreen('account-city');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('account.signOut.action'));
  await app.captureScreen('account-sign-out');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('account.deletion.action'));
  await app.captureScreen('account-deletion');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(new RegExp(`^${t('account.name')}`));
  await fillLongName(app, t);
  await app.captureScreen('account-name');

  await app.pressButton(t('common.close'));
  await app.captureScreen('account-name-discard');

  await app.pressButton(t('common.discard.cancel'));
  await app.pressButton(t('common.save'));
  await app.expectText(t('account.profile.nameSaved'));
  await app.captureScreen('account-profile-saved');
});

test("driver's profile", async ({ openApp, driver, t }) => {
  const app = await openApp(driver);
  await app.pressButton(t('common.menu'));
  await app.pressButton(t('common.drawer.profile'));
  await app.pressButton(t('account.profile.changePhoto'));
  await app.captureScreen('account-reapproval');

  await app.pressButton(t('account.reapproval.confirm'));
  await app.captureScreen('account-photo-source');

  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(t('common.photo.choose'));
  await app.updateSettings({ isNetworkCut: true });
  await (await fileChooser).setFiles('apps/mobile/assets/icon.png');
  await app.expectText(t('common.photo.uploadFailed'));
  await app.captureScreen('account-photo-failed');
});

test('trusted contacts', async ({ openApp, passenger, t }) => {
  const app = await openApp(passenger);
  await app.pressButton(t('common.menu'));
  await app.pressButton(t('common.drawer.trustedContacts'));
  await app.captureScreen('account-contacts-empty');

  await app.pressButton(t('account.contacts.add'));
  await fillLongName(app, t);
  await app.fillField(t('account.phone'), passenger.phone);
  await app.pressButton(t('common.save'));
  await app.captureScreen('account-contact-refused');

  await passenger.callRoute(apiRoutes.addTrustedContact, {
    body: { name: 'Paulo Lima', phone: '+5564988881111' },
  });
  await app.fillField(t('account.phone'), '64988880000');
  await app.pressButton(t('common.save'));
  await app.expectText(t('account.contacts.saved'));
  await app.page.getByRole('alert').waitFor({ state: 'hidden' });
  await app.captureScreen('account-contacts');

  await app.pressButton(t('account.contacts.deleteNamed', { name: LONG_NAME }));
  await app.captureScreen('account-contact-deletion');
});

test('trusted contacts at the limit', async ({ openApp, passenger, t }) => {
  for (const [index, name] of ['Paulo Lima', 'Mãe', 'Renata Alves'].entries()) {
    await passenger.callRoute(apiRoutes.addTrustedContact, {
      body: { name, phone: `+556498888111${index}` },
    });
  }

  const app = await openApp(passenger);
  await app.pressButton(t('common.menu'));
  await app.pressButton(t('common.drawer.trustedContacts'));
  await app.expectText(t('account.contacts.limitReached'));
  await app.captureScreen('account-contacts-limit');
});

test('render error', async ({ openApp, operator, t }) => {
  const app = await openApp(operator);
  // The screen expects an array, so it throws while it renders this response.
  await app.page.route('**/fare-rules', async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await app.pressButton(t('common.menu'));
  await app.pressButton(t('common.drawer.fares'));
  await app.expectText(t('common.crash.title'));
  await app.captureScreen('account-render-error');
});

test('suspension', async ({ openApp, passenger, operator, t }) => {
  const { user } = await passenger.callRoute(apiRoutes.getUserState);
  await operator.callRoute(apiRoutes.suspendAccount, {
    params: { userId: user!.id },
    body: { reason: 'Três corridas sem pagamento no último mês.' },
  });

  const app = await openApp(passenger);
  await app.expectText(t('account.suspension.title'));
  await app.captureScreen('account-suspended');
});

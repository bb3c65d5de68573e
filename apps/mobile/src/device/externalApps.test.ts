import { Linking, Platform } from 'react-native';
import { externalApps } from './externalApps';

it('opens the dialer with the number', async () => {
  await externalApps.openDialer('190');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:190');
});

it('treats a failure to dial as a cancelled call prompt only on iOS', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL: tel:190'));

  const [result] = await Promise.allSettled([externalApps.openDialer('190')]);

  expect(result.status).toBe(Platform.select({ ios: 'fulfilled', android: 'rejected' }));
});

it('drafts an SMS to every recipient, with the body escaped', async () => {
  await externalApps.openSms(['+5564999990001', '+5564999990002'], 'Bar & Café?');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'sms:/open?addresses=+5564999990001,+5564999990002&body=Bar%20%26%20Caf%C3%A9%3F',
      android: 'sms:+5564999990001,+5564999990002?body=Bar%20%26%20Caf%C3%A9%3F',
    }),
  );
});

it.each([
  ['waze', 'https://waze.com/ul?ll=-17.8%2C-50.9&navigate=yes'],
  ['googleMaps', 'https://www.google.com/maps/dir/?api=1&destination=-17.8%2C-50.9'],
] as const)('starts %s towards the target', async (app, expectedUrl) => {
  await externalApps.openNavigation(app, { lat: -17.8, lng: -50.9 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining(expectedUrl));
});

import type { Position } from '@pertinho/shared';
import { Linking, Platform, Share } from 'react-native';
import type { ExternalApps, NavigationApp } from './types';

/** These links open the app when it is installed, and its website otherwise. */
function getNavigationUrl(app: NavigationApp, { lat, lng }: Position): string {
  const coordinates = encodeURIComponent(`${lat},${lng}`);
  return app === 'waze'
    ? `https://waze.com/ul?ll=${coordinates}&navigate=yes`
    : `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=driving&dir_action=navigate`;
}

function getSmsUrl(phones: string[], body: string): string {
  const recipients = phones.join(',');
  const encodedBody = encodeURIComponent(body);
  // In the standard form, iOS keeps only the first recipient.
  return Platform.OS === 'ios'
    ? `sms:/open?addresses=${recipients}&body=${encodedBody}`
    : `sms:${recipients}?body=${encodedBody}`;
}

async function openDialer(phone: string): Promise<void> {
  try {
    await Linking.openURL(`tel:${phone}`);
  } catch (error) {
    // iOS asks before it calls, and reports the user's "Cancel" as a failure to open the URL.
    if (Platform.OS !== 'ios') throw error;
  }
}

export const externalApps: ExternalApps = {
  openUrl: (url) => Linking.openURL(url),
  openDialer,
  openSms: (phones, body) => Linking.openURL(getSmsUrl(phones, body)),
  openNavigation: (app, target) => Linking.openURL(getNavigationUrl(app, target)),

  async openShareSheet(message) {
    await Share.share({ message });
  },
};

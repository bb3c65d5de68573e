import type { Role } from '@pertinho/shared';
import type { IconName } from '../components/Icon';
import type { Translations } from '../translations/pt-BR';
import type { ScreenNameWithoutParams } from './types';

interface DrawerRow {
  screen: ScreenNameWithoutParams;
  labelKey: keyof Translations['common']['drawer'];
  icon: IconName;
}

const PROFILE_ROW: DrawerRow = {
  screen: 'Profile',
  labelKey: 'profile',
  icon: 'account-circle-outline',
};

const PARTY_ROWS: DrawerRow[] = [
  { screen: 'Home', labelKey: 'home', icon: 'map-marker-outline' },
  { screen: 'History', labelKey: 'history', icon: 'history' },
  { screen: 'TrustedContacts', labelKey: 'trustedContacts', icon: 'shield-account-outline' },
  PROFILE_ROW,
];

export const DRAWER_ROWS: Record<Role, DrawerRow[]> = {
  passenger: PARTY_ROWS,
  driver: PARTY_ROWS,
  operator: [
    { screen: 'Alerts', labelKey: 'alerts', icon: 'bell-outline' },
    { screen: 'ActiveRides', labelKey: 'activeRides', icon: 'map-marker-path' },
    { screen: 'Drivers', labelKey: 'drivers', icon: 'card-account-details-outline' },
    { screen: 'Fares', labelKey: 'fares', icon: 'tag-outline' },
    { screen: 'Accounts', labelKey: 'accounts', icon: 'account-search-outline' },
    PROFILE_ROW,
  ],
};

import { createDriver, createDriverProfile } from '../../test/fixtures';
import { createAppState } from '../../test/fixtures/appState';
import type { AppState } from './appStore';
import { selectDeliveryStatus, type DeliveryStatus } from './statusSelectors';

const PERMISSION = { status: 'granted', canAskAgain: true, isApproximate: false } as const;

it.each<[DeliveryStatus, Partial<AppState>]>([
  ['delivering', {}],
  ['delivering', { isBatteryRestricted: true }],
  ['inactive', { pendingAvailability: 'offline' }],
  ['noNetwork', { hasNetwork: false }],
  ['noNetwork', { isServerReachable: false }],
  ['gpsOff', { isGpsEnabled: false }],
  ['permissionDenied', { locationPermission: { ...PERMISSION, status: 'denied' } }],
  ['permissionApproximate', { locationPermission: { ...PERMISSION, isApproximate: true } }],
  ['batteryRestricted', { isBatteryRestricted: true, hasStalledInBackground: true }],
  ['noGpsSignal', { locationTaskStatus: 'stalled' }],
])("reports an online driver's delivery as %s with %j", (expectedStatus, overrides) => {
  const state = createAppState({
    user: createDriver(),
    driverProfile: createDriverProfile({ online: true }),
    locationPermission: PERMISSION,
    locationTaskStatus: 'running',
    ...overrides,
  });

  expect(selectDeliveryStatus(state)).toBe(expectedStatus);
});

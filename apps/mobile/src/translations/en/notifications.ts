import type { Translations } from '../pt-BR';

export const notifications: Translations['notifications'] = {
  accepted: { title: '{{name}} is on the way' },
  approaching: { title: '{{name}} is about a minute away' },
  arrived: { title: '{{name}} has arrived' },
  vehicle: '{{make}} {{model}} {{colour}} · {{plate}}',
  cancelled: {
    title: 'Ride cancelled',
    passenger: 'The passenger cancelled the ride.',
    driver: 'The driver cancelled. Tap to request again.',
    system: 'Pertinho cancelled the ride.',
  },
  endedEarly: { title: 'Ride ended', body: 'Tap to see the amount to collect.' },
  noDriver: { title: 'No drivers available', body: 'Tap to try again.' },
  offer: { title: 'New ride request', body: '{{fare}} · pickup at {{pickup}}' },
  locationTask: {
    driver: {
      title: 'Pertinho is using your location',
      body: 'So that you get requests and your passenger can follow the ride.',
    },
    passenger: {
      title: 'Following your ride',
      body: 'Your location is sent only if you share the ride or ask for help.',
    },
  },
  errors: {
    NETWORK_ERROR: 'Cannot reach Pertinho. Check your connection and try again.',
    SIGNED_OUT: 'Your session has ended. Sign in again.',
    NO_CURRENT_RIDE: 'You have no ride at the moment.',
    SIGN_OUT_RIDE_ACTIVE: 'Finish or cancel your ride before signing out.',
    OUTBOX_NOT_EMPTY: 'Some of your ride data has not been sent. Connect to the internet first.',
    LOCATION_DENIED: 'Allow location access to go online.',
    LOCATION_APPROXIMATE: 'Turn on precise location to go online.',
    GPS_OFF: 'Turn on GPS to go online.',
    LOCATION_TASK_FAILED: 'Location could not be started. Try again.',
    UNEXPECTED: 'Something went wrong. Try again.',
  },
};

import type { Translations } from '../pt-BR';

export const account: Translations['account'] = {
  name: 'Name',
  phone: 'Mobile number',
  refusedDuringRide: 'You cannot sign out or delete your account during a ride.',
  profile: {
    changePhoto: 'Change photo',
    photoTitle: 'Profile photo',
    photoSaved: 'Photo updated.',
    editName: 'Change name',
    nameSaved: 'Name updated.',
    detailsSection: 'Your details',
    accountSection: 'Account',
    lockedWhileOnline: 'Go offline to change your details.',
    lockedDuringRide: 'You can change your details once the ride is over.',
  },
  reapproval: {
    title: 'You will need approval again',
    message: 'If you change your name or photo, we will review it before you can go online.',
    confirm: 'Change anyway',
  },
  city: {
    label: 'City',
    change: 'Change city',
    saved: 'City updated.',
    useLocation: 'Use my location',
    locationUse: 'This helps us find your city.',
    current: 'You are here',
    unservedTitle: 'Not served here yet',
    unservedMessage: 'Choose the city where you will use Pertinho.',
    emptyTitle: 'We do not serve any city yet',
    emptyMessage: 'We are getting everything ready. Come back soon.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'To come back, just confirm your number with a new code.',
  },
  deletion: {
    action: 'Delete my account',
    title: 'Delete your account?',
    message:
      'Your account closes now, and this cannot be undone. Your name, phone, photos, documents, contacts and messages are erased within 30 days. Rides are kept without identifying you.',
    confirm: 'Delete permanently',
    done: 'Your account was deleted.',
  },
  contacts: {
    explanation:
      'If you raise an emergency during a ride, these people get an SMS with your live location.',
    emptyTitle: 'No contacts yet',
    emptyMessage:
      'Choose up to {{maxCount}} people to get your live location by SMS if you raise an emergency.',
    count: '{{contactCount}} of {{maxCount}} contacts',
    limitReached: 'To add someone else, delete one of these contacts.',
    add: 'Add contact',
    edit: 'Edit contact',
    editNamed: 'Edit {{name}}',
    deleteNamed: 'Delete {{name}}',
    deleteTitle: 'Delete this contact?',
    deleteMessage: '{{name}} will no longer get your emergency alerts.',
    deleteConfirm: 'Delete contact',
    saved: 'Contact saved.',
    deleted: 'Contact deleted.',
  },
  suspension: {
    title: 'Your account is suspended',
    message:
      'You cannot use Pertinho for now. If you think this is a mistake, talk to our support team.',
    emergencyLinkActive: 'Your emergency alert is still sharing your live location.',
    stopEmergencyLink: 'Stop sharing',
    callSupport: 'Call support',
  },
};

import type { Translations } from '../pt-BR';

export const device: Translations['device'] = {
  channels: {
    offer: 'Ride requests',
    ride: 'Ride progress',
    chat: 'Messages',
    account: 'Your account',
    emergency: 'Emergencies',
  },
};

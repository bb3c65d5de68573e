import type { Translations } from '../pt-BR';

export const map: Translations['map'] = {
  description: 'Map',
  recenter: 'Recentre the map',
  pickup: 'Pickup',
  destination: 'Destination',
};

import { positionQuerySchema } from '@pertinho/shared';

const query = new URLSearchParams(window.location.search);

/** The options in the page's address: `?api=`, `?lang=` and `?lat=&lng=`. */
export const previewOptions = {
  apiUrl: new URL(query.get('api') ?? 'http://localhost:4000').origin,
  languageCode: (query.get('lang') ?? navigator.language).split('-')[0],
  startPosition: query.has('lat') ? positionQuerySchema.parse(Object.fromEntries(query)) : null,
};

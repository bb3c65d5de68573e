import type { Translations } from '../pt-BR';

export const ride: Translations['ride'] = {};

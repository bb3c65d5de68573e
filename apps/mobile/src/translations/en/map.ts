import type { Translations } from '../pt-BR';

export const map: Translations['map'] = {};

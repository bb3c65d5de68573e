import type { Translations } from '../pt-BR';

export const operator: Translations['operator'] = {};

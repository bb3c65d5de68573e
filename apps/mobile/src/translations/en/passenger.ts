import type { Translations } from '../pt-BR';

export const passenger: Translations['passenger'] = {};

import type { Translations } from '../pt-BR';

export const auth: Translations['auth'] = {};

import type { Translations } from '../pt-BR';

export const account: Translations['account'] = {};

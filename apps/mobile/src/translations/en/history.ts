import type { Translations } from '../pt-BR';

export const history: Translations['history'] = {};

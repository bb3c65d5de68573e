import type { Translations } from '../pt-BR';

export const common: Translations['common'] = {};

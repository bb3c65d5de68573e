import type { Translations } from '../pt-BR';

export const driver: Translations['driver'] = {};

import type { Translations } from '../pt-BR';

export const notifications: Translations['notifications'] = {};

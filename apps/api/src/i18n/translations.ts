import type { Language } from '@pertinho/shared';

export type Translations<Text = string> = Record<Language, Text>;

export const DEFAULT_LANGUAGE: Language = 'pt-BR';

import type { Language } from '@pertinho/shared';
import type { Request } from 'express';
import { DEFAULT_LANGUAGE } from '../i18n/translations';

export function getRequestLanguage(request: Request): Language {
  return request.acceptsLanguages('pt', 'en') === 'en' ? 'en' : DEFAULT_LANGUAGE;
}

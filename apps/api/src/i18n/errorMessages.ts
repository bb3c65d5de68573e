import type { ErrorCode } from '@pertinho/shared';
import { ACCOUNT_ERROR_MESSAGES } from './accountErrorMessages';
import { RIDE_ERROR_MESSAGES } from './rideErrorMessages';
import type { Translations } from './translations';

export const MESSAGES_BY_ERROR_CODE: Record<ErrorCode, Translations> = {
  ...ACCOUNT_ERROR_MESSAGES,
  ...RIDE_ERROR_MESSAGES,
  VALIDATION_FAILED: { 'pt-BR': 'Confira os dados informados.', en: 'Check the details entered.' },
  UNAUTHENTICATED: { 'pt-BR': 'Entre novamente para continuar.', en: 'Sign in again to continue.' },
  FORBIDDEN: { 'pt-BR': 'Sua conta não pode fazer isso.', en: 'Your account cannot do this.' },
  ACCOUNT_SUSPENDED: { 'pt-BR': 'Sua conta está suspensa.', en: 'Your account is suspended.' },
  NOT_FOUND: { 'pt-BR': 'Não encontramos o que você procura.', en: 'We could not find that.' },
  PAYLOAD_TOO_LARGE: { 'pt-BR': 'O envio é grande demais.', en: 'The request is too large.' },
  RATE_LIMITED: {
    'pt-BR': 'Muitas tentativas. Aguarde um pouco.',
    en: 'Too many attempts. Wait a moment.',
  },
  INTERNAL_ERROR: {
    'pt-BR': 'Algo deu errado do nosso lado. Tente de novo.',
    en: 'Something went wrong on our side. Try again.',
  },
};

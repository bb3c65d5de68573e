import type {
  AccountErrorCode,
  AuthErrorCode,
  DriverErrorCode,
  OperatorErrorCode,
  SafetyErrorCode,
} from '@pertinho/shared';
import type { Translations } from './translations';

export const ACCOUNT_ERROR_MESSAGES: Record<
  AuthErrorCode | AccountErrorCode | DriverErrorCode | OperatorErrorCode | SafetyErrorCode,
  Translations
> = {
  CODE_INCORRECT: { 'pt-BR': 'Código incorreto.', en: 'Incorrect code.' },
  CODE_EXPIRED: {
    'pt-BR': 'Este código não vale mais. Peça um novo.',
    en: 'This code is no longer valid. Request a new one.',
  },
  CODE_RATE_LIMITED: {
    'pt-BR': 'Aguarde um pouco para pedir outro código.',
    en: 'Wait a while before requesting another code.',
  },
  PHONE_LOCKED: {
    'pt-BR': 'Muitos códigos incorretos. O número foi bloqueado por 10 minutos.',
    en: 'Too many incorrect codes. This number is locked for 10 minutes.',
  },
  REGISTRATION_UNAVAILABLE: {
    'pt-BR': 'Novos cadastros estão pausados no momento. Tente mais tarde.',
    en: 'New sign-ups are paused for now. Try again later.',
  },
  SMS_UNAVAILABLE: {
    'pt-BR': 'Não conseguimos enviar o SMS. Tente de novo em um minuto.',
    en: 'We could not send the SMS. Try again in a minute.',
  },
  REFRESH_TOKEN_INVALID: {
    'pt-BR': 'Sua sessão terminou. Entre novamente.',
    en: 'Your session has ended. Sign in again.',
  },

  ACCOUNT_NOT_FOUND: {
    'pt-BR': 'Não existe uma conta com este número.',
    en: 'There is no account with this number.',
  },
  ALREADY_REGISTERED: {
    'pt-BR': 'Este número já tem um cadastro.',
    en: 'This number is already registered.',
  },
  CITY_UNAVAILABLE: {
    'pt-BR': 'Ainda não atendemos esta cidade.',
    en: 'We do not serve this city yet.',
  },
  PROFILE_LOCKED: {
    'pt-BR': 'Para alterar estes dados, fique offline e encerre a corrida, se houver.',
    en: 'To change these details, go offline and close any open ride.',
  },
  PHOTO_INVALID: {
    'pt-BR': 'Não conseguimos ler esta foto. Envie uma imagem JPEG, PNG ou WebP.',
    en: 'We could not read this photo. Send a JPEG, PNG or WebP image.',
  },
  PHOTO_TOO_LARGE: {
    'pt-BR': 'A foto é grande demais. O limite é de 10 MB e 25 megapixels.',
    en: 'This photo is too large. The limit is 10 MB and 25 megapixels.',
  },

  DRIVER_NOT_APPROVED: { 'pt-BR': 'Aguardando aprovação', en: 'Awaiting approval' },
  CPF_IN_USE: {
    'pt-BR': 'Este CPF já está em outro cadastro.',
    en: 'This CPF belongs to another account.',
  },
  PLATE_IN_USE: {
    'pt-BR': 'Esta placa já está em outro cadastro.',
    en: 'This plate belongs to another account.',
  },

  APPLICATION_CHANGED: {
    'pt-BR': 'Este cadastro mudou ou já foi analisado. Confira de novo.',
    en: 'This application has changed or was already reviewed. Check it again.',
  },
  LAST_OPERATOR: {
    'pt-BR': 'O último operador não pode ser suspenso nem excluído.',
    en: 'The last operator cannot be suspended or deleted.',
  },

  CONTACT_LIMIT_REACHED: {
    'pt-BR': 'Você pode ter até 3 contatos de confiança.',
    en: 'You can have up to 3 trusted contacts.',
  },
  CONTACT_DUPLICATE: {
    'pt-BR': 'Este número já está nos seus contatos.',
    en: 'This number is already one of your contacts.',
  },
  CONTACT_OWN_PHONE: {
    'pt-BR': 'Este é o seu número. Use o de outra pessoa.',
    en: "This is your own number. Use someone else's.",
  },
};

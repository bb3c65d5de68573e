import { ERASURE_DELAY_DAYS, EXTENDED_ERASURE_DELAY_DAYS, type Language } from '@pertinho/shared';

const portugueseTexts = {
  labels: {
    pageTitle: 'Excluir conta · Pertinho',
    title: 'Excluir minha conta',
    introduction: 'Não precisa ter o app instalado. Confirmamos o pedido com um código por SMS.',
    effectsTitle: 'O que acontece',
    effectAccess: 'A conta é encerrada na hora, em todos os aparelhos. Não dá para desfazer.',
    effectErasure:
      'Nome, telefone, fotos, documentos, contatos, mensagens e endereços são apagados assim que ' +
      `sua última corrida completar ${ERASURE_DELAY_DAYS} dias. Se a conta estiver suspensa ou uma ` +
      `corrida tiver alerta de emergência, isso ocorre ${EXTENDED_ERASURE_DELAY_DAYS} dias após o pedido.`,
    effectKept: 'Valores, datas e distâncias das corridas ficam, sem identificar você.',
    phone: 'Celular da conta',
    sendCode: 'Receber código',
    code: 'Código de 6 dígitos',
    deleteAccount: 'Excluir conta definitivamente',
    changePhone: 'Trocar número',
    doneTitle: 'Conta excluída',
    doneBody: 'Se você entrar de novo com este número, começará uma conta nova.',
    privacy: 'Aviso de privacidade',
    support: 'Atendimento:',
  },
  unreachable: 'Não foi possível falar com o servidor. Confira sua internet e tente de novo.',
  resend: 'Reenviar código',
  formatResendDelay: (delayS: number) => `Reenviar em ${delayS} s`,
  formatCodeSent: (phone: string) => `Enviamos um SMS para ${phone}.`,
};

const englishTexts: typeof portugueseTexts = {
  labels: {
    pageTitle: 'Delete account · Pertinho',
    title: 'Delete my account',
    introduction: 'You do not need the app. We confirm the request with a code sent by SMS.',
    effectsTitle: 'What happens',
    effectAccess: 'The account closes at once, on every device. This cannot be undone.',
    effectErasure:
      'Your name, phone, photos, documents, contacts, messages and addresses are erased once your ' +
      `last ride is ${ERASURE_DELAY_DAYS} days old. If the account is suspended or a ride has an ` +
      `emergency alert, that happens ${EXTENDED_ERASURE_DELAY_DAYS} days after the request.`,
    effectKept: 'The fares, dates and distances of your rides stay, without identifying you.',
    phone: 'Mobile number on the account',
    sendCode: 'Get code',
    code: '6-digit code',
    deleteAccount: 'Delete account permanently',
    changePhone: 'Change number',
    doneTitle: 'Account deleted',
    doneBody: 'If you sign in with this number again, you will start a new account.',
    privacy: 'Privacy notice (in Portuguese)',
    support: 'Support:',
  },
  unreachable: 'We could not reach the server. Check your internet and try again.',
  resend: 'Resend code',
  formatResendDelay: (delayS) => `Resend in ${delayS} s`,
  formatCodeSent: (phone) => `We sent an SMS to ${phone}.`,
};

export const TEXTS: Record<Language, typeof portugueseTexts> = {
  'pt-BR': portugueseTexts,
  en: englishTexts,
};

import type {
  HistoryErrorCode,
  OfferErrorCode,
  QuoteErrorCode,
  RideErrorCode,
} from '@pertinho/shared';
import type { Translations } from './translations';

export const RIDE_ERROR_MESSAGES: Record<
  HistoryErrorCode | OfferErrorCode | QuoteErrorCode | RideErrorCode,
  Translations
> = {
  OUTSIDE_SERVICE_AREA: { 'pt-BR': 'Fora da área de atendimento', en: 'Outside service area' },
  NO_ROAD_NEARBY: {
    'pt-BR': 'Não há rua perto deste ponto. Escolha um lugar mais próximo de uma via.',
    en: 'There is no road near this point. Choose a place closer to a street.',
  },
  NO_ROUTE: {
    'pt-BR': 'Não encontramos um caminho entre estes endereços.',
    en: 'We could not find a route between these addresses.',
  },
  NO_ACTIVE_CATEGORY: {
    'pt-BR': 'Ainda não há corridas disponíveis nesta cidade.',
    en: 'Rides are not available in this city yet.',
  },
  CATEGORY_UNAVAILABLE: {
    'pt-BR': 'Esta categoria não está disponível. Escolha outra.',
    en: 'This category is not available. Choose another one.',
  },
  QUOTE_EXPIRED: {
    'pt-BR': 'O preço expirou. Confira o novo valor.',
    en: 'The price has expired. Check the new one.',
  },
  OFFER_UNAVAILABLE: {
    'pt-BR': 'Este pedido não está mais disponível.',
    en: 'This request is no longer available.',
  },
  RIDE_ACTIVE: {
    'pt-BR': 'Você tem uma corrida em aberto. Conclua-a primeiro.',
    en: 'You have an active ride. Finish it first.',
  },
  RIDE_NOT_ACTIVE: { 'pt-BR': 'Esta corrida não está ativa.', en: 'This ride is not active.' },
  RIDE_CANCELLED: { 'pt-BR': 'Esta corrida foi cancelada.', en: 'This ride was cancelled.' },
  RIDE_TRANSITION_INVALID: {
    'pt-BR': 'Não é possível fazer isso nesta etapa da corrida.',
    en: 'This is not possible at this stage of the ride.',
  },
  CANCEL_REASON_REQUIRED: {
    'pt-BR': 'Escolha um motivo para cancelar.',
    en: 'Choose a reason to cancel.',
  },
  NO_SHOW_TOO_EARLY: {
    'pt-BR': 'Aguarde 5 minutos no local de embarque antes de usar este motivo.',
    en: 'Wait 5 minutes at the pickup before using this reason.',
  },
  CHAT_CLOSED: {
    'pt-BR': 'Mensagem não enviada: o chat desta corrida está fechado.',
    en: 'Message not sent: the chat of this ride is closed.',
  },
  CHAT_LIMIT_REACHED: {
    'pt-BR': 'Você atingiu o limite de mensagens desta corrida. Se precisar, ligue.',
    en: 'You have reached the message limit of this ride. Call if you need to.',
  },
  RIDE_ALREADY_RATED: {
    'pt-BR': 'Você já avaliou esta corrida.',
    en: 'You have already rated this ride.',
  },
  RIDE_NOT_COMPLETED: {
    'pt-BR': 'Só é possível avaliar corridas concluídas.',
    en: 'Only completed rides can be rated.',
  },
  RATING_PERIOD_ENDED: {
    'pt-BR': 'O prazo de 7 dias para avaliar terminou.',
    en: 'The 7 days to rate this ride have passed.',
  },
};

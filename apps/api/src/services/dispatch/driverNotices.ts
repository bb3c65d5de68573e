import { formatCents, type Offer } from '@pertinho/shared';
import type { AppContext } from '../../context';
import type { OfferState } from '../../database/repositories/offers';
import { notifyUser } from '../notifications';

export async function announceOffer(
  context: AppContext,
  driverId: string,
  offer: Offer,
): Promise<void> {
  context.realtime.emitToUser(driverId, 'offer:new', offer);
  const fare = formatCents(offer.estimatedFareCents);
  const etaMin = Math.max(1, Math.round(offer.pickupEtaS / 60));
  await notifyUser(context, driverId, 'offer', {
    'pt-BR': { title: 'Novo pedido de corrida', body: `${fare} · embarque a ${etaMin} min` },
    en: { title: 'New ride request', body: `${fare} · pickup ${etaMin} min away` },
  });
}

export function announceOfferClosed(context: AppContext, offer: OfferState): void {
  context.realtime.emitToUser(offer.driverId, 'offer:closed', { offerId: offer.id });
}

export async function announceDriverOffline(context: AppContext, driverId: string): Promise<void> {
  context.realtime.emitToUser(driverId, 'account:changed', null);
  await notifyUser(context, driverId, 'account', {
    'pt-BR': {
      title: 'Você ficou offline',
      body: 'Três pedidos seguidos ficaram sem resposta. Fique online para receber outros.',
    },
    en: {
      title: 'You are now offline',
      body: 'Three requests in a row went unanswered. Go online to receive more.',
    },
  });
}

import type { AppState } from '../store/appStore';
import { closeOffer } from '../store/rideUpdates';
import type { ClientContext } from './clientContext';

/** Ends an offer and an emergency link at the server's deadline, also with no connection. */
export function createExpiryMonitor({ store, clock }: ClientContext) {
  let offerTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    removeExpiredState(): void {
      const { offer, emergency } = store.getState();
      const nowMs = clock.getNowMs();
      if (offer && nowMs >= offer.expiresAtMs) {
        store.setState((state) => closeOffer(state, offer.id));
      }
      if (emergency && nowMs >= emergency.linkExpiresAtMs) store.setState({ emergency: null });
    },

    handleStateChange({ offer }: AppState, previous: AppState): void {
      if (offer === previous.offer) return;
      clearTimeout(offerTimer);
      if (!offer) return;
      const expireOffer = () => store.setState((state) => closeOffer(state, offer.id));
      offerTimer = setTimeout(expireOffer, Math.max(0, offer.expiresAtMs - clock.getNowMs()));
    },

    stop: () => clearTimeout(offerTimer),
  };
}

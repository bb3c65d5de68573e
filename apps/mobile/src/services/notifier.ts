import {
  estimateRemainingS,
  formatCents,
  type NotificationKind,
  type PushNotification,
} from '@pertinho/shared';
import type { AppState } from '../store/appStore';
import { selectReceivedMessages, selectUnreadCount } from '../store/chatSelectors';
import { selectRide } from '../store/rideSelectors';
import { i18n } from '../translations';
import type { ClientContext } from './clientContext';
import {
  describeDriverProgress,
  describeStatusChange,
  type NotificationContent,
} from './rideNotifications';

const APPROACH_ETA_S = 60;
const KINDS: NotificationKind[] = ['offer', 'ride', 'chat', 'account', 'emergency'];

export type Notifier = ReturnType<typeof createNotifier>;

/**
 * Raises local notifications. Those about a ride, its chat or an offer come from changes of the
 * state, so each appears once whether the socket, HTTP or both brought the change.
 */
export function createNotifier({ services, store, clock }: ClientContext) {
  const { notifications, appState } = services;

  // The kind is also the id, so the tray holds the latest notification of each kind. A refusal by
  // the system is ignored, because the screen shows the same change.
  function showNotification(kind: NotificationKind, { haptic, ...text }: NotificationContent) {
    services.playHaptic(haptic);
    notifications.show({ id: kind, kind, ...text }).catch(() => {});
  }

  function dismissNotification(kind: NotificationKind): void {
    notifications.dismiss(kind).catch(() => {});
  }

  function notifyOffer({ offer }: AppState, previous: AppState): void {
    if (offer?.id === previous.offer?.id) return;
    if (!offer) return dismissNotification('offer');
    showNotification('offer', {
      title: i18n.t('notifications.offer.title'),
      body: i18n.t('notifications.offer.body', {
        fare: formatCents(offer.estimatedFareCents),
        pickup: offer.pickup.label,
      }),
      haptic: 'warning',
    });
  }

  function isDriverApproaching({ user, snapshot }: AppState): boolean {
    if (user?.role !== 'passenger' || !snapshot?.tracking) return false;
    const remainingS = estimateRemainingS(snapshot.tracking, clock.getNowMs());
    return remainingS !== null && remainingS <= APPROACH_ETA_S;
  }

  function notifyRide(state: AppState, previous: AppState): void {
    const ride = selectRide(state);
    const previousRide = selectRide(previous);
    if (!ride || !state.user || state.snapshot === previous.snapshot) return;

    if (ride.id !== previousRide?.id || ride.status !== previousRide.status) {
      const content = describeStatusChange(ride, state.user.role);
      if (content) showNotification('ride', content);
      else dismissNotification('ride');
    } else if (
      ride.status === 'accepted' &&
      !state.hasNotifiedApproach &&
      isDriverApproaching(state)
    ) {
      store.setState({ hasNotifiedApproach: true });
      showNotification('ride', describeDriverProgress(ride, 'approaching'));
    }
  }

  function notifyChat(state: AppState, previous: AppState): void {
    if (selectUnreadCount(state) < selectUnreadCount(previous)) dismissNotification('chat');
    if (state.messages === previous.messages || !state.snapshot) return;
    const newMessage = selectReceivedMessages(state)
      .filter((message) => !previous.messages.some(({ id }) => id === message.id))
      .at(-1);
    if (!newMessage || (state.isChatOpen && appState.isForeground())) return;
    const { passenger, driver } = state.snapshot.ride;
    const sender = newMessage.senderId === passenger.id ? passenger : driver;
    const title = sender?.name ?? '';
    showNotification('chat', { title, body: newMessage.text, haptic: 'selection' });
  }

  return {
    handleStateChange(state: AppState, previous: AppState): void {
      // A state that was just restored or loaded at sign-in has no change to report.
      if (!previous.user) return;
      if (!state.user) return KINDS.forEach(dismissNotification);
      notifyOffer(state, previous);
      notifyChat(state, previous);
      notifyRide(state, previous);
    },

    showPush({ kind, title, body }: PushNotification): void {
      // The event that precedes these on the socket has already raised their notification.
      if (kind === 'offer' || kind === 'ride' || kind === 'chat') return;
      showNotification(kind, { title, body, haptic: kind === 'emergency' ? 'error' : 'warning' });
    },
  };
}

import type { NotificationKind } from '@pertinho/shared';
import type { RealtimePublisher } from './realtimePublisher';

export interface PushSender {
  send(userId: string, title: string, body: string, kind?: NotificationKind): void;
}

/** Delivers over the app's own socket. The app then raises a local notification. */
export function createSocketPushSender(realtime: RealtimePublisher): PushSender {
  return {
    send(userId, title, body, kind = 'account') {
      realtime.emitToUser(userId, 'notification:push', { title, body, kind });
    },
  };
}

import { createSocketPushSender, type PushSender } from '@pertinho/api/src/adapters/pushSender';
import type { RealtimePublisher } from '@pertinho/api/src/adapters/realtimePublisher';

/** Prints each notification, and delivers it too, so that a development build shows it. */
export function createLoggingPushSender(realtime: RealtimePublisher): PushSender {
  const socketPushSender = createSocketPushSender(realtime);
  return {
    send(userId, title, body, kind) {
      console.log(`[push] ${title}: ${body}`);
      socketPushSender.send(userId, title, body, kind);
    },
  };
}
